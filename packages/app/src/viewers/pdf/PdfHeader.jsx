// The PDF Reader's header. `children` are placed before its buttons.
import { View } from 'react-native'
import { SafeAreaView } from 'react-native-safe-area-context'
import { FavoriteButton } from '../../components/FavoriteButton.jsx'
import { IconButton } from '../../components/IconButton.jsx'
import { Text } from '../../components/Text.jsx'
import { useItemLocation } from '../../hooks/use-item-location.js'
import { useItemMenu } from '../../hooks/use-item-menu.js'
import { colors } from '../../theme.js'

export function PdfHeader({ item, onBack, children }) {
  const location = useItemLocation(item)
  const showItemMenu = useItemMenu()

  return (
    <SafeAreaView edges={['top', 'left', 'right']} style={{ backgroundColor: colors.bar }}>
      <View className="min-h-14 flex-row items-center gap-1 px-2 md:gap-2 md:px-3">
        <IconButton icon="arrow-left" label="Back" onPress={onBack} />
        <View className="flex-1">
          <Text variant="label" weight="semibold" role="heading" numberOfLines={1}>
            {item.name}
          </Text>
          <Text variant="caption" color="muted" numberOfLines={1}>
            {location}
          </Text>
        </View>
        {children}
        <FavoriteButton item={item} />
        <IconButton
          icon="more-horizontal"
          label="More actions"
          color="soft"
          onPress={() => showItemMenu(item)}
        />
      </View>
    </SafeAreaView>
  )
}
