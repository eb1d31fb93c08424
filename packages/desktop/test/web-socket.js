// Lets the window's RPC client run in Node 20, which has no global WebSocket.
import { WebSocket } from 'ws'

/**
 * @param {string} origin The Origin header to send, as a browser would.
 * @returns {WebSocket[]} Every socket opened from now on.
 */
export function installWebSocket(origin) {
  const sockets = []
  globalThis.WebSocket = class extends WebSocket {
    constructor(url) {
      super(url, { origin })
      sockets.push(this)
    }
  }
  return sockets
}
