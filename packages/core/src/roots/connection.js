// One root's connection: connects on demand, schedules requests, and reconnects once on failure.
import { assertNotAborted, markHandled, rejectOnAbort } from '../cancellation.js'
import { PleatError } from '../drivers.js'
import { isSameVersion } from '../items/item-store.js'
import { createScheduler } from './scheduler.js'
import { createVersionTracker } from './version-tracker.js'

const SIGN_IN_ERROR_CODES = ['auth', 'guest-only', 'grant-revoked']

export const createFileChangedError = () =>
  new PleatError('changed', 'This file changed while it was being read.')

/**
 * @typedef {{ priority: number, signal?: AbortSignal }} RequestOptions
 *
 * @typedef {object} FileReader
 * @property {import('../drivers.js').IoLimits} ioLimits
 * @property {(offset: number, length: number, options: RequestOptions) => Promise<Uint8Array>} readRange
 * @property {() => boolean} [isOutdated] Whether the root has since reported another version.
 */

/**
 * @param {object} options
 * @param {string} options.basePath Prefixed to every path.
 * @param {() => Promise<import('../drivers.js').ShareClient>} options.openClient
 * @param {(status: import('../records.js').RootStatus) => void} options.onStatus
 */
export function createConnection({ basePath, openClient, onStatus }) {
  const versionTracker = createVersionTracker()
  const closeController = new AbortController()
  let currentSession = null
  let closeError = null

  const resolvePath = (path) => (basePath === '/' ? path : basePath + (path === '/' ? '' : path))

  function reportStatus(status) {
    if (closeError) throw closeError
    onStatus(status)
  }

  async function openSession() {
    const connecting = openClient()
    try {
      const client = await rejectOnAbort(connecting, closeController.signal)
      return { client, scheduleRequest: createScheduler(client.ioLimits) }
    } catch (error) {
      // Drivers cannot abort a connect, so it may still succeed after close().
      markHandled(connecting.then((client) => client.close()))
      currentSession = null
      reportStatus(SIGN_IN_ERROR_CODES.includes(error.code) ? 'needs-sign-in' : 'unreachable')
      throw error.code === 'not-found' ? createRootMissingError(error) : error
    }
  }

  function getSession() {
    if (closeError) throw closeError
    currentSession ??= openSession()
    return currentSession
  }

  function discardSession(session) {
    if (!session || session !== currentSession) return
    currentSession = null
    markHandled(session.then(({ client }) => client.close()))
  }

  // An unplugged drive reports every path as missing. That must not be cached as a deletion.
  async function classifyError(error, client) {
    if (error.code !== 'not-found') return error
    try {
      await client.stat(basePath)
      return error
    } catch (rootError) {
      return rootError.code === 'not-found' ? createRootMissingError(rootError) : rootError
    }
  }

  async function sendRequest(operation, options, canRetry = true) {
    assertNotAborted(options.signal)
    const session = getSession()
    const { client, scheduleRequest } = await session
    try {
      const result = await scheduleRequest(() => operation(client), options)
      reportStatus('ok')
      return result
    } catch (requestError) {
      const error = await classifyError(requestError, client)
      if (error.code === 'unreachable') {
        discardSession(session)
        if (canRetry) return sendRequest(operation, options, false)
        reportStatus('unreachable')
      } else if (SIGN_IN_ERROR_CODES.includes(error.code)) {
        discardSession(session)
        reportStatus('needs-sign-in')
      } else if (error.code !== 'cancelled') {
        reportStatus('ok')
      }
      throw error
    }
  }

  async function listEntries(client, path) {
    const entries = await client.list(resolvePath(path))
    versionTracker.recordListing(path, entries)
    return entries
  }

  async function statEntry(client, path) {
    const entry = await client.stat(resolvePath(path))
    versionTracker.recordVersion(path, entry)
    return entry
  }

  /**
   * The reader checks the file again after a reconnect, and after a listing or `stat` has reported
   * another version. It rejects with 'changed' unless the file still has this version.
   *
   * @param {{ path: string, size: number, modifiedAt: number }} file
   * @returns {Promise<FileReader>}
   */
  async function openFile(file) {
    let { client: verifiedClient } = await getSession()
    let latestVersion = file
    versionTracker.recordVersion(file.path, file)
    const isOutdated = () => versionTracker.isOutdated(file)

    async function readVerifiedRange(client, offset, length) {
      const bytes = await client.readRange(resolvePath(file.path), offset, length)
      if (client !== verifiedClient || isOutdated()) {
        verifiedClient = client
        latestVersion = statEntry(client, file.path)
      }
      if (!isSameVersion(file, await latestVersion)) throw createFileChangedError()
      return bytes
    }

    return {
      ioLimits: verifiedClient.ioLimits,
      isOutdated,
      readRange: (offset, length, { priority, signal }) =>
        sendRequest((client) => readVerifiedRange(client, offset, length), {
          priority,
          signal,
          byteCount: length,
        }),
    }
  }

  return {
    list: (path, options) => sendRequest((client) => listEntries(client, path), options),
    stat: (path, options) => sendRequest((client) => statEntry(client, path), options),
    openFile,
    /** Pending and later requests reject with `error`. */
    close(error) {
      closeError = error
      closeController.abort()
      discardSession(currentSession)
    },
  }
}

const createRootMissingError = (cause) =>
  new PleatError('unreachable', 'This library’s folder was moved, or its drive is not connected.', {
    cause,
  })
