// The Image Viewer, on a Samba share.
import { crc32 } from 'node:zlib'
import { QUADRANT_COLORS, createImage } from '../support/media.js'
import { getButton, getEntry, getRadio, getVisibleText, openEntries } from './browse.js'
import { expect, readSamplePhoto } from './fixtures.js'
import {
  dragTouches,
  expectTypeIcons,
  getImage,
  measureImage,
  pinchOut,
  readDisplayedColors,
  swipeLeft,
  swipeRight,
  test,
} from './viewer-fixtures.js'

const VIEWPORT_WIDTH = 390
const IMAGE = await createImage()

const createImageTree = (names) => Object.fromEntries(names.map((name) => [name, IMAGE]))
const createNumberedTree = (count) =>
  createImageTree(Array.from({ length: count }, (_, index) => `${index + 1}.jpg`))

const readImageArea = async (page, name) => (await measureImage(getImage(page, name))).area
const pollImageWidth = (page, name) =>
  expect.poll(async () => (await readImageArea(page, name)).width)

/** The originals that are mounted, including those of hidden neighbors. */
const getMountedImages = (page) => page.locator('img[alt$=".jpg"]')

async function expectCurrentImage(page, name) {
  await expect(page.getByRole('heading', { name, exact: true })).toBeVisible()
  await expect.poll(async () => (await getImage(page, name).boundingBox()).x).toBe(0)
  await measureImage(getImage(page, name))
}

async function openImage(page, name) {
  await openEntries(page, name)
  await expectCurrentImage(page, name)
}

test.describe('on a phone', () => {
  test.use({ hasTouch: true, isHandheld: true })

  test('swipes through the images in display order, and adds each to history', async ({
    page,
    library,
    openShare,
  }) => {
    await openShare({ ...createImageTree(['EP.1.jpg', 'ep.2.jpg', 'EP.10.jpg']), 'ep.3.txt': 'x' })
    await openImage(page, 'EP.1.jpg')
    await swipeLeft(page)
    await expectCurrentImage(page, 'ep.2.jpg')
    await swipeLeft(page)
    await expectCurrentImage(page, 'EP.10.jpg')
    await expect(getVisibleText(page, '3 of 3')).toBeVisible()
    await swipeRight(page)

    const readHistory = async () => (await library.listHistory()).map(({ name }) => name)
    await expect.poll(readHistory).toEqual(['ep.2.jpg', 'EP.10.jpg', 'EP.1.jpg'])
  })

  test('a pinch zooms in, and a double tap returns to fit', async ({ page, openShare }) => {
    await openShare(createNumberedTree(1))
    await openImage(page, '1.jpg')
    await pinchOut(page)
    await pollImageWidth(page, '1.jpg').toBeGreaterThan(VIEWPORT_WIDTH * 2)
    await page.mouse.dblclick(195, 420)
    await pollImageWidth(page, '1.jpg').toBe(VIEWPORT_WIDTH)
  })

  test('a swipe pans a zoomed image to its edge before it changes the image', async ({
    page,
    openShare,
  }) => {
    await openShare(createNumberedTree(2))
    await openImage(page, '1.jpg')
    await page.mouse.dblclick(300, 420)
    await pollImageWidth(page, '1.jpg').toBe(VIEWPORT_WIDTH * 2.5)

    await swipeLeft(page)
    const { x, width } = await readImageArea(page, '1.jpg')
    expect(x + width).toBeCloseTo(VIEWPORT_WIDTH, 0)
    await swipeLeft(page)
    await expectCurrentImage(page, '2.jpg')
  })

  test('dragging down closes the viewer', async ({ page, openShare }) => {
    await openShare(createNumberedTree(1))
    await openImage(page, '1.jpg')
    await dragTouches(page, [{ from: [195, 300], to: [195, 620] }])
    await expect(getEntry(page, '1.jpg')).toBeVisible()
  })

  test('the action bar applies to the current image', async ({ page, library, openShare }) => {
    await openShare(createNumberedTree(3))
    await openImage(page, '1.jpg')
    await getButton(page, 'Show 3.jpg').tap()
    await getRadio(page, '4 stars').tap()
    await getButton(page, 'Add to favorites').tap()
    await getButton(page, 'Download').tap()

    await expect(getButton(page, 'On this device')).toBeVisible()
    expect(await library.listFavorites()).toMatchObject([
      { name: '3.jpg', stars: 4, downloadState: 'done' },
    ])
  })
})

test.describe('on desktop', () => {
  test.use({ viewport: { width: 1280, height: 800 } })

  test('the arrow buttons and keys change the image', async ({ page, openShare }) => {
    await openShare(createNumberedTree(3))
    await openImage(page, '1.jpg')
    await expect(getButton(page, 'Previous picture')).toBeDisabled()
    await getButton(page, 'Next picture').click()
    await expectCurrentImage(page, '2.jpg')
    await page.keyboard.press('ArrowRight')
    await expectCurrentImage(page, '3.jpg')
  })

  test('the wheel zooms around the pointer', async ({ page, openShare }) => {
    await openShare({ 'a.jpg': await createImage({ width: 800, height: 200 }) })
    await openImage(page, 'a.jpg')
    await page.mouse.move(320, 350)
    await page.mouse.wheel(0, -120)

    await pollImageWidth(page, 'a.jpg').toBeGreaterThan(1280)
    const { x, width } = await readImageArea(page, 'a.jpg')
    expect(x + width / 4).toBeCloseTo(320, 0)
  })

  test('only the current image and its neighbors are loaded', async ({ page, openShare }) => {
    await openShare(createNumberedTree(100))
    await openImage(page, '1.jpg')
    await page.keyboard.press('End')
    await page.keyboard.press('ArrowLeft')

    const readNames = () =>
      getMountedImages(page).evaluateAll((images) => images.map(({ alt }) => alt))
    await expect.poll(readNames).toEqual(['98.jpg', '99.jpg', '100.jpg'])
    expect(await page.getByRole('button', { name: /^Show \d+/ }).count()).toBeLessThan(30)
  })
})

test('all eight EXIF orientations are upright in the grid and in the viewer', async ({
  page,
  openShare,
}) => {
  const tree = {}
  for (let orientation = 1; orientation <= 8; orientation++) {
    tree[`${orientation}.jpg`] = await createImage({ orientation })
  }
  await openShare(tree)

  for (const name of Object.keys(tree)) {
    const thumbnail = getEntry(page, name).locator('img')
    expect(await readDisplayedColors(thumbnail), `tile ${name}`).toEqual(QUADRANT_COLORS)
  }
  await openEntries(page, '1.jpg')
  for (const name of Object.keys(tree)) {
    await expectCurrentImage(page, name)
    expect(await readDisplayedColors(getImage(page, name)), name).toEqual(QUADRANT_COLORS)
    await page.keyboard.press('ArrowRight')
  }
})

test('the thumbnail shows while the original loads', async ({ page, library, openShare }) => {
  await openShare(createNumberedTree(1))
  await measureImage(getEntry(page, '1.jpg').locator('img'))
  const [item] = await library.search({ query: '1.jpg' })
  const [{ imageUrl }] = await library.getMediaUrls([item.id])
  const pendingRoute = new Promise((resolve) => page.route(imageUrl, resolve))
  await openEntries(page, '1.jpg')

  const thumbnail = page.locator(`img[src="${item.thumbnailUrl}"]`).filter({ visible: true })
  const route = await pendingRoute
  expect((await measureImage(thumbnail)).area.width).toBe(VIEWPORT_WIDTH)
  await route.continue()
  await expect(thumbnail).toHaveCount(0)
})

test('a JPEG with trailing data, such as a motion photo, opens', async ({ page, openShare }) => {
  await openShare({ 'motion.jpg': Buffer.concat([IMAGE, Buffer.alloc(1000, 'video')]) })
  await openImage(page, 'motion.jpg')
  expect(await readDisplayedColors(getImage(page, 'motion.jpg'))).toEqual(QUADRANT_COLORS)
})

test.describe('errors', () => {
  test.use({ hasTouch: true, expectedConsoleErrors: /Failed to load resource/ })

  const BAD_FILES = {
    'a-empty.jpg': '',
    'b-misnamed.jpg': 'This is a text file.',
    'c-truncated.jpg': readSamplePhoto('bay').subarray(0, 10_000),
  }

  test('an empty, misnamed or truncated image gets a type icon and a message without Retry', async ({
    page,
    openShare,
  }) => {
    await openShare(BAD_FILES)
    await expectTypeIcons(page, Object.keys(BAD_FILES))

    await openEntries(page, 'a-empty.jpg')
    for (const name of Object.keys(BAD_FILES)) {
      await expect(page.getByRole('heading', { name })).toBeVisible()
      await expect(page.getByRole('heading', { name: 'Can’t show this picture' })).toBeInViewport()
      await expect(getButton(page, 'Retry')).toHaveCount(0)
      await swipeLeft(page)
    }
  })

  test('an image above the pixel limit is rejected with the limit', async ({ page, openShare }) => {
    // Only the dimensions in the IHDR chunk change, so decoding this file would fail differently.
    const png = await createImage({ format: 'png' })
    png.writeUInt32BE(20_000, 16)
    png.writeUInt32BE(20_000, 20)
    png.writeUInt32BE(crc32(png.subarray(12, 29)), 29)
    await openShare({ 'huge.png': png })
    await openEntries(page, 'huge.png')
    await expect(getVisibleText(page, /more than 256 megapixels/)).toBeVisible()
  })

  test('Retry loads the image once the share is reachable again', async ({ page, openShare }) => {
    const relay = await openShare(createNumberedTree(1))
    await measureImage(getEntry(page, '1.jpg').locator('img'))
    await relay.setOffline(true)
    await openEntries(page, '1.jpg')
    await expect(page.getByRole('heading', { name: 'Can’t show this picture' })).toBeVisible()

    await relay.setOffline(false)
    await getButton(page, 'Retry').tap()
    expect(await readDisplayedColors(getImage(page, '1.jpg'))).toEqual(QUADRANT_COLORS)
  })
})
