// The Audio Player, its queue and its mini player, streaming from Samba.
import { writeFile } from 'node:fs/promises'
import sharp from 'sharp'
import { createImage, QUADRANT_COLORS, readQuadrantColors, writeAudio } from '../support/media.js'
import { getButton, getRadio, openEntries, openTab, readListedNames } from './browse.js'
import { expect } from './fixtures.js'
import {
  connectLockScreen,
  dragVertically,
  getAudioPlayer,
  getMiniPlayer,
  hidePage,
  test,
  waitForPlayback,
} from './player.js'

const writeTrack = (trackPath, tags, options) =>
  writeAudio(trackPath, { durationSeconds: 60, tags, ...options })

const getTitle = (page) => getAudioPlayer(page).getByRole('heading')

const readLockScreenTitle = (page) => page.evaluate(() => navigator.mediaSession.metadata?.title)

// The Video Player's tests cover the slide between the mini and full players.
test.use({ contextOptions: { reducedMotion: 'reduce' } })

test('Acceptance 7: music continues while browsing and locked, and the lock screen pauses it', async ({
  page,
  directory,
  addShareRoot,
}) => {
  await writeTrack(`${directory}/01.flac`, { title: 'Slack Water' })
  await addShareRoot()
  const sendLockScreenCommand = await connectLockScreen(page)
  await openEntries(page, 'Media', '01.flac')
  await waitForPlayback(page, 'audio')

  await getButton(page, 'Minimize player').click()
  for (const tabName of ['Favorites', 'History', 'Downloads', 'Settings']) {
    await openTab(page, tabName)
    await expect(getMiniPlayer(page)).toContainText('Slack Water')
  }
  await hidePage(page)
  await waitForPlayback(page, 'audio')
  expect(await readLockScreenTitle(page)).toBe('Slack Water')

  await sendLockScreenCommand('pause')

  await expect(page.locator('audio')).toHaveJSProperty('paused', true)
  await expect(getButton(getMiniPlayer(page), 'Play')).toBeVisible()
})

test('the queue advances while locked, and each track enters history', async ({
  page,
  library,
  directory,
  addShareRoot,
}) => {
  await writeTrack(`${directory}/01.flac`, { title: 'First' }, { durationSeconds: 1 })
  await writeTrack(`${directory}/02.flac`, { title: 'Second' })
  await addShareRoot()
  await openEntries(page, 'Media', '01.flac')
  await hidePage(page)

  await expect.poll(() => readLockScreenTitle(page)).toBe('Second')
  await expect
    .poll(() => library.listHistory())
    .toMatchObject([{ name: '02.flac' }, { name: '01.flac' }])
})

test('two discs in one directory queue by disc and track, with untagged files last', async ({
  page,
  directory,
  addShareRoot,
}) => {
  await Promise.all([
    writeTrack(`${directory}/a.flac`),
    writeTrack(`${directory}/b.flac`, { title: 'Third', disc: '2/2', track: '1/2' }),
    writeTrack(`${directory}/c.flac`, { title: 'Second', disc: '1/2', track: '2/2' }),
    writeTrack(`${directory}/d.flac`, { title: 'First', disc: '1/2', track: '1/2' }),
  ])
  const expectedTitles = ['First', 'Second', 'Third', 'a.flac']
  await addShareRoot()
  await openEntries(page, 'Media')
  await getRadio(page, 'Music list').click()
  await expect.poll(() => readListedNames(page)).toEqual(expectedTitles)

  await getButton(page, 'Play').click()
  await dragVertically(page, getButton(page, 'Show queue'), -300)
  await expect(getButton(page, 'Hide queue')).toBeVisible()

  const rows = page.getByRole('group', { name: 'Queue' }).getByRole('button')
  await expect(rows).toContainText(['Queue', ...expectedTitles])
})

test('embedded art comes first, and Folder.JPG covers a track without any', async ({
  page,
  directory,
  addShareRoot,
}) => {
  const blueImage = sharp({ create: { width: 64, height: 64, channels: 3, background: 'blue' } })
  await writeFile(`${directory}/Folder.JPG`, await blueImage.jpeg().toBuffer())
  await writeTrack(`${directory}/01.flac`, {}, { cover: await createImage() })
  await writeTrack(`${directory}/02.flac`)
  await addShareRoot()
  const readArtColors = async () =>
    readQuadrantColors(await getAudioPlayer(page).locator('img').first().screenshot())

  await openEntries(page, 'Media', '01.flac')
  await expect.poll(readArtColors).toEqual(QUADRANT_COLORS)

  await getButton(page, 'Next').click()
  await expect.poll(readArtColors).toEqual(Array(4).fill('#0000ff'))
})

test.describe('a file that is not audio', () => {
  test.use({ expectedConsoleErrors: /Failed to load resource/ })

  let sendLockScreenCommand

  test.beforeEach(async ({ page, directory, addShareRoot }) => {
    await writeFile(`${directory}/01.mp3`, 'This is a text file.')
    await writeTrack(`${directory}/02.flac`)
    await addShareRoot()
    sendLockScreenCommand = await connectLockScreen(page)
    await openEntries(page, 'Media', '01.mp3')
    await expect(getAudioPlayer(page).getByRole('alert')).toContainText('Can’t play this file')
  })

  test('is retried by the Play media key', async ({ page, directory }) => {
    await writeTrack(`${directory}/01.mp3`, {}, { durationSeconds: 20 })
    await sendLockScreenCommand('play')
    await waitForPlayback(page, 'audio')
    await expect(page.getByRole('alert')).toHaveCount(0)
  })

  test('is skipped only on request', async ({ page }) => {
    await expect(getTitle(page)).toHaveText('01.mp3')

    await getButton(page, 'Play next').click()
    await expect(getTitle(page)).toHaveText('02.flac')
    await waitForPlayback(page, 'audio')
  })
})
