// A view's items as a grid, a list or a music list.
import { useMemo } from 'react'
import { StatusMessage } from '../../components/StatusMessage.jsx'
import { formatDate, formatItemSize, joinDetails } from '../../format.js'
import { usePageLayout } from '../../hooks/use-page-layout.js'
import { useRefreshControl } from '../../hooks/use-refresh-control.jsx'
import { ItemList } from '../../lists/ItemList.jsx'
import { ItemRow } from '../../lists/ItemRow.jsx'
import { findRowIndex } from '../../lists/rows.js'
import { AlbumHeader } from './AlbumHeader.jsx'
import { getColumnCount, GridRow } from './GridRow.jsx'
import { SectionHeading } from './SectionHeading.jsx'
import { TrackRow } from './TrackRow.jsx'
import { useViewTags } from './use-view-tags.js'
import { createViewRows } from './view.js'

function renderRow({ type, heading, items, columnCount }) {
  const [item] = items
  if (type === 'heading') return <SectionHeading {...heading} />
  if (type === 'grid') return <GridRow items={items} columnCount={columnCount} />
  if (type === 'music') return <TrackRow item={item} />
  return (
    <ItemRow item={item} details={joinDetails(formatItemSize(item), formatDate(item.modifiedAt))} />
  )
}

export function FolderList({ view, title, isOffline, highlightedItemId, onRefresh, onTagsRead }) {
  const { width, gutter } = usePageLayout()
  const { viewMode, sortKey, sortDir } = view.pref
  const columnCount = viewMode === 'grid' ? getColumnCount(width - 2 * gutter) : 1
  const rows = useMemo(() => createViewRows(view, columnCount), [view, columnCount])
  const highlightedIndex = useMemo(
    () => (highlightedItemId ? findRowIndex(rows, highlightedItemId) : -1),
    [rows, highlightedItemId],
  )
  const refreshControl = useRefreshControl(onRefresh)
  useViewTags(view, { isOffline, onTagsRead })

  if (rows.length === 0) {
    return (
      <StatusMessage
        icon="folder"
        title="This folder is empty"
        message="Files that you add to it show up here."
        action={{ label: 'Check again', variant: 'outline', onPress: onRefresh }}
      />
    )
  }
  return (
    <ItemList
      // A new layout or order starts at the top.
      key={`${viewMode} ${sortKey} ${sortDir}`}
      rows={rows}
      renderRow={renderRow}
      sourceLabel={title}
      isFullWidth
      highlightedItemId={highlightedItemId}
      initialScrollIndex={highlightedIndex > 1 ? highlightedIndex - 1 : undefined}
      refreshControl={refreshControl}
      ListHeaderComponent={viewMode === 'music' ? <AlbumHeader view={view} title={title} /> : null}
    />
  )
}
