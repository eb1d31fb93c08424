// Favorites, ratings and History.
import { rmSync } from 'node:fs'
import path from 'node:path'
import {
  getButton,
  getEntry,
  getRadio,
  getVisibleText,
  openEntries,
  openMenu,
  openTab,
  readListedNames,
} from './browse.js'
import { createTemporaryDirectory, expect, readSamplePhoto, test as baseTest } from './fixtures.js'

const test = baseTest.extend({
  /** A share that holds the items `bay` and `reef`. */
  share: async ({ library, startShare }, use) => {
    const directory = createTemporaryDirectory({
      'bay.jpg': readSamplePhoto('bay'),
      'reef.jpg': readSamplePhoto('reef'),
    })
    const root = await library.addRoot((await startShare({ directory })).fields)
    const [bay, reef] = await library.search({ query: '.jpg' })
    await use({ directory, root, bay, reef })
  },
})

test('Acceptance 12: a favorite with 4 stars is listed with 4 stars', async ({ page, share }) => {
  await openEntries(page, share.root.displayName)
  const menu = await openMenu(page, 'bay.jpg')
  await getRadio(menu, '4 stars').click()
  await getButton(menu, 'Add to favorites').click()

  await openTab(page, 'Favorites')

  await expect(getEntry(page, 'bay.jpg').getByLabel('4 stars')).toBeVisible()
  expect(await readListedNames(page)).toEqual(['bay.jpg'])
})

test('favorites sort by rating, or by name', async ({ page, library, share: { bay, reef } }) => {
  await library.setFavorite(bay.id, true)
  await library.setFavorite(reef.id, true)
  await library.setRating(reef.id, 2)
  await openTab(page, 'Favorites')
  await expect.poll(() => readListedNames(page)).toEqual(['reef.jpg', 'bay.jpg'])

  await getEntry(page, 'Sort by Rating').click()
  await getRadio(page, 'Name').click()

  await expect.poll(() => readListedNames(page)).toEqual(['bay.jpg', 'reef.jpg'])
})

test('removing a favorite can be undone', async ({ page, library, share: { bay } }) => {
  await library.setFavorite(bay.id, true)
  await openTab(page, 'Favorites')

  await getButton(page, 'Remove bay.jpg from favorites').click()
  await expect(getVisibleText(page, 'No favorites yet')).toBeVisible()
  await getButton(page, 'Undo').click()

  await expect(getEntry(page, 'bay.jpg')).toBeVisible()
})

test('a favorite whose file is gone says so', async ({ page, library, share }) => {
  await library.setFavorite(share.bay.id, true)
  rmSync(path.join(share.directory, 'bay.jpg'))
  await library.openFolder({ rootId: share.root.id, path: '/' })

  await openTab(page, 'Favorites')

  await expect(getEntry(page, 'bay.jpg')).toContainText('No longer in media')
})

test.describe('History', () => {
  test.beforeEach(async ({ page, library, share: { bay, reef } }) => {
    await library.openItem(bay.id)
    await library.openItem(reef.id)
    await openTab(page, 'History')
  })

  test('moves a reopened file to the top', async ({ page }) => {
    await expect.poll(() => readListedNames(page)).toEqual(['reef.jpg', 'bay.jpg'])

    await openEntries(page, 'bay.jpg')
    await getButton(page, 'Back').click()

    await expect.poll(() => readListedNames(page)).toEqual(['bay.jpg', 'reef.jpg'])
  })

  test('is cleared after confirmation', async ({ page, library }) => {
    await getButton(page, 'Clear').click()
    await getButton(page, 'Clear history').click()

    await expect(getVisibleText(page, 'Nothing opened yet')).toBeVisible()
    expect(await library.listHistory()).toEqual([])
  })
})
