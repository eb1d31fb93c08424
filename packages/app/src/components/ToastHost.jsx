// Shows the current toast above the tab bar and mini player, or at the top, clear of a sheet.
import { useEffect, useId } from 'react'
import { AccessibilityInfo, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { sizes } from '../theme.js'
import { hideToast, registerToastHost, useToastStore } from '../toast.js'
import { Icon } from './Icon.jsx'
import { IconButton } from './IconButton.jsx'
import { Text } from './Text.jsx'
import { TextButton } from './TextButton.jsx'

const MARGIN = 12

export function ToastHost({ edge = 'bottom' }) {
  const hostId = useId()
  const insets = useSafeAreaInsets()
  const toast = useToastStore((state) => (state.hostIds.at(-1) === hostId ? state.toast : null))

  useEffect(() => registerToastHost(hostId), [hostId])

  useEffect(() => {
    if (!toast) return
    AccessibilityInfo.announceForAccessibility(toast.message)
    const timer = setTimeout(hideToast, toast.expiresAt - Date.now())
    return () => clearTimeout(timer)
  }, [toast])

  if (!toast) return null
  const barHeight = edge === 'bottom' ? sizes.tabBar + sizes.miniPlayer : 0
  return (
    <View
      role="alert"
      className="absolute z-50 w-[90%] max-w-md flex-row items-center gap-3 self-center rounded-xl border border-track bg-input py-1 pl-4 pr-1"
      style={{ [edge]: insets[edge] + barHeight + MARGIN }}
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
