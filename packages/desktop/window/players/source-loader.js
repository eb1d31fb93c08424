// Connects one file to a media element by the cheapest route that decodes all selected streams:
// directly, through the transcoder with streams copied, or through it with streams re-encoded.
import { preloadSource } from './direct-preload.js'
import { attachMediaBuffer } from './media-buffer.js'
import { trackPosition } from './position-tracker.js'
import { createTruncatedError, isEarlyEnd, isPastAudioEnd, isTruncated } from './stream-ends.js'
import {
  canPlayDirectly,
  createDecodeError,
  createMissingFfmpegError,
  planStream,
  selectDefaultStreams,
} from './stream-plan.js'
import { startTranscodedStream } from './transcoded-stream.js'

// A SourceBuffer throws a DOMException once Chromium has rejected the stream.
const isDecodeFailure = (error) => error.code === 'bad-file' || error instanceof DOMException

const getTrackId = (stream) => (stream ? String(stream.index) : null)
const findStream = (streams, trackId) => streams.find((stream) => getTrackId(stream) === trackId)
const toTrack = (stream) => ({
  id: getTrackId(stream),
  title: stream.title,
  language: stream.language,
})

/**
 * @param {object} options
 * @param {HTMLMediaElement} options.element
 * @param {ReturnType<import('./transcoder-client.js').createTranscoderClient>} options.transcoder
 * @param {ReturnType<import('./cue-track.js').createCueTrack>} options.cueTrack
 * @param {string} options.url
 * @param {number} options.positionMs
 * @param {() => void} options.onReadyChange Called when the result of `isReady` changes.
 * @param {(tracks: object) => void} options.onTracks Receives the fields of a 'tracks' event.
 * @param {() => void} options.onEnded The end of a truncated file goes to `onError` instead.
 * @param {(error: Error) => void} options.onError
 */
export function startSourceLoader(options) {
  const { element, transcoder, cueTrack, url, onReadyChange, onTracks, onEnded, onError } = options
  const isVideoEnabled = element instanceof HTMLVideoElement
  const sourceController = new AbortController()
  const getMaxPositionMs = trackPosition(element, sourceController.signal)
  let routeController = null
  /** @type {'direct' | 'copy' | 'encode'} */
  let route = 'direct'
  // Holds the position while the element's source is being replaced; otherwise null.
  let pendingPositionMs = options.positionMs
  let probePromise = null
  let info = null
  let selection = null
  let transcodedStream = null

  const isReady = () => pendingPositionMs === null
  const getPositionMs = () => pendingPositionMs ?? Math.round(element.currentTime * 1000)

  function getDurationMs() {
    const hasDuration = isReady() && Number.isFinite(element.duration)
    return hasDuration ? Math.round(element.duration * 1000) : (info?.durationMs ?? null)
  }

  function markReady() {
    const seconds = pendingPositionMs / 1000
    if (element.currentTime !== seconds) element.currentTime = seconds
    pendingPositionMs = null
    onReadyChange()
  }

  async function probeSource() {
    info = await transcoder.probeMedia(url, sourceController.signal)
    selection = selectDefaultStreams(info, { isVideoEnabled })
    if (isVideoEnabled) emitTracks()
  }

  const ensureProbed = () => (probePromise ??= probeSource())

  function emitTracks() {
    onTracks({
      audioTracks: info.audioTracks.map(toTrack),
      subtitleTracks: info.subtitleTracks.map(toTrack),
      audioTrackId: getTrackId(selection.audio),
    })
  }

  async function tryDirectPlayback(signal) {
    const decoded = await preloadSource(element, { url, positionMs: pendingPositionMs, signal })
    // The common case starts without waiting for the probe.
    if (decoded.hasAudio && (decoded.hasVideo || !isVideoEnabled)) startDirectPlayback(signal)
    return decoded
  }

  function startDirectPlayback(signal) {
    element.addEventListener('error', handleRouteFailure, { signal })
    markReady()
  }

  async function attachDirectly(signal) {
    const [preload] = await Promise.allSettled([
      tryDirectPlayback(signal),
      isVideoEnabled && ensureProbed(),
    ])
    signal.throwIfAborted()
    if (preload.status === 'rejected') throw preload.reason
    // A file that already plays does not depend on the probe, except for its track list.
    if (isReady() && !info) return

    await ensureProbed()
    signal.throwIfAborted()
    if (!canPlayDirectly(info, selection, preload.value)) switchRoute('copy')
    else if (!isReady()) startDirectPlayback(signal)
  }

  async function attachTranscoder(signal) {
    releaseElement()
    await ensureProbed()
    signal.throwIfAborted()
    if (!info.canTranscode) throw createMissingFfmpegError(selection)

    const { durationMs, hasKeyframeIndex } = info
    const canCopyType = (type) => route === 'copy' && MediaSource.isTypeSupported(type)
    // A MediaSource plays only where each of its tracks has data.
    const isAudioOmitted = isPastAudioEnd(selection, getPositionMs())
    const streams = isAudioOmitted ? { ...selection, audio: null } : selection
    const { mimeType, tracks } = planStream(streams, canCopyType)
    const buffer = await attachMediaBuffer(element, { mimeType, durationMs, signal })

    function reattachAtAudioEnd() {
      if (isPastAudioEnd(selection, getPositionMs()) !== isAudioOmitted) switchRoute(route)
    }

    element.addEventListener('seeking', reattachAtAudioEnd, { signal })
    element.addEventListener('waiting', reattachAtAudioEnd, { signal })
    element.addEventListener('error', handleRouteFailure, { signal })
    markReady()
    transcodedStream = startTranscodedStream({
      element,
      buffer,
      cueTrack,
      signal,
      openStream: (startMs, streamSignal) =>
        transcoder.streamMedia({ url, startMs, hasKeyframeIndex, ...tracks }, streamSignal),
      onEmpty: () =>
        route === 'encode' && getPositionMs() > 0 ? handleEnd() : handleRouteFailure(),
      onError: (error) => (isDecodeFailure(error) ? handleRouteFailure() : onError(error)),
    })
  }

  // This includes MEDIA_ERR_NETWORK, which Chromium also reports when its demuxer cannot seek.
  // If the source did fail, the transcoder reports that.
  function handleRouteFailure() {
    if (route === 'direct') switchRoute('copy')
    else if (route === 'copy') switchRoute('encode')
    else onError(createDecodeError(selection))
  }

  async function handleEnd() {
    if (!isReady()) return
    const positionMs = getMaxPositionMs()
    // Audio that plays directly has not been probed, and its duration may be an estimate.
    if (isEarlyEnd(positionMs, getDurationMs())) await Promise.allSettled([ensureProbed()])
    if (sourceController.signal.aborted) return
    if (selection && isTruncated(selection, positionMs)) onError(createTruncatedError())
    else onEnded()
  }

  function attachRoute() {
    routeController?.abort()
    routeController = new AbortController()
    const signal = AbortSignal.any([sourceController.signal, routeController.signal])
    const attach = route === 'direct' ? attachDirectly : attachTranscoder
    attach(signal).catch((error) => {
      if (!signal.aborted) onError(error)
    })
  }

  function switchRoute(nextRoute) {
    pendingPositionMs = getPositionMs()
    route = nextRoute
    attachRoute()
    onReadyChange()
  }

  // Chromium exposes neither a file's audio tracks nor its subtitles, so both need the transcoder.
  const applySelection = () => switchRoute(route === 'direct' ? 'copy' : route)

  /** Closes the element's connection, which otherwise stays open until garbage collection. */
  function releaseElement() {
    element.removeAttribute('src')
    element.load()
    cueTrack.clearCues()
  }

  element.addEventListener('ended', handleEnd, { signal: sourceController.signal })
  attachRoute()

  return {
    /** Whether the element holds this file at the right position and may be played. */
    isReady,
    getPositionMs,
    getDurationMs,

    seekTo(positionMs) {
      if (isReady()) {
        element.currentTime = positionMs / 1000
        transcodedStream?.handleSeek()
      } else {
        pendingPositionMs = positionMs
      }
    },

    selectAudioTrack(trackId) {
      const audio = info && findStream(info.audioTracks, trackId)
      if (!audio || audio === selection.audio) return
      selection = { ...selection, audio }
      applySelection()
      emitTracks()
    },

    selectSubtitleTrack(trackId) {
      if (!info || trackId === getTrackId(selection.subtitle)) return
      selection = { ...selection, subtitle: findStream(info.subtitleTracks, trackId) ?? null }
      applySelection()
    },

    close() {
      sourceController.abort()
      releaseElement()
    },
  }
}
