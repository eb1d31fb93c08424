// Forwards method calls from the window, and events to it, as JSON over a WebSocket.
import { PleatError } from '@pleat/core/drivers'
import { WebSocketServer } from 'ws'
import { listenOnLoopback } from './loopback.js'
import { createToken, hasAllowedOrigin, hasLoopbackHost, hasToken } from './request-guards.js'

/**
 * @typedef {{ id: number, method: string, args: unknown[] }} RpcRequest
 *
 * @typedef {{ type: 'ready', methodNames: string[] }
 *   | { type: 'response', id: number, result?: unknown, error?: RpcError }
 *   | { type: 'event', event: object }} RpcMessage 'ready' is a connection's first message.
 *
 * @typedef {{ code: string, message: string, field?: string }} RpcError
 */

const CLOSE_CODE_INVALID_PAYLOAD = 1007

function serializeError(error) {
  if (error instanceof PleatError) {
    return { code: error.code, message: error.message, field: error.field }
  }
  // Any other error is a bug, and its message is not written for the user.
  console.error(error)
  return { code: 'failed', message: 'Something went wrong inside Pleat. Try again.' }
}

/**
 * @param {object} options
 * @param {Record<string, (...args: unknown[]) => Promise<unknown>>} options.methods
 * @param {(listener: (event: object) => void) => () => void} options.subscribe
 * @param {string[]} options.allowedOrigins The origins of the pages that may connect.
 * @returns {Promise<{ url: string, close: () => Promise<void> }>} `url` contains the token.
 */
export async function startRpcServer({ methods, subscribe, allowedOrigins }) {
  const token = createToken()
  const { server, port, close } = await listenOnLoopback()
  const webSocketServer = new WebSocketServer({ noServer: true })

  async function callMethod(method, args) {
    try {
      if (!Object.hasOwn(methods, method)) {
        throw new PleatError('invalid', `Unknown RPC method: ${method}`, { field: 'method' })
      }
      return { result: await methods[method](...args) }
    } catch (error) {
      return { error: serializeError(error) }
    }
  }

  function handleConnection(webSocket) {
    const sendMessage = (message) => webSocket.send(JSON.stringify(message))

    async function handleMessage(data) {
      const { id, method, args } = JSON.parse(data)
      sendMessage({ type: 'response', id, ...(await callMethod(method, args)) })
    }

    sendMessage({ type: 'ready', methodNames: Object.keys(methods) })
    const unsubscribe = subscribe((event) => sendMessage({ type: 'event', event }))
    webSocket.on('close', () => unsubscribe())
    webSocket.on('error', () => webSocket.terminate())
    webSocket.on('message', (data) =>
      handleMessage(data).catch(() => webSocket.close(CLOSE_CODE_INVALID_PAYLOAD)),
    )
  }

  server.on('request', (request, response) => response.writeHead(426).end())
  server.on('upgrade', (request, socket, head) => {
    const isAuthorized =
      hasLoopbackHost(request, port) &&
      hasAllowedOrigin(request, allowedOrigins) &&
      hasToken(request, token)
    if (isAuthorized) {
      webSocketServer.handleUpgrade(request, socket, head, handleConnection)
    } else {
      socket.on('error', () => socket.destroy())
      socket.end('HTTP/1.1 403 Forbidden\r\nConnection: close\r\n\r\n', () => socket.destroy())
    }
  })

  return { url: `ws://127.0.0.1:${port}/${token}`, close }
}
