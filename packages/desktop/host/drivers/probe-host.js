// Checks whether a host accepts a TCP connection. It sends nothing, so it never authenticates.
import { connect } from 'node:net'

const PROBE_TIMEOUT_MS = 3000

/** @type {import('@pleat/core/drivers').Drivers['probeHost']} */
export function probeHost(host, port) {
  return new Promise((resolve) => {
    const socket = connect({ host, port, timeout: PROBE_TIMEOUT_MS })
    const finishProbe = (isReachable) => {
      socket.destroy()
      resolve(isReachable)
    }
    socket.on('connect', () => finishProbe(true))
    socket.on('timeout', () => finishProbe(false))
    socket.on('error', () => finishProbe(false))
  })
}
