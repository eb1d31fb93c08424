// The icons that mark a row's item as a favorite or as downloaded.
import { Icon } from '../components/Icon.jsx'

export function ItemBadges({ item }) {
  return (
    <>
      {item.favorite && <Icon name="heart" size={16} color="accent" isFilled />}
      {item.downloadState === 'done' && (
        <Icon name="arrow-down-circle" size={18} color="good" isFilled />
      )}
    </>
  )
}
