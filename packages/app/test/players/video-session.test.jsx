// The video engine's media session, alone and under the playback controller.
import { screen } from '@testing-library/react-native'
import { createPlaybackController } from '../../src/playback/state/playback-controller.js'
import { createItems, createMockLibrary, UNREACHABLE_ERROR } from '../playback/harness.js'
import { trackPlayer, vlcView } from '../stand-ins/native-players.js'
import { createSource } from './fixtures.js'
import {
  MP4,
  MKV,
  VLC_MEDIA,
  harness,
  getEvents,
  runAndFlush,
  emitVlcEvent,
  emitSessionEvent,
  loadSource,
  startMkv,
} from './video-harness.jsx'

describe('media session', () => {
  beforeEach(startMkv)

  test('shows the title, duration and position of the video', () => {
    expect(trackPlayer).toMatchObject({
      activeTrack: { title: MKV.title, url: expect.stringMatching(/:4001\/.+\/600\.wav$/) },
      positionSeconds: 90.5,
      playWhenReady: true,
    })
  })

  test('pause pauses the video and the session', async () => {
    await emitSessionEvent('remote-pause')
    expect(vlcView.pause).toHaveBeenCalled()
    expect(trackPlayer.playWhenReady).toBe(false)
  })

  test('seek moves the video and the session', async () => {
    await emitSessionEvent('remote-seek', { position: 300 })
    expect(vlcView.seek).toHaveBeenCalledWith(300_000, 'time')
    expect(trackPlayer.positionSeconds).toBe(300)
  })

  test.each(['next', 'previous'])('%s is forwarded to the queue', async (command) => {
    await emitSessionEvent(`remote-${command}`)
    expect(harness.events.at(-1)).toEqual({ type: 'remote', command })
  })

  test.each([
    ['an error', 'onEncounteredError'],
    ['a premature end', 'onEndReached'],
  ])('play after %s reopens the video at the same position', async (_, eventName) => {
    await emitVlcEvent(eventName, {})
    await emitSessionEvent('remote-play')
    expect(vlcView.loadSource.mock.lastCall[1]).toContain('--start-time=91')
  })

  test('returns to the position of the video after a stall', async () => {
    await emitSessionEvent('playback-progress-updated', { position: 99, duration: 600 })
    await emitVlcEvent('onTimeChanged', { time: 91_250 })
    expect(trackPlayer.positionSeconds).toBe(91.25)
  })

  test('a phone call pauses the video until the call ends', async () => {
    await runAndFlush(() => trackPlayer.setState('paused'))
    expect(vlcView.pause).toHaveBeenCalled()
    expect(trackPlayer.playWhenReady).toBe(true)
    await runAndFlush(() => trackPlayer.setState('playing'))
    expect(vlcView.play).toHaveBeenCalled()
  })

  test('keeps playing while the queue advances to the other decoder', async () => {
    await emitVlcEvent('onEndReached')
    await runAndFlush(harness.engine.pause)
    expect(trackPlayer.playWhenReady).toBe(true)
    await runAndFlush(() => harness.engine.loadSource(MP4, 0), 10_000)
    expect(trackPlayer).toMatchObject({ activeTrack: { title: MP4.title }, playWhenReady: true })
  })

  test('pauses if no source follows the end', async () => {
    await emitVlcEvent('onEndReached')
    await runAndFlush(null, 10_000)
    expect(trackPlayer.playWhenReady).toBe(false)
  })

  test('unmounting releases the decoder and the session', async () => {
    screen.unmount()
    await runAndFlush()
    expect(vlcView.unloadSource).toHaveBeenCalled()
    expect(trackPlayer.queue).toEqual([])
  })

  test('unmounting does not stop music that has since started', async () => {
    await runAndFlush(() => harness.players.audio.loadQueue([createSource('a.mp3')], 0, 0))
    screen.unmount()
    await runAndFlush()
    expect(trackPlayer).toMatchObject({
      activeTrack: { id: 'a.mp3' },
      playWhenReady: true,
      repeatMode: 0,
    })
  })
})

test('a session that cannot start is reported as an error', async () => {
  harness.players.listen.mockRejectedValueOnce(new Error('EMFILE'))
  await loadSource(MKV)
  expect(getEvents('error')).toMatchObject([{ code: 'failed' }])
})

describe('under the playback controller', () => {
  let library

  beforeEach(async () => {
    library = createMockLibrary()
    harness.playback = createPlaybackController({ library, audioEngine: harness.players.audio })
    harness.playback.attachVideoEngine({ current: harness.engine })
    await runAndFlush(() =>
      harness.playback.playItems({ items: createItems('video', 2), index: 0 }),
    )
    await emitVlcEvent('onFirstPlay', VLC_MEDIA)
    await emitVlcEvent('onTimeChanged', { time: 42_000 })
  })

  function failRead() {
    library.getReadError.mockResolvedValueOnce(UNREACHABLE_ERROR)
    return emitVlcEvent('onEncounteredError', {})
  }

  test('the next video starts at the end of one', async () => {
    await emitVlcEvent('onEndReached')
    expect(vlcView.loadSource.mock.lastCall[0]).toBe('/media/video1')
    expect(trackPlayer).toMatchObject({ activeTrack: { id: 'video1' }, playWhenReady: true })
  })

  test('a failed read during playback reloads at the same position', async () => {
    await failRead()
    expect(vlcView.loadSource.mock.lastCall[1]).toContain('--start-time=42')
  })

  test('a failed read after a lock-screen pause leaves the video paused', async () => {
    await emitSessionEvent('remote-pause')
    await failRead()
    expect(trackPlayer.playWhenReady).toBe(false)
  })

  test('a track takes the media session over', async () => {
    await runAndFlush(() =>
      harness.playback.playItems({ items: createItems('audio', 2), index: 1 }),
    )
    expect(trackPlayer).toMatchObject({ activeTrack: { id: 'audio1' }, playWhenReady: true })
  })
})
