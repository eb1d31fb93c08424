// The measurements of a browse screen: the window without the navigation bar and safe areas.
import { useWindowDimensions } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { useMiniPlayerInset } from '../playback/mini-player-layout.js'
import { sizes } from '../theme.js'
import { useBreakpoint } from './use-breakpoint.js'

const MAX_COLUMN_WIDTH = 760
const END_SPACING = 16

/**
 * @returns {{ width: number, gutter: number, columnPadding: number }} `columnPadding` is the
 *   horizontal padding that centers a column of readable width.
 */
export function usePageLayout() {
  const breakpoint = useBreakpoint()
  const insets = useSafeAreaInsets()
  const navigationWidth = breakpoint === 'tabs' ? 0 : sizes[breakpoint]
  const width = useWindowDimensions().width - navigationWidth - insets.left - insets.right
  const gutter = breakpoint === 'tabs' ? 20 : 24
  return { width, gutter, columnPadding: Math.max(gutter, (width - MAX_COLUMN_WIDTH) / 2) }
}

/** The padding that keeps the end of a list clear of the mini player and the home indicator. */
export function useBottomPadding() {
  const { bottom } = useSafeAreaInsets()
  return END_SPACING + useMiniPlayerInset() + (useBreakpoint() === 'tabs' ? 0 : bottom)
}
