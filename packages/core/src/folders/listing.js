// A complete listing of one directory, and the rule for which of its entries are hidden.
import { hashText } from '../items/item-id.js'
import { sortByName } from './sort.js'

// Metadata and recycle bins that NAS systems, Windows and macOS create. Lower case.
const SYSTEM_NAMES = new Set([
  '@eadir',
  '#recycle',
  '#snapshot',
  '@recycle',
  '@recently-snapshot',
  '$recycle.bin',
  'system volume information',
  'lost+found',
  '__macosx',
  'thumbs.db',
  'desktop.ini',
])

export const isHiddenName = (name) => name.startsWith('.') || SYSTEM_NAMES.has(name.toLowerCase())

/**
 * @typedef {object} Listing
 * @property {string} path
 * @property {number} listedAt
 * @property {string} checksum Equal for two listings with the same entries.
 * @property {{ nameHash: string, name: string, isDir: boolean, isHidden: boolean, size: number,
 *   modifiedAt: number }[]} entries In name order, which is cached with them.
 */

/**
 * @param {string} path
 * @param {import('../drivers.js').Entry[]} driverEntries
 * @returns {Listing}
 */
export function createListing(path, driverEntries) {
  // A server can repeat a name if the directory changes between the pages of one listing.
  const entriesByName = new Map()
  const checksumParts = []
  for (const entry of driverEntries) {
    const { name, isDir, size, modifiedAt, inode = '' } = entry
    if (!isValidName(name)) continue
    const isHidden = Boolean(entry.hidden) || isHiddenName(name)
    entriesByName.set(name, { nameHash: hashText(name), name, isDir, isHidden, size, modifiedAt })
    checksumParts.push(name, Number(isDir), Number(isHidden), size, modifiedAt, inode)
  }
  return {
    path,
    listedAt: Date.now(),
    checksum: hashText(checksumParts.join('/')),
    entries: sortByName([...entriesByName.values()]),
  }
}

// A name is joined into paths, so it must not be able to address anything outside its directory.
const isValidName = (name) => name !== '' && !/\/|(^|\\)\.\.?($|\\)/.test(name)
