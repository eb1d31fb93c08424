// Shows the current toast above the tab bar and mini player, or at the top, clear of a sheet.
import { useEffect } from 'react'
import { AccessibilityInfo, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { sizes } from '../theme.js'
import { hideToast, useToastStore } from '../toast.js'
import { Icon } from './Icon.jsx'
import { IconButton } from './IconButton.jsx'
import { useIsSheetOpen } from './sheet-store.js'
import { Text } from './Text.jsx'
import { TextButton } from './TextButton.jsx'

const MARGIN = 12

/** A modal covers the app's host, so each sheet mounts its own. */
export function ToastHost({ isInSheet = false }) {
  const insets = useSafeAreaInsets()
  const isCovered = useIsSheetOpen() && !isInSheet
  const toast = useToastStore((state) => (isCovered ? null : state.toast))

  useEffect(() => {
    if (!toast) return
    AccessibilityInfo.announceForAccessibility(toast.message)
    const timer = setTimeout(hideToast, toast.expiresAt - Date.now())
    return () => clearTimeout(timer)
  }, [toast])

  if (!toast) return null
  const position = isInSheet
    ? { top: insets.top + MARGIN }
    : { bottom: insets.bottom + sizes.tabBar + sizes.miniPlayer + MARGIN }
  return (
    <View
      role="alert"
      className="absolute z-50 w-[90%] max-w-md flex-row items-center gap-3 self-center rounded-xl border border-track bg-input py-1 pl-4 pr-1"
      style={position}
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
