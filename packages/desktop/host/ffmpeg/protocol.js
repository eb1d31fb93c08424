// The transcoder's wire format. The window imports this file, so it uses no Node API.

/**
 * The response of POST /probe, as `{ info }` or `{ error }`.
 *
 * @typedef {object} MediaInfo
 * @property {boolean} canTranscode False if FFmpeg is not installed.
 * @property {number | null} durationMs
 * @property {boolean} hasKeyframeIndex
 * @property {StreamInfo | null} video
 * @property {StreamInfo[]} audioTracks
 * @property {StreamInfo[]} subtitleTracks Text subtitles only.
 *
 * @typedef {object} StreamInfo
 * @property {number} index FFmpeg's stream index.
 * @property {string} codecName For display, such as "AC-3".
 * @property {string | null} mimeCodec The RFC 6381 name, if the stream can be copied into MP4.
 * @property {string | null} title
 * @property {string | null} language
 * @property {boolean} isDefault
 * @property {number | null} endMs The position at which the file declares that the stream ends.
 *   Null if the duration is unknown or estimated.
 */

/**
 * The body of POST /stream. The response is a sequence of packets, the last of which is 'end'.
 *
 * @typedef {object} StreamRequest
 * @property {string} url
 * @property {number} startMs
 * @property {boolean} hasKeyframeIndex
 * @property {{ index: number, isCopied: boolean } | null} video
 * @property {{ index: number, isCopied: boolean } | null} audio
 * @property {number | null} subtitleIndex
 *
 * @typedef {{ type: 'media', bytes: Uint8Array }
 *   | { type: 'cues', cues: import('@pleat/core/records').Cue[] }
 *   | { type: 'end', error: { code: string, message: string } | null }} Packet
 *   The 'media' packets concatenate to a fragmented MP4 file.
 */

/** The codecs of streams that are not copied. */
export const ENCODED_VIDEO_CODEC = 'avc1.42C028'
export const ENCODED_AUDIO_CODEC = 'flac'

/** Added to all media timestamps, because MP4 fragments cannot store negative ones. */
export const TIMESTAMP_OFFSET_SECONDS = 10

// A packet is one byte for the encoding, a 32-bit payload length, and the payload.
const HEADER_BYTES = 5
const BINARY_ENCODING = 0
const JSON_ENCODING = 1

function concatenateBytes(first, second) {
  const bytes = new Uint8Array(first.length + second.length)
  bytes.set(first)
  bytes.set(second, first.length)
  return bytes
}

/** @param {Packet} packet */
export function encodePacket(packet) {
  const isBinary = packet.type === 'media'
  const payload = isBinary ? packet.bytes : new TextEncoder().encode(JSON.stringify(packet))
  const header = new DataView(new ArrayBuffer(HEADER_BYTES))
  header.setUint8(0, isBinary ? BINARY_ENCODING : JSON_ENCODING)
  header.setUint32(1, payload.length)
  return concatenateBytes(new Uint8Array(header.buffer), payload)
}

/**
 * @param {AsyncIterable<Uint8Array>} chunks
 * @returns {AsyncIterable<Packet>}
 */
export async function* decodePackets(chunks) {
  let pending = new Uint8Array(0)
  for await (const chunk of chunks) {
    pending = concatenateBytes(pending, chunk)
    while (pending.length >= HEADER_BYTES) {
      const header = new DataView(pending.buffer, pending.byteOffset)
      const packetLength = HEADER_BYTES + header.getUint32(1)
      if (pending.length < packetLength) break

      const payload = pending.subarray(HEADER_BYTES, packetLength)
      pending = pending.subarray(packetLength)
      yield header.getUint8(0) === BINARY_ENCODING
        ? { type: 'media', bytes: payload }
        : JSON.parse(new TextDecoder().decode(payload))
    }
  }
}
