// The controller's commands, and how the queue advances over each engine.
import { describe, test } from 'node:test'
import { expect } from 'expect'
import { createHarness, createItems, flushPromises, getIds } from '../playback/harness.js'

describe('one thing plays at a time', () => {
  test('a video stops the music', async () => {
    const { startQueue, audio } = createHarness()
    await startQueue('audio')
    await startQueue('video')
    expect(audio.stop).toHaveBeenCalledTimes(1)
  })

  test('a track stops the video', async () => {
    const { startQueue, video } = createHarness()
    await startQueue('video')
    await startQueue('audio')
    expect(video.stop).toHaveBeenCalledTimes(1)
  })

  test('of two overlapping requests, only the later one loads', async () => {
    const { playback, startQueue, video } = createHarness()
    playback.playItems({ items: createItems('video', 3), index: 0 })
    await startQueue('video', { index: 2 })
    expect(video.loadSource.mock.calls.map(([source]) => source.id)).toEqual(['video2'])
  })

  for (const name of ['closePlayer', 'togglePlayback']) {
    test(`${name} cancels an item that is opening`, async () => {
      const { playback, runCommand, audio } = createHarness()
      playback.playItems({ items: createItems('audio', 3), index: 0 })
      await runCommand(name)
      expect(audio.loadQueue).not.toHaveBeenCalled()
    })
  }

  test('pausing an item that is opening releases the previous one', async () => {
    const { playback, startQueue, runCommand, audio } = createHarness()
    await startQueue('audio')
    playback.skipToNext()
    await runCommand('togglePlayback')
    expect(audio.stop).toHaveBeenCalledTimes(1)
  })

  test('opening the item that is playing does not reload it', async () => {
    const { startQueue, video } = createHarness()
    await startQueue('video')
    await startQueue('video')
    expect(video.loadSource).toHaveBeenCalledTimes(1)
  })
})

describe('audio', () => {
  test('the engine receives the queue in display order', async () => {
    const { startQueue, audio } = createHarness()
    await startQueue('audio', { index: 1 })
    const [sources, index] = audio.loadQueue.mock.lastCall
    expect([getIds(sources), index]).toEqual([['audio0', 'audio1', 'audio2'], 1])
  })

  test('a track that the engine starts by itself enters history', async () => {
    const { startQueue, emitEvent, library } = createHarness()
    await startQueue('audio')
    await emitEvent({ type: 'track', id: 'audio1' })
    expect(library.openItem.mock.calls).toEqual([['audio0'], ['audio1']])
  })

  test('a gapless track change does not show as loading', async () => {
    const { startQueue, emitEvent, getState } = createHarness()
    await startQueue('audio')
    await emitEvent({ type: 'track', id: 'audio1' })
    expect(getState().status).toBe('playing')
  })

  test('the lock screen gets the tags of the current and the next track', async () => {
    const { startQueue, audio } = createHarness()
    await startQueue('audio')
    const actualTitles = audio.updateMetadata.mock.calls.map(([source]) => source.title)
    expect(actualTitles).toEqual(['Title of audio0', 'Title of audio1'])
  })

  test('a failure to read tags does not stop the track', async () => {
    const { startQueue, library, getState } = createHarness()
    library.readTag.mockRejectedValue(new Error('Too large'))
    await startQueue('audio')
    expect(getState()).toMatchObject({ status: 'playing', error: null })
  })

  test('a queue of 20,000 tracks loads only 101 into the engine', async () => {
    const { startQueue, audio } = createHarness()
    await startQueue('audio', { count: 20_000, index: 9000 })
    expect(audio.queue).toHaveLength(101)
  })

  test('the engine’s part of a long queue follows the current track', async () => {
    const { startQueue, emitEvent, audio } = createHarness()
    await startQueue('audio', { count: 500, index: 100 })
    await emitEvent({ type: 'track', id: 'audio101' })
    expect([audio.queue[0].id, audio.queue.at(-1).id]).toEqual(['audio51', 'audio151'])
  })

  test('a track outside the engine’s part of the queue can be selected', async () => {
    const { startQueue, runCommand, audio } = createHarness()
    await startQueue('audio', { count: 500 })
    await runCommand('skipToIndex', 400)
    const [sources, index] = audio.loadQueue.mock.lastCall
    expect(sources[index].id).toBe('audio400')
  })

  test('shuffle reorders the engine’s queue without reloading it', async () => {
    const { startQueue, runCommand, audio, getState } = createHarness()
    await startQueue('audio', { count: 20, index: 7 })
    await runCommand('toggleShuffle')
    expect(getIds(audio.queue)).toEqual(getIds(getState().queue.items))
    expect(audio.loadQueue).toHaveBeenCalledTimes(1)
  })

  test('repeat cycles through all, one and off in the engine', async () => {
    const { startQueue, runCommand, audio } = createHarness()
    await startQueue('audio')
    for (let count = 0; count < 3; count++) await runCommand('cycleRepeatMode')
    expect(audio.setRepeatMode.mock.calls.flat()).toEqual(['off', 'all', 'one', 'off'])
  })

  test('a late event of a skipped track does not bring it back', async () => {
    const { startQueue, runCommand, emitEvent, audio, getState } = createHarness()
    await startQueue('audio')
    audio.skipToIndex.mockResolvedValue()
    await runCommand('skipToNext')
    await runCommand('skipToNext')
    await emitEvent({ type: 'track', id: 'audio1' })
    expect(getState().item.id).toBe('audio2')
  })

  for (const { positionMs, expectedId } of [
    { positionMs: 2000, expectedId: 'audio0' },
    { positionMs: 4000, expectedId: 'audio1' },
  ]) {
    test(`Previous at ${positionMs} ms starts ${expectedId}`, async () => {
      const { startQueue, emitProgress, runCommand, getState, getPositionMs } = createHarness()
      await startQueue('audio', { index: 1 })
      await emitProgress(positionMs)
      await runCommand('skipToPrevious')
      expect([getState().item.id, getPositionMs()]).toEqual([expectedId, 0])
    })
  }

  test('Play after the last track starts the queue over', async () => {
    const { startQueue, emitEvent, runCommand, getState } = createHarness()
    await startQueue('audio', { index: 2 })
    await emitEvent({ type: 'ended' })
    await runCommand('togglePlayback')
    expect(getState()).toMatchObject({ item: { id: 'audio0' }, status: 'playing' })
  })
})

describe('video', () => {
  for (const { repeatMode, pressCount, index, expectedIds } of [
    { repeatMode: 'off', pressCount: 0, index: 0, expectedIds: ['video0', 'video1'] },
    { repeatMode: 'off', pressCount: 0, index: 2, expectedIds: ['video2'] },
    { repeatMode: 'all', pressCount: 1, index: 2, expectedIds: ['video2', 'video0'] },
    { repeatMode: 'one', pressCount: 2, index: 0, expectedIds: ['video0', 'video0'] },
  ]) {
    test(`with repeat ${repeatMode}, plays ${expectedIds}`, async () => {
      const { startQueue, runCommand, emitEvent, video } = createHarness()
      await startQueue('video', { index })
      for (let count = 0; count < pressCount; count++) await runCommand('cycleRepeatMode')
      await emitEvent({ type: 'ended' })
      expect(video.loadSource.mock.calls.map(([source]) => source.id)).toEqual(expectedIds)
    })
  }

  for (const { command, expectedId } of [
    { command: 'next', expectedId: 'video2' },
    { command: 'previous', expectedId: 'video0' },
  ]) {
    test(`the lock screen’s ${command} starts ${expectedId}`, async () => {
      const { startQueue, emitEvent, video } = createHarness()
      await startQueue('video', { index: 1 })
      await emitEvent({ type: 'remote', command })
      expect(video.loadSource.mock.lastCall[0].id).toBe(expectedId)
    })
  }

  test('loads once the surface has mounted', async () => {
    const { playback, startQueue, video } = createHarness()
    const detachEngine = playback.attachVideoEngine({ current: video })
    detachEngine()
    await startQueue('video')
    playback.attachVideoEngine({ current: video })
    await flushPromises()
    expect(video.loadSource).toHaveBeenCalledTimes(1)
  })
})
