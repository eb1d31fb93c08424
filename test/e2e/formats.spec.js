// The desktop decoders: each format plays from a Samba share with picture and sound, and seeks.
import { cp } from 'node:fs/promises'
import { listSamples, SAMPLES_SKIP_REASON, writeLargeVideo, writeVideo } from '../support/media.js'
import { WIFI } from '../support/relay.js'
import { getButton, getEntry, getRadio, openEntries } from './browse.js'
import { expect } from './fixtures.js'
import {
  connectAnalyser,
  hasPicture,
  pauseOnNextStart,
  POLL_OPTIONS,
  readElementState,
  waitForElementState,
} from './media-element.js'
import { connectLockScreen, pressVideoButton, test, waitForPlayback } from './player.js'

const TONE_HZ = 500

test.use({ contextOptions: { reducedMotion: 'reduce' } })

async function expectSeekAndResume(element, sendCommand, seekTime) {
  await sendCommand('seekto', { seekTime })
  await waitForElementState(element, { hasData: true, currentTime: expect.closeTo(seekTime, 1) })
  await sendCommand('play')
  const readCurrentTime = async () => (await readElementState(element)).currentTime
  await expect.poll(readCurrentTime, POLL_OPTIONS).toBeGreaterThan(seekTime + 0.05)
}

test.describe('the public samples', () => {
  test.skip(Boolean(SAMPLES_SKIP_REASON), SAMPLES_SKIP_REASON)
  test.slow()

  async function expectVideoOutput(element, { width, height, audioTracks }, sampleAspectRatio) {
    const [pixelWidth, pixelHeight] = (sampleAspectRatio ?? '1:1').split(':')
    expect(await hasPicture(element), 'picture').toBe(true)
    expect(await readElementState(element)).toMatchObject({
      hasDecodedAudio: audioTracks > 0,
      aspectRatio: expect.closeTo((width * pixelWidth) / (height * pixelHeight), 1),
    })
  }

  for (const kind of ['video', 'audio']) {
    test(`every ${kind} file plays and seeks`, async ({ page, directory, addShareRoot }) => {
      const samples = listSamples(kind)
      // One directory per file, so that the queue does not advance when a short file ends.
      for (const [index, { absolutePath, name }] of samples.entries()) {
        await cp(absolutePath, `${directory}/${index}/${name}`)
      }
      await addShareRoot()
      const sendCommand = await connectLockScreen(page)
      const element = page.locator(kind)
      await openEntries(page, 'Media')

      for (const [index, { name, expected, traits }] of samples.entries()) {
        await test.step(name, async () => {
          await pauseOnNextStart(page)
          await openEntries(page, `${index}`, name)
          await waitForElementState(element, { hasData: true, isPaused: true })
          await expectSeekAndResume(element, sendCommand, traits.decodedDuration * 0.7)

          if (kind === 'video') await expectVideoOutput(element, expected, traits.sar)
          else expect(await readElementState(element)).toMatchObject({ hasDecodedAudio: true })

          await page.keyboard.press('Escape')
          await getButton(page, 'Close player').click()
          await getButton(page, 'Back').click()
        })
      }
    })
  }
})

const GENERATED_FORMATS = [
  { fileName: 'h264-aac.mkv', videoCodec: 'h264', audioCodec: 'aac' },
  { fileName: 'h264-ac3.mkv', videoCodec: 'h264', audioCodec: 'ac3' },
  { fileName: 'hevc-dts.mkv', videoCodec: 'hevc', audioCodec: 'dca' },
  { fileName: 'xvid-mp3.avi', videoCodec: 'xvid', audioCodec: 'libmp3lame' },
]

for (const { fileName, videoCodec, audioCodec } of GENERATED_FORMATS) {
  test(`${fileName} has picture and sound, before and after a seek`, async ({
    page,
    directory,
    addShareRoot,
  }) => {
    await writeVideo(`${directory}/${fileName}`, {
      durationSeconds: 60,
      size: '128x72',
      videoCodec,
      audioTracks: [{ codec: audioCodec, frequency: TONE_HZ }],
    })
    await addShareRoot()
    const sendCommand = await connectLockScreen(page)
    await openEntries(page, 'Media', fileName)
    const video = page.locator('video')
    const readFrequency = await connectAnalyser(video)
    const readOutput = async () => [await hasPicture(video), await readFrequency()]
    await expect.poll(readOutput, POLL_OPTIONS).toEqual([true, TONE_HZ])

    await sendCommand('pause')
    await expectSeekAndResume(video, sendCommand, 45.5)

    await expect.poll(readOutput, POLL_OPTIONS).toEqual([true, TONE_HZ])
  })
}

test.describe('an MKV with an AAC and an AC-3 track', () => {
  test.beforeEach(async ({ page, directory, addShareRoot }) => {
    await writeVideo(`${directory}/film.mkv`, {
      durationSeconds: 60,
      size: '128x72',
      audioTracks: [
        { codec: 'aac', language: 'eng', frequency: TONE_HZ },
        { codec: 'ac3', language: 'fra', frequency: 2 * TONE_HZ },
      ],
    })
    await addShareRoot()
    await openEntries(page, 'Media', 'film.mkv')
    await waitForPlayback(page, 'video')
  })

  test('plays the AAC track without the transcoder', async ({ page }) => {
    // The track list arrives with the probe's result, which also decides the route.
    await pressVideoButton(page, 'Audio and subtitles')
    await expect(getRadio(page, 'English')).toBeChecked()

    expect(await readElementState(page.locator('video'))).toMatchObject({ isTranscoded: false })
  })

  test('continues from the same position with the selected track', async ({ page }) => {
    const video = page.locator('video')
    const readFrequency = await connectAnalyser(video)
    await pressVideoButton(page, 'Forward 10 seconds')

    await pressVideoButton(page, 'Audio and subtitles')
    await getRadio(page, 'French').click()

    await expect.poll(readFrequency, POLL_OPTIONS).toBe(2 * TONE_HZ)
    expect((await readElementState(video)).currentTime).toBeGreaterThan(10)
  })
})

test('direct playback continues across partial responses', async ({
  page,
  directory,
  addShareRoot,
}) => {
  await writeLargeVideo(`${directory}/film.mkv`, { sizeBytes: 30e6 })
  await addShareRoot()
  await openEntries(page, 'Media', 'film.mkv')
  const video = page.locator('video')

  // Ten seconds of this file span five responses.
  const readBufferedSeconds = () =>
    video.evaluate(({ buffered }) => buffered.length && buffered.end(0))
  await expect.poll(readBufferedSeconds, POLL_OPTIONS).toBeGreaterThan(10)
  expect(await readElementState(video)).toMatchObject({ isTranscoded: false })
})

for (const codec of ['aac', 'ac3']) {
  test(`a 500 MB MKV with ${codec} audio reads under 10 MB before the first frame`, async ({
    page,
    directory,
    addShareRoot,
  }) => {
    await writeLargeVideo(`${directory}/film.mkv`, { sizeBytes: 500e6, audioTracks: [{ codec }] })
    const { relay } = await addShareRoot(WIFI)
    await openEntries(page, 'Media')
    await expect(getEntry(page, 'film.mkv')).toBeVisible()
    let byteCount = null
    await page.exposeFunction('recordByteCount', () => (byteCount ??= relay.downstreamBytes))
    await page.evaluate(() => addEventListener('loadeddata', () => window.recordByteCount(), true))

    relay.resetCounters()
    await openEntries(page, 'film.mkv')

    await expect.poll(() => byteCount, POLL_OPTIONS).not.toBeNull()
    expect(byteCount).toBeLessThan(10e6)
  })
}
