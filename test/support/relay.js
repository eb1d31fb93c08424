// A loopback TCP relay that simulates a network: latency, limited bandwidth and disconnects.
import { once } from 'node:events'
import { connect, createServer } from 'node:net'

const HOST = '127.0.0.1'
// Connections are served round-robin in packets of this size, so a busy one does not block others.
const PACKET_BYTES = 16 * 1024
// The most that one direction of a connection buffers before it pauses the sender.
const WINDOW_BYTES = 4 * 1024 * 1024
const END_OF_STREAM = Buffer.alloc(0)

export const WIFI = { roundTripMs: 10, bytesPerSecond: 40_000_000 }
export const SLOW_WIFI = { roundTripMs: 50, bytesPerSecond: 5_000_000 }

/**
 * @typedef {object} Relay
 * @property {number} port
 * @property {number} downstreamBytes From the server to the clients.
 * @property {number} upstreamBytes
 * @property {number} acceptedConnectionCount
 * @property {number} openConnectionCount
 * @property {() => void} resetCounters
 * @property {() => void} dropConnections New connections are still accepted.
 * @property {(isOffline: boolean) => void} setOffline True drops open and new connections.
 * @property {(byteCount: number, options?: { isOffline?: boolean }) => Promise<void>} dropAfterBytes
 *   Drops all connections after exactly `byteCount` more downstream bytes, and then resolves.
 * @property {() => Promise<void>} stop
 */

/**
 * @param {object} options
 * @param {number} options.port The server's port on 127.0.0.1.
 * @param {number} [options.roundTripMs]
 * @param {number} [options.bytesPerSecond] Per direction, shared by all connections.
 * @returns {Promise<Relay>}
 */
export async function startRelay({ port, roundTripMs = 0, bytesPerSecond = Infinity }) {
  const uplink = createLink(roundTripMs / 2, bytesPerSecond / 1000)
  const downlink = createLink(roundTripMs / 2, bytesPerSecond / 1000)
  const clientSockets = new Set()
  let isOffline = false
  let scheduledDrop = null

  function writeUpstream(packet, serverSocket) {
    relay.upstreamBytes += packet.length
    serverSocket.write(packet)
  }

  function writeDownstream(packet, clientSocket) {
    const bytes = packet.subarray(0, scheduledDrop?.remainingBytes)
    relay.downstreamBytes += bytes.length
    clientSocket.write(bytes)
    if (!scheduledDrop) return
    scheduledDrop.remainingBytes -= bytes.length
    if (scheduledDrop.remainingBytes === 0) scheduledDrop.runDrop()
  }

  const server = createServer({ noDelay: true }, (clientSocket) => {
    relay.acceptedConnectionCount += 1
    if (isOffline) return clientSocket.destroy()
    const serverSocket = connect({ host: HOST, port, noDelay: true })
    clientSockets.add(clientSocket)
    clientSocket.once('close', () => clientSockets.delete(clientSocket))
    pipeOverLink(clientSocket, serverSocket, uplink, writeUpstream)
    pipeOverLink(serverSocket, clientSocket, downlink, writeDownstream)
  })
  await once(server.listen(0, HOST), 'listening')

  const relay = {
    port: server.address().port,
    downstreamBytes: 0,
    upstreamBytes: 0,
    acceptedConnectionCount: 0,
    get openConnectionCount() {
      return clientSockets.size
    },
    resetCounters() {
      Object.assign(relay, { downstreamBytes: 0, upstreamBytes: 0, acceptedConnectionCount: 0 })
    },
    dropConnections() {
      for (const socket of clientSockets) socket.destroy()
    },
    setOffline(value) {
      isOffline = value
      if (isOffline) relay.dropConnections()
    },
    dropAfterBytes: (byteCount, options) =>
      new Promise((resolve) => {
        function runDrop() {
          scheduledDrop = null
          isOffline = options?.isOffline ?? false
          relay.dropConnections()
          resolve()
        }
        scheduledDrop = { remainingBytes: Math.round(byteCount), runDrop }
      }),
    async stop() {
      relay.dropConnections()
      await once(server.close(), 'close')
    },
  }
  return relay
}

/** Forwards one direction of one connection over `link`, with back-pressure. */
function pipeOverLink(source, destination, link, writePacket) {
  let bufferedBytes = 0

  function applyBackPressure() {
    if (bufferedBytes + destination.writableLength > WINDOW_BYTES) source.pause()
    else source.resume()
  }

  const sendPacket = link.addFlow((packet) => {
    bufferedBytes -= packet.length
    if (packet === END_OF_STREAM) destination.end(() => destination.destroy())
    else if (destination.writable) writePacket(packet, destination)
    applyBackPressure()
  })
  destination.on('drain', applyBackPressure)
  source.on('error', () => source.destroy())
  source.on('close', () => sendPacket(END_OF_STREAM))
  source.on('data', (chunk) => {
    bufferedBytes += chunk.length
    for (let offset = 0; offset < chunk.length; offset += PACKET_BYTES) {
      sendPacket(chunk.subarray(offset, offset + PACKET_BYTES))
    }
    applyBackPressure()
  })
}

/**
 * One direction of the network. Transmission follows a virtual clock, so a late timer delays a
 * packet but does not reduce the bandwidth.
 */
function createLink(latencyMs, bytesPerMs) {
  const activeFlows = new Set()
  const packetsInFlight = []
  let idleAt = 0
  let timer

  function transmitPackets(now) {
    for (const flow of activeFlows) {
      if (idleAt > now) return
      const { packet, queuedAt } = flow.queue.shift()
      idleAt = Math.max(idleAt, queuedAt) + packet.length / bytesPerMs
      packetsInFlight.push({ flow, packet, dueAt: idleAt + latencyMs })
      activeFlows.delete(flow)
      if (flow.queue.length > 0) activeFlows.add(flow)
    }
  }

  function advanceClock() {
    const now = performance.now()
    transmitPackets(now)
    // Timers have a 1 ms resolution. Delivering 0.5 ms early cancels their mean lateness.
    while (packetsInFlight[0]?.dueAt <= now + 0.5) {
      const { flow, packet } = packetsInFlight.shift()
      flow.deliverPacket(packet)
    }
    const nextEventAt = Math.min(
      packetsInFlight[0]?.dueAt ?? Infinity,
      activeFlows.size > 0 ? idleAt : Infinity,
    )
    clearTimeout(timer)
    if (nextEventAt === Infinity) return
    timer = setTimeout(advanceClock, Math.max(nextEventAt - performance.now(), 0))
  }

  return {
    addFlow(deliverPacket) {
      const flow = { queue: [], deliverPacket }
      return function sendPacket(packet) {
        flow.queue.push({ packet, queuedAt: performance.now() })
        activeFlows.add(flow)
        advanceClock()
      }
    },
  }
}
