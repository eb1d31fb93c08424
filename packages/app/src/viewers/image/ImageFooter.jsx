// The Image Viewer's bottom bar: the filmstrip and the actions.
import { View } from 'react-native'
import { SafeAreaView } from 'react-native-safe-area-context'
import { Filmstrip } from './Filmstrip.jsx'
import { ImageActions } from './ImageActions.jsx'

export function ImageFooter({ items, index, onIndexChange }) {
  return (
    <SafeAreaView edges={['bottom', 'left', 'right']}>
      <View className="gap-3 pb-4 pt-3">
        {items.length > 1 && (
          <Filmstrip items={items} index={index} onIndexChange={onIndexChange} />
        )}
        <View className="w-full max-w-[400px] self-center px-4">
          <ImageActions item={items[index]} />
        </View>
      </View>
    </SafeAreaView>
  )
}
