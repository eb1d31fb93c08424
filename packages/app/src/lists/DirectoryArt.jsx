// A directory's picture: a folder icon, or Pleat's mark for a merged chain.
import { View } from 'react-native'
import { Icon } from '../components/Icon.jsx'
import { Mark } from '../components/Mark.jsx'

export function DirectoryArt({ item, iconSize, className, children }) {
  const isMerged = Boolean(item.label)
  return (
    <View
      className={`items-center justify-center gap-1 ${isMerged ? 'bg-accent/20' : 'bg-card'} ${className}`}
    >
      {isMerged ? (
        <Mark size={iconSize} />
      ) : (
        <Icon name="folder" size={iconSize} color="accent" isFilled />
      )}
      {children}
    </View>
  )
}
