// The play order of a list of items. A queue is immutable, and every function here is pure.

/**
 * @typedef {import('@pleat/core/records').Item} Item
 * @typedef {'off' | 'one' | 'all'} RepeatMode
 *
 * @typedef {object} Queue
 * @property {Item[]} items In play order.
 * @property {number} index The current item's index in `items`.
 * @property {Item[]} unshuffledItems In display order.
 * @property {boolean} isShuffled
 */

// Later than this in an item, Previous goes to its start instead of to the previous item.
export const RESTART_THRESHOLD_MS = 3000

/** @returns {Queue} */
export const createQueue = (items, index) => ({
  items,
  index,
  unshuffledItems: items,
  isShuffled: false,
})

/** Moves the current item to index 0 and Fisher-Yates shuffles the rest, so each plays once. */
export function shuffleQueue(queue) {
  const items = [...queue.items]
  const swapItems = (first, second) =>
    ([items[first], items[second]] = [items[second], items[first]])
  swapItems(0, queue.index)
  for (let index = items.length - 1; index > 1; index--) {
    swapItems(index, 1 + Math.floor(Math.random() * index))
  }
  return { ...queue, items, index: 0, isShuffled: true }
}

export const unshuffleQueue = ({ items, index, unshuffledItems }) =>
  createQueue(unshuffledItems, unshuffledItems.indexOf(items[index]))

/**
 * Returns the index that Next or Previous leads to, or null at that end of the queue.
 *
 * @param {Queue} queue
 * @param {1 | -1} direction
 * @param {RepeatMode} repeatMode
 */
export function getAdjacentIndex({ items, index }, direction, repeatMode) {
  const adjacentIndex = index + direction
  if (repeatMode === 'all') return (adjacentIndex + items.length) % items.length
  return adjacentIndex >= 0 && adjacentIndex < items.length ? adjacentIndex : null
}

/** Returns the items within `radius` of the current one, or all items if they are no more. */
export function getQueueWindow({ items, index }, radius, repeatMode) {
  const length = 2 * radius + 1
  if (items.length <= length) return items
  if (repeatMode !== 'all') return items.slice(Math.max(0, index - radius), index + radius + 1)
  return Array.from({ length }, (_, offset) => items.at((index - radius + offset) % items.length))
}
