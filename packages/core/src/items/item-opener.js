// Opens an item for a viewer: checks the file, records history, and returns URLs and progress.
import { PleatError } from '../drivers.js'
import { Priority } from '../roots/scheduler.js'

export function createItemOpener({ urls, itemStore, mediaStreams, history, pdfLayouts }) {
  /** @returns {Promise<import('../records.js').OpenedItem>} */
  async function openItem(itemId) {
    mediaStreams.clearReadError(itemId, Priority.PLAYBACK)
    const { item } = await mediaStreams.reopenSource(itemId, { priority: Priority.PLAYBACK })
    if (item.isDir) throw new PleatError('invalid', 'This is a folder, not a file.')
    if (item.size === 0 && item.kind !== 'other') {
      throw new PleatError('bad-file', 'This file is empty.')
    }

    // Streaming needs no disk space, so a full disk costs only the history entry.
    await history.recordOpening(item).catch((error) => {
      if (error.code !== 'disk-full') throw error
    })
    return {
      ...urls.getMediaUrls(item),
      ...(await history.loadProgress(itemId)),
      size: item.size,
      layout: await pdfLayouts.loadPdfLayout(itemId),
    }
  }

  /** An unknown id gets URLs too, which respond with 404, so one removed file cannot fail a queue. */
  async function getMediaUrls(itemIds) {
    const items = await itemStore.findItems(itemIds)
    return itemIds.map((id, index) => urls.getMediaUrls(items[index] ?? { id, name: '' }))
  }

  const getReadError = async (itemId) => mediaStreams.getReadError(itemId, Priority.PLAYBACK)

  return { openItem, getMediaUrls, getReadError }
}
