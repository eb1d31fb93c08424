// A real desktop host in the test's process. Memory secrets replace the OS keyring.
import { createCleanupStack } from '../../packages/desktop/host/cleanup-stack.js'
import { createMemorySecrets } from '../../packages/desktop/host/drivers/secrets.js'
import { openLibrary } from '../../packages/desktop/host/library.js'
import { WEB_DIRECTORY } from '../../packages/desktop/host/web-export.js'
import { startWindowServer } from '../../packages/desktop/host/window-server.js'

/**
 * @typedef {object} TestHost The data directory and the secrets persist across `stop` and `start`.
 * @property {object} library Has the methods of the library of the latest `start`.
 * @property {string} launchUrl
 * @property {() => Promise<void>} start
 * @property {() => Promise<void>} stop
 */

/**
 * @param {object} libraryOptions For `openLibrary`.
 * @returns {TestHost}
 */
export function createTestHost(libraryOptions) {
  const secrets = createMemorySecrets()
  const { addCleanup, runCleanups } = createCleanupStack()

  const host = {
    library: {},
    launchUrl: null,
    async start() {
      const library = await openLibrary({ secrets, ...libraryOptions })
      addCleanup(library.close)
      const server = await startWindowServer({ library, webDirectory: WEB_DIRECTORY })
      addCleanup(server.close)
      Object.assign(host.library, library)
      host.launchUrl = server.launchUrl
    },
    stop: runCleanups,
  }
  return host
}
