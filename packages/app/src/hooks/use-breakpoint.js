// The navigation layout for the current window width.
import { useWindowDimensions } from 'react-native'
import { breakpoints } from '../theme.js'

/** @returns {'tabs' | 'rail' | 'sidebar'} */
export function useBreakpoint() {
  const { width } = useWindowDimensions()
  if (width >= breakpoints.sidebar) return 'sidebar'
  return width >= breakpoints.rail ? 'rail' : 'tabs'
}
