// The Folder Browser: view modes, sorting, errors, the keyboard and large directories.
import { chmodSync, writeFileSync } from 'node:fs'
import path from 'node:path'
import { writeAudio } from '../support/media.js'
import { skipWithoutPrograms } from '../support/programs.js'
import {
  getButton,
  getEntry,
  getRadio,
  getVisibleByTestId,
  getVisibleText,
  openEntries,
  openTab,
  readListedNames,
} from './browse.js'
import { createTemporaryDirectory, expect, readSamplePhoto, test } from './fixtures.js'

const createTextFiles = (directoryName, fileCount) =>
  Object.fromEntries(
    Array.from({ length: fileCount }, (_, index) => [`${directoryName}/${index}.txt`, '']),
  )

/** Scrolls the visible list to `fraction` of its length. */
const scrollList = (page, fraction) =>
  getVisibleByTestId(page, 'item-list').evaluate((list, targetFraction) => {
    list.scrollTop = list.scrollHeight * targetFraction
  }, fraction)

test('Acceptance 5: a view mode is remembered for its directory across a relaunch', async ({
  page,
  library,
  startShare,
  relaunch,
}) => {
  const directory = createTemporaryDirectory({
    ...createTextFiles('Album', 2),
    ...createTextFiles('Trips', 2),
  })
  await library.addRoot((await startShare({ directory })).fields)
  await openEntries(page, 'media', 'Album')
  await expect(getEntry(page, '0.txt')).toBeVisible()

  await getRadio(page, 'Music list').click()
  await expect(getRadio(page, 'Music list')).toBeChecked()
  await relaunch()

  await openEntries(page, 'media', 'Album')
  await expect(getRadio(page, 'Music list')).toBeChecked()
  await getButton(page, 'Back').click()
  await openEntries(page, 'Trips')
  await expect(getEntry(page, '0.txt')).toBeVisible()
  await expect(getRadio(page, 'Grid')).toBeChecked()
})

test('the sort menu reorders the files', async ({ page, addLocalRoot }) => {
  await addLocalRoot(createTemporaryDirectory({ 'EP.1': 'xx', 'ep.2': 'x', 'EP.10': 'xxx' }))
  await openEntries(page, 'Media')
  await expect.poll(() => readListedNames(page)).toEqual(['EP.1', 'ep.2', 'EP.10'])

  await getEntry(page, 'Sort by Name').click()
  await getRadio(page, 'Size').click()

  await expect.poll(() => readListedNames(page)).toEqual(['EP.10', 'EP.1', 'ep.2'])
})

test('the music list shows tags in track order under an album header', async ({
  page,
  addLocalRoot,
}) => {
  skipWithoutPrograms(test, 'ffmpeg')
  const directory = createTemporaryDirectory()
  const albumTags = { artist: 'Test Tones', album: 'Sine Waves' }
  await writeAudio(path.join(directory, 'a.mp3'), {
    durationSeconds: 2,
    tags: { ...albumTags, title: 'Second', track: 2 },
  })
  await writeAudio(path.join(directory, 'b.mp3'), {
    durationSeconds: 3,
    tags: { ...albumTags, title: 'First', track: 1 },
  })
  await addLocalRoot(directory)

  await openEntries(page, 'Media')
  await getRadio(page, 'Music list').click()

  await expect.poll(() => readListedNames(page)).toEqual(['First', 'Second'])
  await expect(getEntry(page, 'First')).toHaveAccessibleName('First, Test Tones, 0:03')
  await expect(page.getByRole('heading', { name: 'Sine Waves' })).toBeVisible()
})

test('a denied directory says so, and its parent still lists', async ({
  page,
  library,
  startShare,
}) => {
  const directory = createTemporaryDirectory({ Private: null, 'notes.txt': 'notes' })
  chmodSync(directory, 0o755)
  chmodSync(path.join(directory, 'Private'), 0o000)
  await library.addRoot((await startShare({ directory, isUnprivileged: true })).fields)

  await openEntries(page, 'media', 'Private')
  await expect(page.getByRole('heading', { name: 'No access to this folder' })).toBeVisible()
  await getButton(page, 'Back').click()

  await expect(getEntry(page, 'notes.txt')).toHaveCSS('opacity', '1')
  await expect(page.getByRole('dialog')).toBeHidden()
  chmodSync(path.join(directory, 'Private'), 0o700)
})

test('an empty directory shows a new file after a refresh', async ({ page, addLocalRoot }) => {
  const directory = createTemporaryDirectory()
  await addLocalRoot(directory)
  await openEntries(page, 'Media')
  await expect(page.getByRole('heading', { name: 'This folder is empty' })).toBeVisible()

  writeFileSync(path.join(directory, 'new.txt'), '')
  await getButton(page, 'Check again').click()

  await expect(getEntry(page, 'new.txt')).toBeVisible()
})

test('a file without a viewer opens its Info, with the name as typed', async ({
  page,
  addLocalRoot,
}) => {
  const name = '<b>#1 100% & 海.zip'
  await addLocalRoot(createTemporaryDirectory({ [name]: 'x'.repeat(1500) }))

  await openEntries(page, 'Media', name)

  await expect(page.getByRole('dialog', { name })).toContainText('1.5 kB · 1,500 bytes')
})

test('the arrow keys move through the grid', async ({ page, addLocalRoot }) => {
  await addLocalRoot(createTemporaryDirectory(createTextFiles('.', 8)))
  await openEntries(page, 'Media')
  await getEntry(page, '0.txt').focus()

  await page.keyboard.press('ArrowRight')
  await page.keyboard.press('ArrowDown')

  await expect(getEntry(page, '4.txt')).toBeFocused()
})

test('Back restores the scroll position', async ({ page, addLocalRoot }) => {
  const tree = Object.fromEntries(Array.from({ length: 120 }, (_, index) => [`Day ${index}`, null]))
  await addLocalRoot(createTemporaryDirectory(tree))
  await openEntries(page, 'Media')
  await expect(getEntry(page, 'Day 0')).toBeVisible()
  await scrollList(page, 0.5)
  await expect(getEntry(page, 'Day 64')).toBeInViewport({ ratio: 1 })
  const expectedBox = await getEntry(page, 'Day 64').boundingBox()

  await openEntries(page, 'Day 64')
  await expect(getVisibleText(page, 'This folder is empty')).toBeVisible()
  await getButton(page, 'Back').click()

  expect(await getEntry(page, 'Day 64').boundingBox()).toEqual(expectedBox)
})

test('scrolling a tile away aborts its pending thumbnail request', async ({
  page,
  library,
  startShare,
}) => {
  const directory = createTemporaryDirectory({
    ...createTextFiles('.', 120),
    'last.jpg': readSamplePhoto('bay'),
  })
  const samba = await startShare({ directory })
  await library.addRoot(samba.fields)
  const [{ thumbnailUrl }] = await library.search({ query: 'last.jpg' })
  await openEntries(page, 'media')
  await expect(getEntry(page, '0.txt')).toBeVisible()
  samba.suspend()
  await Promise.all([page.waitForRequest(thumbnailUrl), scrollList(page, 1)])

  const [request] = await Promise.all([page.waitForEvent('requestfailed'), scrollList(page, 0)])

  expect(request.url()).toBe(thumbnailUrl)
  samba.resume()
})

test('a directory of 20,000 files mounts a bounded number of cells, also when covered', async ({
  page,
  library,
  startShare,
}) => {
  const maxCellCount = 100
  const countMountedCells = () => page.getByTestId('item-cell').count()
  const directory = createTemporaryDirectory(createTextFiles('.', 20_000))
  await library.addRoot((await startShare({ directory })).fields)

  await openEntries(page, 'media')
  await expect(getVisibleText(page, '20,000 items')).toBeVisible()
  await expect(async () => {
    await scrollList(page, 1)
    await expect(getEntry(page, '19999.txt')).toBeInViewport({ timeout: 1000 })
  }).toPass()
  expect(await countMountedCells()).toBeLessThan(maxCellCount)

  await getButton(page, 'Search all libraries').click()
  await expect(getEntry(page, '19999.txt')).toBeHidden()
  expect(await countMountedCells()).toBeLessThan(maxCellCount)

  await openTab(page, 'Settings')
  await expect(page.getByRole('heading', { name: 'Settings' })).toBeVisible()
  expect(await countMountedCells()).toBeLessThan(maxCellCount)
})
