// Loads a file into a media element up to its first frame, and reports which streams were decoded.
// Chromium skips a stream that it cannot decode, without an error event.
import { waitForEvent } from './dom-events.js'
import { isUnsupportedMatroska } from './matroska-header.js'

const NOTHING_DECODED = { hasVideo: false, hasAudio: false }

/**
 * @param {HTMLMediaElement} element
 * @param {{ url: string, positionMs: number, signal: AbortSignal }} options
 * @returns {Promise<{ hasVideo: boolean, hasAudio: boolean }>}
 */
export async function preloadSource(element, { url, positionMs, signal }) {
  if (await isUnsupportedMatroska(url, signal)) return NOTHING_DECODED
  signal.throwIfAborted()

  // A load that starts with 'metadata' decodes nothing, and one that keeps 'auto' reads tens of
  // megabytes before the first frame. Chromium resumes reading ahead once playback starts.
  element.preload = 'auto'
  const limitReadAhead = () => (element.preload = 'metadata')
  element.addEventListener('loadedmetadata', limitReadAhead, { signal })

  element.src = `${url}?partial`
  element.currentTime = positionMs / 1000
  await waitForEvent(element, ['loadeddata', 'error'], signal)
  if (element.error) return NOTHING_DECODED
  return { hasVideo: element.videoWidth > 0, hasAudio: element.webkitAudioDecodedByteCount > 0 }
}
