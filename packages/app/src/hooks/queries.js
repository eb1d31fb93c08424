// The queries that many screens share. A query key starts with the type of the library event
// that invalidates it.
import { useIsFocused } from '@react-navigation/native'
import { queryOptions, useQuery } from '@tanstack/react-query'
import { useLibrary } from './platform.js'

export const getSettingsQuery = (library) =>
  queryOptions({
    queryKey: ['settings'],
    queryFn: () => library.getSettings(),
    staleTime: Infinity,
    gcTime: Infinity,
  })

export const getRootsQuery = (library) =>
  queryOptions({
    queryKey: ['roots'],
    queryFn: () => library.listRoots(),
    staleTime: Infinity,
    gcTime: Infinity,
  })

/** @returns {import('@pleat/core/records').Settings} Prefetched at start-up. */
export const useSettings = () => useQuery(getSettingsQuery(useLibrary())).data

/** @returns {import('@pleat/core/records').Root[]} Prefetched at start-up. */
export const useRoots = () => useQuery(getRootsQuery(useLibrary())).data

/** Returns undefined for a removed root, which a kept download can still refer to. */
export const useRoot = (rootId) => useRoots().find((root) => root.id === rootId)

export function useDownloadsQuery() {
  const library = useLibrary()
  return useQuery({
    queryKey: ['downloads'],
    queryFn: () => library.listDownloads(),
    enabled: useIsFocused(),
  })
}
