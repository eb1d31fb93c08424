// A row of the music list: track number, title, artist and duration. Other files show their kind.
import { View } from 'react-native'
import { Icon } from '../../components/Icon.jsx'
import { Text } from '../../components/Text.jsx'
import { formatBytes, formatDuration, getTrackTitle } from '../../format.js'
import { useTaggedItem } from '../../hooks/use-tagged-item.js'
import { getKindInfo } from '../../kinds.js'
import { ItemCell } from '../../lists/ItemCell.jsx'
import { ItemBadges } from '../../lists/ItemBadges.jsx'
import { useCurrentItemId } from '../../playback/use-playback.js'
import { isTrack } from './view.js'

export function TrackRow({ item: listedItem }) {
  const item = useTaggedItem(listedItem)
  const isCurrent = useCurrentItemId() === item.id

  const title = getTrackTitle(item)
  const subtitle = item.tag?.artist ?? formatBytes(item.size)
  const duration = item.durationMs > 0 && formatDuration(item.durationMs)
  const titleColor = isTrack(item) ? 'ink' : 'soft'
  const detailColor = isCurrent ? 'soft' : 'muted'

  return (
    <ItemCell
      item={item}
      labelParts={[title, subtitle, duration, isCurrent && 'Now playing']}
      className={`min-h-[50px] flex-row items-center gap-2 rounded-lg py-1 pl-2 pr-3 ${isCurrent ? 'bg-accent/20' : 'web:hover:bg-white/5'}`}
    >
      <View className="min-w-7 items-center">
        <TrackMarker item={item} isCurrent={isCurrent} />
      </View>
      <View className="flex-1">
        <Text variant="label" color={isCurrent ? 'violet' : titleColor} numberOfLines={1}>
          {title}
        </Text>
        <Text variant="caption" color={detailColor} numberOfLines={1}>
          {subtitle}
        </Text>
      </View>
      <ItemBadges item={item} />
      {duration && (
        <Text variant="caption" color={detailColor}>
          {duration}
        </Text>
      )}
    </ItemCell>
  )
}

function TrackMarker({ item, isCurrent }) {
  if (isCurrent) return <Icon name="volume-2" size={18} color="violet" />
  if (item.tag?.trackNo == null) {
    return <Icon name={getKindInfo(item).icon} size={15} color="muted" />
  }
  return (
    <Text variant="label" weight="regular" color="muted">
      {item.tag.trackNo}
    </Text>
  )
}
