// Generates media files for tests, and lists the optional samples in PLEAT_TEST_MEDIA.
import { execFile } from 'node:child_process'
import { readFileSync } from 'node:fs'
import { mkdir, mkdtemp, rm, stat, writeFile } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import path from 'node:path'
import { promisify } from 'node:util'
import sharp from 'sharp'
import { findProgram } from '../../packages/desktop/host/programs.js'

const FRAME_RATE = 10
const ENCODER_ARGUMENTS = {
  h264: ['libx264', '-preset', 'ultrafast'],
  hevc: ['libx265', '-preset', 'ultrafast', '-x265-params', 'log-level=none'],
  xvid: ['mpeg4', '-vtag', 'XVID', '-q:v', '5'],
  vp9: ['libvpx-vp9', '-deadline', 'realtime', '-cpu-used', '8'],
}

/** Runs FFmpeg with `ffmpegArguments` (nested arrays are flattened) and returns `outputPath`. */
export async function runFfmpeg(outputPath, ffmpegArguments) {
  await mkdir(path.dirname(outputPath), { recursive: true })
  await promisify(execFile)(findProgram('ffmpeg'), [
    ...['-nostdin', '-loglevel', 'error', '-y'],
    ...ffmpegArguments.flat(Infinity).map(String),
    `file:${outputPath}`,
  ])
  return outputPath
}

async function withTemporaryFile(fileName, callback) {
  const directory = await mkdtemp(path.join(tmpdir(), 'pleat-media-'))
  try {
    return await callback(path.join(directory, fileName))
  } finally {
    await rm(directory, { recursive: true })
  }
}

/** @param {import('../../packages/core/src/records.js').Cue[]} cues */
export function formatSrt(cues) {
  const formatTime = (ms) => new Date(ms).toISOString().slice(11, 23).replace('.', ',')
  const formatCue = ({ startMs, endMs, text }, index) =>
    `${index + 1}\n${formatTime(startMs)} --> ${formatTime(endMs)}\n${text}\n\n`
  return cues.map(formatCue).join('')
}

/**
 * Writes a test pattern with a keyframe every second. The extension selects the container.
 *
 * @param {string} outputPath
 * @param {object} [options]
 * @param {number} [options.durationSeconds]
 * @param {keyof ENCODER_ARGUMENTS} [options.videoCodec]
 * @param {string} [options.size] For example "320x180".
 * @param {string} [options.videoFilter] An FFmpeg filter chain to apply to the pattern.
 * @param {{ codec?: string, language?: string, frequency?: number }[]} [options.audioTracks]
 *   One sine tone each. `codec` is an FFmpeg encoder, such as 'aac', 'ac3' or 'dca'.
 * @param {{ language: string, cues: object[] }} [options.subtitleTrack] For MKV files.
 */
export function writeVideo(outputPath, options = {}) {
  const { durationSeconds = 5, videoCodec = 'h264', size = '320x180' } = options
  const { videoFilter = 'null', audioTracks = [{}], subtitleTrack } = options

  return withTemporaryFile('subtitles.srt', async (subtitlePath) => {
    const inputs = [
      ['-f', 'lavfi', '-i', `testsrc2=size=${size}:rate=${FRAME_RATE}`],
      ...audioTracks.map(({ frequency = 440 }) => [
        ['-f', 'lavfi', '-i', `sine=frequency=${frequency}:sample_rate=32000`],
      ]),
    ]
    if (subtitleTrack) {
      await writeFile(subtitlePath, formatSrt(subtitleTrack.cues))
      inputs.push(['-i', subtitlePath])
    }
    return runFfmpeg(outputPath, [
      inputs,
      inputs.map((_, index) => ['-map', index]),
      ['-t', durationSeconds, '-vf', videoFilter, '-pix_fmt', 'yuv420p', '-g', FRAME_RATE],
      ['-c:v', ENCODER_ARGUMENTS[videoCodec]],
      // The DTS encoder is experimental.
      ['-strict', 'experimental', '-aac_coder', 'fast'],
      audioTracks.map(({ codec = 'aac', language = 'und' }, index) => [
        [`-c:a:${index}`, codec, `-metadata:s:a:${index}`, `language=${language}`],
      ]),
      subtitleTrack ? ['-c:s', 'srt', '-metadata:s:s:0', `language=${subtitleTrack.language}`] : [],
    ])
  })
}

/**
 * Writes a video of at least `sizeBytes`, at about 8 Mbit/s, by repeating a clip without
 * re-encoding it. Accepts the options of `writeVideo`.
 */
export function writeLargeVideo(outputPath, { sizeBytes, ...options }) {
  return withTemporaryFile('clip.mkv', async (clipPath) => {
    await writeVideo(clipPath, { size: '640x360', videoFilter: 'noise=alls=20:allf=t', ...options })
    const loopCount = Math.ceil(sizeBytes / (await stat(clipPath)).size)
    return runFfmpeg(outputPath, [
      ['-stream_loop', loopCount, '-i', clipPath],
      ['-map', 0, '-c', 'copy'],
    ])
  })
}

/**
 * Writes a sine tone. The extension selects the container and the default codec.
 *
 * @param {string} outputPath
 * @param {object} [options]
 * @param {number} [options.durationSeconds]
 * @param {number} [options.frequency]
 * @param {string} [options.codec] An FFmpeg encoder, such as 'alac'.
 * @param {Record<string, string | number>} [options.tags] title, artist, album, track, disc.
 * @param {Uint8Array} [options.cover] A JPEG to embed, for MP3, FLAC and M4A files.
 */
export function writeAudio(outputPath, options = {}) {
  const { durationSeconds = 5, frequency = 440, codec, tags = {}, cover } = options

  return withTemporaryFile('cover.jpg', async (coverPath) => {
    if (cover) await writeFile(coverPath, cover)
    const coverArguments = [
      ['-i', coverPath, '-map', 0, '-map', 1],
      ['-c:v', 'copy', '-disposition:v', 'attached_pic'],
    ]
    return runFfmpeg(outputPath, [
      ['-f', 'lavfi', '-i', `sine=frequency=${frequency}:duration=${durationSeconds}`],
      cover ? coverArguments : [],
      codec ? ['-c:a', codec] : [],
      Object.entries(tags).map(([name, value]) => ['-metadata', `${name}=${value}`]),
    ])
  })
}

/** An HLS playlist whose only segment is `segmentUrl`. */
export const formatHlsPlaylist = (segmentUrl) =>
  `#EXTM3U\n#EXT-X-TARGETDURATION:5\n#EXTINF:5,\n${segmentUrl}\n#EXT-X-ENDLIST\n`

/** The quadrants of a generated image: top left, top right, bottom left, bottom right. */
export const QUADRANT_COLORS = ['#ff0000', '#00ff00', '#0000ff', '#ffff00']

// For each EXIF orientation, which upright quadrant each stored quadrant contains.
const STORED_QUADRANTS = {
  1: [0, 1, 2, 3],
  2: [1, 0, 3, 2],
  3: [3, 2, 1, 0],
  4: [2, 3, 0, 1],
  5: [0, 2, 1, 3],
  6: [1, 3, 0, 2],
  7: [3, 1, 2, 0],
  8: [2, 0, 3, 1],
}

/**
 * Encodes an image that shows QUADRANT_COLORS at `width` × `height` once `orientation` is applied.
 *
 * @param {{ width?: number, height?: number, format?: string, orientation?: number }} [options]
 * @returns {Promise<Buffer>}
 */
export function createImage({ width = 300, height = 200, format = 'jpeg', orientation = 1 } = {}) {
  const hexColors = STORED_QUADRANTS[orientation].map((index) => QUADRANT_COLORS[index].slice(1))
  const storedSize = orientation >= 5 ? { width: height, height: width } : { width, height }
  const pixels = Buffer.from(hexColors.join(''), 'hex')
  return sharp(pixels, { raw: { width: 2, height: 2, channels: 3 } })
    .resize({ ...storedSize, fit: 'fill', kernel: 'nearest' })
    .withMetadata({ orientation })
    .toFormat(format)
    .toBuffer()
}

/** Returns the saturated color of each quadrant of an image or screenshot, ignoring EXIF data. */
export async function readQuadrantColors(bytes) {
  const pixels = await sharp(bytes)
    .resize(2, 2, { fit: 'fill', kernel: 'linear' })
    .removeAlpha()
    .threshold(128, { greyscale: false })
    .raw()
    .toBuffer()
  return [0, 3, 6, 9].map((offset) => `#${pixels.toString('hex', offset, offset + 3)}`)
}

/** The directory of public sample files, or null. */
export const SAMPLE_DIRECTORY = process.env.PLEAT_TEST_MEDIA || null

/** A skip reason for tests that read the samples, or false if they are available. */
export const SAMPLES_SKIP_REASON = SAMPLE_DIRECTORY ? false : 'PLEAT_TEST_MEDIA is not set'

/**
 * @param {'image' | 'video' | 'audio' | 'pdf'} kind
 * @returns {{ path: string, absolutePath: string, name: string, expected: object, traits: object }[]}
 *   The manifest's entries of that kind; none if PLEAT_TEST_MEDIA is not set.
 */
export function listSamples(kind) {
  if (!SAMPLE_DIRECTORY) return []
  const { files } = JSON.parse(readFileSync(path.join(SAMPLE_DIRECTORY, 'manifest.json'), 'utf8'))
  return files
    .filter((file) => file.expected.kind === kind)
    .map((file) => ({
      ...file,
      name: path.basename(file.path),
      absolutePath: path.join(SAMPLE_DIRECTORY, file.path),
    }))
}
