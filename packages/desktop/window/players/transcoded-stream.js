// Fills a media buffer from the transcoder, and restarts the conversion on a seek outside it.

// A seek this far past the buffered range is served sooner by the running conversion.
const SEEK_TOLERANCE_SECONDS = 1
// Back-pressure needs a buffered range. Without one, the rest of the file would be read.
const MAX_UNPLAYABLE_BYTES = 32 * 1024 * 1024

/**
 * Streams from the element's current position until `signal` aborts.
 *
 * @param {object} options
 * @param {HTMLMediaElement} options.element
 * @param {Awaited<ReturnType<import('./media-buffer.js').attachMediaBuffer>>} options.buffer
 * @param {ReturnType<import('./cue-track.js').createCueTrack>} options.cueTrack
 * @param {(startMs: number, signal: AbortSignal) => AsyncIterable<object>} options.openStream
 * @param {() => void} options.onEmpty The stream has no playable media.
 * @param {(error: Error) => void} options.onError
 * @param {AbortSignal} options.signal
 */
export function startTranscodedStream(options) {
  const { element, buffer, cueTrack, openStream, onEmpty, onError, signal } = options
  let currentRun = null

  async function fillBuffer(run, runSignal) {
    await buffer.removeAll(runSignal)
    cueTrack.clearCues()
    run.hasClearedBuffer = true

    let unplayableBytes = 0
    for await (const packet of openStream(Math.floor(run.startSeconds * 1000), runSignal)) {
      runSignal.throwIfAborted()
      if (packet.type === 'cues') {
        cueTrack.addCues(packet.cues)
        continue
      }
      await buffer.appendBytes(packet.bytes, runSignal)
      buffer.skipGap()
      if (buffer.isEmpty()) unplayableBytes += packet.bytes.length
      if (unplayableBytes > MAX_UNPLAYABLE_BYTES) break
    }
    runSignal.throwIfAborted()
    if (buffer.isEmpty()) onEmpty()
    else buffer.endStream()
  }

  function startRun() {
    currentRun?.controller.abort()
    const controller = new AbortController()
    const runSignal = AbortSignal.any([signal, controller.signal])
    currentRun = { controller, startSeconds: element.currentTime, hasClearedBuffer: false }
    fillBuffer(currentRun, runSignal).catch((error) => {
      if (!runSignal.aborted) onError(error)
    })
  }

  function isCoveredByCurrentRun(seconds) {
    const { startSeconds, hasClearedBuffer } = currentRun
    const ranges = hasClearedBuffer ? buffer.listRanges() : []
    const start = ranges[0]?.start ?? startSeconds
    const end = Math.max(ranges.at(-1)?.end ?? 0, startSeconds)
    return seconds >= start && seconds <= end + SEEK_TOLERANCE_SECONDS
  }

  function handleWaiting() {
    if (currentRun.hasClearedBuffer) buffer.skipGap()
  }

  element.addEventListener('waiting', handleWaiting, { signal })
  startRun()

  return {
    /** Must be called synchronously after each change of `element.currentTime`. */
    handleSeek() {
      if (!isCoveredByCurrentRun(element.currentTime)) startRun()
    },
  }
}
