// Assembles playback, and implements the user's commands on the queue. No React.
import { createAudioBackend } from './audio-backend.js'
import { createClock } from './clock.js'
import { createItemPlayer } from './item-player.js'
import { createPlaybackStore, getRepeatMode, isPlayRequested } from './playback-store.js'
import {
  createQueue,
  getAdjacentIndex,
  RESTART_THRESHOLD_MS,
  shuffleQueue,
  unshuffleQueue,
} from './queue.js'
import { createVideoBackend } from './video-backend.js'

export const SEEK_STEP_MS = 10_000

const NEXT_REPEAT_MODES = { off: 'all', all: 'one', one: 'off' }

/**
 * @param {object} options
 * @param {import('../../platform-interfaces.js').AudioEngine} options.audioEngine
 * @param {(error: Error) => void} options.onError For failures that do not stop playback.
 */
export function createPlaybackController({ library, audioEngine, onError }) {
  const store = createPlaybackStore()
  const clock = createClock({ library, onError })
  const backendOptions = { library, store, onEvent: handleEngineEvent, onError }
  const backends = {
    audio: createAudioBackend({ ...backendOptions, engine: audioEngine }),
    video: createVideoBackend(backendOptions),
  }
  const player = createItemPlayer({ library, store, clock, backends, onFinished: handleFinished })

  function findAdjacentIndex(direction) {
    const state = store.getState()
    return getAdjacentIndex(state.queue, direction, getRepeatMode(state))
  }

  function handleEngineEvent(event) {
    if (event.type !== 'remote') player.handleEvent(event)
    else if (event.command === 'play') resumePlayback()
    else if (event.command === 'next') skipToNext()
    else skipToPrevious()
  }

  function handleFinished() {
    const state = store.getState()
    if (getRepeatMode(state) === 'one') player.startItem(state.queue, 0)
    else skipToNext()
  }

  /**
   * Replaces the queue, resumes `items[index]` and shows the full player.
   *
   * @param {object} request
   * @param {import('@pleat/core/records').Item[]} request.items All audio or all video.
   * @param {number} request.index
   * @param {boolean} [request.shuffle]
   * @param {string} [request.sourceLabel]
   */
  function playItems({ items, index, shuffle = false, sourceLabel = '' }) {
    const { item, status, error } = store.getState()
    const orderedQueue = createQueue(items, index)
    const queue = shuffle ? shuffleQueue(orderedQueue) : orderedQueue
    if (items[index].id === item?.id && status !== 'ended' && !error) {
      store.setState({ queue })
      player.syncQueue()
      player.play()
    } else {
      backends.video.resetPreferences()
      player.startItem(queue, null)
    }
    store.setState({ sourceLabel, isExpanded: true })
  }

  /** A track in a queue plays from its start; a video, such as the next episode, resumes. */
  function skipToIndex(index) {
    const { item, queue } = store.getState()
    const isResumed = item.kind === 'video' && index !== queue.index
    player.startItem({ ...queue, index }, isResumed ? null : 0)
  }

  function skipToNext() {
    const index = findAdjacentIndex(1)
    if (index !== null) skipToIndex(index)
  }

  function skipToPrevious() {
    const index = findAdjacentIndex(-1)
    // Restarting a video would overwrite the position that the user may want to return to.
    const isRestart =
      store.getState().item.kind === 'audio' && clock.getPositionMs() > RESTART_THRESHOLD_MS
    if (index === null || isRestart) player.seekTo(0)
    else skipToIndex(index)
  }

  /** After the end, replays the video, or the audio queue from its first track. */
  function resumePlayback() {
    const { item, queue, status } = store.getState()
    if (status === 'ended') skipToIndex(item.kind === 'video' ? queue.index : 0)
    else player.play()
  }

  function togglePlayback() {
    if (isPlayRequested(store.getState())) player.pause()
    else resumePlayback()
  }

  function toggleShuffle() {
    const { queue } = store.getState()
    store.setState({ queue: queue.isShuffled ? unshuffleQueue(queue) : shuffleQueue(queue) })
    player.syncQueue()
  }

  function cycleRepeatMode() {
    const state = store.getState()
    const repeatMode = NEXT_REPEAT_MODES[getRepeatMode(state)]
    store.setState({ repeatModes: { ...state.repeatModes, [state.item.kind]: repeatMode } })
    player.syncQueue()
  }

  function closePlayer() {
    if (store.getState().item) player.close().catch(onError)
  }

  return {
    store,
    clockStore: clock.store,
    playItems,
    togglePlayback,
    retryItem: player.play,
    seekTo: player.seekTo,
    seekBy: (offsetMs) => player.seekTo(clock.getPositionMs() + offsetMs),
    skipToIndex,
    skipToNext,
    skipToPrevious,
    toggleShuffle,
    cycleRepeatMode,
    savePosition: clock.savePosition,
    setExpanded: (isExpanded) => store.setState({ isExpanded }),
    setCovering: (isCovering) => store.setState({ isCovering }),
    closePlayer,
    attachVideoEngine: backends.video.attachEngine,
    handleVideoEvent: backends.video.handleEngineEvent,
    selectAudioOption: backends.video.selectAudioOption,
    selectSubtitleOption: backends.video.selectSubtitleOption,
  }
}
