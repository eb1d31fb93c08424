// A row that scrolls horizontally, also with a mouse that has only a vertical wheel.
import { ScrollView } from 'react-native'

function handleWheel({ currentTarget, deltaX, deltaY }) {
  if (deltaX === 0) currentTarget.scrollLeft += deltaY
}

export function HorizontalScrollView(props) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      // iOS ignores a tap on the status bar unless exactly one scroll view accepts it.
      scrollsToTop={false}
      onWheel={handleWheel}
      {...props}
    />
  )
}
