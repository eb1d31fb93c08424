// The saved roots, each with its current status and its connection.
import { createCancelledError, markHandled } from '../cancellation.js'
import { PleatError } from '../drivers.js'
import { replaceRow, updateRows } from '../storage/database.js'
import { connectRoot } from './connect-root.js'
import { createConnection } from './connection.js'
import { Priority } from './scheduler.js'

const createRootRemovedError = () => new PleatError('not-found', 'This library was removed.')
const createSignInError = (root) =>
  new PleatError('auth', `Sign in to “${root.displayName}” again.`)

export async function loadRootRegistry({ db, events, drivers: { connect, probeHost, secrets } }) {
  /** Rows of the `roots` table, plus `status` and `connection`. */
  const rootsById = new Map()

  function registerRoot(row, status) {
    const root = { ...row, status }
    root.connection = createConnection({
      basePath: root.basePath,
      openClient: () => openClient(root),
      onStatus: (nextStatus) => setStatus(root, nextStatus),
    })
    rootsById.set(root.id, root)
    events.emit({ type: 'roots' })
  }

  function getRoot(rootId) {
    if (!rootsById.has(rootId)) throw createRootRemovedError()
    return rootsById.get(rootId)
  }

  /** Resolves to null if secure storage no longer has the password. */
  const getPassword = async (root) => (root.hasPassword ? secrets.get(root.passwordRef) : '')

  async function openClient(root) {
    // Retrying rejected credentials could lock the account on the server.
    const password = root.isAuthRejected ? null : await getPassword(root)
    if (password === null) throw createSignInError(root)
    try {
      return await connectRoot(connect, { ...root, password })
    } catch (error) {
      if (error.code === 'auth' || error.code === 'guest-only') {
        await saveState(root, { isAuthRejected: true })
      }
      throw error
    }
  }

  async function saveState(root, changes) {
    Object.assign(root, changes)
    const isCurrent = rootsById.get(root.id) === root
    if (isCurrent) await updateRows(db.query, 'roots', { id: root.id }, changes)
  }

  function setStatus(root, status) {
    if (root.status === status) return
    root.status = status
    // The timestamp is informational, so a full disk must not fail the request that set it.
    if (status === 'ok') markHandled(saveState(root, { lastReachable: Date.now() }))
    events.emit({ type: 'roots' })
  }

  /** Updates the root's status without authenticating. */
  async function probeRoot(root) {
    if (root.kind === 'local') {
      // The connection reports the resulting status itself.
      await Promise.allSettled([root.connection.stat('/', { priority: Priority.BROWSING })])
    } else if (root.isAuthRejected || (await getPassword(root)) === null) {
      setStatus(root, 'needs-sign-in')
    } else {
      const isReachable = await probeHost(root.host, root.port)
      if (!root.isAuthRejected) setStatus(root, isReachable ? 'ok' : 'unreachable')
    }
  }

  for (const row of await db.query('SELECT * FROM roots ORDER BY createdAt, rowid')) {
    registerRoot(row, row.isAuthRejected ? 'needs-sign-in' : 'unknown')
  }

  return {
    getRoot,
    findRoot: (rootId) => rootsById.get(rootId),
    getAllRoots: () => [...rootsById.values()],
    getPassword,
    setStatus,
    probeRoot,
    assertOnline(rootId) {
      const root = getRoot(rootId)
      if (root.status === 'needs-sign-in') throw createSignInError(root)
      if (root.status === 'unreachable') {
        throw new PleatError('unreachable', `“${root.displayName}” cannot be reached.`)
      }
    },
    async insertRoot(row) {
      await replaceRow(db.query, 'roots', row)
      registerRoot(row, 'ok')
    },
    async renameRoot(root, displayName) {
      await updateRows(db.query, 'roots', { id: root.id }, { displayName })
      root.displayName = displayName
      events.emit({ type: 'roots' })
    },
    /** Saves tested connection fields, and replaces the connection. */
    async reconfigureRoot(root, changes) {
      await updateRows(db.query, 'roots', { id: root.id }, changes)
      getRoot(root.id).connection.close(new PleatError('changed', 'This library was edited.'))
      registerRoot({ ...root, ...changes }, 'ok')
    },
    /** Unregisters first, so that no request writes new rows. Reverts if `deleteData` rejects. */
    async removeRoot(root, deleteData) {
      root.connection.close(createRootRemovedError())
      rootsById.delete(root.id)
      try {
        await deleteData()
      } catch (error) {
        registerRoot(root, root.status)
        throw error
      }
      events.emit({ type: 'roots' })
    },
    close() {
      for (const root of rootsById.values()) root.connection.close(createCancelledError())
    },
  }
}
