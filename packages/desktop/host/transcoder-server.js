// Serves the transcoder on a port of its own, behind a token and a Host check.
import { createEmptyResponse, listen } from './drivers/listen.js'
import { createTranscoder } from './ffmpeg/transcoder.js'
import { createToken, hasLoopbackHost, hasToken } from './request-guards.js'

/**
 * @param {{ isMediaUrl: (url: string) => Promise<boolean> }} options
 * @returns {Promise<{ url: string, close: () => Promise<void> }>} `url` ends in the token.
 */
export async function startTranscoderServer({ isMediaUrl }) {
  const token = createToken()
  const transcoder = createTranscoder({ isMediaUrl })
  const server = await listen(async (request) => {
    const isAuthorized = hasLoopbackHost(request, server.port) && hasToken(request, token)
    if (!isAuthorized) return createEmptyResponse(403)
    return transcoder.handleRequest({ ...request, url: request.url.slice(`/${token}`.length) })
  })

  return {
    url: `http://127.0.0.1:${server.port}/${token}`,
    async close() {
      await server.close()
      await transcoder.close()
    },
  }
}
