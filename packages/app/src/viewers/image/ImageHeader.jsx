// The Image Viewer's header. In a short window it also holds the actions, to save height.
import { SafeAreaView } from 'react-native-safe-area-context'
import { MediaHeader, MediaTitle } from '../../components/MediaHeader.jsx'
import { formatListPosition } from '../../format.js'
import { useItemMenu } from '../../hooks/use-item-menu.js'
import { useWindowClass } from '../../hooks/use-window-class.js'
import { ImageActions } from './ImageActions.jsx'

export function ImageHeader({ item, index, count, onBack }) {
  const showItemMenu = useItemMenu()
  const isShort = useWindowClass() === 'short'

  return (
    <SafeAreaView edges={['top', 'left', 'right']}>
      <MediaHeader
        closeIcon="arrow-left"
        closeLabel="Back"
        onClose={onBack}
        onShowMenu={() => showItemMenu(item)}
      >
        <MediaTitle title={item.name} detail={formatListPosition(index, count)} />
        {isShort && <ImageActions item={item} />}
      </MediaHeader>
    </SafeAreaView>
  )
}
