// How PDF thumbnail jobs are sequenced, timed out and reported to core.
import { afterEach, beforeEach, mock, test } from 'node:test'
import { setImmediate as flushPromises } from 'node:timers/promises'
import { expect } from 'expect'
import { fn } from 'jest-mock'
import { JOB_TIMEOUT_MS, startThumbnailRunner } from '../../src/viewers/pdf/thumbnail-runner.js'

beforeEach(() => mock.timers.enable({ apis: ['setTimeout'] }))
afterEach(() => mock.timers.reset())

function advanceTime(durationMs) {
  mock.timers.tick(durationMs)
  return flushPromises()
}

async function startRunner(itemIds) {
  const jobs = itemIds.map((itemId) => ({ itemId }))
  const onViewChange = fn()
  const library = {
    takePdfThumbnailJob: async () => jobs.shift() ?? null,
    failPdfThumbnailJob: fn(),
    subscribe: fn(),
  }
  const runner = startThumbnailRunner({ library, onViewChange, onError: fn() })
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

for (const [errorCode, isPermanent] of [
  ['bad-file', true],
  ['unreachable', false],
]) {
  test(`reports ${errorCode} with isPermanent ${isPermanent}`, async () => {
    const { library, finishJob } = await startRunner(['a'])
    await finishJob({ errorCode })
    expect(library.failPdfThumbnailJob).toHaveBeenCalledWith('a', { isPermanent })
  })
}

test('continues in a new view after a job times out', async () => {
  const { getView } = await startRunner(['a', 'b'])
  const { key } = getView()
  await advanceTime(JOB_TIMEOUT_MS)
  expect(getView().job.itemId).toBe('b')
  expect(getView().key).not.toBe(key)
})

test('ignores the result of a job that has timed out', async () => {
  const { getView, finishJob } = await startRunner(['a', 'b'])
  const { jobId } = getView().job
  await advanceTime(JOB_TIMEOUT_MS)
  await finishJob({ jobId })
  expect(getView().job.itemId).toBe('b')
})
