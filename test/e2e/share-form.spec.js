// The form that adds and edits an SMB share.
import { getButton, getEntry, getField, getVisibleText, openEntries, openMenu } from './browse.js'
import { createTemporaryDirectory, expect, test } from './fixtures.js'

const FIELD_LABELS = {
  host: 'Host',
  port: 'Port',
  share: 'Share',
  basePath: 'Sub-path (optional)',
  username: 'Username',
  password: 'Password',
}

const directory = createTemporaryDirectory({ 'Films/notes.txt': 'notes', 'readme.txt': 'readme' })

async function submitFields(page, fields) {
  for (const [name, label] of Object.entries(FIELD_LABELS)) {
    if (name in fields) await getField(page, label).fill(String(fields[name]))
  }
  await getButton(page, 'Test').click()
}

const readInvalidLabels = (page) =>
  page
    .locator('[aria-invalid=true]')
    .evaluateAll((inputs) => inputs.map((input) => input.ariaLabel))

test.describe('adding a share', () => {
  test.beforeEach(({ page }) => getButton(page, 'Add SMB share').click())

  test('a passing test saves it', async ({ page, startShare }) => {
    const samba = await startShare({ directory })

    await submitFields(page, samba.fields)

    await expect(getEntry(page, 'media')).toContainText('Online')
  })

  test('Acceptance 2: wrong credentials show an authentication error and save no root', async ({
    page,
    library,
    startShare,
  }) => {
    const samba = await startShare({ directory })

    await submitFields(page, { ...samba.fields, password: crypto.randomUUID() })

    await expect(page.getByRole('alert')).toContainText('Authentication failed')
    expect(await readInvalidLabels(page)).toEqual(['Username', 'Password'])
    expect(await library.listRoots()).toEqual([])
  })

  test('each failure marks the fields that caused it', async ({ page, startShare }) => {
    const samba = await startShare({ directory })
    const expectFailure = async (expectedTitle, expectedLabels) => {
      await expect(page.getByRole('alert')).toContainText(expectedTitle)
      expect(await readInvalidLabels(page)).toEqual(expectedLabels)
    }

    await submitFields(page, { ...samba.fields, share: 'missing' })
    await expectFailure('Share not found', ['Share'])
    await submitFields(page, { share: 'media', basePath: 'missing' })
    await expectFailure('Sub-path not found', ['Sub-path (optional)'])
    await samba.kill()
    await submitFields(page, { basePath: '' })
    await expectFailure('Server unreachable', ['Host', 'Port'])
  })

  test('an unknown status shows its code and keeps the fields', async ({
    page,
    library,
    startShare,
  }) => {
    const samba = await startShare({ directory, settings: { 'max connections': 1 } })
    const root = await library.addRoot(samba.fields)
    await library.openFolder({ rootId: root.id, path: '/' })

    await submitFields(page, samba.fields)

    await expect(page.getByRole('alert')).toContainText(/0xC000[\dA-F]{4}/)
    await expect(getField(page, 'Port')).toHaveValue(String(samba.port))
    await expect(getField(page, 'Password')).toHaveValue(samba.fields.password)
  })

  test('blank credentials connect as a guest, and say so', async ({ page, startShare }) => {
    const samba = await startShare({ directory, variant: 'guest' })

    await submitFields(page, { ...samba.fields, username: '', password: '' })

    await expect(getEntry(page, 'media')).toContainText('Connected as a guest')
  })

  test('pasting an address fills the fields', async ({ page }) => {
    await getField(page, 'Host').fill('smb://localhost:4450/Media/My%20Films')

    await expect(getField(page, 'Host')).toHaveValue('localhost')
    await expect(getField(page, 'Port')).toHaveValue('4450')
    await expect(getField(page, 'Share')).toHaveValue('Media')
    await expect(getField(page, FIELD_LABELS.basePath)).toHaveValue('My Films')
  })

  test('invalid fields get inline messages', async ({ page }) => {
    await submitFields(page, { host: 'smb://', port: 70000, share: 'media' })

    await expect(page.getByRole('alert')).toHaveText([/server’s name/, /1 to 65535/])
    expect(await readInvalidLabels(page)).toEqual(['Host', 'Port'])
  })

  test('Back discards typed text only after confirmation', async ({ page }) => {
    await getField(page, 'Host').fill('localhost')

    await getButton(page, 'Back').click()
    await getButton(page, 'Keep editing').click()
    await expect(getField(page, 'Host')).toHaveValue('localhost')
    await page.keyboard.press('Escape', { delay: 100 })
    await getButton(page, 'Discard').click()

    await expect(getButton(page, 'Add local folder')).toBeVisible()
  })

  test('discarding during a test saves no root', async ({ page, library, startShare }) => {
    const samba = await startShare({ directory })
    samba.suspend()
    await submitFields(page, samba.fields)

    await getButton(page, 'Back').click()
    await getButton(page, 'Discard').click()
    await getButton(page, 'Add SMB share').click()
    samba.resume()
    // This test starts after the discarded one has resumed, so it finishes later.
    await submitFields(page, { ...samba.fields, basePath: 'Films' })

    await expect(getVisibleText(page, /media\/Films$/)).toBeVisible()
    expect(await library.listRoots()).toMatchObject([{ basePath: '/Films' }])
  })
})

test('editing a share keeps its stored password', async ({ page, library, startShare }) => {
  const samba = await startShare({ directory })
  await library.addRoot(samba.fields)

  await getButton(await openMenu(page, 'media'), 'Edit').click()
  await submitFields(page, { basePath: 'Films' })
  await openEntries(page, 'media')

  await expect(getEntry(page, 'notes.txt')).toBeVisible()
})
