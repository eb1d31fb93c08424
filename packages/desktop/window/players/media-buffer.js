// A MediaSource with one SourceBuffer, which limits how far ahead of playback it is filled.
import { TIMESTAMP_OFFSET_SECONDS } from '../../host/ffmpeg/protocol.js'
import { waitForEvent } from './dom-events.js'

const MAX_SECONDS_AHEAD = 20
const MAX_SEEKABLE_SECONDS = 7 * 24 * 60 * 60
// Playback stalls slightly before the end of a buffered range.
const STALL_MARGIN_SECONDS = 0.5

/**
 * Replaces the source of `element` with an empty buffer.
 *
 * @param {HTMLMediaElement} element
 * @param {{ mimeType: string, durationMs: number | null, signal: AbortSignal }} options
 */
export async function attachMediaBuffer(element, { mimeType, durationMs, signal }) {
  const mediaSource = new MediaSource()
  const objectUrl = URL.createObjectURL(mediaSource)
  element.src = objectUrl
  await waitForEvent(mediaSource, ['sourceopen'], signal).finally(() =>
    URL.revokeObjectURL(objectUrl),
  )
  mediaSource.duration = durationMs === null ? Infinity : durationMs / 1000
  // With an infinite duration, only the buffered range is seekable by default.
  if (durationMs === null) mediaSource.setLiveSeekableRange(0, MAX_SEEKABLE_SECONDS)
  const sourceBuffer = mediaSource.addSourceBuffer(mimeType)
  sourceBuffer.timestampOffset = -TIMESTAMP_OFFSET_SECONDS

  function listRanges() {
    const { buffered } = element
    return Array.from({ length: buffered.length }, (_, index) => ({
      start: buffered.start(index),
      end: buffered.end(index),
    }))
  }

  const getSecondsAhead = () => (listRanges().at(-1)?.end ?? 0) - element.currentTime

  async function waitUntilIdle(signal) {
    while (sourceBuffer.updating) await waitForEvent(sourceBuffer, ['updateend'], signal)
    signal.throwIfAborted()
  }

  /** Returns false if the buffer is full. Chromium first evicts media that has been played. */
  function tryAppend(bytes) {
    if (getSecondsAhead() > MAX_SECONDS_AHEAD) return false
    try {
      sourceBuffer.appendBuffer(bytes)
      return true
    } catch (error) {
      if (error.name === 'QuotaExceededError') return false
      throw error
    }
  }

  return {
    listRanges,
    isEmpty: () => element.buffered.length === 0,

    async appendBytes(bytes, signal) {
      await waitUntilIdle(signal)
      while (!tryAppend(bytes)) await waitForEvent(element, ['timeupdate'], signal)
      await waitUntilIdle(signal)
    },

    async removeAll(signal) {
      await waitUntilIdle(signal)
      sourceBuffer.remove(0, Infinity)
      await waitUntilIdle(signal)
      // Resets the parser, which may be in the middle of a fragment.
      sourceBuffer.abort()
    },

    /** Moves a stalled element to the next buffered range, since it never crosses a gap itself. */
    skipGap() {
      const { currentTime, readyState } = element
      if (readyState >= element.HAVE_FUTURE_DATA) return
      const range = listRanges().find(({ end }) => end > currentTime + STALL_MARGIN_SECONDS)
      if (range?.start > currentTime) element.currentTime = Math.ceil(range.start * 1000) / 1000
    },

    endStream: () => mediaSource.endOfStream(),
  }
}
