// How `npm start` starts and exits.
import { readdirSync } from 'node:fs'
import { expect } from '@playwright/test'
import { NON_LINUX_SKIP_REASON, waitForProcessesToExit } from '../support/process-tree.js'
import { skipWithoutPrograms } from '../support/programs.js'
import { getButton } from './browse.js'
import { test } from './launch-fixtures.js'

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
