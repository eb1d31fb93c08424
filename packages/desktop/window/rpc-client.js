// Calls the host's methods over a WebSocket. host/rpc-server.js defines the messages.
import { PleatError } from '@pleat/core/drivers'

export const createHostLostError = (cause) =>
  new PleatError('failed', 'This window has lost contact with Pleat. Start Pleat again.', { cause })

/** Resolves on the host's 'ready' message. When the socket closes, pending calls reject. */
function openConnection(url, { onEvent, onClose }) {
  const webSocket = new WebSocket(url)
  const pendingCalls = new Map()
  let nextId = 1

  function callMethod(method, args) {
    // JSON would turn a trailing undefined into null, which bypasses a default parameter.
    const argumentCount = args.findLastIndex((argument) => argument !== undefined) + 1
    const id = nextId++
    webSocket.send(JSON.stringify({ id, method, args: args.slice(0, argumentCount) }))
    return new Promise((resolve, reject) => pendingCalls.set(id, { resolve, reject }))
  }

  function handleResponse({ id, result, error }) {
    const { resolve, reject } = pendingCalls.get(id)
    pendingCalls.delete(id)
    if (error) reject(new PleatError(error.code, error.message, { field: error.field }))
    else resolve(result)
  }

  return new Promise((resolve, reject) => {
    let isEstablished = false
    webSocket.onopen = () => {
      isEstablished = true
    }
    webSocket.onmessage = ({ data }) => {
      const message = JSON.parse(data)
      if (message.type === 'ready') resolve({ methodNames: message.methodNames, callMethod })
      else if (message.type === 'event') onEvent(message.event)
      else handleResponse(message)
    }
    webSocket.onerror = () => reject(createHostLostError())
    webSocket.onclose = () => {
      reject(createHostLostError())
      for (const call of pendingCalls.values()) call.reject(createHostLostError())
      onClose({ isEstablished })
    }
  })
}

/**
 * @param {string} url
 * @returns {Promise<object>} An async function for each of the host's methods, and `subscribe`.
 */
export async function connectRpc(url) {
  const listeners = new Set()
  let connection = null

  function getConnection() {
    connection ??= openConnection(url, {
      onEvent: (event) => listeners.forEach((listener) => listener(event)),
      onClose: handleClose,
    })
    return connection
  }

  // Chromium closes its sockets on system suspend. Reconnecting at once keeps events arriving.
  function handleClose({ isEstablished }) {
    connection = null
    if (!isEstablished) return
    getConnection().catch(() => {
      // The next call connects again, and reports the error to its caller.
    })
  }

  function createMethod(name) {
    return async (...args) => (await getConnection()).callMethod(name, args)
  }

  const { methodNames } = await getConnection()
  return {
    ...Object.fromEntries(methodNames.map((name) => [name, createMethod(name)])),
    subscribe(listener) {
      listeners.add(listener)
      return () => void listeners.delete(listener)
    },
  }
}
