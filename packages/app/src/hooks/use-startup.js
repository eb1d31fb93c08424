// Loads what the first screen needs: the fonts, the library, its settings and its roots.
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular'
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium'
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold'
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold'
import Feather from '@expo/vector-icons/Feather'
import Ionicons from '@expo/vector-icons/Ionicons'
import { QueryClient } from '@tanstack/react-query'
import { loadAsync as loadFonts } from 'expo-font'
import { useEffect, useState } from 'react'
import { getRootsQuery, getSettingsQuery } from './queries.js'

const FONTS = {
  Inter_400Regular,
  Inter_500Medium,
  Inter_600SemiBold,
  Inter_700Bold,
  ...Feather.font,
  ...Ionicons.font,
}

// The library is on the device and has its own cache and retries.
const QUERY_DEFAULTS = {
  queries: { networkMode: 'always', retry: false, refetchOnWindowFocus: false, gcTime: 0 },
  mutations: { networkMode: 'always', gcTime: 0 },
}

async function loadResources(libraryPromise) {
  const [library] = await Promise.all([libraryPromise, loadFonts(FONTS)])
  const queryClient = new QueryClient({ defaultOptions: QUERY_DEFAULTS })
  await Promise.all([
    queryClient.fetchQuery(getSettingsQuery(library)),
    queryClient.fetchQuery(getRootsQuery(library)),
  ])
  return { library, queryClient }
}

/** @returns {{ library?: object, queryClient?: QueryClient, error?: Error }} Empty while loading. */
export function useStartup(libraryPromise) {
  const [result, setResult] = useState({})
  useEffect(() => {
    loadResources(libraryPromise).then(setResult, (error) => setResult({ error }))
  }, [libraryPromise])
  return result
}
