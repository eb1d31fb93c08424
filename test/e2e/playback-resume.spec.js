// Playback continues from the right position after closing, a server restart or a server failure.
import { randomUUID } from 'node:crypto'
import { copyFile, writeFile } from 'node:fs/promises'
import { createImage, writeAudio, writeLargeVideo, writeVideo } from '../support/media.js'
import { SLOW_WIFI } from '../support/relay.js'
import { getButton, getEntry, getField, openEntries } from './browse.js'
import { expect } from './fixtures.js'
import {
  getMiniPlayer,
  getVideoPlayer,
  POSITION_PRECISION,
  pressVideoButton,
  readPositionMs,
  seekToFraction,
  test,
  waitForPlayback,
} from './player.js'

async function closeVideo(page) {
  await pressVideoButton(page, 'Minimize player')
  await getButton(getMiniPlayer(page), 'Close player').click()
}

/** Presses `button`, and returns the position at which the video element starts to play. */
async function pressAndReadStartSeconds(page, button) {
  const start = await page.evaluateHandle(() => ({
    seconds: new Promise((resolve) => {
      document.addEventListener('playing', ({ target }) => resolve(target.currentTime), true)
    }),
  }))
  await button.click()
  return start.evaluate(({ seconds }) => seconds)
}

/** Plays at 16 times the speed, so that the buffer runs out sooner. */
const fastForwardVideo = (page) =>
  page.locator('video').evaluate((element) => (element.playbackRate = 16))

test.use({ contextOptions: { reducedMotion: 'reduce' } })

test('after 201 photos, a finished video reopens at 0:00 and an unfinished one at 1:30', async ({
  page,
  library,
  directory,
  addShareRoot,
}) => {
  const videoOptions = { durationSeconds: 120, size: '128x72', audioTracks: [] }
  await copyFile(await writeVideo(`${directory}/a.mp4`, videoOptions), `${directory}/b.mp4`)
  const photo = await createImage({ width: 8, height: 8 })
  for (let index = 0; index < 201; index++) await writeFile(`${directory}/p${index}.jpg`, photo)
  const { root } = await addShareRoot()

  await openEntries(page, 'Media', 'a.mp4')
  await waitForPlayback(page, 'video')
  await pressVideoButton(page, 'Pause')
  await seekToFraction(page, 0.75)
  await pressVideoButton(page, 'Next')
  await waitForPlayback(page, 'video')
  await seekToFraction(page, 0.995)
  await expect(getButton(page, 'Replay')).toBeVisible()
  await closeVideo(page)
  const { sections } = await library.openFolder({ rootId: root.id, path: '/' })
  for (const item of sections[0].items) if (item.kind === 'image') await library.openItem(item.id)

  expect(await pressAndReadStartSeconds(page, getEntry(page, 'a.mp4'))).toBeCloseTo(
    90,
    POSITION_PRECISION,
  )
  await closeVideo(page)
  expect(await pressAndReadStartSeconds(page, getEntry(page, 'b.mp4'))).toBeCloseTo(
    0,
    POSITION_PRECISION,
  )
})

test('a track that needs a new password plays once the user has signed in', async ({
  page,
  directory,
  addShareRoot,
}) => {
  await writeAudio(`${directory}/song.wav`, { durationSeconds: 60 })
  const { samba } = await addShareRoot()
  await openEntries(page, 'Media')
  await expect(getEntry(page, 'song.wav')).toContainText('1:00')
  const password = randomUUID()
  await samba.setPassword(password)
  await samba.kill()
  await samba.restart()

  await getEntry(page, 'song.wav').click()
  await getField(page, 'Password').fill(password)
  await page.keyboard.press('Enter')

  await expect(page.locator('audio')).toHaveJSProperty('paused', false)
})

test.describe('when the server stops', () => {
  test.use({ expectedConsoleErrors: /Failed to load resource/ })

  test.beforeEach(async ({ directory }) => {
    await writeLargeVideo(`${directory}/ep1.mkv`, { sizeBytes: 200_000_000 })
    await writeVideo(`${directory}/ep2.mkv`, { durationSeconds: 1 })
  })

  test('a paused video plays on after a restart, with no error', async ({ page, addShareRoot }) => {
    const { samba } = await addShareRoot(SLOW_WIFI)
    await openEntries(page, 'Media', 'ep1.mkv')
    await waitForPlayback(page, 'video')
    await seekToFraction(page, 0.2)
    await waitForPlayback(page, 'video')
    await pressVideoButton(page, 'Pause')
    const pausedPositionMs = await readPositionMs(page)

    await samba.kill()
    const bufferedEndMs = await page
      .locator('video')
      .evaluate(({ buffered }) => buffered.length && buffered.end(buffered.length - 1) * 1000)
    await samba.restart()
    await pressVideoButton(page, 'Play')
    await waitForPlayback(page, 'video')

    expect(await readPositionMs(page)).toBeGreaterThanOrEqual(pausedPositionMs)
    await fastForwardVideo(page)
    const unbufferedPositionMs = Math.max(pausedPositionMs, bufferedEndMs) + 8000
    await expect.poll(() => readPositionMs(page)).toBeGreaterThan(unbufferedPositionMs)
    await expect(page.getByRole('alert')).toHaveCount(0)
  })

  test('a playing video shows an error, and Retry continues from the same position', async ({
    page,
    library,
    addShareRoot,
  }) => {
    const { samba } = await addShareRoot(SLOW_WIFI)
    await openEntries(page, 'Media', 'ep1.mkv')
    await expect.poll(() => readPositionMs(page)).toBeGreaterThan(1000)

    await samba.kill()
    await fastForwardVideo(page)

    await expect(getVideoPlayer(page).getByRole('alert')).toContainText('Share unreachable')
    const positionMs = await readPositionMs(page)
    await expect.poll(() => library.listHistory()).toMatchObject([{ name: 'ep1.mkv', positionMs }])

    await samba.restart()
    const startSeconds = await pressAndReadStartSeconds(page, getButton(page, 'Retry'))

    expect(startSeconds).toBeCloseTo(positionMs / 1000, POSITION_PRECISION)
  })
})
