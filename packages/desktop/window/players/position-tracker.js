// Tracks how far a media element has played. Once it has ended, `currentTime` equals the duration,
// even if the file is truncated.

/**
 * @param {HTMLMediaElement} element
 * @param {AbortSignal} signal
 * @returns {() => number} Returns an upper bound on the position, in milliseconds.
 */
export function trackPosition(element, signal) {
  let positionMs = 0
  let recordedAt = performance.now()

  function recordPosition({ type }) {
    if (type === 'timeupdate' && element.ended) return
    positionMs = element.currentTime * 1000
    recordedAt = performance.now()
  }

  element.addEventListener('timeupdate', recordPosition, { signal })
  element.addEventListener('seeking', recordPosition, { signal })
  // Playback continues while a blocked main thread delays the events.
  return () => positionMs + performance.now() - recordedAt
}
