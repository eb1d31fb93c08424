// Helpers for abortable work.
import { PleatError } from './drivers.js'

export const createCancelledError = () => new PleatError('cancelled', 'This was cancelled.')

/** @param {AbortSignal} [signal] */
export function assertNotAborted(signal) {
  if (signal?.aborted) throw createCancelledError()
}

/** Settles like `promise`, but rejects as soon as `signal` aborts. */
export function rejectOnAbort(promise, signal) {
  if (!signal) return promise
  return new Promise((resolve, reject) => {
    const handleAbort = () => reject(createCancelledError())
    signal.addEventListener('abort', handleAbort)
    promise.then(resolve, reject).then(() => signal.removeEventListener('abort', handleAbort))
    if (signal.aborted) handleAbort()
  })
}

/** Prevents an unhandled rejection for a promise that is awaited later, or only conditionally. */
export function markHandled(promise) {
  promise.catch(() => {})
  return promise
}

/**
 * Deduplicates concurrent tasks by key. A task is aborted once all of its callers have aborted.
 *
 * @returns {<T>(key: string, task: (signal: AbortSignal) => Promise<T>, signal?: AbortSignal) => Promise<T>}
 */
export function createTaskDeduplicator() {
  const pendingTasks = new Map()

  function startTask(key, task) {
    const controller = new AbortController()
    const promise = task(controller.signal).finally(() => {
      if (!controller.signal.aborted) pendingTasks.delete(key)
    })
    pendingTasks.set(key, { controller, promise, callerCount: 0 })
  }

  return async function runDeduplicated(key, task, signal) {
    assertNotAborted(signal)
    if (!pendingTasks.has(key)) startTask(key, task)
    const pendingTask = pendingTasks.get(key)
    pendingTask.callerCount += 1

    function handleAbort() {
      pendingTask.callerCount -= 1
      if (pendingTask.callerCount > 0) return
      pendingTasks.delete(key)
      pendingTask.controller.abort()
    }

    signal?.addEventListener('abort', handleAbort)
    try {
      return await pendingTask.promise
    } finally {
      signal?.removeEventListener('abort', handleAbort)
    }
  }
}
