// Adapts a session of modules/smb or modules/files to core's ShareClient.
import { MAX_DIRECTORY_ENTRIES, createLimitError } from '@pleat/core/limits'

/**
 * The functions that both native modules define.
 *
 * @typedef {object} ShareModule
 * @property {(clientId: number, path: string, maxEntryCount: number) => Promise<Entry[]>} list
 * @property {(clientId: number, path: string) => Promise<Entry>} stat
 * @property {(clientId: number, path: string, offset: number, length: number) =>
 *   Promise<Uint8Array>} readRange
 * @property {(clientId: number) => Promise<void>} close
 *   Idempotent. Later calls reject with 'unreachable'.
 *
 * @typedef {import('@pleat/core/drivers').Entry} Entry
 * @typedef {import('@pleat/core/drivers').IoLimits} IoLimits
 * @typedef {{ clientId: number, isGuest: boolean, ioLimits: IoLimits }} Session
 */

const FATAL_ERROR_CODES = ['unreachable', 'protocol']

/**
 * @param {ShareModule} shareModule
 * @param {Session} session
 * @param {(cause: Error) => import('@pleat/core/drivers').PleatError} translateError
 * @returns {import('@pleat/core/drivers').ShareClient}
 */
export function createShareClient(shareModule, { clientId, isGuest, ioLimits }, translateError) {
  const close = () => shareModule.close(clientId)

  async function handleError(cause) {
    const error = translateError(cause)
    if (FATAL_ERROR_CODES.includes(error.code)) await close()
    throw error
  }

  return {
    isGuest,
    ioLimits,
    async list(path) {
      const maxEntryCount = MAX_DIRECTORY_ENTRIES + 1
      const entries = await shareModule.list(clientId, path, maxEntryCount).catch(handleError)
      if (entries.length > MAX_DIRECTORY_ENTRIES) throw createLimitError('entries')
      return entries
    },
    stat: (path) => shareModule.stat(clientId, path).catch(handleError),
    readRange: (path, offset, length) =>
      shareModule.readRange(clientId, path, offset, length).catch(handleError),
    close,
  }
}
