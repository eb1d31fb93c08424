// The frame of a screen inside the tabs: safe areas and, beside the sidebar, the search bar.
import { View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { useBreakpoint } from '../hooks/use-breakpoint.js'
import { SearchEntry } from './SearchEntry.jsx'

export function BrowseScreen({ searchBar = <SearchEntry />, children }) {
  const insets = useSafeAreaInsets()
  const breakpoint = useBreakpoint()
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
      {children}
    </View>
  )
}
