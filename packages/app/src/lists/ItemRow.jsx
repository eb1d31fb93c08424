// A list row: an item's thumbnail and name above a line of details.
import { View } from 'react-native'
import { Icon } from '../components/Icon.jsx'
import { Text } from '../components/Text.jsx'
import { Thumbnail } from '../components/Thumbnail.jsx'
import { useLiveItem } from '../hooks/use-live-item.js'
import { getKindInfo } from '../kinds.js'
import { DirectoryThumbnail } from './DirectoryThumbnail.jsx'
import { HighlightedText } from './HighlightedText.jsx'
import { ItemCell } from './ItemCell.jsx'
import { ItemBadges } from './ItemBadges.jsx'

/**
 * @param {object} props
 * @param {import('@pleat/core/records').Item} props.item
 * @param {string} props.details
 * @param {boolean} [props.isLocation] Whether `details` is a path. It then follows a kind icon.
 * @param {string} [props.nameQuery] The text to highlight in the name.
 * @param {string} [props.detailsQuery] The text to highlight in `details`.
 * @param {string} [props.trailingText]
 */
export function ItemRow({
  item: listedItem,
  details,
  isLocation = false,
  nameQuery,
  detailsQuery,
  trailingText,
}) {
  const item = useLiveItem(listedItem)
  const name = item.label ?? item.name
  const caption = trailingText ?? (!isLocation && item.downloadState === 'done' && 'Downloaded')

  return (
    <ItemCell
      item={item}
      labelParts={[name, item.isDir && 'Folder', details, trailingText]}
      className="min-h-[72px] flex-row items-center gap-3 rounded-xl px-3 py-2 web:hover:bg-white/5"
    >
      {item.isDir ? (
        <DirectoryThumbnail item={item} iconSize={28} className="h-14 w-14 rounded-lg" />
      ) : (
        <Thumbnail item={item} className="h-14 w-14 rounded-lg" />
      )}
      <View className="flex-1 gap-0.5">
        <HighlightedText
          text={name}
          query={nameQuery}
          variant="label"
          color={item.label ? 'violet' : 'ink'}
          numberOfLines={2}
        />
        <View className="flex-row items-center gap-1.5">
          {isLocation && <Icon name={getKindInfo(item).icon} size={13} color="muted" />}
          <HighlightedText
            text={details}
            query={detailsQuery}
            variant="caption"
            color="muted"
            numberOfLines={2}
            className="flex-1"
          />
        </View>
      </View>
      <View className="flex-row items-center gap-1.5">
        <ItemBadges item={item} />
        {caption ? (
          <Text variant="caption" color="soft">
            {caption}
          </Text>
        ) : null}
      </View>
    </ItemCell>
  )
}
