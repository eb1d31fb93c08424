// The geometry of fitting, zooming and panning. Functions that gestures call are worklets.

/**
 * @typedef {{ width: number, height: number }} Size
 * @typedef {{ x: number, y: number }} Point Relative to the center of the viewport.
 * @typedef {Point & { scale: number }} Zoom Scales around the center, then translates by x and y.
 */

/** @type {Zoom} */
export const FIT_ZOOM = { scale: 1, x: 0, y: 0 }
export const MAX_SCALE = 8
export const ZOOM_STEP = Math.SQRT2

export function clamp(value, min, max) {
  'worklet'
  return Math.min(Math.max(value, min), max)
}

/** Returns the largest size with `aspectRatio` that fits in `bounds`. */
export function fitSize(aspectRatio, bounds) {
  const width = Math.min(bounds.width, bounds.height * aspectRatio)
  return { width, height: width / aspectRatio }
}

/** Returns the largest translation on each axis that leaves no gap at the viewport's edge. */
export function getPanLimits(scale, contentSize, viewport) {
  'worklet'
  return {
    x: Math.max(0, (contentSize.width * scale - viewport.width) / 2),
    y: Math.max(0, (contentSize.height * scale - viewport.height) / 2),
  }
}

/** Returns `zoom` at `scale`, translated so that the content under `point` does not move. */
export function scaleAroundPoint(zoom, scale, point) {
  'worklet'
  const ratio = scale / zoom.scale
  return {
    scale,
    x: point.x - (point.x - zoom.x) * ratio,
    y: point.y - (point.y - zoom.y) * ratio,
  }
}

export function clampTranslation(zoom, contentSize, viewport) {
  'worklet'
  const limits = getPanLimits(zoom.scale, contentSize, viewport)
  return {
    scale: zoom.scale,
    x: clamp(zoom.x, -limits.x, limits.x),
    y: clamp(zoom.y, -limits.y, limits.y),
  }
}

/**
 * @param {Point & Size} frame A rectangle of the unzoomed content; x and y are its top left.
 * @param {Zoom} zoom
 * @param {Size} viewport
 * @returns {{ left: number, top: number, width: number, height: number } | null}
 *   The visible part of `frame` in whole units from its top left, or null if none is visible.
 */
export function getVisibleRegion(frame, zoom, viewport) {
  const getFrameX = (x) => clamp((x - zoom.x) / zoom.scale - frame.x, 0, frame.width)
  const getFrameY = (y) => clamp((y - zoom.y) / zoom.scale - frame.y, 0, frame.height)
  const left = Math.floor(getFrameX(-viewport.width / 2))
  const top = Math.floor(getFrameY(-viewport.height / 2))
  const width = Math.ceil(getFrameX(viewport.width / 2)) - left
  const height = Math.ceil(getFrameY(viewport.height / 2)) - top
  return width > 0 && height > 0 ? { left, top, width, height } : null
}
