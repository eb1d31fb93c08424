// The pager's mouse wheel and trackpad input.
import { useEffect, useEffectEvent, useRef } from 'react'
import { clamp } from './zoom-geometry.js'

const WHEEL_DELTA_PER_DOUBLING = 300
const PINCH_DELTA_PER_DOUBLING = 70
// A trackpad emits events throughout its momentum. Only the first after a pause changes the page.
const GESTURE_PAUSE_MS = 100

export function usePagerWheel({
  viewRef,
  addWheelListener,
  wheelMode,
  zoom,
  viewport,
  pageStride,
  onStep,
}) {
  const lastEventTimeRef = useRef(-Infinity)

  const handleWheel = useEffectEvent(({ x, y, deltaX, deltaY, isPinch, timeMs }) => {
    const isGestureStart = timeMs - lastEventTimeRef.current > GESTURE_PAUSE_MS
    const isHorizontal = Math.abs(deltaX) > Math.abs(deltaY)
    const scale = zoom.targetScale.get()
    lastEventTimeRef.current = timeMs

    if (isPinch || (wheelMode === 'zoom' && !isHorizontal)) {
      const doublings = -deltaY / (isPinch ? PINCH_DELTA_PER_DOUBLING : WHEEL_DELTA_PER_DOUBLING)
      const point = { x: x - viewport.width / 2, y: y - viewport.height / 2 }
      zoom.zoomTo(scale * 2 ** clamp(doublings, -0.5, 0.5), point, false)
    } else if (scale > 1) {
      zoom.panBy(-deltaX, -deltaY, false)
    } else if (isGestureStart) {
      onStep(Math.sign(isHorizontal ? deltaX * pageStride : deltaY))
    }
  })

  useEffect(
    () => addWheelListener?.(viewRef.current, (event) => handleWheel(event)),
    [addWheelListener, viewRef],
  )
}
