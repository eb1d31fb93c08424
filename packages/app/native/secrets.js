// The `secrets` driver, over the iOS Keychain and the Android Keystore.
import * as SecureStore from 'expo-secure-store'

// Background playback reconnects to a share while the phone is locked.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY }

/** @type {import('@pleat/core/drivers').Secrets} */
export const secrets = {
  // Synchronous to avoid a deadlock on iOS: getItemAsync shares a serial queue with
  // expo-video-thumbnails, which blocks it while the proxy reconnects with this password.
  get: async (key) => SecureStore.getItem(key, OPTIONS),
  set: (key, value) => SecureStore.setItemAsync(key, value, OPTIONS),
  delete: (key) => SecureStore.deleteItemAsync(key, OPTIONS),
}
