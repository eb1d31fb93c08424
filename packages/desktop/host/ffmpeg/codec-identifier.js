// Identifies a file's codecs when FFmpeg is not installed. Chromium skips a stream that it cannot
// decode without reporting an error, so the window needs this list to detect and name that stream.
import createMediaInfo from 'mediainfo.js'
import { createBadFileError } from './runner.js'
import { createReadError, fetchRange } from './source-relay.js'

// The window appends "video" or "audio", which names such as "MPEG Audio" would repeat.
const formatCodecName = ({ Format: format = 'unknown' }) =>
  format === 'AVC' ? 'H.264' : format.replace(/^(MPEG\S*) .*/, '$1')

async function readTracks(url, signal) {
  const mediaInfo = await createMediaInfo()
  try {
    const { headers, body } = await fetchRange(url, { offset: 0, length: 1, signal })
    await body.cancel()
    const fileSize = Number(headers.get('content-range').split('/')[1])
    const { media } = await mediaInfo.analyzeData(fileSize, async (length, offset) => {
      if (length === 0) return new Uint8Array(0)
      const response = await fetchRange(url, { offset, length, signal })
      return new Uint8Array(await response.arrayBuffer())
    })
    return media?.track ?? []
  } catch (cause) {
    throw createReadError(cause)
  } finally {
    mediaInfo.close()
  }
}

/** @returns {Promise<import('./protocol.js').MediaInfo>} With at most one audio track. */
export async function identifyCodecs(url, signal) {
  const tracks = await readTracks(url, signal)

  function describeFirstTrack(type) {
    const index = tracks.findIndex((track) => track['@type'] === type)
    if (index === -1) return null
    return {
      index,
      codecName: formatCodecName(tracks[index]),
      mimeCodec: null,
      title: null,
      language: null,
      isDefault: true,
      endMs: null,
    }
  }

  const video = describeFirstTrack('Video')
  const audio = describeFirstTrack('Audio')
  if (!video && !audio) throw createBadFileError()
  return {
    canTranscode: false,
    durationMs: null,
    hasKeyframeIndex: false,
    video,
    audioTracks: audio ? [audio] : [],
    subtitleTracks: [],
  }
}
