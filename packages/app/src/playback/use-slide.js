// A panel that slides between lowered (0) and raised (1), by state or by a vertical drag.
import { useEffect, useMemo, useState } from 'react'
import { Gesture } from 'react-native-gesture-handler'
import {
  clamp,
  Easing,
  useAnimatedReaction,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated'
import { scheduleOnRN } from 'react-native-worklets'
import { motion } from '../theme.js'

const TIMING = { duration: motion.slow, easing: Easing.out(Easing.cubic) }
const ACTIVATION_DISTANCE = 12
const COMMIT_DISTANCE = 100
// A flick counts as the distance that it would travel in this time.
const FLICK_SECONDS = 0.15

/**
 * @param {object} options
 * @param {boolean} options.isRaised
 * @param {number} options.distance The panel's travel, in points.
 * @param {(isRaised: boolean) => void} options.onChange Must be stable. Called when a drag commits.
 * @returns `restingAt` is 'raised' or 'lowered', or null while the panel is in between.
 */
export function useSlide({ isRaised, distance, onChange }) {
  const progress = useSharedValue(0)
  const [restingAt, setRestingAt] = useState('lowered')
  const target = isRaised ? 1 : 0

  useEffect(() => progress.set(withTiming(target, TIMING)), [progress, target])

  useAnimatedReaction(
    () => {
      if (progress.get() === 1) return 'raised'
      return progress.get() === 0 ? 'lowered' : null
    },
    (current, previous) => {
      if (current !== previous) scheduleOnRN(setRestingAt, current)
    },
  )

  const dragGesture = useMemo(() => {
    const direction = isRaised ? 1 : -1
    return Gesture.Pan()
      .activeOffsetY(direction * ACTIVATION_DISTANCE)
      .onUpdate(({ translationY }) => {
        progress.set(clamp(target - translationY / distance, 0, 1))
      })
      .onEnd(({ translationY, velocityY }, isSuccessful) => {
        const projectedDistance = direction * (translationY + velocityY * FLICK_SECONDS)
        const isCommitted = isSuccessful && projectedDistance > COMMIT_DISTANCE
        progress.set(withTiming(isCommitted ? 1 - target : target, TIMING))
        if (isCommitted) scheduleOnRN(onChange, !isRaised)
      })
  }, [distance, isRaised, onChange, progress, target])

  return { progress, restingAt, dragGesture }
}
