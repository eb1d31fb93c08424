// The title row of a tab's first screen.
import { View } from 'react-native'
import { usePageLayout } from '../hooks/use-page-layout.js'
import { SearchButton } from './SearchEntry.jsx'
import { Text } from './Text.jsx'

export function TabHeader({ title, leading, badge, action = <SearchButton /> }) {
  const { columnPadding } = usePageLayout()
  return (
    <View className="min-h-14 flex-row items-center" style={{ paddingHorizontal: columnPadding }}>
      <View className="flex-1 flex-row items-center gap-2">
        {leading}
        <Text variant="display" role="heading" numberOfLines={1} className="shrink">
          {title}
        </Text>
        {badge}
      </View>
      {action}
    </View>
  )
}
