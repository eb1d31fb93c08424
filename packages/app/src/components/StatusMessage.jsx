// A screen's loading, empty or error state, centered in the available space.
import { ActivityIndicator, ScrollView, View } from 'react-native'
import { colors } from '../theme.js'
import { Button } from './Button.jsx'
import { Icon } from './Icon.jsx'
import { Text } from './Text.jsx'

/**
 * @param {object} props
 * @param {string} [props.icon]
 * @param {string} [props.title]
 * @param {string} [props.message]
 * @param {boolean} [props.isLoading] Shows a spinner.
 * @param {{ label: string, onPress: () => void }} [props.action] The props of a Button.
 */
export function StatusMessage({ icon, title, message, isLoading = false, action, children }) {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerClassName="grow items-center justify-center gap-2 px-8 py-6"
    >
      {isLoading && <ActivityIndicator size="large" color={colors.violet} aria-label="Loading" />}
      {icon && (
        <View className="mb-2 h-16 w-16 items-center justify-center rounded-full bg-accent/20">
          <Icon name={icon} size={28} color="violet" />
        </View>
      )}
      {title ? (
        <Text variant="heading" role="heading" className="max-w-full text-center">
          {title}
        </Text>
      ) : null}
      {message ? (
        <Text variant="label" weight="regular" color="soft" className="w-full max-w-sm text-center">
          {message}
        </Text>
      ) : null}
      {action && <Button {...action} className="mt-4 min-w-32" />}
      {children}
    </ScrollView>
  )
}
