// Mirrors the queue into the audio engine, which advances through it while the phone is locked.
import { createMediaSource } from './media-source.js'
import { getRepeatMode } from './playback-store.js'
import { getAdjacentIndex, getQueueWindow } from './queue.js'

// The engine holds only this many tracks on each side of the current one, so that the time to
// start is independent of the queue's length.
const WINDOW_RADIUS = 50

/** Returns a Backend, plus `syncQueue`. */
export function createAudioBackend({ engine, library, store, onEvent, onError }) {
  /** @type {import('../../platform-interfaces.js').MediaSource[]} The engine's queue. */
  let sources = []
  // Until the engine reports this track, its events belong to the previous one.
  let pendingTrackId = null
  // Incremented by `loadItem` and `stop`, which supersede any change in progress.
  let revision = 0
  let unsubscribe = null

  const findSource = (itemId) => sources.find((source) => source.id === itemId)

  function handleEngineEvent(event) {
    if (pendingTrackId === null) return onEvent(event)
    if (event.type !== 'track' || event.id !== pendingTrackId) return
    pendingTrackId = null
    syncQueue().catch(onError)
  }

  /** Reuses the engine's sources, which may have tags that their items lack. */
  async function createWindowSources(state) {
    const items = getQueueWindow(state.queue, WINDOW_RADIUS, getRepeatMode(state))
    const urls = await library.getMediaUrls(items.map((item) => item.id))
    return items.map(
      (item, index) => findSource(item.id) ?? createMediaSource(item, urls[index].url),
    )
  }

  async function loadTag(item) {
    if (item.tag) return
    const taggedItem = { ...item, tag: await library.readTag(item.id) }
    if (store.getState().item?.id === item.id) store.setState({ item: taggedItem })
    const oldSource = findSource(item.id)
    if (!oldSource) return
    const newSource = createMediaSource(taggedItem, oldSource.url)
    sources = sources.map((source) => (source === oldSource ? newSource : source))
    await engine.updateMetadata(newSource)
  }

  /** Includes the next track, so that the lock screen has its title when it starts. */
  function loadTags() {
    const { item, queue } = store.getState()
    const nextItem = queue.items[getAdjacentIndex(queue, 1, 'all')]
    // Without tags a track shows its file name, and playback itself reports a failing share.
    Promise.allSettled([item, nextItem].map(loadTag))
  }

  async function loadItem({ item, positionMs }) {
    const ownRevision = ++revision
    pendingTrackId = item.id
    unsubscribe ??= engine.subscribe(handleEngineEvent)
    if (positionMs === 0 && findSource(item.id)) {
      await engine.skipToIndex(sources.indexOf(findSource(item.id)))
      if (ownRevision === revision) await engine.play()
      return
    }
    const newSources = await createWindowSources(store.getState())
    if (ownRevision !== revision) return
    sources = newSources
    await engine.loadQueue(sources, sources.indexOf(findSource(item.id)), positionMs)
  }

  /** Applies the store's order and repeat mode without interrupting the current track. */
  async function syncQueue() {
    if (pendingTrackId !== null) return
    const ownRevision = revision
    const state = store.getState()
    const [newSources] = await Promise.all([
      createWindowSources(state),
      engine.setRepeatMode(getRepeatMode(state)),
    ])
    if (ownRevision !== revision || state.queue !== store.getState().queue) return
    const isUnchanged =
      newSources.length === sources.length &&
      newSources.every((source, index) => source.id === sources[index].id)
    sources = newSources
    loadTags()
    if (!isUnchanged) await engine.reorderQueue(sources)
  }

  function stop() {
    revision += 1
    sources = []
    unsubscribe?.()
    unsubscribe = null
    return engine.stop()
  }

  return {
    loadItem,
    syncQueue,
    stop,
    play: () => engine.play(),
    pause: () => engine.pause(),
    seekTo: (positionMs) => engine.seekTo(positionMs),
  }
}
