// PDF thumbnails need pdf.js, which runs only in the UI. Core queues a job and awaits its upload.
import { imageDimensionsFromData } from 'image-dimensions'
import pTimeout from 'p-timeout'
import { assertNotAborted, createCancelledError } from '../cancellation.js'
import { PleatError } from '../drivers.js'

const JOB_TIMEOUT_MS = 60_000

export function createPdfJobs({ events, urls }) {
  const jobs = new Set()

  const findTakenJobs = (itemId) => [...jobs].filter((job) => job.isTaken && job.item.id === itemId)

  /** @returns {Promise<import('../drivers.js').Jpeg>} */
  async function renderFirstPage(item, maxDimension, signal) {
    assertNotAborted(signal)
    if (!events.hasListeners()) {
      throw new PleatError('failed', 'No window is open to draw the page.')
    }

    const job = { item, maxDimension, isTaken: false }
    const result = new Promise((resolve, reject) => Object.assign(job, { resolve, reject }))
    // A taken job is left to finish, so that its result is cached.
    signal.addEventListener('abort', () => {
      if (!job.isTaken) job.reject(createCancelledError())
    })
    jobs.add(job)
    events.emit({ type: 'pdf-thumbnail-requested' })
    return pTimeout(result, { milliseconds: JOB_TIMEOUT_MS }).finally(() => jobs.delete(job))
  }

  /** @returns {Promise<import('../records.js').PdfThumbnailJob | null>} */
  async function takeJob() {
    const job = [...jobs].find(({ isTaken }) => !isTaken)
    if (!job) return null
    job.isTaken = true
    return {
      itemId: job.item.id,
      url: urls.getFileUrl('thumbnail-input', job.item),
      size: job.item.size,
      maxDimension: job.maxDimension,
      uploadUrl: urls.getPdfUploadUrl(job.item.id),
    }
  }

  function completeJob(itemId, bytes) {
    const { type, width, height } = imageDimensionsFromData(bytes) ?? {}
    if (type !== 'jpeg') throw new PleatError('invalid', 'The request body must be a JPEG.')
    for (const job of findTakenJobs(itemId)) job.resolve({ bytes, width, height })
  }

  async function failJob(itemId, { isPermanent } = {}) {
    const error = new PleatError(
      isPermanent ? 'bad-file' : 'failed',
      'This PDF could not be drawn.',
    )
    for (const job of findTakenJobs(itemId)) job.reject(error)
  }

  function close() {
    for (const job of jobs) job.reject(createCancelledError())
  }

  return { renderFirstPage, takeJob, completeJob, failJob, close }
}
