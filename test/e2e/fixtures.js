// The fixtures of every browser test: the real desktop window on a real host.
import { readFileSync } from 'node:fs'
import { test as baseTest, expect } from '@playwright/test'
import { startSamba } from '../../dev/samba.js'
import { getArtPath } from '../../dev/samples/paths.js'
import { createCleanupStack } from '../../packages/desktop/host/cleanup-stack.js'
import { recordExternalConnections } from '../support/outgoing-connections.js'
import { skipWithoutPrograms } from '../support/programs.js'
import { startRelay } from '../support/relay.js'
import { createTemporaryDirectory } from '../support/temporary-directory.js'
import { monitorPage } from './page-monitor.js'
import { createTestHost } from './test-host.js'

export { SAMPLE_LOCAL_DIRECTORY, SAMPLE_SHARE_DIRECTORY } from '../../dev/samples/paths.js'
export { createTemporaryDirectory, expect }

/** Returns the JPEG bytes of an illustration in dev/samples/art, such as "bay". */
export const readSamplePhoto = (name) => readFileSync(getArtPath(name))

export const test = baseTest.extend({
  /** Option: whether the library starts with a phone's default settings. */
  isHandheld: [false, { option: true }],

  /** Option: a RegExp for the console errors that the test causes on purpose. */
  expectedConsoleErrors: [null, { option: true }],

  /** A started TestHost. The test fails if it connects to a non-loopback host. */
  host: [
    async ({ isHandheld }, use, testInfo) => {
      skipWithoutPrograms(testInfo, 'chromium')
      const host = createTestHost({ dataDir: createTemporaryDirectory(), isHandheld })
      const connections = recordExternalConnections()
      await host.start()
      await use(host)
      await host.stop()
      connections.stop()
      expect.soft(connections.externalHosts, 'connections to non-loopback hosts').toEqual([])
    },
    { auto: true },
  ],

  /** The host's library, for set-up and assertions. It stays valid after `relaunch`. */
  library: ({ host }, use) => use(host.library),

  /** The open window. The test fails on a console error or a request to a non-loopback host. */
  page: async ({ page, host, expectedConsoleErrors }, use) => {
    const { errors, externalUrls } = monitorPage(page)
    await page.goto(host.launchUrl)
    await use(page)
    const unexpectedErrors = errors.filter((error) => !expectedConsoleErrors?.test(error))
    expect.soft(unexpectedErrors, 'console errors').toEqual([])
    expect.soft(externalUrls, 'requests to non-loopback hosts').toEqual([])
  },

  /** `relaunch()` restarts the host and the window on the same data and secrets. */
  relaunch: ({ page, host }, use) =>
    use(async () => {
      await page.goto('about:blank')
      await host.stop()
      await host.start()
      await page.goto(host.launchUrl)
    }),

  /** `startShare(options)` is `startSamba`, and stops the server after the test. */
  startShare: [
    // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructuring pattern.
    async ({}, use, testInfo) => {
      const { addCleanup, runCleanups } = createCleanupStack()
      await use(async (options) => {
        skipWithoutPrograms(testInfo, 'smbd', 'pdbedit')
        const samba = await startSamba(options)
        addCleanup(samba.stop)
        return samba
      })
      await runCleanups()
    },
    // An automatic fixture outlives `page`, so stopping a server causes no console errors.
    { auto: true },
  ],

  /**
   * `addRelayedRoot(directory, displayName, relayOptions)` adds a Samba share behind a relay, and
   * resolves to `{ samba, relay, root }`.
   */
  addRelayedRoot: [
    async ({ library, startShare }, use) => {
      const { addCleanup, runCleanups } = createCleanupStack()
      await use(async (directory, displayName, relayOptions) => {
        const samba = await startShare({ directory })
        const relay = await startRelay({ port: samba.port, ...relayOptions })
        addCleanup(relay.stop)
        const root = await library.addRoot({ ...samba.fields, port: relay.port, displayName })
        return { samba, relay, root }
      })
      await runCleanups()
    },
    { auto: true },
  ],

  /** `addLocalRoot(directory, displayName)` resolves to the new root. */
  addLocalRoot: ({ library }, use) =>
    use((localUri, displayName = 'Media') =>
      library.addRoot({ kind: 'local', localUri, displayName }),
    ),
})
