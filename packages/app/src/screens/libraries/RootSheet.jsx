// A root's menu, and the rename and remove steps that it leads to.
import { useNavigation } from '@react-navigation/native'
import { useMutation } from '@tanstack/react-query'
import { useState } from 'react'
import { Button } from '../../components/Button.jsx'
import { MenuRow } from '../../components/MenuRow.jsx'
import { QueryStatus } from '../../components/QueryStatus.jsx'
import { Sheet } from '../../components/Sheet.jsx'
import { SheetForm } from '../../components/SheetForm.jsx'
import { TextField } from '../../components/TextField.jsx'
import { formatCount } from '../../format.js'
import { useLibrary } from '../../hooks/platform.js'
import { useDownloadsQuery } from '../../hooks/queries.js'
import { useDirectoryPicker } from '../../roots/use-directory-picker.js'
import { showErrorToast, showToast } from '../../toast.js'

export function RootSheet({ root, onClose }) {
  const [page, setPage] = useState('actions')
  const titles = {
    actions: root.displayName,
    rename: 'Rename library',
    remove: `Remove ${root.displayName}?`,
  }
  return (
    <Sheet title={titles[page]} page={page} onClose={onClose}>
      {page === 'actions' && <RootActions root={root} onPageChange={setPage} onClose={onClose} />}
      {page === 'rename' && <RenameForm root={root} onClose={onClose} />}
      {page === 'remove' && <RemoveForm root={root} onClose={onClose} />}
    </Sheet>
  )
}

function RootActions({ root, onPageChange, onClose }) {
  const library = useLibrary()
  const navigation = useNavigation()
  const pickDirectory = useDirectoryPicker()

  const editShare = () => {
    onClose()
    navigation.navigate('ShareForm', { rootId: root.id })
  }
  const indexRoot = () => {
    onClose()
    library
      .indexRoot(root.id)
      .then(() => showToast(`Finished indexing ${root.displayName}`), showErrorToast)
  }

  return (
    <>
      <MenuRow icon="edit-3" label="Rename" onPress={() => onPageChange('rename')} />
      {root.kind === 'smb' ? (
        <MenuRow icon="sliders" label="Edit" detail="Address and sign-in" onPress={editShare} />
      ) : (
        <MenuRow
          icon="sliders"
          label="Edit"
          detail="Choose its folder"
          onPress={() => pickDirectory(root.id).then(onClose)}
        />
      )}
      <MenuRow icon="refresh-cw" label="Re-index" detail="Updates search" onPress={indexRoot} />
      <MenuRow icon="trash-2" label="Remove" isDestructive onPress={() => onPageChange('remove')} />
    </>
  )
}

function RenameForm({ root, onClose }) {
  const library = useLibrary()
  const [displayName, setDisplayName] = useState(root.displayName)
  const {
    mutate: renameRoot,
    error,
    isPending,
  } = useMutation({
    mutationFn: () => library.updateRoot(root.id, { displayName }),
    onSuccess: onClose,
  })

  return (
    <SheetForm message="Only the name shown in Pleat changes.">
      <TextField
        label="Display name"
        value={displayName}
        onChangeText={setDisplayName}
        error={error?.message}
        autoCapitalize="words"
        autoFocus
        selectTextOnFocus
        returnKeyType="done"
        onSubmitEditing={() => renameRoot()}
      />
      <Button label="Save" isBusy={isPending} onPress={() => renameRoot()} className="mt-1" />
    </SheetForm>
  )
}

function RemoveForm({ root, onClose }) {
  const library = useLibrary()
  const downloadsQuery = useDownloadsQuery()
  const { mutate, isPending, variables } = useMutation({
    mutationFn: (options) => library.removeRoot(root.id, options),
    onSuccess: onClose,
    onError: showErrorToast,
  })
  if (!downloadsQuery.data) {
    return <QueryStatus query={downloadsQuery} errorTitle="Couldn’t check its downloads" />
  }

  const downloadCount = downloadsQuery.data.filter(
    ({ item, state }) => item.rootId === root.id && state === 'done',
  ).length
  const warning = `Pleat forgets its favorites, ratings and history. The files in the ${root.kind === 'smb' ? 'share' : 'folder'} are not touched.`
  const getRemoveProps = (keepDownloads) => ({
    isDisabled: isPending,
    isBusy: isPending && variables.keepDownloads === keepDownloads,
    onPress: () => mutate({ keepDownloads }),
  })

  if (downloadCount === 0) {
    return (
      <SheetForm message={warning}>
        <Button label="Remove" variant="danger" {...getRemoveProps(false)} />
        <Button label="Cancel" variant="outline" onPress={onClose} />
      </SheetForm>
    )
  }
  return (
    <SheetForm
      message={`${warning}\n\nKeep its ${formatCount(downloadCount, 'download')} on this device?`}
    >
      <Button label="Remove and keep downloads" {...getRemoveProps(true)} />
      <Button label="Remove and delete downloads" variant="danger" {...getRemoveProps(false)} />
      <Button label="Cancel" variant="outline" onPress={onClose} />
    </SheetForm>
  )
}
