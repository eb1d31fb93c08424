// What `npm start` exposes on disk, in its output and in process arguments while it streams.
import { randomUUID } from 'node:crypto'
import { expect } from '@playwright/test'
import { startSamba } from '../../dev/samba.js'
import { findFilesContaining } from '../support/find-files.js'
import { runFfmpeg } from '../support/media.js'
import {
  NON_LINUX_SKIP_REASON,
  listProcessTree,
  readCommandLine,
  waitForProcessesToExit,
} from '../support/process-tree.js'
import { skipWithoutPrograms } from '../support/programs.js'
import { createTemporaryDirectory } from '../support/temporary-directory.js'
import { getButton, getField, openEntries } from './browse.js'
import { test as baseTest } from './launch-fixtures.js'
import { waitForPlayback } from './player.js'

const PASSWORD = randomUUID()
const MEDIA_MARKER = randomUUID()

const test = baseTest.extend({
  /** A share with a WAV file whose samples are the bytes of MEDIA_MARKER. */
  // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructuring pattern.
  samba: async ({}, use) => {
    const directory = createTemporaryDirectory({ 'samples.raw': MEDIA_MARKER.repeat(30_000) })
    await runFfmpeg(`${directory}/track.wav`, [
      '-f',
      'u8',
      '-i',
      `${directory}/samples.raw`,
      '-c',
      'copy',
    ])
    const samba = await startSamba({ directory, password: PASSWORD })
    await use(samba)
    await samba.stop()
  },
})

test.skip(Boolean(NON_LINUX_SKIP_REASON), NON_LINUX_SKIP_REASON)
skipWithoutPrograms(test, 'chromium', 'ffmpeg', 'smbd', 'pdbedit')

test.beforeEach(async ({ samba, launch: { page } }) => {
  await getButton(page, 'Add SMB share').click()
  for (const label of ['Host', 'Port', 'Share', 'Username', 'Password']) {
    await getField(page, label).fill(String(samba.fields[label.toLowerCase()]))
  }
  await getButton(page, 'Test').click()
  await openEntries(page, 'media', 'track.wav')
  await waitForPlayback(page, 'audio')
})

// One launch serves all of these checks, because a launch takes seconds.
test('streaming exposes neither the media nor the password', async ({ launch, dataDir }) => {
  const { command, tmpDirectory } = launch
  const pids = listProcessTree(command.pid)
  const commandLines = pids.map(readCommandLine)
  // Chromium then flushes its profile and exits, and nothing removes the profile.
  process.kill(command.pid, 'SIGKILL')
  await waitForProcessesToExit(pids)

  const findFiles = (text) =>
    [dataDir, tmpDirectory].flatMap((directory) => findFilesContaining(directory, text))
  // The bundle is cacheable, so this proves that the search covers the browser's cache.
  expect(findFiles('Add SMB share')).not.toEqual([])

  expect.soft(findFiles(MEDIA_MARKER), 'files with media').toEqual([])
  expect.soft(findFiles(PASSWORD), 'files with the password').toEqual([])
  expect
    .soft(findFiles(Buffer.from(PASSWORD, 'utf16le')), 'files with the UTF-16 password')
    .toEqual([])
  expect.soft(command.getOutput(), 'output').not.toContain(PASSWORD)
  expect.soft(commandLines.join('\n'), 'process arguments').not.toContain(PASSWORD)
})
