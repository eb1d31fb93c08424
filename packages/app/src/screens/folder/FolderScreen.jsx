// The Folder Browser. Params: { rootId, path, exact?, highlightedItemId? }.
import { splitPath } from '@pleat/core/paths'
import { useIsFocused } from '@react-navigation/native'
import { useEffect, useState } from 'react'
import { BrowseScreen } from '../../components/BrowseScreen.jsx'
import { StatusMessage } from '../../components/StatusMessage.jsx'
import { useLibrary } from '../../hooks/platform.js'
import { useRoot } from '../../hooks/queries.js'
import { ReauthorizeSheet } from '../../roots/ReauthorizeSheet.jsx'
import { isRootOffline } from '../../roots/root-status.js'
import { showErrorToast } from '../../toast.js'
import { FolderHeader } from './FolderHeader.jsx'
import { FolderList } from './FolderList.jsx'
import { FolderError, OfflineBanner } from './FolderStatus.jsx'
import { useFolderView } from './use-folder-view.js'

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
  const isFocused = useIsFocused()
  const { view, error, isOpening, reopenFolder, reloadView } = useFolderView(root, params)
  const isOffline = isRootOffline(root)
  const needsSignIn = root.status === 'needs-sign-in'

  // The prompt opens by itself at the top of a root and on a new failure, but not in each cached
  // subdirectory that the user browses after dismissing it.
  const [isPromptDismissed, setIsPromptDismissed] = useState(needsSignIn && params.path !== '/')
  if (isPromptDismissed && !needsSignIn) setIsPromptDismissed(false)

  const title = splitPath((view ?? params).path).at(-1) ?? root.displayName
  useEffect(() => navigation.setOptions({ title }), [navigation, title])

  const updatePref = (patch) =>
    library
      .setFolderPref({ rootId: root.id, path: view.path, ...patch })
      .then(reloadView, showErrorToast)
  const recoverAccess = needsSignIn ? () => setIsPromptDismissed(false) : reopenFolder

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
      <ReauthorizeSheet
        root={root}
        isVisible={needsSignIn && isFocused && !isPromptDismissed}
        onClose={() => setIsPromptDismissed(true)}
      />
    </>
  )
}
