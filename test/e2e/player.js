// The fixtures, locators and steps of the player tests.
import { skipWithoutPrograms } from '../support/programs.js'
import { getButton } from './browse.js'
import { test as baseTest, createTemporaryDirectory, expect } from './fixtures.js'

/** For `toBeCloseTo` on seconds: a tolerance of about 1.6 s. */
export const POSITION_PRECISION = -0.5

export const test = baseTest.extend({
  /** An empty directory for the test's media files. */
  // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructuring pattern.
  directory: ({}, use, testInfo) => {
    skipWithoutPrograms(testInfo, 'ffmpeg', 'ffprobe')
    return use(createTemporaryDirectory())
  },

  /** `addShareRoot(relayOptions)` serves `directory` from Samba, as the root "Media". */
  addShareRoot: ({ directory, addRelayedRoot }, use) =>
    use((relayOptions) => addRelayedRoot(directory, 'Media', relayOptions)),
})

export const getVideoPlayer = (page) => page.getByRole('region', { name: 'Video player' })

export const getAudioPlayer = (page) => page.getByRole('region', { name: 'Audio player' })

export const getMiniPlayer = (page) => page.getByRole('region', { name: 'Mini player' })

export const getSeekBar = (page) => page.getByRole('slider', { name: 'Seek' })

/** Returns the position that the full player shows. */
export const readPositionMs = async (page) =>
  Number(await getSeekBar(page).getAttribute('aria-valuenow'))

/** Waits until the page's <video> or <audio> element is advancing. */
export async function waitForPlayback(page, tagName) {
  const readPlayedSeconds = () =>
    page.locator(tagName).evaluate(({ played }) => {
      const getLength = (_, index) => played.end(index) - played.start(index)
      return Array.from(played, getLength).reduce((sum, length) => sum + length, 0)
    })
  let previousSeconds = await readPlayedSeconds()
  const hasAdvanced = async () => {
    const seconds = await readPlayedSeconds()
    const isAdvancing = seconds > previousSeconds
    previousSeconds = seconds
    return isAdvancing
  }
  await expect.poll(hasAdvanced, { intervals: [100], timeout: 30_000 }).toBe(true)
}

/** Moves the mouse over the picture, which shows the controls if they have hidden. */
export async function showVideoControls(page) {
  await page.mouse.move(100, 200)
  await page.mouse.move(100, 201)
}

export async function pressVideoButton(page, name) {
  await showVideoControls(page)
  await getButton(getVideoPlayer(page), name).click()
}

/** Moves the mouse to `fraction` of the seek bar's width. */
export async function moveToSeekFraction(page, fraction) {
  const { x, y, width, height } = await getSeekBar(page).boundingBox()
  await page.mouse.move(x + width * fraction, y + height / 2)
}

export async function seekToFraction(page, fraction) {
  await showVideoControls(page)
  const { width, height } = await getSeekBar(page).boundingBox()
  await getSeekBar(page).click({ position: { x: width * fraction, y: height / 2 } })
}

/** Drags the mouse vertically by `distance`, starting at the center of `locator`. */
export async function dragVertically(page, locator, distance) {
  await locator.hover()
  const { x, y, width, height } = await locator.boundingBox()
  await page.mouse.down()
  await page.mouse.move(x + width / 2, y + height / 2 + distance, { steps: 8 })
  await page.mouse.up()
}

/**
 * Headless Chromium has no lock screen, so this records the Media Session handlers that one would
 * call. Call it before playback starts. Returns `sendCommand(action, details)`.
 */
export async function connectLockScreen(page) {
  const handlers = await page.evaluateHandle(() => {
    const handlersByAction = {}
    const setActionHandler = navigator.mediaSession.setActionHandler.bind(navigator.mediaSession)
    navigator.mediaSession.setActionHandler = (action, handler) => {
      handlersByAction[action] = handler
      setActionHandler(action, handler)
    }
    return handlersByAction
  })
  return (action, details) =>
    handlers.evaluate((byAction, command) => byAction[command.action](command), {
      action,
      ...details,
    })
}

/** Reports the page as hidden, as a browser does when the screen locks. */
export function hidePage(page) {
  return page.evaluate(() => {
    Object.defineProperties(document, {
      visibilityState: { value: 'hidden' },
      hidden: { value: true },
    })
    document.dispatchEvent(new Event('visibilitychange'))
  })
}
