// The Video Player's bottom bar: the seek bar, and one row of buttons.
import { useWindowDimensions, View } from 'react-native'
import { IconButton } from '../../components/IconButton.jsx'
import { Text } from '../../components/Text.jsx'
import {
  NextButton,
  PreviousButton,
  RepeatButton,
  ShuffleButton,
} from '../controls/QueueButtons.jsx'
import { SeekBar } from '../controls/SeekBar.jsx'
import { SINGLE_LINE_PROPS } from '../controls/text-props.js'
import { formatQueuePosition } from '../state/playback-store.js'
import { usePlaybackState } from '../use-playback.js'
import { BarButtons } from './TransportButtons.jsx'

// In a narrower window, Previous and Next do not fit beside the transport buttons.
const MIN_SINGLE_ROW_WIDTH = 520

/** @param {{ hasTransport: boolean }} props Whether play and ±10 s are in this bar. */
export function BottomBar({
  hasTransport,
  isFullScreen,
  onSeekDrag,
  onShowTracks,
  onToggleFullScreen,
}) {
  const hasQueue = usePlaybackState((state) => state.queue.items.length > 1)
  const isNarrow = useWindowDimensions().width < MIN_SINGLE_ROW_WIDTH
  const hasQueueRow = hasQueue && hasTransport && isNarrow
  const middle = hasTransport ? <BarButtons /> : hasQueue && <QueuePosition />

  return (
    <View role="group" aria-label="Bottom bar" className="px-2 pb-3 md:px-3">
      {hasQueueRow && (
        <SkipButtons>
          <QueuePosition />
        </SkipButtons>
      )}
      <View className="px-3">
        <SeekBar onDrag={onSeekDrag} />
      </View>
      <View className="h-14 flex-row items-center justify-between">
        <View className="flex-row">
          <RepeatButton />
          <ShuffleButton />
        </View>
        {hasQueue && !hasQueueRow ? <SkipButtons>{middle}</SkipButtons> : middle}
        <View className="flex-row">
          <IconButton
            icon="message-square"
            label="Audio and subtitles"
            size={20}
            color="soft"
            onPress={onShowTracks}
          />
          <IconButton
            icon={isFullScreen ? 'minimize' : 'maximize'}
            label={isFullScreen ? 'Exit full screen' : 'Full screen'}
            size={20}
            color="soft"
            onPress={onToggleFullScreen}
          />
        </View>
      </View>
    </View>
  )
}

function SkipButtons({ children }) {
  return (
    <View className="shrink flex-row items-center justify-center gap-1 sm:gap-3">
      <PreviousButton size={20} />
      {children}
      <NextButton size={20} />
    </View>
  )
}

function QueuePosition() {
  const position = usePlaybackState(formatQueuePosition)
  return (
    <Text variant="caption" weight="medium" color="soft" className="shrink" {...SINGLE_LINE_PROPS}>
      {position}
    </Text>
  )
}
