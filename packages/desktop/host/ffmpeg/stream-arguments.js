// Builds the FFmpeg arguments that convert a file to fragmented MP4 for a MediaSource.
import { TIMESTAMP_OFFSET_SECONDS } from './protocol.js'

// Without an index, a seek lands between keyframes and decoding resumes only at the next one.
const UNINDEXED_PREROLL_MS = 10_000
// The encoder starts this early, so that its output includes the frame at the start position.
const ENCODER_PREROLL_MS = 250
const MAX_ENCODED_WIDTH = 1920
const FRAGMENT_MICROSECONDS = 200_000

function buildVideoArguments({ index, isCopied }, startMs) {
  if (isCopied) return ['-map', `0:${index}`, '-c:v', 'copy']
  const filters = [
    `trim=start=${startMs - ENCODER_PREROLL_MS}ms`,
    'yadif=deint=interlaced',
    // 4:2:0 chroma requires even dimensions.
    `scale=w='2*trunc(min(iw,${MAX_ENCODED_WIDTH})/2)':h=-2`,
    'format=yuv420p',
  ]
  return [
    ['-map', `0:${index}`, '-vf', filters.join(','), '-fps_mode', 'vfr'],
    ['-c:v', 'libx264', '-preset', 'ultrafast', '-tune', 'zerolatency', '-crf', '20', '-g', '60'],
  ].flat()
}

function buildAudioArguments({ index, isCopied }) {
  // AAC is the only codec that is copied. The filter passes through anything but ADTS framing.
  if (isCopied) return ['-map', `0:${index}`, '-c:a', 'copy', '-bsf:a', 'aac_adtstoasc']
  const filters = [
    // Fills gaps in the timestamps, at which a MediaSource would stall.
    'aresample=async=1',
    'aformat=sample_rates=44100|48000:channel_layouts=mono|stereo|5.1|7.1',
  ]
  return ['-map', `0:${index}`, '-af', filters.join(','), '-c:a', 'flac']
}

// FFmpeg before 6.0 marks FLAC in MP4 as experimental.
const MP4_OUTPUT_ARGUMENTS = [
  ['-f', 'mp4', '-strict', 'experimental', '-map_metadata', '-1', '-map_chapters', '-1'],
  ['-movflags', 'empty_moov+delay_moov+default_base_moof+frag_discont+skip_trailer'],
  ['-frag_duration', `${FRAGMENT_MICROSECONDS}`, '-use_editlist', '0'],
  ['-output_ts_offset', `${TIMESTAMP_OFFSET_SECONDS}`, '-avoid_negative_ts', 'disabled'],
  ['pipe:1'],
].flat()

const buildSubtitleOutputArguments = (index) =>
  [
    ['-map', `0:${index}`, '-c:s', 'srt'],
    ['-f', 'srt', '-flush_packets', '1', 'pipe:3'],
  ].flat()

/** @param {import('./protocol.js').StreamRequest} request */
export function buildStreamArguments({ startMs, hasKeyframeIndex, video, audio, subtitleIndex }) {
  const seekMs = hasKeyframeIndex ? startMs : startMs - UNINDEXED_PREROLL_MS
  return {
    inputArguments: [
      ['-loglevel', 'error'],
      // Output timestamps are positions in the file, regardless of where the stream starts.
      ['-copyts', '-start_at_zero'],
      seekMs > 0 ? ['-noaccurate_seek', '-ss', `${seekMs}ms`] : [],
    ].flat(),
    outputArguments: [
      video ? buildVideoArguments(video, startMs) : [],
      audio ? buildAudioArguments(audio) : [],
      MP4_OUTPUT_ARGUMENTS,
      // A second output of the same process, so subtitles cause no additional reads.
      subtitleIndex === null ? [] : buildSubtitleOutputArguments(subtitleIndex),
    ].flat(),
  }
}
