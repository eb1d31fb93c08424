// The frame of a screen inside the tabs: safe areas and, beside the sidebar, the search bar.
import { View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { useBreakpoint } from '../hooks/use-breakpoint.js'
import { useBottomPadding } from '../hooks/use-page-layout.js'
import { SearchEntry } from './SearchEntry.jsx'
import { StatusPaddingContext } from './StatusMessage.jsx'

export function BrowseScreen({ searchBar = <SearchEntry />, children }) {
  const insets = useSafeAreaInsets()
  const breakpoint = useBreakpoint()
  const paddingBottom = useBottomPadding()
  const paddingLeft = breakpoint === 'tabs' ? insets.left : 0

  return (
    <View
      className="flex-1"
      style={{ paddingTop: insets.top, paddingRight: insets.right, paddingLeft }}
    >
      {breakpoint === 'sidebar' && (
        <View className="mb-2 items-center border-b border-line px-6 py-1.5">
          <View className="w-full max-w-[560px]">{searchBar}</View>
        </View>
      )}
      <StatusPaddingContext value={paddingBottom}>{children}</StatusPaddingContext>
    </View>
  )
}
