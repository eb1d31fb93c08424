// Natural order, and the sort keys of the folder browser.
import assert from 'node:assert/strict'
import { describe, test } from 'node:test'
import { sortByName, sortItems } from '../src/folders/sort.js'

const getNames = (items) => items.map((item) => item.name)

describe('sortByName', () => {
  const expectedOrders = {
    'compares numbers by value, ignoring case': ['EP.1', 'ep.2', 'EP.10'],
    'ignores leading zeros': ['0', '002', '03', '4', '0010'],
    'compares numbers beyond 2^53 exactly': ['9007199254740992', '9007199254740993'],
    'sorts an accented letter with its base letter': ['eau', 'Été', 'euro', 'zoo'],
    'sorts a name before its numbered copy': ['a.jpg', 'a (2).jpg', 'ab.jpg'],
    'compares full-width digits by value': ['第２話', '第１０話'],
  }
  for (const [title, expected] of Object.entries(expectedOrders)) {
    test(title, () => {
      const items = expected.toReversed().map((name) => ({ name }))
      assert.deepEqual(getNames(sortByName(items)), expected)
    })
  }
})

describe('sortItems', () => {
  const tracks = [
    { name: 'a untagged' },
    { name: 'b', tag: { discNo: 2, trackNo: 1, title: 'Neap', artist: 'Alpha' } },
    { name: 'c', tag: { discNo: 1, trackNo: 10, title: 'Kelp', artist: 'Zulu' } },
    { name: 'd', tag: { discNo: 1, trackNo: 2, title: 'Salt', artist: 'Alpha' } },
  ]
  const sortTracks = (sortKey, sortDir = 'asc') => getNames(sortItems(tracks, { sortKey, sortDir }))

  test('keeps directories first in descending order', () => {
    const items = [{ name: 'z.jpg' }, { name: 'a', isDir: true }, { name: 'b', isDir: true }]
    const actual = getNames(sortItems(sortByName(items), { sortKey: 'name', sortDir: 'desc' }))
    assert.deepEqual(actual, ['b', 'a', 'z.jpg'])
  })

  test('breaks ties by name', () => {
    const items = [
      { name: 'b', size: 5 },
      { name: 'a', size: 5 },
      { name: 'c', size: 9 },
    ]
    const actual = getNames(sortItems(sortByName(items), { sortKey: 'size', sortDir: 'desc' }))
    assert.deepEqual(actual, ['c', 'a', 'b'])
  })

  test('sorts by disc, then track', () => {
    assert.deepEqual(sortTracks('track'), ['d', 'c', 'b', 'a untagged'])
  })

  test('keeps untagged files last in descending order', () => {
    assert.deepEqual(sortTracks('title', 'desc'), ['d', 'b', 'c', 'a untagged'])
  })

  test('keeps one artist’s tracks in album order', () => {
    assert.deepEqual(sortTracks('artist'), ['d', 'b', 'c', 'a untagged'])
  })
})
