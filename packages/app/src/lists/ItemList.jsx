// The virtualized list behind every screen of items. Its cells are ItemCell components.
import { isRootOffline } from '@pleat/core/records'
import { FlashList } from '@shopify/flash-list'
import { useQuery } from '@tanstack/react-query'
import { useCallback, useMemo, useRef } from 'react'
import { useLibrary } from '../hooks/platform.js'
import { getRootsQuery } from '../hooks/queries.js'
import { useOpenItem } from '../hooks/use-open-item.js'
import { useBottomPadding, usePageLayout } from '../hooks/use-page-layout.js'
import { useStableCallback } from '../hooks/use-stable-callback.js'
import { ItemListContext } from './ItemCell.jsx'
import { useArrowKeyFocus } from './use-arrow-key-focus.js'

/** Rows extend this far into the page gutter, so that a highlighted row has padding. */
export const ROW_OUTSET = 12
const DISABLED = { disabled: true }

const getRowKey = (row) => row.key
const getRowType = (row) => row.type
const selectOfflineRootIds = (roots) => roots.filter(isRootOffline).map((root) => root.id)

/**
 * Other props go to FlashList.
 *
 * @param {object} props
 * @param {import('./rows.js').Row[]} props.rows
 * @param {(row: import('./rows.js').Row) => import('react').ReactNode} props.renderRow
 * @param {string} props.sourceLabel Names the list in the player.
 * @param {boolean} [props.isFullWidth] Otherwise the rows form a centered column.
 * @param {string} [props.highlightedItemId]
 */
export function ItemList({
  rows,
  renderRow,
  sourceLabel,
  isFullWidth = false,
  highlightedItemId,
  ...props
}) {
  const listRef = useRef(null)
  const { gutter, columnPadding } = usePageLayout()
  const paddingBottom = useBottomPadding()
  const focusTracker = useArrowKeyFocus(rows, listRef)
  const { data: offlineRootIds } = useQuery({
    ...getRootsQuery(useLibrary()),
    select: selectOfflineRootIds,
  })

  const openItem = useOpenItem()
  const openListedItem = useStableCallback((item) =>
    openItem(item, { items: rows.flatMap((row) => row.items), sourceLabel }),
  )
  const context = useMemo(
    () => ({ openListedItem, focusTracker, offlineRootIds, highlightedItemId }),
    [openListedItem, focusTracker, offlineRootIds, highlightedItemId],
  )
  const renderItem = useCallback(({ item: row }) => renderRow(row), [renderRow])
  const paddingHorizontal = (isFullWidth ? gutter : columnPadding) - ROW_OUTSET

  return (
    <ItemListContext value={context}>
      <FlashList
        ref={listRef}
        testID="item-list"
        data={rows}
        renderItem={renderItem}
        keyExtractor={getRowKey}
        getItemType={getRowType}
        maintainVisibleContentPosition={DISABLED}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ paddingHorizontal, paddingBottom }}
        {...props}
      />
    </ItemListContext>
  )
}
