// Shows the current toast at the top of the window, clear of the keyboard and player controls.
import { useEffect, useId } from 'react'
import { AccessibilityInfo, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { hideToast, registerToastHost, useToastStore } from '../toast.js'
import { Icon } from './Icon.jsx'
import { IconButton } from './IconButton.jsx'
import { Text } from './Text.jsx'
import { TextButton } from './TextButton.jsx'

const TOAST_TIMEOUT_MS = 4000
const ERROR_TIMEOUT_MS = 8000
const HEADER_HEIGHT = 56

export function ToastHost() {
  const hostId = useId()
  const insets = useSafeAreaInsets()
  const toast = useToastStore((state) => (state.hostIds.at(-1) === hostId ? state.toast : null))

  useEffect(() => registerToastHost(hostId), [hostId])

  useEffect(() => {
    if (!toast) return
    AccessibilityInfo.announceForAccessibility(toast.message)
    const timer = setTimeout(hideToast, toast.isError ? ERROR_TIMEOUT_MS : TOAST_TIMEOUT_MS)
    return () => clearTimeout(timer)
  }, [toast])

  if (!toast) return null
  return (
    <View
      role="alert"
      className="absolute z-50 w-[90%] max-w-md flex-row items-center gap-3 self-center rounded-xl border border-track bg-input py-1 pl-4 pr-1"
      style={{ top: insets.top + HEADER_HEIGHT + 4 }}
    >
      <Icon
        name={toast.isError ? 'alert-circle' : 'check-circle'}
        color={toast.isError ? 'bad' : 'good'}
      />
      <Text variant="label" className="min-w-0 flex-1 py-2">
        {toast.message}
      </Text>
      {toast.action && (
        <TextButton
          label={toast.action.label}
          onPress={() => {
            hideToast()
            toast.action.onPress()
          }}
        />
      )}
      <IconButton icon="x" label="Dismiss" size={18} color="soft" onPress={hideToast} />
    </View>
  )
}
