// Provides the injected platform, and keeps queries and items in sync with library events.
import { QueryClientProvider } from '@tanstack/react-query'
import { useEffect, useMemo, useState } from 'react'
import { PlatformContext } from './hooks/platform.js'
import { createItemPatchStore, ItemPatchContext } from './hooks/use-live-item.js'

export function PlatformProvider({ library, players, device, queryClient, children }) {
  const platform = useMemo(() => ({ library, players, device }), [library, players, device])
  const [patchStore] = useState(createItemPatchStore)

  useEffect(
    () =>
      library.subscribe((event) => {
        if (event.type === 'item') patchStore.getState().applyPatch(event.itemId, event.patch)
        else queryClient.invalidateQueries({ queryKey: [event.type] })
      }),
    [library, patchStore, queryClient],
  )

  return (
    <PlatformContext value={platform}>
      <QueryClientProvider client={queryClient}>
        <ItemPatchContext value={patchStore}>{children}</ItemPatchContext>
      </QueryClientProvider>
    </PlatformContext>
  )
}
