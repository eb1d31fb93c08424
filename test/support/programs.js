// Skips a test when a program that it requires is not installed. In CI the test fails instead.
import { findProgram } from '../../packages/desktop/host/programs.js'

/**
 * For node:test: `describe('…', requirePrograms('smbd'), () => { … })`
 *
 * @param {...string} names
 * @returns {{ skip: string | false }}
 */
export function requirePrograms(...names) {
  const missingNames = names.filter((name) => !findProgram(name))
  if (missingNames.length === 0) return { skip: false }
  const reason = `Not installed: ${missingNames.join(', ')}`
  if (process.env.CI) throw new Error(reason)
  return { skip: reason }
}

/**
 * For Playwright: `skipWithoutPrograms(test, 'smbd', 'ffmpeg')`
 *
 * @param {{ skip: (condition: boolean, reason: string) => void }} test Or a `testInfo`.
 * @param {...string} names
 */
export function skipWithoutPrograms(test, ...names) {
  const { skip } = requirePrograms(...names)
  if (skip) test.skip(true, skip)
}
