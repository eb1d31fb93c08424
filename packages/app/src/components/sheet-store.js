// Counts the open sheets. A sheet covers the app's toast, and iOS presents only one at a time.
import { create } from 'zustand'

const useSheetStore = create(() => ({ openCount: 0 }))

const changeOpenCount = (delta) =>
  useSheetStore.setState(({ openCount }) => ({ openCount: openCount + delta }))

/** Returns the function that unregisters the sheet. */
export function registerOpenSheet() {
  changeOpenCount(1)
  return () => changeOpenCount(-1)
}

export const useIsSheetOpen = () => useSheetStore(({ openCount }) => openCount > 0)
