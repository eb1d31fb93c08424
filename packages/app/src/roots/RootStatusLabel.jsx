// A root's reachability, as a colored dot and a word.
import { isRootOffline } from '@pleat/core/records'
import { View } from 'react-native'
import { Text } from '../components/Text.jsx'
import { colors } from '../theme.js'
import { getRootStatus } from './root-status.js'

export function RootStatusLabel({ root, variant = 'caption' }) {
  const { label, color } = getRootStatus(root)
  return (
    <View className="flex-row items-center gap-1.5">
      <View className="h-2 w-2 rounded-full" style={{ backgroundColor: colors[color] }} />
      <Text variant={variant} weight="regular" color={isRootOffline(root) ? color : 'soft'}>
        {label}
      </Text>
    </View>
  )
}
