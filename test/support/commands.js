// Runs the project's entry points as child processes.
import { spawn } from 'node:child_process'
import { once } from 'node:events'
import path from 'node:path'
import { waitUntil } from './wait-until.js'

const WORKSPACE_DIRECTORY = path.resolve(import.meta.dirname, '../..')

/**
 * @typedef {object} Command
 * @property {number} pid
 * @property {() => string} getOutput Its stdout and stderr so far.
 * @property {(pattern: RegExp) => Promise<RegExpMatchArray>} waitForOutput
 * @property {() => Promise<number | null>} waitForExit Resolves to the exit code.
 * @property {() => void} interrupt Sends SIGINT to its process group, as Ctrl-C does.
 * @property {() => Promise<unknown>} stop Sends SIGTERM if it is running, and waits for it to exit.
 */

/**
 * @param {string} scriptPath Relative to the workspace.
 * @param {{ args?: string[], env?: Record<string, string> }} [options]
 * @returns {Command}
 */
export function startCommand(scriptPath, { args = [], env } = {}) {
  const child = spawn(process.execPath, [scriptPath, ...args], {
    cwd: WORKSPACE_DIRECTORY,
    env: { ...process.env, ...env },
    detached: true,
  })
  const exitCodePromise = once(child, 'close').then(([exitCode]) => exitCode)
  let output = ''
  for (const stream of [child.stdout, child.stderr]) {
    stream.setEncoding('utf8').on('data', (chunk) => (output += chunk))
  }

  return {
    pid: child.pid,
    getOutput: () => output,
    waitForOutput: (pattern) =>
      waitUntil(() => output.match(pattern), { timeoutMs: 60_000 }).catch((cause) => {
        throw new Error(`${scriptPath} did not print ${pattern}. Output:\n${output}`, { cause })
      }),
    waitForExit: () => exitCodePromise,
    interrupt: () => void process.kill(-child.pid, 'SIGINT'),
    stop() {
      child.kill()
      return exitCodePromise
    },
  }
}
