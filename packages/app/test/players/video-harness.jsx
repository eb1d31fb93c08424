// Mounts the video engine before each test, on stand-ins for its three libraries' native code.
import { act, render, screen } from '@testing-library/react-native'
import { createRef } from 'react'
import { trackPlayer, videoManager, vlcView } from '../stand-ins/native-players.js'
import { createPlayers, createSource } from './fixtures.js'

jest.useFakeTimers()
// react-native-video logs every time that its source is cleared.
jest.spyOn(console, 'log').mockImplementation()

export const MP4 = createSource('film.MP4')
export const MKV = createSource('film.mkv')

export const AAC_TRACK = {
  index: 0,
  title: '',
  language: 'en',
  type: 'audio/mp4a-latm',
  selected: true,
}
export const SYSTEM_MEDIA = {
  duration: 600,
  naturalSize: { width: 1920, height: 1080 },
  audioTracks: [AAC_TRACK],
  textTracks: [{ index: 0, title: 'Signs', language: '' }],
  hasUnplayableTrack: false,
}
export const VLC_MEDIA = {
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

/** Reset before each test. */
export const harness = { players: null, engine: null, events: [], playback: null }

export const getEvents = (type) => harness.events.filter((event) => event.type === type)
export const getLastSystemSource = () => videoManager.setSourceCmd.mock.lastCall[1]
export const isSystemPaused = () => videoManager.setPlayerPauseStateCmd.mock.lastCall[1]
export const getSystemView = () => screen.UNSAFE_getByType('RCTVideo')
const getVlcView = () => screen.UNSAFE_getByType('ViewManagerAdapter_ExpoLibVlcPlayer')

export const runAndFlush = (action, durationMs = 500) =>
  act(async () => {
    action?.()
    await jest.advanceTimersByTimeAsync(durationMs)
  })

export const emitSystemEvent = (name, nativeEvent) =>
  runAndFlush(() => getSystemView().props[name]({ nativeEvent }))
export const emitVlcEvent = (name, nativeEvent) =>
  runAndFlush(() => getVlcView().props[name]({ nativeEvent }))
export const emitSessionEvent = (name, payload) =>
  runAndFlush(() => trackPlayer.emitEvent(name, payload))
export const loadSource = (source, positionMs = 0) =>
  runAndFlush(() => harness.engine.loadSource(source, positionMs))

export async function startMkv() {
  await loadSource(MKV, 90_500)
  await emitVlcEvent('onFirstPlay', VLC_MEDIA)
  await emitVlcEvent('onTimeChanged', { time: 91_000 })
}

beforeEach(() => {
  harness.players = createPlayers()
  vlcView.getAudioTrack.mockResolvedValue(2)
  harness.events = []
  harness.playback = null
  const ref = createRef()
  function handleEvent(event) {
    harness.events.push(event)
    harness.playback?.handleVideoEvent(event)
  }
  render(<harness.players.Video ref={ref} onEvent={handleEvent} />)
  harness.engine = ref.current
})

afterEach(() => runAndFlush(harness.engine.stop))
