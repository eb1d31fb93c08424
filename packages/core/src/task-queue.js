// A priority queue that limits how many tasks run at once.
import PQueue from 'p-queue'
import { assertNotAborted } from './cancellation.js'

/**
 * @param {number} concurrency
 * @returns {<T>(task: () => Promise<T>, options?: { priority?: number, signal?: AbortSignal }) => Promise<T>}
 *   A lower `priority` runs first. A task whose signal has aborted is not started.
 */
export function createTaskQueue(concurrency) {
  const queue = new PQueue({ concurrency })

  return function enqueueTask(task, { priority = 0, signal } = {}) {
    async function runTask() {
      assertNotAborted(signal)
      return task()
    }
    return queue.add(runTask, { priority: -priority })
  }
}
