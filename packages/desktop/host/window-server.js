// Serves the web export, and exchanges a single-use launch code for the session.
import serveStatic from 'serve-static'
import { listenOnLoopback } from './loopback.js'
import {
  createToken,
  hasAllowedOrigin,
  hasLoopbackHost,
  isMatchingToken,
} from './request-guards.js'
import { startServices } from './services.js'
import { sendSession } from './session-response.js'

// Restricts the page to its own scripts and to loopback. pdf.js needs blob: and WebAssembly.
const CONTENT_SECURITY_POLICY = [
  "default-src 'self' blob: data: http://127.0.0.1:* ws://127.0.0.1:*",
  "script-src 'self' blob: 'wasm-unsafe-eval'",
  "style-src 'self' 'unsafe-inline'",
  "frame-ancestors 'none'",
].join('; ')

/**
 * @typedef {object} WindowServer
 * @property {string} launchUrl Other users can read it in the browser's command line, so it
 *   contains a launch code instead of a token.
 * @property {() => boolean} isLaunchCodeUsed
 * @property {() => Promise<void>} close
 */

/**
 * @param {{ library: object, webDirectory: string }} options
 * @returns {Promise<WindowServer>}
 */
export async function startWindowServer({ library, webDirectory }) {
  const { server, port, close: closeServer } = await listenOnLoopback()
  const origin = `http://127.0.0.1:${port}`
  const allowedOrigins = [origin]
  const services = await startServices({ library, allowedOrigins })
  const serveFile = serveStatic(webDirectory)
  const launchCode = createToken()
  let isLaunchCodeUsed = false

  function handleSessionRequest(request, response) {
    const isAuthorized =
      !isLaunchCodeUsed &&
      hasAllowedOrigin(request, allowedOrigins) &&
      isMatchingToken(request.headers['x-launch-code'], launchCode)
    if (!isAuthorized) {
      response.writeHead(403).end()
      return
    }
    isLaunchCodeUsed = true
    sendSession(response, services.session)
  }

  server.on('request', (request, response) => {
    if (!hasLoopbackHost(request, port)) {
      response.writeHead(403).end()
    } else if (request.method === 'POST' && request.url === '/session') {
      handleSessionRequest(request, response)
    } else {
      response.setHeader('content-security-policy', CONTENT_SECURITY_POLICY)
      serveFile(request, response, (error) => response.writeHead(error ? 500 : 404).end())
    }
  })

  return {
    launchUrl: `${origin}/#${launchCode}`,
    isLaunchCodeUsed: () => isLaunchCodeUsed,
    async close() {
      await closeServer()
      await services.close()
    },
  }
}
