// A loopback proxy between the client and Samba, with which a test records or rewrites SMB frames.
import { once } from 'node:events'
import { connect, createServer } from 'node:net'
import { parseHeader } from '../src/connection/header.js'
import { createFrameDecoder, encodeFrame } from '../src/connection/transport.js'

export const HEADER_OFFSET = { STATUS: 8, CREDITS: 14, FLAGS: 16, MESSAGE_ID: 24 }

/**
 * Starts a TCP server that closes when the test `t` ends.
 *
 * @returns {Promise<number>} Its port on 127.0.0.1.
 */
export async function startTcpServer(t, handleConnection) {
  const server = createServer({ noDelay: true }, (socket) => {
    socket.on('error', () => socket.destroy())
    handleConnection(socket)
  })
  await once(server.listen(0, '127.0.0.1'), 'listening')
  t.after(() => server.close())
  return server.address().port
}

/**
 * @typedef {object} FrameProxy
 * @property {import('@pleat/core/drivers').SmbTarget} target Connects through the proxy.
 * @property {Buffer[]} requestFrames
 * @property {number} connectionCount
 * @property {(frame: Buffer) => Buffer[]} rewriteRequest Assignable. Returns the frames to forward.
 * @property {(frame: Buffer) => Buffer[]} rewriteResponse Likewise.
 */

/** @returns {Promise<FrameProxy>} */
export async function startFrameProxy(t, target) {
  const port = await startTcpServer(t, (clientSocket) => {
    proxy.connectionCount += 1
    const serverSocket = connect({ host: target.host, port: target.port, noDelay: true })
    serverSocket.on('error', () => serverSocket.destroy())
    forwardFrames(clientSocket, serverSocket, (frame) => {
      proxy.requestFrames.push(frame)
      return proxy.rewriteRequest(frame)
    })
    forwardFrames(serverSocket, clientSocket, (frame) => proxy.rewriteResponse(frame))
  })
  const proxy = {
    target: { ...target, port },
    requestFrames: [],
    connectionCount: 0,
    rewriteRequest: (frame) => [frame],
    rewriteResponse: (frame) => [frame],
  }
  return proxy
}

function forwardFrames(source, destination, rewriteFrame) {
  const decodeChunk = createFrameDecoder((frame) => {
    for (const rewrittenFrame of rewriteFrame(frame)) destination.write(encodeFrame(rewrittenFrame))
  })
  source.on('data', decodeChunk)
  source.on('close', () => destination.end())
}

/** The command of the first message in an unencrypted frame. */
export const getCommand = (frame) => parseHeader(frame).command

/** Creates a rewrite function that applies `modifyFrame` to each frame of `command`, in place. */
export const modifyFramesOf = (command, modifyFrame) => (frame) => {
  if (getCommand(frame) === command) modifyFrame(frame)
  return [frame]
}

/** Samba settings that give each request frame exactly one response frame, with no interim one. */
export const SYNCHRONOUS_READS = { 'aio read size': 0 }
