// Measures what the page's <video> or <audio> element actually outputs.
import { expect } from './fixtures.js'

export const POLL_OPTIONS = { intervals: [50], timeout: 30_000 }

export const readElementState = (locator) =>
  locator.evaluate((element) => ({
    currentTime: element.currentTime,
    isPaused: element.paused,
    hasData: !element.seeking && element.readyState >= element.HAVE_CURRENT_DATA,
    hasDecodedAudio: element.webkitAudioDecodedByteCount > 0,
    aspectRatio: element.videoWidth / element.videoHeight,
    isTranscoded: element.src.startsWith('blob:'),
  }))

export const waitForElementState = (locator, expected) =>
  expect.poll(() => readElementState(locator), POLL_OPTIONS).toMatchObject(expected)

/** Whether the current frame has more than one color. */
export const hasPicture = (locator) =>
  locator.evaluate((video) => {
    const context = new OffscreenCanvas(32, 32).getContext('2d')
    context.drawImage(video, 0, 0, 32, 32)
    const { data } = context.getImageData(0, 0, 32, 32)
    return data.some((value, index) => Math.abs(value - data[index % 4]) > 20)
  })

/** Returns `readFrequency()`: the loudest frequency of the output, rounded to 100 Hz. */
export async function connectAnalyser(locator) {
  const analyserHandle = await locator.evaluateHandle((element) => {
    const context = new AudioContext()
    const analyser = new AnalyserNode(context, { smoothingTimeConstant: 0 })
    context.createMediaElementSource(element).connect(analyser).connect(context.destination)
    return analyser
  })
  return () =>
    analyserHandle.evaluate((analyser) => {
      const levels = new Float32Array(analyser.frequencyBinCount)
      analyser.getFloatFrequencyData(levels)
      const binWidth = analyser.context.sampleRate / analyser.fftSize
      return Math.round((levels.indexOf(Math.max(...levels)) * binWidth) / 100) * 100
    })
}

/** Pauses the next file as it starts, because some samples are shorter than a second. */
export const pauseOnNextStart = (page) =>
  page.evaluate(() =>
    addEventListener('playing', ({ target }) => target.pause(), { capture: true, once: true }),
  )
