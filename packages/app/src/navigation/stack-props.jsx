// The props that every stack navigator shares.
import { useIsFocused } from '@react-navigation/native'
import { Platform, View } from 'react-native'
import { ScreenErrorBoundary } from './ScreenErrorBoundary.jsx'

// On the web, a stack hides the screens below a card with "display: none". FlashList then measures
// its rows at zero height and mounts all of them. A transparent presentation keeps their layout and
// scroll position, and "visibility: hidden" keeps them from focus and screen readers.
function ScreenVisibility({ children }) {
  const isFocused = useIsFocused()
  return <View className={`flex-1 bg-page ${isFocused ? '' : 'web:invisible'}`}>{children}</View>
}

export const STACK_PROPS = {
  screenOptions: {
    headerShown: false,
    presentation: Platform.select({ web: 'transparentModal', default: 'card' }),
  },
  screenLayout: ({ children }) => (
    <ScreenVisibility>
      <ScreenErrorBoundary>{children}</ScreenErrorBoundary>
    </ScreenVisibility>
  ),
}
