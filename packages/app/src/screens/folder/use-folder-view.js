// Loads a directory's view: from cached listings at once, then from the root itself.
import { isRootOffline } from '@pleat/core/records'
import { useIsFocused } from '@react-navigation/native'
import { keepPreviousData, useQuery, useQueryClient } from '@tanstack/react-query'
import { useEffect, useId } from 'react'
import { useLibrary } from '../../hooks/platform.js'
import { useSettings } from '../../hooks/queries.js'
import { useLibraryEvent } from '../../hooks/use-library-event.js'
import { useStableCallback } from '../../hooks/use-stable-callback.js'
import { isViewAffected } from './view.js'

/**
 * @param {import('@pleat/core/records').Root} root
 * @param {{ path: string, exact?: boolean, highlightedItemId?: string }} params
 * @returns `reopenFolder` lists the directory again. `reloadView` only rereads cached listings.
 */
export function useFolderView(root, { path, exact = false, highlightedItemId }) {
  const library = useLibrary()
  const queryClient = useQueryClient()
  const { flattenMaxChildren, showHidden } = useSettings()
  const request = { rootId: root.id, path, exact }

  // Each screen has its own queries, and a covered screen defers them until it regains focus.
  const { displayName, localUri, share, basePath } = root
  const inputs = [useId(), flattenMaxChildren, showHidden, displayName, localUri, share, basePath]
  const options = { enabled: useIsFocused(), staleTime: Infinity }
  const viewKey = ['folder-view', ...inputs]
  const openKey = ['folder-open', ...inputs]

  async function loadCachedView({ signal }) {
    const pinnedPath = queryClient.getQueryData(viewKey)?.path
    // A large directory first renders its leading items, unless it must scroll to a given one.
    const allowPartial = !pinnedPath && !highlightedItemId
    const view = await library.peekFolder({ ...request, pinnedPath, allowPartial })
    if (!view?.isPartial || signal.aborted) return view
    queryClient.setQueryData(viewKey, view)
    return library.peekFolder({ ...request, pinnedPath: view.path })
  }

  const viewQuery = useQuery({
    ...options,
    queryKey: viewKey,
    queryFn: loadCachedView,
    placeholderData: keepPreviousData,
    structuralSharing: false,
  })

  const openQuery = useQuery({
    ...options,
    queryKey: openKey,
    queryFn: async () => {
      const view = await library.openFolder(request)
      await queryClient.cancelQueries({ queryKey: viewKey })
      queryClient.setQueryData(viewKey, view)
      return view.status
    },
  })

  const reloadView = useStableCallback(() => queryClient.invalidateQueries({ queryKey: viewKey }))
  useLibraryEvent('listings', ({ rootId, paths }) => {
    const view = viewQuery.data
    // A pending openFolder call is the likely source of the event, and returns the new view.
    if (rootId !== root.id || openQuery.isFetching) return
    if (!view || isViewAffected(view, paths)) reloadView()
  })

  const isOffline = isRootOffline(root)
  const reopenIfFailed = useStableCallback(() => {
    const hasFailed = openQuery.isError || openQuery.data !== 'ok'
    if (hasFailed && !openQuery.isFetching) {
      queryClient.invalidateQueries({ queryKey: openKey })
    }
  })
  useEffect(() => {
    if (!isOffline) reopenIfFailed()
  }, [isOffline, reopenIfFailed])

  const error = openQuery.error ?? viewQuery.error
  return {
    view: error ? null : (viewQuery.data ?? null),
    error: openQuery.isFetching ? null : error,
    isOpening: openQuery.isFetching,
    reopenFolder: () => openQuery.refetch({ cancelRefetch: false }),
    reloadView,
  }
}
