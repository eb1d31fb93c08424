// Takes core's PDF thumbnail jobs one at a time, and reports those that fail.
import { isPermanentError } from '@pleat/core/drivers'

export const JOB_TIMEOUT_MS = 30_000

/**
 * @param {object} options
 * @param {object} options.library
 * @param {(view: { key: number, job: object } | null) => void} options.onViewChange
 *   Sets the PDF view to mount, or none. `key` changes when the view must be replaced.
 * @param {(error: Error) => void} options.onError Reports a failed library call.
 */
export function startThumbnailRunner({ library, onViewChange, onError }) {
  let isRunning = false
  let isStopped = false
  let isPollNeeded = false
  let jobId = 0
  let viewKey = 0
  let finishJob = null

  /** Resolves to the job's error code, or null. */
  function runJob(job) {
    return new Promise((resolve) => {
      const timer = setTimeout(handleViewFailure, JOB_TIMEOUT_MS)
      finishJob = (errorCode) => {
        clearTimeout(timer)
        resolve(errorCode)
      }
      jobId += 1
      onViewChange({ key: viewKey, job: { ...job, jobId } })
    })
  }

  function handleViewFailure() {
    viewKey += 1
    finishJob('failed')
  }

  async function runPendingJobs() {
    isPollNeeded = true
    if (isRunning) return
    isRunning = true
    try {
      while (isPollNeeded && !isStopped) {
        isPollNeeded = false
        const job = await library.takePdfThumbnailJob()
        if (!job) continue
        isPollNeeded = true
        const errorCode = await runJob(job)
        if (!errorCode) continue
        await library.failPdfThumbnailJob(job.itemId, { isPermanent: isPermanentError(errorCode) })
      }
    } catch (error) {
      onError(error)
    }
    isRunning = false
    onViewChange(null)
  }

  const unsubscribe = library.subscribe(({ type }) => {
    if (type === 'pdf-thumbnail-requested') runPendingJobs()
  })
  runPendingJobs()

  return {
    /** @param {import('../../platform-interfaces.js').PdfEvent} event */
    handlePdfEvent(event) {
      if (event.type === 'error') handleViewFailure()
      else if (event.jobId === jobId) finishJob(event.errorCode)
    },
    stop() {
      isStopped = true
      unsubscribe()
      finishJob?.('cancelled')
    },
  }
}
