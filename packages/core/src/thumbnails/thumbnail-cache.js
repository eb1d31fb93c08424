// Stores thumbnails as files, and evicts the least recently used above `thumbCacheMaxMB`.
import { markHandled } from '../cancellation.js'
import { replaceRow, updateRows } from '../storage/database.js'
import { createTaskQueue } from '../task-queue.js'

const BYTES_PER_MB = 1_000_000
const EVICTION_BATCH_SIZE = 32

export const getThumbnailFileName = (itemId) => `thumbnails/${itemId}.jpg`

export function createThumbnailCache({ db, drivers: { files }, settings, rootRegistry }) {
  // Writes are serialized to keep files, rows and `totalBytes` consistent. A row is inserted before
  // its file and deleted after it, so an interruption never leaves a file that no row references.
  const enqueueWrite = createTaskQueue(1)
  let totalBytes = null
  let lastUsedAt = 0

  /** Strictly increasing, so that two uses within one millisecond keep their order. */
  function getNextUsedAt() {
    lastUsedAt = Math.max(Date.now(), lastUsedAt + 1)
    return lastUsedAt
  }

  async function loadTotalBytes() {
    if (totalBytes !== null) return totalBytes
    const [row] = await db.query('SELECT total(byteCount) AS byteCount FROM thumbnails')
    totalBytes = row.byteCount
    return totalBytes
  }

  /**
   * @returns {Promise<{ bytes: Uint8Array | null } | null>} Null on a cache miss. `bytes` is null
   *   if this version of the file is known to be undecodable.
   */
  async function findThumbnail({ id: itemId, modifiedAt, size }) {
    const [row] = await db.query(
      'SELECT byteCount FROM thumbnails WHERE itemId = ? AND sourceModifiedAt = ? AND sourceSize = ?',
      [itemId, modifiedAt, size],
    )
    if (!row) return null
    if (row.byteCount === 0) return { bytes: null }

    // The OS may have purged the file.
    const fileName = getThumbnailFileName(itemId)
    const bytes = await files.readRange(fileName, 0, row.byteCount).catch(() => null)
    if (bytes?.length !== row.byteCount) return null
    markHandled(updateRows(db.query, 'thumbnails', { itemId }, { usedAt: getNextUsedAt() }))
    return { bytes }
  }

  /** @param {import('../drivers.js').Jpeg | null} jpeg Null records an undecodable file. */
  async function saveThumbnail(item, jpeg) {
    if (!rootRegistry.findRoot(item.rootId)) return
    const { bytes = [], width = 0, height = 0 } = jpeg ?? {}
    await deleteThumbnails('itemId = ?', [item.id])
    await replaceRow(db.query, 'thumbnails', {
      itemId: item.id,
      rootId: item.rootId,
      sourceModifiedAt: item.modifiedAt,
      sourceSize: item.size,
      width,
      height,
      byteCount: bytes.length,
      usedAt: getNextUsedAt(),
    })
    totalBytes += bytes.length
    if (jpeg) await files.writeFile(getThumbnailFileName(item.id), bytes)
    await evictThumbnails()
  }

  async function deleteThumbnails(condition, params) {
    await loadTotalBytes()
    const rows = await db.query(
      `SELECT itemId, byteCount FROM thumbnails WHERE ${condition}`,
      params,
    )
    if (rows.length === 0) return
    for (const { itemId } of rows) await files.removeFile(getThumbnailFileName(itemId))
    await db.query(`DELETE FROM thumbnails WHERE ${condition}`, params)
    for (const { byteCount } of rows) totalBytes -= byteCount
  }

  async function evictThumbnails() {
    const maxBytes = settings.getSettings().thumbCacheMaxMB * BYTES_PER_MB
    while ((await loadTotalBytes()) > maxBytes) {
      const oldestRows = await db.query(
        `SELECT itemId FROM thumbnails WHERE byteCount > 0
         ORDER BY usedAt LIMIT ${EVICTION_BATCH_SIZE}`,
      )
      for (const { itemId } of oldestRows) {
        if (totalBytes > maxBytes) await deleteThumbnails('itemId = ?', [itemId])
      }
    }
  }

  return {
    findThumbnail,
    saveThumbnail: (item, jpeg) => enqueueWrite(() => saveThumbnail(item, jpeg)),
    evictThumbnails: () => enqueueWrite(evictThumbnails),
    getTotalBytes: () => enqueueWrite(loadTotalBytes),
    deleteAllThumbnails: () => enqueueWrite(() => deleteThumbnails('TRUE', [])),
    deleteRootThumbnails: (rootId) => enqueueWrite(() => deleteThumbnails('rootId = ?', [rootId])),
  }
}
