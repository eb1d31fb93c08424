// Fixtures that run `npm start` as a real process. A wrapper script makes its Chromium headless and
// inspectable.
import { chmodSync } from 'node:fs'
import path from 'node:path'
import { test as baseTest, chromium, expect } from '@playwright/test'
import { findFreePort } from '../../dev/samba.js'
import { probeHost } from '../../packages/desktop/host/drivers/probe-host.js'
import { findProgram } from '../../packages/desktop/host/programs.js'
import { startCommand } from '../support/commands.js'
import { createNoKeyringEnv } from '../support/keyring.js'
import { listProcessTree } from '../support/process-tree.js'
import { createTemporaryDirectory } from '../support/temporary-directory.js'
import { waitUntil } from '../support/wait-until.js'
import { getButton } from './browse.js'

export const test = baseTest.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructuring pattern.
  dataDir: ({}, use) => use(createTemporaryDirectory()),

  /** `startPleat(env)` returns a Command, which is stopped after the test. */
  startPleat: async ({ dataDir }, use) => {
    const args = ['--no-sandbox', '--data-dir', dataDir]
    const commands = []
    await use((env) => {
      const options = { args, env: { ...createNoKeyringEnv(), ...env } }
      commands.push(startCommand('packages/desktop/host/main.js', options))
      return commands.at(-1)
    })
    await Promise.all(commands.map((command) => command.stop()))
  },

  /** A launch whose window shows the Libraries screen. */
  launch: async ({ startPleat }, use) => {
    const port = await findFreePort('127.0.0.1')
    const tmpDirectory = createTemporaryDirectory()
    const script = `#!/bin/sh\nexec "$REAL_CHROMIUM" --ozone-platform=headless --remote-debugging-port=${port} "$@"`
    const wrapperPath = path.join(createTemporaryDirectory({ chromium: script }), 'chromium')
    chmodSync(wrapperPath, 0o700)
    const command = startPleat({
      PLEAT_CHROMIUM: wrapperPath,
      REAL_CHROMIUM: findProgram('chromium'),
      TMPDIR: tmpDirectory,
      XDG_CACHE_HOME: tmpDirectory,
    })

    await waitUntil(() => probeHost('127.0.0.1', port))
    const browser = await chromium.connectOverCDP(`http://127.0.0.1:${port}`)
    const page = await waitUntil(() => browser.contexts()[0].pages()[0])
    await expect(getButton(page, 'Add local folder')).toBeVisible()
    await use({ command, page, tmpDirectory, pids: listProcessTree(command.pid) })
  },
})
