// Decides when the Folder Browser shows the sign-in prompt.
import { useIsFocused } from '@react-navigation/native'
import { useState } from 'react'
import { useIsSheetOpen } from '../../components/sheet-store.js'

/**
 * The prompt opens automatically at the top of a root and on a new authentication failure. It does
 * not in each cached subdirectory, nor above another sheet, where iOS would fail to present it.
 */
export function useSignInPrompt({ needsSignIn, path }) {
  const isFocused = useIsFocused()
  const isSheetOpen = useIsSheetOpen()
  const [isSuppressed, setIsSuppressed] = useState(needsSignIn && path !== '/')
  if (!needsSignIn && isSuppressed !== isSheetOpen) setIsSuppressed(isSheetOpen)

  return {
    isPromptVisible: needsSignIn && isFocused && !isSuppressed,
    showPrompt: () => setIsSuppressed(false),
    hidePrompt: () => setIsSuppressed(true),
  }
}
