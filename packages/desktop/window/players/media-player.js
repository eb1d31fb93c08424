// The transport controls and engine events of one <video> or <audio> element.
import { PleatError } from '@pleat/core/drivers'
import { createCueTrack } from './cue-track.js'
import { createMediaSession } from './media-session.js'
import { startSourceLoader } from './source-loader.js'

const DEFAULT_SEEK_OFFSET_SECONDS = 10
const STATE_EVENT_TYPES = ['playing', 'waiting', 'canplay', 'seeking', 'seeked']

/**
 * @param {object} options
 * @param {HTMLMediaElement} options.element
 * @param {ReturnType<import('./transcoder-client.js').createTranscoderClient>} options.transcoder
 * @param {(event: import('@pleat/app/src/platform-interfaces.js').VideoEvent) => void} options.onEvent
 * @returns {import('@pleat/app/src/platform-interfaces.js').VideoEngine & { updateMetadata: Function }}
 */
export function createMediaPlayer({ element, transcoder, onEvent }) {
  let loader = null
  let shouldPlay = false
  let hasEnded = false
  let lastState = null

  const cueTrack = createCueTrack(element, (text) => onEvent({ type: 'cue', text }))
  const mediaSession = createMediaSession({
    // Only the listener can distinguish an end from a failed read, and has the position to retry at.
    play: () => (loader && !hasEnded ? play() : onEvent({ type: 'remote', command: 'play' })),
    pause,
    stop: pause,
    seekto: ({ seekTime }) => seekTo(seekTime * 1000),
    seekforward: ({ seekOffset }) => seekBy(seekOffset ?? DEFAULT_SEEK_OFFSET_SECONDS),
    seekbackward: ({ seekOffset }) => seekBy(-(seekOffset ?? DEFAULT_SEEK_OFFSET_SECONDS)),
    nexttrack: () => onEvent({ type: 'remote', command: 'next' }),
    previoustrack: () => onEvent({ type: 'remote', command: 'previous' }),
  })

  function getState() {
    if (!shouldPlay) return 'paused'
    const hasData = !element.seeking && element.readyState >= element.HAVE_FUTURE_DATA
    return loader.isReady() && hasData ? 'playing' : 'loading'
  }

  function emitState() {
    if (!loader || getState() === lastState) return
    lastState = getState()
    mediaSession.setPlaybackState(shouldPlay ? 'playing' : 'paused')
    onEvent({ type: 'state', state: lastState })
  }

  function emitProgress() {
    // An ended element reports its duration as the position, even if the file is truncated.
    if (!loader || element.error || element.ended) return
    const positionMs = loader.getPositionMs()
    onEvent({ type: 'progress', positionMs, durationMs: loader.getDurationMs() })
  }

  function syncElement() {
    if (shouldPlay && loader.isReady()) element.play().catch(handlePlayRejection)
    else element.pause()
    emitState()
  }

  // Any other rejection means a newer command took over, or accompanies an 'error' event.
  function handlePlayRejection(error) {
    if (error.name === 'NotAllowedError') pause()
  }

  function handlePause() {
    // The browser also pauses on its own, for example when the system suspends.
    if (loader?.isReady() && element.paused && !element.ended && !element.error) pause()
  }

  function handleEnded() {
    hasEnded = true
    shouldPlay = false
    // A listener may start the next track, in which case no 'paused' state is emitted.
    onEvent({ type: 'ended' })
    emitState()
  }

  function handleError(error) {
    const { code, message } =
      error instanceof PleatError ? error : { code: 'failed', message: 'Playback was interrupted.' }
    closeLoader()
    mediaSession.setPlaybackState('paused')
    onEvent({ type: 'error', code, message })
  }

  function closeLoader() {
    loader?.close()
    loader = null
    shouldPlay = false
    hasEnded = false
    lastState = null
  }

  function play() {
    if (!loader) return
    if (hasEnded || element.ended) seekTo(0)
    shouldPlay = true
    syncElement()
  }

  function pause() {
    shouldPlay = false
    syncElement()
  }

  function seekTo(positionMs) {
    hasEnded = false
    loader?.seekTo(Math.max(0, Math.round(positionMs)))
    emitProgress()
  }

  function seekBy(offsetSeconds) {
    if (loader) seekTo(loader.getPositionMs() + offsetSeconds * 1000)
  }

  // Without CORS, Chromium's opaque response blocking rejects containers that it does not sniff.
  element.crossOrigin = 'anonymous'
  // Remote playback would search the local network for cast devices.
  element.disableRemotePlayback = true
  for (const type of STATE_EVENT_TYPES) element.addEventListener(type, emitState)
  element.addEventListener('timeupdate', emitProgress)
  element.addEventListener('canplay', emitProgress)
  element.addEventListener('pause', handlePause)

  return {
    loadSource(source, positionMs) {
      closeLoader()
      mediaSession.activate(source)
      loader = startSourceLoader({
        element,
        transcoder,
        cueTrack,
        url: source.url,
        positionMs,
        onReadyChange: syncElement,
        onTracks: (tracks) => onEvent({ type: 'tracks', ...tracks }),
        onEnded: handleEnded,
        onError: handleError,
      })
      play()
    },
    play,
    pause,
    seekTo,
    selectAudioTrack: (trackId) => loader?.selectAudioTrack(trackId),
    selectSubtitleTrack: (trackId) => loader?.selectSubtitleTrack(trackId),
    updateMetadata: mediaSession.activate,
    stop() {
      closeLoader()
      mediaSession.release()
    },
  }
}
