// Decides when each root is crawled, and tracks the progress of running crawls.
import { assertNotAborted, markHandled } from '../cancellation.js'
import { throttleCalls } from '../events.js'
import { replaceRow, updateRows } from '../storage/database.js'
import { applyPatch } from '../validation.js'
import { crawlRoot } from './crawl-root.js'

const AUTOMATIC_CRAWL_INTERVAL_MS = 24 * 60 * 60 * 1000
// Lets the directory that the user just opened load before the crawl competes with it.
const AUTOMATIC_CRAWL_DELAY_MS = 500
const PROGRESS_INTERVAL_MS = 500

export function createCrawler({ db, events, settings, rootRegistry, listingStore }) {
  const runningCrawls = new Map()
  /** Roots whose automatic crawl waits for the delay, the foreground or an unmetered network. */
  const requestedRootIds = new Set()
  let deviceState = { isForeground: true, isMetered: false }
  let delayTimer = null

  const isAutomaticCrawlAllowed = (root) =>
    deviceState.isForeground && !(deviceState.isMetered && root.kind === 'smb')

  function startCrawl(root, { isAutomatic, resumeFrom }) {
    const progress = { directoryCount: 0, fileCount: 0 }
    const crawl = { root, isAutomatic, resumeFrom, progress, controller: new AbortController() }
    runningCrawls.set(root.id, crawl)
    crawl.completion = runCrawl(crawl)
  }

  async function runCrawl(crawl) {
    const { root, resumeFrom, progress } = crawl
    const { signal } = crawl.controller
    const key = { rootId: root.id }
    let changedPaths = []

    function addChangedPaths(paths) {
      changedPaths = changedPaths.concat(paths)
    }

    function emitProgress() {
      if (changedPaths.length > 0) events.emit({ type: 'listings', ...key, paths: changedPaths })
      changedPaths = []
      events.emit({ type: 'roots' })
    }
    const emitThrottledProgress = throttleCalls(emitProgress, PROGRESS_INTERVAL_MS)

    try {
      const startedAt = resumeFrom ?? Date.now()
      await replaceRow(db.query, 'crawls', { ...key, startedAt })
      await crawlRoot({
        root,
        listingStore,
        showHidden: settings.getSettings().showHidden,
        resumeFrom,
        signal,
        onListing({ entries }) {
          progress.directoryCount += 1
          progress.fileCount += entries.filter((entry) => !entry.isDir).length
          emitThrottledProgress()
        },
        onListingsChanged: addChangedPaths,
      })
      addChangedPaths(await listingStore.deleteOrphanedListings(root.id, startedAt))
      assertNotAborted(signal)
      await updateRows(db.query, 'crawls', key, { finishedAt: Date.now() })
    } finally {
      if (runningCrawls.get(root.id) === crawl) runningCrawls.delete(root.id)
      emitProgress()
    }
  }

  function stopCrawl(rootId) {
    runningCrawls.get(rootId)?.controller.abort()
    runningCrawls.delete(rootId)
    requestedRootIds.delete(rootId)
  }

  async function indexRoot(rootId) {
    const root = rootRegistry.getRoot(rootId)
    if (!runningCrawls.has(rootId)) startCrawl(root, { isAutomatic: false, resumeFrom: null })
    const crawl = runningCrawls.get(rootId)
    crawl.isAutomatic = false
    await crawl.completion
  }

  async function startRequestedCrawls() {
    const rows = await db.query('SELECT * FROM crawls')
    for (const root of rootRegistry.getAllRoots()) {
      if (!requestedRootIds.has(root.id) || !isAutomaticCrawlAllowed(root)) continue
      requestedRootIds.delete(root.id)

      const { startedAt = null, finishedAt = null } =
        rows.find((row) => row.rootId === root.id) ?? {}
      const isFresh = finishedAt !== null && Date.now() - finishedAt < AUTOMATIC_CRAWL_INTERVAL_MS
      if (isFresh || runningCrawls.has(root.id)) continue
      startCrawl(root, { isAutomatic: true, resumeFrom: finishedAt === null ? startedAt : null })
      // A failure shows as the root's status, and the crawl resumes when the root is next opened.
      markHandled(runningCrawls.get(root.id).completion)
    }
  }

  function requestAutomaticCrawl(rootId) {
    requestedRootIds.add(rootId)
    delayTimer ??= setTimeout(() => {
      delayTimer = null
      markHandled(startRequestedCrawls())
    }, AUTOMATIC_CRAWL_DELAY_MS)
  }

  async function resumeInterruptedCrawls() {
    for (const { rootId } of await db.query('SELECT rootId FROM crawls WHERE finishedAt IS NULL')) {
      if (rootRegistry.findRoot(rootId)?.status === 'ok') requestAutomaticCrawl(rootId)
    }
  }

  async function setDeviceState(patch) {
    deviceState = applyPatch(deviceState, patch)
    for (const { root, isAutomatic } of runningCrawls.values()) {
      if (!isAutomatic || isAutomaticCrawlAllowed(root)) continue
      stopCrawl(root.id)
      requestedRootIds.add(root.id)
    }
    await startRequestedCrawls()
  }

  return {
    indexRoot,
    requestAutomaticCrawl,
    resumeInterruptedCrawls,
    setDeviceState,
    stopCrawl,
    /** Makes the root's next automatic crawl run regardless of the daily limit. */
    expireCrawl: (rootId) => db.query('DELETE FROM crawls WHERE rootId = ?', [rootId]),
    getProgress(rootId) {
      return runningCrawls.has(rootId) ? { ...runningCrawls.get(rootId).progress } : null
    },
    close() {
      clearTimeout(delayTimer)
      for (const rootId of runningCrawls.keys()) stopCrawl(rootId)
    },
  }
}
