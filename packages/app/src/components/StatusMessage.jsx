// A screen's loading, empty or error state, centered in the available space.
import { createContext, useContext } from 'react'
import { ActivityIndicator, ScrollView, StyleSheet, View } from 'react-native'
import { useWindowClass } from '../hooks/use-window-class.js'
import { colors } from '../theme.js'
import { Button } from './Button.jsx'
import { Icon } from './Icon.jsx'
import { Text } from './Text.jsx'

/** The padding below a message. Browse screens raise it above the mini player. */
export const StatusPaddingContext = createContext(16)

/**
 * @param {object} props
 * @param {string} [props.icon]
 * @param {string} [props.title]
 * @param {string} [props.message]
 * @param {boolean} [props.isLoading] Shows a spinner.
 * @param {{ label: string, onPress: () => void }} [props.action] The props of a Button.
 */
export function StatusMessage({ icon, title, message, isLoading = false, action, children }) {
  const paddingBottom = useContext(StatusPaddingContext)
  const isShort = useWindowClass() === 'short'
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, { paddingBottom }]}
    >
      {isLoading && <ActivityIndicator size="large" color={colors.violet} aria-label="Loading" />}
      {icon && !isShort && (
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

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    paddingHorizontal: 32,
    paddingTop: 16,
  },
})
