// `npm start` as a real process. A wrapper script makes its Chromium headless and inspectable.
import { chmodSync, readdirSync } from 'node:fs'
import path from 'node:path'
import { test as baseTest, chromium, expect } from '@playwright/test'
import { findFreePort } from '../../dev/samba.js'
import { probeHost } from '../../packages/desktop/host/drivers/probe-host.js'
import { findProgram } from '../../packages/desktop/host/programs.js'
import { startCommand } from '../support/commands.js'
import {
  NON_LINUX_SKIP_REASON,
  listProcessTree,
  waitForProcessesToExit,
} from '../support/process-tree.js'
import { skipWithoutPrograms } from '../support/programs.js'
import { createTemporaryDirectory } from '../support/temporary-directory.js'
import { waitUntil } from '../support/wait-until.js'
import { getButton } from './browse.js'

const test = baseTest.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructuring pattern.
  startPleat: async ({}, use) => {
    const args = ['--no-sandbox', '--data-dir', createTemporaryDirectory()]
    const commands = []
    await use((env) => {
      commands.push(startCommand('packages/desktop/host/main.js', { args, env }))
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
    })

    await waitUntil(() => probeHost('127.0.0.1', port))
    const browser = await chromium.connectOverCDP(`http://127.0.0.1:${port}`)
    const page = await waitUntil(() => browser.contexts()[0].pages()[0])
    await expect(getButton(page, 'Add local folder')).toBeVisible()
    await use({ command, page, tmpDirectory, pids: listProcessTree(command.pid) })
  },
})

test.skip(Boolean(NON_LINUX_SKIP_REASON), NON_LINUX_SKIP_REASON)
skipWithoutPrograms(test, 'chromium')

const listProfileNames = (directory) =>
  readdirSync(directory).filter((name) => name.startsWith('pleat-profile-'))

async function expectCleanExit({ command, pids, tmpDirectory }) {
  expect(await command.waitForExit()).toBe(0)
  await waitForProcessesToExit(pids)
  expect(listProfileNames(tmpDirectory)).toEqual([])
}

test('closing the window leaves no process or browser profile', async ({ launch }) => {
  expect(listProfileNames(launch.tmpDirectory)).toHaveLength(1)
  await launch.page.close()
  await expectCleanExit(launch)
})

test('Ctrl-C leaves no process or browser profile', async ({ launch }) => {
  launch.command.interrupt()
  await expectCleanExit(launch)
})

test('Chromium exits when the host is killed', async ({ launch }) => {
  process.kill(launch.command.pid, 'SIGKILL')
  await expect(waitForProcessesToExit(launch.pids)).resolves.toBe(true)
})

test('a second launch on the same data exits with one line', async ({ startPleat }) => {
  await startPleat({ PLEAT_CHROMIUM: 'missing' }).waitForOutput(/Pleat is running/)
  const command = startPleat({ PLEAT_CHROMIUM: 'missing' })
  expect(await command.waitForExit()).toBe(1)
  expect(command.getOutput()).toMatch(/^Pleat is already running on the data in .*\n$/)
})

test('without Chromium, it prints an address that opens the app', async ({ startPleat, page }) => {
  const command = startPleat({ PLEAT_CHROMIUM: 'missing' })
  const [launchUrl] = await command.waitForOutput(/http:\S+/)
  expect(command.getOutput()).toContain('Chromium was not found')
  await page.goto(launchUrl)
  await expect(getButton(page, 'Add local folder')).toBeVisible()
})

test('without a display, it names that cause', async ({ startPleat }) => {
  const command = startPleat({
    DISPLAY: undefined,
    WAYLAND_DISPLAY: undefined,
    XDG_SESSION_TYPE: 'tty',
  })
  await command.waitForOutput(/Pleat is running/)
  expect(command.getOutput()).toContain('There is no display')
})
