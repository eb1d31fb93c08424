// Serves a parser's many small reads from a few larger range requests.
import { markHandled } from '../cancellation.js'
import { createLimitError, MAX_TAG_BYTES } from '../limits.js'
import { readBytes } from '../stream/read-ahead.js'

export const MIN_BLOCK_BYTES = 64 * 1024
const TAIL_BLOCK_BYTES = 4 * 1024

/**
 * @param {import('../stream/sources.js').Source} source
 * @param {import('../roots/connection.js').RequestOptions} options
 * @returns {(start: number, end: number) => Promise<Uint8Array>} Resolves to a new array.
 */
export function createBlockReader(source, options) {
  const { size } = source.item
  const blocks = []
  let requestedBytes = 0

  function requestBlock(start, end) {
    requestedBytes += end - start
    if (requestedBytes > MAX_TAG_BYTES) throw createLimitError('tags')
    const block = { start, end, bytes: markHandled(readBytes(source, { ...options, start, end })) }
    blocks.push(block)
    return block
  }

  // The parser always reads both ends, so they are requested in the same round trip.
  requestBlock(0, Math.min(MIN_BLOCK_BYTES, size))
  if (size > MIN_BLOCK_BYTES) requestBlock(size - TAIL_BLOCK_BYTES, size)

  return async function readRange(start, end) {
    const result = new Uint8Array(end - start)
    let offset = start
    while (offset < end) {
      const block =
        blocks.find((candidate) => candidate.start <= offset && offset < candidate.end) ??
        requestBlock(offset, Math.min(end + MIN_BLOCK_BYTES, size))
      const bytes = await block.bytes
      result.set(bytes.subarray(offset - block.start, end - block.start), offset - start)
      offset = block.end
    }
    return result
  }
}
