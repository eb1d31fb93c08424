// Detects the common MKV codecs that Chromium lacks, sooner than ffprobe can. This only saves the
// megabytes that a direct attempt would read: a file that it misses still reaches the transcoder.
import { formatMimeType } from './stream-plan.js'

const HEADER_BYTES = 64 * 1024
// A CodecID element: the ID 0x86, a one-byte size, and a name such as "A_AC3".
const CODEC_ID_ELEMENT = /\x86[\x81-\xa0]([AV]_[A-Z0-9]+)/g
const MIME_CODECS_BY_ID_PREFIX = {
  A_AC3: 'ac-3',
  A_EAC3: 'ec-3',
  A_DTS: 'dtsc',
  A_TRUEHD: 'mlpa',
  V_MPEGH: 'hev1.1.6.L120.90',
}

const isUnsupportedCodec = (codecId) =>
  Object.entries(MIME_CODECS_BY_ID_PREFIX).some(
    ([prefix, mimeCodec]) =>
      codecId.startsWith(prefix) && !MediaSource.isTypeSupported(formatMimeType([mimeCodec])),
  )

/** Whether `url` is an MKV file whose first video or first audio track needs the transcoder. */
export async function isUnsupportedMatroska(url, signal) {
  if (!url.endsWith('.mkv')) return false
  const response = await fetch(url, { headers: { range: `bytes=0-${HEADER_BYTES - 1}` }, signal })
  const bytes = new Uint8Array(await response.arrayBuffer())
  const header = Array.from(bytes, (byte) => String.fromCharCode(byte)).join('')
  const codecIds = Array.from(header.matchAll(CODEC_ID_ELEMENT), (match) => match[1])
  const findFirstId = (prefix) => codecIds.find((codecId) => codecId.startsWith(prefix)) ?? ''
  return isUnsupportedCodec(findFirstId('V_')) || isUnsupportedCodec(findFirstId('A_'))
}
