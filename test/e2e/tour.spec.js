// Accessibility across the whole app: an axe-core audit of every screen, and keyboard-only use.
import { AxeBuilder } from '@axe-core/playwright'
import { skipWithoutPrograms } from '../support/programs.js'
import { getButton, getEntry, getRadio, openEntries, openMenu, openTab } from './browse.js'
import { createTemporaryDirectory, expect, SAMPLE_SHARE_DIRECTORY, test } from './fixtures.js'
import { getAudioPlayer, getMiniPlayer, getVideoPlayer, pressVideoButton } from './player.js'
import { getImage, getPdfPages } from './viewer-fixtures.js'

const SERIOUS_IMPACTS = ['serious', 'critical']
const MAX_TAB_PRESS_COUNT = 40
// axe-core skips the contrast of text below another element, even a transparent one.
const HIDE_OVERLAY_CONTAINER_CSS = `
  [data-testid='player-overlay'] { visibility: hidden }
  :where([data-testid='player-overlay'] > *) { visibility: visible }
`

/** Audits the page once `readyLocator` is visible. */
async function auditScreen(screenName, readyLocator) {
  await expect(readyLocator.first()).toBeVisible()
  const { violations, passes } = await new AxeBuilder({ page: readyLocator.page() })
    // The default mode opens a second page per audit, to support cross-origin frames.
    .setLegacyMode()
    .options({ resultTypes: ['violations'], preload: false })
    .analyze()
  const actual = violations
    .filter(({ impact }) => SERIOUS_IMPACTS.includes(impact))
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html} ${node.failureSummary}`))
  expect.soft(actual, screenName).toEqual([])
  const passedRuleIds = passes.map(({ id }) => id)
  expect.soft(passedRuleIds, screenName).toContain('color-contrast')
}

async function focusWithKeyboard(locator) {
  const { keyboard } = locator.page()
  for (let pressCount = 0; pressCount < MAX_TAB_PRESS_COUNT; pressCount++) {
    if (await locator.evaluate((element) => element === document.activeElement)) break
    await keyboard.press('Tab')
  }
  await expect(locator).toBeFocused()
}

async function activateWithKeyboard(locator) {
  await focusWithKeyboard(locator)
  await locator.page().keyboard.press('Enter')
}

test('no screen has a serious accessibility violation', async ({ page, library, startShare }) => {
  skipWithoutPrograms(test, 'ffmpeg', 'ffprobe')
  const goBack = () => page.keyboard.press('Escape')
  const openSearchResult = async (name) => {
    await page.getByRole('searchbox').fill(name)
    await openEntries(page, name)
  }

  await page.addStyleTag({ content: HIDE_OVERLAY_CONTAINER_CSS })
  await auditScreen('empty Libraries', getButton(page, 'Add local folder'))
  await getButton(page, 'Add local folder').click()
  await auditScreen('directory chooser', getButton(page, 'Parent folder'))
  await goBack()
  await getButton(page, 'Add SMB share').click()
  await getButton(page, 'Test').click()
  await auditScreen('share form', page.getByRole('alert'))
  await goBack()

  const samba = await startShare({ directory: SAMPLE_SHARE_DIRECTORY })
  await library.indexRoot((await library.addRoot(samba.fields)).id)
  await library.updateSettings({ flattenMaxChildren: 2 })
  await auditScreen('Libraries', getEntry(page, 'media'))
  await openEntries(page, 'media')
  await auditScreen('grid', getEntry(page, 'peak.jpg'))
  await getButton(await openMenu(page, 'peak.jpg'), 'Add to favorites').click()
  await getRadio(await openMenu(page, 'peak.jpg'), '4 stars').click()
  await auditScreen('item menu', page.getByRole('dialog'))
  await getButton(page, 'Download').click()

  await page.getByRole('button', { name: /^Music/ }).click()
  await getRadio(page, 'Music list').click()
  await openEntries(page, 'Slack Water')
  await auditScreen('Audio Player', getButton(getAudioPlayer(page), 'Pause'))
  await goBack()
  await getButton(getMiniPlayer(page), 'Pause').click()
  await auditScreen('music list and Mini Player', getEntry(page, 'Slack Water'))

  await getButton(page, 'Search all libraries').click()
  await openSearchResult('tarn.jpg')
  await auditScreen('Image Viewer', getImage(page, 'tarn.jpg'))
  await goBack()
  await openSearchResult('The Coast Path.pdf')
  await auditScreen('PDF Reader', getPdfPages(page))
  await goBack()
  await openSearchResult('high-lakes.mp4')
  await pressVideoButton(page, 'Pause')
  await auditScreen('Video Player', getButton(getVideoPlayer(page), 'Play'))
  await goBack()
  await getButton(page, 'Close player').click()
  await auditScreen('Search', getEntry(page, 'high-lakes.mp4'))

  await page.setViewportSize({ width: 1280, height: 800 })
  for (const tabName of ['Favorites', 'History', 'Downloads']) {
    await openTab(page, tabName)
    await auditScreen(tabName, page.getByRole('button', { name: /^\w+\.jpg/ }))
  }
  await openTab(page, 'Settings')
  await auditScreen('Settings', getButton(page, 'License notices'))
  await getButton(page, 'License notices').click()
  await auditScreen('License notices', getEntry(page, 'libVLC'))
})

test('the keyboard alone adds a root, browses it and marks a favorite', async ({ page }) => {
  const { keyboard } = page
  const directory = createTemporaryDirectory({ 'Trips/coast.txt': '', 'notes.txt': '' })
  await page.setViewportSize({ width: 1280, height: 800 })

  await activateWithKeyboard(getButton(page, 'Add local folder'))
  await expect(getButton(page, 'Parent folder')).toBeVisible()
  await focusWithKeyboard(page.getByRole('textbox'))
  await keyboard.insertText(directory)
  await activateWithKeyboard(getButton(page, 'Use this folder'))
  await activateWithKeyboard(page.getByRole('button', { name: /Available/ }))
  await activateWithKeyboard(getEntry(page, 'Trips'))
  await focusWithKeyboard(getEntry(page, 'coast.txt'))
  await keyboard.press('ContextMenu')
  await activateWithKeyboard(getButton(page, 'Add to favorites'))
  await expect(page.getByRole('dialog')).toBeHidden()
  await activateWithKeyboard(page.getByRole('tab', { name: 'Favorites' }))

  await expect(getButton(page, 'Remove coast.txt from favorites')).toBeVisible()
})
