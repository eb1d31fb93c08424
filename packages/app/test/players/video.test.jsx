// The video engine, through the three libraries' JavaScript, on stand-ins for their native code.
import { act, render, screen } from '@testing-library/react-native'
import { createRef } from 'react'
import { Platform } from 'react-native'
import { createPlaybackController } from '../../src/playback/state/playback-controller.js'
import { createItems, createMockLibrary, UNREACHABLE_ERROR } from '../playback/harness.js'
import { trackPlayer, videoManager, vlcView } from '../stand-ins/native-players.js'
import { createPlayers, createSource } from './fixtures.js'

jest.useFakeTimers()
// react-native-video logs every time that its source is cleared.
jest.spyOn(console, 'log').mockImplementation()

const MP4 = createSource('film.MP4')
const MKV = createSource('film.mkv')

const AAC_TRACK = { index: 0, title: '', language: 'en', type: 'audio/mp4a-latm', selected: true }
const SYSTEM_MEDIA = {
  duration: 600,
  naturalSize: { width: 1920, height: 1080 },
  audioTracks: [AAC_TRACK],
  textTracks: [{ index: 0, title: 'Signs', language: '' }],
  hasUnplayableTrack: false,
}
const VLC_MEDIA = {
  length: 600_000,
  tracks: {
    video: [{ id: 0, name: 'Track 1' }],
    audio: [
      { id: -1, name: 'Disable' },
      { id: 1, name: 'Track 1 - [English]' },
      { id: 2, name: 'Commentary - [French]' },
    ],
    subtitle: [{ id: 3, name: 'Signs' }],
  },
}

let players
let engine
let events
let playback

const getEvents = (type) => events.filter((event) => event.type === type)
const getLastSystemSource = () => videoManager.setSourceCmd.mock.lastCall[1]
const isSystemPaused = () => videoManager.setPlayerPauseStateCmd.mock.lastCall[1]
const getSystemView = () => screen.UNSAFE_getByType('RCTVideo')
const getVlcView = () => screen.UNSAFE_getByType('ViewManagerAdapter_ExpoLibVlcPlayer')

const runAndFlush = (action, durationMs = 500) =>
  act(async () => {
    action?.()
    await jest.advanceTimersByTimeAsync(durationMs)
  })

const emitSystemEvent = (name, nativeEvent) =>
  runAndFlush(() => getSystemView().props[name]({ nativeEvent }))
const emitVlcEvent = (name, nativeEvent) =>
  runAndFlush(() => getVlcView().props[name]({ nativeEvent }))
const emitSessionEvent = (name, payload) => runAndFlush(() => trackPlayer.emitEvent(name, payload))
const loadSource = (source, positionMs = 0) =>
  runAndFlush(() => engine.loadSource(source, positionMs))

async function startMkv() {
  await loadSource(MKV, 90_500)
  await emitVlcEvent('onFirstPlay', VLC_MEDIA)
  await emitVlcEvent('onTimeChanged', { time: 91_000 })
}

beforeEach(() => {
  players = createPlayers()
  vlcView.getAudioTrack.mockResolvedValue(2)
  events = []
  playback = null
  const ref = createRef()
  function handleEvent(event) {
    events.push(event)
    playback?.handleVideoEvent(event)
  }
  render(<players.Video ref={ref} onEvent={handleEvent} />)
  engine = ref.current
})

afterEach(() => runAndFlush(engine.stop))

describe('system decoder', () => {
  beforeEach(() => loadSource(MP4, 90_500))

  test('opens an MP4 at the start position, without a disk cache', () => {
    const expected = { uri: MP4.url, startPosition: 90_500, shouldCache: false }
    expect(getLastSystemSource()).toMatchObject(expected)
    expect(vlcView.loadSource).not.toHaveBeenCalled()
  })

  test('stays paused until the tracks are known to be playable', async () => {
    expect(isSystemPaused()).toBe(true)
    await emitSystemEvent('onVideoLoad', SYSTEM_MEDIA)
    expect(isSystemPaused()).toBe(false)
  })

  test('reports progress in milliseconds, and only after loading', async () => {
    await emitSystemEvent('onVideoProgress', { currentTime: 0 })
    await emitSystemEvent('onVideoLoad', SYSTEM_MEDIA)
    await emitSystemEvent('onVideoProgress', { currentTime: 90.75 })
    expect(getEvents('progress')).toMatchObject([{ positionMs: 90_750, durationMs: 600_000 }])
  })

  test('applies a seek that was requested while opening', async () => {
    await runAndFlush(() => engine.seekTo(120_000))
    expect(videoManager.seekCmd).not.toHaveBeenCalled()
    await emitSystemEvent('onVideoLoad', SYSTEM_MEDIA)
    expect(videoManager.seekCmd.mock.lastCall[1]).toBe(120)
  })

  test('selects a reported subtitle track', async () => {
    await emitSystemEvent('onVideoLoad', SYSTEM_MEDIA)
    await runAndFlush(() => engine.selectSubtitleTrack(getEvents('tracks')[0].subtitleTracks[0].id))
    expect(getSystemView().props.selectedTextTrack).toEqual({ type: 'index', value: '0' })
  })

  test('clears the source before reloading it, because Android ignores an equal one', async () => {
    await loadSource(MP4, 90_500)
    const actual = videoManager.setSourceCmd.mock.calls.map(([, source]) => source?.uri)
    expect(actual).toEqual([MP4.url, '', MP4.url])
  })

  test.each([
    ['DTS audio', { audioTracks: [{ ...AAC_TRACK, type: 'audio/vnd.dts' }] }],
    ['AC-3 as the second track', { audioTracks: [AAC_TRACK, { index: 1, type: 'audio/ac3' }] }],
    ['unrecognized audio', { audioTracks: [] }],
    ['undecodable video', { naturalSize: {} }],
  ])('falls back to libVLC for %s', async (_, android) => {
    const fields = Platform.select({ android, ios: { hasUnplayableTrack: true } })
    await emitSystemEvent('onVideoLoad', { ...SYSTEM_MEDIA, ...fields })
    expect(vlcView.loadSource).toHaveBeenCalledWith(MP4.url, expect.anything())
    expect(getLastSystemSource().uri).toBe('')
  })

  test('continues in libVLC at the same position after a decoder error', async () => {
    await emitSystemEvent('onVideoLoad', SYSTEM_MEDIA)
    await emitSystemEvent('onVideoProgress', { currentTime: 100 })
    const error = Platform.select({
      android: { errorCode: '24003' },
      ios: { domain: 'AVFoundationErrorDomain', code: -11821 },
    })
    await emitSystemEvent('onVideoError', { error })
    expect(vlcView.loadSource.mock.lastCall[1]).toContain('--start-time=100')
    expect(getEvents('error')).toEqual([])
  })

  test('reports a read error without trying libVLC', async () => {
    const error = Platform.select({
      android: { errorCode: '22004' },
      ios: { domain: 'NSURLErrorDomain', code: -1005 },
    })
    await emitSystemEvent('onVideoError', { error })
    expect(getEvents('error')).toMatchObject([{ code: 'failed' }])
    expect(vlcView.loadSource).not.toHaveBeenCalled()
  })
})

describe('libVLC', () => {
  test('opens an MKV at the start position, with subtitles off', async () => {
    await loadSource(MKV, 90_500)
    const expectedOptions = ['--start-time=90.5', '--sub-language=none']
    expect(vlcView.loadSource.mock.calls).toEqual([[MKV.url, expectedOptions]])
    expect(videoManager.setSourceCmd).not.toHaveBeenCalled()
  })

  test('is loading until the position advances', async () => {
    await startMkv()
    await emitVlcEvent('onBuffering')
    await emitVlcEvent('onTimeChanged', { time: 91_000 })
    expect(getEvents('state').map(({ state }) => state)).toEqual(['loading', 'playing', 'loading'])
  })

  test('reports the tracks with their titles and languages', async () => {
    await startMkv()
    expect(getEvents('tracks')).toEqual([
      {
        type: 'tracks',
        audioTrackId: '2',
        audioTracks: [
          { id: '1', title: null, language: 'English' },
          { id: '2', title: 'Commentary', language: 'French' },
        ],
        subtitleTracks: [{ id: '3', title: 'Signs', language: null }],
      },
    ])
  })

  test('selects tracks by their numeric ids', async () => {
    await startMkv()
    engine.selectAudioTrack('1')
    engine.selectSubtitleTrack(null)
    expect(vlcView.selectAudioTrack).toHaveBeenCalledWith(1)
    expect(vlcView.selectSubtitleTrack).toHaveBeenCalledWith(-1)
  })

  test('pauses only once, because the native call toggles', async () => {
    await startMkv()
    await runAndFlush(engine.pause)
    await runAndFlush(engine.pause)
    expect(vlcView.pause).toHaveBeenCalledTimes(1)
  })

  test('reports an end without any track as a damaged file', async () => {
    await loadSource(MKV)
    await emitVlcEvent('onFirstPlay', { length: 0, tracks: { audio: [], video: [], subtitle: [] } })
    await emitVlcEvent('onEndReached')
    expect(getEvents('error')).toMatchObject([{ code: 'bad-file' }])
    expect(getEvents('ended')).toEqual([])
  })

  test('stops and names a codec that it cannot decode', async () => {
    await startMkv()
    const text = 'VLC could not decode the format "trhd" (TrueHD Audio)'
    await emitVlcEvent('onDialogDisplay', { title: 'Codec not supported', text })
    expect(getEvents('error')).toMatchObject([
      { code: 'unsupported', message: 'This device can’t play the TrueHD Audio codec.' },
    ])
    expect(vlcView.unloadSource).toHaveBeenCalled()
  })

  test('opens only the last of two sources loaded in a row', async () => {
    engine.loadSource(MKV, 0)
    await loadSource(MP4)
    expect(vlcView.loadSource).not.toHaveBeenCalled()
  })
})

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
    expect(events.at(-1)).toEqual({ type: 'remote', command })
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
    await runAndFlush(engine.pause)
    expect(trackPlayer.playWhenReady).toBe(true)
    await runAndFlush(() => engine.loadSource(MP4, 0), 10_000)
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
    await runAndFlush(() => players.audio.loadQueue([createSource('a.mp3')], 0, 0))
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
  players.listen.mockRejectedValueOnce(new Error('EMFILE'))
  await loadSource(MKV)
  expect(getEvents('error')).toMatchObject([{ code: 'failed' }])
})

describe('under the playback controller', () => {
  let library

  beforeEach(async () => {
    library = createMockLibrary()
    playback = createPlaybackController({ library, audioEngine: players.audio })
    playback.attachVideoEngine({ current: engine })
    await runAndFlush(() => playback.playItems({ items: createItems('video', 2), index: 0 }))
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
    await runAndFlush(() => playback.playItems({ items: createItems('audio', 2), index: 1 }))
    expect(trackPlayer).toMatchObject({ activeTrack: { id: 'audio1' }, playWhenReady: true })
  })
})
