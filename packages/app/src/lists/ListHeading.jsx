// The small upper-case heading of a group of rows.
import { View } from 'react-native'
import { Text } from '../components/Text.jsx'

export function ListHeading({ title, detail }) {
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-x-3 px-3 pb-2 pt-3">
      <Text
        variant="caption"
        weight="semibold"
        color="muted"
        role="heading"
        aria-level={2}
        className="uppercase tracking-[0.5px]"
      >
        {title}
      </Text>
      {detail ? (
        <Text variant="caption" color="muted">
          {detail}
        </Text>
      ) : null}
    </View>
  )
}
