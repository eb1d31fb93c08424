// The download queue and its states: queued → running → done, paused or failed.
import { markHandled } from '../cancellation.js'
import { PleatError } from '../drivers.js'
import { throttleCalls } from '../events.js'
import { writeUserData } from '../items/snapshots.js'
import { replaceRow } from '../storage/database.js'
import { createTaskQueue } from '../task-queue.js'
import { getDownloadFileName } from './download-store.js'
import { createFileTransfer } from './transfer.js'

const MAX_CONCURRENT_TRANSFERS = 2
const PROGRESS_INTERVAL_MS = 250

export function createDownloads(services) {
  const { db, drivers, events, rootRegistry, itemStore, annotations, downloadStore, mediaStreams } =
    services
  const { files } = drivers
  const transferFile = createFileTransfer(services)
  const enqueueTransfer = createTaskQueue(MAX_CONCURRENT_TRANSFERS)
  // User commands run one at a time, so that a double tap cannot start two writers on one file.
  const enqueueCommand = createTaskQueue(1)
  /** Queued and running transfers by item id. `completion` is set once the transfer runs. */
  const transfers = new Map()

  const onProgress = throttleCalls(() => events.emit({ type: 'downloads' }), PROGRESS_INTERVAL_MS)

  function emitState(itemId, downloadState) {
    events.emit({ type: 'item', itemId, patch: { downloadState } })
    events.emit({ type: 'downloads' })
  }

  // States that could not be saved because the disk is full. They override the stored ones.
  const unsavedStates = new Map()

  async function setState(itemId, state, error) {
    const changes = { state, error: error?.message ?? null, errorCode: error?.code ?? null }
    try {
      await downloadStore.updateDownload(itemId, changes)
      unsavedStates.delete(itemId)
    } catch (saveError) {
      if (saveError.code !== 'disk-full') throw saveError
      unsavedStates.set(itemId, changes)
    }
    emitState(itemId, state)
  }

  async function runTransfer(itemId, signal) {
    let failure = null
    try {
      await setState(itemId, 'running')
      await transferFile(itemId, { signal, onProgress })
    } catch (error) {
      failure = error
    }
    // The command that aborted the transfer sets its next state.
    if (signal.aborted) return
    transfers.delete(itemId)
    mediaStreams.discardSources()
    await setState(itemId, failure ? 'failed' : 'done', failure)
  }

  async function queueTransfer(itemId) {
    await setState(itemId, 'queued')
    const transfer = { controller: new AbortController(), completion: null }
    const { signal } = transfer.controller
    transfers.set(itemId, transfer)

    function startTransfer() {
      transfer.completion = runTransfer(itemId, signal)
      return transfer.completion
    }
    markHandled(enqueueTransfer(startTransfer, { signal }))
  }

  /** Resolves once the transfer no longer writes to its file. */
  async function stopTransfer(itemId) {
    const transfer = transfers.get(itemId)
    transfers.delete(itemId)
    transfer?.controller.abort()
    await transfer?.completion
  }

  async function startDownload(itemId) {
    if (await downloadStore.findDownload(itemId)) return resumeDownload(itemId)

    const item = await itemStore.getItem(itemId)
    if (item.isDir) throw new PleatError('invalid', 'Only files can be downloaded.')
    if (rootRegistry.getRoot(item.rootId).kind !== 'smb') {
      throw new PleatError('invalid', 'This file is already on this device.')
    }
    const row = {
      itemId,
      state: 'queued',
      bytesTotal: item.size,
      sourceModifiedAt: item.modifiedAt,
    }
    await writeUserData(db, item, (query) => replaceRow(query, 'downloads', row))
    await queueTransfer(itemId)
  }

  async function pauseDownload(itemId) {
    if (!transfers.has(itemId)) return
    await stopTransfer(itemId)
    await setState(itemId, 'paused')
  }

  async function resumeDownload(itemId) {
    if (!(await downloadStore.findDownload(itemId))) {
      throw new PleatError('not-found', 'This download no longer exists.')
    }
    if (transfers.has(itemId) || (await downloadStore.openCompletedDownload(itemId))) return
    await queueTransfer(itemId)
  }

  async function cancelDownload(itemId) {
    if (!(await downloadStore.findDownload(itemId))) return
    await stopTransfer(itemId)
    await files.removeFile(getDownloadFileName(itemId))
    await db.query('DELETE FROM downloads WHERE itemId = ?', [itemId])
    mediaStreams.discardSources()
    emitState(itemId, null)
  }

  /** An incomplete download cannot continue without its root, so it is never kept. */
  async function cancelRootDownloads(rootId, { keepCompleted }) {
    const rows = await db.query(
      'SELECT itemId, state FROM downloads JOIN item_snapshots ON id = itemId WHERE rootId = ?',
      [rootId],
    )
    for (const { itemId, state } of rows) {
      if (!keepCompleted || state !== 'done') await cancelDownload(itemId)
    }
  }

  /** @returns {Promise<import('../records.js').Download[]>} Oldest first. */
  async function listDownloads() {
    const rows = await db.query(
      'SELECT itemId, state, bytesTotal, error, errorCode FROM downloads ORDER BY sequence',
    )
    return Promise.all((await annotations.attachItems(rows)).map(createDownloadRecord))
  }

  async function createDownloadRecord(row) {
    const fileName = getDownloadFileName(row.itemId)
    const bytesDone = row.state === 'done' ? row.bytesTotal : await files.getFileSize(fileName)
    return {
      ...row,
      ...unsavedStates.get(row.itemId),
      bytesDone: bytesDone ?? 0,
      localPath: files.resolvePath(fileName),
    }
  }

  async function resumeInterruptedDownloads() {
    const rows = await db.query(
      `SELECT itemId FROM downloads WHERE state IN ('queued', 'running') ORDER BY sequence`,
    )
    for (const { itemId } of rows) await queueTransfer(itemId)
  }

  const stopAllTransfers = () => Promise.all([...transfers.keys()].map(stopTransfer))

  const serializeCommand =
    (command) =>
    (...args) =>
      enqueueCommand(() => command(...args))

  return {
    listDownloads,
    resumeInterruptedDownloads,
    startDownload: serializeCommand(startDownload),
    pauseDownload: serializeCommand(pauseDownload),
    resumeDownload: serializeCommand(resumeDownload),
    cancelDownload: serializeCommand(cancelDownload),
    cancelRootDownloads: serializeCommand(cancelRootDownloads),
    close: serializeCommand(stopAllTransfers),
  }
}
