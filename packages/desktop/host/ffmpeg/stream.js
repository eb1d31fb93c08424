// Runs one conversion, and merges its media, subtitles and outcome into one packet sequence.
import { buildStreamArguments } from './stream-arguments.js'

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

  for await (const bytes of run.stdout) yield { type: 'media', bytes }
  const { error } = await run.result
  if (error) throw error
}
