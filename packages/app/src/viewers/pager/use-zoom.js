// The pager's zoom state and its operations. Each operation is a worklet that either thread can call.
import { useMemo } from 'react'
import { Easing, useSharedValue, withDecay, withTiming } from 'react-native-reanimated'
import { scheduleOnRN } from 'react-native-worklets'
import { motion } from '../../theme.js'
import {
  FIT_ZOOM,
  MAX_SCALE,
  clamp,
  clampTranslation,
  getPanLimits,
  scaleAroundPoint,
} from './zoom-geometry.js'

export const SETTLE_TIMING = { duration: motion.normal, easing: Easing.out(Easing.cubic) }

// Repeated multiplication does not return to exactly 1, so smaller scales snap to fit.
const MIN_ZOOMED_SCALE = 1.001

export function useZoom({ index, contentSize, viewport, onZoomChange }) {
  const scale = useSharedValue(1)
  const x = useSharedValue(0)
  const y = useSharedValue(0)
  const targetScale = useSharedValue(1)
  // The page that the transform applies to. After a page change it animates back to fit.
  const pageIndex = useSharedValue(index)

  return useMemo(() => {
    const getZoom = () => {
      'worklet'
      return { scale: scale.get(), x: x.get(), y: y.get() }
    }

    /** Applies an intermediate value of a gesture, without clamping or reporting it. */
    const previewZoom = (zoom) => {
      'worklet'
      pageIndex.set(index)
      scale.set(zoom.scale)
      x.set(zoom.x)
      y.set(zoom.y)
    }

    const commitZoom = (requestedZoom, isAnimated) => {
      'worklet'
      const zoom =
        requestedZoom.scale < MIN_ZOOMED_SCALE
          ? FIT_ZOOM
          : clampTranslation(requestedZoom, contentSize, viewport)
      if (zoom.scale > 1) pageIndex.set(index)
      targetScale.set(zoom.scale)
      scale.set(isAnimated ? withTiming(zoom.scale, SETTLE_TIMING) : zoom.scale)
      x.set(isAnimated ? withTiming(zoom.x, SETTLE_TIMING) : zoom.x)
      y.set(isAnimated ? withTiming(zoom.y, SETTLE_TIMING) : zoom.y)
      scheduleOnRN(onZoomChange, zoom)
    }

    const zoomTo = (requestedScale, point, isAnimated) => {
      'worklet'
      const nextScale = clamp(requestedScale, 1, MAX_SCALE)
      commitZoom(scaleAroundPoint(getZoom(), nextScale, point), isAnimated)
    }

    const panBy = (deltaX, deltaY, isAnimated) => {
      'worklet'
      commitZoom({ scale: targetScale.get(), x: x.get() + deltaX, y: y.get() + deltaY }, isAnimated)
    }

    const startMomentum = (velocityX, velocityY) => {
      'worklet'
      const limits = getPanLimits(scale.get(), contentSize, viewport)
      const handleEnd = (isFinished) => {
        'worklet'
        if (isFinished) scheduleOnRN(onZoomChange, getZoom())
      }
      targetScale.set(scale.get())
      x.set(withDecay({ velocity: velocityX, clamp: [-limits.x, limits.x] }, handleEnd))
      y.set(withDecay({ velocity: velocityY, clamp: [-limits.y, limits.y] }, handleEnd))
    }

    return {
      values: { scale, x, y, pageIndex },
      targetScale,
      getZoom,
      previewZoom,
      commitZoom,
      zoomTo,
      panBy,
      startMomentum,
    }
  }, [index, contentSize, viewport, onZoomChange, scale, x, y, targetScale, pageIndex])
}
