// An item's properties, as selectable text.
import { View } from 'react-native'
import { Text } from '../components/Text.jsx'
import {
  formatBytes,
  formatCount,
  formatDate,
  formatDuration,
  formatItemSize,
  formatRootAddress,
  formatTime,
  getExtension,
  joinDetails,
} from '../format.js'
import { useDevice } from '../hooks/platform.js'
import { useRoot } from '../hooks/queries.js'
import { getKindInfo } from '../kinds.js'

const getDirectoryProperties = (item) => ({
  Kind: getKindInfo(item).label,
  'Opens as': item.label,
  Contains: formatItemSize(item),
})

const getFileProperties = (item) => ({
  Kind: joinDetails(
    getKindInfo(item).label,
    getExtension(item.name),
    item.kind === 'other' && 'No preview',
  ),
  Size: joinDetails(item.size >= 1000 && formatBytes(item.size), formatCount(item.size, 'byte')),
  Length: item.durationMs && formatDuration(item.durationMs),
  Title: item.tag?.title,
  Artist: item.tag?.artist,
  Album: item.tag?.album,
})

export function ItemInfo({ item }) {
  const device = useDevice()
  const root = useRoot(item.rootId)
  const properties = {
    Name: item.name,
    ...(item.isDir ? getDirectoryProperties(item) : getFileProperties(item)),
    Modified: `${formatDate(item.modifiedAt)} at ${formatTime(item.modifiedAt)}`,
    Library: root ? joinDetails(root.displayName, formatRootAddress(root, device)) : 'Removed',
    Folder: item.parentPath,
  }

  return Object.entries(properties)
    .filter(([, value]) => value)
    .map(([name, value]) => (
      <View key={name} className="flex-row gap-4 px-5 py-2.5">
        <Text variant="label" weight="regular" color="muted" className="min-w-[20%]">
          {name}
        </Text>
        <Text selectable variant="label" weight="regular" className="min-w-0 flex-1">
          {value}
        </Text>
      </View>
    ))
}
