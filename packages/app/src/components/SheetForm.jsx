// The body of a sheet that asks something: an optional message above fields and buttons.
import { View } from 'react-native'
import { Text } from './Text.jsx'

export function SheetForm({ message, children }) {
  return (
    <View className="gap-3 px-5 pb-3">
      {message ? (
        <Text variant="label" weight="regular" color="soft" className="mb-1">
          {message}
        </Text>
      ) : null}
      {children}
    </View>
  )
}
