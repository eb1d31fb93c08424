// A memory cache for the first chunks of each range request. Players and the frame extractor
// request a file's header and index again and again, at the same offsets.
import { LRUCache } from 'lru-cache'

const MAX_CACHE_BYTES = 16 * 1024 * 1024
const CACHED_BYTES_PER_REQUEST = 4 * 1024 * 1024

export function createChunkCache() {
  const chunks = new LRUCache({
    max: 1024,
    maxSize: MAX_CACHE_BYTES,
    sizeCalculation: (bytes) => Math.max(bytes.length, 1),
  })

  /**
   * @param {import('./sources.js').Source} source
   * @param {number} start The offset at which the range request starts.
   * @returns {import('../roots/connection.js').FileReader}
   */
  return function createCachingReader(source, start) {
    async function readRange(offset, length, options) {
      const key = [source.cacheKey, offset, length].join(':')
      if (chunks.has(key)) return chunks.get(key)
      const bytes = await source.readRange(offset, length, options)
      if (offset - start < CACHED_BYTES_PER_REQUEST) chunks.set(key, bytes)
      return bytes
    }
    return { ioLimits: source.ioLimits, readRange }
  }
}
