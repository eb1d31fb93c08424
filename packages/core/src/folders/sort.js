// Sorts items by precomputed keys: directories first, items without a value last, ties by name.
import { getNaturalSortKey } from '../text.js'

const getTrackPosition = (tag) => `${tag.discNo ?? 1}.${tag.trackNo ?? 0}`

/** Each returns a comparable value, or null if the item has none. */
const SORT_VALUE_GETTERS = {
  name: (_item, nameIndex) => nameIndex,
  date: (item) => item.modifiedAt,
  size: (item) => item.size,
  rating: (item) => item.stars,
  track: ({ tag }) => (tag?.trackNo == null ? null : getNaturalSortKey(getTrackPosition(tag))),
  title: ({ tag }) => (tag?.title ? getNaturalSortKey(tag.title) : null),
  artist: ({ tag }) =>
    tag?.artist
      ? getNaturalSortKey(`${tag.artist}\0${tag.album ?? ''}\0${getTrackPosition(tag)}`)
      : null,
}

function compareValues(first, second) {
  if (first === second) return 0
  return first < second ? -1 : 1
}

/** Returns a copy of `items` with directories first, in natural order. */
export function sortByName(items) {
  const keyedItems = items.map((item) => ({
    item,
    key: (item.isDir ? '0' : '1') + getNaturalSortKey(item.name),
  }))
  keyedItems.sort(
    (first, second) =>
      compareValues(first.key, second.key) || compareValues(first.item.name, second.item.name),
  )
  return keyedItems.map(({ item }) => item)
}

/**
 * @param {object[]} itemsByName Already in the order of `sortByName`, as listings are.
 * @param {{ sortKey: keyof SORT_VALUE_GETTERS, sortDir: 'asc' | 'desc' }} order
 * @returns A sorted copy.
 */
export function sortItems(itemsByName, { sortKey, sortDir }) {
  const getSortValue = SORT_VALUE_GETTERS[sortKey]
  const direction = sortDir === 'desc' ? -1 : 1

  const keyedItems = itemsByName.map((item, nameIndex) => {
    const value = getSortValue(item, nameIndex)
    const fileGroup = value === null ? 2 : 1
    return { item, nameIndex, value, group: item.isDir ? 0 : fileGroup }
  })
  keyedItems.sort(
    (first, second) =>
      first.group - second.group ||
      direction * compareValues(first.value, second.value) ||
      first.nameIndex - second.nameIndex,
  )
  return keyedItems.map(({ item }) => item)
}
