// The play order: shuffling, adjacent items, and the window that the audio engine holds.
import { describe, test } from 'node:test'
import { expect } from 'expect'
import {
  createQueue,
  getAdjacentIndex,
  getQueueWindow,
  shuffleQueue,
  unshuffleQueue,
} from '../../src/playback/state/queue.js'

const ITEMS = [...'abcdefgh']

describe('shuffleQueue', () => {
  test('keeps the current item, and puts every other item after it', () => {
    const { items, index } = shuffleQueue(createQueue(ITEMS, 5))
    expect({ index, item: items[index] }).toEqual({ index: 0, item: 'f' })
  })

  test('contains every item exactly once', () => {
    expect([...shuffleQueue(createQueue(ITEMS, 5)).items].sort()).toEqual(ITEMS)
  })

  test('can produce every order of the remaining items', () => {
    const queue = createQueue([...'abcd'], 2)
    const orders = Array.from({ length: 500 }, () => shuffleQueue(queue).items.join(''))
    expect(new Set(orders).size).toBe(6)
  })
})

test('unshuffleQueue restores the display order at the current item', () => {
  const shuffledQueue = { ...shuffleQueue(createQueue(ITEMS, 0)), index: 4 }
  const expected = createQueue(ITEMS, ITEMS.indexOf(shuffledQueue.items[4]))
  expect(unshuffleQueue(shuffledQueue)).toEqual(expected)
})

for (const { index, direction, repeatMode, expected } of [
  { index: 3, direction: 1, repeatMode: 'off', expected: 4 },
  { index: 3, direction: -1, repeatMode: 'one', expected: 2 },
  { index: 7, direction: 1, repeatMode: 'off', expected: null },
  { index: 0, direction: -1, repeatMode: 'off', expected: null },
  { index: 7, direction: 1, repeatMode: 'all', expected: 0 },
  { index: 0, direction: -1, repeatMode: 'all', expected: 7 },
]) {
  test(`getAdjacentIndex from ${index} by ${direction} with repeat ${repeatMode} is ${expected}`, () => {
    expect(getAdjacentIndex(createQueue(ITEMS, index), direction, repeatMode)).toBe(expected)
  })
}

for (const { index, radius, repeatMode, expected } of [
  { index: 0, radius: 4, repeatMode: 'off', expected: 'abcdefgh' },
  { index: 4, radius: 2, repeatMode: 'off', expected: 'cdefg' },
  { index: 0, radius: 2, repeatMode: 'off', expected: 'abc' },
  { index: 7, radius: 2, repeatMode: 'off', expected: 'fgh' },
  { index: 0, radius: 2, repeatMode: 'all', expected: 'ghabc' },
  { index: 7, radius: 2, repeatMode: 'all', expected: 'fghab' },
]) {
  test(`getQueueWindow at ${index} with radius ${radius} and repeat ${repeatMode} is ${expected}`, () => {
    expect(getQueueWindow(createQueue(ITEMS, index), radius, repeatMode).join('')).toBe(expected)
  })
}
