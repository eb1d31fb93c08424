// The rows of a view, keyboard movement through them, and which listing changes reload it.
import { describe, test } from 'node:test'
import { expect } from 'expect'
import { findAdjacentItem } from '../../src/lists/rows.js'
import { createViewRows, isViewAffected } from '../../src/screens/folder/view.js'

const createSection = (heading, ids) => ({
  path: `/Album/${heading}`,
  heading,
  items: ids.map((id) => ({ id, isDir: false })),
})

describe('a fork in a grid of three columns', () => {
  const sections = [
    createSection('CD1', ['a', 'b', 'c', 'd']),
    createSection('CD2', []),
    createSection('CD3', ['e', 'f']),
  ]
  const rows = createViewRows({ sections, pref: { viewMode: 'grid' } }, 3)

  test('starts a new row under each heading', () => {
    const actual = rows.map(({ heading, items }) => heading?.title ?? items.map(({ id }) => id))

    expect(actual).toEqual(['CD1', ['a', 'b', 'c'], ['d'], 'CD2', 'CD3', ['e', 'f']])
  })

  for (const [description, itemId, move, expectedId] of [
    ['right wraps to the next row', 'c', { step: 1, isVertical: false }, 'd'],
    ['left wraps to the end of the previous row', 'd', { step: -1, isVertical: false }, 'c'],
    ['down stops at the end of a shorter row', 'c', { step: 1, isVertical: true }, 'd'],
    ['down skips headings', 'd', { step: 1, isVertical: true }, 'e'],
    ['up from the first row finds nothing', 'b', { step: -1, isVertical: true }, undefined],
  ]) {
    test(`moving ${description}`, () => {
      expect(findAdjacentItem(rows, itemId, move)?.id).toBe(expectedId)
    })
  }
})

describe('a view of /Photos/Trips with the tile "2023 / Summer"', () => {
  const tile = { isDir: true, parentPath: '/Photos/Trips', name: '2023', label: '2023 / Summer' }
  const view = { path: '/Photos/Trips', sections: [{ path: '/Photos/Trips', items: [tile] }] }

  for (const path of [
    '/',
    '/Photos/Trips',
    '/Photos/Trips/2023',
    '/Photos/Trips/2023/Summer/Coast',
  ]) {
    test(`is affected by ${path}`, () => {
      expect(isViewAffected(view, [path])).toBe(true)
    })
  }

  for (const path of ['/Music', '/Photos/Trips abroad', '/Photos/Trips/2023/Summer/Coast/Drone']) {
    test(`is not affected by ${path}`, () => {
      expect(isViewAffected(view, [path])).toBe(false)
    })
  }
})
