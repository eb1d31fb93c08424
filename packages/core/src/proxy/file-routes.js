// The routes that serve a file's own bytes. They differ only in scheduling priority.
import { getFileType } from '../items/file-types.js'
import { Priority } from '../roots/scheduler.js'
import { parseRangeHeader, parseRangeList } from './range-header.js'

// With "?partial", a client accepts less than its range and requests the rest when it needs it.
// Socket buffers otherwise absorb several megabytes of each open-ended range.
const MAX_PARTIAL_RESPONSE_BYTES = 2 * 1024 * 1024

function selectRange({ headers, params }, size) {
  const range = parseRangeHeader(headers.range, size)
  if (range.status !== 206 || !params.has('partial')) return range
  return { ...range, end: Math.min(range.end, range.start + MAX_PARTIAL_RESPONSE_BYTES) }
}

async function* concatenateStreams(streams) {
  for (const stream of streams) yield* stream
}

export function createFileRoutes({ mediaStreams }) {
  // Serves "?ranges=0-99,500-599" as one body. Opening a PDF can take a small read for every page,
  // and a browser sends only six requests at a time.
  async function serveRangeList(source, rangeList, options) {
    const ranges = parseRangeList(rangeList, source.item.size)
    const byteCount = ranges.reduce((sum, { start, end }) => sum + end - start, 0)
    const streams = await Promise.all(
      ranges.map(({ start, end }) => mediaStreams.openStream(source, { ...options, start, end })),
    )
    const headers = {
      'content-length': String(byteCount),
      'content-type': 'application/octet-stream',
    }
    return { status: 200, headers, body: concatenateStreams(streams) }
  }

  async function serveFile(request, priority) {
    const { itemId, method, signal } = request
    const source = await mediaStreams.getSource(itemId, { priority, signal })
    const rangeList = request.params.get('ranges')
    if (rangeList) return serveRangeList(source, rangeList, { priority, signal })

    const { name, size } = source.item
    const { status, start, end } = selectRange(request, size)

    const headers = {
      'accept-ranges': 'bytes',
      'content-length': String(end - start),
      'content-type': getFileType(name).mimeType,
    }
    if (status === 206) headers['content-range'] = `bytes ${start}-${end - 1}/${size}`
    if (status === 416) headers['content-range'] = `bytes */${size}`
    if (method === 'HEAD' || start === end) return { status, headers }

    const body = await mediaStreams.openStream(source, { start, end, priority, signal })
    return { status, headers, body }
  }

  const createRoute = (priority) => (request) =>
    serveFile(request, priority).catch((error) => {
      mediaStreams.reportReadError(request.itemId, priority, error)
      throw error
    })

  return {
    'GET media': createRoute(Priority.PLAYBACK),
    'GET preview-input': createRoute(Priority.BROWSING),
    'GET thumbnail-input': createRoute(Priority.THUMBNAIL),
  }
}
