// What the desktop decoders do with bad files, without FFmpeg, and when playback is interrupted.
import { truncate, writeFile } from 'node:fs/promises'
import { findProgram } from '../../packages/desktop/host/programs.js'
import { recordFfmpegProcesses } from '../support/child-processes.js'
import { startFileServer } from '../support/file-server.js'
import { formatHlsPlaylist, writeLargeVideo, writeVideo } from '../support/media.js'
import { SLOW_WIFI } from '../support/relay.js'
import { getButton, openEntries } from './browse.js'
import { createTemporaryDirectory, expect } from './fixtures.js'
import { getVideoPlayer, test, waitForPlayback } from './player.js'

const AC3_AUDIO = { audioTracks: [{ codec: 'ac3' }] }

const getAlert = (page) => getVideoPlayer(page).getByRole('alert')

test.use({ expectedConsoleErrors: /Failed to load resource/ })

test('an MP4 file that is truncated before its index gets a plain message', async ({
  page,
  directory,
  addShareRoot,
}) => {
  await truncate(await writeVideo(`${directory}/film.mp4`), 50_000)
  await addShareRoot()

  await openEntries(page, 'Media', 'film.mp4')

  await expect(getAlert(page)).toContainText('This file is damaged')
})

// Chromium has its own HLS player, which it selects by content.
test('a playlist that is named as a video fetches nothing', async ({
  page,
  directory,
  addShareRoot,
}) => {
  const segmentServer = await startFileServer(createTemporaryDirectory())
  try {
    await writeFile(`${directory}/film.mp4`, formatHlsPlaylist(segmentServer.getUrl('segment.ts')))
    await addShareRoot()

    await openEntries(page, 'Media', 'film.mp4')

    await expect(getAlert(page)).toContainText('playlist')
    expect(segmentServer.requestedPaths).toEqual([])
  } finally {
    await segmentServer.close()
  }
})

test.describe('a transcoded video', () => {
  test.beforeEach(({ directory }) =>
    writeLargeVideo(`${directory}/film.mkv`, { sizeBytes: 100e6, ...AC3_AUDIO }),
  )

  test('shows an error instead of ending when the server dies', async ({ page, addShareRoot }) => {
    const { samba } = await addShareRoot(SLOW_WIFI)
    await openEntries(page, 'Media', 'film.mkv')
    await waitForPlayback(page, 'video')

    await samba.kill()

    await expect(getAlert(page)).toContainText('Share unreachable')
  })

  test('leaves no FFmpeg process once the player closes', async ({ page, addShareRoot }) => {
    await addShareRoot()
    const processes = recordFfmpegProcesses()
    await openEntries(page, 'Media', 'film.mkv')
    await waitForPlayback(page, 'video')
    await expect.poll(processes.countRunning).toBe(1)

    await page.keyboard.press('Escape')
    await getButton(page, 'Close player').click()

    await expect.poll(processes.countRunning).toBe(0)
    processes.stop()
  })
})

test.describe('without FFmpeg', () => {
  test.beforeEach(async ({ relaunch }) => {
    const { PATH } = process.env
    process.env.PATH = ''
    try {
      test.skip(Boolean(findProgram('ffmpeg')), 'FFmpeg is found even with an empty PATH')
      await relaunch()
    } finally {
      process.env.PATH = PATH
    }
  })

  test('AC-3 audio is an error that names the codec', async ({ page, directory, addShareRoot }) => {
    await writeVideo(`${directory}/film.mkv`, AC3_AUDIO)
    await addShareRoot()

    await openEntries(page, 'Media', 'film.mkv')

    await expect(getAlert(page)).toContainText(/AC-3 audio.*install FFmpeg/)
  })

  test('a video without an audio track plays', async ({ page, directory, addShareRoot }) => {
    await writeVideo(`${directory}/film.mkv`, { durationSeconds: 30, audioTracks: [] })
    await addShareRoot()

    await openEntries(page, 'Media', 'film.mkv')

    await waitForPlayback(page, 'video')
    await expect(getAlert(page)).toBeHidden()
  })
})
