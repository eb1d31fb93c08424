// Orders the requests to one ShareClient by priority, and limits the bytes in flight.
import { createCancelledError } from '../cancellation.js'

/** A lower number runs first. */
export const Priority = { PLAYBACK: 0, BROWSING: 1, THUMBNAIL: 2, DOWNLOAD: 3, CRAWL: 4 }

export const isInteractive = (priority) => priority <= Priority.BROWSING

/**
 * The highest active priority may fill the window. Below it, browsing has one request slot, and the
 * background priorities share one, so they take little bandwidth.
 *
 * @param {import('../drivers.js').IoLimits} ioLimits
 */
export function createScheduler({ maxReadBytes, maxConcurrentReads, maxConcurrentListings }) {
  const windowBytes = maxReadBytes * maxConcurrentReads
  // Listings and small reads are charged this much, which bounds their count.
  const minCostBytes = Math.floor(windowBytes / Math.max(maxConcurrentListings, maxConcurrentReads))
  const levels = Object.values(Priority).map(() => ({ queue: [], bytesInFlight: 0 }))

  const sumBytesInFlight = (someLevels) =>
    someLevels.reduce((sum, level) => sum + level.bytesInFlight, 0)

  function canStartRequest({ priority, costBytes }) {
    const topPriority = levels.findIndex((level) => level.queue.length + level.bytesInFlight > 0)
    const isTopPriority = priority === topPriority
    const competingLevels = isTopPriority ? levels : levels.slice(topPriority + 1)
    // Interactive requests never wait for background requests to finish.
    const usedBytes = sumBytesInFlight(
      isInteractive(priority) ? [levels[priority]] : competingLevels,
    )
    return isTopPriority ? usedBytes + costBytes <= windowBytes : usedBytes === 0
  }

  async function runRequest({ priority, costBytes, operation, resolve, reject }) {
    levels[priority].bytesInFlight += costBytes
    await Promise.resolve().then(operation).then(resolve, reject)
    levels[priority].bytesInFlight -= costBytes
    dispatchRequests()
  }

  function dispatchRequests() {
    for (const { queue } of levels) {
      while (queue.length > 0) {
        if (queue[0].signal?.aborted) queue.shift().reject(createCancelledError())
        else if (canStartRequest(queue[0])) runRequest(queue.shift())
        else break
      }
    }
  }

  /**
   * @template T
   * @param {() => Promise<T>} operation Not called if `signal` aborts while it is queued.
   * @param {{ priority: number, byteCount?: number, signal?: AbortSignal }} options
   * @returns {Promise<T>}
   */
  return function scheduleRequest(operation, { priority, byteCount = 0, signal }) {
    const costBytes = Math.min(Math.max(byteCount, minCostBytes), windowBytes)
    return new Promise((resolve, reject) => {
      levels[priority].queue.push({ priority, costBytes, operation, signal, resolve, reject })
      dispatchRequests()
    })
  }
}
