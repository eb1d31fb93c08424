// The Video Player and its mini player, streaming from Samba.
import { stat, writeFile } from 'node:fs/promises'
import { formatSrt, writeAudio, writeLargeVideo, writeVideo } from '../support/media.js'
import { getButton, getEntry, getRadio, openEntries, openTab } from './browse.js'
import { expect } from './fixtures.js'
import {
  dragVertically,
  getMiniPlayer,
  getSeekBar,
  getVideoPlayer,
  moveToSeekFraction,
  POSITION_PRECISION,
  pressVideoButton,
  readPositionMs,
  showVideoControls,
  test,
  waitForPlayback,
} from './player.js'

const TRANSPORT_BUTTON_NAMES = /^(Back 10 seconds|Pause|Forward 10 seconds)$/
const SMALL_VIDEO = { durationSeconds: 100, size: '64x36', audioTracks: [] }

const createCues = (text) => [{ startMs: 0, endMs: 90_000, text }]

const getTransportButtons = (scope) => scope.getByRole('button', { name: TRANSPORT_BUTTON_NAMES })

const getGroup = (page, name) => page.getByRole('group', { name })

async function playVideo(page, fileName) {
  await openEntries(page, 'Media', fileName)
  await waitForPlayback(page, 'video')
}

test('Acceptance 6: an MKV plays before it has transferred, with nothing in Downloads', async ({
  page,
  library,
  directory,
  addShareRoot,
}) => {
  const videoPath = await writeLargeVideo(`${directory}/film.mkv`, { sizeBytes: 200_000_000 })
  const { relay } = await addShareRoot()
  await playVideo(page, 'film.mkv')

  expect(relay.downstreamBytes).toBeLessThan((await stat(videoPath)).size / 2)
  expect(await library.listDownloads()).toEqual([])
})

test('only the sidecars of the open video are offered', async ({
  page,
  directory,
  addShareRoot,
}) => {
  await writeVideo(`${directory}/ep1.mkv`, SMALL_VIDEO)
  await writeFile(`${directory}/ep1.en.srt`, formatSrt(createCues('Episode one')))
  await writeFile(`${directory}/ep10.srt`, formatSrt(createCues('Episode ten')))
  await addShareRoot()
  await playVideo(page, 'ep1.mkv')
  await expect(page.getByText('Episode one')).toBeVisible()

  await pressVideoButton(page, 'Audio and subtitles')

  const options = page.getByRole('radiogroup', { name: 'Subtitles' }).getByRole('radio')
  await expect(options).toHaveText([/^Off/, /^English/])
})

test('an embedded subtitle track shows once it is selected', async ({
  page,
  directory,
  addShareRoot,
}) => {
  const subtitleTrack = { language: 'ger', cues: createCues('Guten Abend') }
  await writeVideo(`${directory}/film.mkv`, { ...SMALL_VIDEO, subtitleTrack })
  await addShareRoot()
  await playVideo(page, 'film.mkv')

  await pressVideoButton(page, 'Audio and subtitles')
  await getRadio(page, 'German').click()
  await getButton(page, 'Close').click()
  await pressVideoButton(page, 'Back 10 seconds')

  await expect(page.getByText('Guten Abend')).toBeVisible()
})

test.describe('with a phone’s settings', () => {
  test.use({ isHandheld: true, hasTouch: true })

  test.beforeEach(async ({ directory, addShareRoot }) => {
    await writeVideo(`${directory}/clip.mp4`, SMALL_VIDEO)
    await addShareRoot()
  })

  test('Acceptance 11: with center buttons off, play and ±10 s are in the bottom bar only', async ({
    page,
  }) => {
    await openTab(page, 'Settings')
    const centerSwitch = page.getByRole('switch', { name: 'Center playback buttons' })
    await expect(centerSwitch).toBeChecked()
    await centerSwitch.click()
    await openTab(page, 'Libraries')
    await playVideo(page, 'clip.mp4')

    await expect(getTransportButtons(getGroup(page, 'Bottom bar'))).toHaveCount(3)
    await expect(getTransportButtons(page)).toHaveCount(3)
  })

  test('the center buttons hide during playback, and work again after a tap', async ({ page }) => {
    await playVideo(page, 'clip.mp4')
    const pauseButton = getButton(getGroup(page, 'Center controls'), 'Pause')
    const isShown = () =>
      pauseButton.evaluate((element) => element.checkVisibility({ opacityProperty: true }))
    await expect.poll(isShown, { intervals: [100] }).toBe(false)

    await page.touchscreen.tap(200, 200)
    await pauseButton.tap()

    await expect(page.locator('video')).toHaveJSProperty('paused', true)
  })
})

test.describe('while a video plays', () => {
  test.beforeEach(async ({ page, directory, addShareRoot }) => {
    await Promise.all([
      writeVideo(`${directory}/clip.mp4`, SMALL_VIDEO),
      writeAudio(`${directory}/song.wav`, { durationSeconds: 30 }),
    ])
    await addShareRoot()
    await playVideo(page, 'clip.mp4')
  })

  test('dragging down and expanding again never interrupts it', async ({ page }) => {
    const recording = await page.locator('video').evaluateHandle((element) => {
      const eventTypes = []
      for (const type of ['emptied', 'loadstart', 'pause', 'seeking']) {
        element.addEventListener(type, () => eventTypes.push(type))
      }
      return { element, eventTypes }
    })

    await showVideoControls(page)
    await dragVertically(page, getVideoPlayer(page).getByRole('heading'), 300)
    await expect
      .poll(async () => (await page.locator('video').boundingBox()).height)
      .toBeLessThan(64)
    await getButton(getMiniPlayer(page), 'Expand player').click()
    await waitForPlayback(page, 'video')

    const actual = await recording.evaluate(({ element, eventTypes }) => ({
      isMounted: element.isConnected,
      eventTypes,
    }))
    expect(actual).toEqual({ isMounted: true, eventTypes: [] })
  })

  test('the screens beneath cannot take focus', async ({ page }) => {
    await expect(page.getByTestId('item-cell').first()).toBeHidden()
    const isFocusOutside = () =>
      getVideoPlayer(page).evaluate(
        (player) =>
          document.activeElement !== document.body && !player.contains(document.activeElement),
      )

    for (let pressCount = 0; pressCount < 14; pressCount++) {
      await page.keyboard.press('Tab')
      expect(await isFocusOutside()).toBe(false)
    }
  })

  test('Space, the arrows and Escape control it', async ({ page }) => {
    // The pressed tile keeps the focus, and so Space, until the player has slid over it.
    await expect(page.getByTestId('item-cell').and(page.locator(':focus'))).toHaveCount(0)
    await page.keyboard.press('Space')
    await expect(page.locator('video')).toHaveJSProperty('paused', true)
    const pausedPositionMs = await readPositionMs(page)

    for (const key of ['ArrowRight', 'ArrowRight', 'ArrowLeft']) await page.keyboard.press(key)
    const readSeconds = () => page.locator('video').evaluate((element) => element.currentTime)
    await expect.poll(readSeconds).toBeCloseTo(pausedPositionMs / 1000 + 10, POSITION_PRECISION)

    await page.keyboard.press('Escape')
    await expect(getMiniPlayer(page)).toBeVisible()
  })

  test('starting a track stops it', async ({ page }) => {
    await pressVideoButton(page, 'Minimize player')
    await getEntry(page, 'song.wav').click()
    await waitForPlayback(page, 'audio')

    await expect(page.locator('video')).toHaveCount(0)
  })

  test('a drag on the seek bar seeks once, on release', async ({ page }) => {
    await pressVideoButton(page, 'Pause')
    const seekSeconds = await page.locator('video').evaluateHandle((element) => {
      const seconds = []
      element.addEventListener('seeking', () => seconds.push(Math.round(element.currentTime)))
      return seconds
    })

    await moveToSeekFraction(page, 0.1)
    await page.mouse.down()
    for (const fraction of [0.3, 0.9, 0.5]) await moveToSeekFraction(page, fraction)
    await page.mouse.up()

    await expect.poll(() => seekSeconds.jsonValue()).toEqual([50])
  })

  test('after 20 drags back and forth, the preview shows the newest position', async ({
    page,
    library,
  }) => {
    await pressVideoButton(page, 'Pause')
    await getSeekBar(page).hover()
    await page.mouse.down()
    for (let dragCount = 0; dragCount < 20; dragCount++) {
      await moveToSeekFraction(page, dragCount / 100)
      await moveToSeekFraction(page, 1 - dragCount / 100)
    }
    await moveToSeekFraction(page, 0.605)

    const [{ id }] = await library.listHistory()
    const [{ previewUrl }] = await library.getMediaUrls([id])
    const expectedFrame = await (await page.request.get(`${previewUrl}?positionMs=60000`)).body()
    await expect(page.getByAltText('Seek preview').last()).toHaveAttribute(
      'src',
      `data:image/jpeg;base64,${expectedFrame.toString('base64')}`,
    )
  })

  test('preview requests are aborted when the thumb moves on or is released', async ({ page }) => {
    const getPositionParameter = (request) => new URL(request.url()).searchParams.get('positionMs')
    const waitForPreviewEvent = (type, positionMs) =>
      page.waitForEvent(type, (request) => getPositionParameter(request) === String(positionMs))
    // An unhandled route stays pending, as a request to a slow share would.
    await page.route(/positionMs=/, () => {})
    await pressVideoButton(page, 'Pause')
    await moveToSeekFraction(page, 0.205)

    await Promise.all([waitForPreviewEvent('request', 20_000), page.mouse.down()])
    const [supersededRequest] = await Promise.all([
      waitForPreviewEvent('requestfailed', 20_000),
      waitForPreviewEvent('request', 70_000),
      moveToSeekFraction(page, 0.705),
    ])
    const [releasedRequest] = await Promise.all([
      waitForPreviewEvent('requestfailed', 70_000),
      page.mouse.up(),
    ])

    expect(supersededRequest.failure().errorText).toBe('net::ERR_ABORTED')
    expect(releasedRequest.failure().errorText).toBe('net::ERR_ABORTED')
  })
})
