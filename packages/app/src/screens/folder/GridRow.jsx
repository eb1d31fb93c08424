// One row of grid tiles. The list recycles whole rows, which costs half as much as single tiles.
import { View } from 'react-native'
import { Icon } from '../../components/Icon.jsx'
import { Text } from '../../components/Text.jsx'
import { Thumbnail } from '../../components/Thumbnail.jsx'
import { formatDuration, formatItemSize } from '../../format.js'
import { useLiveItem } from '../../hooks/use-live-item.js'
import { DirectoryThumbnail } from '../../lists/DirectoryThumbnail.jsx'
import { ItemCell } from '../../lists/ItemCell.jsx'

const MIN_COLUMN_COUNT = 3
const TARGET_COLUMN_WIDTH = 164

export const getColumnCount = (width) =>
  Math.max(MIN_COLUMN_COUNT, Math.round(width / TARGET_COLUMN_WIDTH))

export function GridRow({ items, columnCount }) {
  return (
    <View className="flex-row px-2 md:px-1">
      {items.map((item, columnIndex) => (
        // An index key lets a recycled row reuse its tiles' views.
        <Tile key={columnIndex} item={item} width={`${100 / columnCount}%`} />
      ))}
    </View>
  )
}

function Tile({ item: listedItem, width }) {
  const item = useLiveItem(listedItem)
  const name = item.label ?? item.name
  const entryCount = item.isDir && formatItemSize(item)

  return (
    <ItemCell
      item={item}
      labelParts={[name, item.isDir && 'Folder', entryCount]}
      className="rounded-b-lg rounded-t-2xl p-1 web:hover:bg-white/10 md:p-2"
      style={{ width }}
    >
      {item.isDir ? (
        <DirectoryThumbnail item={item} iconSize={48} className="aspect-square rounded-xl">
          {entryCount && (
            <Text variant="caption" color="soft" numberOfLines={1}>
              {entryCount}
            </Text>
          )}
        </DirectoryThumbnail>
      ) : (
        <Thumbnail item={item} iconSize={32} className="aspect-square rounded-xl">
          <TileBadges item={item} />
        </Thumbnail>
      )}
      <Text
        variant="caption"
        weight="medium"
        color={item.label ? 'violet' : 'ink'}
        numberOfLines={item.kind === 'image' ? 1 : 2}
        className="mb-1 mt-1.5 md:mb-0"
      >
        {name}
      </Text>
    </ItemCell>
  )
}

function TileBadges({ item }) {
  const isDownloaded = item.downloadState === 'done'
  const isPlayable = item.kind === 'video' || item.kind === 'audio'
  return (
    <>
      {(isDownloaded || item.favorite) && (
        <View className="absolute right-1.5 top-1.5 flex-row gap-1">
          {isDownloaded && <RoundBadge name="arrow-down-circle" size={19} color="good" />}
          {item.favorite && <RoundBadge name="heart" size={13} color="white" />}
        </View>
      )}
      {isPlayable && (
        <View className="absolute bottom-1.5 right-1.5 min-h-5 flex-row items-center gap-1 rounded bg-black/80 px-1.5">
          <Icon
            name={item.kind === 'video' ? 'play' : 'musical-notes'}
            size={10}
            color="white"
            isFilled
          />
          {item.durationMs > 0 && (
            <Text variant="caption" weight="semibold" color="white">
              {formatDuration(item.durationMs)}
            </Text>
          )}
        </View>
      )}
    </>
  )
}

function RoundBadge(iconProps) {
  return (
    <View className="h-[22px] w-[22px] items-center justify-center rounded-full bg-black/80">
      <Icon {...iconProps} isFilled />
    </View>
  )
}
