// The heart that toggles whether an item is a favorite.
import { useLibrary } from '../hooks/platform.js'
import { useLiveItem } from '../hooks/use-live-item.js'
import { showErrorToast } from '../toast.js'
import { IconButton } from './IconButton.jsx'

export const getFavoriteActionLabel = (isFavorite) =>
  isFavorite ? 'Remove from favorites' : 'Add to favorites'

export function FavoriteButton({ item, ...props }) {
  const library = useLibrary()
  const { id, favorite: isFavorite } = useLiveItem(item)
  return (
    <IconButton
      isFilled
      icon={isFavorite ? 'heart' : 'heart-outline'}
      size={24}
      color={isFavorite ? 'accent' : 'soft'}
      label={getFavoriteActionLabel(isFavorite)}
      onPress={() => library.setFavorite(id, !isFavorite).catch(showErrorToast)}
      {...props}
    />
  )
}
