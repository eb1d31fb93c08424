// Serves a directory over HTTP with Range support, for tests of the decoders without a library.
import serveStatic from 'serve-static'
import { listenOnLoopback } from '../../packages/desktop/host/loopback.js'

/** @param {string} directory */
export async function startFileServer(directory) {
  const { server, port, close } = await listenOnLoopback()
  const serveFile = serveStatic(directory, { cacheControl: false })
  const origin = `http://127.0.0.1:${port}`

  const fileServer = {
    origin,
    requestedPaths: [],
    /** Assign `(request, response) => boolean`. If it returns true, the file is not served. */
    interceptRequest: () => false,
    getUrl: (filePath) => `${origin}/${encodeURIComponent(filePath)}`,
    close,
  }

  server.on('request', (request, response) => {
    fileServer.requestedPaths.push(request.url)
    if (fileServer.interceptRequest(request, response)) return
    response.setHeader('access-control-allow-origin', '*')
    response.setHeader('cache-control', 'no-store')
    serveFile(request, response, (error) => response.writeHead(error?.status ?? 404).end())
  })
  return fileServer
}
