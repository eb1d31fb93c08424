// The VideoEngine: selects a decoder, falls back to libVLC, and keeps the media session in sync.
import { Platform } from 'react-native'
import { getExtension } from '../../src/format.js'
import { createErrorEvent } from './engine-events.js'
import { createVideoSession } from './video-session.js'

const MP4_EXTENSIONS = ['MP4', 'M4V', 'MOV', '3GP', '3G2']
const SYSTEM_EXTENSIONS = Platform.OS === 'android' ? [...MP4_EXTENSIONS, 'WEBM'] : MP4_EXTENSIONS

// After a video ends, the session keeps the app running this long for the next loadSource.
const NEXT_SOURCE_TIMEOUT_MS = 5000
const END_TOLERANCE_MS = 5000

/**
 * @typedef {object} Decoder A method may return a promise.
 * @property {(url: string, positionMs: number) => void} loadSource
 *   Until the 'ready' event, the engine calls only `unloadSource`.
 * @property {() => void} unloadSource
 * @property {(isPaused: boolean) => void} setPaused
 * @property {(positionMs: number) => void} seekTo
 * @property {(trackId: string) => void} selectAudioTrack
 * @property {(trackId: string | null) => void} selectSubtitleTrack
 *
 * @typedef {{ type: 'ready', durationMs: number | null }
 *   | { type: 'progress', positionMs: number }
 *   | { type: 'buffering' | 'undecodable' }
 *   | import('../../src/platform-interfaces.js').VideoEvent} DecoderEvent
 *   Of the VideoEvents, a decoder emits 'tracks', 'ended' and 'error'.
 *
 * @typedef {'system' | 'vlc'} DecoderName
 */

const selectDecoder = (source) =>
  SYSTEM_EXTENSIONS.includes(getExtension(source.fileName)) ? 'system' : 'vlc'

const waitForFrame = () => new Promise((resolve) => requestAnimationFrame(resolve))

/**
 * Returns the VideoEngine, and the callbacks that connect the decoder components to it.
 *
 * @param {object} options
 * @param {(event: import('../../src/platform-interfaces.js').VideoEvent) => void} options.onEvent
 * @param {(name: DecoderName) => void} options.onDecoderChange
 */
export function createVideoEngine({ mediaSession, silenceServer, onEvent, onDecoderChange }) {
  /** @type {Record<DecoderName, Decoder | null>} */
  const decoders = { system: null, vlc: null }
  /** @type {DecoderName | null} The decoder that has a source loaded. */
  let decoderName = null
  /** @type {'idle' | 'opening' | 'ready' | 'ended' | 'failed'} */
  let phase = 'idle'
  /** @type {(import('./video-session.js').VideoStatus & { isBuffering: boolean }) | null} */
  let status = null
  let emittedState = null
  let startPositionMs = 0
  let isViewMounted = false
  // Incremented to cancel a pending `openDecoder`.
  let revision = 0
  let nextSourceTimer

  const session = createVideoSession({
    mediaSession,
    silenceServer,
    onCommand: runRemoteCommand,
    // The silent track also reports 'paused' while it loads, which must not pause a new source.
    onInterruption: (isPaused) => phase === 'ready' && setPaused(isPaused),
    onProxyError: handleFailure,
  })

  const isDecoding = () => phase === 'opening' || phase === 'ready'

  async function callDecoder(call) {
    try {
      if (decoders[decoderName]) await call(decoders[decoderName])
    } catch {
      handleFailure()
    }
  }

  function updateStatus(patch) {
    status = { ...status, ...patch }
    const published = session.publishStatus(status).catch(handleFailure)
    const activeState = status.isBuffering ? 'loading' : 'playing'
    const state = status.isPaused ? 'paused' : activeState
    if (state !== emittedState) {
      emittedState = state
      onEvent({ type: 'state', state })
    }
    return published
  }

  function closeDecoder(nextPhase) {
    revision += 1
    phase = nextPhase
    clearTimeout(nextSourceTimer)
    callDecoder((decoder) => decoder.unloadSource())
    decoderName = null
  }

  async function openDecoder(name, patch) {
    closeDecoder('opening')
    const ownRevision = revision
    status = { ...status, ...patch, isBuffering: true }
    if (!isViewMounted) {
      // Native views mount in the frame after React's commit, and commands before that are lost.
      await waitForFrame().then(waitForFrame)
      isViewMounted = true
    }
    if (ownRevision !== revision) return
    // The session goes first: on iOS, releasing the audio engine's session would stop the decoder.
    await updateStatus({})
    if (ownRevision !== revision) return
    decoderName = name
    startPositionMs = status.positionMs
    onDecoderChange(name)
    callDecoder((decoder) => decoder.loadSource(status.source.url, startPositionMs))
  }

  function loadSource(source, positionMs) {
    emittedState = null
    openDecoder(selectDecoder(source), { source, positionMs, durationMs: null, isPaused: false })
  }

  function setPaused(isPaused) {
    if (phase === 'ready') callDecoder((decoder) => decoder.setPaused(isPaused))
    if (isDecoding()) updateStatus({ isPaused })
    else if (phase !== 'idle' && !isPaused) loadSource(status.source, status.positionMs)
  }

  function seekTo(positionMs) {
    if (phase === 'idle') return
    if (phase === 'ready') callDecoder((decoder) => decoder.seekTo(positionMs))
    updateStatus({ positionMs })
  }

  function stop() {
    closeDecoder('idle')
    session.release().catch(handleFailure)
  }

  function runRemoteCommand({ name, positionMs }) {
    if (name === 'play' || name === 'pause') setPaused(name === 'pause')
    else if (name === 'seek') seekTo(positionMs)
    else onEvent({ type: 'remote', command: name })
  }

  function handleReady({ durationMs }) {
    if (phase === 'opening') {
      phase = 'ready'
      if (status.positionMs !== startPositionMs) seekTo(status.positionMs)
      setPaused(status.isPaused)
    }
    updateStatus({ durationMs })
  }

  function handleProgress({ positionMs }) {
    if (phase !== 'ready') return
    // A decoder also reports the target of a seek, before it has data to play.
    const isBuffering = status.isBuffering && positionMs === status.positionMs
    updateStatus({ positionMs, isBuffering })
    onEvent({ type: 'progress', positionMs, durationMs: status.durationMs })
  }

  function handleEnded(event) {
    phase = 'ended'
    // libVLC also ends on a failed read, after which play() must continue from this position.
    const remainingMs = (status.durationMs ?? 0) - status.positionMs
    if (remainingMs < END_TOLERANCE_MS) status = { ...status, positionMs: 0 }
    nextSourceTimer = setTimeout(() => updateStatus({ isPaused: true }), NEXT_SOURCE_TIMEOUT_MS)
    onEvent(event)
  }

  function handleError(event) {
    closeDecoder('failed')
    onEvent(event)
    updateStatus({ isPaused: true })
  }

  /** Handles a rejected native call. */
  function handleFailure() {
    if (isDecoding()) handleError(createErrorEvent('failed'))
  }

  const decoderEventHandlers = {
    ready: handleReady,
    progress: handleProgress,
    buffering: () => updateStatus({ isBuffering: true }),
    undecodable: () => openDecoder('vlc', {}),
    tracks: onEvent,
    ended: handleEnded,
    error: handleError,
  }

  /** @param {DecoderName} name */
  const createDecoderProps = (name) => ({
    ref: (decoder) => void (decoders[name] = decoder),
    /** @param {DecoderEvent} event */
    onEvent(event) {
      if (name === decoderName && isDecoding()) decoderEventHandlers[event.type](event)
    },
  })

  return {
    /** @type {import('../../src/platform-interfaces.js').VideoEngine} */
    engine: {
      loadSource,
      play: () => setPaused(false),
      pause: () => setPaused(true),
      seekTo,
      selectAudioTrack: (trackId) => callDecoder((decoder) => decoder.selectAudioTrack(trackId)),
      selectSubtitleTrack: (trackId) =>
        callDecoder((decoder) => decoder.selectSubtitleTrack(trackId)),
      stop,
    },
    systemDecoderProps: createDecoderProps('system'),
    vlcDecoderProps: createDecoderProps('vlc'),
  }
}
