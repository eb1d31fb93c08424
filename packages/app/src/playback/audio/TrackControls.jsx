// The current track's tags, seek bar and transport buttons.
import { View } from 'react-native'
import { FavoriteButton } from '../../components/FavoriteButton.jsx'
import { Text } from '../../components/Text.jsx'
import { formatBytes, getExtension, getTrackTitle, joinDetails } from '../../format.js'
import { PlayButton } from '../controls/PlayButton.jsx'
import {
  NextButton,
  PreviousButton,
  RepeatButton,
  ShuffleButton,
} from '../controls/QueueButtons.jsx'
import { SeekBar } from '../controls/SeekBar.jsx'
import { SINGLE_LINE_PROPS } from '../controls/text-props.js'

export function TrackControls({ item, isCompact = false }) {
  const { artist, album, trackNo } = item.tag ?? {}
  return (
    <View className={isCompact ? '' : 'gap-2'}>
      <View className="-mr-2.5 flex-row items-center gap-2">
        <View className="flex-1">
          <Text variant={isCompact ? 'title' : 'display'} role="heading" {...SINGLE_LINE_PROPS}>
            {getTrackTitle(item)}
          </Text>
          <Text color="soft" {...SINGLE_LINE_PROPS}>
            {joinDetails(artist, album) || 'Unknown artist'}
          </Text>
          <Text variant="caption" color="muted" className="mt-0.5" {...SINGLE_LINE_PROPS}>
            {joinDetails(
              trackNo && `Track ${trackNo}`,
              getExtension(item.name),
              formatBytes(item.size),
            )}
          </Text>
        </View>
        <FavoriteButton item={item} />
      </View>
      <SeekBar />
      <View className="-mx-2.5 flex-row items-center justify-between">
        <ShuffleButton />
        <PreviousButton size={26} />
        <PlayButton variant={isCompact ? 'medium' : 'large'} />
        <NextButton size={26} />
        <RepeatButton />
      </View>
    </View>
  )
}
