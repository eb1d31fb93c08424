// Copies one file from its root to the device. The result never mixes two versions of the file.
import { assertNotAborted, rejectOnAbort } from '../cancellation.js'
import { isSameVersion } from '../items/item-store.js'
import { createFileChangedError } from '../roots/connection.js'
import { Priority } from '../roots/scheduler.js'
import { streamRange } from '../stream/read-ahead.js'
import { getDownloadFileName } from './download-store.js'

export function createFileTransfer({ drivers: { files }, rootRegistry, itemStore, downloadStore }) {
  /** Returns the offset to resume from. If the source has changed, empties the partial file. */
  async function preparePartialFile(itemId, version) {
    const fileName = getDownloadFileName(itemId)
    const { bytesTotal, sourceModifiedAt } = await downloadStore.findDownload(itemId)
    const partialSize = await files.getFileSize(fileName)
    const canResume =
      partialSize !== null &&
      partialSize <= version.size &&
      isSameVersion(version, { size: bytesTotal, modifiedAt: sourceModifiedAt })
    if (canResume) return partialSize

    // Truncate first. In the other order, a crash would label the old bytes as the new version.
    await files.writeFile(fileName, new Uint8Array(0))
    await downloadStore.updateDownload(itemId, {
      bytesTotal: version.size,
      sourceModifiedAt: version.modifiedAt,
    })
    return 0
  }

  async function copyCurrentVersion(itemId, { signal, onProgress }) {
    const options = { priority: Priority.DOWNLOAD, signal }
    const listedItem = await itemStore.getItem(itemId)
    const { connection } = rootRegistry.getRoot(listedItem.rootId)
    // Pause and cancel wait for this function, so it must not wait for an unresponsive server.
    const statFile = () => rejectOnAbort(connection.stat(listedItem.path, options), signal)

    const item = await itemStore.updateItemVersion(listedItem, await statFile())
    assertNotAborted(signal)
    const start = await preparePartialFile(itemId, item)
    const reader = await rejectOnAbort(connection.openFile(item), signal)
    const chunks = streamRange(reader, { ...options, start, end: item.size })
    while (true) {
      const { value: chunk, done } = await rejectOnAbort(chunks.next(), signal)
      if (done) break
      await files.appendFile(getDownloadFileName(itemId), chunk)
      onProgress()
    }
    if (!isSameVersion(item, await statFile())) throw createFileChangedError()
  }

  /** @param {{ signal: AbortSignal, onProgress: () => void }} options */
  return async function transferFile(itemId, options) {
    try {
      await copyCurrentVersion(itemId, options)
    } catch (error) {
      if (error.code !== 'changed') throw error
      await copyCurrentVersion(itemId, options)
    }
  }
}
