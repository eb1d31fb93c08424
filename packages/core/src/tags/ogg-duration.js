// Reads an Ogg file's duration from its last page (RFC 3533). music-metadata would read every page.

const MAX_PAGE_BYTES = 65_307
const PAGE_HEADER_BYTES = 27
const CAPTURE_PATTERN = 0x4f676753 // "OggS"
const GRANULE_POSITION_OFFSET = 6
const OPUS_GRANULE_RATE = 48_000

/**
 * @param {(start: number, end: number) => Promise<Uint8Array>} readRange
 * @param {number} size
 * @param {{ codec?: string, sampleRate?: number }} format From music-metadata.
 * @returns {Promise<number | null>} In seconds.
 */
export async function readOggDuration(readRange, size, { codec, sampleRate }) {
  const tail = new DataView((await readRange(Math.max(size - MAX_PAGE_BYTES, 0), size)).buffer)
  for (let offset = tail.byteLength - PAGE_HEADER_BYTES; offset >= 0; offset--) {
    if (tail.getUint32(offset) !== CAPTURE_PATTERN) continue
    const sampleCount = Number(tail.getBigInt64(offset + GRANULE_POSITION_OFFSET, true))
    if (sampleCount > 0) return sampleCount / (codec === 'Opus' ? OPUS_GRANULE_RATE : sampleRate)
  }
  return null
}
