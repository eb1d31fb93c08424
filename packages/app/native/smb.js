// The SMB half of the `connect` driver, and the `probeHost` driver.
import { PleatError } from '@pleat/core/drivers'
import {
  STATUS,
  createOldProtocolError,
  createProtocolError,
  createShareNotFoundError,
  translateSetupStatus,
  translateSocketError,
  translateStatus,
} from '@pleat/core/smb-errors'
import { createShareClient } from './share-client.js'

const REQUEST_TIMEOUT_MS = 30_000
const PROBE_TIMEOUT_MS = 3000
const SHARE_UNAVAILABLE_MESSAGE =
  'The server has no shared folder with this name, or this account is not allowed to open it.'
const LOCAL_NETWORK_DENIED_MESSAGE =
  'Pleat is not allowed to use the local network. Turn on Local Network for Pleat in the Settings app.'

const isNtStatus = (code) => /^0x[0-9A-F]{8}$/.test(code)

function translateError(cause) {
  if (isNtStatus(cause.code)) return translateStatus(Number(cause.code))
  if (cause.code === 'protocol') return createProtocolError(cause.message)
  return translateSocketError(cause)
}

function translateConnectError(cause, username) {
  if (isNtStatus(cause.code)) return translateSetupStatus(Number(cause.code), { username })
  switch (cause.code) {
    case 'guest-only':
      return translateSetupStatus(STATUS.ACCESS_DENIED, { username, isGuest: true })
    case 'old-protocol':
      return createOldProtocolError()
    case 'share-not-found':
      return createShareNotFoundError()
    case 'share-unavailable':
      return new PleatError('share-not-found', SHARE_UNAVAILABLE_MESSAGE, { cause })
    case 'local-network-denied':
      return new PleatError('unreachable', LOCAL_NETWORK_DENIED_MESSAGE, { cause })
    default:
      return translateError(cause)
  }
}

/** @param {import('../modules/smb/index.js').SmbModule} smbModule */
export function createSmbDriver(smbModule) {
  return {
    /** @param {import('@pleat/core/drivers').SmbTarget} target */
    async connectShare(target, { timeoutMs = REQUEST_TIMEOUT_MS } = {}) {
      try {
        const session = await smbModule.connect(target, timeoutMs)
        return createShareClient(smbModule, session, translateError)
      } catch (cause) {
        throw translateConnectError(cause, target.username)
      }
    },
    probeHost: (host, port) => smbModule.probeHost(host, port, PROBE_TIMEOUT_MS),
  }
}
