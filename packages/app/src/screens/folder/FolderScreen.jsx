// The Folder Browser. Params: { rootId, path, exact?, highlightedItemId? }.
import { splitPath } from '@pleat/core/paths'
import { isRootOffline } from '@pleat/core/records'
import { useEffect } from 'react'
import { BrowseScreen } from '../../components/BrowseScreen.jsx'
import { StatusMessage } from '../../components/StatusMessage.jsx'
import { useLibrary } from '../../hooks/platform.js'
import { useRoot } from '../../hooks/queries.js'
import { ReauthorizeSheet } from '../../roots/ReauthorizeSheet.jsx'
import { showErrorToast } from '../../toast.js'
import { FolderHeader } from './FolderHeader.jsx'
import { FolderList } from './FolderList.jsx'
import { FolderError, OfflineBanner } from './FolderStatus.jsx'
import { useFolderView } from './use-folder-view.js'
import { useSignInPrompt } from './use-sign-in-prompt.js'

export function FolderScreen({ navigation, route }) {
  const root = useRoot(route.params.rootId)
  return (
    <BrowseScreen>
      {root ? (
        <FolderBrowser root={root} params={route.params} navigation={navigation} />
      ) : (
        <StatusMessage
          icon="folder"
          title="This library was removed"
          action={{ label: 'Go back', onPress: () => navigation.popToTop() }}
        />
      )}
    </BrowseScreen>
  )
}

function FolderBrowser({ root, params, navigation }) {
  const library = useLibrary()
  const { view, error, isOpening, reopenFolder, reloadView } = useFolderView(root, params)
  const isOffline = isRootOffline(root)
  const needsSignIn = root.status === 'needs-sign-in'

  const { isPromptVisible, showPrompt, hidePrompt } = useSignInPrompt({
    needsSignIn,
    path: params.path,
  })

  const title = splitPath((view ?? params).path).at(-1) ?? root.displayName
  useEffect(() => navigation.setOptions({ title }), [navigation, title])

  const updatePref = (patch) =>
    library
      .setFolderPref({ rootId: root.id, path: view.path, ...patch })
      .then(reloadView, showErrorToast)
  const recoverAccess = needsSignIn ? showPrompt : reopenFolder

  return (
    <>
      <FolderHeader
        title={title}
        view={view}
        banner={
          view &&
          isOffline && (
            <OfflineBanner
              root={root}
              listedAt={view.listedAt}
              isBusy={isOpening}
              onRecover={recoverAccess}
            />
          )
        }
        onPrefChange={updatePref}
        onRefresh={reopenFolder}
      />
      {view && (
        <FolderList
          view={view}
          title={title}
          isOffline={isOffline}
          highlightedItemId={params.highlightedItemId}
          onRefresh={reopenFolder}
          onTagsRead={reloadView}
        />
      )}
      {error && <FolderError root={root} error={error} onRecover={recoverAccess} />}
      {!view && !error && <StatusMessage isLoading />}
      <ReauthorizeSheet root={root} isVisible={isPromptVisible} onClose={hidePrompt} />
    </>
  )
}
