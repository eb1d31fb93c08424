// Serves a directory over HTTP with Range support, for tests of the decoders without a library.
import serveStatic from 'serve-static'
import { listenOnLoopback } from '../../packages/desktop/host/loopback.js'

/** @param {string} directory */
export async function startFileServer(directory) {
  const { server, port, close } = await listenOnLoopback()
  const serveFile = serveStatic(directory, { cacheControl: false })
  const origin = `http://127.0.0.1:${port}`
  const requestedPaths = []

  server.on('request', (request, response) => {
    requestedPaths.push(request.url)
    response.setHeader('access-control-allow-origin', '*')
    response.setHeader('cache-control', 'no-store')
    serveFile(request, response, (error) => response.writeHead(error?.status ?? 404).end())
  })

  return {
    origin,
    requestedPaths,
    getUrl: (filePath) => `${origin}/${encodeURIComponent(filePath)}`,
    close,
  }
}
