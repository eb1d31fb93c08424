// An in-memory share, for tests and for development without Samba. It imports no Node module.
import { PleatError } from '@pleat/core/drivers'
import { MAX_DIRECTORY_ENTRIES, createLimitError } from '@pleat/core/limits'

const IO_LIMITS = { maxReadBytes: 256 * 1024, maxConcurrentReads: 4, maxConcurrentListings: 8 }
const BASE_MODIFIED_AT = Date.UTC(2024, 0, 1)

const splitPath = (path) => path.split('/').filter(Boolean)
const createUnreachableError = () => new PleatError('unreachable', 'The server does not answer.')
const createNotFoundError = () => new PleatError('not-found', 'There is no such file or folder.')

/**
 * @typedef {object} MemoryShare
 * @property {(target?: object) => Promise<import('@pleat/core/drivers').ShareClient>} connect
 *   Can be injected as the `connect` driver.
 * @property {(path: string, content: Content, options?: EntryOptions) => void} putEntry
 *   Adds or replaces an entry and creates its ancestors. The default `modifiedAt` always increases.
 * @property {(path: string) => void} removeEntry
 * @property {(path: string, isDenied?: boolean) => void} setDenied Its parent still lists it.
 * @property {(isOffline: boolean) => void} setOffline True invalidates all existing clients.
 * @property {(password: string | null) => void} setPassword Null accepts any credentials.
 * @property {{ method: string, path?: string, offset?: number, length?: number }[]} calls
 *   Every connect, list, stat and readRange call so far.
 * @property {((call: object) => unknown) | null} beforeCall
 *   A hook that is awaited before each of those calls, so that a test can delay or fail it.
 *
 * @typedef {Uint8Array | string | null} Content Null creates a directory.
 * @typedef {{ modifiedAt?: number, hidden?: boolean }} EntryOptions
 */

/**
 * @param {Record<string, Content>} [tree] For example `{ '/a/b.jpg': 'bytes', '/empty': null }`.
 * @returns {MemoryShare}
 */
export function createMemoryShare(tree = {}) {
  let nodeCount = 0
  let isOffline = false
  let password = null
  const clients = new Set()
  const rootNode = createNode(null)

  function createNode(content, { modifiedAt, hidden = false } = {}) {
    nodeCount += 1
    const node = { modifiedAt: modifiedAt ?? BASE_MODIFIED_AT + nodeCount * 1000, hidden }
    if (content === null) return { ...node, inode: String(nodeCount), children: new Map() }
    const bytes = typeof content === 'string' ? new TextEncoder().encode(content) : content
    return { ...node, bytes }
  }

  function findNode(segments, { isAccessChecked = false } = {}) {
    let node = rootNode
    for (const segment of segments) {
      if (isAccessChecked && node.isDenied) break
      node = node.children?.get(segment)
      if (!node) throw createNotFoundError()
    }
    if (isAccessChecked && node.isDenied) throw new PleatError('denied', 'Access is denied.')
    return node
  }

  async function recordCall(call) {
    share.calls.push(call)
    await share.beforeCall?.(call)
    if (isOffline) throw createUnreachableError()
  }

  function createClient() {
    async function openNode(call) {
      await recordCall(call)
      if (!clients.has(client)) throw createUnreachableError()
      return findNode(splitPath(call.path), { isAccessChecked: true })
    }

    const client = {
      isGuest: false,
      ioLimits: IO_LIMITS,
      async list(path) {
        const { children } = await openNode({ method: 'list', path })
        if (!children) throw createNotFoundError()
        if (children.size > MAX_DIRECTORY_ENTRIES) throw createLimitError('entries')
        return [...children].map(([name, node]) => createEntry(name, node))
      },
      async stat(path) {
        return createEntry(splitPath(path).pop() ?? '', await openNode({ method: 'stat', path }))
      },
      async readRange(path, offset, length) {
        const { bytes } = await openNode({ method: 'readRange', path, offset, length })
        if (!bytes) throw createNotFoundError()
        return new Uint8Array(bytes.subarray(offset, offset + length))
      },
      async close() {
        clients.delete(client)
      },
    }
    clients.add(client)
    return client
  }

  const share = {
    calls: [],
    beforeCall: null,
    async connect(target) {
      await recordCall({ method: 'connect' })
      if (password !== null && target?.password !== password) {
        throw new PleatError('auth', 'The server did not accept this username and password.')
      }
      return createClient()
    },
    putEntry(path, content, options) {
      const segments = splitPath(path)
      const name = segments.pop()
      let parent = rootNode
      for (const segment of segments) {
        if (!parent.children.has(segment)) parent.children.set(segment, createNode(null))
        parent = parent.children.get(segment)
      }
      const isExistingDirectory = !name || Boolean(parent.children.get(name)?.children)
      if (content === null && isExistingDirectory) return
      parent.children.set(name, createNode(content, options))
    },
    removeEntry(path) {
      const segments = splitPath(path)
      const name = segments.pop()
      findNode(segments).children.delete(name)
    },
    setDenied(path, isDenied = true) {
      findNode(splitPath(path)).isDenied = isDenied
    },
    setOffline(value) {
      isOffline = value
      if (isOffline) clients.clear()
    },
    setPassword(value) {
      password = value
    },
  }
  for (const [path, content] of Object.entries(tree)) share.putEntry(path, content)
  return share
}

function createEntry(name, { bytes, inode, modifiedAt, hidden }) {
  return bytes
    ? { name, isDir: false, size: bytes.length, modifiedAt, hidden }
    : { name, isDir: true, size: 0, modifiedAt, hidden, inode }
}
