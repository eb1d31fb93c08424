// Selects where an item's bytes come from: a completed download, or its root.
import pTimeout from 'p-timeout'
import { isSameVersion } from '../items/item-store.js'
import { isRootOffline } from '../records.js'

// How long opening a downloaded file waits to learn whether the share has a newer version.
const VERSION_CHECK_TIMEOUT_MS = 1000

/**
 * @typedef {import('../roots/connection.js').FileReader & {
 *   item: import('../records.js').Item, cacheKey: string }} Source
 *   `item` has the size and modifiedAt of the bytes that the reader returns.
 */

export function createSources({ rootRegistry, itemStore, downloadStore }) {
  function createSource(item, reader, location) {
    const cacheKey = [location, item.id, item.size, item.modifiedAt].join(':')
    return { ...reader, item, cacheKey }
  }

  async function openRootSource(item) {
    const { connection, share, basePath } = rootRegistry.getRoot(item.rootId)
    return createSource(item, await connection.openFile(item), share + basePath)
  }

  const openDownloadSource = (item, { reader, size, modifiedAt }) =>
    createSource({ ...item, size, modifiedAt }, reader, 'download')

  const statItem = (item, options) =>
    rootRegistry.getRoot(item.rootId).connection.stat(item.path, options)

  /** Resolves to null if the root is removed or offline, or no longer has the file. */
  async function tryStatItem(item, options) {
    const root = rootRegistry.findRoot(item.rootId)
    if (!root || isRootOffline(root)) return null
    const timeout = { milliseconds: VERSION_CHECK_TIMEOUT_MS }
    return pTimeout(statItem(item, options), timeout).catch(() => null)
  }

  /**
   * Opens the file's current version, at the cost of a `stat` request.
   *
   * @param {import('../roots/connection.js').RequestOptions} options
   * @returns {Promise<Source>}
   */
  async function openCurrentVersion(itemId, options) {
    const item = await itemStore.getItem(itemId)
    const download = await downloadStore.openCompletedDownload(itemId)
    const entry = await (download ? tryStatItem(item, options) : statItem(item, options))
    if (download && (!entry || isSameVersion(entry, download))) {
      return openDownloadSource(item, download)
    }
    return openRootSource(await itemStore.updateItemVersion(item, entry))
  }

  /**
   * Opens the version in the cached listing, without a `stat` request. For thumbnails and tags.
   *
   * @returns {Promise<Source>}
   */
  async function openListedVersion(item) {
    const download = await downloadStore.openCompletedDownload(item.id)
    if (download && isSameVersion(item, download)) return openDownloadSource(item, download)
    // Waiting for a connect timeout would block the requests for cached thumbnails behind this one.
    rootRegistry.assertOnline(item.rootId)
    return openRootSource(item)
  }

  return { openCurrentVersion, openListedVersion }
}
