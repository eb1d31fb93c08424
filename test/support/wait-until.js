// Polls for a condition, so that tests need no fixed delays.
import { setTimeout } from 'node:timers/promises'

// Captured at import, so that polling also works while a test mocks the timers.
const sleep = setTimeout

/** Resolves to the first truthy result of `getValue`. */
export async function waitUntil(getValue, { timeoutMs = 30_000 } = {}) {
  const deadline = performance.now() + timeoutMs
  while (performance.now() < deadline) {
    const value = await getValue()
    if (value) return value
    await sleep(5)
  }
  throw new Error(`Condition not met within ${timeoutMs} ms: ${getValue}`)
}
