// The rows and files of downloads.
import { updateRows } from '../storage/database.js'

const LOCAL_IO_LIMITS = { maxReadBytes: 512 * 1024, maxConcurrentReads: 2 }

/** Derived from the id only, so that no name from a server becomes part of a local path. */
export const getDownloadFileName = (itemId) => `downloads/${itemId}`

export function createDownloadStore({ db, drivers: { files } }) {
  async function findDownload(itemId) {
    const [row] = await db.query('SELECT * FROM downloads WHERE itemId = ?', [String(itemId)])
    return row ?? null
  }

  const updateDownload = (itemId, changes) => updateRows(db.query, 'downloads', { itemId }, changes)

  /** Resolves to null unless the download is done and its file is complete. */
  async function openCompletedDownload(itemId) {
    const download = await findDownload(itemId)
    if (download?.state !== 'done') return null
    const fileName = getDownloadFileName(itemId)
    if ((await files.getFileSize(fileName)) !== download.bytesTotal) return null

    const readRange = (offset, length) => files.readRange(fileName, offset, length)
    return {
      size: download.bytesTotal,
      modifiedAt: download.sourceModifiedAt,
      reader: { ioLimits: LOCAL_IO_LIMITS, readRange },
    }
  }

  return { findDownload, updateDownload, openCompletedDownload }
}
