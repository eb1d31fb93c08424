// The pager's touch gestures: swipe, pan, pinch, tap, double tap and drag down to dismiss.
import { useMemo } from 'react'
import { Gesture } from 'react-native-gesture-handler'
import { useSharedValue, withTiming } from 'react-native-reanimated'
import { scheduleOnRN } from 'react-native-worklets'
import { SETTLE_TIMING } from './use-zoom.js'
import {
  MAX_SCALE,
  clamp,
  clampTranslation,
  getPanLimits,
  scaleAroundPoint,
} from './zoom-geometry.js'

const DOUBLE_TAP_SCALE = 2.5
const DOUBLE_TAP_DELAY_MS = 250
const TOUCH_SLOP = 10
const MIN_PINCH_SCALE = 0.7
const MAX_PINCH_SCALE = MAX_SCALE * 1.25
const OVERSCROLL_RESISTANCE = 0.3
const PROJECTION_SECONDS = 0.15
const PAGE_CHANGE_DISTANCE = 90
const DISMISS_DISTANCE = 160

/**
 * Returns a drag's length, extended by its release velocity. An opposing velocity is ignored,
 * because the estimate for a decelerating drag can have the wrong sign.
 */
function getProjectedDistance(translation, velocity) {
  'worklet'
  const forwardVelocity = Math.max(0, velocity * Math.sign(translation))
  return Math.abs(translation) + forwardVelocity * PROJECTION_SECONDS
}

export function usePagerGesture({
  index,
  count,
  pageStride,
  position,
  dismissOffset,
  zoom,
  contentSize,
  viewport,
  onIndexChange,
  onTap,
  onDismiss,
}) {
  /** One of null, 'page', 'pan', 'pinch' and 'dismiss'. It is chosen when a drag starts. */
  const dragMode = useSharedValue(null)
  const dragOrigin = useSharedValue({ x: 0, y: 0 })
  const pinchFocus = useSharedValue({ x: 0, y: 0 })

  return useMemo(() => {
    const { targetScale, getZoom, previewZoom, zoomTo, startMomentum } = zoom

    const getCenteredPoint = (x, y) => {
      'worklet'
      return { x: x - viewport.width / 2, y: y - viewport.height / 2 }
    }

    const selectDragMode = (deltaX, deltaY) => {
      'worklet'
      const isHorizontal = Math.abs(deltaX) > Math.abs(deltaY)
      if (targetScale.get() === 1) {
        return !isHorizontal && deltaY > 0 && onDismiss ? 'dismiss' : 'page'
      }
      const { scale, x } = getZoom()
      const isAtEdge = x * Math.sign(deltaX) >= getPanLimits(scale, contentSize, viewport).x - 1
      return isHorizontal && isAtEdge ? 'page' : 'pan'
    }

    const getAdjacentIndex = (distance) => {
      'worklet'
      return clamp(index - Math.sign(distance / pageStride), 0, count - 1)
    }

    const settleOnPage = (targetIndex) => {
      'worklet'
      position.set(withTiming(targetIndex, SETTLE_TIMING))
      dismissOffset.set(withTiming(0, SETTLE_TIMING))
      if (targetIndex !== index) scheduleOnRN(onIndexChange, targetIndex)
    }

    const settlePinch = () => {
      'worklet'
      zoomTo(getZoom().scale, pinchFocus.get(), true)
    }

    const pan = Gesture.Pan()
      .minDistance(TOUCH_SLOP)
      .averageTouches(true)
      // The translation restarts at activation, so the direction is measured from the touch down.
      .onBegin((event) => {
        dragOrigin.set({ x: event.absoluteX, y: event.absoluteY })
      })
      .onStart((event) => {
        const origin = dragOrigin.get()
        dragMode.set(
          event.numberOfPointers > 1
            ? 'pinch'
            : selectDragMode(event.absoluteX - origin.x, event.absoluteY - origin.y),
        )
      })
      .onChange((event) => {
        const mode = dragMode.get()
        if (mode === 'page') {
          const isOverscroll = getAdjacentIndex(event.translationX) === index
          const distance = event.changeX * (isOverscroll ? OVERSCROLL_RESISTANCE : 1)
          position.set(position.get() - distance / pageStride)
        } else if (mode === 'dismiss') {
          dismissOffset.set(Math.max(0, event.translationY))
        } else {
          const { scale, x, y } = getZoom()
          const moved = { scale, x: x + event.changeX, y: y + event.changeY }
          previewZoom(mode === 'pan' ? clampTranslation(moved, contentSize, viewport) : moved)
        }
      })
      .onEnd((event, isCompleted) => {
        const mode = dragMode.get()
        const distanceX = getProjectedDistance(event.translationX, event.velocityX)
        const distanceY = getProjectedDistance(dismissOffset.get(), event.velocityY)
        dragMode.set(null)
        if (mode === 'pinch') {
          settlePinch()
        } else if (mode === 'pan') {
          startMomentum(event.velocityX, event.velocityY)
        } else if (isCompleted && mode === 'dismiss' && distanceY > DISMISS_DISTANCE) {
          scheduleOnRN(onDismiss)
        } else if (isCompleted && mode === 'page' && distanceX > PAGE_CHANGE_DISTANCE) {
          settleOnPage(getAdjacentIndex(event.translationX))
        } else {
          settleOnPage(index)
        }
      })

    const pinch = Gesture.Pinch()
      .onStart((event) => {
        pinchFocus.set(getCenteredPoint(event.focalX, event.focalY))
        if (dragMode.get() === null) return
        settleOnPage(index)
        dragMode.set('pinch')
      })
      .onChange((event) => {
        if (event.numberOfPointers < 2) return
        const current = getZoom()
        const scale = clamp(current.scale * event.scaleChange, MIN_PINCH_SCALE, MAX_PINCH_SCALE)
        pinchFocus.set(getCenteredPoint(event.focalX, event.focalY))
        previewZoom(scaleAroundPoint(current, scale, pinchFocus.get()))
      })
      .onEnd(() => {
        // While a drag is active, the zoom settles when its last pointer is released.
        if (dragMode.get() === null) settlePinch()
      })

    const doubleTap = Gesture.Tap()
      .numberOfTaps(2)
      .maxDelay(DOUBLE_TAP_DELAY_MS)
      .maxDistance(TOUCH_SLOP * 3)
      .onStart((event) => {
        const scale = targetScale.get() > 1 ? 1 : DOUBLE_TAP_SCALE
        zoomTo(scale, getCenteredPoint(event.x, event.y), true)
      })

    const tap = Gesture.Tap()
      .maxDistance(TOUCH_SLOP)
      .onStart(() => {
        scheduleOnRN(onTap)
      })

    return Gesture.Race(Gesture.Simultaneous(pan, pinch), Gesture.Exclusive(doubleTap, tap))
  }, [
    index,
    count,
    pageStride,
    position,
    dismissOffset,
    zoom,
    contentSize,
    viewport,
    onIndexChange,
    onTap,
    onDismiss,
    dragMode,
    dragOrigin,
    pinchFocus,
  ])
}
