// The rows of an ItemList.

/**
 * @typedef {object} Row
 * @property {string} key
 * @property {string} type Rows of one type reuse each other's views.
 * @property {import('@pleat/core/records').Item[]} items Several in a grid, none in a heading.
 */

/** @returns {Row} */
export const createItemRow = (item) => ({ key: item.id, type: 'item', items: [item] })

/** @returns {Row & { heading: object }} `heading` holds the props of the heading component. */
export const createHeadingRow = (heading, key = heading.title) => ({
  key,
  type: 'heading',
  items: [],
  heading,
})

export const findRowIndex = (rows, itemId) =>
  rows.findIndex((row) => row.items.some((item) => item.id === itemId))

/**
 * Returns the item that an arrow key moves to from `itemId`, or undefined at the list's edge.
 *
 * @param {Row[]} rows
 * @param {string} itemId
 * @param {{ step: 1 | -1, isVertical: boolean }} move
 */
export function findAdjacentItem(rows, itemId, { step, isVertical }) {
  const itemRows = rows.filter((row) => row.items.length > 0)
  const rowIndex = findRowIndex(itemRows, itemId)
  const { items } = itemRows[rowIndex]
  const columnIndex = items.findIndex((item) => item.id === itemId)
  const adjacentRowItems = itemRows[rowIndex + step]?.items ?? []
  if (isVertical) return adjacentRowItems[columnIndex] ?? adjacentRowItems.at(-1)
  return items[columnIndex + step] ?? adjacentRowItems.at(step > 0 ? 0 : -1)
}
