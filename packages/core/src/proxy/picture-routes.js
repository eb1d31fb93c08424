// The routes for full images, seek previews and thumbnails.
import { PleatError } from '../drivers.js'
import { Priority } from '../roots/scheduler.js'

const createImageResponse = (body, format = 'jpeg') => ({
  status: 200,
  headers: { 'content-type': `image/${format}` },
  body,
})

export function createPictureRoutes({ mediaStreams, images, videoFrames, thumbnails, pdfJobs }) {
  async function serveImage({ itemId, signal }) {
    const options = { priority: Priority.PLAYBACK, signal }
    try {
      const source = await mediaStreams.getSource(itemId, options)
      const { bytes, format } = await images.readDisplayableImage(source, options)
      return createImageResponse(bytes, format)
    } catch (error) {
      mediaStreams.reportReadError(itemId, options.priority, error)
      throw error
    }
  }

  async function servePreview({ itemId, params, signal }) {
    const positionMs = Math.round(Number(params.get('positionMs')))
    if (!Number.isSafeInteger(positionMs) || positionMs < 0) {
      throw new PleatError('invalid', 'positionMs must be a non-negative number.')
    }
    const frame = await videoFrames.extractPreview(itemId, positionMs, signal)
    return createImageResponse(frame.bytes)
  }

  async function serveThumbnail({ itemId, signal }) {
    // On any failure the tile shows its type icon. An error status would also log to the console.
    const bytes = await thumbnails.getThumbnail(itemId, signal).catch(() => null)
    return bytes ? createImageResponse(bytes) : { status: 204 }
  }

  async function receivePdfThumbnail({ itemId, body }) {
    pdfJobs.completeJob(itemId, body)
    return { status: 204 }
  }

  return {
    'GET image': serveImage,
    'GET preview': servePreview,
    'GET thumbnail': serveThumbnail,
    'PUT pdf-thumbnail': receivePdfThumbnail,
  }
}
