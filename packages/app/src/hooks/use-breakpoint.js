// The navigation layout and page gutter for the current window width.
import { useWindowDimensions } from 'react-native'
import { breakpoints } from '../theme.js'

/** @returns {'tabs' | 'rail' | 'sidebar'} */
export function useBreakpoint() {
  const { width } = useWindowDimensions()
  if (width >= breakpoints.sidebar) return 'sidebar'
  return width >= breakpoints.rail ? 'rail' : 'tabs'
}

/** The value of the classes "px-5 md:px-6", for computed layouts. */
export const useGutter = () => (useBreakpoint() === 'tabs' ? 20 : 24)
