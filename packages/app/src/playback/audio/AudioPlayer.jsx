// The full Audio Player, laid out for a phone in portrait, one in landscape, or a wide window.
import { useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { GestureDetector } from 'react-native-gesture-handler'
import Animated, { interpolate, useAnimatedStyle } from 'react-native-reanimated'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { Text } from '../../components/Text.jsx'
import { useBreakpoint } from '../../hooks/use-breakpoint.js'
import { useWindowClass } from '../../hooks/use-window-class.js'
import { colors } from '../../theme.js'
import { PlayerHeader } from '../controls/PlayerHeader.jsx'
import { usePlayerKeys } from '../controls/use-player-keys.js'
import { usePlaybackState } from '../use-playback.js'
import { Artwork } from './Artwork.jsx'
import { QueuePanel } from './QueueList.jsx'
import { getQueuePeekHeight, QueueSheet } from './QueueSheet.jsx'
import { TrackControls } from './TrackControls.jsx'

// In a shorter window the lowered queue shows only its heading, to leave room for the artwork.
const MIN_HEIGHT_FOR_NEXT_TRACK = 720

export function AudioPlayer({ item, slide: { progress: expansion, dragGesture }, distance, size }) {
  const insets = useSafeAreaInsets()
  const isShort = useWindowClass() === 'short'
  const hasQueuePanel = useBreakpoint() === 'sidebar' && !isShort
  const hasNextTrackRow = size.height >= MIN_HEIGHT_FOR_NEXT_TRACK
  const [isQueueRaised, setIsQueueRaised] = useState(false)
  usePlayerKeys()

  const slideStyle = useAnimatedStyle(() => ({
    opacity: interpolate(expansion.get(), [0, 0.25, 1], [0, 1, 1]),
    transform: [{ translateY: (1 - expansion.get()) * distance }],
  }))

  const padding = {
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom: insets.bottom + (hasQueuePanel ? 0 : getQueuePeekHeight(hasNextTrackRow)),
  }

  return (
    <Animated.View style={[styles.player, slideStyle]}>
      <GestureDetector gesture={dragGesture}>
        <View
          collapsable={false}
          aria-hidden={isQueueRaised && !hasQueuePanel}
          className="flex-1"
          style={padding}
        >
          <AudioHeader item={item} />
          {isShort ? (
            <View className="w-full max-w-[768px] flex-1 flex-row gap-8 self-center px-6 pb-4">
              <Artwork item={item} className="flex-[2]" />
              <View className="flex-[3] justify-center">
                <TrackControls item={item} isCompact />
              </View>
            </View>
          ) : (
            <View className="w-full max-w-[544px] flex-1 justify-center gap-5 self-center px-8 pb-4 pt-1">
              {/* On a phone, shrinking the height of a square also shrinks its width. */}
              <Artwork item={item} className="aspect-square w-full shrink self-center" />
              <TrackControls item={item} />
            </View>
          )}
        </View>
      </GestureDetector>
      {hasQueuePanel ? (
        <QueuePanel />
      ) : (
        <QueueSheet
          windowHeight={size.height}
          hasNextTrackRow={hasNextTrackRow}
          isRaised={isQueueRaised}
          onChange={setIsQueueRaised}
        />
      )}
    </Animated.View>
  )
}

function AudioHeader({ item }) {
  const sourceLabel = usePlaybackState((state) => state.sourceLabel)
  return (
    <PlayerHeader item={item}>
      <View className="flex-1">
        <Text variant="caption" color="muted" numberOfLines={1} className="text-center">
          Playing from
        </Text>
        <Text variant="label" weight="semibold" numberOfLines={1} className="text-center">
          {sourceLabel}
        </Text>
      </View>
    </PlayerHeader>
  )
}

const styles = StyleSheet.create({
  player: {
    flex: 1,
    flexDirection: 'row',
    backgroundColor: colors.page,
    // Visible only while the player slides, when it separates it from the screen beneath.
    boxShadow: `0 -1px 0 ${colors.line}, 0 -24px 48px rgba(0, 0, 0, 0.7)`,
  },
})
