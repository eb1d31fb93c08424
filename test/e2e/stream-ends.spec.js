// Files whose streams end before the duration that they report.
import { stat, truncate } from 'node:fs/promises'
import { runFfmpeg, writeAudio, writeVideo } from '../support/media.js'
import { openEntries } from './browse.js'
import { expect } from './fixtures.js'
import { POLL_OPTIONS, readElementState, waitForElementState } from './media-element.js'
import { connectLockScreen, test } from './player.js'

// More video than a MediaSource can hold.
const UNBUFFERABLE_BYTES = 170e6
const VIDEO_OPTIONS = { durationSeconds: 10, size: '128x72' }
const WRITERS_BY_FILE_NAME = {
  'direct.mp3': (path) => writeAudio(path, { durationSeconds: 10 }),
  'transcoded.mkv': (path) =>
    writeVideo(path, { ...VIDEO_OPTIONS, audioTracks: [{ codec: 'ac3' }] }),
}

for (const [fileName, writeMedia] of Object.entries(WRITERS_BY_FILE_NAME)) {
  test(`a truncated ${fileName} ends with a message`, async ({ page, directory, addLocalRoot }) => {
    const path = await writeMedia(`${directory}/${fileName}`)
    await truncate(path, Math.round((await stat(path)).size / 16))
    await addLocalRoot(directory)

    await openEntries(page, 'Media', fileName)

    await expect(page.getByRole('alert')).toContainText('This file is incomplete')
  })
}

test.describe('a transcoded video whose audio ends after a second', () => {
  async function waitForPosition(page, seconds) {
    const readCurrentTime = async () => (await readElementState(page.locator('video'))).currentTime
    await expect.poll(readCurrentTime, POLL_OPTIONS).toBeGreaterThan(seconds)
  }

  test.beforeEach(async ({ directory, addLocalRoot }) => {
    const clipPath = await writeVideo(`${directory}/clip.mkv`, {
      durationSeconds: 1,
      videoFilter: 'noise=alls=40:allf=t',
      audioTracks: [],
    })
    const loopCount = Math.ceil(UNBUFFERABLE_BYTES / (await stat(clipPath)).size)
    await runFfmpeg(`${directory}/film.mkv`, [
      ['-stream_loop', loopCount, '-i', clipPath, '-f', 'lavfi', '-i', 'sine=duration=1'],
      ['-c:v', 'copy', '-c:a', 'ac3'],
    ])
    await addLocalRoot(directory)
  })

  test('plays past the end of the audio', async ({ page }) => {
    await openEntries(page, 'Media', 'film.mkv')

    await waitForPosition(page, 1.2)
  })

  test('seeks across the end of the audio in both directions', async ({ page }) => {
    const sendCommand = await connectLockScreen(page)
    await openEntries(page, 'Media', 'film.mkv')
    await waitForPosition(page, 0)

    await sendCommand('seekto', { seekTime: 30 })
    await waitForPosition(page, 30.1)

    await sendCommand('pause')
    await sendCommand('seekto', { seekTime: 0 })
    await waitForElementState(page.locator('video'), { hasDecodedAudio: true })
  })
})
