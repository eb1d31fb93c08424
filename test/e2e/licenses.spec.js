// The License notices screen.
import { getButton, getEntry, getVisibleText, openTab } from './browse.js'
import { expect, test } from './fixtures.js'

test('License notices shows an LGPL library with its source address and text', async ({ page }) => {
  await openTab(page, 'Settings')
  await getButton(page, 'License notices').click()
  await expect(getVisibleText(page, /^Pleat \d+\.\d+\.\d+$/)).toBeVisible()

  await getEntry(page, 'libVLC').click()
  const dialog = page.getByRole('dialog')
  await expect(dialog).toContainText('Source code: https://code.videolan.org/')
  await expect(dialog).toContainText('GNU LESSER GENERAL PUBLIC LICENSE')
})
