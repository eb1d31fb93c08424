// The byte streams that the proxy serves, and the latest read error of each item.
import { LRUCache } from 'lru-cache'
import { Priority } from '../roots/scheduler.js'
import { createChunkCache } from './chunk-cache.js'
import { assertNotPlaylist } from './playlist-guard.js'
import { streamRange } from './read-ahead.js'

// A source that has been idle this long is opened again, in case its file has changed.
const SOURCE_IDLE_TIMEOUT_MS = 60_000

const isStale = ({ source, usedAt }) =>
  source.isOutdated?.() || Date.now() - usedAt > SOURCE_IDLE_TIMEOUT_MS

export function createMediaStreams({ events, sources }) {
  // Reusing a source saves every seek a database query and a `stat` round trip.
  const openSources = new LRUCache({ max: 64 })
  const readErrors = new LRUCache({ max: 256 })
  const createCachingReader = createChunkCache()

  const getErrorKey = (itemId, priority) => `${itemId}:${priority}`

  async function reopenSource(itemId, options) {
    const source = await sources.openCurrentVersion(itemId, options)
    openSources.set(itemId, { source, usedAt: Date.now() })
    return source
  }

  async function getSource(itemId, options) {
    const cached = openSources.get(itemId)
    if (!cached || isStale(cached)) return reopenSource(itemId, options)
    cached.usedAt = Date.now()
    return cached.source
  }

  /** Players report a broken response as the end of the file, so the real error is kept here. */
  function reportReadError(itemId, priority, { code = 'failed', message }) {
    if (code === 'cancelled') return
    openSources.delete(itemId)
    readErrors.set(getErrorKey(itemId, priority), { code, message })
    if (priority === Priority.PLAYBACK) events.emit({ type: 'read-failed', itemId, code, message })
  }

  /**
   * Resolves once the first chunk is read, so that an early failure can still set the HTTP status.
   *
   * @param {import('./sources.js').Source} source
   * @param {import('./read-ahead.js').RangeOptions} options A range that is not empty.
   * @returns {Promise<AsyncIterable<Uint8Array>>}
   */
  async function openStream(source, options) {
    const chunks = streamRange(createCachingReader(source, options.start), options)
    const { value: firstChunk } = await chunks.next()
    if (options.start === 0) assertNotPlaylist(source.item, firstChunk)

    async function* iterateChunks() {
      yield firstChunk
      try {
        for await (const chunk of chunks) yield chunk
      } catch (error) {
        if (!options.signal.aborted) reportReadError(source.item.id, options.priority, error)
        throw error
      }
    }
    return iterateChunks()
  }

  return {
    getSource,
    reopenSource,
    openStream,
    reportReadError,
    getReadError: (itemId, priority) => readErrors.get(getErrorKey(itemId, priority)) ?? null,
    clearReadError: (itemId, priority) => readErrors.delete(getErrorKey(itemId, priority)),
    /** Call after a change that can invalidate a source: a deleted download or an edited root. */
    discardSources: () => openSources.clear(),
  }
}
