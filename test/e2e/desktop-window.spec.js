// The desktop window's session and its connection to the host.
import { getButton, getEntry, getVisibleText } from './browse.js'
import { createTemporaryDirectory, expect, test } from './fixtures.js'

test('the launch code is removed from the address', async ({ page }) => {
  await expect(getButton(page, 'Add local folder')).toBeVisible()
  expect(new URL(page.url()).hash).toBe('')
})

test('a reloaded window keeps its session', async ({ page, addLocalRoot }) => {
  await addLocalRoot(createTemporaryDirectory(), 'Media')
  await expect(getEntry(page, 'Media')).toBeVisible()
  await page.reload()
  await expect(getEntry(page, 'Media')).toBeVisible()
})

test.describe('with failing requests', () => {
  test.use({ expectedConsoleErrors: /Failed to load resource|WebSocket connection/ })

  test('a reused launch address shows an error instead of the library', async ({ page, host }) => {
    await expect(getButton(page, 'Add local folder')).toBeVisible()
    await page.goto('about:blank')
    await page.goto(host.launchUrl)
    await expect(getVisibleText(page, 'This address no longer opens Pleat')).toBeVisible()
  })

  test('a stopped host is reported by the next action', async ({ page, host, addLocalRoot }) => {
    await addLocalRoot(createTemporaryDirectory(), 'Media')
    await expect(getEntry(page, 'Media')).toBeVisible()
    await host.stop()
    await getEntry(page, 'Media').click()
    await expect(getVisibleText(page, 'lost contact with Pleat').first()).toBeVisible()
  })
})
