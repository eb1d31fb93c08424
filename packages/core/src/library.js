// The library: core's public interface. Every method except `subscribe` is async, takes and returns
// JSON (see records.js), and rejects with a PleatError. File contents travel only by proxy URL.
import { PleatError } from './drivers.js'
import { createServices } from './services.js'

/** @typedef {Awaited<ReturnType<typeof createLibrary>>} Library */

/**
 * @param {import('./drivers.js').Drivers} drivers
 * @param {{ isHandheld?: boolean }} [options] Selects the first launch's default settings.
 */
export async function createLibrary(drivers, { isHandheld = false } = {}) {
  const services = await createServices(drivers, { isHandheld })
  const { roots, rootRegistry, folders, crawler, itemOpener, history, favorites } = services
  const { downloads, tags, subtitles, pdfJobs, thumbnailCache, settings } = services
  await downloads.resumeInterruptedDownloads()

  async function updateSettings(patch) {
    const previous = settings.getSettings()
    const current = await settings.updateSettings(patch)
    if (current.thumbCacheMaxMB < previous.thumbCacheMaxMB) await thumbnailCache.evictThumbnails()
    if (current.showHidden && !previous.showHidden) {
      // Earlier crawls skipped hidden directories.
      for (const root of rootRegistry.getAllRoots()) await crawler.expireCrawl(root.id)
    }
    return current
  }

  async function closeServices() {
    crawler.close()
    pdfJobs.close()
    await downloads.close()
    rootRegistry.close()
    await services.proxy.close()
    await services.db.close()
  }
  let closing = null

  const methods = {
    /**
     * `({ kind: 'local', localUri, displayName })` or `({ kind: 'smb', host, port, share, basePath,
     * username, password, displayName })` → Root. Lists the root first; saves nothing on failure.
     */
    addRoot: roots.addRoot,
    /** `()` → Root[] */
    listRoots: roots.listRoots,
    /** `()` → Root[]. Updates each status without authenticating. */
    probeRoots: roots.probeRoots,
    cancelRootTests: roots.cancelRootTests,
    /** `(rootId, patch)` → Root. Any change other than `displayName` is tested before it is saved. */
    updateRoot: roots.updateRoot,
    /** `(rootId, { keepDownloads })` */
    removeRoot: roots.removeRoot,

    /**
     * `({ rootId, path, exact })` → View. `exact` disables flattening. If the root is offline or
     * times out, the view is the cached one and its `status` says why.
     */
    openFolder: folders.openFolder,
    /**
     * `({ rootId, path, exact, pinnedPath, allowPartial })` → View or null, from cached listings
     * only. Flattening does not descend below `pinnedPath`. With `allowPartial`, a large directory
     * returns sooner, with only its first items.
     */
    peekFolder: folders.peekFolder,
    /** `({ rootId, path, viewMode, sortKey, sortDir })` → FolderPref. Omitted values are kept. */
    setFolderPref: services.folderPrefs.setFolderPref,

    /** `(rootId)`. Starts a crawl, or joins the running one, and resolves when it ends. */
    indexRoot: crawler.indexRoot,
    /** `({ isForeground, isMetered })`. Automatic crawls wait for the foreground and Wi-Fi. */
    setDeviceState: crawler.setDeviceState,
    /** `({ query, includePaths, rootId })` → Item[]. Files only. */
    search: services.search,

    /** `(itemId)` → Item */
    getItem: services.annotations.getAnnotatedItem,
    /** `(itemId)` → OpenedItem. Adds a history entry. */
    openItem: itemOpener.openItem,
    /** `(itemIds)` → MediaUrls[], without network I/O or history entries. */
    getMediaUrls: itemOpener.getMediaUrls,
    /** `(itemId)` → `{ code, message }` of the latest failed read since `openItem`, or null. */
    getReadError: itemOpener.getReadError,
    /** `(url)` → whether it is the `url` of an item in this library. */
    isMediaUrl: async (url) => services.urls.isMediaUrl(url),
    /** `(itemId, { positionMs, durationMs })` or `(itemId, { page, pageCount })` */
    saveProgress: history.saveProgress,
    /** `(itemId, patch)`, where `patch` is part of a PdfLayout. */
    setPdfLayout: services.pdfLayouts.setPdfLayout,
    /** `(itemId)` → AudioTag */
    readTag: tags.readTag,
    /** `({ rootId, paths })` → the number of tags read. Cancels the previous call. */
    readFolderTags: tags.readFolderTags,
    /** `(videoItemId)` → SidecarSubtitle[] */
    listSubtitles: subtitles.listSubtitles,
    /** `(subtitleItemId)` → Cue[] */
    readSubtitles: subtitles.readSubtitles,

    /** `(itemId, isFavorite)` */
    setFavorite: favorites.setFavorite,
    /** `(itemId, stars)`, where `stars` is 1 to 5, or null to delete the rating. */
    setRating: favorites.setRating,
    /** `({ sortKey: 'added' | 'rating' | 'name', sortDir })` → Item[]. Newest first by default. */
    listFavorites: favorites.listFavorites,
    /** `()` → HistoryItem[], newest first. */
    listHistory: history.listHistory,
    /** `()` → the HistoryItem[] that were left unfinished, newest first. */
    listResumable: history.listResumable,
    /** `()`. Also deletes the resume positions. */
    clearHistory: history.clearHistory,

    /** `(itemId)`. Resolves once the download is queued. */
    startDownload: downloads.startDownload,
    /** `(itemId)` */
    pauseDownload: downloads.pauseDownload,
    /** `(itemId)` */
    resumeDownload: downloads.resumeDownload,
    /** `(itemId)`. Deletes the partial or completed file. */
    cancelDownload: downloads.cancelDownload,
    /** `()` → Download[] */
    listDownloads: downloads.listDownloads,

    /** `()` → PdfThumbnailJob or null. Call after a 'pdf-thumbnail-requested' event. */
    takePdfThumbnailJob: pdfJobs.takeJob,
    /** `(itemId, { isPermanent })`. A permanent failure is cached until the file changes. */
    failPdfThumbnailJob: pdfJobs.failJob,
    /** `()` → bytes */
    getThumbnailCacheSize: thumbnailCache.getTotalBytes,
    /** `()` */
    clearThumbnailCache: thumbnailCache.deleteAllThumbnails,

    /** `()` → Settings */
    getSettings: async () => settings.getSettings(),
    /** `(patch)` → Settings */
    updateSettings,
    /** `()`. Running downloads resume on the next launch. */
    close: () => (closing ??= closeServices()),
  }
  for (const [name, method] of Object.entries(methods)) methods[name] = wrapUnexpectedErrors(method)

  return {
    ...methods,
    /** `(listener)` → a function that unsubscribes. The listener receives each LibraryEvent. */
    subscribe: services.events.subscribe,
  }
}

/** Gives every rejection of `method` an ErrorCode, including a TypeError or an SQLite error. */
function wrapUnexpectedErrors(method) {
  return async (...args) => {
    try {
      return await method(...args)
    } catch (cause) {
      throw cause instanceof PleatError ? cause : new PleatError('failed', cause.message, { cause })
    }
  }
}
