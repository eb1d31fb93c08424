// Passwords, in the OS keyring. If it is unavailable or locked, they are kept in memory only, and
// the root needs authentication again at the next launch. They are never written to a file.
import { AsyncEntry } from '@napi-rs/keyring'

// Linux would otherwise fall back to the kernel's keyring, which a reboot empties.
const KEYRING_OPTIONS = { linux: { store: 'secret-service' } }

/** Resolves to null if the keyring is unavailable or locked. */
async function accessKeyring(key, operation) {
  try {
    return await operation(new AsyncEntry('Pleat', key, KEYRING_OPTIONS))
  } catch {
    return null
  }
}

/** @returns {import('@pleat/core/drivers').Secrets} */
export function createMemorySecrets() {
  const values = new Map()
  return {
    get: async (key) => values.get(key) ?? null,
    set: async (key, value) => void values.set(key, value),
    delete: async (key) => void values.delete(key),
  }
}

/** @returns {import('@pleat/core/drivers').Secrets} */
export function createSecrets() {
  const memory = createMemorySecrets()

  return {
    async get(key) {
      return (await memory.get(key)) ?? accessKeyring(key, (entry) => entry.getPassword())
    },
    async set(key, value) {
      await memory.set(key, value)
      await accessKeyring(key, (entry) => entry.setPassword(value))
    },
    async delete(key) {
      await memory.delete(key)
      await accessKeyring(key, (entry) => entry.deleteCredential())
    },
  }
}
