// Runs one conversion, and merges its media, subtitles and outcome into one packet sequence.
import { parseCues } from '@pleat/core/subtitles/parse-cues'
import { buildStreamArguments } from './stream-arguments.js'

/** Returns a function that yields a packet of the cues completed since its previous call, if any. */
function createCueReader(srtStream) {
  let pendingText = ''
  srtStream.setEncoding('utf8').on('data', (text) => (pendingText += text))

  return function* takeCuePackets() {
    const blocks = pendingText.split('\n\n')
    pendingText = blocks.pop()
    const cues = blocks.flatMap(parseCues)
    if (cues.length > 0) yield { type: 'cues', cues }
  }
}

/**
 * FFmpeg blocks while the caller does not iterate. Rejects if the conversion or the source fails.
 *
 * @param {ReturnType<import('./runner.js').createFfmpegRunner>} runner
 * @param {import('./protocol.js').StreamRequest} request
 * @param {AbortSignal} signal
 * @returns {AsyncIterable<import('./protocol.js').Packet>}
 */
export async function* streamMedia(runner, request, signal) {
  const { url } = request
  const run = await runner.startRun('ffmpeg', { url, signal, ...buildStreamArguments(request) })
  const takeCuePackets = createCueReader(run.secondaryOutput)

  for await (const bytes of run.stdout) {
    yield* takeCuePackets()
    yield { type: 'media', bytes }
  }
  const { error } = await run.result
  if (error) throw error
  yield* takeCuePackets()
}
