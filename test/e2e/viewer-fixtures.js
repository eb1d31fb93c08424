// The fixtures, locators and gestures of the Image Viewer and PDF Reader tests.
import { readQuadrantColors } from '../support/media.js'
import { getEntry, openEntries } from './browse.js'
import { createTemporaryDirectory, expect, test as baseTest } from './fixtures.js'

const GESTURE_STEP_COUNT = 6

export const test = baseTest.extend({
  /**
   * `openShare(tree)` serves `tree` from Samba through a relay, and opens it in the Folder Browser.
   * `tree` is a directory path, or the argument of `createTemporaryDirectory`.
   */
  openShare: ({ page, addRelayedRoot }, use) =>
    use(async (tree) => {
      const directory = typeof tree === 'string' ? tree : createTemporaryDirectory(tree)
      const { relay } = await addRelayedRoot(directory, 'Share')
      await openEntries(page, 'Share')
      return relay
    }),
})

/** The Image Viewer's current image. */
export const getImage = (page, name) => page.getByRole('img', { name, exact: true })

/** The rendered pages of the PDF Reader's current spread, or one of them. */
export const getPdfPages = (page, pageNumber) =>
  page
    .getByRole('img', { name: new RegExp(`^Page ${pageNumber ?? '\\d+'}$`) })
    .and(page.locator('[aria-busy="false"]'))

/** Waits until the tiles of `names` show no thumbnail. */
export async function expectTypeIcons(page, names) {
  for (const name of names) {
    await expect(getEntry(page, name)).toBeVisible()
    await expect(getEntry(page, name).locator('img')).toHaveCount(0)
  }
}

/** Waits for an <img> to load. Returns its natural size and the screen area of its pixels. */
export async function measureImage(image) {
  await image.scrollIntoViewIfNeeded()
  return image.evaluate(async (element) => {
    await element.decode()
    const { naturalWidth, naturalHeight } = element
    const box = element.getBoundingClientRect()
    const scale = Math.min(box.width / naturalWidth, box.height / naturalHeight)
    const [width, height] = [naturalWidth * scale, naturalHeight * scale]
    const [x, y] = [box.x + (box.width - width) / 2, box.y + (box.height - height) / 2]
    return { naturalWidth, naturalHeight, area: { x, y, width, height } }
  })
}

export async function captureImage(image) {
  const { area } = await measureImage(image)
  return image.page().screenshot({ clip: area })
}

export const readDisplayedColors = async (image) => readQuadrantColors(await captureImage(image))

/** @param {{ from: [number, number], to: [number, number] }[]} paths One per finger. */
export async function dragTouches(page, paths) {
  const session = await page.context().newCDPSession(page)
  for (let step = 0; step <= GESTURE_STEP_COUNT; step++) {
    const interpolate = (start, end) => start + ((end - start) * step) / GESTURE_STEP_COUNT
    await session.send('Input.dispatchTouchEvent', {
      type: step === 0 ? 'touchStart' : 'touchMove',
      touchPoints: paths.map(({ from, to }, id) => ({
        id,
        x: interpolate(from[0], to[0]),
        y: interpolate(from[1], to[1]),
      })),
    })
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] })
  await session.detach()
}

export const swipeLeft = (page) => dragTouches(page, [{ from: [340, 300], to: [50, 300] }])

export const swipeRight = (page) => dragTouches(page, [{ from: [50, 300], to: [340, 300] }])

export const pinchOut = (page) =>
  dragTouches(page, [
    { from: [165, 420], to: [15, 420] },
    { from: [225, 420], to: [375, 420] },
  ])
