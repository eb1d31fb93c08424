// A spinner at the center of its parent. It is delayed so that an ordinary seek does not flash it.
import { useEffect, useState } from 'react'
import { ActivityIndicator, View } from 'react-native'
import { colors } from '../../theme.js'
import { usePlaybackState } from '../use-playback.js'

const DELAY_MS = 500

export function LoadingIndicator() {
  const isLoading = usePlaybackState((state) => state.status === 'loading')
  return isLoading ? <DelayedSpinner /> : null
}

function DelayedSpinner() {
  const [isVisible, setIsVisible] = useState(false)
  useEffect(() => {
    const timer = setTimeout(() => setIsVisible(true), DELAY_MS)
    return () => clearTimeout(timer)
  }, [])

  if (!isVisible) return null
  return (
    <View className="pointer-events-none absolute inset-0 z-10 items-center justify-center">
      <View className="h-20 w-20 items-center justify-center rounded-full bg-bar">
        <ActivityIndicator size="large" color={colors.white} aria-label="Loading" />
      </View>
    </View>
  )
}
