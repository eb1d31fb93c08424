// Extracts video frames for thumbnails and seek previews. The driver reads through the proxy.
import { PleatError } from '../drivers.js'
import { Priority } from '../roots/scheduler.js'

const PREVIEW_MAX_DIMENSION = 320
const FALLBACK_POSITION_MS = 3000

// Many videos fade in from black or white.
const isBlankFrame = ({ meanLuma }) => meanLuma < 17 || meanLuma > 240

export function createVideoFrames(services) {
  const { drivers, urls, itemStore, mediaStreams, durations, enqueueDecode } = services

  async function extractFrame(item, { routeName, priority, positionMs, maxDimension, signal }) {
    const url = urls.getFileUrl(routeName, item)
    const options = { fileName: item.name, positionMs, maxDimension, signal }
    mediaStreams.clearReadError(item.id, priority)
    const [result] = await Promise.allSettled([
      enqueueDecode(() => drivers.pictures.extractFrame(url, options), { priority, signal }),
    ])

    // A decoder reports a failed read as a corrupt file, or returns a partial frame.
    const readError = mediaStreams.getReadError(item.id, priority)
    if (readError) throw new PleatError(readError.code, readError.message)
    if (result.status === 'rejected') throw result.reason
    return result.value
  }

  async function extractPreview(itemId, positionMs, signal) {
    return extractFrame(await itemStore.getItem(itemId), {
      routeName: 'preview-input',
      priority: Priority.BROWSING,
      positionMs,
      maxDimension: PREVIEW_MAX_DIMENSION,
      signal,
    })
  }

  /** Resolves to the first frame, or to a later one if that is blank. Also saves the duration. */
  async function extractThumbnail(item, maxDimension, signal) {
    const options = {
      routeName: 'thumbnail-input',
      priority: Priority.THUMBNAIL,
      maxDimension,
      signal,
    }
    const firstFrame = await extractFrame(item, { ...options, positionMs: 0 })
    await durations.saveDuration(item, firstFrame.durationMs)
    if (!isBlankFrame(firstFrame)) return firstFrame

    const midpointMs = Math.round((firstFrame.durationMs ?? Infinity) / 2)
    const positionMs = Math.min(FALLBACK_POSITION_MS, midpointMs)
    return extractFrame(item, { ...options, positionMs }).catch((error) => {
      if (error.code === 'bad-file') return firstFrame
      throw error
    })
  }

  return { extractPreview, extractThumbnail }
}
