// The phone's Device: picker, orientation, keep-awake and Android's back button.
import Constants from 'expo-constants'
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake'
import { OrientationLock, lockAsync, unlockAsync } from 'expo-screen-orientation'
import { BackHandler } from 'react-native'
import { formatLocalUri } from './format-local-uri.js'
import { pickDirectory } from './local-directory.js'

const KEEP_AWAKE_TAG = 'playback'

/** @type {import('../src/platform-interfaces.js').Device} */
export const device = {
  version: Constants.expoConfig.version,
  pickDirectory,
  formatLocalUri,
  setFullScreen: (isEnabled) => (isEnabled ? lockAsync(OrientationLock.LANDSCAPE) : unlockAsync()),
  setKeepAwake: (isEnabled) =>
    isEnabled ? activateKeepAwakeAsync(KEEP_AWAKE_TAG) : deactivateKeepAwake(KEEP_AWAKE_TAG),
  addKeyListener(listener) {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => listener('Escape'))
    return () => subscription.remove()
  },
}
