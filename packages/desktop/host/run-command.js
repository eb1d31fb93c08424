// The lifecycle of a command-line entry point: signals, error output and cleanup.
import { PleatError } from '@pleat/core/drivers'
import { createCleanupStack } from './cleanup-stack.js'

const TERMINATION_SIGNALS = ['SIGINT', 'SIGTERM', 'SIGHUP']

const hasUserMessage = (error) =>
  error instanceof PleatError || String(error.code).startsWith('ERR_PARSE_ARGS')

/**
 * Runs `command`, then its cleanups. `signal` aborts on Ctrl-C, and `command` must then settle.
 * It also aborts once `command` has settled, which cancels any work that is still running.
 *
 * @param {(context: {
 *   addCleanup: import('./cleanup-stack.js').CleanupStack['addCleanup'],
 *   signal: AbortSignal,
 * }) => Promise<void>} command
 */
export async function runCommand(command) {
  const { addCleanup, runCleanups } = createCleanupStack()
  const abortController = new AbortController()
  for (const name of TERMINATION_SIGNALS) process.on(name, () => abortController.abort())

  try {
    await command({ addCleanup, signal: abortController.signal })
  } catch (error) {
    if (abortController.signal.aborted) return
    console.error(hasUserMessage(error) ? error.message : error)
    process.exitCode = 1
  } finally {
    abortController.abort()
    await runCleanups()
  }
}
