// Converts losslessly between file-system paths and strings. A Linux file name can be any bytes,
// such as Latin-1 from an old archive, and Node's UTF-8 decoding would make that file unreachable.
import { isUtf8 } from 'node:buffer'

// In such a name, the bytes 0x80 to 0xFF are escaped as private-use characters.
const ESCAPE_BASE = 0xf700
const ESCAPE_PATTERN = /[\uf780-\uf7ff]/

function decodeSegment(bytes) {
  const text = bytes.toString()
  if (isUtf8(bytes) && !ESCAPE_PATTERN.test(text)) return text
  const charCodes = Array.from(bytes, (byte) => (byte < 0x80 ? byte : ESCAPE_BASE + byte))
  return String.fromCharCode(...charCodes)
}

function encodeCharacter(character) {
  return ESCAPE_PATTERN.test(character)
    ? Buffer.of(character.charCodeAt(0) - ESCAPE_BASE)
    : Buffer.from(character)
}

/** @param {string} rawPath A path or name that node:fs returned with the 'latin1' encoding. */
export function decodePath(rawPath) {
  const segments = rawPath.split('/').map((segment) => Buffer.from(segment, 'latin1'))
  return segments.map(decodeSegment).join('/')
}

/** @returns {string | Buffer} A path argument for node:fs. */
export function encodePath(path) {
  return ESCAPE_PATTERN.test(path) ? Buffer.concat(Array.from(path, encodeCharacter)) : path
}
