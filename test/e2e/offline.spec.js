// Downloads, and browsing a share that is unreachable.
import { randomBytes } from 'node:crypto'
import {
  getButton,
  getEntry,
  getRadio,
  getVisibleByTestId,
  getVisibleText,
  openEntries,
  openMenu,
  openTab,
} from './browse.js'
import {
  createTemporaryDirectory,
  expect,
  readSamplePhoto,
  SAMPLE_SHARE_DIRECTORY,
  test as baseTest,
} from './fixtures.js'

const PADDING_BYTES = 20_000_000
const ALBUM_PATH = 'Music/The Ebb Engines/Tidal Grammar/CD1'

// Decoders ignore the bytes after the end of a JPEG.
const largePhoto = Buffer.concat([readSamplePhoto('peak'), randomBytes(PADDING_BYTES)])

const test = baseTest.extend({
  /** The network between the library and its one share, "media". */
  relay: async ({ addRelayedRoot }, use) => {
    const directory = createTemporaryDirectory({
      'bay.jpg': readSamplePhoto('bay'),
      'peak.jpg': largePhoto,
    })
    const { relay } = await addRelayedRoot(directory, 'media')
    await use(relay)
  },
})

test('Acceptance 8: a download resumes from 40% after a network loss, and opens offline', async ({
  page,
  library,
  relay,
}) => {
  // Generating the thumbnail reads the whole file, so that has to finish before bytes are counted.
  const [photo] = await library.search({ query: 'peak.jpg' })
  await fetch(photo.thumbnailUrl)
  await openTab(page, 'Downloads')
  const networkLoss = relay.dropAfterBytes(largePhoto.length * 0.42, { isOffline: true })
  await library.startDownload(photo.id)
  await networkLoss
  await expect(getEntry(page, 'peak.jpg')).toContainText(/Network lost at (3[5-9]|4[0-2])%/)

  relay.setOffline(false)
  relay.resetCounters()
  await getButton(page, 'Resume peak.jpg').click()
  await expect(page.getByRole('heading', { name: 'On this device' })).toBeVisible()
  expect(relay.downstreamBytes).toBeLessThan(largePhoto.length * 0.7)

  relay.setOffline(true)
  const imageResponse = page.waitForResponse(
    (response) => response.headers()['content-length'] === String(largePhoto.length),
  )
  await openEntries(page, 'peak.jpg')
  expect(await (await imageResponse).finished()).toBeNull()
})

test('a finished download can be deleted while offline', async ({ page, library, relay }) => {
  const [photo] = await library.search({ query: 'bay.jpg' })
  await library.startDownload(photo.id)
  await openTab(page, 'Downloads')
  await expect(page.getByRole('heading', { name: 'On this device' })).toBeVisible()
  relay.setOffline(true)

  await getButton(page, 'Delete bay.jpg').click()
  await getButton(page, 'Delete download').click()

  await expect(getVisibleText(page, 'No downloads')).toBeVisible()
})

test('an unreachable share dims its cached listing, except for downloads', async ({
  page,
  relay,
}) => {
  await openEntries(page, 'media')
  await getButton(await openMenu(page, 'bay.jpg'), 'Download').click()
  await expect(getEntry(page, 'bay.jpg')).toHaveAccessibleName('bay.jpg, Downloaded')
  await getButton(page, 'Back').click()

  relay.setOffline(true)
  await openEntries(page, 'media')

  await expect(getVisibleText(page, 'Share unreachable')).toBeVisible()
  await expect(getEntry(page, 'peak.jpg')).toHaveCSS('opacity', '0.5')
  await expect(getEntry(page, 'bay.jpg')).toHaveCSS('opacity', '1')
})

test.describe('once the share is back', () => {
  test.use({ expectedConsoleErrors: /Failed to load resource/ })

  test('Retry loads the listing, tags and cover', async ({ page, library, startShare }) => {
    const samba = await startShare({ directory: SAMPLE_SHARE_DIRECTORY })
    await library.addRoot({ ...samba.fields, basePath: ALBUM_PATH, displayName: 'Album' })
    await samba.kill()
    await openEntries(page, 'Album')
    await getRadio(page, 'Music list').click()
    const cover = getVisibleByTestId(page, 'item-list').locator('img')
    await expect(getButton(page, 'Shuffle')).toBeVisible()
    await expect(cover).toHaveCount(0)
    await expect(getButton(page, 'Retry')).toHaveAttribute('aria-busy', 'false')

    await samba.restart()
    await getButton(page, 'Retry').click()

    await expect(page.getByRole('alert')).toBeHidden()
    await expect(getEntry(page, 'Slack Water')).toHaveCSS('opacity', '1')
    await expect(getEntry(page, 'Slack Water')).toContainText('The Ebb Engines')
    await expect.poll(() => cover.evaluate((image) => image.naturalWidth)).toBeGreaterThan(0)
  })
})
