// The state that the player UI renders. The position is in clock.js, because it changes often.
import { createStore } from 'zustand/vanilla'
import { formatListPosition } from '../../format.js'
import { createQueue, getAdjacentIndex } from './queue.js'

/**
 * @typedef {object} PlaybackState
 * @property {import('@pleat/core/records').Item | null} item Null while the player is closed.
 * @property {import('./queue.js').Queue} queue
 * @property {string} sourceLabel The name of the list that the queue was created from.
 * @property {'loading' | 'playing' | 'paused' | 'ended'} status
 * @property {{ code: string, message: string } | null} error While set, `status` is 'paused'.
 * @property {Record<'audio' | 'video', import('./queue.js').RepeatMode>} repeatModes
 * @property {boolean} isExpanded Whether the full player is shown instead of the mini player.
 * @property {boolean} isCovering Whether the full player is at rest, hiding the navigator.
 * @property {string | null} previewUrl This and the following properties are for video.
 * @property {import('./track-options.js').TrackOption[]} audioOptions
 * @property {string | null} audioOptionId
 * @property {import('./track-options.js').TrackOption[]} subtitleOptions
 * @property {string | null} subtitleOptionId
 * @property {import('@pleat/core/records').Cue[]} sidecarCues
 * @property {string} embeddedCueText
 */

export const INITIAL_VIDEO_STATE = {
  previewUrl: null,
  audioOptions: [],
  audioOptionId: null,
  subtitleOptions: [],
  subtitleOptionId: null,
  sidecarCues: [],
  embeddedCueText: '',
}

/** The properties that are reset for each item. */
export const INITIAL_ITEM_STATE = { ...INITIAL_VIDEO_STATE, status: 'loading', error: null }

export const CLOSED_STATE = {
  ...INITIAL_ITEM_STATE,
  item: null,
  queue: createQueue([], 0),
  sourceLabel: '',
  status: 'paused',
  isExpanded: false,
  isCovering: false,
}

/** @returns {import('zustand').StoreApi<PlaybackState>} */
export const createPlaybackStore = () =>
  createStore(() => ({ ...CLOSED_STATE, repeatModes: { audio: 'off', video: 'off' } }))

export const getRepeatMode = ({ item, repeatModes }) => (item ? repeatModes[item.kind] : 'off')

export const isPlayRequested = ({ status }) => status === 'playing' || status === 'loading'

/** Returns the item that Next leads to, or undefined. */
export const getNextItem = (state) =>
  state.queue.items[getAdjacentIndex(state.queue, 1, getRepeatMode(state))]

export const hasNextItem = (state) => getNextItem(state) !== undefined

export const formatQueuePosition = ({ queue }) =>
  formatListPosition(queue.index, queue.items.length)
