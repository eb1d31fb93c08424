// The PDF Reader, on a Samba share.
import { rmSync, statSync } from 'node:fs'
import path from 'node:path'
import sharp from 'sharp'
import { QUADRANT_COLORS, readQuadrantColors } from '../support/media.js'
import { createPdf, writeScannedPdf } from '../support/pdf.js'
import { getButton, getEntry, getField, getVisibleText, openEntries } from './browse.js'
import { createTemporaryDirectory, expect } from './fixtures.js'
import {
  expectTypeIcons,
  getPdfPages,
  measureImage,
  swipeLeft,
  swipeRight,
  test,
} from './viewer-fixtures.js'

const BOOK = await createPdf({ pageCount: 6 })

const getSwitch = (page, name) => page.getByRole('switch', { name, exact: true })

/** Waits until the pages on screen, from left to right, are `expected`. */
async function expectPages(page, expected) {
  const readPageNumbers = () =>
    getPdfPages(page).evaluateAll((elements) =>
      elements
        .map((element) => ({ label: element.ariaLabel, box: element.getBoundingClientRect() }))
        .filter(({ box }) => box.left >= 0 && box.right <= window.innerWidth)
        .sort((first, second) => first.box.left - second.box.left)
        .map(({ label }) => Number(label.replace('Page ', ''))),
    )
  await expect.poll(readPageNumbers, { intervals: [50] }).toEqual(expected)
}

async function openBook({ page, openShare }, bytes = BOOK) {
  const relay = await openShare({ 'book.pdf': bytes })
  await openEntries(page, 'book.pdf')
  await expectPages(page, [1])
  return relay
}

// The Image Viewer's tests cover the pager's animations.
test.use({ hasTouch: true, contextOptions: { reducedMotion: 'reduce' } })

test('Acceptance 9: toggling spread mode shows two pages side by side', async ({
  page,
  openShare,
}) => {
  await openBook({ page, openShare })
  await getSwitch(page, 'Spread').click()

  await expectPages(page, [1, 2])
  const left = await getPdfPages(page, 1).boundingBox()
  expect(await getPdfPages(page, 2).boundingBox()).toEqual({ ...left, x: left.x + left.width })
  expect(await readQuadrantColors(await getPdfPages(page, 2).screenshot())).toEqual(QUADRANT_COLORS)
  await expect(getVisibleText(page, 'Pages 1–2 of 6')).toBeVisible()
})

test('swipes show the spreads of each layout in reading order', async ({ page, openShare }) => {
  await openBook({ page, openShare })
  for (const { toggles, swipeForward, spreads } of [
    { toggles: ['Spread'], swipeForward: swipeLeft, spreads: '1-2, 3-4, 5-6' },
    { toggles: ['Cover alone'], swipeForward: swipeLeft, spreads: '1, 2-3, 4-5, 6' },
    {
      toggles: ['Cover alone', 'Right to left'],
      swipeForward: swipeRight,
      spreads: '2-1, 4-3, 6-5',
    },
  ]) {
    await page.keyboard.press('Home')
    for (const name of toggles) await getSwitch(page, name).click()
    for (const [index, spread] of spreads.split(', ').entries()) {
      if (index > 0) await swipeForward(page)
      await expectPages(page, spread.split('-').map(Number))
    }
  }
})

test('the arrow buttons, keys and slider change the page', async ({ page, openShare }) => {
  await page.setViewportSize({ width: 1280, height: 800 })
  await openBook({ page, openShare })
  await getButton(page, 'Next page').click()
  await expectPages(page, [2])
  await page.keyboard.press('ArrowRight')
  await expectPages(page, [3])

  const slider = page.getByRole('slider', { name: 'Page' })
  const { width, height } = await slider.boundingBox()
  await slider.click({ position: { x: width - 2, y: height / 2 } })
  await expectPages(page, [6])
})

test('each file resumes at its own page and layout after a relaunch', async ({
  page,
  openShare,
  relaunch,
}) => {
  await openShare({ 'book.pdf': BOOK, 'other.pdf': BOOK })
  await openEntries(page, 'book.pdf')
  await getSwitch(page, 'Cover alone').click()
  await page.keyboard.press('PageDown')
  await expectPages(page, [2, 3])

  await relaunch()
  await openEntries(page, 'Share', 'book.pdf')
  await expectPages(page, [2, 3])
  await getButton(page, 'Back').click()
  await openEntries(page, 'other.pdf')
  await expectPages(page, [1])
})

test('a zoomed page is rendered at screen resolution', async ({ page, openShare }) => {
  // Half-point stripes average to gray at fit scale, so magnifying that canvas cannot resolve them.
  const drawStripes = (document) => {
    for (let x = 0; x < document.page.width; x++) document.rect(x, 0, 0.5, document.page.height)
    document.fill('black')
  }
  await openBook({ page, openShare }, await createPdf({ pageCount: 1, drawPage: drawStripes }))
  for (let step = 0; step < 6; step++) await page.keyboard.press('+')
  await expect(getVisibleText(page, '800%')).toBeVisible()

  const readContrast = async () => {
    const screenshot = await page.screenshot({ clip: { x: 0, y: 300, width: 390, height: 20 } })
    return (await sharp(screenshot).stats()).channels[0].stdev
  }
  await expect.poll(readContrast).toBeGreaterThan(100)
})

test('an encrypted PDF opens only with its password', async ({ page, openShare }) => {
  const password = crypto.randomUUID().slice(0, 8)
  await openShare({ 'locked.pdf': await createPdf({ password }) })
  await openEntries(page, 'locked.pdf')
  await getField(page, 'Password').fill(`not ${password}`)
  await getButton(page, 'Unlock').click()
  await expect(page.getByRole('alert')).toHaveText('That password is wrong. Try again.')

  await getField(page, 'Password').fill(password)
  await page.keyboard.press('Enter')
  await expectPages(page, [1])
})

test('a script in a PDF does not run', async ({ page, openShare }) => {
  const dialogMessages = []
  page.on('dialog', (dialog) => {
    dialogMessages.push(dialog.message())
    return dialog.dismiss()
  })
  // A viewer that supports scripts runs the named ones when it opens the document.
  const drawPage = (document, pageNumber) =>
    document.addNamedJavaScript(`script${pageNumber}`, 'app.alert("Script ran")')
  await openBook({ page, openShare }, await createPdf({ pageCount: 2, drawPage }))
  await page.keyboard.press('ArrowRight')
  await expectPages(page, [2])

  expect(dialogMessages).toEqual([])
})

test('page 1 of a 150 MB scan reads less than 5% of the file', async ({ page, openShare }) => {
  const filePath = path.join(createTemporaryDirectory(), 'scan.pdf')
  await writeScannedPdf(filePath, { pageCount: 300 })
  const { size } = statSync(filePath)
  expect(size).toBeGreaterThan(150_000_000)

  // The count includes the thumbnail and the preloaded second page.
  const relay = await openShare(path.dirname(filePath))
  await measureImage(getEntry(page, 'scan.pdf').locator('img'))
  await openEntries(page, 'scan.pdf')
  await expect(page.locator('canvas')).toHaveCount(2)
  expect(relay.downstreamBytes).toBeLessThan(size * 0.05)
  rmSync(filePath)
})

test.describe('errors', () => {
  test.use({ expectedConsoleErrors: /Failed to load resource/ })

  const BAD_FILES = {
    'empty.pdf': '',
    'misnamed.pdf': 'This is a text file.',
    'truncated.pdf': BOOK.subarray(0, BOOK.length / 2),
  }

  test('an empty, misnamed or truncated PDF gets a message without Retry', async ({
    page,
    openShare,
  }) => {
    await openShare(BAD_FILES)
    for (const name of Object.keys(BAD_FILES)) {
      await openEntries(page, name)
      await expect(page.getByRole('heading', { name: 'Can’t open this PDF' })).toBeVisible()
      await expect(getButton(page, 'Retry')).toHaveCount(0)
      await getButton(page, 'Back').click()
    }
  })

  test('a bad PDF keeps its type icon without being rendered again', async ({
    page,
    library,
    openShare,
  }) => {
    await openShare(BAD_FILES)
    await expectTypeIcons(page, Object.keys(BAD_FILES))

    const eventTypes = []
    library.subscribe(({ type }) => eventTypes.push(type))
    await getButton(page, 'Back').click()
    await openEntries(page, 'Share')
    await expectTypeIcons(page, Object.keys(BAD_FILES))
    expect(eventTypes).not.toContain('pdf-thumbnail-requested')
  })

  test('after a failed read, Retry continues at the same page', async ({ page, openShare }) => {
    const directory = createTemporaryDirectory()
    await writeScannedPdf(path.join(directory, 'scan.pdf'), { pageCount: 8 })
    const relay = await openShare(directory)
    await openEntries(page, 'scan.pdf')
    await expect(page.locator('canvas')).toHaveCount(2)

    await relay.setOffline(true)
    await page.getByRole('slider', { name: 'Page' }).click({ position: { x: 200, y: 22 } })
    await expect(page.getByRole('heading', { name: 'Can’t open this PDF' })).toBeVisible()
    await relay.setOffline(false)
    await getButton(page, 'Retry').click()
    await expectPages(page, [5])
  })
})
