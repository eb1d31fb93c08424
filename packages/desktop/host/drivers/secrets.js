// Passwords, in the system's keyring. Where there is none, or it stays locked, they last until
// the app quits, and the root asks again at the next launch. They never reach a file.
import { AsyncEntry } from '@napi-rs/keyring'

// Linux would otherwise fall back to the kernel's keyring, which a reboot empties.
const OPTIONS = { linux: { store: 'secret-service' } }

/** Null where the keyring is missing or locked. */
async function inKeyring(key, use) {
  try {
    return await use(new AsyncEntry('Pleat', key, OPTIONS))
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
      return (await memory.get(key)) ?? inKeyring(key, (entry) => entry.getPassword())
    },
    async set(key, value) {
      await memory.set(key, value)
      await inKeyring(key, (entry) => entry.setPassword(value))
    },
    async delete(key) {
      await memory.delete(key)
      await inKeyring(key, (entry) => entry.deleteCredential())
    },
  }
}
