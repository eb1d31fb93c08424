// A directory's thumbnail: an icon, or Pleat's logo for a merged chain.
import { View } from 'react-native'
import { Icon } from '../components/Icon.jsx'
import { Logo } from '../components/Logo.jsx'

export function DirectoryThumbnail({ item, iconSize, className, children }) {
  const isMerged = Boolean(item.label)
  return (
    <View
      className={`items-center justify-center gap-1 ${isMerged ? 'bg-accent/20' : 'bg-card'} ${className}`}
    >
      {isMerged ? (
        <Logo size={iconSize} />
      ) : (
        <Icon name="folder" size={iconSize} color="accent" isFilled />
      )}
      {children}
    </View>
  )
}
