// How PDF thumbnail jobs are sequenced, timed out and reported to core.
import { JOB_TIMEOUT_MS, startThumbnailRunner } from '../../src/viewers/pdf/thumbnail-runner.js'

beforeEach(() => jest.useFakeTimers())
afterEach(() => jest.useRealTimers())

const flushPromises = () => jest.advanceTimersByTimeAsync(0)

async function startRunner(itemIds) {
  const jobs = itemIds.map((itemId) => ({ itemId }))
  const onViewChange = jest.fn()
  const library = {
    takePdfThumbnailJob: async () => jobs.shift() ?? null,
    failPdfThumbnailJob: jest.fn(),
    subscribe: jest.fn(),
  }
  const runner = startThumbnailRunner({ library, onViewChange, onError: jest.fn() })
  await flushPromises()

  const getView = () => onViewChange.mock.lastCall[0]
  return {
    library,
    getView,
    requestJob(itemId) {
      jobs.push({ itemId })
      library.subscribe.mock.lastCall[0]({ type: 'pdf-thumbnail-requested' })
      return flushPromises()
    },
    finishJob({ errorCode = null, jobId = getView().job.jobId } = {}) {
      runner.handlePdfEvent({ type: 'thumbnail', jobId, errorCode })
      return flushPromises()
    },
  }
}

test('mounts no view until a job is requested', async () => {
  const { getView, requestJob } = await startRunner([])
  expect(getView()).toBeNull()
  await requestJob('a')
  expect(getView().job.itemId).toBe('a')
})

test('runs consecutive jobs in the same view', async () => {
  const { getView, finishJob } = await startRunner(['a', 'b'])
  const { key } = getView()
  await finishJob()
  expect(getView()).toMatchObject({ key, job: { itemId: 'b' } })
})

test('unmounts the view after the last job', async () => {
  const { getView, finishJob } = await startRunner(['a'])
  await finishJob()
  expect(getView()).toBeNull()
})

test.each([
  ['bad-file', true],
  ['unreachable', false],
])('reports %s with isPermanent %s', async (errorCode, isPermanent) => {
  const { library, finishJob } = await startRunner(['a'])
  await finishJob({ errorCode })
  expect(library.failPdfThumbnailJob).toHaveBeenCalledWith('a', { isPermanent })
})

test('continues in a new view after a job times out', async () => {
  const { getView } = await startRunner(['a', 'b'])
  const { key } = getView()
  await jest.advanceTimersByTimeAsync(JOB_TIMEOUT_MS)
  expect(getView().job.itemId).toBe('b')
  expect(getView().key).not.toBe(key)
})

test('ignores the result of a job that has timed out', async () => {
  const { getView, finishJob } = await startRunner(['a', 'b'])
  const { jobId } = getView().job
  await jest.advanceTimersByTimeAsync(JOB_TIMEOUT_MS)
  await finishJob({ jobId })
  expect(getView().job.itemId).toBe('b')
})
