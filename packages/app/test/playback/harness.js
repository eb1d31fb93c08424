// Builds the playback controller over a mock library and mock engines, whose events tests emit.
// Both node:test and Jest import this, so it takes `fn` from the package instead of a global.
import { fn } from 'jest-mock'
import { createPlaybackController } from '../../src/playback/state/playback-controller.js'

export const DURATION_MS = 200_000
export const UNREACHABLE_ERROR = { code: 'unreachable', message: 'The share is not responding.' }

export const flushPromises = () => new Promise((resolve) => setImmediate(resolve))

export const getIds = (items) => items.map((item) => item.id)

/** Returns items with the ids "audio0", "audio1" and so on. */
export const createItems = (kind, count) =>
  Array.from({ length: count }, (_, index) => ({
    id: `${kind}${index}`,
    kind,
    name: `${index}.${kind === 'audio' ? 'mp3' : 'mkv'}`,
    thumbnailUrl: null,
  }))

const createUrls = (itemId) => ({ url: `/media/${itemId}`, previewUrl: `/preview/${itemId}` })

const createAsyncMocks = (names) =>
  Object.fromEntries(names.map((name) => [name, fn(async () => {})]))

export const createMockLibrary = (savedPositions = {}) => ({
  openItem: fn(async (id) => ({ ...createUrls(id), positionMs: savedPositions[id] ?? null })),
  getMediaUrls: fn(async (ids) => ids.map(createUrls)),
  getReadError: fn(async () => null),
  saveProgress: fn(async () => {}),
  readTag: fn(async (id) => ({ title: `Title of ${id}`, artist: 'Artist', album: 'Album' })),
  listSubtitles: fn(async () => []),
  readSubtitles: fn(async (id) => [{ startMs: 0, endMs: 1000, text: `Cue of ${id}` }]),
})

export function createMockAudioEngine() {
  const listeners = new Set()
  const engine = {
    ...createAsyncMocks(['play', 'pause', 'seekTo', 'stop', 'setRepeatMode', 'updateMetadata']),
    queue: [],
    emitEvent: (event) => listeners.forEach((listener) => listener(event)),
    loadQueue: fn(async (queue, index) => {
      engine.queue = queue
      startTrack(index)
    }),
    reorderQueue: fn(async (queue) => (engine.queue = queue)),
    skipToIndex: fn(async (index) => startTrack(index)),
    subscribe(listener) {
      listeners.add(listener)
      return () => listeners.delete(listener)
    },
  }
  function startTrack(index) {
    engine.emitEvent({ type: 'track', id: engine.queue[index].id })
    engine.emitEvent({ type: 'state', state: 'playing' })
  }
  return engine
}

export const createMockVideoEngine = () =>
  createAsyncMocks([
    'loadSource',
    'play',
    'pause',
    'seekTo',
    'stop',
    'selectAudioTrack',
    'selectSubtitleTrack',
  ])

/** @param {Record<string, number>} [savedPositions] Resume positions by item id. */
export function createHarness(savedPositions) {
  const library = createMockLibrary(savedPositions)
  const audio = createMockAudioEngine()
  const video = createMockVideoEngine()
  const onError = fn()
  const playback = createPlaybackController({ library, audioEngine: audio, onError })
  playback.attachVideoEngine({ current: video })
  const { getState } = playback.store

  async function emitEvent(event) {
    if (getState().item.kind === 'audio') audio.emitEvent(event)
    else playback.handleVideoEvent(event)
    await flushPromises()
  }

  async function startQueue(kind, { count = 3, index = 0, shuffle } = {}) {
    playback.playItems({ items: createItems(kind, count), index, shuffle })
    await flushPromises()
  }

  async function runCommand(name, ...args) {
    playback[name](...args)
    await flushPromises()
  }

  return {
    library,
    audio,
    video,
    onError,
    playback,
    getState,
    getPositionMs: () => playback.clockStore.getState().positionMs,
    startQueue,
    runCommand,
    emitEvent,
    emitProgress: (positionMs) =>
      emitEvent({ type: 'progress', positionMs, durationMs: DURATION_MS }),
  }
}
