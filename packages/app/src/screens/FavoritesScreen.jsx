// The favorite files with their ratings.
import { useIsFocused } from '@react-navigation/native'
import { keepPreviousData, useQuery } from '@tanstack/react-query'
import { useMemo, useState } from 'react'
import { View } from 'react-native'
import { BrowseScreen } from '../components/BrowseScreen.jsx'
import { FavoriteButton } from '../components/FavoriteButton.jsx'
import { Icon } from '../components/Icon.jsx'
import { QueryStatus } from '../components/QueryStatus.jsx'
import { SortButton } from '../components/SortButton.jsx'
import { StarRating } from '../components/StarRating.jsx'
import { StatusMessage } from '../components/StatusMessage.jsx'
import { TabHeader } from '../components/TabHeader.jsx'
import { Text } from '../components/Text.jsx'
import { Thumbnail } from '../components/Thumbnail.jsx'
import { formatCount, formatRating } from '../format.js'
import { useLibrary } from '../hooks/platform.js'
import { useItemLocation } from '../hooks/use-item-location.js'
import { useLiveItem } from '../hooks/use-live-item.js'
import { usePageLayout } from '../hooks/use-page-layout.js'
import { getKindInfo } from '../kinds.js'
import { ItemCell } from '../lists/ItemCell.jsx'
import { ItemList } from '../lists/ItemList.jsx'
import { ListToolbar } from '../lists/ListToolbar.jsx'
import { createItemRow } from '../lists/rows.js'
import { showErrorToast, showToast } from '../toast.js'

const SORT_KEYS = ['rating', 'added', 'name']

const renderRow = ({ items: [item] }) => <FavoriteRow item={item} />

export function FavoritesScreen() {
  return (
    <BrowseScreen>
      <TabHeader title="Favorites" />
      <FavoriteList />
    </BrowseScreen>
  )
}

function FavoriteList() {
  const library = useLibrary()
  const { columnPadding } = usePageLayout()
  const [order, setOrder] = useState({ sortKey: 'rating', sortDir: 'desc' })
  const query = useQuery({
    queryKey: ['favorites', order],
    queryFn: () => library.listFavorites(order),
    enabled: useIsFocused(),
    placeholderData: keepPreviousData,
  })
  const rows = useMemo(() => query.data?.map(createItemRow), [query.data])

  if (!rows) return <QueryStatus query={query} errorTitle="Couldn’t load favorites" />
  if (rows.length === 0) {
    return (
      <StatusMessage
        icon="heart"
        title="No favorites yet"
        message="Long-press or right-click a file and choose Add to favorites."
      />
    )
  }
  return (
    <>
      <ListToolbar summary={formatCount(rows.length, 'item')} paddingHorizontal={columnPadding}>
        <SortButton sortKeys={SORT_KEYS} {...order} onChange={setOrder} />
      </ListToolbar>
      <ItemList
        key={`${order.sortKey} ${order.sortDir}`}
        rows={rows}
        renderRow={renderRow}
        sourceLabel="Favorites"
      />
    </>
  )
}

function FavoriteRow({ item: listedItem }) {
  const library = useLibrary()
  const item = useLiveItem(listedItem)
  const location = useItemLocation(item)
  const details = item.isMissing
    ? { icon: 'alert-circle', color: 'caution', text: `No longer in ${location}` }
    : { icon: getKindInfo(item).icon, color: 'muted', text: location }

  const setFavorite = (isFavorite) => library.setFavorite(item.id, isFavorite)
  const undoAction = { label: 'Undo', onPress: () => setFavorite(true).catch(showErrorToast) }
  const removeFavorite = () =>
    setFavorite(false).then(() => showToast('Removed from favorites', undoAction), showErrorToast)

  return (
    <View className="justify-center rounded-xl web:hover:bg-white/5">
      <ItemCell
        item={item}
        labelParts={[item.name, details.text, formatRating(item.stars)]}
        className="min-h-[84px] flex-row items-center gap-3 rounded-xl py-2 pl-3 pr-12"
      >
        <Thumbnail item={item} className="h-[68px] w-[68px] rounded-lg" />
        <View className="flex-1 items-stretch gap-1">
          <Text variant="label" numberOfLines={1}>
            {item.name}
          </Text>
          <View className="flex-row items-center gap-1.5">
            <Icon name={details.icon} size={13} color={details.color} />
            <Text variant="caption" color={details.color} numberOfLines={1} className="flex-1">
              {details.text}
            </Text>
          </View>
          <StarRating stars={item.stars} />
        </View>
      </ItemCell>
      <FavoriteButton
        item={item}
        label={`Remove ${item.name} from favorites`}
        onPress={removeFavorite}
        className="absolute right-0.5"
      />
    </View>
  )
}
