// Failed reads and unplayable files, which must never look like a finished item.
import { describe, test } from 'node:test'
import { expect } from 'expect'
import { createHarness, UNREACHABLE_ERROR } from '../playback/harness.js'

const DECODER_ERROR = { type: 'error', code: 'unsupported', message: 'No decoder for WMA.' }

/** Plays the first item to 0:42, then emits `event` while the share is down. */
async function failDuringPlayback(kind, event) {
  const harness = createHarness()
  await harness.startQueue(kind)
  await harness.emitProgress(42_000)
  harness.library.getReadError.mockResolvedValueOnce(UNREACHABLE_ERROR)
  harness.library.openItem.mockRejectedValueOnce(UNREACHABLE_ERROR)
  await harness.emitEvent(event)
  return harness
}

for (const { kind, event } of [
  { kind: 'video', event: { type: 'ended' } },
  { kind: 'video', event: DECODER_ERROR },
  { kind: 'audio', event: { type: 'ended' } },
  { kind: 'audio', event: { type: 'track', id: 'audio1' } },
]) {
  describe(`a failed read that the ${kind} engine reports as ${event.type}`, () => {
    test('shows the read error on the same item', async () => {
      const { getState } = await failDuringPlayback(kind, event)
      const expected = { item: { id: `${kind}0` }, status: 'paused', error: UNREACHABLE_ERROR }
      expect(getState()).toMatchObject(expected)
    })

    test('does not count as finished', async () => {
      const { library } = await failDuringPlayback(kind, event)
      expect(library.saveProgress.mock.lastCall[1].positionMs).toBe(42_000)
    })

    test('is retried at the same position', async () => {
      const { runCommand, audio, video, getState } = await failDuringPlayback(kind, event)
      await runCommand('retryItem')
      const loadMock = kind === 'audio' ? audio.loadQueue : video.loadSource
      expect([getState().error, loadMock.mock.lastCall.at(-1)]).toEqual([null, 42_000])
    })
  })
}

test('playback continues with no error if the share is reachable again', async () => {
  const { startQueue, emitProgress, emitEvent, library, video, getState } = createHarness()
  await startQueue('video')
  await emitProgress(42_000)
  library.getReadError.mockResolvedValue(UNREACHABLE_ERROR)
  await emitEvent({ type: 'ended' })
  expect([getState().error, video.loadSource.mock.lastCall[1]]).toEqual([null, 42_000])
})

test('a second failure at the same position is shown', async () => {
  const { startQueue, emitEvent, library, getState } = createHarness()
  await startQueue('video')
  library.getReadError.mockResolvedValue(UNREACHABLE_ERROR)
  await emitEvent({ type: 'ended' })
  await emitEvent({ type: 'ended' })
  expect(getState().error).toEqual(UNREACHABLE_ERROR)
})

describe('a read that fails while paused', () => {
  async function failWhilePaused() {
    const harness = createHarness()
    await harness.startQueue('video')
    await harness.emitProgress(42_000)
    await harness.runCommand('togglePlayback')
    await harness.emitEvent({ type: 'state', state: 'paused' })
    harness.library.getReadError.mockResolvedValueOnce(UNREACHABLE_ERROR)
    await harness.emitEvent(DECODER_ERROR)
    return harness
  }

  test('leaves the player paused, with no error', async () => {
    const { getState } = await failWhilePaused()
    expect(getState()).toMatchObject({ status: 'paused', error: null })
  })

  test('is repeated by Play', async () => {
    const { runCommand, video } = await failWhilePaused()
    await runCommand('togglePlayback')
    expect(video.loadSource).toHaveBeenLastCalledWith(expect.anything(), 42_000)
  })
})

test('a format with no decoder shows the engine’s message and is not skipped', async () => {
  const { startQueue, emitEvent, getState } = createHarness()
  await startQueue('audio')
  await emitEvent(DECODER_ERROR)
  const { code, message } = DECODER_ERROR
  expect(getState()).toMatchObject({ item: { id: 'audio0' }, error: { code, message } })
})

test('the lock screen can skip a track that failed', async () => {
  const { emitEvent, library, getState } = await failDuringPlayback('audio', DECODER_ERROR)
  library.getReadError.mockResolvedValue(UNREACHABLE_ERROR)
  await emitEvent({ type: 'track', id: 'audio1' })
  expect(getState()).toMatchObject({ item: { id: 'audio1' }, error: null })
})

test('Retry of an item that failed to open resumes from its saved position', async () => {
  const { startQueue, runCommand, library, video } = createHarness({ video0: 90_000 })
  library.openItem.mockRejectedValueOnce(UNREACHABLE_ERROR)
  await startQueue('video')
  await runCommand('retryItem')
  expect(video.loadSource).toHaveBeenCalledWith(expect.anything(), 90_000)
})

test('the previous track is released if the next one fails to open', async () => {
  const { startQueue, runCommand, library, audio } = createHarness()
  await startQueue('audio')
  library.openItem.mockRejectedValueOnce(UNREACHABLE_ERROR)
  await runCommand('skipToNext')
  expect(audio.stop).toHaveBeenCalledTimes(1)
})

test('a read that fails after the lock screen paused does not start playback', async () => {
  const { startQueue, emitEvent, library, video } = createHarness()
  await startQueue('video')
  await emitEvent({ type: 'state', state: 'paused' })
  library.getReadError.mockResolvedValueOnce(UNREACHABLE_ERROR)
  await emitEvent(DECODER_ERROR)
  expect(video.loadSource).toHaveBeenCalledTimes(1)
})

test('a remote Play after a failed read retries at the same position', async () => {
  const { emitEvent, video } = await failDuringPlayback('video', DECODER_ERROR)
  await emitEvent({ type: 'remote', command: 'play' })
  expect(video.loadSource).toHaveBeenLastCalledWith(expect.anything(), 42_000)
})

test('an item that its engine reloads after a failed read is reopened', async () => {
  const { emitEvent, library } = await failDuringPlayback('audio', DECODER_ERROR)
  library.openItem.mockClear()
  await emitEvent({ type: 'state', state: 'playing' })
  expect(library.openItem.mock.calls).toEqual([['audio0']])
})
