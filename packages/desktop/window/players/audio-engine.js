// The audio engine: a queue on top of one media player.
import { getAdjacentIndex, RESTART_THRESHOLD_MS } from '@pleat/app/src/playback/state/queue.js'
import { createEvents } from '@pleat/core/events'
import { createMediaPlayer } from './media-player.js'

/** @returns {import('@pleat/app/src/platform-interfaces.js').AudioEngine} */
export function createAudioEngine(transcoder) {
  const element = document.body.appendChild(document.createElement('audio'))
  const player = createMediaPlayer({ element, transcoder, onEvent: handlePlayerEvent })
  const { emit: emitEvent, subscribe } = createEvents()
  let queue = []
  let currentIndex = -1
  let repeatMode = 'off'

  function loadTrack(index, positionMs = 0) {
    const source = queue[index]
    currentIndex = index
    emitEvent({ type: 'track', id: source.id })
    player.loadSource(source, positionMs)
  }

  const findAdjacentIndex = (direction) =>
    getAdjacentIndex({ items: queue, index: currentIndex }, direction, repeatMode)

  function handleTrackEnd() {
    const nextIndex = findAdjacentIndex(1)
    if (repeatMode === 'one') player.play()
    else if (nextIndex === null) emitEvent({ type: 'ended' })
    else loadTrack(nextIndex)
  }

  function skipToNext() {
    const nextIndex = findAdjacentIndex(1)
    if (nextIndex !== null) loadTrack(nextIndex)
  }

  function skipToPrevious() {
    const previousIndex = findAdjacentIndex(-1)
    const isPastThreshold = element.currentTime * 1000 > RESTART_THRESHOLD_MS
    if (previousIndex === null || isPastThreshold) player.seekTo(0)
    else loadTrack(previousIndex)
  }

  function handlePlayerEvent(event) {
    if (event.type === 'ended') handleTrackEnd()
    else if (event.command === 'next') skipToNext()
    else if (event.command === 'previous') skipToPrevious()
    else emitEvent(event)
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
    subscribe,
  }
}
