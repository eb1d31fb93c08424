// Plays the queue's current item: opens it, follows its engine's events, and distinguishes a failed
// read from the end of the file, which engines report in the same way.
import { CLOSED_STATE, INITIAL_ITEM_STATE, isPlayRequested } from './playback-store.js'

/**
 * The part of an engine's control that differs between audio and video.
 *
 * @typedef {object} Backend
 * @property {(request: LoadRequest) => Promise<void>} loadItem Also starts playback.
 * @property {() => Promise<void>} play
 * @property {() => Promise<void>} pause
 * @property {(positionMs: number) => Promise<void>} seekTo
 * @property {() => Promise<void>} stop
 *
 * @typedef {object} LoadRequest
 * @property {import('@pleat/core/records').Item} item
 * @property {import('@pleat/core/records').MediaUrls} urls
 * @property {number} positionMs
 */

// A second read failure within this distance of the first is shown instead of retried.
const MIN_RECOVERY_DISTANCE_MS = 5000

/** @param {{ backends: Record<'audio' | 'video', Backend>, onFinished: () => void }} options */
export function createItemPlayer({ library, store, clock, backends, onFinished }) {
  // Incremented when the item starts, restarts or closes, which invalidates pending responses.
  let revision = 0
  let engineItemId = null
  let isOpening = false
  let isReloadRequired = false
  // True until `openItem` has returned the saved position.
  let isResumePending = false
  // Distinct from the status, because an engine may also report 'paused' when it fails.
  let isPausedByUser = false
  let recoveryPositionMs = -Infinity

  const getItem = () => store.getState().item
  const getBackend = () => backends[getItem().kind]
  const isEngineCurrent = () => !isOpening && engineItemId === getItem()?.id
  const isEngineUsable = () => isEngineCurrent() && !isReloadRequired

  /** Runs `task(isSuperseded)`, and shows its rejection unless the item has since restarted. */
  async function runTask(task) {
    const ownRevision = revision
    const isSuperseded = () => ownRevision !== revision
    try {
      await task(isSuperseded)
    } catch (error) {
      if (!isSuperseded()) await showError(error)
    }
  }

  /** An engine that holds another item is stopped, so that the lock screen cannot resume that one. */
  function pauseEngine() {
    if (isEngineCurrent()) return getBackend().pause()
    engineItemId = null
    return getBackend().stop()
  }

  async function showError({ code = 'failed', message }) {
    isOpening = false
    isReloadRequired = true
    clock.savePosition()
    store.setState({ status: 'paused', error: { code, message } })
    // A failed engine may reject this too, which would only replace the more specific error.
    await Promise.allSettled([pauseEngine()])
  }

  function setCurrentItem(queue, positionMs) {
    const item = queue.items[queue.index]
    if (item.id !== getItem()?.id) recoveryPositionMs = -Infinity
    revision += 1
    isReloadRequired = false
    isPausedByUser = false
    isResumePending = positionMs === null
    clock.setItem(item, positionMs ?? 0)
    store.setState({ ...INITIAL_ITEM_STATE, queue, item })
  }

  /** @param {number | null} positionMs Null resumes from the saved position. */
  function startItem(queue, positionMs) {
    const previousBackend = getItem() && getBackend()
    setCurrentItem(queue, positionMs)
    isOpening = true
    const item = getItem()
    const backend = getBackend()
    runTask(async (isSuperseded) => {
      const [opened] = await Promise.all([
        library.openItem(item.id),
        previousBackend === backend ? backend.pause() : previousBackend?.stop(),
      ])
      if (isSuperseded()) return
      if (isResumePending) clock.setItem(item, opened.positionMs ?? 0)
      isResumePending = false
      isOpening = false
      engineItemId = item.id
      await backend.loadItem({ item, urls: opened, positionMs: clock.getPositionMs() })
    })
  }

  function restartItem() {
    startItem(store.getState().queue, isResumePending ? null : clock.getPositionMs())
  }

  /**
   * Engines buffer ahead, so the share may be reachable again by the time they report a failure.
   *
   * @param {boolean} wasPlaying False if the lock screen or the OS had paused the engine, for
   *   example for unplugged headphones. A restart would then play without the user's request.
   */
  async function handleReadError(error, wasPlaying) {
    const positionMs = clock.getPositionMs()
    const isRepeated = Math.abs(positionMs - recoveryPositionMs) < MIN_RECOVERY_DISTANCE_MS
    if (error.code !== 'unreachable' || isRepeated) return showError(error)
    recoveryPositionMs = positionMs
    if (isPausedByUser) isReloadRequired = true
    else if (wasPlaying) restartItem()
    else await showError(error)
  }

  /** @param {{ code: string, message: string } | null} engineError Null for an end of file. */
  function handleStop(engineError) {
    const wasPlaying = isPlayRequested(store.getState())
    runTask(async (isSuperseded) => {
      const readError = await library.getReadError(getItem().id)
      if (isSuperseded() || store.getState().error) return
      if (readError) return handleReadError(readError, wasPlaying)
      if (engineError) return showError(engineError)
      isReloadRequired = true
      clock.applyEnd()
      store.setState({ status: 'ended' })
      onFinished()
    })
  }

  /** The audio engine changed track by itself, at the end of one or on a lock-screen command. */
  function handleTrackChange(itemId) {
    const previous = store.getState()
    const previousPositionMs = clock.getPositionMs()
    const index = previous.queue.items.findIndex((item) => item.id === itemId)
    if (index === -1 || index === previous.queue.index) return
    engineItemId = itemId
    setCurrentItem({ ...previous.queue, index }, 0)
    // In a gapless transition, no 'state' event follows.
    if (previous.status === 'playing') store.setState({ status: 'playing' })
    runTask(async (isSuperseded) => {
      // After an error was shown, leaving the track is the user's choice.
      const readError = previous.error ? null : await library.getReadError(previous.item.id)
      if (isSuperseded()) return
      if (readError) {
        setCurrentItem(previous.queue, previousPositionMs)
        return handleReadError(readError, isPlayRequested(previous))
      }
      await Promise.all([library.openItem(itemId), backends.audio.syncQueue()])
    })
  }

  function handleStateChange(status) {
    // After an error or the end, only an actual restart from the lock screen changes the status.
    if (isReloadRequired && status !== 'playing') return
    // Reopening clears the recorded read error, which would make the real end look like a failure.
    if (isReloadRequired) runTask(() => library.openItem(getItem().id))
    isReloadRequired = false
    store.setState({ status, error: null })
    if (status === 'paused') clock.savePosition()
    else isPausedByUser = false
  }

  function handleEvent(event) {
    if (!isEngineCurrent()) return
    if (event.type === 'state') handleStateChange(event.state)
    else if (event.type === 'track') handleTrackChange(event.id)
    else if (isReloadRequired) return
    else if (event.type === 'progress') clock.applyProgress(event)
    else if (event.type === 'ended') handleStop(null)
    else if (event.type === 'error') handleStop(event)
  }

  function play() {
    isPausedByUser = false
    if (isEngineUsable()) runTask(() => getBackend().play())
    else if (!isPlayRequested(store.getState())) restartItem()
  }

  function pause() {
    isPausedByUser = true
    if (isOpening) {
      revision += 1
      store.setState({ status: 'paused' })
    }
    runTask(pauseEngine)
  }

  function seekTo(targetMs) {
    const positionMs = clock.applySeek(targetMs)
    isResumePending = false
    if (isEngineUsable()) runTask(() => getBackend().seekTo(positionMs))
    else if (store.getState().status === 'ended') restartItem()
  }

  function syncQueue() {
    if (isEngineCurrent() && getItem().kind === 'audio') runTask(() => backends.audio.syncQueue())
  }

  async function close() {
    const backend = getBackend()
    revision += 1
    engineItemId = null
    clock.setItem(null)
    store.setState(CLOSED_STATE)
    await backend.stop()
  }

  return { startItem, handleEvent, play, pause, seekTo, syncQueue, close }
}
