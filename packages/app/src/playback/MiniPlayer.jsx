// The mini player. For a video it leaves a slot, over which VideoSurface places the live picture.
import { StyleSheet, View } from 'react-native'
import { IconButton } from '../components/IconButton.jsx'
import { ProgressBar } from '../components/ProgressBar.jsx'
import { Text } from '../components/Text.jsx'
import { Thumbnail } from '../components/Thumbnail.jsx'
import { Touchable } from '../components/Touchable.jsx'
import { formatDuration, getTrackTitle, joinDetails } from '../format.js'
import { useKeyHandler } from '../hooks/use-key-handler.js'
import { getErrorTitle } from './controls/PlaybackError.jsx'
import { PlayButton } from './controls/PlayButton.jsx'
import { SINGLE_LINE_PROPS, TIME_PROPS } from './controls/text-props.js'
import { usePlayback, usePlaybackClock, usePlaybackState } from './use-playback.js'

/** @param {{ layout: import('./mini-player-layout.js').MiniPlayerLayout }} props */
export function MiniPlayer({ item, layout: { isFloating, frame, videoFrame } }) {
  const { setExpanded, closePlayer, togglePlayback } = usePlayback()
  const isExpanded = usePlaybackState((state) => state.isExpanded)
  const error = usePlaybackState((state) => state.error)
  const expandPlayer = () => setExpanded(true)
  useKeyHandler({ ' ': togglePlayback }, !isExpanded)

  return (
    <View
      role="region"
      aria-label="Mini player"
      aria-hidden={isExpanded}
      className={`absolute bg-card ${isFloating ? 'rounded-2xl' : ''}`}
      style={[frame, isFloating && styles.floating]}
    >
      {!isFloating && <PositionBar className="h-0.5" />}
      <View className="flex-1 flex-row items-center pr-2">
        <Touchable
          label={`${error ? getErrorTitle(error) : 'Now playing'}: ${getTrackTitle(item)}`}
          onPress={expandPlayer}
          className="flex-1 flex-row items-center gap-3 self-stretch rounded-2xl"
        >
          {item.kind === 'video' ? (
            <View style={{ width: videoFrame.left + videoFrame.width }} />
          ) : (
            <Thumbnail
              item={item}
              className={isFloating ? 'ml-3 h-14 w-14 rounded-lg' : 'ml-5 h-11 w-11 rounded-lg'}
            />
          )}
          <View className={`flex-1 ${isFloating ? 'mr-3' : ''}`}>
            <Text variant="label" {...SINGLE_LINE_PROPS}>
              {getTrackTitle(item)}
            </Text>
            <DetailLine error={error} artist={item.tag?.artist} isFloating={isFloating} />
            {isFloating && <PositionBar className="mt-1.5 h-[3px] rounded-full" />}
          </View>
        </Touchable>
        <PlayButton variant={isFloating ? 'small' : 'plain'} />
        <IconButton
          icon="maximize-2"
          label="Expand player"
          size={18}
          color="soft"
          onPress={expandPlayer}
        />
        <IconButton icon="x" label="Close player" color="soft" onPress={closePlayer} />
      </View>
    </View>
  )
}

function DetailLine({ error, artist, isFloating }) {
  const placeholder = usePlaybackState(({ status }) => (status === 'loading' ? 'Loading…' : null))
  const time = usePlaybackClock(({ positionMs, durationMs }) =>
    durationMs ? `${formatDuration(positionMs)} / ${formatDuration(durationMs)}` : placeholder,
  )
  const detail = isFloating ? joinDetails(artist, time) : (artist ?? time)
  return (
    <Text variant="caption" color={error ? 'caution' : 'soft'} {...TIME_PROPS}>
      {error ? getErrorTitle(error) : detail}
    </Text>
  )
}

function PositionBar({ className }) {
  const fraction = usePlaybackClock(({ positionMs, durationMs }) =>
    durationMs ? positionMs / durationMs : 0,
  )
  return (
    <View aria-hidden>
      <ProgressBar fraction={fraction} className={className} />
    </View>
  )
}

const styles = StyleSheet.create({
  floating: { boxShadow: '0 0 0 1px rgba(255, 255, 255, 0.14), 0 8px 32px rgba(0, 0, 0, 0.6)' },
})
