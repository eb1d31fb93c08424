// A horizontal pager with a zoomable current page, for photos and for PDF spreads.
// It mounts only the current page and its two neighbors, whatever `count` is.
import { useEffect, useEffectEvent, useImperativeHandle, useRef } from 'react'
import { StyleSheet, View } from 'react-native'
import { GestureDetector } from 'react-native-gesture-handler'
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated'
import { usePagerGesture } from './use-pager-gesture.js'
import { usePagerWheel } from './use-pager-wheel.js'
import { SETTLE_TIMING, useZoom } from './use-zoom.js'
import { FIT_ZOOM, clamp } from './zoom-geometry.js'

const PAGE_GAP = 24

/**
 * @typedef {import('./zoom-geometry.js').Size} Size
 *
 * @typedef {object} ZoomControls
 * @property {(factor: number) => void} zoomBy
 * @property {() => void} resetZoom
 * @property {(deltaX: number, deltaY: number) => void} panBy
 */

/**
 * @param {object} props
 * @param {import('react').Ref<ZoomControls>} props.ref
 * @param {number} props.index
 * @param {number} props.count
 * @param {boolean} [props.isReversed] Whether the next page is on the left.
 * @param {Size} props.viewport The size of the parent view.
 * @param {Size} props.contentSize The unzoomed size of the current page's centered content.
 * @param {'zoom' | 'scroll'} props.wheelMode What the vertical wheel does without Ctrl.
 * @param {import('../../platform-interfaces.js').AddWheelListener} [props.addWheelListener]
 * @param {(index: number) => import('react').ReactNode} props.renderPage
 * @param {(index: number) => void} props.onIndexChange
 * @param {(zoom: import('./zoom-geometry.js').Zoom) => void} props.onZoomChange
 *   Reports the final value of a gesture or command, not each frame.
 * @param {() => void} props.onTap
 * @param {() => void} [props.onDismiss] Enables dragging down to dismiss.
 */
export function ZoomPager({
  ref,
  index,
  count,
  isReversed = false,
  viewport,
  contentSize,
  wheelMode,
  addWheelListener,
  renderPage,
  onIndexChange,
  onZoomChange,
  onTap,
  onDismiss,
}) {
  const viewRef = useRef(null)
  const position = useSharedValue(index)
  const dismissOffset = useSharedValue(0)
  const pageStride = (viewport.width + PAGE_GAP) * (isReversed ? -1 : 1)
  const zoom = useZoom({ index, contentSize, viewport, onZoomChange })

  const gesture = usePagerGesture({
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
  })

  usePagerWheel({
    viewRef,
    addWheelListener,
    wheelMode,
    zoom,
    viewport,
    pageStride,
    onStep: (step) => onIndexChange(clamp(index + step, 0, count - 1)),
  })

  useImperativeHandle(ref, () => ({
    zoomBy: (factor) => zoom.zoomTo(zoom.targetScale.get() * factor, { x: 0, y: 0 }, true),
    resetZoom: () => zoom.commitZoom(FIT_ZOOM, true),
    panBy: (deltaX, deltaY) => zoom.panBy(deltaX, deltaY, true),
  }))

  useEffect(() => {
    // A longer animation would cross pages that are not mounted.
    const isAdjacent = Math.abs(index - position.get()) <= 1.5
    position.set(isAdjacent ? withTiming(index, SETTLE_TIMING) : index)
  }, [index, position])

  const resetZoom = useEffectEvent(() => zoom.commitZoom(FIT_ZOOM, true))
  useEffect(() => resetZoom(), [index])

  const clampZoom = useEffectEvent(() => {
    if (zoom.targetScale.get() > 1) zoom.panBy(0, 0, false)
  })
  useEffect(() => clampZoom(), [viewport])

  const mountedIndexes = [index - 1, index, index + 1].filter((i) => i >= 0 && i < count)

  return (
    <View ref={viewRef} style={StyleSheet.absoluteFill}>
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={StyleSheet.absoluteFill}>
          {mountedIndexes.map((pageIndex) => (
            <PagerPage
              key={pageIndex}
              index={pageIndex}
              isCurrent={pageIndex === index}
              pageStride={pageStride}
              position={position}
              dismissOffset={dismissOffset}
              zoomValues={zoom.values}
            >
              {renderPage(pageIndex)}
            </PagerPage>
          ))}
        </View>
      </GestureDetector>
    </View>
  )
}

const DISMISS_DISTANCE_PER_HALVING = 1200

function PagerPage({
  index,
  isCurrent,
  pageStride,
  position,
  dismissOffset,
  zoomValues,
  children,
}) {
  const { scale, x, y, pageIndex } = zoomValues

  const transformStyle = useAnimatedStyle(() => {
    const zoom =
      pageIndex.get() === index ? { scale: scale.get(), x: x.get(), y: y.get() } : FIT_ZOOM
    return {
      transform: [
        { translateX: (index - position.get()) * pageStride + zoom.x },
        { translateY: dismissOffset.get() + zoom.y },
        { scale: zoom.scale / (1 + dismissOffset.get() / DISMISS_DISTANCE_PER_HALVING) },
      ],
    }
  })

  return (
    <Animated.View
      aria-hidden={!isCurrent}
      style={[StyleSheet.absoluteFill, styles.page, transformStyle]}
    >
      {children}
    </Animated.View>
  )
}

const styles = StyleSheet.create({ page: { alignItems: 'center', justifyContent: 'center' } })
