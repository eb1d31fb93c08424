// Reads a byte range as a pipeline of chunk requests, with back-pressure.
import { markHandled } from '../cancellation.js'
import { createFileChangedError } from '../roots/connection.js'
import { isInteractive } from '../roots/scheduler.js'

const INITIAL_CHUNK_BYTES = 64 * 1024

/**
 * @typedef {import('../roots/connection.js').FileReader} FileReader
 *
 * @typedef {object} RangeOptions
 * @property {number} start
 * @property {number} end Exclusive, and at most the file's size.
 * @property {number} priority
 * @property {AbortSignal} [signal]
 * @property {number} [readAheadBytes] How much to queue at once. By default, enough to fill the link.
 */

/**
 * Yields the range in order. Interactive reads start with small chunks and grow, so the first
 * bytes arrive early and an abandoned seek wastes little bandwidth.
 *
 * @param {FileReader} reader
 * @param {RangeOptions} options
 */
export async function* streamRange(reader, { start, end, priority, signal, readAheadBytes }) {
  const { maxReadBytes, maxConcurrentReads } = reader.ioLimits
  // Background chunks are half the size, because one may be in flight during playback.
  const isBackground = !isInteractive(priority)
  const maxChunkBytes = isBackground ? Math.ceil(maxReadBytes / 2) : maxReadBytes
  const maxPendingChunks = (readAheadBytes ?? maxReadBytes * maxConcurrentReads) / maxChunkBytes

  const pendingChunks = []
  let chunkBytes = isBackground ? maxChunkBytes : Math.min(INITIAL_CHUNK_BYTES, maxChunkBytes)
  let offset = start

  function requestChunks() {
    while (offset < end && pendingChunks.length < maxPendingChunks) {
      const length = Math.min(chunkBytes, end - offset)
      pendingChunks.push(markHandled(readChunk(reader, offset, length, { priority, signal })))
      offset += length
    }
  }

  requestChunks()
  while (pendingChunks.length > 0) {
    yield await pendingChunks.shift()
    chunkBytes = Math.min(chunkBytes * 2, maxChunkBytes)
    requestChunks()
  }
}

async function readChunk(reader, offset, length, options) {
  const bytes = await reader.readRange(offset, length, options)
  if (bytes.length !== length) throw createFileChangedError()
  return bytes
}

/**
 * @param {FileReader} reader
 * @param {RangeOptions} options
 * @param {(chunk: Uint8Array) => void} [validateFirstChunk] Throws to stop the read early.
 * @returns {Promise<Uint8Array>} The whole range.
 */
export async function readBytes(reader, options, validateFirstChunk) {
  const bytes = new Uint8Array(options.end - options.start)
  let byteCount = 0
  for await (const chunk of streamRange(reader, options)) {
    if (byteCount === 0) validateFirstChunk?.(chunk)
    bytes.set(chunk, byteCount)
    byteCount += chunk.length
  }
  return bytes
}
