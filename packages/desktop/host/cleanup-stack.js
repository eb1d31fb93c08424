// Releases resources in reverse order of acquisition. Node 20 has no AsyncDisposableStack.

/**
 * @typedef {object} CleanupStack
 * @property {(cleanup: () => unknown) => void} addCleanup
 * @property {() => Promise<void>} runCleanups Runs each cleanup once, even if another one throws.
 */

/** @returns {CleanupStack} */
export function createCleanupStack() {
  const cleanups = []

  async function runCleanups() {
    if (cleanups.length === 0) return
    const cleanup = cleanups.pop()
    try {
      await cleanup()
    } finally {
      await runCleanups()
    }
  }

  return { addCleanup: (cleanup) => void cleanups.push(cleanup), runCleanups }
}
