// Caches open file handles by path. An evicted handle is closed after its last read completes.
import { LRUCache } from 'lru-cache'
import { closeFile } from './open.js'

const MAX_HANDLES = 16
// On Windows an open handle prevents renaming the file's ancestors, so idle handles are closed.
const IDLE_TIMEOUT_MS = 10_000

/**
 * @typedef {object} Handle
 * @property {{ fileId: Buffer, size: number } | null} file Null until a read has opened the file.
 * @property {number} referenceCount One for the cache, and one for each read in progress.
 */

/** @param {import('../connection/connection.js').Connection} connection */
export function createHandleCache(connection) {
  const handlesByPath = new LRUCache({
    max: MAX_HANDLES,
    ttl: IDLE_TIMEOUT_MS,
    ttlAutopurge: true,
    dispose: releaseHandle,
  })

  /** @returns {Handle} */
  function acquireHandle(path) {
    const handle = handlesByPath.get(path) ?? { file: null, referenceCount: 1 }
    handle.referenceCount += 1
    // Setting an existing handle again restarts its idle timeout.
    handlesByPath.set(path, handle)
    return handle
  }

  function releaseHandle(handle) {
    handle.referenceCount -= 1
    if (handle.referenceCount === 0 && handle.file) closeFile(connection, handle.file.fileId)
  }

  /** Evicts the handles of `path` and of all its descendants. */
  function evictHandles(path) {
    const prefix = path.endsWith('/') ? path : `${path}/`
    for (const cachedPath of [...handlesByPath.keys()]) {
      if (cachedPath === path || cachedPath.startsWith(prefix)) handlesByPath.delete(cachedPath)
    }
  }

  return { acquireHandle, releaseHandle, evictHandles }
}
