// The touch target of an item in a list: a press opens it, and a long press opens its menu.
import { createContext, useEffect, useRef } from 'react'
import { Touchable } from '../components/Touchable.jsx'
import { joinLabelParts } from '../format.js'
import { useItemMenu } from '../hooks/use-item-menu.js'
import { useRequiredContext } from '../hooks/use-required-context.js'

export const ItemListContext = createContext(null)
ItemListContext.displayName = 'ItemListContext'

/**
 * @param {object} props
 * @param {import('@pleat/core/records').Item} props.item
 * @param {unknown[]} props.labelParts The start of the accessible name. Falsy parts are omitted.
 * @param {boolean} [props.isDimmable] Whether the cell is dimmed while its file cannot be read.
 */
export function ItemCell({ item, labelParts, isDimmable = true, className, children, ...props }) {
  const { openListedItem, focusTracker, offlineRootIds, highlightedItemId } =
    useRequiredContext(ItemListContext)
  const showItemMenu = useItemMenu()
  const cellRef = useRef(null)
  useEffect(() => focusTracker.registerCell(item.id, cellRef.current), [focusTracker, item.id])

  const isDownloaded = item.downloadState === 'done'
  const statusParts = [item.favorite && 'Favorite', isDownloaded && 'Downloaded']
  const isOffline = offlineRootIds.includes(item.rootId)
  const isDimmed = isDimmable && isOffline && !isDownloaded
  const stateClasses = `${isDimmed ? 'opacity-50' : ''} ${item.id === highlightedItemId ? 'bg-accent/40' : ''}`

  // The second click of a double click lands on a cell of the directory that the first one opened.
  const handlePress = (event) => {
    const isRepeatedClick = event?.detail > 1
    if (!isRepeatedClick) openListedItem(item)
  }

  return (
    <Touchable
      ref={cellRef}
      testID="item-cell"
      label={joinLabelParts(...labelParts, ...statusParts)}
      onPress={handlePress}
      onLongPress={() => showItemMenu(item)}
      onFocus={() => focusTracker.recordFocus(item.id)}
      className={`${className} ${stateClasses}`}
      {...props}
    >
      {children}
    </Touchable>
  )
}
