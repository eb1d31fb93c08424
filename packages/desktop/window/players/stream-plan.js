// Decides whether a file needs the transcoder, and which of its streams can be copied.
import { PleatError } from '@pleat/core/drivers'
import { ENCODED_AUDIO_CODEC, ENCODED_VIDEO_CODEC } from '../../host/ffmpeg/protocol.js'

const BROWSER_AUDIO_CODECS = ['AAC', 'MP3', 'FLAC', 'OPUS', 'VORBIS']

/**
 * @typedef {import('../../host/ffmpeg/protocol.js').MediaInfo} MediaInfo
 * @typedef {import('../../host/ffmpeg/protocol.js').StreamInfo} StreamInfo
 * @typedef {Record<'video' | 'audio' | 'subtitle', StreamInfo | null>} Selection
 */

export const formatMimeType = (codecs) => `video/mp4; codecs="${codecs.join(',')}"`

/** @returns {Selection} */
export function selectDefaultStreams({ video, audioTracks }, { isVideoEnabled }) {
  return {
    video: isVideoEnabled ? video : null,
    audio: audioTracks.find((track) => track.isDefault) ?? audioTracks[0] ?? null,
    subtitle: null,
  }
}

/**
 * @param {MediaInfo} info
 * @param {Selection} selection
 * @param {{ hasVideo: boolean, hasAudio: boolean }} decoded What Chromium decoded from the file.
 */
export function canPlayDirectly({ audioTracks }, { video, audio }, decoded) {
  if (video && !decoded.hasVideo) return false
  if (!audio) return decoded.hasVideo
  // Chromium plays the first audio track that it supports, which may be a commentary.
  const isBrowserChoice =
    audioTracks.length === 1 ||
    (audio === audioTracks[0] && BROWSER_AUDIO_CODECS.includes(audio.codecName))
  return decoded.hasAudio && isBrowserChoice
}

/**
 * @param {Selection} selection
 * @param {(mimeType: string) => boolean} canCopyType
 * @returns {{ mimeType: string, tracks: object }} `tracks` is part of a StreamRequest.
 */
export function planStream({ video, audio, subtitle }, canCopyType) {
  const planTrack = ({ index, mimeCodec }) => ({
    index,
    isCopied: mimeCodec !== null && canCopyType(formatMimeType([mimeCodec])),
  })
  const tracks = {
    video: video && planTrack(video),
    audio: audio && planTrack(audio),
    subtitleIndex: subtitle?.index ?? null,
  }

  const codecs = []
  if (video) codecs.push(tracks.video.isCopied ? video.mimeCodec : ENCODED_VIDEO_CODEC)
  if (audio) codecs.push(tracks.audio.isCopied ? audio.mimeCodec : ENCODED_AUDIO_CODEC)
  return { mimeType: formatMimeType(codecs), tracks }
}

function describeCodecs({ video, audio }) {
  const descriptions = [video && `${video.codecName} video`, audio && `${audio.codecName} audio`]
  return descriptions.filter(Boolean).join(' and ')
}

/** @param {Selection} selection */
export const createMissingFfmpegError = (selection) =>
  new PleatError(
    'missing-program',
    `This file has ${describeCodecs(selection)}. To play it, install FFmpeg and reopen Pleat.`,
  )

/** @param {Selection} selection */
export const createDecodeError = (selection) =>
  new PleatError(
    'unsupported',
    `Pleat could not play this file’s ${describeCodecs(selection)}. It may be damaged.`,
  )
