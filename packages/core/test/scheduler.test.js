// The request scheduler's priorities and window.
import assert from 'node:assert/strict'
import { describe, test } from 'node:test'
import { setImmediate as flushTasks } from 'node:timers/promises'
import { createScheduler, Priority } from '../src/roots/scheduler.js'

const IO_LIMITS = { maxReadBytes: 100, maxConcurrentReads: 2, maxConcurrentListings: 10 }

/** Requests stay in flight until `finishRequest` is called with their name. */
function createHarness() {
  const scheduleRequest = createScheduler(IO_LIMITS)
  const resolvers = new Map()
  return {
    addRequest(name, priority, options = { byteCount: 100 }) {
      const operation = () => new Promise((resolve) => resolvers.set(name, resolve))
      return scheduleRequest(operation, { priority, ...options })
    },
    async finishRequest(name) {
      await flushTasks()
      resolvers.get(name)()
    },
    async getStartedNames() {
      await flushTasks()
      return [...resolvers.keys()]
    },
  }
}

describe('scheduler', () => {
  test('limits the reads in flight to the window', async () => {
    const { addRequest, getStartedNames } = createHarness()
    for (const name of ['a', 'b', 'c']) addRequest(name, Priority.PLAYBACK)
    assert.deepEqual(await getStartedNames(), ['a', 'b'])
  })

  test('limits the listings in flight to maxConcurrentListings', async () => {
    const { addRequest, getStartedNames } = createHarness()
    for (let index = 0; index < 20; index++) addRequest(index, Priority.CRAWL, {})
    assert.equal((await getStartedNames()).length, 10)
  })

  test('starts playback while a download fills the window', async () => {
    const { addRequest, getStartedNames } = createHarness()
    for (const name of ['d1', 'd2', 'd3']) addRequest(name, Priority.DOWNLOAD)
    addRequest('playback', Priority.PLAYBACK)
    assert.deepEqual(await getStartedNames(), ['d1', 'd2', 'playback'])
  })

  test('allows one background request during playback', async () => {
    const { addRequest, getStartedNames } = createHarness()
    addRequest('playback', Priority.PLAYBACK)
    for (const name of ['t1', 't2']) addRequest(name, Priority.THUMBNAIL)
    assert.deepEqual(await getStartedNames(), ['playback', 't1'])
  })

  test('starts browsing during playback while a crawl request is in flight', async () => {
    const { addRequest, getStartedNames } = createHarness()
    addRequest('crawl', Priority.CRAWL, {})
    addRequest('playback', Priority.PLAYBACK)
    addRequest('browsing', Priority.BROWSING, {})
    assert.deepEqual(await getStartedNames(), ['crawl', 'playback', 'browsing'])
  })

  test('gives a free slot to the highest priority', async () => {
    const { addRequest, finishRequest, getStartedNames } = createHarness()
    for (const name of ['d1', 'd2', 'd3']) addRequest(name, Priority.DOWNLOAD)
    addRequest('thumbnail', Priority.THUMBNAIL)
    await finishRequest('d1')
    assert.deepEqual(await getStartedNames(), ['d1', 'd2', 'thumbnail'])
  })

  test('drops a request that is aborted while queued', async () => {
    const { addRequest, finishRequest } = createHarness()
    const controller = new AbortController()
    for (const name of ['a', 'b']) addRequest(name, Priority.PLAYBACK)
    const queued = addRequest('c', Priority.PLAYBACK, { signal: controller.signal })
    controller.abort()
    await finishRequest('a')
    await assert.rejects(queued, { code: 'cancelled' })
  })
})
