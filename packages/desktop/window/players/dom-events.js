// Promise wrappers for DOM events.

/**
 * Resolves with the first event of one of `types`. Rejects if `signal` aborts first.
 *
 * @param {EventTarget} target
 * @param {string[]} types
 * @param {AbortSignal} signal
 * @returns {Promise<Event>}
 */
export function waitForEvent(target, types, signal) {
  const listenerController = new AbortController()
  const options = { signal: listenerController.signal }
  return new Promise((resolve, reject) => {
    signal.throwIfAborted()
    signal.addEventListener('abort', () => reject(signal.reason), options)
    for (const type of types) target.addEventListener(type, resolve, options)
  }).finally(() => listenerController.abort())
}
