// Active, failed and finished downloads.
import { useCallback, useMemo, useState } from 'react'
import { View } from 'react-native'
import { BrowseScreen } from '../../components/BrowseScreen.jsx'
import { ConfirmSheet } from '../../components/ConfirmSheet.jsx'
import { QueryStatus } from '../../components/QueryStatus.jsx'
import { StatusMessage } from '../../components/StatusMessage.jsx'
import { TabHeader } from '../../components/TabHeader.jsx'
import { Text } from '../../components/Text.jsx'
import { formatBytes, formatCount, joinDetails } from '../../format.js'
import { useLibrary } from '../../hooks/platform.js'
import { useDownloadsQuery } from '../../hooks/queries.js'
import { ItemList } from '../../lists/ItemList.jsx'
import { ListHeading } from '../../lists/ListHeading.jsx'
import { createHeadingRow, createItemRow } from '../../lists/rows.js'
import { showErrorToast } from '../../toast.js'
import { DownloadCard } from './DownloadCard.jsx'

const isActive = ({ state }) => state !== 'failed' && state !== 'done'

function createGroupRows(heading, downloads) {
  if (downloads.length === 0) return []
  return [
    createHeadingRow(heading),
    ...downloads.map((download) => ({ ...createItemRow(download.item), download })),
  ]
}

function createDownloadRows(downloads) {
  const failed = downloads.filter(({ state }) => state === 'failed')
  const finished = downloads.filter(({ state }) => state === 'done')
  const finishedBytes = finished.reduce((sum, { bytesTotal }) => sum + bytesTotal, 0)
  const detail = joinDetails(formatCount(finished.length, 'file'), formatBytes(finishedBytes))
  return [
    ...createGroupRows({ title: 'Active' }, downloads.filter(isActive)),
    ...createGroupRows({ title: 'Failed' }, failed),
    ...createGroupRows({ title: 'On this device', detail }, finished),
  ]
}

const getConfirmation = ({ state, item, bytesDone }) =>
  state === 'done'
    ? {
        title: `Delete ${item.name}?`,
        message: 'Only the copy on this device is deleted.',
        confirmLabel: 'Delete download',
      }
    : {
        title: `Cancel ${item.name}?`,
        message: `The ${formatBytes(bytesDone)} downloaded so far will be deleted.`,
        confirmLabel: 'Cancel download',
      }

export function DownloadsScreen() {
  const library = useLibrary()
  const query = useDownloadsQuery()
  const [downloadToDelete, setDownloadToDelete] = useState(null)
  const rows = useMemo(() => query.data && createDownloadRows(query.data), [query.data])
  const activeCount = query.data?.filter(isActive).length ?? 0

  const renderRow = useCallback(
    ({ heading, download }) =>
      heading ? (
        <ListHeading {...heading} />
      ) : (
        <DownloadCard download={download} onDelete={() => setDownloadToDelete(download)} />
      ),
    [],
  )

  return (
    <BrowseScreen>
      <TabHeader title="Downloads" badge={activeCount > 0 && <CountBadge count={activeCount} />} />
      {!rows && <QueryStatus query={query} errorTitle="Couldn’t load downloads" />}
      {rows?.length === 0 && (
        <StatusMessage
          icon="download"
          title="No downloads"
          message="Long-press or right-click a file on a share to download it for offline use."
        />
      )}
      {rows?.length > 0 && <ItemList rows={rows} renderRow={renderRow} sourceLabel="Downloads" />}
      {downloadToDelete && (
        <ConfirmSheet
          {...getConfirmation(downloadToDelete)}
          cancelLabel="Keep it"
          onConfirm={() => library.cancelDownload(downloadToDelete.itemId).catch(showErrorToast)}
          onClose={() => setDownloadToDelete(null)}
        />
      )}
    </BrowseScreen>
  )
}

function CountBadge({ count }) {
  return (
    <View
      accessible
      role="status"
      aria-label={`${count} active`}
      className="min-h-6 min-w-6 items-center justify-center rounded-full bg-accent px-1.5"
    >
      <Text variant="caption" weight="semibold" color="white">
        {count}
      </Text>
    </View>
  )
}
