// The keys that both full players share. Android's back button arrives as Escape.
import { useKeyHandler } from '../../hooks/use-key-handler.js'
import { SEEK_STEP_MS } from '../state/playback-controller.js'
import { usePlayback, usePlaybackState } from '../use-playback.js'

/** @param {{ extraHandlers?: object, onKeyHandled?: () => void }} [options] */
export function usePlayerKeys({ extraHandlers, onKeyHandled } = {}) {
  const playback = usePlayback()
  const isExpanded = usePlaybackState((state) => state.isExpanded)
  const handlersByKey = {
    ' ': playback.togglePlayback,
    ArrowLeft: () => playback.seekBy(-SEEK_STEP_MS),
    ArrowRight: () => playback.seekBy(SEEK_STEP_MS),
    n: playback.skipToNext,
    p: playback.skipToPrevious,
    r: playback.cycleRepeatMode,
    s: playback.toggleShuffle,
    Escape: () => playback.setExpanded(false),
    ...extraHandlers,
  }
  const entries = Object.entries(handlersByKey).map(([key, handler]) => [
    key,
    () => {
      handler()
      onKeyHandled?.()
    },
  ])
  useKeyHandler(Object.fromEntries(entries), isExpanded)
}
