// Builds Item records, and looks them up in the cached listings or, failing that, the snapshots.
import { PleatError } from '../drivers.js'
import { joinPath } from '../paths.js'
import { updateRows } from '../storage/database.js'
import { getFileType } from './file-types.js'
import { splitItemId } from './item-id.js'

/** The columns that `createItem` needs, from `items` joined with `directories`. */
export const ITEM_COLUMNS = `
  directoryId || nameHash AS id, rootId, directories.path AS parentPath, name, isDir, size,
  modifiedAt, listedAt AS indexedAt`

const SELECT_LISTED_ITEMS = `
  SELECT ${ITEM_COLUMNS} FROM json_each(?) AS ids
  CROSS JOIN items ON directoryId = ids.value ->> 0 AND nameHash = ids.value ->> 1
  CROSS JOIN directories ON directories.id = directoryId`

const SELECT_SNAPSHOTS = `
  SELECT *, NULL AS indexedAt FROM item_snapshots WHERE id IN (SELECT value FROM json_each(?))`

export function createItemStore({ db, events, urls }) {
  /** @returns {import('../records.js').Item} Without user data or tags; see annotations.js. */
  function createItem({ id, rootId, parentPath, name, isDir, size, modifiedAt, indexedAt }) {
    const kind = isDir ? 'other' : getFileType(name).kind
    return {
      id,
      rootId,
      path: joinPath(parentPath, name),
      parentPath,
      name,
      isDir: Boolean(isDir),
      kind,
      size,
      modifiedAt,
      indexedAt,
      thumbnailUrl: kind === 'other' ? null : urls.getThumbnailUrl(id, modifiedAt),
      favorite: false,
      stars: null,
    }
  }

  /** Returns the items in the order of `itemIds`, with undefined for an unknown id. */
  async function findItems(itemIds) {
    const keys = itemIds.map((itemId) => splitItemId(String(itemId)))
    const rows = await db.query(SELECT_LISTED_ITEMS, [JSON.stringify(keys)])
    const itemsById = new Map(rows.map((row) => [row.id, createItem(row)]))

    const unlistedIds = itemIds.filter((itemId) => !itemsById.has(itemId))
    if (unlistedIds.length > 0) {
      for (const row of await db.query(SELECT_SNAPSHOTS, [JSON.stringify(unlistedIds)])) {
        itemsById.set(row.id, { ...createItem(row), isMissing: true })
      }
    }
    return itemIds.map((itemId) => itemsById.get(itemId))
  }

  async function getItem(itemId) {
    const [item] = await findItems([itemId])
    if (!item) throw new PleatError('not-found', 'This file is no longer in the library.')
    return item
  }

  /** Stores a newer `size` and `modifiedAt` than the cached listing has, and returns the item. */
  async function updateItemVersion(item, { size, modifiedAt }) {
    if (isSameVersion(item, { size, modifiedAt })) return item
    const [directoryId, nameHash] = splitItemId(item.id)
    await db.runTransaction(async (query) => {
      await updateRows(query, 'items', { directoryId, nameHash }, { size, modifiedAt })
      await updateRows(query, 'item_snapshots', { id: item.id }, { size, modifiedAt })
      await updateRows(query, 'directories', { id: directoryId }, { checksum: '' })
    })
    events.emit({ type: 'listings', rootId: item.rootId, paths: [item.parentPath] })
    return createItem({ ...item, size, modifiedAt })
  }

  return { createItem, findItems, getItem, updateItemVersion }
}

export const isSameVersion = (first, second) =>
  first.size === second.size && first.modifiedAt === second.modifiedAt
