// `npm start`: runs the host and its window until the window closes.
// Options: --data-dir <path>, and --no-sandbox, which Chromium requires under root.
import { once } from 'node:events'
import path from 'node:path'
import { parseArgs } from 'node:util'
import envPaths from 'env-paths'
import { runAppWindow } from './app-window.js'
import { openLibrary } from './library.js'
import { reportMissingFfmpeg } from './programs.js'
import { runCommand } from './run-command.js'
import { WEB_DIRECTORY, ensureWebExport } from './web-export.js'
import { startWindowServer } from './window-server.js'

function parseOptions() {
  const { values } = parseArgs({
    options: {
      'data-dir': { type: 'string', default: envPaths('pleat', { suffix: '' }).data },
      'no-sandbox': { type: 'boolean', default: false },
    },
  })
  return {
    dataDir: path.resolve(values['data-dir']),
    extraFlags: values['no-sandbox'] ? ['--no-sandbox'] : [],
  }
}

await runCommand(async ({ addCleanup, signal }) => {
  const { dataDir, extraFlags } = parseOptions()
  // The lock comes first, so that a second launch cannot rebuild the export under a running window.
  const library = await openLibrary({ dataDir })
  addCleanup(library.close)
  reportMissingFfmpeg()
  await ensureWebExport({ signal })
  const server = await startWindowServer({ library, webDirectory: WEB_DIRECTORY })
  addCleanup(server.close)

  try {
    await runAppWindow({ url: server.launchUrl, extraFlags, signal })
  } catch (error) {
    if (signal.aborted || server.isLaunchCodeUsed()) throw error
    console.error(error.message)
    console.log(
      `Pleat is running. This single-use address opens it in a browser on this computer: ${server.launchUrl}`,
    )
    console.log('Press Ctrl-C to quit.')
    await once(signal, 'abort')
  }
})
