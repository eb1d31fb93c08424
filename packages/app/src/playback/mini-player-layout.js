// The mini player's geometry: docked on the tab bar in a narrow window, otherwise floating.
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { useBreakpoint } from '../hooks/use-breakpoint.js'
import { sizes } from '../theme.js'
import { usePlaybackState } from './use-playback.js'

const FLOATING = { width: 420, height: 80, margin: 24 }
const FLOATING_VIDEO = { left: 10, top: 10, width: 106, height: 60, borderRadius: 8 }
// Below the docked bar's 2-point progress line.
const DOCKED_VIDEO = { left: 0, top: 2, width: 120, height: sizes.miniPlayer - 2, borderRadius: 0 }
const MAX_DOCKED_VIDEO_FRACTION = 0.29

/**
 * @typedef {{ left: number, top: number, width: number, height: number }} Frame
 *
 * @typedef {object} MiniPlayerLayout
 * @property {boolean} isFloating
 * @property {Frame} frame Relative to the window.
 * @property {Frame & { borderRadius: number }} videoFrame Relative to `frame`.
 *
 * @returns {MiniPlayerLayout}
 */
export function useMiniPlayerLayout({ width, height }) {
  const insets = useSafeAreaInsets()
  const isFloating = useBreakpoint() !== 'tabs'
  const bottom = height - insets.bottom
  if (isFloating) {
    const left = width - insets.right - FLOATING.margin - FLOATING.width
    const top = bottom - FLOATING.margin - FLOATING.height
    const frame = { left, top, width: FLOATING.width, height: FLOATING.height }
    return { isFloating, frame, videoFrame: FLOATING_VIDEO }
  }
  const frame = {
    left: insets.left,
    top: bottom - sizes.tabBar - sizes.miniPlayer,
    width: width - insets.left - insets.right,
    height: sizes.miniPlayer,
  }
  const videoWidth = Math.min(DOCKED_VIDEO.width, Math.round(width * MAX_DOCKED_VIDEO_FRACTION))
  return { isFloating, frame, videoFrame: { ...DOCKED_VIDEO, width: videoWidth } }
}

/** Returns the bottom padding that lets a list's last row scroll clear of the mini player. */
export function useMiniPlayerInset() {
  const isOpen = usePlaybackState((state) => state.item !== null)
  const isFloating = useBreakpoint() !== 'tabs'
  if (!isOpen) return 0
  return isFloating ? FLOATING.height + FLOATING.margin : sizes.miniPlayer
}
