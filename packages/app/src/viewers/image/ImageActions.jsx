// The pill with an image's favorite, rating and download controls.
import { View } from 'react-native'
import { FavoriteButton } from '../../components/FavoriteButton.jsx'
import { IconButton } from '../../components/IconButton.jsx'
import { StarRating } from '../../components/StarRating.jsx'
import { useLibrary } from '../../hooks/platform.js'
import { useRoot } from '../../hooks/queries.js'
import { useItemMenu } from '../../hooks/use-item-menu.js'
import { useLiveItem } from '../../hooks/use-live-item.js'
import { DOWNLOAD_STATE_LABELS, startDownload } from '../../item-menu/download-actions.js'
import { showErrorToast } from '../../toast.js'

export function ImageActions({ item: listedItem }) {
  const library = useLibrary()
  const item = useLiveItem(listedItem)

  return (
    <View className="flex-row items-center justify-between rounded-full bg-card p-1.5">
      <FavoriteButton item={item} />
      <StarRating
        stars={item.stars}
        onChange={(stars) => library.setRating(item.id, stars).catch(showErrorToast)}
      />
      <DownloadOrInfoButton item={item} />
    </View>
  )
}

/** A local file cannot be downloaded, so Info takes the button's position. */
function DownloadOrInfoButton({ item }) {
  const library = useLibrary()
  const root = useRoot(item.rootId)
  const showItemMenu = useItemMenu()

  if (item.downloadState) {
    const isDone = item.downloadState === 'done'
    return (
      <IconButton
        icon={isDone ? 'arrow-down-circle' : 'download'}
        isFilled={isDone}
        size={isDone ? 26 : 22}
        color={isDone ? 'good' : 'violet'}
        label={DOWNLOAD_STATE_LABELS[item.downloadState]}
        onPress={() => showItemMenu(item)}
      />
    )
  }
  if (root?.kind === 'smb') {
    const handlePress = () => startDownload(library, item)
    return <IconButton icon="download" color="soft" label="Download" onPress={handlePress} />
  }
  const handlePress = () => showItemMenu(item, { page: 'info' })
  return <IconButton icon="info" color="soft" label="Info" onPress={handlePress} />
}
