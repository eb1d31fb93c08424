// Drives the real phone entry through its screens, on real SQLite.
import { SAMPLE_LOGIN } from '../../../../dev/logins.js'
import { PICKED_DIRECTORY_NAME, createNativeError, installPhone } from '../stand-ins/phone.js'
import { launchApp } from './launch-app.js'

const TREE = {
  '/X/Y/Z/beach.jpg': 'jpeg',
  '/Album/one.mp3': 'mp3',
  '/Singles/two.mp3': 'mp3',
}

let phone, app

beforeEach(async () => {
  phone = installPhone(TREE)
  app = await launchApp()
})

afterEach(async () => {
  await app.terminate()
  phone.removeStorage()
})

async function relaunchApp() {
  await app.terminate()
  app = await launchApp()
}

const findButton = (name) => app.screen.findByRole('button', { name })
/** A root or an item. Its accessible name is `name`, then any details. */
const findEntry = (name) => findButton(new RegExp(`^${name}(,|$)`))
const pressButton = async (name) => app.fireEventAsync.press(await findButton(name))

async function openEntries(...names) {
  for (const name of names) await app.fireEventAsync.press(await findEntry(name))
}

async function fillFields(valuesByLabel) {
  for (const [label, value] of Object.entries(valuesByLabel)) {
    await app.fireEventAsync.changeText(await app.screen.findByLabelText(label), value)
  }
}

async function submitShareForm(password) {
  phone.share.setPassword(SAMPLE_LOGIN.password)
  await pressButton('Add SMB share')
  await fillFields({
    Host: 'nas.test',
    Share: 'films',
    Username: SAMPLE_LOGIN.username,
    Password: password,
  })
  await pressButton('Test')
}

const findCheckedViewMode = (name) => app.screen.findByRole('radio', { name, checked: true })

test('Acceptance 1: a fresh install shows the empty state and both add buttons', async () => {
  expect(await app.screen.findByText('Add a folder or network share')).toBeOnTheScreen()
  expect(await findButton('Add local folder')).toBeOnTheScreen()
  expect(await findButton('Add SMB share')).toBeOnTheScreen()
})

test('Acceptance 2: wrong credentials show an authentication error and save no root', async () => {
  await submitShareForm(`${SAMPLE_LOGIN.password}x`)

  expect(await app.screen.findByText('Authentication failed')).toBeOnTheScreen()
  expect(await app.library.listRoots()).toEqual([])
})

test('Acceptance 3: renaming a root leaves its path unchanged', async () => {
  await pressButton('Add local folder')
  await pressButton(`Options for ${PICKED_DIRECTORY_NAME}`)
  const [{ localUri }] = await app.library.listRoots()

  await pressButton('Rename')
  await fillFields({ 'Display name': 'Photos' })
  await pressButton('Save')

  expect(await findEntry('Photos')).toBeOnTheScreen()
  expect(await app.library.listRoots()).toMatchObject([{ displayName: 'Photos', localUri }])
})

test('Acceptance 4: opening X shows the files of Z under the breadcrumb "X / Y / Z"', async () => {
  await pressButton('Add local folder')
  await openEntries(PICKED_DIRECTORY_NAME, 'X( / Y / Z)?')

  expect(await findEntry('beach.jpg')).toBeOnTheScreen()
  expect(app.screen.getAllByTestId('breadcrumb-segment').at(-1)).toHaveTextContent('X / Y / Z')
})

test('Acceptance 5: a view mode survives a relaunch, for its directory only', async () => {
  await pressButton('Add local folder')
  await openEntries(PICKED_DIRECTORY_NAME, 'Album')
  await findEntry('one.mp3')
  await findCheckedViewMode('Grid')
  await app.fireEventAsync.press(app.screen.getByRole('radio', { name: 'Music list' }))
  await findCheckedViewMode('Music list')

  await relaunchApp()

  await openEntries(PICKED_DIRECTORY_NAME, 'Album')
  expect(await findCheckedViewMode('Music list')).toBeOnTheScreen()
  await pressButton('Back')
  await openEntries('Singles')
  await findEntry('two.mp3')
  expect(await findCheckedViewMode('Grid')).toBeOnTheScreen()
})

test('stores a password where a locked phone can read it', async () => {
  await submitShareForm(SAMPLE_LOGIN.password)
  await findEntry('films')

  expect([...phone.keychain.values()]).toEqual([
    { value: SAMPLE_LOGIN.password, keychainAccessible: 'after-first-unlock-this-device-only' },
  ])
})

test('keeps favorites when a revoked directory is picked again', async () => {
  await pressButton('Add local folder')
  await openEntries(PICKED_DIRECTORY_NAME, 'Album')
  await findEntry('one.mp3')
  const [item] = await app.library.search({ query: 'one' })
  await app.act(() => app.library.setFavorite(item.id, true))
  phone.pickedDirectory.beforeCall = () => Promise.reject(createNativeError('grant-revoked'))
  await relaunchApp()

  await openEntries(PICKED_DIRECTORY_NAME)
  const chooseButton = await findButton('Choose folder')
  phone.pickedDirectory.beforeCall = null
  await app.fireEventAsync.press(chooseButton)

  await app.waitFor(async () =>
    expect(await app.library.listRoots()).toMatchObject([{ status: 'ok' }]),
  )
  expect(await app.library.listFavorites()).toMatchObject([{ id: item.id }])
})

test('saves no root when access to the picked directory is denied', async () => {
  phone.filesModule.persistGrant.mockRejectedValue(createNativeError('grant-revoked'))
  await pressButton('Add local folder')

  expect(await app.screen.findByText('Folder access denied')).toBeOnTheScreen()
  expect(await app.library.listRoots()).toEqual([])
})

if (process.env.EXPO_OS === 'android') {
  function pressBackButton() {
    const { DeviceEventEmitter } = require('react-native')
    return app.act(async () => DeviceEventEmitter.emit('hardwareBackPress'))
  }

  test('goes up one directory on the back button', async () => {
    await pressButton('Add local folder')
    await openEntries(PICKED_DIRECTORY_NAME, 'Album')
    await findEntry('one.mp3')
    await pressBackButton()

    expect(await findEntry('Singles')).toBeOnTheScreen()
  })

  test('asks before the back button discards typed text', async () => {
    await pressButton('Add SMB share')
    await fillFields({ Host: 'nas.test' })
    await pressBackButton()

    expect(await app.screen.findByText('Discard changes?')).toBeOnTheScreen()
  })
}

/** A browser displays such strings, but React Native throws on them. */
function findStringsOutsideText(node) {
  if (typeof node === 'string') return [node]
  if (Array.isArray(node)) return node.flatMap(findStringsOutsideText)
  return node.type === 'Text' ? [] : findStringsOutsideText(node.children ?? [])
}

test('renders no string outside Text in the tabs, Search and the item menu', async () => {
  phone.share.putEntry('/trip.jpg', 'jpeg')
  await submitShareForm(SAMPLE_LOGIN.password)
  await openEntries('films')
  const [item] = await app.library.search({ query: 'trip' })
  await app.act(async () => {
    await app.library.setFavorite(item.id, true)
    await app.library.openItem(item.id)
    await app.library.startDownload(item.id)
  })

  // Visited tabs stay mounted.
  for (const name of ['Favorites', 'History', 'Downloads']) {
    await app.fireEventAsync.press(app.screen.getByRole('tab', { name }))
    await findEntry('trip.jpg')
  }
  await app.fireEventAsync.press(app.screen.getByRole('tab', { name: 'Settings' }))
  await pressButton('Search all libraries')
  await app.fireEventAsync.changeText(await app.screen.findByRole('searchbox'), 'trip')
  await app.fireEventAsync(await findEntry('trip.jpg'), 'longPress')
  await findButton('Show in folder')

  expect(findStringsOutsideText(app.screen.toJSON())).toEqual([])
})
