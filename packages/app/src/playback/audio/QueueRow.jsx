// One track of the queue.
import { View } from 'react-native'
import { Icon } from '../../components/Icon.jsx'
import { Text } from '../../components/Text.jsx'
import { Thumbnail } from '../../components/Thumbnail.jsx'
import { Touchable } from '../../components/Touchable.jsx'
import { formatDuration, getTrackTitle } from '../../format.js'
import { useTaggedItem } from '../../hooks/use-tagged-item.js'
import { SINGLE_LINE_PROPS } from '../controls/text-props.js'

export const QUEUE_ROW_HEIGHT = 56

export function QueueRow({ item, isCurrent = false, onPress }) {
  const track = useTaggedItem(item)
  const title = getTrackTitle(track)
  const artist = track.tag?.artist

  return (
    <Touchable
      label={[title, artist, isCurrent && 'now playing'].filter(Boolean).join(', ')}
      onPress={onPress}
      className={`mx-2 flex-row items-center gap-3 rounded-xl px-3 ${isCurrent ? 'bg-accent/20' : 'web:hover:bg-white/5'}`}
      style={{ height: QUEUE_ROW_HEIGHT }}
    >
      <Thumbnail item={track} iconSize={18} className="h-10 w-10 rounded-md" />
      <View className="flex-1">
        <Text variant="label" color={isCurrent ? 'violet' : 'ink'} {...SINGLE_LINE_PROPS}>
          {title}
        </Text>
        {artist ? (
          <Text variant="caption" color="soft" {...SINGLE_LINE_PROPS}>
            {artist}
          </Text>
        ) : null}
      </View>
      {isCurrent && <Icon name="volume-2" size={18} color="violet" />}
      {track.durationMs ? (
        <Text variant="caption" color="soft" {...SINGLE_LINE_PROPS}>
          {formatDuration(track.durationMs)}
        </Text>
      ) : null}
    </Touchable>
  )
}
