// The item menu: a summary of the item above its actions or its Info.
import { View } from 'react-native'
import { Sheet } from '../components/Sheet.jsx'
import { Text } from '../components/Text.jsx'
import { Thumbnail } from '../components/Thumbnail.jsx'
import { formatDate, formatItemSize, joinDetails } from '../format.js'
import { useLiveItem } from '../hooks/use-live-item.js'
import { getKindInfo } from '../kinds.js'
import { ItemActions } from './ItemActions.jsx'
import { ItemInfo } from './ItemInfo.jsx'

export function ItemSheet({
  item: listedItem,
  page = 'actions',
  onPageChange,
  onNavigate,
  onClose,
}) {
  const item = useLiveItem(listedItem)
  return (
    <Sheet title={item.name} page={page} header={<ItemSummary item={item} />} onClose={onClose}>
      <View className="mb-2 h-px bg-line" />
      {page === 'info' || item.isDir ? (
        <ItemInfo item={item} />
      ) : (
        <ItemActions
          item={item}
          onShowInfo={() => onPageChange('info')}
          onNavigate={onNavigate}
          onClose={onClose}
        />
      )}
    </Sheet>
  )
}

function ItemSummary({ item }) {
  return (
    <View className="flex-row items-center gap-3 py-2">
      <Thumbnail item={item} className="h-14 w-14 rounded-lg" />
      <View className="flex-1 gap-0.5">
        <Text variant="heading" role="heading" numberOfLines={2}>
          {item.name}
        </Text>
        <Text variant="caption" color="muted" numberOfLines={1}>
          {joinDetails(getKindInfo(item).label, formatItemSize(item), formatDate(item.modifiedAt))}
        </Text>
      </View>
    </View>
  )
}
