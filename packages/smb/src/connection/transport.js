// The Direct TCP transport (MS-SMB2 2.1): length-prefixed frames, with timeouts.
import { connect } from 'node:net'
import { createProtocolError, translateSocketError } from '@pleat/core/smb-errors'

const CONNECT_TIMEOUT_MS = 10_000
const KEEP_ALIVE_DELAY_MS = 15_000
const FRAME_HEADER_BYTES = 4
const FRAME_TYPE = { MESSAGE: 0x00, KEEP_ALIVE: 0x85 }

const createSocketError = (code, message) => Object.assign(new Error(message), { code })

/**
 * @typedef {{ host: string, port: number, timeoutMs: number }} Endpoint
 *
 * @typedef {object} Transport
 * @property {(frame: Buffer) => void} sendFrame Starts the response timeout, if it is not running.
 *   Received data restarts that timeout, and sent data does not.
 * @property {() => void} clearResponseTimeout To be called when no response is outstanding.
 * @property {() => void} close
 */

/**
 * @param {Endpoint} endpoint
 * @param {object} listeners
 * @param {(frame: Buffer) => void} listeners.onFrame An exception is passed to `onError`.
 * @param {(error: Error) => void} listeners.onError
 * @returns {Transport} Frames sent before the TCP handshake completes are buffered.
 */
export function openTransport({ host, port, timeoutMs }, { onFrame, onError }) {
  const socket = connect({
    host,
    port,
    noDelay: true,
    keepAlive: true,
    keepAliveInitialDelay: KEEP_ALIVE_DELAY_MS,
    timeout: CONNECT_TIMEOUT_MS,
  })
  const decodeChunk = createFrameDecoder(onFrame)
  let responseTimer = null

  const handleTimeout = () => socket.destroy(createSocketError('ETIMEDOUT', 'Server timed out'))

  function clearResponseTimeout() {
    clearTimeout(responseTimer)
    responseTimer = null
  }

  socket.on('connect', () => socket.setTimeout(0))
  socket.on('timeout', handleTimeout)
  socket.on('end', () => socket.destroy(createSocketError('ECONNRESET', 'Server disconnected')))
  socket.on('error', (error) => onError(translateSocketError(error)))
  socket.on('close', clearResponseTimeout)
  socket.on('data', (chunk) => {
    responseTimer?.refresh()
    try {
      decodeChunk(chunk)
    } catch (error) {
      onError(error)
    }
  })

  return {
    sendFrame(frame) {
      // All frames of one tick are written with one system call.
      socket.cork()
      socket.write(encodeFrame(frame))
      process.nextTick(() => socket.uncork())
      responseTimer ??= setTimeout(handleTimeout, timeoutMs)
    },
    clearResponseTimeout,
    close: () => socket.destroy(),
  }
}

export function encodeFrame(frame) {
  const header = Buffer.alloc(FRAME_HEADER_BYTES)
  header.writeUInt32BE(frame.length)
  return Buffer.concat([header, frame])
}

/** Returns a function that takes TCP chunks and calls `onFrame` for each complete frame. */
export function createFrameDecoder(onFrame) {
  const header = Buffer.alloc(FRAME_HEADER_BYTES)
  let destination = header
  let filledBytes = 0

  return function decodeChunk(chunk) {
    let offset = 0
    while (offset < chunk.length) {
      const copiedBytes = chunk.copy(destination, filledBytes, offset)
      offset += copiedBytes
      filledBytes += copiedBytes
      if (filledBytes < destination.length) return

      filledBytes = 0
      if (destination === header) {
        const frameLength = parseFrameLength(header)
        if (frameLength > 0) destination = Buffer.allocUnsafe(frameLength)
      } else {
        onFrame(destination)
        destination = header
      }
    }
  }
}

function parseFrameLength(header) {
  const [type] = header
  if (type !== FRAME_TYPE.MESSAGE && type !== FRAME_TYPE.KEEP_ALIVE) {
    throw createProtocolError(`Unknown frame type ${type}`)
  }
  return header.readUIntBE(1, 3)
}
