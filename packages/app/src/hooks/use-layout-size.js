// Measures a view.
import { useCallback, useState } from 'react'

/** Returns the view's size, which is null until it has an area, and its `onLayout` handler. */
export function useLayoutSize() {
  const [size, setSize] = useState(null)
  const handleLayout = useCallback((event) => {
    const { width, height } = event.nativeEvent.layout
    if (width > 0 && height > 0) setSize({ width, height })
  }, [])
  return [size, handleLayout]
}
