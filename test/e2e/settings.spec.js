// The Settings screen's hidden-files switch and thumbnail cache.
import {
  getButton,
  getRadio,
  getVisibleText,
  openEntries,
  openTab,
  readListedNames,
} from './browse.js'
import { createTemporaryDirectory, expect, readSamplePhoto, test } from './fixtures.js'

test.beforeEach(({ addLocalRoot }) =>
  addLocalRoot(createTemporaryDirectory({ '.hidden': '', 'bay.jpg': readSamplePhoto('bay') })),
)

test('showing hidden files updates the open directory', async ({ page }) => {
  await openEntries(page, 'Media')
  await expect.poll(() => readListedNames(page)).toEqual(['bay.jpg'])

  await openTab(page, 'Settings')
  await page.getByRole('switch', { name: 'Show hidden files' }).press('Space')
  await openTab(page, 'Libraries')

  await expect.poll(() => readListedNames(page)).toEqual(['.hidden', 'bay.jpg'])
})

test('the thumbnail cache shows its use against the chosen size until cleared', async ({
  page,
  library,
}) => {
  const [photo] = await library.search({ query: 'bay' })
  await fetch(photo.thumbnailUrl)
  await expect.poll(() => library.getThumbnailCacheSize()).toBeGreaterThan(0)
  await openTab(page, 'Settings')

  await getRadio(page, '1 GB').click()
  await expect(getVisibleText(page, /\d kB of 1 GB used/)).toBeVisible()
  await getButton(page, 'Clear').click()

  await expect(getVisibleText(page, '0 B of 1 GB used')).toBeVisible()
})
