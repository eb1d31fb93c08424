// Resuming, seeking and saving the position. No test advances a timer, as on a locked phone.
import { describe, test } from 'node:test'
import { expect } from 'expect'
import { createHarness, DURATION_MS } from '../playback/harness.js'

const getSavedPositions = (library) =>
  library.saveProgress.mock.calls.map(([itemId, { positionMs }]) => [itemId, positionMs])

describe('resuming', () => {
  test('an opened video starts at its saved position', async () => {
    const { startQueue, video } = createHarness({ video0: 90_000 })
    await startQueue('video')
    expect(video.loadSource).toHaveBeenCalledWith(expect.anything(), 90_000)
  })

  test('an opened track starts at its saved position', async () => {
    const { startQueue, audio } = createHarness({ audio0: 90_000 })
    await startQueue('audio')
    expect(audio.loadQueue).toHaveBeenCalledWith(expect.anything(), 0, 90_000)
  })

  for (const { kind, expectedMs } of [
    { kind: 'video', expectedMs: 90_000 },
    { kind: 'audio', expectedMs: 0 },
  ]) {
    test(`the next ${kind}, saved at 90000, starts at ${expectedMs}`, async () => {
      const { startQueue, runCommand, getPositionMs } = createHarness({ [`${kind}1`]: 90_000 })
      await startQueue(kind)
      await runCommand('skipToNext')
      expect(getPositionMs()).toBe(expectedMs)
    })
  }
})

describe('saving', () => {
  test('happens once per five seconds of progress', async () => {
    const { startQueue, emitProgress, library } = createHarness()
    await startQueue('audio')
    for (let positionMs = 0; positionMs <= 12_000; positionMs += 1000)
      await emitProgress(positionMs)
    expect(getSavedPositions(library)).toEqual([
      ['audio0', 5000],
      ['audio0', 10_000],
    ])
  })

  for (const event of [
    { type: 'state', state: 'paused' },
    { type: 'track', id: 'audio1' },
  ]) {
    test(`happens on the event ${JSON.stringify(event)}`, async () => {
      const { startQueue, emitProgress, emitEvent, library } = createHarness()
      await startQueue('audio')
      await emitProgress(4000)
      await emitEvent(event)
      expect(getSavedPositions(library)).toEqual([['audio0', 4000]])
    })
  }

  for (const name of ['closePlayer', 'skipToNext', 'savePosition']) {
    test(`happens on ${name}`, async () => {
      const { startQueue, emitProgress, runCommand, library } = createHarness()
      await startQueue('video')
      await emitProgress(4000)
      await runCommand(name)
      expect(getSavedPositions(library)).toEqual([['video0', 4000]])
    })
  }

  test('records the duration as the position of a finished item', async () => {
    const { startQueue, emitProgress, emitEvent, library } = createHarness()
    await startQueue('video', { count: 1 })
    await emitProgress(1000)
    await emitEvent({ type: 'ended' })
    expect(getSavedPositions(library)).toEqual([['video0', DURATION_MS]])
  })

  test('leaves the position of an item that never played', async () => {
    const { startQueue, runCommand, library } = createHarness({ video0: 90_000 })
    library.openItem.mockRejectedValue(new Error('Unreachable'))
    await startQueue('video')
    await runCommand('closePlayer')
    expect(library.saveProgress).not.toHaveBeenCalled()
  })
})

describe('seeking', () => {
  for (const testCase of [
    { positionMs: 4000, offsetMs: -10_000, expectedMs: 0 },
    { positionMs: 4000, offsetMs: 10_000, expectedMs: 14_000 },
    { positionMs: DURATION_MS - 4000, offsetMs: 10_000, expectedMs: DURATION_MS },
  ]) {
    test(`by ${testCase.offsetMs} from ${testCase.positionMs} goes to ${testCase.expectedMs}`, async () => {
      const { startQueue, emitProgress, runCommand, video } = createHarness()
      await startQueue('video')
      await emitProgress(testCase.positionMs)
      await runCommand('seekBy', testCase.offsetMs)
      expect(video.seekTo).toHaveBeenCalledWith(testCase.expectedMs)
    })
  }

  test('a late report of the old position does not move the clock back', async () => {
    const { startQueue, emitProgress, runCommand, getPositionMs } = createHarness()
    await startQueue('video')
    await emitProgress(4000)
    await runCommand('seekTo', 60_000)
    await emitProgress(4250)
    expect(getPositionMs()).toBe(60_000)
  })

  test('the clock returns to the engine’s position if the seek has no effect', async () => {
    const { startQueue, emitProgress, runCommand, getPositionMs } = createHarness()
    await startQueue('video')
    await runCommand('seekTo', 60_000)
    for (let positionMs = 250; positionMs <= 3000; positionMs += 250) await emitProgress(positionMs)
    expect(getPositionMs()).toBe(3000)
  })
})
