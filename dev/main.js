// `npm run dev`: the desktop host with sample roots, and Metro with hot reload.
// Options: --empty, --phone, --port <number>, --data-dir <path>.
import { mkdtempSync, rmSync } from 'node:fs'
import { tmpdir } from 'node:os'
import path from 'node:path'
import { parseArgs } from 'node:util'
import { PleatError } from '@pleat/core/drivers'
import { createMemorySecrets } from '@pleat/desktop/host/drivers/secrets.js'
import { openLibrary } from '@pleat/desktop/host/library.js'
import { reportMissingFfmpeg } from '@pleat/desktop/host/programs.js'
import { runCommand } from '@pleat/desktop/host/run-command.js'
import { startServices } from '@pleat/desktop/host/services.js'
import { checkPortIsFree, runMetro } from './metro-server.js'
import { addSampleRoots } from './sample-roots.js'
import { startSampleShare } from './sample-share.js'
import { startSessionServer } from './session-server.js'

function parseOptions() {
  const { values } = parseArgs({
    options: {
      empty: { type: 'boolean', default: false },
      phone: { type: 'boolean', default: false },
      port: { type: 'string', default: '8081' },
      'data-dir': { type: 'string' },
    },
  })
  const port = Number(values.port)
  if (!Number.isInteger(port) || port < 1 || port > 65535) {
    throw new PleatError('invalid', `--port must be from 1 to 65535, not "${values.port}".`)
  }
  if (values.empty && values['data-dir']) {
    throw new PleatError('invalid', '--empty cannot be combined with --data-dir.')
  }
  // Defaults are stored at the first launch, so --phone needs a data directory of its own.
  const directoryName = `${values.phone ? 'phone' : 'desktop'}-${port}`
  const dataDir = values['data-dir'] ?? path.join(import.meta.dirname, '.data', directoryName)
  return { port, dataDir, isEmpty: values.empty, isHandheld: values.phone }
}

async function openEmptyLibrary({ isHandheld }, addCleanup) {
  const dataDir = mkdtempSync(path.join(tmpdir(), 'pleat-dev-'))
  addCleanup(() => rmSync(dataDir, { recursive: true }))
  const library = await openLibrary({ dataDir, isHandheld, secrets: createMemorySecrets() })
  addCleanup(library.close)
  return library
}

async function openSampleLibrary({ dataDir, isHandheld }, addCleanup) {
  const share = await startSampleShare()
  addCleanup(share.stop)
  const library = await openLibrary({ dataDir, isHandheld, ...share.driverOverrides })
  addCleanup(library.close)
  await addSampleRoots(library, share.fields)
  return library
}

await runCommand(async ({ addCleanup, signal }) => {
  const { port, isEmpty, ...libraryOptions } = parseOptions()
  await checkPortIsFree(port)
  reportMissingFfmpeg()
  const library = isEmpty
    ? await openEmptyLibrary(libraryOptions, addCleanup)
    : await openSampleLibrary(libraryOptions, addCleanup)

  const allowedOrigins = [`http://localhost:${port}`, `http://127.0.0.1:${port}`]
  const services = await startServices({ library, allowedOrigins })
  addCleanup(services.close)
  const sessionServer = await startSessionServer({ session: services.session, allowedOrigins })
  addCleanup(sessionServer.close)

  await runMetro({ port, sessionUrl: sessionServer.url, signal })
})
