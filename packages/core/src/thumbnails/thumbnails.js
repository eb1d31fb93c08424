// Returns an item's thumbnail from the cache, or generates it on demand.
import { createTaskDeduplicator } from '../cancellation.js'
import { isPermanentError } from '../drivers.js'
import { getDirectoryId } from '../items/item-id.js'
import { Priority } from '../roots/scheduler.js'
import { createTaskQueue } from '../task-queue.js'
import { ALBUM_ART_MAX_DIMENSION, THUMBNAIL_MAX_DIMENSION } from './thumbnail-sizes.js'

// In order of preference.
const COVER_BASE_NAMES = ['cover', 'folder', 'front']
// Jobs beyond the decoder's concurrency keep the link busy while other jobs decode.
const EXTRA_JOB_COUNT = 2
// Queues a typical photo whole, so that photos arrive in sequence and decoding overlaps reading.
const READ_AHEAD_BYTES = 8 * 1024 * 1024

const getCoverRank = ({ name }) =>
  COVER_BASE_NAMES.indexOf(name.toLowerCase().replace(/\.\w+$/, ''))

export function createThumbnails(services) {
  const { db, drivers, itemStore, sources, images, videoFrames, pdfJobs, tags, thumbnailCache } =
    services
  const runDeduplicated = createTaskDeduplicator()
  const enqueueJob = createTaskQueue(drivers.pictures.concurrency + EXTRA_JOB_COUNT)

  async function generateJpeg(item, signal) {
    const options = { priority: Priority.THUMBNAIL, signal }
    // Rejects at once if the root is offline.
    const source = await sources.openListedVersion(item)
    if (item.kind === 'pdf') return pdfJobs.renderFirstPage(item, THUMBNAIL_MAX_DIMENSION, signal)
    if (item.kind === 'video') {
      return videoFrames.extractThumbnail(item, THUMBNAIL_MAX_DIMENSION, signal)
    }

    const maxDimension = getCoverRank(item) >= 0 ? ALBUM_ART_MAX_DIMENSION : THUMBNAIL_MAX_DIMENSION
    return enqueueJob(async () => {
      const bytes = await images.readImage(source, { ...options, readAheadBytes: READ_AHEAD_BYTES })
      // Decoding is cheaper than reading again, so it is not aborted.
      return images.resizeImage(bytes, maxDimension, { priority: options.priority })
    }, options)
  }

  /** A decode error is cached. Any other error is not, so the next request tries again. */
  async function generateThumbnail(item, signal) {
    const jpeg = await generateJpeg(item, signal).catch((error) => {
      if (isPermanentError(error.code)) return null
      throw error
    })
    // With a full disk the thumbnail is still served, uncached.
    await Promise.allSettled([thumbnailCache.saveThumbnail(item, jpeg)])
    return jpeg?.bytes ?? null
  }

  async function findCoverImage({ rootId, parentPath }) {
    const conditions = COVER_BASE_NAMES.map((baseName) => `foldedName LIKE '${baseName}.%'`)
    const rows = await db.query(
      `SELECT directoryId || nameHash AS id FROM items
       WHERE directoryId = ? AND (${conditions.join(' OR ')})`,
      [getDirectoryId(rootId, parentPath)],
    )
    const candidates = await itemStore.findItems(rows.map((row) => row.id))
    return candidates
      .filter((candidate) => candidate?.kind === 'image' && getCoverRank(candidate) >= 0)
      .sort((first, second) => getCoverRank(first) - getCoverRank(second))[0]
  }

  async function getAlbumArt(item, signal) {
    const embeddedArt = await tags.readEmbeddedArt(item, signal)
    if (embeddedArt) return embeddedArt
    const cover = await findCoverImage(item)
    return cover ? getThumbnail(cover.id, signal) : null
  }

  /** @returns {Promise<Uint8Array | null>} A JPEG, or null if the item has no thumbnail. */
  async function getThumbnail(itemId, signal) {
    const item = await itemStore.getItem(itemId)
    if (item.kind === 'other' || item.size === 0) return null

    const cached = await thumbnailCache.findThumbnail(item)
    if (cached) return cached.bytes
    if (item.kind === 'audio') return getAlbumArt(item, signal)
    const key = `${item.id}:${item.modifiedAt}`
    return runDeduplicated(key, (sharedSignal) => generateThumbnail(item, sharedSignal), signal)
  }

  return { getThumbnail }
}
