// How pages are grouped into spreads and placed side by side.
import { describe, test } from 'node:test'
import { expect } from 'expect'
import {
  getPageFrames,
  getSpreadCount,
  getSpreadIndex,
  getSpreadPages,
} from '../../src/viewers/pdf/spreads.js'

const SINGLE = { spread: false, coverAlone: false }
const SPREAD = { spread: true, coverAlone: false }
const COVER_ALONE = { spread: true, coverAlone: true }

const formatSpreads = (pageCount, layout) =>
  Array.from({ length: getSpreadCount(pageCount, layout) }, (_, index) =>
    getSpreadPages(index, pageCount, layout).join('-'),
  ).join(', ')

describe('grouping', () => {
  for (const [pageCount, layout, expected] of [
    [3, SINGLE, '1, 2, 3'],
    [3, { spread: false, coverAlone: true }, '1, 2, 3'],
    [6, SPREAD, '1-2, 3-4, 5-6'],
    [5, SPREAD, '1-2, 3-4, 5'],
    [1, SPREAD, '1'],
    [6, COVER_ALONE, '1, 2-3, 4-5, 6'],
    [5, COVER_ALONE, '1, 2-3, 4-5'],
    [1, COVER_ALONE, '1'],
  ]) {
    test(`${pageCount} pages with ${JSON.stringify(layout)} are ${expected}`, () => {
      expect(formatSpreads(pageCount, layout)).toBe(expected)
    })
  }

  for (const layout of [SINGLE, SPREAD, COVER_ALONE]) {
    test(`with ${JSON.stringify(layout)}, a page’s spread contains it`, () => {
      for (let page = 1; page <= 7; page++) {
        expect(getSpreadPages(getSpreadIndex(page, layout), 7, layout)).toContain(page)
      }
    })
  }
})

describe('getPageFrames', () => {
  const LANDSCAPE = { width: 1000, height: 400 }

  test('fits a spread to the height of a landscape window', () => {
    expect(getPageFrames([0.5, 0.5], LANDSCAPE, false).frames).toEqual([
      { x: -200, y: -200, width: 200, height: 400 },
      { x: 0, y: -200, width: 200, height: 400 },
    ])
  })

  test('fits a spread to the width of a portrait window', () => {
    expect(getPageFrames([0.5, 0.5], { width: 300, height: 800 }, false).frames).toEqual([
      { x: -150, y: -150, width: 150, height: 300 },
      { x: 0, y: -150, width: 150, height: 300 },
    ])
  })

  test('gives pages of different shapes the same height', () => {
    expect(getPageFrames([0.5, 1.5], LANDSCAPE, false).frames).toEqual([
      { x: -400, y: -200, width: 200, height: 400 },
      { x: -200, y: -200, width: 600, height: 400 },
    ])
  })

  test('places the first page on the right for right to left', () => {
    const { frames } = getPageFrames([0.5, 1.5], LANDSCAPE, true)
    expect(frames.map(({ x }) => x)).toEqual([200, -400])
  })
})
