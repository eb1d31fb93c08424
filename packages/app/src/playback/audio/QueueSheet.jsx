// The queue as a bottom sheet. Lowered, it shows the next track; a drag or a tap raises it.
import { Pressable, StyleSheet, View } from 'react-native'
import { GestureDetector } from 'react-native-gesture-handler'
import Animated, { useAnimatedStyle } from 'react-native-reanimated'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { Icon } from '../../components/Icon.jsx'
import { Touchable } from '../../components/Touchable.jsx'
import { useKeyHandler } from '../../hooks/use-key-handler.js'
import { colors } from '../../theme.js'
import { getNextItem } from '../state/playback-store.js'
import { usePlaybackState } from '../use-playback.js'
import { useSlide } from '../use-slide.js'
import { QueueHeading, UpNextHeading } from './QueueHeadings.jsx'
import { QueueList } from './QueueList.jsx'
import { QUEUE_ROW_HEIGHT, QueueRow } from './QueueRow.jsx'

const HEADER_HEIGHT = 52
const BOTTOM_MARGIN = 8
const TOP_MARGIN = 64
const MIN_ROW_COUNT = 4

/** Returns the lowered sheet's height above the bottom inset. */
export const getQueuePeekHeight = (hasNextTrackRow) =>
  HEADER_HEIGHT + (hasNextTrackRow ? QUEUE_ROW_HEIGHT + BOTTOM_MARGIN : 0)

export function QueueSheet({ windowHeight, hasNextTrackRow, isRaised, onChange }) {
  const insets = useSafeAreaInsets()
  const nextItem = usePlaybackState(getNextItem)
  const isNextTrackShown = hasNextTrackRow && nextItem !== undefined
  const trackCount = usePlaybackState((state) => state.queue.items.length)
  const listHeight = Math.max(MIN_ROW_COUNT, trackCount) * QUEUE_ROW_HEIGHT + BOTTOM_MARGIN
  const height = Math.min(
    HEADER_HEIGHT + listHeight + insets.bottom,
    windowHeight - insets.top - TOP_MARGIN,
  )
  const distance = height - insets.bottom - getQueuePeekHeight(isNextTrackShown)
  const { progress, restingAt, dragGesture } = useSlide({ isRaised, distance, onChange })
  const isLowered = !isRaised && restingAt === 'lowered'
  useKeyHandler({ Escape: () => onChange(false) }, isRaised)

  const scrimStyle = useAnimatedStyle(() => ({ opacity: progress.get() }))
  const sheetStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: (1 - progress.get()) * distance }],
  }))

  return (
    <View style={styles.layer}>
      {!isLowered && (
        <Animated.View style={[StyleSheet.absoluteFill, scrimStyle]}>
          <Pressable
            aria-hidden
            tabIndex={-1}
            onPress={() => onChange(false)}
            className="flex-1 bg-black/60 web:cursor-default"
          />
        </Animated.View>
      )}
      <Animated.View role="group" aria-label="Queue" style={[styles.sheet, { height }, sheetStyle]}>
        <GestureDetector gesture={dragGesture}>
          <View collapsable={false}>
            <Touchable
              label={isRaised ? 'Hide queue' : 'Show queue'}
              onPress={() => onChange(!isRaised)}
              className="rounded-t-2xl px-5 pt-2"
              style={{ height: HEADER_HEIGHT }}
            >
              <View className="h-1 w-9 self-center rounded-full bg-track" />
              <View className="flex-1 flex-row items-center">
                {isRaised ? <QueueHeading /> : <UpNextHeading />}
                <Icon name={isRaised ? 'chevron-down' : 'chevron-up'} color="soft" />
              </View>
            </Touchable>
            {!isRaised && isNextTrackShown && (
              <QueueRow item={nextItem} onPress={() => onChange(true)} />
            )}
          </View>
        </GestureDetector>
        {!isLowered && (
          <View className="absolute inset-0 bg-bar" style={{ top: HEADER_HEIGHT }}>
            <QueueList />
          </View>
        )}
      </Animated.View>
    </View>
  )
}

const styles = StyleSheet.create({
  layer: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'flex-end',
    overflow: 'hidden',
    pointerEvents: 'box-none',
  },
  sheet: {
    width: '100%',
    maxWidth: 720,
    borderTopLeftRadius: 16,
    borderTopRightRadius: 16,
    backgroundColor: colors.bar,
  },
})
