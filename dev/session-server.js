// Gives the session to any page that Metro serves, so that the dev URL needs no launch code.
import { listenOnLoopback } from '@pleat/desktop/host/loopback.js'
import { hasAllowedOrigin, hasLoopbackHost } from '@pleat/desktop/host/request-guards.js'
import { sendSession } from '@pleat/desktop/host/session-response.js'

/**
 * @param {{ session: object, allowedOrigins: string[] }} options
 * @returns {Promise<{ url: string, close: () => Promise<void> }>}
 */
export async function startSessionServer({ session, allowedOrigins }) {
  const { server, port, close } = await listenOnLoopback()
  server.on('request', (request, response) => {
    if (hasLoopbackHost(request, port) && hasAllowedOrigin(request, allowedOrigins)) {
      response.setHeader('access-control-allow-origin', request.headers.origin)
      sendSession(response, session)
    } else {
      response.writeHead(403).end()
    }
  })
  return { url: `http://127.0.0.1:${port}/session`, close }
}
