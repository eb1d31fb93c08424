// Builds an Entry from the fields that CREATE and QUERY_DIRECTORY responses have in common.
import { convertFiletimeToMs } from '../filetime.js'

const FILE_ATTRIBUTE = { HIDDEN: 0x02, DIRECTORY: 0x10 }

/** @returns {import('@pleat/core/drivers').Entry} */
export function createEntry(name, { attributes, endOfFile, lastWriteTime }) {
  const isDir = Boolean(attributes & FILE_ATTRIBUTE.DIRECTORY)
  return {
    name,
    isDir,
    size: isDir ? 0 : Number(endOfFile),
    modifiedAt: convertFiletimeToMs(lastWriteTime),
    hidden: Boolean(attributes & FILE_ATTRIBUTE.HIDDEN),
  }
}
