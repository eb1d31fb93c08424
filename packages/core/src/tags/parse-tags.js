// Parses an audio file's tags and embedded art with music-metadata, over range requests.
import { parseFromTokenizer } from 'music-metadata'
import { fromBlob } from 'strtok3/core'
import { createLimitError, MAX_TAG_BYTES } from '../limits.js'
import { createBlockReader, MIN_BLOCK_BYTES } from './block-reader.js'
import { readOggDuration } from './ogg-duration.js'

/**
 * A file that cannot be parsed gives null for every field. A failed read rejects.
 *
 * @param {import('../stream/sources.js').Source} source
 * @param {import('../roots/connection.js').RequestOptions} options
 */
export async function parseTags(source, options) {
  const readRange = createBlockReader(source, options)
  const { common = {}, format = {} } = await parseMetadata(readRange, source.item)
  const isOgg = format.container === 'Ogg'
  const duration =
    format.duration ?? (isOgg ? await readOggDuration(readRange, source.item.size, format) : null)
  const pictures = common.picture ?? []
  const cover = pictures.find((picture) => /front/i.test(picture.type ?? '')) ?? pictures[0]
  return {
    title: common.title?.trim() || null,
    artist: (common.artist ?? common.albumartist)?.trim() || null,
    album: common.album?.trim() || null,
    trackNo: common.track?.no ?? null,
    discNo: common.disk?.no ?? null,
    durationMs: Number.isFinite(duration) ? Math.round(duration * 1000) : null,
    artBytes: cover?.data ?? null,
  }
}

async function parseMetadata(readRange, { name, size }) {
  // The parser would scan all of a preallocated file, as left by an unfinished copy, for a frame.
  const header = await readRange(0, Math.min(MIN_BLOCK_BYTES, size))
  if (header.every((byte) => byte === 0)) return {}

  // Some parsers catch a failed read and return partial tags, so the error is recorded here.
  let readError = null

  async function readArrayBuffer(start, end) {
    try {
      return (await readRange(start, end)).buffer
    } catch (error) {
      readError = error
      throw error
    }
  }

  const blob = { size, slice: (start, end) => ({ arrayBuffer: () => readArrayBuffer(start, end) }) }
  const tokenizer = fromBlob(blob, { fileInfo: { path: name }, maxBufferSize: MAX_TAG_BYTES })

  // The `duration` option stays off: it reads Ogg and headerless VBR files to the end.
  const [result] = await Promise.allSettled([parseFromTokenizer(tokenizer)])
  if (readError) throw readError
  if (result.reason?.name === 'BufferSizeError') throw createLimitError('tags')
  return result.value ?? {}
}
