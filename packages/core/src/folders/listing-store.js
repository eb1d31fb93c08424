// The cached listings, which are also the search index.
import { getDirectoryId, getItemKey } from '../items/item-id.js'
import { joinPath, splitPath } from '../paths.js'
import { foldText } from '../text.js'
import { isHiddenName } from './listing.js'

const NO_LIMIT = -1

// A directory's entries cross the native bridge as one JSON string, in both directions.
const SELECT_LISTING = `
  SELECT listedAt, checksum, (
    SELECT json_group_array(json_array(nameHash, name, isDir, isHidden, size, modifiedAt))
    FROM (
      SELECT nameHash, name, isDir, isHidden, size, modifiedAt FROM items
      WHERE directoryId = directories.id AND (? OR NOT isHidden) ORDER BY nameIndex LIMIT ?
    )
  ) AS entriesJson
  FROM directories WHERE id = ?`

const INSERT_ITEMS = `
  INSERT INTO items (
    directoryId, nameIndex, nameHash, foldedName, name, isDir, isHidden, size, modifiedAt
  )
  SELECT ?, key,
    value ->> 0, value ->> 1, value ->> 2, value ->> 3, value ->> 4, value ->> 5, value ->> 6
  FROM json_each(?)`

const INSERT_DIRECTORY = `
  INSERT INTO directories (
    id, rootId, path, listedAt, checksum, entryCount, visibleEntryCount, onlySubdirectory,
    onlyVisibleSubdirectory, foldedPath, foldedFileNames, isHidden
  ) VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ? OR EXISTS (
    SELECT 1 FROM items JOIN directories AS parent ON parent.id = directoryId
    WHERE directoryId = ? AND nameHash = ? AND (items.isHidden OR parent.isHidden)
  ))`

const SELECT_SUMMARIES = `
  SELECT path, entryCount, visibleEntryCount, onlySubdirectory, onlyVisibleSubdirectory
  FROM directories WHERE rootId = ? AND path IN (SELECT value FROM json_each(?))`

const SELECT_OLDER_PATHS = `
  SELECT path FROM directories WHERE rootId = ? AND path != '/' AND listedAt <= ? AND NOT isHidden`

const SELECT_ENTRY = 'SELECT name FROM items WHERE directoryId = ? AND nameHash = ?'

export function createListingStore({ db }) {
  /** @returns {Promise<import('./listing.js').Listing | null>} By default, with all entries. */
  async function loadListing(rootId, path, { showHidden = true, entryLimit = NO_LIMIT } = {}) {
    const params = [showHidden, entryLimit, getDirectoryId(rootId, path)]
    const [row] = await db.query(SELECT_LISTING, params)
    if (!row) return null
    const entries = JSON.parse(row.entriesJson).map((values) => ({
      nameHash: values[0],
      name: values[1],
      isDir: values[2] === 1,
      isHidden: values[3] === 1,
      size: values[4],
      modifiedAt: values[5],
    }))
    return { path, listedAt: row.listedAt, checksum: row.checksum, entries }
  }

  /**
   * @returns {Promise<Map<string, { entryCount: number, onlySubdirectory: string | null }>>}
   *   By path. Directories without a cached listing are absent.
   */
  async function loadSummaries(rootId, paths, { showHidden }) {
    const summaries = new Map()
    for (const row of await db.query(SELECT_SUMMARIES, [rootId, JSON.stringify(paths)])) {
      summaries.set(row.path, {
        entryCount: showHidden ? row.entryCount : row.visibleEntryCount,
        onlySubdirectory: showHidden ? row.onlySubdirectory : row.onlyVisibleSubdirectory,
      })
    }
    return summaries
  }

  /** Saves `listings` in one transaction, and returns the paths whose entries changed. */
  function saveListings(rootId, listings) {
    return db.runTransaction(async (query) => {
      const changedPaths = []
      for (const listing of listings) {
        if (await saveListing(query, rootId, listing)) changedPaths.push(listing.path)
      }
      return changedPaths
    })
  }

  /** Deletes the listings of `path` and its descendants, and returns their paths. */
  const deleteListings = (rootId, path) => deleteSubtree(db.query, rootId, path)

  /**
   * Deletes the listings made until `maxListedAt` that their parent's listing does not contain.
   * `saveListings` misses a deleted directory that no cached version of its parent ever listed.
   */
  function deleteOrphanedListings(rootId, maxListedAt) {
    return db.runTransaction(async (query) => {
      const deletedPaths = []
      for (const { path } of await query(SELECT_OLDER_PATHS, [rootId, maxListedAt])) {
        const [parentEntry] = await query(SELECT_ENTRY, getItemKey(rootId, path))
        if (!parentEntry) deletedPaths.push(await deleteSubtree(query, rootId, path))
      }
      return deletedPaths.flat()
    })
  }

  return { loadListing, loadSummaries, saveListings, deleteListings, deleteOrphanedListings }
}

/** @returns {Promise<boolean>} Whether the entries changed. */
async function saveListing(query, rootId, listing) {
  const id = getDirectoryId(rootId, listing.path)
  const [cached] = await query('SELECT checksum, listedAt FROM directories WHERE id = ?', [id])
  // A crawl's batch can be older than the cache. A future `listedAt` means the clock was set back.
  if (cached?.listedAt > listing.listedAt && cached.listedAt <= Date.now()) return false
  if (cached?.checksum === listing.checksum) {
    await query('UPDATE directories SET listedAt = ? WHERE id = ?', [listing.listedAt, id])
    return false
  }
  if (cached) {
    await deleteStaleSubtrees(query, rootId, id, listing)
    await query('DELETE FROM directories WHERE id = ?', [id])
  }
  await insertListing(query, rootId, id, listing)
  return true
}

async function insertListing(query, rootId, id, { path, listedAt, checksum, entries }) {
  const itemRows = []
  const foldedFileNames = []
  for (const { nameHash, name, isDir, isHidden, size, modifiedAt } of entries) {
    const foldedName = foldText(name)
    itemRows.push([nameHash, foldedName, name, isDir, isHidden, size, modifiedAt])
    if (!isDir) foldedFileNames.push(foldedName)
  }
  const visibleEntries = entries.filter((entry) => !entry.isHidden)

  await query(INSERT_DIRECTORY, [
    id,
    rootId,
    path,
    listedAt,
    checksum,
    entries.length,
    visibleEntries.length,
    getOnlySubdirectory(entries),
    getOnlySubdirectory(visibleEntries),
    foldText(joinPath(path, '')),
    foldedFileNames.join('/'),
    splitPath(path).some(isHiddenName),
    ...getItemKey(rootId, path),
  ])
  await query(INSERT_ITEMS, [id, JSON.stringify(itemRows)])
}

const getOnlySubdirectory = (entries) =>
  entries.length === 1 && entries[0].isDir ? entries[0].name : null

// A subtree is stale if its directory was removed, or if its inherited `isHidden` flag changed.
async function deleteStaleSubtrees(query, rootId, directoryId, { path, entries }) {
  const subdirectories = entries.filter((entry) => entry.isDir)
  const isHiddenByName = new Map(subdirectories.map((entry) => [entry.name, entry.isHidden]))
  const cachedRows = await query(
    'SELECT name, isHidden FROM items WHERE directoryId = ? AND isDir',
    [directoryId],
  )
  for (const { name, isHidden } of cachedRows) {
    if (isHiddenByName.get(name) === Boolean(isHidden)) continue
    await deleteSubtree(query, rootId, joinPath(path, name))
  }
}

async function deleteSubtree(query, rootId, path) {
  // "0" follows "/" in code point order, so the range ends after the last descendant.
  const prefix = joinPath(path, '')
  const rows = await query(
    `DELETE FROM directories
     WHERE rootId = ? AND path >= ? AND path < ? AND (path = ? OR path >= ?) RETURNING path`,
    [rootId, path, `${prefix.slice(0, -1)}0`, path, prefix],
  )
  return rows.map((row) => row.path)
}

/** Whether a failed `list` call means that the directory's cached listing is no longer valid. */
export const invalidatesListing = (error) =>
  ['not-found', 'denied', 'too-large'].includes(error.code)
