// State that the pager's mounted pages report to their parent, such as an aspect ratio.
import { useCallback, useState } from 'react'

/**
 * Returns the state of the page at `currentIndex`, and a function that merges a patch into a
 * page's state. States of unmounted pages are discarded.
 *
 * @returns {[object, (index: number, patch: object) => void]}
 */
export function usePageStates(currentIndex) {
  const [states, setStates] = useState({})
  const entries = Object.entries(states)
  const mountedEntries = entries.filter(([index]) => Math.abs(Number(index) - currentIndex) <= 1)
  if (mountedEntries.length < entries.length) setStates(Object.fromEntries(mountedEntries))

  const updatePageState = useCallback((index, patch) => {
    setStates((previous) => ({ ...previous, [index]: { ...previous[index], ...patch } }))
  }, [])

  return [states[currentIndex] ?? {}, updatePageState]
}
