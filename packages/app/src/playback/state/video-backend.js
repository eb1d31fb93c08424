// Drives the mounted video engine, and keeps the user's track choices from one video to the next.
import { createMediaSource } from './media-source.js'
import { INITIAL_VIDEO_STATE } from './playback-store.js'
import { createEmbeddedOptions, createSidecarOptions } from './track-options.js'

// A sidecar shows by default, because the user put it there.
const ANY_SIDECAR = { label: null, isSidecar: true }

/** Returns a Backend, plus the methods for the video surface and the track menu. */
export function createVideoBackend({ library, store, onEvent, onError }) {
  /** @type {{ current: import('../../platform-interfaces.js').VideoEngine | null } | null} */
  let engineRef = null
  // Set while `loadItem` waits for React to mount the video surface.
  let onEngineAttached = null
  let revision = 0
  let sidecarOptions = []
  let embeddedOptions = []
  let preferredAudioLabel
  // Null for "Off".
  let preferredSubtitle = ANY_SIDECAR

  const getEngine = () => engineRef?.current

  /** Returns a function that detaches the engine. */
  function attachEngine(ref) {
    engineRef = ref
    onEngineAttached?.()
    return () => (engineRef = null)
  }

  function applyAudioOption(option) {
    store.setState({ audioOptionId: option.id })
    getEngine().selectAudioTrack(option.id)
  }

  async function applySubtitleOption(option) {
    const subtitleOptionId = option?.id ?? null
    if (subtitleOptionId === store.getState().subtitleOptionId) return
    store.setState({ subtitleOptionId, sidecarCues: [], embeddedCueText: '' })
    getEngine().selectSubtitleTrack(option?.isSidecar ? null : subtitleOptionId)
    if (!option?.isSidecar) return
    const isSelected = () => store.getState().subtitleOptionId === option.id
    try {
      const sidecarCues = await library.readSubtitles(option.id)
      if (isSelected()) store.setState({ sidecarCues })
    } catch (error) {
      if (isSelected()) store.setState({ subtitleOptionId: null })
      onError(error)
    }
  }

  function updateSubtitleOptions() {
    const subtitleOptions = [...sidecarOptions, ...embeddedOptions]
    store.setState({ subtitleOptions })
    if (preferredSubtitle === null || store.getState().subtitleOptionId !== null) return
    const matchingOption = subtitleOptions.find(({ label }) => label === preferredSubtitle.label)
    applySubtitleOption(matchingOption ?? (preferredSubtitle.isSidecar ? sidecarOptions[0] : null))
  }

  function handleTracks({ audioTracks, audioTrackId, subtitleTracks }) {
    const isFirstReport = store.getState().audioOptions.length === 0
    const audioOptions = createEmbeddedOptions(audioTracks)
    store.setState({ audioOptions, audioOptionId: audioTrackId })
    const preferredOption = audioOptions.find(({ label }) => label === preferredAudioLabel)
    if (isFirstReport && preferredOption && preferredOption.id !== audioTrackId) {
      applyAudioOption(preferredOption)
    }
    embeddedOptions = createEmbeddedOptions(subtitleTracks)
    updateSubtitleOptions()
  }

  function handleEngineEvent(event) {
    if (store.getState().item?.kind !== 'video') return
    if (event.type === 'tracks') handleTracks(event)
    else if (event.type === 'cue') store.setState({ embeddedCueText: event.text })
    else onEvent(event)
  }

  async function loadSidecars(itemId) {
    const ownRevision = revision
    const sidecars = await library.listSubtitles(itemId)
    if (ownRevision !== revision) return
    sidecarOptions = createSidecarOptions(sidecars)
    updateSubtitleOptions()
  }

  async function loadItem({ item, urls, positionMs }) {
    const ownRevision = ++revision
    if (!getEngine()) await new Promise((resolve) => (onEngineAttached = resolve))
    if (ownRevision !== revision) return
    sidecarOptions = []
    embeddedOptions = []
    // The previous video's tracks and sidecars can arrive while this one is opening.
    store.setState({ ...INITIAL_VIDEO_STATE, previewUrl: urls.previewUrl })
    getEngine().loadSource(createMediaSource(item, urls.url), positionMs)
    loadSidecars(item.id).catch(onError)
  }

  async function stop() {
    revision += 1
    getEngine()?.stop()
  }

  return {
    loadItem,
    stop,
    play: async () => getEngine()?.play(),
    pause: async () => getEngine()?.pause(),
    seekTo: async (positionMs) => getEngine()?.seekTo(positionMs),
    attachEngine,
    handleEngineEvent,
    resetPreferences() {
      preferredAudioLabel = undefined
      preferredSubtitle = ANY_SIDECAR
    },
    selectAudioOption(option) {
      preferredAudioLabel = option.label
      applyAudioOption(option)
    },
    selectSubtitleOption(option) {
      preferredSubtitle = option
      applySubtitleOption(option)
    },
  }
}
