// One crawl: lists every directory of a root concurrently and saves the listings in batches.
import PQueue from 'p-queue'
import { assertNotAborted } from '../cancellation.js'
import { invalidatesListing } from '../folders/listing-store.js'
import { createListing } from '../folders/listing.js'
import { MAX_PATH_DEPTH } from '../limits.js'
import { joinPath } from '../paths.js'
import { isRootOffline } from '../records.js'
import { Priority } from '../roots/scheduler.js'

// The scheduler limits the requests in flight. This limits the listings held in memory.
const MAX_PENDING_DIRECTORIES = 128
// Small enough that one transaction does not delay playback or browsing noticeably.
const BATCH_ROW_COUNT = 1000

/**
 * @param {object} options
 * @param {object} options.root From the root registry.
 * @param {object} options.listingStore
 * @param {boolean} options.showHidden Whether to descend into hidden directories.
 * @param {number | null} options.resumeFrom Listings cached since this time are not listed again.
 * @param {AbortSignal} options.signal
 * @param {(listing: import('../folders/listing.js').Listing) => void} options.onListing
 * @param {(paths: string[]) => void} options.onListingsChanged
 */
export async function crawlRoot(options) {
  const { root, listingStore, showHidden, resumeFrom, signal, onListing, onListingsChanged } =
    options
  const queue = new PQueue({ concurrency: MAX_PENDING_DIRECTORIES })
  let batch = []
  let batchRowCount = 0
  let firstError = null

  async function saveBatch() {
    assertNotAborted(signal)
    const listings = batch
    batch = []
    batchRowCount = 0
    onListingsChanged(await listingStore.saveListings(root.id, listings))
  }

  /** Resolves to null if this directory cannot be listed but the root is still readable. */
  async function listEntries(path) {
    try {
      return await root.connection.list(path, { priority: Priority.CRAWL, signal })
    } catch (error) {
      if (signal.aborted || isRootOffline(root) || error.code === 'unreachable') throw error
      if (invalidatesListing(error)) {
        onListingsChanged(await listingStore.deleteListings(root.id, path))
      }
      return null
    }
  }

  async function getListing(path, ancestorChecksums) {
    const cached = resumeFrom === null ? null : await listingStore.loadListing(root.id, path)
    if (cached && cached.listedAt >= resumeFrom) return cached

    const entries = await listEntries(path)
    if (!entries) return null
    const listing = createListing(path, entries)
    if (isDistinctive(entries) && ancestorChecksums.includes(listing.checksum)) return null

    batch.push(listing)
    batchRowCount += 1 + entries.length
    return listing
  }

  async function visitDirectory(path, ancestorChecksums) {
    assertNotAborted(signal)
    const listing = await getListing(path, ancestorChecksums)
    if (!listing) return

    const checksums = [...ancestorChecksums, listing.checksum]
    for (const { name, isDir, isHidden } of listing.entries) {
      if (isDir && (showHidden || !isHidden)) enqueueDirectory(joinPath(path, name), checksums)
    }
    if (batchRowCount >= BATCH_ROW_COUNT) await saveBatch()
    onListing(listing)
  }

  function enqueueDirectory(path, ancestorChecksums) {
    if (firstError || ancestorChecksums.length > MAX_PATH_DEPTH) return
    queue.add(() =>
      visitDirectory(path, ancestorChecksums).catch((error) => {
        firstError ??= error
        queue.clear()
      }),
    )
  }

  enqueueDirectory('/', [])
  await queue.onIdle()
  await saveBatch()
  if (firstError) throw firstError
}

// A listing identical to an ancestor's indicates a symlink cycle. The exception is a single entry
// without an inode: a real chain such as "a/a/a" can repeat both name and modifiedAt.
const isDistinctive = (entries) => entries.length > 1 || Boolean(entries[0]?.inode)
