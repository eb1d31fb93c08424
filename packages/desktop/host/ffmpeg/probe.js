// Describes the streams of a media file with ffprobe.
import { createBadFileError } from './runner.js'
import { getStreamEndMs } from './stream-end.js'

const PROBE_BYTES = 1_000_000

// Chromium reads the profile from the stream itself, so one name per codec is sufficient.
const MIME_CODECS = {
  h264: 'avc1.640028',
  hevc: 'hev1.1.6.L120.90',
  vp9: 'vp09.00.40.08',
  av1: 'av01.0.08M.08',
  aac: 'mp4a.40.2',
}
const CODEC_NAMES = {
  h264: 'H.264',
  mpeg2video: 'MPEG-2',
  mpeg4: 'MPEG-4',
  ac3: 'AC-3',
  eac3: 'E-AC-3',
}
const TEXT_SUBTITLE_CODECS = ['subrip', 'ass', 'ssa', 'webvtt', 'mov_text', 'text']
// Other containers lack presentation timestamps (AVI) or codec headers, which MP4 requires.
const COPYABLE_FORMATS = ['matroska', 'mov', 'flv', 'mpegts']
const UNINDEXED_FORMATS = ['mpegts', 'mpeg', 'mpegvideo']
const ESTIMATED_DURATION_WARNING = 'Estimating duration from bitrate'

function describeStream(stream, formatName) {
  const { index, codec_name: codec, codec_tag_string: codecTag, tags = {}, disposition } = stream
  return {
    index,
    codecName: CODEC_NAMES[codec] ?? (codec ?? codecTag).toUpperCase(),
    mimeCodec: COPYABLE_FORMATS.includes(formatName) ? (MIME_CODECS[codec] ?? null) : null,
    title: tags.title ?? null,
    language: tags.language && tags.language !== 'und' ? tags.language : null,
    isDefault: disposition.default === 1,
  }
}

/** @returns {Promise<import('./protocol.js').MediaInfo>} */
export async function probeMedia(runner, url, signal) {
  const { output, log } = await runner.runToCompletion('ffprobe', {
    url,
    signal,
    inputArguments: ['-loglevel', 'warning', '-probesize', `${PROBE_BYTES}`],
    outputArguments: ['-show_format', '-show_streams', '-of', 'json'],
  })
  const { format, streams } = JSON.parse(output)
  const [formatName] = format.format_name.split(',')
  const hasKeyframeIndex = !UNINDEXED_FORMATS.includes(formatName)
  const isDurationDeclared = hasKeyframeIndex && !log.includes(ESTIMATED_DURATION_WARNING)
  const listStreams = (type, predicate) =>
    streams
      .filter((stream) => stream.codec_type === type && predicate(stream))
      .map((stream) => ({
        ...describeStream(stream, formatName),
        endMs: isDurationDeclared ? getStreamEndMs(stream, format) : null,
      }))

  const [video = null] = listStreams('video', (stream) => !stream.disposition.attached_pic)
  // A broadcast recording can declare audio streams that contain no packets.
  const audioTracks = listStreams('audio', (stream) => stream.channels > 0)
  if (!video && audioTracks.length === 0) throw createBadFileError()

  return {
    canTranscode: true,
    durationMs: Math.round(Number(format.duration) * 1000) || null,
    hasKeyframeIndex,
    video,
    audioTracks,
    subtitleTracks: listStreams('subtitle', (stream) =>
      TEXT_SUBTITLE_CODECS.includes(stream.codec_name),
    ),
  }
}
