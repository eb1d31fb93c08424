// Reads the position at which a stream ends from ffprobe's description of it.

// FFmpeg writes this frame count to an AVI file whose header it cannot update.
const UNKNOWN_AVI_FRAME_COUNT = 2 ** 30

/** Parses "01:02:03.5" to seconds. */
const parseClockTime = (text) => text.split(':').reduce((sum, part) => sum * 60 + Number(part), 0)

function getEndTimestamp(stream, format) {
  const { tags = {}, start_time: startTime = 0, duration, nb_frames: frameCount } = stream

  // Matroska has the duration of a stream only as a tag.
  const durationTag = tags.DURATION ?? tags['DURATION-eng']
  if (format.format_name.startsWith('matroska') && durationTag) return parseClockTime(durationTag)

  // ffprobe scales the duration of a truncated AVI file to its size, but not the frame count.
  if (format.format_name === 'avi' && frameCount < UNKNOWN_AVI_FRAME_COUNT) {
    const [numerator, denominator] = stream.time_base.split('/')
    return (frameCount * numerator) / denominator
  }

  return duration ? Number(startTime) + Number(duration) : Number(format.duration)
}

/** @returns {number | null} Null if the file has no duration. */
export const getStreamEndMs = (stream, format) =>
  Math.round((getEndTimestamp(stream, format) - Number(format.start_time ?? 0)) * 1000) || null
