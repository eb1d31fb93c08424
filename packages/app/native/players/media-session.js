// Shares the track-player singleton between the audio and video engines. It provides the lock
// screen, audio focus, the iOS audio session, and Android's foreground service and wake lock.
import pLimit from 'p-limit'
import TrackPlayer, {
  AppKilledPlaybackBehavior,
  Capability,
  Event,
  State,
} from 'react-native-track-player'
import { convertSecondsToMs, normalizeDuration } from './engine-events.js'

const WAKE_MODE_NETWORK = 2

const PLAYER_OPTIONS = {
  autoHandleInterruptions: true,
  androidWakeMode: WAKE_MODE_NETWORK,
  maxCacheSize: 0,
}

const SESSION_OPTIONS = {
  capabilities: [
    Capability.Play,
    Capability.Pause,
    Capability.SeekTo,
    Capability.SkipToNext,
    Capability.SkipToPrevious,
  ],
  progressUpdateEventInterval: 0.25,
  android: {
    appKilledPlaybackBehavior: AppKilledPlaybackBehavior.StopPlaybackAndRemoveNotification,
  },
}

const INACTIVE_STATES = [State.Paused, State.Stopped, State.Ended, State.Error]

/**
 * @typedef {object} SessionHandlers Only the client that holds the session receives events.
 * @property {(command: RemoteCommand) => void} onCommand
 * @property {(state: 'loading' | 'playing' | 'paused') => void} onState
 * @property {(progress: { positionMs: number, durationMs: number | null }) => void} onProgress
 * @property {() => void} onProxyError `ensureProxyListening` rejected.
 * @property {(trackId: string) => void} [onTrack]
 * @property {() => void} [onEnded]
 * @property {(nativeCode: string | undefined) => void} [onPlayerError]
 *
 * @typedef {{ name: 'play' | 'pause' | 'next' | 'previous' }
 *   | { name: 'seek', positionMs: number }} RemoteCommand
 *
 * @typedef {object} SessionClient
 * @property {(task: () => Promise<void>) => Promise<void>} acquireAndRun
 * @property {(task: () => Promise<void>) => Promise<void>} runIfOwner
 * @property {() => Promise<void>} release Has no effect if another client holds the session.
 * @property {() => 'loading' | 'playing' | 'paused'} getState
 */

/** Converts a MediaSource. Absent values are undefined, because iOS force-casts `artwork`. */
export const createTrack = (source) => ({
  id: source.id,
  url: source.url,
  // Android publishes mediaId to other apps. It defaults to the URL, which contains the token.
  mediaId: source.id,
  title: source.title,
  artist: source.artist ?? undefined,
  album: source.album ?? undefined,
  artwork: source.artworkUrl ?? undefined,
})

/** @returns {{ createClient: (handlers: SessionHandlers) => SessionClient }} */
export function createMediaSession({ ensureProxyListening }) {
  // Tasks must not overlap: on Android, reset() clears the queue 300 ms after it is called.
  const enqueueTask = pLimit(1)
  /** @type {SessionHandlers | null} */
  let owner = null
  let isSetUp = false
  let playerState = State.None
  let playWhenReady = false

  function getState() {
    if (!playWhenReady || INACTIVE_STATES.includes(playerState)) return 'paused'
    return playerState === State.Playing ? 'playing' : 'loading'
  }

  function handlePlayerState({ state, error }) {
    playerState = state
    if (state === State.Error) owner?.onPlayerError?.(error.code)
    else owner?.onState(getState())
  }

  function handlePlayWhenReady(event) {
    playWhenReady = event.playWhenReady
    // After play() with an empty buffer, Android reports no state until data arrives.
    if (playWhenReady && playerState === State.Paused) playerState = State.Buffering
    owner?.onState(getState())
  }

  function handleProgress({ position, duration }) {
    // While loading, iOS reports position 0 instead of the start position.
    if (getState() !== 'playing') return
    owner?.onProgress({
      positionMs: convertSecondsToMs(position),
      durationMs: normalizeDuration(convertSecondsToMs(duration)),
    })
  }

  const dispatchPause = () => owner?.onCommand({ name: 'pause' })

  /** Dispatches a command that makes a player read, possibly right after a suspension. */
  function dispatchWithProxy(command) {
    ensureProxyListening().then(
      () => owner?.onCommand(command),
      () => owner?.onProxyError(),
    )
  }

  const dispatchPlay = () => dispatchWithProxy({ name: 'play' })

  const listeners = {
    [Event.PlaybackState]: handlePlayerState,
    [Event.PlaybackPlayWhenReadyChanged]: handlePlayWhenReady,
    [Event.PlaybackProgressUpdated]: handleProgress,
    [Event.PlaybackActiveTrackChanged]: ({ track }) => track && owner?.onTrack?.(track.id),
    [Event.PlaybackQueueEnded]: () => owner?.onEnded?.(),
    [Event.RemotePlay]: dispatchPlay,
    [Event.RemotePause]: dispatchPause,
    [Event.RemoteStop]: dispatchPause,
    [Event.RemotePlayPause]: () => (getState() === 'paused' ? dispatchPlay() : dispatchPause()),
    [Event.RemoteNext]: () => dispatchWithProxy({ name: 'next' }),
    [Event.RemotePrevious]: () => dispatchWithProxy({ name: 'previous' }),
    [Event.RemoteSeek]: ({ position }) =>
      dispatchWithProxy({ name: 'seek', positionMs: convertSecondsToMs(position) }),
  }
  for (const [event, listener] of Object.entries(listeners)) {
    TrackPlayer.addEventListener(event, listener)
  }

  // The service never resolves: Android runs timers in the background only while it is pending.
  TrackPlayer.registerPlaybackService(() => () => new Promise(() => {}))

  async function setUpPlayer() {
    if (isSetUp) return
    await TrackPlayer.setupPlayer(PLAYER_OPTIONS)
    isSetUp = true
    await TrackPlayer.updateOptions(SESSION_OPTIONS)
  }

  async function resetPlayer() {
    if (isSetUp) await TrackPlayer.reset()
  }

  function createClient(handlers) {
    const isOwner = () => owner === handlers

    return {
      getState,
      acquireAndRun(task) {
        const isTakeover = owner !== null && !isOwner()
        owner = handlers
        return enqueueTask(async () => {
          if (isTakeover) await resetPlayer()
          await setUpPlayer()
          if (isOwner()) await task()
        })
      },
      runIfOwner: (task) =>
        enqueueTask(async () => {
          if (isOwner() && isSetUp) await task()
        }),
      async release() {
        if (!isOwner()) return
        owner = null
        await enqueueTask(resetPlayer)
      },
    }
  }

  return { createClient }
}
