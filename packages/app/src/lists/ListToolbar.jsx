// The row above a list: a count on the left and the list's controls on the right.
import { View } from 'react-native'
import { Text } from '../components/Text.jsx'

export function ListToolbar({ summary, paddingHorizontal, children }) {
  return (
    <View className="min-h-[52px] flex-row items-center gap-2" style={{ paddingHorizontal }}>
      <Text
        variant="label"
        weight="regular"
        color="soft"
        numberOfLines={1}
        // Not `grow`: Yoga would widen a toolbar that shares its row until the breadcrumb has no room.
        className="mr-auto shrink pr-2"
      >
        {summary}
      </Text>
      {children}
    </View>
  )
}
