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
        className="mr-2 shrink grow"
      >
        {summary}
      </Text>
      {children}
    </View>
  )
}
