// Decodes one video frame, reading as little of the file as possible.
import { createBadFileError } from './runner.js'

// Near the start, the preceding keyframe is often the blank first frame. Later positions use the
// preceding keyframe, which avoids reading and decoding a whole group of pictures.
const MAX_ACCURATE_SEEK_MS = 10_000
const PROBE_BYTES = 100_000

function parseDurationMs(log) {
  const match = /^ {2}Duration: (\d+):(\d+):([\d.]+),/m.exec(log)
  if (!match) return null
  const [hours, minutes, seconds] = match.slice(1).map(Number)
  return Math.round(((hours * 60 + minutes) * 60 + seconds) * 1000)
}

function decodeFrame(runner, url, { positionMs, isAccurate, maxDimension, signal }) {
  const filters = [
    // A keyframe before the seek position has a negative timestamp, and FFmpeg would drop it.
    'setpts=PTS-STARTPTS',
    // `dar` includes the sample aspect ratio, so anamorphic video gets square pixels.
    `scale=w='min(iw*sar,${maxDimension}*min(dar,1))':h='max(1,round(ow/dar))'`,
  ]
  return runner.runToCompletion('ffmpeg', {
    url,
    signal,
    inputArguments: [
      // The duration is parsed from the log, which saves an ffprobe run.
      ['-loglevel', 'info', '-nostats'],
      ['-probesize', `${PROBE_BYTES}`],
      // Each additional decoder thread reads one more frame before the first is output.
      ['-threads', '1'],
      positionMs > 0 ? ['-ss', `${positionMs}ms`] : [],
      isAccurate ? [] : ['-noaccurate_seek'],
    ].flat(),
    outputArguments: [
      ['-map', '0:V:0', '-frames:v', '1', '-vf', filters.join(',')],
      ['-c:v', 'png', '-pix_fmt', 'rgb24', '-compression_level', '0', '-threads', '1'],
      ['-f', 'image2pipe', 'pipe:1'],
    ].flat(),
  })
}

/**
 * @param {ReturnType<import('./runner.js').createFfmpegRunner>} runner
 * @param {string} url
 * @param {import('@pleat/core/drivers').FrameOptions} options
 * @returns {Promise<{ png: Buffer, durationMs: number | null }>}
 */
export async function extractFrame(runner, url, options) {
  const isAccurate = options.positionMs > 0 && options.positionMs <= MAX_ACCURATE_SEEK_MS
  let frame = await decodeFrame(runner, url, { ...options, isAccurate })
  if (frame.output.length === 0 && isAccurate) {
    // The position is past the last frame.
    frame = await decodeFrame(runner, url, { ...options, isAccurate: false })
  }
  if (frame.output.length === 0) throw createBadFileError(new Error(frame.log))
  return { png: frame.output, durationMs: parseDurationMs(frame.log) }
}
