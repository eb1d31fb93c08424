// The current item's position, and saving it for resume. Engine events drive the saves, because
// timers do not run while a phone is locked.
import { createStore } from 'zustand/vanilla'

const SAVE_INTERVAL_MS = 5000
// About two seconds of progress events. After that, the engine's position is trusted again.
const MAX_STALE_EVENT_COUNT = 8

export function createClock({ library, onError }) {
  const store = createStore(() => ({ positionMs: 0, durationMs: null }))
  let itemId = null
  let savedPositionMs = 0
  let pendingSeek = null

  /** Does nothing if the position is unchanged, so an item that never played keeps its own. */
  function savePosition() {
    const { positionMs, durationMs } = store.getState()
    if (itemId === null || positionMs === savedPositionMs) return
    savedPositionMs = positionMs
    library.saveProgress(itemId, { positionMs, durationMs }).catch(onError)
  }

  /** Saves the previous item's position and starts tracking `item`, which may be null. */
  function setItem(item, positionMs = 0) {
    savePosition()
    const isSameItem = item?.id === itemId
    const durationMs = (isSameItem ? store.getState().durationMs : item?.durationMs) ?? null
    itemId = item?.id ?? null
    savedPositionMs = positionMs
    pendingSeek = null
    store.setState({ positionMs, durationMs })
  }

  // An engine can report the old position just after a seek, which would move the seek bar back.
  function isStalePosition(positionMs) {
    if (pendingSeek === null || pendingSeek.staleEventCount >= MAX_STALE_EVENT_COUNT) return false
    return Math.abs(positionMs - pendingSeek.fromMs) < Math.abs(positionMs - pendingSeek.toMs)
  }

  function applyProgress(event) {
    if (isStalePosition(event.positionMs)) {
      pendingSeek.staleEventCount += 1
      return
    }
    pendingSeek = null
    const positionMs = Math.round(event.positionMs)
    const durationMs = event.durationMs ? Math.round(event.durationMs) : store.getState().durationMs
    store.setState({ positionMs, durationMs })
    if (Math.abs(positionMs - savedPositionMs) >= SAVE_INTERVAL_MS) savePosition()
  }

  /** Returns `targetMs` clamped to the item's duration. */
  function applySeek(targetMs) {
    const { positionMs: fromMs, durationMs } = store.getState()
    const toMs = Math.round(Math.max(0, Math.min(targetMs, durationMs ?? Infinity)))
    pendingSeek = { fromMs, toMs, staleEventCount: 0 }
    store.setState({ positionMs: toMs })
    return toMs
  }

  function applyEnd() {
    const { positionMs, durationMs } = store.getState()
    const endMs = durationMs ?? positionMs
    store.setState({ positionMs: endMs, durationMs: endMs })
    savePosition()
  }

  return {
    store,
    getPositionMs: () => store.getState().positionMs,
    setItem,
    applyProgress,
    applySeek,
    applyEnd,
    savePosition,
  }
}
