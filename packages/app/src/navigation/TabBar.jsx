// The navigation bar of a narrow window.
import { View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { sizes } from '../theme.js'
import { TabButton } from './TabButton.jsx'
import { getTabEntries } from './tabs.js'

export function TabBar(props) {
  const { right, bottom, left } = useSafeAreaInsets()
  return (
    <View
      role="tablist"
      className="flex-row bg-bar"
      style={{
        height: sizes.tabBar + bottom,
        paddingRight: right,
        paddingBottom: bottom,
        paddingLeft: left,
      }}
    >
      {getTabEntries(props).map((tab) => (
        <TabButton key={tab.label} {...tab} className="flex-1" />
      ))}
    </View>
  )
}
