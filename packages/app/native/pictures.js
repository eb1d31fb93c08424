// The `pictures` driver: sampled decoding in modules/files, and video frames from
// expo-video-thumbnails or, for containers that iOS cannot read, from VLCKit.
import { assertNotAborted } from '@pleat/core/cancellation'
import { getFileType } from '@pleat/core/items/file-types'
import { MAX_PIXELS, createLimitError } from '@pleat/core/limits'
import { Directory, File, Paths } from 'expo-file-system'
import { getThumbnailAsync } from 'expo-video-thumbnails'
import { Platform } from 'react-native'
import { filesModule } from '../modules/files/index.js'
import { createDeviceError, translateDeviceError, withDeviceErrors } from './errors.js'

const AV_FOUNDATION_MIME_TYPES = ['video/mp4', 'video/quicktime', 'video/3gpp']
// expo-video-thumbnails writes each full-size frame to this directory and never deletes it.
const FRAME_DIRECTORY_NAME = 'VideoThumbnails'
const FRAME_JPEG_QUALITY = 0.9
// VLCKit skips its first frames, so it times out at the very end of a video.
const MAX_VLC_POSITION = 0.98

const isVlcRequired = (fileName) =>
  Platform.OS === 'ios' && !AV_FOUNDATION_MIME_TYPES.includes(getFileType(fileName).mimeType)

async function resizeImage(bytes, { maxDimension }) {
  try {
    return await filesModule.resizeImage(bytes, maxDimension, MAX_PIXELS)
  } catch (cause) {
    throw cause.code === 'too-large' ? createLimitError('pixels') : translateDeviceError(cause)
  }
}

// The decoders do not distinguish a corrupt file from a missing codec.
function throwFrameError(cause) {
  const error = translateDeviceError(cause)
  throw error.code === 'failed' ? createDeviceError('unsupported', cause) : error
}

const readAndDeleteFile = withDeviceErrors((uri) => {
  const file = new File(uri)
  try {
    return file.bytesSync()
  } finally {
    file.delete()
  }
})

async function extractSystemFrame(url, { positionMs, maxDimension, signal }) {
  const options = { time: Math.round(positionMs), quality: FRAME_JPEG_QUALITY }
  const { uri } = await getThumbnailAsync(url, options).catch(throwFrameError)
  const bytes = await readAndDeleteFile(uri)
  assertNotAborted(signal)
  // Reading the duration parses the container again, so only the first frame includes it.
  const durationMs =
    positionMs === 0 ? await filesModule.readDuration(url).catch(throwFrameError) : 0
  return { ...(await resizeImage(bytes, { maxDimension })), durationMs: durationMs || null }
}

/** @returns {import('@pleat/core/drivers').Pictures} */
export function createPictures() {
  // Frames remain if the app was terminated during an extraction.
  const frameDirectory = new Directory(Paths.cache, FRAME_DIRECTORY_NAME)
  if (frameDirectory.exists) frameDirectory.delete()

  const vlcDurationsByUrl = new Map()

  async function requestVlcFrame(url, position, { maxDimension, signal }) {
    assertNotAborted(signal)
    const frame = await filesModule
      .extractVlcFrame(url, position, maxDimension)
      .catch(throwFrameError)
    vlcDurationsByUrl.set(url, frame.durationMs || null)
    return frame
  }

  // VLCKit takes a fraction of the duration, and reports the duration only with a frame.
  async function resolveVlcPosition(url, options) {
    if (options.positionMs === 0) return 0
    if (!vlcDurationsByUrl.has(url)) await requestVlcFrame(url, 0, options)
    const durationMs = vlcDurationsByUrl.get(url)
    return durationMs ? Math.min(options.positionMs / durationMs, MAX_VLC_POSITION) : 0
  }

  async function extractVlcFrame(url, options) {
    const { bytes } = await requestVlcFrame(url, await resolveVlcPosition(url, options), options)
    // VLCKit's frame can exceed `maxDimension`.
    return { ...(await resizeImage(bytes, options)), durationMs: vlcDurationsByUrl.get(url) }
  }

  return {
    resizeImage,
    extractFrame: (url, options) =>
      isVlcRequired(options.fileName)
        ? extractVlcFrame(url, options)
        : extractSystemFrame(url, options),
    displayableFormats: ['jpeg', 'png', 'gif', 'webp', 'avif', 'heic'],
    concurrency: 2,
  }
}
