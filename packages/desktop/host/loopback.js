// An HTTP server on the loopback interface.
import { once } from 'node:events'
import { createServer } from 'node:http'
import { MAX_HEADER_BYTES } from '@pleat/core/limits'

/**
 * @param {number} [port] Defaults to a free port.
 * @returns {Promise<{ server: import('node:http').Server, port: number,
 *   close: () => Promise<void> }>} `close` destroys every connection, upgraded ones included.
 */
export async function listenOnLoopback(port = 0) {
  const server = createServer({ maxHeaderSize: MAX_HEADER_BYTES })
  const sockets = new Set()
  server.on('connection', (socket) => {
    sockets.add(socket)
    socket.on('close', () => sockets.delete(socket))
  })
  await once(server.listen(port, '127.0.0.1'), 'listening')

  return {
    server,
    port: server.address().port,
    async close() {
      const closed = once(server.close(), 'close')
      for (const socket of sockets) socket.destroy()
      await closed
    },
  }
}
