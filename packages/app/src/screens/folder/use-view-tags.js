// Reads a view's missing audio tags in the background, for sorting and the album header.
import { useIsFocused } from '@react-navigation/native'
import { useEffect, useMemo } from 'react'
import { useLibrary } from '../../hooks/platform.js'
import { useStableCallback } from '../../hooks/use-stable-callback.js'
import { showErrorToast } from '../../toast.js'
import { getViewItems, isTrack } from './view.js'

export const TAG_SORT_KEYS = ['track', 'title', 'artist']

/** The offline banner reports connection errors, and this hook causes the cancellation. */
const EXPECTED_ERROR_CODES = ['unreachable', 'auth', 'grant-revoked', 'cancelled']

function reportUnexpectedError(error) {
  if (!EXPECTED_ERROR_CODES.includes(error.code)) showErrorToast(error)
}

function countMissingTags(view) {
  const usesTags = view.pref.viewMode === 'music' || TAG_SORT_KEYS.includes(view.pref.sortKey)
  return usesTags ? getViewItems(view).filter((item) => isTrack(item) && !item.tag).length : 0
}

export function useViewTags(view, { isOffline, onTagsRead }) {
  const library = useLibrary()
  const isEnabled = useIsFocused() && !isOffline
  const missingTagCount = useMemo(() => countMissingTags(view), [view])

  const startReading = useStableCallback(() => {
    const { rootId, sections } = view
    const paths = sections.map((section) => section.path)
    library.readFolderTags({ rootId, paths }).then(onTagsRead, reportUnexpectedError)
    // An empty `paths` cancels the call above.
    return () => void library.readFolderTags({ rootId, paths: [] }).catch(reportUnexpectedError)
  })

  useEffect(() => {
    if (isEnabled && missingTagCount > 0) return startReading()
  }, [isEnabled, missingTagCount, startReading])
}
