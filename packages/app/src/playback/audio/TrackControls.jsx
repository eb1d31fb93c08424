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

// The player does not scroll, so larger text would push the buttons out of a short window.
const TEXT_PROPS = { numberOfLines: 1, maxFontSizeMultiplier: 1.4 }

export function TrackControls({ item, isCompact = false }) {
  const { artist, album, trackNo } = item.tag ?? {}
  return (
    <View className={isCompact ? '' : 'gap-2'}>
      <View className="-mr-2.5 flex-row items-center gap-2">
        <View className="flex-1">
          <Text variant={isCompact ? 'title' : 'display'} role="heading" {...TEXT_PROPS}>
            {getTrackTitle(item)}
          </Text>
          <Text color="soft" {...TEXT_PROPS}>
            {joinDetails(artist, album) || 'Unknown artist'}
          </Text>
          <Text variant="caption" color="muted" className="mt-0.5" {...TEXT_PROPS}>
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
