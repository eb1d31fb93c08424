// A read-only SMB 2.0.2 to 3.1.1 client that implements core's ShareClient interface.
import { STATUS, createClosedError, translateStatus } from '@pleat/core/smb-errors'
import { BYTES_PER_CREDIT } from './connection/credits.js'
import { statPath } from './files/open.js'
import { createFileReader } from './files/read.js'
import { createListingPool } from './listing-pool.js'
import { openSession } from './session/session.js'

const DEFAULT_TIMEOUT_MS = 30_000
// Enough to saturate Wi-Fi. More bytes in flight would delay the first read after a seek.
const READ_BYTES = 256 * 1024
const READ_BYTES_IN_FLIGHT = 1024 * 1024
const MAX_CONCURRENT_LISTINGS = 64

/**
 * @param {import('@pleat/core/drivers').SmbTarget} target
 * @param {{ timeoutMs?: number }} [options] How long a pending call may go without server data.
 * @returns {Promise<import('@pleat/core/drivers').ShareClient>}
 */
export async function connectShare(target, { timeoutMs = DEFAULT_TIMEOUT_MS } = {}) {
  const closeController = new AbortController()
  const sessionOptions = { timeoutMs, signal: closeController.signal }
  const session = await openSession(target, sessionOptions)
  const fileReader = createFileReader(session)
  const listingPool = createListingPool(session, openExtraSession)

  async function openExtraSession() {
    const extraSession = await openSession(target, sessionOptions)
    if (extraSession.isGuest === session.isGuest) return extraSession
    // The server now maps this user to the guest account, which may see different files.
    extraSession.connection.close()
    throw translateStatus(STATUS.LOGON_FAILURE)
  }

  /** Closes every session when one is lost, so that all later calls reject. */
  async function runOperation(operation) {
    try {
      if (session.connection.isClosed()) throw createClosedError()
      return await operation()
    } catch (error) {
      if (error.code === 'unreachable') closeController.abort()
      throw error
    }
  }

  /** The result may report a replaced file, while a cached handle still reads the old one. */
  const queryMetadata = (path, operation) =>
    runOperation(operation).finally(() => fileReader.evictHandles(path))

  return {
    isGuest: session.isGuest,
    ioLimits: getIoLimits(session),
    list: (path) => queryMetadata(path, () => listingPool.listDirectory(path)),
    stat: (path) => queryMetadata(path, () => statPath(session, path)),
    readRange: (path, offset, length) =>
      runOperation(() => fileReader.readRange(path, offset, length)),
    close: async () => closeController.abort(),
  }
}

function getIoLimits(session) {
  const maxReadBytes = session.maxReadBytes >= READ_BYTES ? READ_BYTES : BYTES_PER_CREDIT
  return {
    maxReadBytes,
    maxConcurrentReads: READ_BYTES_IN_FLIGHT / maxReadBytes,
    maxConcurrentListings: MAX_CONCURRENT_LISTINGS,
  }
}
