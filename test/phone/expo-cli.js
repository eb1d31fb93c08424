// Runs Expo's command-line tools on the phone app, offline and without telemetry.
import { execFile } from 'node:child_process'
import { createRequire } from 'node:module'
import path from 'node:path'
import { promisify } from 'node:util'

export const APP_DIRECTORY = path.resolve(import.meta.dirname, '../../packages/app')
/** Written by export-app.js, which `npm run test:native` runs before the tests. */
export const EXPORT_DIRECTORY = path.join(APP_DIRECTORY, 'dist')

const EXPO_DIRECTORY = path.dirname(createRequire(import.meta.url).resolve('expo/package.json'))
const ENVIRONMENT = { ...process.env, CI: 'true', EXPO_NO_TELEMETRY: '1', EXPO_OFFLINE: '1' }

/**
 * @param {'cli' | 'autolinking'} tool
 * @returns {Promise<string>} Its standard output.
 */
export async function runExpoTool(tool, toolArguments, projectDirectory = APP_DIRECTORY) {
  const nodeArguments = [path.join(EXPO_DIRECTORY, 'bin', tool), ...toolArguments]
  const options = { cwd: projectDirectory, env: ENVIRONMENT }
  const { stdout } = await promisify(execFile)(process.execPath, nodeArguments, options)
  return stdout
}
