// Runs Metro for the dev entry point, on the loopback interface only.
import { once } from 'node:events'
import { PleatError } from '@pleat/core/drivers'
import { spawnExpo } from '@pleat/desktop/host/expo-cli.js'
import { listenOnLoopback } from '@pleat/desktop/host/loopback.js'

export async function checkPortIsFree(port) {
  const { close } = await listenOnLoopback(port).catch((cause) => {
    const message = `Port ${port} is not available (${cause.code}). Choose another with --port.`
    throw new PleatError('failed', message, { cause })
  })
  await close()
}

/**
 * Settles when Metro exits.
 *
 * @param {{ port: number, sessionUrl: string, signal: AbortSignal }} options
 */
export async function runMetro({ port, sessionUrl, signal }) {
  const metro = spawnExpo(['start', '--localhost', '--port', String(port)], {
    cwd: import.meta.dirname,
    env: { EXPO_PUBLIC_SESSION_URL: sessionUrl },
    stdio: ['ignore', 'inherit', 'inherit'],
    signal,
  })
  const [exitCode] = await once(metro, 'exit')
  if (exitCode) throw new PleatError('failed', `Metro exited with code ${exitCode}.`)
}
