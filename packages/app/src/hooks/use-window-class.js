// Classifies the window for layouts that also depend on its height.
import { useWindowDimensions } from 'react-native'
import { breakpoints } from '../theme.js'

const MIN_REGULAR_HEIGHT = 480

/** @returns {'narrow' | 'short' | 'large'} A phone in portrait, a phone in landscape, or larger. */
export function useWindowClass() {
  const { width, height } = useWindowDimensions()
  if (height < MIN_REGULAR_HEIGHT && width > height) return 'short'
  return width < breakpoints.rail ? 'narrow' : 'large'
}
