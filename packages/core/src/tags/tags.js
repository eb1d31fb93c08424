// Reads audio tags on demand, and caches them together with the embedded art.
import { createTaskDeduplicator } from '../cancellation.js'
import { isPermanentError, PleatError } from '../drivers.js'
import { getFileType } from '../items/file-types.js'
import { getDirectoryId } from '../items/item-id.js'
import { Priority } from '../roots/scheduler.js'
import { replaceRow } from '../storage/database.js'
import { createTaskQueue } from '../task-queue.js'
import { ALBUM_ART_MAX_DIMENSION } from '../thumbnails/thumbnail-sizes.js'
import { parseTags } from './parse-tags.js'
import { createTag } from './tag-record.js'

const MAX_CONCURRENT_READS = 16
// Half of the slots stay free for the visible rows.
const MAX_CONCURRENT_BULK_READS = MAX_CONCURRENT_READS / 2

const SELECT_UNTAGGED_FILES = `
  SELECT directoryId || nameHash AS id, name FROM items
  WHERE directoryId IN (SELECT value FROM json_each(?)) AND NOT isDir AND NOT EXISTS (
    SELECT 1 FROM audio_tags WHERE itemId = directoryId || nameHash AND sourceModifiedAt = modifiedAt
  )`

export function createTags(services) {
  const { db, drivers, events, rootRegistry, annotations, sources, images, thumbnailCache } =
    services
  const runDeduplicated = createTaskDeduplicator()
  const enqueueRead = createTaskQueue(MAX_CONCURRENT_READS)
  let requestCount = 0
  let bulkReadController = null

  async function cacheArt(item, artBytes) {
    const options = { priority: Priority.THUMBNAIL }
    try {
      const jpeg = await images.resizeImage(artBytes, ALBUM_ART_MAX_DIMENSION, options)
      await thumbnailCache.saveThumbnail(item, jpeg)
      return jpeg.bytes
    } catch (error) {
      if (isPermanentError(error.code)) return null
      throw error
    }
  }

  async function parseAndCacheTags(item, signal) {
    const source = await sources.openListedVersion(item)
    const options = { priority: Priority.THUMBNAIL, signal }
    const { artBytes, ...fields } = await parseTags(source, options)
    const art = artBytes && (await cacheArt(item, artBytes))

    const { id: itemId, rootId, modifiedAt: sourceModifiedAt } = item
    const row = { itemId, rootId, sourceModifiedAt, ...fields, hasArt: Boolean(art) }
    if (rootRegistry.findRoot(rootId)) await replaceRow(db.query, 'audio_tags', row)

    const tag = createTag(row, drivers.files)
    const { durationMs = tag.durationMs } = await annotations.getAnnotatedItem(itemId)
    events.emit({ type: 'item', itemId, patch: { tag, durationMs } })
    return { tag, art }
  }

  // The newest request runs first: after scrolling, the older ones are for rows no longer visible.
  function readFromFile(item, signal) {
    requestCount += 1
    const priority = -requestCount
    const enqueueTask = (sharedSignal) =>
      enqueueRead(() => parseAndCacheTags(item, sharedSignal), { priority, signal: sharedSignal })
    return runDeduplicated(`${item.id}:${item.modifiedAt}`, enqueueTask, signal)
  }

  async function readTag(itemId) {
    const item = await annotations.getAnnotatedItem(itemId)
    if (item.kind !== 'audio') throw new PleatError('invalid', 'This is not an audio file.')
    const tag = item.tag ?? (await readFromFile(item)).tag
    return { ...tag, durationMs: item.durationMs ?? tag.durationMs }
  }

  /** @returns {Promise<Uint8Array | null>} A JPEG. The file is not read if it is known to have none. */
  async function readEmbeddedArt(item, signal) {
    const [{ tag }] = await annotations.annotateItems([item])
    return tag && !tag.artPath ? null : (await readFromFile(item, signal)).art
  }

  /** Reads the missing tags of whole directories, for sorting. Resolves to the number read. */
  async function readFolderTags({ rootId, paths }) {
    bulkReadController?.abort()
    bulkReadController = new AbortController()
    const { signal } = bulkReadController

    const directoryIds = paths.map((path) => getDirectoryId(rootId, path))
    const rows = await db.query(SELECT_UNTAGGED_FILES, [JSON.stringify(directoryIds)])
    const enqueueBulkRead = createTaskQueue(MAX_CONCURRENT_BULK_READS)
    const results = await Promise.allSettled(
      rows
        .filter(({ name }) => getFileType(name).kind === 'audio')
        .map(({ id }) => enqueueBulkRead(() => readTag(id), { signal })),
    )
    return results.filter(({ status }) => status === 'fulfilled').length
  }

  return { readTag, readEmbeddedArt, readFolderTags }
}
