// A centered line of small print after an icon.
import { View } from 'react-native'
import { Icon } from './Icon.jsx'
import { Text } from './Text.jsx'

export function Footnote({ icon = <Icon name="lock" size={13} color="muted" />, children }) {
  return (
    <View className="flex-row items-center justify-center gap-2">
      {icon}
      <Text variant="caption" color="muted" className="shrink">
        {children}
      </Text>
    </View>
  )
}
