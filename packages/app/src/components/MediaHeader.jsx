// The header of the full players and the Image Viewer: a close button, a title and the item menu.
import { View } from 'react-native'
import { IconButton } from './IconButton.jsx'
import { Text } from './Text.jsx'

export function MediaHeader({ closeIcon, closeLabel, onClose, onShowMenu, children }) {
  return (
    <View className="min-h-16 flex-row items-center gap-3 px-4 py-1 md:px-6">
      <IconButton icon={closeIcon} label={closeLabel} className="bg-white/15" onPress={onClose} />
      {children}
      <IconButton
        icon="more-horizontal"
        label="More actions"
        className="bg-white/15"
        onPress={onShowMenu}
      />
    </View>
  )
}

export function MediaTitle({ title, detail }) {
  return (
    <View className="flex-1">
      <Text weight="semibold" role="heading" numberOfLines={1}>
        {title}
      </Text>
      <Text variant="caption" color="soft" numberOfLines={1}>
        {detail}
      </Text>
    </View>
  )
}
