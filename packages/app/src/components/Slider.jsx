// A horizontal slider. The thumb follows a drag on the UI thread, and the value commits on release.
import { useEffect, useMemo, useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { Gesture, GestureDetector } from 'react-native-gesture-handler'
import Animated, {
  clamp,
  interpolate,
  interpolateColor,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated'
import { scheduleOnRN } from 'react-native-worklets'
import { useStableCallback } from '../hooks/use-stable-callback.js'
import { colors, motion } from '../theme.js'

const HEIGHT = 44
const THUMB_SIZE = 16
const HALO_SIZE = 36
const FOCUS_RING_CLASSES =
  'flex-1 rounded-full web:outline-2 web:outline-offset-2 web:outline-white web:[:focus-visible_&]:outline'
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }]

/**
 * Fills the width of its parent.
 *
 * @param {object} props
 * @param {string} props.label The accessible name.
 * @param {number} props.value
 * @param {string} [props.valueText] What a screen reader announces instead of `value`.
 * @param {number} [props.minimum]
 * @param {number} props.maximum The slider is disabled unless this exceeds `minimum`.
 * @param {number} [props.step] Dragged values are rounded to a multiple of this.
 * @param {number} [props.keyboardStep] The change for an arrow key or a screen reader's swipe.
 * @param {boolean} [props.isInverted] Whether `minimum` is on the right.
 * @param {(value: number) => void} props.onCommit Called once per drag, tap or key press.
 * @param {(value: number | null) => void} [props.onDrag] Called with null when the drag ends.
 * @param {(value: number) => import('react').ReactNode} [props.renderTooltip]
 *   Rendered above the thumb during a drag, within the slider's horizontal bounds.
 * @param {number} [props.tooltipWidth]
 */
export function Slider({
  label,
  value,
  valueText,
  minimum = 0,
  maximum,
  step = 1,
  keyboardStep = step,
  isInverted = false,
  onCommit,
  onDrag,
  renderTooltip,
  tooltipWidth = 160,
}) {
  const range = maximum - minimum
  const isEnabled = range > 0
  const valueFraction = isEnabled ? clamp((value - minimum) / range, 0, 1) : 0
  const [dragValue, setDragValue] = useState(null)
  const isDragging = dragValue !== null

  const width = useSharedValue(0)
  // The thumb's distance from the left edge, 0 to 1, whichever way the slider runs.
  const offset = useSharedValue(isInverted ? 1 - valueFraction : valueFraction)
  const isPressed = useSharedValue(false)
  const emphasis = useSharedValue(0)

  useEffect(() => {
    if (!isDragging && !isPressed.get()) offset.set(isInverted ? 1 - valueFraction : valueFraction)
  }, [isDragging, isInverted, isPressed, offset, valueFraction])

  function getValueAt(thumbOffset) {
    const fraction = isInverted ? 1 - thumbOffset : thumbOffset
    return Math.min(minimum + Math.round((fraction * range) / step) * step, maximum)
  }

  const handleDrag = useStableCallback((thumbOffset) => {
    const nextValue = thumbOffset === null ? null : getValueAt(thumbOffset)
    setDragValue(nextValue)
    onDrag?.(nextValue)
  })
  const handleRelease = useStableCallback((thumbOffset) => onCommit(getValueAt(thumbOffset)))

  const gesture = useMemo(() => {
    const moveThumb = (event) => {
      'worklet'
      offset.set(clamp(event.x / width.get(), 0, 1))
      scheduleOnRN(handleDrag, offset.get())
    }
    const commitThumb = (_event, isSuccessful) => {
      'worklet'
      if (isSuccessful) scheduleOnRN(handleRelease, offset.get())
    }
    const pan = Gesture.Pan()
      .enabled(isEnabled)
      .minDistance(1)
      .onBegin((event) => {
        isPressed.set(true)
        emphasis.set(withTiming(1, { duration: motion.fast }))
        moveThumb(event)
      })
      .onUpdate(moveThumb)
      .onEnd(commitThumb)
      .onFinalize(() => {
        isPressed.set(false)
        emphasis.set(withTiming(0, { duration: motion.normal }))
        scheduleOnRN(handleDrag, null)
      })
    // A pan never activates without movement, so a press of any duration commits as a tap.
    const tap = Gesture.Tap().enabled(isEnabled).maxDuration(60_000).onEnd(commitThumb)
    return Gesture.Race(tap, pan)
  }, [emphasis, handleDrag, handleRelease, isEnabled, isPressed, offset, width])

  function commitChange(change) {
    if (isEnabled) onCommit(clamp(value + change, minimum, maximum))
  }

  function handleKeyDown(event) {
    const rightwardStep = isInverted ? -keyboardStep : keyboardStep
    const change = {
      ArrowLeft: -rightwardStep,
      ArrowRight: rightwardStep,
      ArrowDown: -keyboardStep,
      ArrowUp: keyboardStep,
      Home: -range,
      End: range,
    }[event.nativeEvent.key]
    if (change === undefined) return
    event.preventDefault()
    commitChange(change)
  }

  function handleAccessibilityAction({ nativeEvent }) {
    commitChange(nativeEvent.actionName === 'increment' ? keyboardStep : -keyboardStep)
  }

  const trackStyle = useAnimatedStyle(() => ({
    height: interpolate(emphasis.get(), [0, 1], [3, 6]),
  }))
  // The fill is as wide as the track, which clips it, so that moving it needs no layout pass.
  const fillStyle = useAnimatedStyle(() => ({
    opacity: width.get() > 0 ? 1 : 0,
    transform: [{ translateX: (offset.get() - (isInverted ? 0 : 1)) * width.get() }],
  }))
  const haloStyle = useAnimatedStyle(() => ({
    opacity: emphasis.get() * 0.3,
    transform: [{ translateX: offset.get() * width.get() }, { scale: emphasis.get() }],
  }))
  const thumbStyle = useAnimatedStyle(() => ({
    backgroundColor: interpolateColor(emphasis.get(), [0, 1], [colors.accent, colors.white]),
    transform: [{ translateX: offset.get() * width.get() }],
  }))
  const tooltipStyle = useAnimatedStyle(() => {
    const centeredLeft = offset.get() * width.get() - tooltipWidth / 2
    return { transform: [{ translateX: clamp(centeredLeft, 0, width.get() - tooltipWidth) }] }
  })

  // The focusable view is outside the detector, which would treat Space as a tap on its center.
  return (
    <View
      accessible
      // iOS gives role="slider" no adjustable trait, so VoiceOver could not change the value.
      accessibilityRole="adjustable"
      aria-label={label}
      aria-valuemin={Math.round(minimum)}
      aria-valuemax={Math.round(maximum)}
      aria-valuenow={Math.round(clamp(value, minimum, maximum))}
      aria-valuetext={valueText}
      aria-disabled={!isEnabled}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={handleAccessibilityAction}
      tabIndex={isEnabled ? 0 : -1}
      onKeyDown={handleKeyDown}
      onLayout={({ nativeEvent }) => width.set(nativeEvent.layout.width)}
      className="w-full web:outline-none"
    >
      {isDragging && renderTooltip && (
        <Animated.View style={[styles.tooltip, { width: tooltipWidth }, tooltipStyle]}>
          {renderTooltip(dragValue)}
        </Animated.View>
      )}
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={styles.touchArea}>
          <Animated.View style={[styles.track, trackStyle]}>
            <Animated.View style={[styles.fill, fillStyle]} />
          </Animated.View>
          <Animated.View style={[styles.halo, haloStyle]} />
          {isEnabled && (
            <Animated.View style={[styles.thumb, thumbStyle]}>
              <View className={FOCUS_RING_CLASSES} />
            </Animated.View>
          )}
        </View>
      </GestureDetector>
    </View>
  )
}

const createCircleStyle = (size) => ({
  position: 'absolute',
  top: (HEIGHT - size) / 2,
  left: -size / 2,
  width: size,
  height: size,
  borderRadius: size / 2,
})

const styles = StyleSheet.create({
  touchArea: { height: HEIGHT, justifyContent: 'center', cursor: 'pointer' },
  track: { borderRadius: 3, overflow: 'hidden', backgroundColor: colors.track },
  fill: { flex: 1, backgroundColor: colors.accent },
  halo: { ...createCircleStyle(HALO_SIZE), backgroundColor: colors.accent },
  thumb: createCircleStyle(THUMB_SIZE),
  tooltip: { position: 'absolute', bottom: HEIGHT, alignItems: 'center', pointerEvents: 'none' },
})
