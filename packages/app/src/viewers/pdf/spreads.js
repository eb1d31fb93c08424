// Groups a document's pages into spreads. Pages are 1-based; spread indexes are 0-based.
import { fitSize } from '../pager/zoom-geometry.js'

const sumValues = (values) => values.reduce((sum, value) => sum + value, 0)

/** @typedef {import('@pleat/core/records').PdfLayout} PdfLayout */

/**
 * @param {number} page
 * @param {PdfLayout} layout
 */
export function getSpreadIndex(page, { spread, coverAlone }) {
  if (!spread) return page - 1
  return Math.floor((coverAlone ? page : page - 1) / 2)
}

export const getSpreadCount = (pageCount, layout) => getSpreadIndex(pageCount, layout) + 1

/**
 * @param {number} spreadIndex
 * @param {number} pageCount
 * @param {PdfLayout} layout
 * @returns {number[]} One or two pages, in ascending order.
 */
export function getSpreadPages(spreadIndex, pageCount, { spread, coverAlone }) {
  if (!spread) return [spreadIndex + 1]
  const firstPage = spreadIndex * 2 + (coverAlone ? 0 : 1)
  return [firstPage, firstPage + 1].filter((page) => page >= 1 && page <= pageCount)
}

/**
 * Places pages side by side at equal height. Sizes are integers, so that no seam shows.
 *
 * @param {number[]} aspectRatios One per page, in ascending page order.
 * @param {{ width: number, height: number }} bounds
 * @param {boolean} isRightToLeft
 * @returns The spread's aspect ratio, and each page's frame relative to the spread's center.
 */
export function getPageFrames(aspectRatios, bounds, isRightToLeft) {
  const aspectRatio = sumValues(aspectRatios)
  const height = Math.max(1, Math.floor(fitSize(aspectRatio, bounds).height))
  // Rounding up makes the rendered page cover its whole frame.
  const widths = aspectRatios.map((ratio) => Math.ceil(ratio * height))
  const frames = widths.map((width, index) => {
    const widthsOnLeft = isRightToLeft ? widths.slice(index + 1) : widths.slice(0, index)
    const x = sumValues(widthsOnLeft) - sumValues(widths) / 2
    return { x, y: -height / 2, width, height }
  })
  return { aspectRatio, frames }
}
