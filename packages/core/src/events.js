// The library's event emitter.

export function createEvents() {
  const listeners = new Set()

  return {
    /**
     * @param {(event: import('./records.js').LibraryEvent) => void} listener
     * @returns {() => void} Unsubscribes.
     */
    subscribe(listener) {
      listeners.add(listener)
      return () => void listeners.delete(listener)
    },
    /** @param {import('./records.js').LibraryEvent} event */
    emit(event) {
      for (const listener of listeners) listener(event)
    },
    hasListeners: () => listeners.size > 0,
  }
}

/**
 * Returns a function that calls `callback` at most once per `intervalMs`, and drops other calls.
 * It uses no timer, because Android suspends timers in the background.
 */
export function throttleCalls(callback, intervalMs) {
  let lastCallAt = 0
  return () => {
    if (Date.now() - lastCallAt < intervalMs) return
    lastCallAt = Date.now()
    callback()
  }
}
