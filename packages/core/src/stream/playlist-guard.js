// Players detect formats from content, and fetch the URLs in a playlist whatever its extension.
// The proxy therefore rejects audio and video files that start like one.
import { PleatError } from '../drivers.js'

// HLS and M3U, DASH and other XML, PLS, FFmpeg's concat list, SDP, and a bare list of URLs.
const PLAYLIST_SIGNATURE =
  /^\s*(#EXT|<(\?xml|!--|asx|mpd|smil|playlist|smooth)|\[(playlist|reference)\]|ffconcat|v=0\s|[a-z]{3,5}:\/\/)/i

/**
 * @param {import('../records.js').Item} item
 * @param {Uint8Array} header The first bytes of the file.
 */
export function assertNotPlaylist({ kind }, header) {
  if (kind !== 'audio' && kind !== 'video') return
  if (hasPlaylistSignature(header) || (kind === 'video' && hasWrapperSignature(header))) {
    const noun = kind === 'audio' ? 'an audio file' : 'a video'
    throw new PleatError('bad-file', `This is a playlist or an archive, not ${noun}.`)
  }
}

function hasPlaylistSignature(header) {
  // Dropping NUL and non-ASCII bytes removes a byte order mark, and reduces UTF-16 to ASCII.
  const asciiBytes = header.subarray(0, 1024).filter((byte) => byte > 0 && byte < 0x80)
  return PLAYLIST_SIGNATURE.test(String.fromCharCode(...asciiBytes))
}

// libVLC unwraps ID3, gzip and zlib before it probes. No video container starts with one of them.
function hasWrapperSignature([first, second, third]) {
  const isId3 = String.fromCharCode(first, second, third) === 'ID3'
  const isGzip = first === 0x1f && second === 0x8b
  const isZlib = (first & 0x8f) === 0x08 && !(second & 0x20) && (first * 256 + second) % 31 === 0
  return isId3 || isGzip || isZlib
}
