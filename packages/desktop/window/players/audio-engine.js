// The audio engine: a queue on top of one media player.
import { RESTART_THRESHOLD_MS } from '@pleat/app/src/playback/state/queue.js'
import { createMediaPlayer } from './media-player.js'

/** @returns {import('@pleat/app/src/platform-interfaces.js').AudioEngine} */
export function createAudioEngine(transcoder) {
  const element = document.body.appendChild(document.createElement('audio'))
  const player = createMediaPlayer({ element, transcoder, onEvent: handlePlayerEvent })
  const listeners = new Set()
  let queue = []
  let currentIndex = -1
  let repeatMode = 'off'

  function emitEvent(event) {
    for (const listener of listeners) listener(event)
  }

  function loadTrack(index, positionMs = 0) {
    const source = queue[index]
    currentIndex = index
    emitEvent({ type: 'track', id: source.id })
    player.loadSource(source, positionMs)
  }

  /** Returns null past either end of a queue that does not repeat. */
  function getAdjacentIndex(offset) {
    const index = currentIndex + offset
    if (repeatMode === 'all') return (index + queue.length) % queue.length
    return index >= 0 && index < queue.length ? index : null
  }

  function handleTrackEnd() {
    const nextIndex = getAdjacentIndex(1)
    if (repeatMode === 'one') player.play()
    else if (nextIndex === null) emitEvent({ type: 'ended' })
    else loadTrack(nextIndex)
  }

  function skipToNext() {
    const nextIndex = getAdjacentIndex(1)
    if (nextIndex !== null) loadTrack(nextIndex)
  }

  function skipToPrevious() {
    const previousIndex = getAdjacentIndex(-1)
    const isPastThreshold = element.currentTime * 1000 > RESTART_THRESHOLD_MS
    if (previousIndex === null || isPastThreshold) player.seekTo(0)
    else loadTrack(previousIndex)
  }

  function handlePlayerEvent(event) {
    if (event.type === 'ended') handleTrackEnd()
    else if (event.type !== 'remote') emitEvent(event)
    else if (event.command === 'next') skipToNext()
    else skipToPrevious()
  }

  return {
    async loadQueue(sources, index, positionMs) {
      queue = sources
      loadTrack(index, positionMs)
    },
    async reorderQueue(sources) {
      const currentId = queue[currentIndex]?.id
      queue = sources
      currentIndex = queue.findIndex(({ id }) => id === currentId)
    },
    async setRepeatMode(mode) {
      repeatMode = mode
    },
    async updateMetadata(source) {
      queue = queue.map((queued) => (queued.id === source.id ? source : queued))
      if (queue[currentIndex] === source) player.updateMetadata(source)
    },
    skipToIndex: async (index) => loadTrack(index),
    play: async () => player.play(),
    pause: async () => player.pause(),
    seekTo: async (positionMs) => player.seekTo(positionMs),
    async stop() {
      queue = []
      currentIndex = -1
      player.stop()
    },
    subscribe(listener) {
      listeners.add(listener)
      return () => listeners.delete(listener)
    },
  }
}
