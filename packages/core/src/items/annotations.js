// Adds favorites, ratings, download states, tags and durations to Item records.
import { createTag } from '../tags/tag-record.js'

// Ids are hexadecimal, so "g" is an upper bound for every id that starts with a prefix.
const selectByIdPrefix = (table) => `
  SELECT ${table}.* FROM json_each(?) AS prefixes
  CROSS JOIN ${table} ON itemId BETWEEN prefixes.value AND prefixes.value || 'g'`

export function createAnnotations({ db, drivers: { files }, itemStore }) {
  const isCurrent = (row, item) => row.sourceModifiedAt === item.modifiedAt

  // Order matters: a measured duration overrides the one from the tag.
  const patchFactories = {
    favorites: () => ({ favorite: true }),
    ratings: ({ stars }) => ({ stars }),
    downloads: ({ state }) => ({ downloadState: state }),
    audio_tags: (row, item) =>
      isCurrent(row, item) ? { tag: createTag(row, files), durationMs: row.durationMs } : {},
    durations: (row, item) => (isCurrent(row, item) ? { durationMs: row.durationMs } : {}),
  }

  /**
   * Mutates and returns `items`.
   *
   * @param {import('../records.js').Item[]} items
   * @param {string[]} [idPrefixes] For whole directories, pass their ids: one range scan each.
   */
  async function annotateItems(items, idPrefixes = items.map((item) => item.id)) {
    const params = [JSON.stringify(idPrefixes)]
    for (const [table, createPatch] of Object.entries(patchFactories)) {
      const rows = await db.query(selectByIdPrefix(table), params)
      if (rows.length === 0) continue
      const rowsByItemId = new Map(rows.map((row) => [row.itemId, row]))
      for (const item of items) {
        const row = rowsByItemId.get(item.id)
        if (row) Object.assign(item, createPatch(row, item))
      }
    }
    return items
  }

  /** Returns `rows` with an annotated `item` for each `itemId`. Rows of unknown items are omitted. */
  async function attachItems(rows) {
    const items = await itemStore.findItems(rows.map((row) => row.itemId))
    await annotateItems(items.filter(Boolean))
    return rows.map((row, index) => ({ ...row, item: items[index] })).filter((row) => row.item)
  }

  async function getAnnotatedItem(itemId) {
    const [item] = await annotateItems([await itemStore.getItem(itemId)])
    return item
  }

  return { annotateItems, attachItems, getAnnotatedItem }
}
