// The Image Viewer's header. In a short window it also holds the actions, to save height.
import { View } from 'react-native'
import { SafeAreaView } from 'react-native-safe-area-context'
import { IconButton } from '../../components/IconButton.jsx'
import { Text } from '../../components/Text.jsx'
import { useItemMenu } from '../../hooks/use-item-menu.js'
import { useWindowClass } from '../../hooks/use-window-class.js'
import { ImageActions } from './ImageActions.jsx'

export function ImageHeader({ item, index, count, onBack }) {
  const showItemMenu = useItemMenu()
  const isShort = useWindowClass() === 'short'

  return (
    <SafeAreaView edges={['top', 'left', 'right']}>
      <View className="min-h-16 flex-row items-center gap-3 px-4 py-1 md:px-6">
        <IconButton icon="arrow-left" label="Back" className="bg-white/15" onPress={onBack} />
        <View className="flex-1">
          <Text weight="semibold" role="heading" numberOfLines={1}>
            {item.name}
          </Text>
          <Text variant="caption" color="soft" numberOfLines={1}>
            {(index + 1).toLocaleString('en-US')} of {count.toLocaleString('en-US')}
          </Text>
        </View>
        {isShort && <ImageActions item={item} />}
        <IconButton
          icon="more-horizontal"
          label="More actions"
          className="bg-white/15"
          onPress={() => showItemMenu(item)}
        />
      </View>
    </SafeAreaView>
  )
}
