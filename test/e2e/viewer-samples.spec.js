// The public sample files in the grid and the viewers, on a Samba share.
import path from 'node:path'
import sharp from 'sharp'
import { SAMPLE_DIRECTORY, SAMPLES_SKIP_REASON, listSamples } from '../support/media.js'
import { skipWithoutPrograms } from '../support/programs.js'
import {
  getButton,
  getEntry,
  getField,
  getVisibleText,
  openEntries,
  readListedNames,
} from './browse.js'
import { expect } from './fixtures.js'
import { captureImage, getImage, getPdfPages, measureImage, test } from './viewer-fixtures.js'

// Excludes rounded corners, where the background shows.
const EDGE_INSET = 8

test.skip(Boolean(SAMPLES_SKIP_REASON), SAMPLES_SKIP_REASON)
// In this window every tile is mounted, and no control overlaps an image or a page.
test.use({ viewport: { width: 390, height: 1700 }, contextOptions: { reducedMotion: 'reduce' } })

async function expectNotBlank(screenshot, name) {
  const image = sharp(screenshot)
  const { width, height } = await image.metadata()
  const size = { width: width - 2 * EDGE_INSET, height: height - 2 * EDGE_INSET }
  const pixels = await image
    .extract({ left: EDGE_INSET, top: EDGE_INSET, ...size })
    .greyscale()
    .raw()
    .toBuffer()
  const hasContrast = pixels.some((luma) => Math.abs(luma - pixels[0]) > 20)
  expect(hasContrast, `${name} is not blank`).toBe(true)
}

function expectAspectRatio(actual, { name, expected }) {
  const ratio = actual.width / actual.height / (expected.width / expected.height)
  expect(ratio, `aspect ratio of ${name}`).toBeCloseTo(1, 1)
}

async function expectThumbnails(page, kind) {
  for (const { name } of listSamples(kind).filter(({ expected }) => !expected.password)) {
    const { naturalWidth } = await measureImage(getEntry(page, name).locator('img'))
    expect(naturalWidth, `thumbnail of ${name}`).toBeGreaterThan(0)
  }
}

test('every video sample gets a thumbnail', async ({ page, openShare }) => {
  skipWithoutPrograms(test, 'ffmpeg')
  await openShare(path.join(SAMPLE_DIRECTORY, 'video'))
  await expectThumbnails(page, 'video')
})

test('every image sample shows in the grid, and upright in the viewer', async ({
  page,
  openShare,
}) => {
  skipWithoutPrograms(test, 'ffmpeg')
  const samples = new Map(listSamples('image').map((sample) => [sample.name, sample]))
  await openShare(path.join(SAMPLE_DIRECTORY, 'image'))
  await expectThumbnails(page, 'image')
  await expect.poll(() => readListedNames(page)).toHaveLength(samples.size)
  const names = await readListedNames(page)

  await openEntries(page, names[0])
  for (const name of names) {
    const image = getImage(page, name)
    expectAspectRatio((await measureImage(image)).area, samples.get(name))
    await expect(page.getByRole('progressbar')).toHaveCount(0)
    await expectNotBlank(await captureImage(image), name)
    await page.keyboard.press('ArrowRight')
  }
})

test('every PDF sample shows in the grid, and upright in the reader', async ({
  page,
  openShare,
}) => {
  await openShare(path.join(SAMPLE_DIRECTORY, 'pdf'))
  await expectThumbnails(page, 'pdf')
  for (const sample of listSamples('pdf')) {
    await openEntries(page, sample.name)
    if (sample.expected.password) {
      await getField(page, 'Password').fill(sample.expected.password)
      await getButton(page, 'Unlock').click()
    }
    const firstPage = getPdfPages(page, 1)
    expectAspectRatio(await firstPage.boundingBox(), sample)
    await expectNotBlank(await firstPage.screenshot(), sample.name)
    await expect(getVisibleText(page, `Page 1 of ${sample.expected.pages}`)).toBeVisible()
    await page.keyboard.press('Escape')
  }
})
