// The video engine's two decoders.
import { Platform } from 'react-native'
import { videoManager, vlcView } from '../stand-ins/native-players.js'
import {
  MP4,
  MKV,
  AAC_TRACK,
  SYSTEM_MEDIA,
  harness,
  getEvents,
  getLastSystemSource,
  isSystemPaused,
  getSystemView,
  runAndFlush,
  emitSystemEvent,
  emitVlcEvent,
  loadSource,
  startMkv,
} from './video-harness.jsx'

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
    await runAndFlush(() => harness.engine.seekTo(120_000))
    expect(videoManager.seekCmd).not.toHaveBeenCalled()
    await emitSystemEvent('onVideoLoad', SYSTEM_MEDIA)
    expect(videoManager.seekCmd.mock.lastCall[1]).toBe(120)
  })

  test('selects a reported subtitle track', async () => {
    await emitSystemEvent('onVideoLoad', SYSTEM_MEDIA)
    await runAndFlush(() =>
      harness.engine.selectSubtitleTrack(getEvents('tracks')[0].subtitleTracks[0].id),
    )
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
    harness.engine.selectAudioTrack('1')
    harness.engine.selectSubtitleTrack(null)
    expect(vlcView.selectAudioTrack).toHaveBeenCalledWith(1)
    expect(vlcView.selectSubtitleTrack).toHaveBeenCalledWith(-1)
  })

  test('pauses only once, because the native call toggles', async () => {
    await startMkv()
    await runAndFlush(harness.engine.pause)
    await runAndFlush(harness.engine.pause)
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
    harness.engine.loadSource(MKV, 0)
    await loadSource(MP4)
    expect(vlcView.loadSource).not.toHaveBeenCalled()
  })
})
