// An item's id is the hash of its root and directory, followed by the hash of its name. The shared
// prefix keeps a directory's rows adjacent in every table, so they are read and written as a range.
import { getBaseName, getParentPath } from '../paths.js'

const HASH_LENGTH = 16

export const getDirectoryId = (rootId, path) => hashText(rootId + path)

/** @returns {[directoryId: string, nameHash: string]} The primary key of the `items` table. */
export const getItemKey = (rootId, path) => [
  getDirectoryId(rootId, getParentPath(path)),
  hashText(getBaseName(path)),
]

export const splitItemId = (itemId) => [itemId.slice(0, HASH_LENGTH), itemId.slice(HASH_LENGTH)]

/** A non-cryptographic 64-bit hash, in hex. It uses two 32-bit halves because BigInt is slow. */
export function hashText(text) {
  let high = 0x243f6a88
  let low = 0x13198a2e
  for (let index = 0; index < text.length; index++) {
    const codeUnit = text.charCodeAt(index)
    high = Math.imul(high ^ codeUnit, 0x85ebca6b)
    high = ((high ^ (high >>> 15)) + low) | 0
    low = Math.imul(low ^ high, 0x9e3779b1)
    low ^= low >>> 13
  }
  return formatHex32(high) + formatHex32(low)
}

const HEX_BYTES = Array.from({ length: 256 }, (_, byte) => byte.toString(16).padStart(2, '0'))

const formatHex32 = (value) =>
  HEX_BYTES[value >>> 24] +
  HEX_BYTES[(value >>> 16) & 0xff] +
  HEX_BYTES[(value >>> 8) & 0xff] +
  HEX_BYTES[value & 0xff]
