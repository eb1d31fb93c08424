// Runs the Expo CLI with its telemetry and network access disabled.
import { spawn } from 'node:child_process'
import { createRequire } from 'node:module'

const EXPO_CLI_PATH = createRequire(import.meta.url).resolve('expo/bin/cli')

// Without EXPO_UNSTABLE_HEADLESS, `expo start` downloads React Native DevTools even when offline.
const OFFLINE_ENV = { EXPO_NO_TELEMETRY: '1', EXPO_OFFLINE: '1', EXPO_UNSTABLE_HEADLESS: '1' }

/**
 * @param {string[]} args
 * @param {import('node:child_process').SpawnOptions} options `env` extends this process's.
 */
export function spawnExpo(args, { env, ...options }) {
  return spawn(process.execPath, [EXPO_CLI_PATH, ...args], {
    ...options,
    env: { ...process.env, ...OFFLINE_ENV, ...env },
  })
}
