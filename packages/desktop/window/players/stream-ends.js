// Compares a playback position with the ends that a file declares for its streams.
import { PleatError } from '@pleat/core/drivers'

// Intact files also end early, for example if a subtitle track determines their duration.
const MIN_TOLERANCE_MS = 2000
const TOLERANCE_FRACTION = 0.05
// Playback stalls slightly before the last audio sample.
const AUDIO_END_MARGIN_MS = 500

/** @param {number | null} endMs */
export const isEarlyEnd = (positionMs, endMs) =>
  endMs !== null && endMs - positionMs > Math.max(MIN_TOLERANCE_MS, endMs * TOLERANCE_FRACTION)

/**
 * @param {import('./stream-plan.js').Selection} selection
 * @param {number} positionMs The position at which playback ended.
 */
export const isTruncated = ({ video, audio }, positionMs) =>
  [video, audio].filter(Boolean).every(({ endMs }) => isEarlyEnd(positionMs, endMs))

export const createTruncatedError = () =>
  new PleatError('bad-file', 'This file is incomplete. The rest of it is missing or damaged.')

/** Whether the audio has ended at `positionMs` while the video continues. */
export function isPastAudioEnd({ video, audio }, positionMs) {
  if (!video?.endMs || !audio?.endMs) return false
  const isAudioShorter = video.endMs - audio.endMs > MIN_TOLERANCE_MS
  return isAudioShorter && positionMs >= audio.endMs - AUDIO_END_MARGIN_MS
}
