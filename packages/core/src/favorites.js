// Favorites and star ratings.
import { z } from 'zod'
import { sortByName, sortItems } from './folders/sort.js'
import { writeUserData } from './items/snapshots.js'
import { replaceRow } from './storage/database.js'
import { parseInput } from './validation.js'

const favoriteSchema = z.object({ favorite: z.boolean() })
const ratingSchema = z.object({
  stars: z.int('A rating is from 1 to 5 stars.').min(1).max(5).nullable(),
})
const orderSchema = z.object({
  sortKey: z.enum(['added', 'rating', 'name']).default('added'),
  sortDir: z.enum(['asc', 'desc']).default('desc'),
})

export function createFavorites({ db, events, itemStore, annotations }) {
  async function updateItem(itemId, patch, write) {
    await writeUserData(db, await itemStore.getItem(itemId), write)
    events.emit({ type: 'item', itemId, patch })
    events.emit({ type: 'favorites' })
  }

  async function setFavorite(itemId, isFavorite) {
    const patch = parseInput(favoriteSchema, { favorite: isFavorite })
    await updateItem(itemId, patch, (query) =>
      isFavorite
        ? query('INSERT OR IGNORE INTO favorites VALUES (?, ?)', [itemId, Date.now()])
        : query('DELETE FROM favorites WHERE itemId = ?', [itemId]),
    )
  }

  async function setRating(itemId, stars) {
    const patch = parseInput(ratingSchema, { stars })
    await updateItem(itemId, patch, (query) =>
      stars === null
        ? query('DELETE FROM ratings WHERE itemId = ?', [itemId])
        : replaceRow(query, 'ratings', { itemId, stars }),
    )
  }

  async function listFavorites(input) {
    const order = parseInput(orderSchema, input ?? {})
    const rows = await db.query(`SELECT itemId FROM favorites ORDER BY rowid ${order.sortDir}`)
    const items = (await annotations.attachItems(rows)).map((row) => row.item)
    return order.sortKey === 'added' ? items : sortItems(sortByName(items), order)
  }

  return { setFavorite, setRating, listFavorites }
}
