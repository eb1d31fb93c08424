// Overlays the library's 'item' events on an item, so that one change re-renders one cell
// instead of refetching a whole listing.
import { createContext, useMemo } from 'react'
import { createStore, useStore } from 'zustand'
import { useRequiredContext } from './use-required-context.js'

export const ItemPatchContext = createContext(null)
ItemPatchContext.displayName = 'ItemPatchContext'

export const createItemPatchStore = () =>
  createStore((set) => ({
    patches: new Map(),
    // The map is mutated because a copy per event is quadratic over a large directory's tags.
    // Selectors read its values, which are immutable.
    applyPatch: (itemId, patch) =>
      set(({ patches }) => ({
        patches: patches.set(itemId, { ...patches.get(itemId), ...patch }),
      })),
  }))

/** @param {import('@pleat/core/records').Item | null} item */
export function useLiveItem(item) {
  const store = useRequiredContext(ItemPatchContext)
  const patch = useStore(store, ({ patches }) => patches.get(item?.id))
  return useMemo(() => (patch ? { ...item, ...patch } : item), [item, patch])
}
