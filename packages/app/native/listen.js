// The `listen` driver, over modules/loopback.
import { serveConnection } from './http/serve-connection.js'

/** Per port. Any app on the phone can connect, and each connection blocks a thread on Android. */
export const MAX_CONNECTIONS = 128

/**
 * @typedef {object} Dependencies
 * @property {import('../modules/loopback/index.js').LoopbackModule} loopbackModule
 * @property {import('@pleat/core/drivers').Drivers['probeHost']} probeHost
 *
 * @typedef {object} ListenDriver
 * @property {import('@pleat/core/drivers').Listen} listen
 * @property {() => Promise<void>} ensureListening Rebinds every listener that iOS reclaimed while
 *   the app was suspended. The ports stay the same, so existing URLs stay valid.
 */

/**
 * @param {Dependencies} dependencies
 * @returns {ListenDriver}
 */
export function createListenDriver(dependencies) {
  const servers = new Set()

  return {
    async listen(handleRequest) {
      const server = await startServer(dependencies, handleRequest)
      servers.add(server)
      return {
        port: server.port,
        close() {
          servers.delete(server)
          return server.close()
        },
      }
    },
    async ensureListening() {
      await Promise.all([...servers].map((server) => server.ensureListening()))
    },
  }
}

/** @param {Dependencies} dependencies */
async function startServer({ loopbackModule, probeHost }, handleRequest) {
  const port = await loopbackModule.listen(0)
  const connectionIds = new Set()
  let isClosed = false
  let pendingCheck = null
  let acceptLoop = runAcceptLoop()

  async function runAcceptLoop() {
    try {
      while (!isClosed) handleConnection(await loopbackModule.accept(port))
    } catch {
      // The listener is unusable. With its port closed, the next probe fails and rebinds it.
      await loopbackModule.closeListener(port)
    }
  }

  async function handleConnection(connectionId) {
    if (isClosed || connectionIds.size >= MAX_CONNECTIONS) {
      await loopbackModule.closeConnection(connectionId)
      return
    }
    connectionIds.add(connectionId)
    await serveConnection(loopbackModule, connectionId, handleRequest)
    connectionIds.delete(connectionId)
  }

  async function stopListener() {
    await loopbackModule.closeListener(port)
    await acceptLoop
  }

  // iOS does not always report a reclaimed socket, so only a connection proves that it works.
  async function rebindIfUnreachable() {
    if (await probeHost('127.0.0.1', port)) return
    await stopListener()
    await loopbackModule.listen(port)
    acceptLoop = runAcceptLoop()
  }

  return {
    port,
    ensureListening() {
      pendingCheck ??= rebindIfUnreachable().finally(() => (pendingCheck = null))
      return pendingCheck
    },
    async close() {
      isClosed = true
      await Promise.allSettled([pendingCheck])
      await stopListener()
      await Promise.all([...connectionIds].map((id) => loopbackModule.closeConnection(id)))
    },
  }
}
