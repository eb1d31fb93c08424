// The actions on a file: favorite, rate, download, show in folder and Info.
import { View } from 'react-native'
import { getFavoriteActionLabel } from '../components/FavoriteButton.jsx'
import { Icon } from '../components/Icon.jsx'
import { MenuRow } from '../components/MenuRow.jsx'
import { StarRating } from '../components/StarRating.jsx'
import { Text } from '../components/Text.jsx'
import { formatBytes } from '../format.js'
import { useLibrary } from '../hooks/platform.js'
import { useRoot } from '../hooks/queries.js'
import { pushFolderScreen, showTab } from '../navigation/actions.js'
import { showErrorToast } from '../toast.js'
import { DOWNLOAD_STATE_LABELS, startDownload } from './download-actions.js'

export function ItemActions({ item, onShowInfo, onNavigate, onClose }) {
  const library = useLibrary()
  const root = useRoot(item.rootId)

  const handleDownload = () => {
    onClose()
    startDownload(library, item)
  }
  const closeAndNavigate = (navigate) => {
    onClose()
    onNavigate?.()
    navigate()
  }
  const showInDirectory = () =>
    pushFolderScreen({
      rootId: item.rootId,
      path: item.parentPath,
      exact: true,
      highlightedItemId: item.id,
    })

  return (
    <>
      <MenuRow
        icon="heart"
        label={getFavoriteActionLabel(item.favorite)}
        onPress={() => library.setFavorite(item.id, !item.favorite).then(onClose, showErrorToast)}
      />
      <View className="min-h-14 flex-row items-center pl-5 pr-2">
        <Icon name="star" size={22} color="soft" />
        <Text numberOfLines={1} className="ml-4 flex-1">
          Rate
        </Text>
        <StarRating
          stars={item.stars}
          onChange={(stars) => library.setRating(item.id, stars).catch(showErrorToast)}
        />
      </View>
      {item.downloadState && (
        <MenuRow
          icon="download"
          label="Show in Downloads"
          detail={DOWNLOAD_STATE_LABELS[item.downloadState]}
          onPress={() => closeAndNavigate(() => showTab('Downloads'))}
        />
      )}
      {!item.downloadState && root?.kind === 'smb' && (
        <MenuRow
          icon="download"
          label="Download"
          detail={formatBytes(item.size)}
          onPress={handleDownload}
        />
      )}
      {root && (
        <MenuRow
          icon="folder"
          label="Show in folder"
          onPress={() => closeAndNavigate(showInDirectory)}
        />
      )}
      <MenuRow icon="info" label="Info" onPress={onShowInfo} />
    </>
  )
}
