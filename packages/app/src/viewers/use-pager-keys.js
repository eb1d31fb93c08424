// The keyboard commands that both viewers share.
import { useKeyHandler } from '../hooks/use-key-handler.js'
import { ZOOM_STEP, clamp } from './pager/zoom-geometry.js'

const PAN_STEP = 120

/** `controlsRef` holds the pager's ZoomControls. */
export function usePagerKeys({ index, count, isReversed = false, controlsRef, onIndexChange }) {
  const moveBy = (step) => onIndexChange(clamp(index + step, 0, count - 1))
  const zoomIn = () => controlsRef.current?.zoomBy(ZOOM_STEP)

  useKeyHandler(
    {
      ArrowLeft: () => moveBy(isReversed ? 1 : -1),
      ArrowRight: () => moveBy(isReversed ? -1 : 1),
      ArrowUp: () => controlsRef.current?.panBy(0, PAN_STEP),
      ArrowDown: () => controlsRef.current?.panBy(0, -PAN_STEP),
      PageUp: () => moveBy(-1),
      PageDown: () => moveBy(1),
      ' ': () => moveBy(1),
      Home: () => moveBy(-count),
      End: () => moveBy(count),
      '+': zoomIn,
      '=': zoomIn,
      '-': () => controlsRef.current?.zoomBy(1 / ZOOM_STEP),
      0: () => controlsRef.current?.resetZoom(),
    },
    count > 0,
  )
}
