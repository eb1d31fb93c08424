// Moves keyboard focus between the cells of a list with the arrow keys.
import { useIsFocused } from '@react-navigation/native'
import { useState } from 'react'
import { useKeyHandler } from '../hooks/use-key-handler.js'
import { findAdjacentItem } from './rows.js'

function createFocusTracker() {
  const cellsByItemId = new Map()
  let focusedItemId = null
  return {
    registerCell(itemId, cell) {
      cellsByItemId.set(itemId, cell)
      return () => void cellsByItemId.delete(itemId)
    },
    recordFocus(itemId) {
      focusedItemId = itemId
    },
    focusCell: (itemId) => cellsByItemId.get(itemId)?.focus(),
    /** Returns null once that cell has scrolled out of the rendered range. */
    getFocusedItemId: () => (cellsByItemId.has(focusedItemId) ? focusedItemId : null),
  }
}

/** Returns the tracker that cells register with. */
export function useArrowKeyFocus(rows, listRef) {
  const [tracker] = useState(createFocusTracker)

  const findFirstVisibleItem = () =>
    rows.slice(listRef.current.getFirstVisibleIndex()).find((row) => row.items.length > 0)?.items[0]

  const moveFocus = (move) => {
    const itemId = tracker.getFocusedItemId()
    const item = itemId ? findAdjacentItem(rows, itemId, move) : findFirstVisibleItem()
    if (item) tracker.focusCell(item.id)
  }

  useKeyHandler(
    {
      ArrowLeft: () => moveFocus({ step: -1, isVertical: false }),
      ArrowRight: () => moveFocus({ step: 1, isVertical: false }),
      ArrowUp: () => moveFocus({ step: -1, isVertical: true }),
      ArrowDown: () => moveFocus({ step: 1, isVertical: true }),
    },
    useIsFocused(),
  )
  return tracker
}
