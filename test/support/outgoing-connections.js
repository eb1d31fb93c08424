// Records the non-loopback addresses that this process connects to over TCP.
import { subscribe, unsubscribe } from 'node:diagnostics_channel'

const LOOPBACK_ADDRESSES = ['127.0.0.1', '::1']

/** @returns {{ externalHosts: string[], stop: () => void }} */
export function recordExternalConnections() {
  const externalHosts = []

  function handleSocket({ socket }) {
    socket.on('lookup', (error, address, family, host) => {
      if (error) externalHosts.push(host)
    })
    socket.on('connectionAttempt', (address) => {
      if (!LOOPBACK_ADDRESSES.includes(address)) externalHosts.push(address)
    })
  }

  subscribe('net.client.socket', handleSocket)
  return { externalHosts, stop: () => unsubscribe('net.client.socket', handleSocket) }
}
