// Taps on the picture. A finger toggles the controls, and seeks with a double tap on either side.
// A mouse toggles playback, and full screen with a double click.
import { useEffect, useMemo, useState } from 'react'
import { useWindowDimensions, View } from 'react-native'
import { Gesture, GestureDetector, PointerType } from 'react-native-gesture-handler'
import { useStableCallback } from '../../hooks/use-stable-callback.js'
import { SEEK_STEP_MS } from '../state/playback-controller.js'
import { usePlayback } from '../use-playback.js'
import { SeekIcon } from './TransportButtons.jsx'

const DOUBLE_TAP_TIMEOUT_MS = 220
const FEEDBACK_TIMEOUT_MS = 600
const MAX_TAP_DISTANCE = 12

export function TapSurface({ areControlsHidden, onToggleControls, onToggleFullScreen }) {
  const { togglePlayback, seekBy } = usePlayback()
  const { width } = useWindowDimensions()
  const [lastSeek, setLastSeek] = useState(null)

  useEffect(() => {
    if (!lastSeek) return
    const timer = setTimeout(() => setLastSeek(null), FEEDBACK_TIMEOUT_MS)
    return () => clearTimeout(timer)
  }, [lastSeek])

  const handleTap = useStableCallback(({ pointerType }) => {
    if (pointerType === PointerType.MOUSE) togglePlayback()
    else onToggleControls()
  })

  const handleDoubleTap = useStableCallback(({ pointerType, x }) => {
    if (pointerType === PointerType.MOUSE) return onToggleFullScreen()
    const direction = x < width / 2 ? -1 : 1
    seekBy(direction * SEEK_STEP_MS)
    setLastSeek({ direction })
  })

  const gesture = useMemo(() => {
    const createTap = () => Gesture.Tap().runOnJS(true)
    return Gesture.Exclusive(
      createTap().numberOfTaps(2).maxDelay(DOUBLE_TAP_TIMEOUT_MS).onStart(handleDoubleTap),
      createTap().maxDistance(MAX_TAP_DISTANCE).onStart(handleTap),
    )
  }, [handleDoubleTap, handleTap])

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} className="absolute inset-0">
        <View
          className={`flex-1 justify-center px-[8%] ${areControlsHidden ? 'web:cursor-none' : ''}`}
        >
          {lastSeek && areControlsHidden && (
            <View
              className={`h-16 w-16 items-center justify-center rounded-full bg-black/50 ${lastSeek.direction > 0 ? 'self-end' : ''}`}
            >
              <SeekIcon direction={lastSeek.direction} />
            </View>
          )}
        </View>
      </View>
    </GestureDetector>
  )
}
