// The geometry of zooming and panning.
import { describe, test } from 'node:test'
import { expect } from 'expect'
import {
  FIT_ZOOM,
  clampTranslation,
  getVisibleRegion,
  scaleAroundPoint,
} from '../../src/viewers/pager/zoom-geometry.js'

const VIEWPORT = { width: 400, height: 800 }
const CONTENT_SIZE = { width: 400, height: 300 }

test('scaleAroundPoint keeps the content under the point in place', () => {
  const point = { x: 100, y: -50 }
  const getContentPoint = ({ scale, x, y }) => [(point.x - x) / scale, (point.y - y) / scale]
  const zoom = { scale: 2, x: 30, y: 10 }
  expect(getContentPoint(scaleAroundPoint(zoom, 5, point))).toEqual(getContentPoint(zoom))
})

describe('clampTranslation', () => {
  test('stops the content’s edge at the viewport’s edge', () => {
    expect(clampTranslation({ scale: 2, x: -900, y: 0 }, CONTENT_SIZE, VIEWPORT).x).toBe(-200)
  })

  test('centers the content on an axis where it fits', () => {
    expect(clampTranslation({ scale: 2, x: 0, y: 90 }, CONTENT_SIZE, VIEWPORT).y).toBe(0)
  })
})

describe('getVisibleRegion', () => {
  const RIGHT_PAGE = { x: 0, y: -150, width: 200, height: 300 }

  test('is the whole frame when unzoomed', () => {
    const expected = { left: 0, top: 0, width: 200, height: 300 }
    expect(getVisibleRegion(RIGHT_PAGE, FIT_ZOOM, VIEWPORT)).toEqual(expected)
  })

  test('is the part inside the viewport when zoomed', () => {
    const expected = { left: 100, top: 50, width: 100, height: 200 }
    expect(getVisibleRegion(RIGHT_PAGE, { scale: 4, x: -600, y: 0 }, VIEWPORT)).toEqual(expected)
  })

  test('is null for a frame outside the viewport', () => {
    expect(getVisibleRegion(RIGHT_PAGE, { scale: 4, x: 600, y: 0 }, VIEWPORT)).toBeNull()
  })
})
