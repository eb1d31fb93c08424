// Hides the video controls after three seconds without input.
import { useCallback, useEffect, useRef, useState } from 'react'
import { AccessibilityInfo, Platform } from 'react-native'

const HIDE_TIMEOUT_MS = 3000

function useIsScreenReaderEnabled() {
  const [isEnabled, setIsEnabled] = useState(false)
  useEffect(() => {
    // Browsers do not expose this, and react-native-web always reports true.
    if (Platform.OS === 'web') return
    AccessibilityInfo.isScreenReaderEnabled().then(setIsEnabled)
    const subscription = AccessibilityInfo.addEventListener('screenReaderChanged', setIsEnabled)
    return () => subscription.remove()
  }, [])
  return isEnabled
}

/** @param {boolean} isPinned Shows the controls and suspends the timeout, as while paused. */
export function useControlsVisibility(isPinned) {
  const isScreenReaderEnabled = useIsScreenReaderEnabled()
  const [isVisible, setIsVisible] = useState(true)
  const [wasPinned, setWasPinned] = useState(isPinned)
  const timerRef = useRef(null)

  if (isPinned !== wasPinned) {
    setWasPinned(isPinned)
    setIsVisible(true)
  }

  const restartTimer = useCallback(() => {
    clearTimeout(timerRef.current)
    if (!isPinned) timerRef.current = setTimeout(() => setIsVisible(false), HIDE_TIMEOUT_MS)
  }, [isPinned])

  useEffect(() => {
    restartTimer()
    return () => clearTimeout(timerRef.current)
  }, [restartTimer])

  function showControls() {
    setIsVisible(true)
    restartTimer()
  }

  return {
    isVisible: isVisible || isScreenReaderEnabled,
    showControls,
    toggleControls: () => (isVisible ? setIsVisible(false) : showControls()),
  }
}
