// The recently opened files, newest first and grouped by day.
import { useIsFocused } from '@react-navigation/native'
import { useQuery } from '@tanstack/react-query'
import { useMemo, useState } from 'react'
import { BrowseScreen } from '../components/BrowseScreen.jsx'
import { ConfirmSheet } from '../components/ConfirmSheet.jsx'
import { QueryStatus } from '../components/QueryStatus.jsx'
import { StatusMessage } from '../components/StatusMessage.jsx'
import { TabHeader } from '../components/TabHeader.jsx'
import { TextButton } from '../components/TextButton.jsx'
import { formatCount, formatDay, formatTime, joinDetails } from '../format.js'
import { useLibrary } from '../hooks/platform.js'
import { useItemLocation } from '../hooks/use-item-location.js'
import { usePageLayout } from '../hooks/use-page-layout.js'
import { ItemList } from '../lists/ItemList.jsx'
import { ItemRow } from '../lists/ItemRow.jsx'
import { ListHeading } from '../lists/ListHeading.jsx'
import { ListToolbar } from '../lists/ListToolbar.jsx'
import { createHeadingRow, createItemRow } from '../lists/rows.js'
import { getResumeProgress } from '../progress.js'
import { showErrorToast } from '../toast.js'

function createHistoryRows(items) {
  const days = items.map((item) => formatDay(item.openedAt))
  return items.flatMap((item, index) =>
    days[index] === days[index - 1]
      ? [createItemRow(item)]
      : [createHeadingRow({ title: days[index] }), createItemRow(item)],
  )
}

const renderRow = ({ heading, items: [item] }) =>
  heading ? <ListHeading {...heading} /> : <HistoryRow item={item} />

export function HistoryScreen() {
  return (
    <BrowseScreen>
      <TabHeader title="History" />
      <HistoryList />
    </BrowseScreen>
  )
}

function HistoryList() {
  const library = useLibrary()
  const { columnPadding } = usePageLayout()
  const [isConfirming, setIsConfirming] = useState(false)
  const query = useQuery({
    queryKey: ['history'],
    queryFn: () => library.listHistory(),
    enabled: useIsFocused(),
  })
  const rows = useMemo(() => query.data && createHistoryRows(query.data), [query.data])

  if (!rows) return <QueryStatus query={query} errorTitle="Couldn’t load history" />
  if (rows.length === 0) {
    return (
      <StatusMessage
        icon="clock"
        title="Nothing opened yet"
        message="Files that you open are listed here, so you can pick up where you left off."
      />
    )
  }
  return (
    <>
      <ListToolbar
        summary={formatCount(query.data.length, 'item')}
        paddingHorizontal={columnPadding}
      >
        <TextButton label="Clear" onPress={() => setIsConfirming(true)} />
      </ListToolbar>
      <ItemList rows={rows} renderRow={renderRow} sourceLabel="History" />
      <ConfirmSheet
        isVisible={isConfirming}
        title="Clear history?"
        message="Pleat also forgets where you stopped in videos, tracks and PDFs."
        confirmLabel="Clear history"
        onConfirm={() => library.clearHistory().catch(showErrorToast)}
        onClose={() => setIsConfirming(false)}
      />
    </>
  )
}

function HistoryRow({ item }) {
  const details = joinDetails(getResumeProgress(item)?.label, useItemLocation(item))
  return (
    <ItemRow item={item} details={details} isLocation trailingText={formatTime(item.openedAt)} />
  )
}
