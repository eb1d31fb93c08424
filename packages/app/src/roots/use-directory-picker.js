// Adds a local root, or replaces the directory of an existing one.
import { useNavigation } from '@react-navigation/native'
import { useDevice, useLibrary } from '../hooks/platform.js'
import { showErrorToast } from '../toast.js'

export const ACCESS_DENIED_TITLE = 'Folder access denied'

/** Updates the root `rootId`, or adds a root if it is undefined. */
export const saveLocalRoot = (library, rootId, { localUri, name }) =>
  rootId
    ? library.updateRoot(rootId, { localUri })
    : library.addRoot({ kind: 'local', localUri, displayName: name })

/**
 * Uses the system picker, or the in-app chooser on a platform without one. A sheet must stay open
 * until the promise resolves, because iOS dismisses a picker together with the modal below it.
 *
 * @returns {(rootId?: string) => Promise<void>} Never rejects.
 */
export function useDirectoryPicker() {
  const library = useLibrary()
  const device = useDevice()
  const navigation = useNavigation()

  return async (rootId) => {
    if (!device.pickDirectory) return navigation.navigate('DirectoryChooser', { rootId })
    try {
      await saveLocalRoot(library, rootId, await device.pickDirectory())
    } catch (error) {
      showErrorToast(error.code === 'denied' ? new Error(ACCESS_DENIED_TITLE) : error)
    }
  }
}
