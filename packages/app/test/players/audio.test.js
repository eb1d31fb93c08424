// The audio engine, through track-player's JavaScript, on a stand-in for its native module.
import { Platform } from 'react-native'
import { createPlaybackController } from '../../src/playback/state/playback-controller.js'
import { createItems, createMockLibrary } from '../playback/harness.js'
import { trackPlayer } from '../stand-ins/native-players.js'
import { createPlayers, createSource } from './fixtures.js'

jest.useFakeTimers()

const QUEUE = ['a.mp3', 'b.wma', 'c.mp3'].map(createSource)

const flushTasks = () => jest.advanceTimersByTimeAsync(1000)
const getQueuedIds = () => trackPlayer.queue.map((track) => track.id)

let audio
let ensureProxyListening
let events

const getEvents = (type) => events.filter((event) => event.type === type)

async function emitEvent(name, payload) {
  trackPlayer.emitEvent(name, payload)
  await flushTasks()
}

async function failTrack(codesByPlatform) {
  trackPlayer.setState('error', { code: codesByPlatform[Platform.OS] })
  await flushTasks()
}

const READ_ERROR = { android: 'android-io-bad-http-status', ios: 'ios_playback_failed' }

beforeEach(() => {
  ;({ audio, ensureProxyListening } = createPlayers())
  events = []
  audio.subscribe((event) => events.push(event))
})

describe('queue', () => {
  test('loadQueue plays the given index from the given position', async () => {
    await audio.loadQueue(QUEUE, 1, 90_500)
    expect(trackPlayer).toMatchObject({
      activeTrack: { url: QUEUE[1].url },
      positionSeconds: 90.5,
      playWhenReady: true,
    })
  })

  test('loadQueue reports only the requested track, before any other event', async () => {
    await audio.loadQueue(QUEUE, 2, 0)
    const expected = { type: 'track', id: 'c.mp3' }
    expect(events[0]).toEqual(expected)
    expect(getEvents('track')).toEqual([expected])
  })

  test('skipToIndex reports the track and its state again for the current index', async () => {
    await audio.loadQueue(QUEUE, 1, 0)
    events = []
    await audio.skipToIndex(1)
    expect(events).toEqual([
      { type: 'track', id: 'b.wma' },
      { type: 'state', state: 'playing' },
    ])
  })

  test('an automatic advance is reported', async () => {
    await audio.loadQueue(QUEUE, 0, 0)
    trackPlayer.setActiveTrack(trackPlayer.queue[1])
    expect(getEvents('track').at(-1).id).toBe('b.wma')
  })

  test.each([
    [0, ['c.mp3', 'b.wma', 'a.mp3']],
    [1, ['b.wma', 'c.mp3', 'd.mp3']],
    [2, ['b.wma', 'c.mp3', 'a.mp3']],
  ])('reorderQueue at index %i to %j does not interrupt the track', async (index, expected) => {
    await audio.loadQueue(QUEUE, index, 42_000)
    events = []
    await audio.reorderQueue(expected.map(createSource))
    expect(getQueuedIds()).toEqual(expected)
    expect(trackPlayer.positionSeconds).toBe(42)
    expect(events).toEqual([])
  })

  test('a repeat mode set before loadQueue applies to that queue', async () => {
    await audio.setRepeatMode('one')
    await audio.loadQueue(QUEUE, 0, 0)
    expect(trackPlayer.repeatMode).toBe(1)
  })

  test('updateMetadata changes a queued track', async () => {
    await audio.loadQueue(QUEUE, 0, 0)
    await audio.updateMetadata({ ...QUEUE[2], artist: 'Artist', artworkUrl: 'http://127.0.0.1/c' })
    expect(trackPlayer.queue[2]).toMatchObject({ artist: 'Artist', artwork: 'http://127.0.0.1/c' })
  })

  test('a queue loaded right after stop is not cleared by it', async () => {
    await audio.loadQueue(QUEUE, 0, 0)
    await Promise.all([audio.stop(), audio.loadQueue([QUEUE[2]], 0, 0), flushTasks()])
    expect(getQueuedIds()).toEqual(['c.mp3'])
  })

  test('pause and stop before the first queue do not start the service', async () => {
    await audio.pause()
    await audio.stop()
    expect(trackPlayer.playerOptions).toBeNull()
  })

  test('the disk cache is disabled', async () => {
    await audio.loadQueue(QUEUE, 0, 0)
    expect(trackPlayer.playerOptions.maxCacheSize).toBe(0)
  })
})

describe('events', () => {
  beforeEach(() => audio.loadQueue(QUEUE, 1, 0))

  test('progress is converted to milliseconds', async () => {
    await emitEvent('playback-progress-updated', { position: 1.25, duration: 200 })
    expect(events.at(-1)).toEqual({ type: 'progress', positionMs: 1250, durationMs: 200_000 })
  })

  test('progress is not reported while the track loads', async () => {
    trackPlayer.setState('loading')
    await emitEvent('playback-progress-updated', { position: 0, duration: 0 })
    expect(getEvents('progress')).toEqual([])
  })

  test('buffering while paused is reported as paused', async () => {
    await audio.pause()
    trackPlayer.setState('buffering')
    expect(events.at(-1)).toEqual({ type: 'state', state: 'paused' })
  })

  test('the end of the queue is reported', async () => {
    await emitEvent('playback-queue-ended')
    expect(getEvents('ended')).toHaveLength(1)
  })

  test('a read error pauses on the failed track', async () => {
    await failTrack(READ_ERROR)
    expect(getEvents('error')).toMatchObject([{ code: 'failed' }])
    expect(trackPlayer).toMatchObject({ activeTrack: { id: 'b.wma' }, playWhenReady: false })
  })

  test('a format without a decoder is named in the error', async () => {
    await failTrack({
      android: 'android-parsing-container-unsupported',
      ios: 'ios_track_unplayable',
    })
    expect(getEvents('error')).toEqual([
      { type: 'error', code: 'unsupported', message: 'This device can’t play this WMA file.' },
    ])
  })
})

describe('lock screen', () => {
  beforeEach(() => audio.loadQueue(QUEUE, 1, 0))

  test('offers play, pause, seek, next and previous', () => {
    const expected = ['play', 'pause', 'seek', 'next', 'previous']
    expect(trackPlayer.sessionOptions.capabilities).toEqual(expected)
  })

  test('Acceptance 7: pause pauses the track', async () => {
    await emitEvent('remote-pause')
    expect(trackPlayer.playWhenReady).toBe(false)
    expect(events.at(-1)).toEqual({ type: 'state', state: 'paused' })
  })

  test('play waits until the proxy listens', async () => {
    await audio.pause()
    let finishListening
    ensureProxyListening.mockReturnValueOnce(new Promise((resolve) => (finishListening = resolve)))
    await emitEvent('remote-play')
    expect(trackPlayer.playWhenReady).toBe(false)
    finishListening()
    await flushTasks()
    expect(trackPlayer.playWhenReady).toBe(true)
  })

  test('play reports an error if the proxy cannot listen', async () => {
    ensureProxyListening.mockRejectedValueOnce(new Error('EADDRINUSE'))
    await emitEvent('remote-play')
    expect(getEvents('error')).toMatchObject([{ code: 'failed' }])
  })

  test('play after the end of the queue restarts the track', async () => {
    await audio.seekTo(200_000)
    await emitEvent('playback-queue-ended')
    await emitEvent('remote-play')
    expect(trackPlayer).toMatchObject({ positionSeconds: 0, playWhenReady: true })
  })

  test('the headset button toggles playback', async () => {
    await emitEvent('remote-play-pause')
    expect(trackPlayer.playWhenReady).toBe(false)
    await emitEvent('remote-play-pause')
    expect(trackPlayer.playWhenReady).toBe(true)
  })

  test('seek moves the position', async () => {
    await emitEvent('remote-seek', { position: 12.5 })
    expect(trackPlayer.positionSeconds).toBe(12.5)
  })

  test('next plays the track after a failed one', async () => {
    await failTrack(READ_ERROR)
    await emitEvent('remote-next')
    expect(trackPlayer).toMatchObject({ activeTrack: { id: 'c.mp3' }, playWhenReady: true })
  })

  test.each([
    ['off', 'c.mp3'],
    ['all', 'a.mp3'],
  ])('next on the last track with repeat %s leads to %s', async (mode, expected) => {
    await audio.setRepeatMode(mode)
    await audio.skipToIndex(2)
    await emitEvent('remote-next')
    expect(trackPlayer.activeTrack.id).toBe(expected)
  })

  test.each([
    [1000, 'a.mp3'],
    [30_000, 'b.wma'],
  ])('previous at %i ms starts %s', async (positionMs, expected) => {
    await audio.seekTo(positionMs)
    await emitEvent('remote-previous')
    expect(trackPlayer).toMatchObject({ activeTrack: { id: expected }, positionSeconds: 0 })
  })
})

describe('under the playback controller', () => {
  let playback

  beforeEach(async () => {
    playback = createPlaybackController({ library: createMockLibrary(), audioEngine: audio })
    playback.playItems({ items: createItems('audio', 300), index: 100 })
    await flushTasks()
  })

  test('lock-screen next continues past the tracks that were first loaded', async () => {
    for (let count = 0; count < 60; count++) await emitEvent('remote-next')
    expect(trackPlayer.activeTrack).toMatchObject({ id: 'audio160', title: 'Title of audio160' })
    expect(playback.store.getState()).toMatchObject({ item: { id: 'audio160' }, status: 'playing' })
  })

  test('Retry after an error continues from the same position', async () => {
    await emitEvent('playback-progress-updated', { position: 42, duration: 200 })
    await failTrack(READ_ERROR)
    expect(playback.store.getState().error).not.toBeNull()
    playback.retryItem()
    await flushTasks()
    expect(trackPlayer).toMatchObject({ activeTrack: { id: 'audio100' }, positionSeconds: 42 })
    expect(playback.store.getState()).toMatchObject({ error: null, status: 'playing' })
  })
})
