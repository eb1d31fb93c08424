// Serves a silent WAV of any duration, which represents a video in the media session.
import { randomUUID } from 'expo-crypto'
import parseRange from 'range-parser'

// 8-bit mono PCM: one byte per sample, with silence at the middle of the unsigned range.
const SAMPLE_RATE = 8000
const SILENT_SAMPLE = 0x80
const HEADER_BYTES = 44
const CHUNK_BYTES = 64 * 1024
// Keeps the size within 31 bits if a damaged file reports an absurd duration.
const MAX_DURATION_SECONDS = 48 * 3600

function createWavHeader(sampleCount) {
  const header = new Uint8Array(HEADER_BYTES)
  const view = new DataView(header.buffer)
  const writeTag = (offset, tag) => header.set(new TextEncoder().encode(tag), offset)
  writeTag(0, 'RIFF')
  view.setUint32(4, HEADER_BYTES - 8 + sampleCount, true)
  writeTag(8, 'WAVEfmt ')
  view.setUint32(16, 16, true) // format chunk size
  view.setUint16(20, 1, true) // PCM
  view.setUint16(22, 1, true) // channel count
  view.setUint32(24, SAMPLE_RATE, true)
  view.setUint32(28, SAMPLE_RATE, true) // bytes per second
  view.setUint16(32, 1, true) // bytes per frame
  view.setUint16(34, 8, true) // bits per sample
  writeTag(36, 'data')
  view.setUint32(40, sampleCount, true)
  return header
}

/** Yields the bytes from `start` to `end`, inclusive. */
async function* generateWavBytes(sampleCount, { start, end }) {
  const header = createWavHeader(sampleCount)
  for (let offset = start; offset <= end; offset += CHUNK_BYTES) {
    const chunk = new Uint8Array(Math.min(CHUNK_BYTES, end + 1 - offset)).fill(SILENT_SAMPLE)
    chunk.set(header.subarray(offset, offset + chunk.length))
    yield chunk
  }
}

const createEmptyResponse = (status) => ({ status, headers: { 'content-length': '0' } })

function createWavResponse({ method, headers }, durationSeconds) {
  const sampleCount = Math.min(durationSeconds, MAX_DURATION_SECONDS) * SAMPLE_RATE
  const size = HEADER_BYTES + sampleCount
  const ranges = parseRange(size, headers.range ?? 'bytes=0-')
  if (!Array.isArray(ranges)) return createEmptyResponse(416)
  const [range] = ranges
  return {
    status: headers.range ? 206 : 200,
    headers: {
      'accept-ranges': 'bytes',
      'cache-control': 'no-store',
      'content-length': String(range.end + 1 - range.start),
      'content-type': 'audio/wav',
      ...(headers.range && { 'content-range': `bytes ${range.start}-${range.end}/${size}` }),
    },
    body: method === 'HEAD' ? undefined : generateWavBytes(sampleCount, range),
  }
}

/**
 * The server starts listening on the first call of `getUrl`.
 *
 * @param {import('@pleat/core/drivers').Listen} listen
 * @returns {{ getUrl: (durationMs: number) => Promise<string> }}
 */
export function createSilenceServer(listen) {
  const token = randomUUID()
  let server = null

  async function handleRequest(request) {
    const [, requestToken, seconds] = /^\/([^/]+)\/(\d+)\.wav$/.exec(request.url) ?? []
    if (requestToken !== token) return createEmptyResponse(404)
    return createWavResponse(request, Number(seconds))
  }

  return {
    async getUrl(durationMs) {
      server ??= await listen(handleRequest)
      return `http://127.0.0.1:${server.port}/${token}/${Math.ceil(durationMs / 1000)}.wav`
    },
  }
}
