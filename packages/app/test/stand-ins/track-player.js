// A stand-in for track-player's TurboModule. Import it before the library.
import { DeviceEventEmitter, NativeModules, Platform } from 'react-native'
import { findNativeNames } from './native-source.js'

const NATIVE_EVENT_NAMES = findNativeNames(
  'react-native-track-player',
  {
    android: ['android/src/main/java/com/doublesymmetry/trackplayer/module/MusicEvents.kt'],
    ios: ['ios/Utils/EventType.swift', 'ios/TrackPlayer.swift'],
  },
  /"((?:remote|playback)-[a-z-]+)"/g,
)

const CONSTANTS = {
  CAPABILITY_PLAY: 'play',
  CAPABILITY_PAUSE: 'pause',
  CAPABILITY_SEEK_TO: 'seek',
  CAPABILITY_SKIP_TO_NEXT: 'next',
  CAPABILITY_SKIP_TO_PREVIOUS: 'previous',
  REPEAT_OFF: 0,
  REPEAT_TRACK: 1,
  REPEAT_QUEUE: 2,
}

const createInitialState = () => ({
  playerOptions: null,
  sessionOptions: null,
  queue: [],
  activeTrack: undefined,
  positionSeconds: 0,
  playWhenReady: false,
  state: 'none',
  repeatMode: CONSTANTS.REPEAT_OFF,
})

function assertNativeEvent(name) {
  if (!NATIVE_EVENT_NAMES.includes(name)) throw new Error(`"${name}" is not a native event`)
}

/** The native player's state, and the events that only a device would cause. */
export const trackPlayer = {
  ...createInitialState(),
  resetState() {
    Object.assign(trackPlayer, createInitialState())
    for (const name of NATIVE_EVENT_NAMES) DeviceEventEmitter.removeAllListeners(name)
  },
  emitEvent(name, payload) {
    assertNativeEvent(name)
    DeviceEventEmitter.emit(name, payload)
  },
  setState(state, error) {
    if (state === trackPlayer.state) return
    trackPlayer.state = state
    trackPlayer.emitEvent('playback-state', { state, error })
  },
  setPlayWhenReady(playWhenReady) {
    if (playWhenReady !== trackPlayer.playWhenReady) {
      trackPlayer.playWhenReady = playWhenReady
      trackPlayer.emitEvent('playback-play-when-ready-changed', { playWhenReady })
    }
    if (trackPlayer.activeTrack) trackPlayer.setState(playWhenReady ? 'playing' : 'paused')
  },
  setActiveTrack(track) {
    trackPlayer.positionSeconds = 0
    if (track === trackPlayer.activeTrack) return
    trackPlayer.activeTrack = track
    trackPlayer.emitEvent('playback-active-track-changed', { track })
    trackPlayer.setState(track ? 'loading' : 'none')
    if (track && trackPlayer.playWhenReady) trackPlayer.setState('playing')
  },
}

function getTrack(index) {
  if (!trackPlayer.queue[index]) throw new Error(`Track index ${index} is out of bounds`)
  return trackPlayer.queue[index]
}

function setQueue(tracks) {
  trackPlayer.queue = [...tracks]
  trackPlayer.setActiveTrack(tracks[0])
}

const METHODS = {
  updateOptions: (options) => void (trackPlayer.sessionOptions = options),
  setQueue,
  load: (track) => setQueue([track]),
  add(tracks, index) {
    if (Platform.OS === 'ios' && index === 0 && trackPlayer.queue.length === 1) {
      throw new Error('SwiftAudioEx 1.1.0 loses the current index on this insert')
    }
    trackPlayer.queue.splice(index === -1 ? trackPlayer.queue.length : index, 0, ...tracks)
  },
  remove(indexes) {
    const removedTracks = indexes.map(getTrack)
    trackPlayer.queue = trackPlayer.queue.filter((track) => !removedTracks.includes(track))
    if (removedTracks.includes(trackPlayer.activeTrack)) setQueue(trackPlayer.queue)
  },
  skip(index, positionSeconds) {
    if (Platform.OS === 'ios') trackPlayer.setPlayWhenReady(trackPlayer.state === 'playing')
    trackPlayer.setActiveTrack(getTrack(index))
    trackPlayer.positionSeconds = Math.max(positionSeconds, 0)
  },
  getActiveTrackIndex: () => trackPlayer.queue.indexOf(trackPlayer.activeTrack),
  updateMetadataForTrack: (index, metadata) => void Object.assign(getTrack(index), metadata),
  setRepeatMode: (mode) => void (trackPlayer.repeatMode = mode),
  seekTo: (positionSeconds) => void (trackPlayer.positionSeconds = positionSeconds),
  setPlayWhenReady: trackPlayer.setPlayWhenReady,
  play: () => trackPlayer.setPlayWhenReady(true),
  pause: () => trackPlayer.setPlayWhenReady(false),
  async reset() {
    trackPlayer.setPlayWhenReady(false)
    if (Platform.OS === 'android') await new Promise((resolve) => setTimeout(resolve, 300))
    setQueue([])
  },
}

const requireSetup =
  (method) =>
  async (...args) => {
    if (!trackPlayer.playerOptions) throw new Error('player_not_initialized')
    return method(...args)
  }

NativeModules.TrackPlayer = {
  ...Object.fromEntries(
    Object.entries(METHODS).map(([name, method]) => [name, requireSetup(method)]),
  ),
  async setupPlayer(options) {
    if (trackPlayer.playerOptions) throw new Error('player_already_initialized')
    trackPlayer.playerOptions = options
  },
  getConstants: () => CONSTANTS,
  addListener: assertNativeEvent,
  removeListeners() {},
}
