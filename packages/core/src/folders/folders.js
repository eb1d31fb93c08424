// Opens a directory from live listings, falling back to cached ones on timeout or when offline.
import pTimeout from 'p-timeout'
import { markHandled } from '../cancellation.js'
import { LISTING_TIMEOUT_MS } from '../limits.js'
import { parsePath } from '../paths.js'
import { isRootOffline } from '../records.js'
import { createTimeoutError } from '../roots/connect-root.js'
import { Priority } from '../roots/scheduler.js'
import { invalidatesListing } from './listing-store.js'
import { createListing } from './listing.js'
import { createViewBuilder } from './view-builder.js'

/** How long flattening may continue after the first listing. */
export const FLATTEN_TIMEOUT_MS = 3000
export const PARTIAL_SECTION_ITEM_COUNT = 500

export function createFolders(services) {
  const { events, settings, rootRegistry, listingStore, crawler } = services
  const buildView = createViewBuilder(services)

  const parseRequest = ({ rootId, path = '/', exact, pinnedPath }) => ({
    root: rootRegistry.getRoot(rootId),
    path: parsePath(path),
    exact,
    pinnedPath,
  })

  function emitListingsChanged(root, paths) {
    if (paths.length > 0) events.emit({ type: 'listings', rootId: root.id, paths })
  }

  async function cacheListing(root, listing) {
    try {
      emitListingsChanged(root, await listingStore.saveListings(root.id, [listing]))
    } catch (error) {
      // With a full disk, a directory whose entries are already cached can still be opened.
      const cached = await listingStore.loadListing(root.id, listing.path)
      if (cached?.checksum !== listing.checksum) throw error
    }
  }

  const listEntries = async (root, path) =>
    root.connection.list(parsePath(path), { priority: Priority.BROWSING })

  /** Lists `path` and updates the cache, also if the caller has timed out in the meantime. */
  async function refreshListing(root, path, pendingEntries = listEntries(root, path)) {
    try {
      const listing = createListing(path, await pendingEntries)
      await cacheListing(root, listing)
      return listing
    } catch (error) {
      if (invalidatesListing(error) && !isRootOffline(root)) {
        emitListingsChanged(root, await listingStore.deleteListings(root.id, path))
      }
      throw error
    }
  }

  // The timeout covers only the response: caching a large directory can take longer on a phone.
  async function refreshFirstListing(root, path) {
    const pendingEntries = listEntries(root, path)
    const refreshing = markHandled(refreshListing(root, path, pendingEntries))
    await pTimeout(Promise.allSettled([pendingEntries]), {
      milliseconds: LISTING_TIMEOUT_MS,
      fallback() {
        rootRegistry.setStatus(root, 'unreachable')
        markHandled(refreshing.then(() => emitListingsChanged(root, [path])))
        throw createTimeoutError()
      },
    })
    return refreshing
  }

  /** Resolves to the cached listing, or null, if there is no live listing by `deadline`. */
  async function getSubdirectoryListing(root, path, deadline) {
    const loadCachedListing = () => listingStore.loadListing(root.id, path)
    const milliseconds = deadline - Date.now()
    if (milliseconds <= 0) return loadCachedListing()
    return pTimeout(refreshListing(root, path), { milliseconds }).catch(loadCachedListing)
  }

  function buildCachedView(request, entryLimit) {
    const options = { showHidden: settings.getSettings().showHidden, entryLimit }
    return buildView(request, (path) => listingStore.loadListing(request.root.id, path, options))
  }

  async function peekFolder(input) {
    const request = parseRequest(input)
    if (!input.allowPartial) return buildCachedView(request)

    const view = await buildCachedView(request, PARTIAL_SECTION_ITEM_COUNT)
    const isPartial = view?.sections.some(
      ({ items }) => items.length === PARTIAL_SECTION_ITEM_COUNT,
    )
    if (!isPartial) return view
    // The limit selects the first entries by name, so any other order needs all of them.
    const isNameOrder = view.pref.sortKey === 'name' && view.pref.sortDir === 'asc'
    return isNameOrder ? { ...view, isPartial } : buildCachedView(request)
  }

  async function openFolder(input) {
    const request = parseRequest(input)
    const { root } = request

    let firstListing
    try {
      firstListing = await refreshFirstListing(root, request.path)
    } catch (error) {
      const cachedView = isRootOffline(root) ? await peekFolder(input) : null
      if (!cachedView) throw error
      return cachedView
    }

    const deadline = Date.now() + FLATTEN_TIMEOUT_MS
    const view = await buildView(request, async (path) =>
      path === request.path ? firstListing : getSubdirectoryListing(root, path, deadline),
    )
    crawler.requestAutomaticCrawl(root.id)
    return view
  }

  return { openFolder, peekFolder }
}
