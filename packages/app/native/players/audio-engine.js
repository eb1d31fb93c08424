// The AudioEngine, on track-player's native queue.
import { createEvents } from '@pleat/core/events'
import TrackPlayer, { RepeatMode } from 'react-native-track-player'
import { getExtension } from '../../src/format.js'
import { getAdjacentIndex, RESTART_THRESHOLD_MS } from '../../src/playback/state/queue.js'
import { createErrorEvent } from './engine-events.js'
import { createTrack } from './media-session.js'

const REPEAT_MODES = { off: RepeatMode.Off, one: RepeatMode.Track, all: RepeatMode.Queue }

const ERROR_CODES_BY_NATIVE_CODE = {
  'android-parsing-container-unsupported': 'unsupported',
  'android-decoder-init-failed': 'unsupported',
  'android-decoding-format-exceeds-capabilities': 'unsupported',
  'android-decoding-format-unsupported': 'unsupported',
  'android-parsing-container-malformed': 'bad-file',
  'android-decoding-failed': 'bad-file',
  ios_track_unplayable: 'unsupported',
  // iOS also reports a failed read with this code. The caller checks the proxy's error first.
  ios_failed_to_load_resource: 'unsupported',
}

/** @returns {import('../../src/platform-interfaces.js').AudioEngine} */
export function createAudioEngine(mediaSession) {
  const events = createEvents()
  // Mirrors the native queue. It changes only inside session tasks.
  let queue = []
  let repeatMode = 'off'
  // Null while the engine changes the track: native events then describe intermediate tracks.
  let currentId = null
  let currentPositionMs = 0
  let hasEnded = false

  const findIndexById = (id) => queue.findIndex((source) => source.id === id)

  function emitForCurrentTrack(event) {
    if (currentId !== null) events.emit(event)
  }

  const emitFailure = () => events.emit(createErrorEvent('failed'))

  function setCurrentTrack(id, positionMs) {
    currentId = id
    currentPositionMs = positionMs
    hasEnded = false
    events.emit({ type: 'track', id })
  }

  /** Also pauses, because a later queue edit or seek would otherwise restart playback. */
  function finishPlayback(event) {
    pause().catch(emitFailure)
    events.emit(event)
  }

  const session = mediaSession.createClient({
    onState: (state) => emitForCurrentTrack({ type: 'state', state }),
    onProgress(progress) {
      currentPositionMs = progress.positionMs
      emitForCurrentTrack({ type: 'progress', ...progress })
    },
    onTrack(id) {
      if (currentId !== null && id !== currentId) setCurrentTrack(id, 0)
    },
    onEnded() {
      if (currentId === null) return
      hasEnded = true
      finishPlayback({ type: 'ended' })
    },
    onPlayerError(nativeCode) {
      const source = queue[findIndexById(currentId)]
      if (!source) return
      const code = ERROR_CODES_BY_NATIVE_CODE[nativeCode] ?? 'failed'
      finishPlayback(createErrorEvent(code, `this ${getExtension(source.fileName)} file`))
    },
    onProxyError: emitFailure,
    onCommand: (command) => runRemoteCommand(command).catch(emitFailure),
  })

  async function skipToTrack(index, positionMs) {
    currentId = null
    await TrackPlayer.skip(index, positionMs / 1000)
    setCurrentTrack(queue[index].id, positionMs)
    // On iOS, skip() pauses a player that is buffering.
    await TrackPlayer.play()
    if (session.getState() === 'playing') events.emit({ type: 'state', state: 'playing' })
  }

  async function skipToAdjacentTrack(direction) {
    const index = findIndexById(currentId)
    const adjacentIndex = getAdjacentIndex({ items: queue, index }, direction, repeatMode)
    const isRestart =
      direction === -1 && (adjacentIndex === null || currentPositionMs > RESTART_THRESHOLD_MS)
    if (isRestart) await skipToTrack(index, 0)
    else if (adjacentIndex !== null) await skipToTrack(adjacentIndex, 0)
  }

  /**
   * Inserts the new neighbors before it removes the old ones. SwiftAudioEx loses the current index
   * on an insert before its only item, and on Android move() corrupts the queue.
   */
  async function replaceNeighbors(newQueue) {
    const oldIndex = await TrackPlayer.getActiveTrackIndex()
    const newIndex = newQueue.findIndex((source) => source.id === queue[oldIndex]?.id)
    if (newIndex === -1) return
    const staleIndexes = [...queue.keys()].filter((index) => index !== oldIndex)
    await TrackPlayer.add(newQueue.slice(newIndex + 1).map(createTrack))
    await TrackPlayer.add(newQueue.slice(0, newIndex).map(createTrack), 0)
    await TrackPlayer.remove(staleIndexes.map((index) => index + newIndex))
    queue = newQueue
  }

  const play = () =>
    session.runIfOwner(() =>
      hasEnded ? skipToTrack(findIndexById(currentId), 0) : TrackPlayer.play(),
    )

  const pause = () => session.runIfOwner(TrackPlayer.pause)

  const seekTo = (positionMs) =>
    session.runIfOwner(() => {
      currentPositionMs = positionMs
      hasEnded = false
      return TrackPlayer.seekTo(positionMs / 1000)
    })

  function runRemoteCommand({ name, positionMs }) {
    if (name === 'play') return play()
    if (name === 'pause') return pause()
    if (name === 'seek') return seekTo(positionMs)
    return session.runIfOwner(() => skipToAdjacentTrack(name === 'next' ? 1 : -1))
  }

  return {
    loadQueue: (newQueue, index, positionMs) =>
      session.acquireAndRun(async () => {
        currentId = null
        queue = newQueue
        await TrackPlayer.setRepeatMode(REPEAT_MODES[repeatMode])
        await TrackPlayer.setQueue(queue.map(createTrack))
        await skipToTrack(index, positionMs)
      }),
    reorderQueue: (newQueue) => session.runIfOwner(() => replaceNeighbors(newQueue)),
    skipToIndex: (index) => session.runIfOwner(() => skipToTrack(index, 0)),
    setRepeatMode(mode) {
      repeatMode = mode
      return session.runIfOwner(() => TrackPlayer.setRepeatMode(REPEAT_MODES[mode]))
    },
    updateMetadata: (source) =>
      session.runIfOwner(async () => {
        const index = findIndexById(source.id)
        if (index !== -1) await TrackPlayer.updateMetadataForTrack(index, createTrack(source))
      }),
    play,
    pause,
    seekTo,
    stop() {
      currentId = null
      return session.release()
    },
    subscribe: events.subscribe,
  }
}
