// Runs Metro for the dev entry point, on the loopback interface only.
import { once } from 'node:events'
import { get } from 'node:http'
import { createInterface } from 'node:readline'
import { text } from 'node:stream/consumers'
import { PleatError } from '@pleat/core/drivers'
import { spawnExpo } from '@pleat/desktop/host/expo-cli.js'
import { listenOnLoopback } from '@pleat/desktop/host/loopback.js'

// The Expo CLI prints this once Metro is listening.
const LISTENING_MESSAGE = 'Waiting on'

export async function checkPortIsFree(port) {
  const { close } = await listenOnLoopback(port).catch((cause) => {
    const message = `Port ${port} is not available (${cause.code}). Choose another with --port.`
    throw new PleatError('failed', message, { cause })
  })
  await close()
}

/** Metro bundles on the first request. This sends that request before a browser does. */
async function prebuildBundle({ port, signal }) {
  async function fetchText(path) {
    const [response] = await once(get({ host: '127.0.0.1', port, path, signal }), 'response')
    return text(response)
  }

  const [, bundlePath] = (await fetchText('/')).match(/<script src="([^"]+)"/)
  await fetchText(bundlePath)
}

async function reportWhenReady(metro, { port, signal }) {
  await new Promise((resolve) => {
    createInterface({ input: metro.stdout }).on('line', (line) => {
      if (line.includes(LISTENING_MESSAGE)) resolve()
    })
  })
  console.log('Bundling Pleat. The first time takes about a minute.')
  await prebuildBundle({ port, signal })
  console.log(`Pleat is ready at http://localhost:${port} (Ctrl-C stops it)`)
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
    stdio: ['ignore', 'pipe', 'inherit'],
    signal,
  })
  metro.stdout.pipe(process.stdout)

  const exitPromise = once(metro, 'exit')
  await Promise.race([reportWhenReady(metro, { port, signal }), exitPromise])
  const [exitCode] = await exitPromise
  if (exitCode) throw new PleatError('failed', `Metro exited with code ${exitCode}.`)
}
