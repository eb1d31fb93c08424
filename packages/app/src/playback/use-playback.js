// The hooks over the playback controller.
import { createContext } from 'react'
import { useStore } from 'zustand'
import { useRequiredContext } from '../hooks/use-required-context.js'

export const PlaybackContext = createContext(null)
PlaybackContext.displayName = 'PlaybackContext'

/** Returns the controller, whose identity never changes. */
export const usePlayback = () => useRequiredContext(PlaybackContext)

/** @param {(state: import('./state/playback-store.js').PlaybackState) => unknown} selector */
export const usePlaybackState = (selector) => useStore(usePlayback().store, selector)

/** Returns `{ positionMs, durationMs }`. Use it in leaf components: it changes every 250 ms. */
export const usePlaybackClock = (selector) => useStore(usePlayback().clockStore, selector)

export const useCurrentItemId = () => usePlaybackState((state) => state.item?.id ?? null)
