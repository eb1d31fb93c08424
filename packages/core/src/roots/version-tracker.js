// The latest size and modifiedAt that a root has reported for each recently read file.
import { LRUCache } from 'lru-cache'
import { isSameVersion } from '../items/item-store.js'
import { getBaseName, getParentPath } from '../paths.js'

export function createVersionTracker() {
  /** Each value maps file names to versions. */
  const versionsByDirectory = new LRUCache({ max: 256, memoMethod: () => new Map() })

  function recordVersion(path, { size, modifiedAt }) {
    versionsByDirectory.memo(getParentPath(path)).set(getBaseName(path), { size, modifiedAt })
  }

  /** Updates only the files that are already tracked, so that a crawl adds none. */
  function recordListing(directoryPath, entries) {
    const versions = versionsByDirectory.peek(directoryPath)
    if (!versions) return
    for (const entry of entries) {
      if (versions.has(entry.name)) versions.set(entry.name, entry)
    }
  }

  /** Also true after an eviction, because a change could have been missed. */
  function isOutdated(file) {
    const version = versionsByDirectory.get(getParentPath(file.path))?.get(getBaseName(file.path))
    return !version || !isSameVersion(file, version)
  }

  return { recordVersion, recordListing, isOutdated }
}
