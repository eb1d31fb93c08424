// Opens the library on the desktop drivers, with a root in memory or on a private Samba server.
import { createHash } from 'node:crypto'
import { startSamba } from '../../dev/samba.js'
import { SAMPLE_LOGIN } from '../../dev/logins.js'
import { createMemorySecrets } from '../../packages/desktop/host/drivers/secrets.js'
import { openLibrary } from '../../packages/desktop/host/library.js'
import { getParentPath } from '@pleat/core/paths'
import { createMemoryShare } from '../stand-ins/memory-share.js'
import { startRelay } from '../support/relay.js'
import { createTemporaryDirectory } from '../support/temporary-directory.js'
import { waitUntil } from '../support/wait-until.js'

export const MEMORY_ROOT_FIELDS = {
  kind: 'smb',
  host: 'localhost',
  share: 'media',
  displayName: 'Media',
  ...SAMPLE_LOGIN,
}

/**
 * The library closes when the test ends. Automatic crawls are off, so that a test controls every
 * request; `setDeviceState({ isForeground: true })` enables them.
 *
 * @param {import('node:test').TestContext} context
 * @param {object} [options] For `openLibrary`.
 */
export async function openTestLibrary(context, options = {}) {
  const dataDir = createTemporaryDirectory()
  const secrets = createMemorySecrets()
  const library = {}

  /** Closes and reopens the library. The `library` object stays valid. */
  async function relaunchLibrary(overrides) {
    await library.close?.()
    Object.assign(library, await openLibrary({ dataDir, secrets, ...options, ...overrides }))
    await library.setDeviceState({ isForeground: false })
  }

  await relaunchLibrary()
  context.after(() => library.close())
  return { library, dataDir, secrets, relaunchLibrary }
}

async function addTestRoot(library, fields) {
  const root = await library.addRoot(fields)
  const openView = (path, options) => library.openFolder({ rootId: root.id, path, ...options })
  return {
    root,
    openView,
    peekView: (path, options) => library.peekFolder({ rootId: root.id, path, ...options }),
    async findItem(path) {
      const view = await openView(getParentPath(path), { exact: true })
      return getItems(view).find((item) => item.path === path)
    },
    async getRootStatus() {
      return (await library.listRoots()).find(({ id }) => id === root.id).status
    },
  }
}

/** @param {Record<string, Uint8Array | string | null> | string[]} tree An array lists file paths. */
export async function openMemoryRoot(context, tree, options) {
  const share = createMemoryShare(Array.isArray(tree) ? createTree(tree) : tree)
  const drivers = { connect: share.connect, probeHost: async () => true }
  const fixture = await openTestLibrary(context, { ...drivers, ...options })
  const getCalls = (method) => share.calls.filter((call) => call.method === method)
  return {
    ...fixture,
    share,
    getCalls,
    ...(await addTestRoot(fixture.library, MEMORY_ROOT_FIELDS)),
  }
}

export async function startTestSamba(context, options) {
  const samba = await startSamba(options)
  context.after(() => samba.stop())
  return samba
}

/**
 * The root connects through a relay, which counts bytes and can drop connections.
 *
 * @param {{ link?: object }} [options] `link` is for `startRelay`, the rest for `openLibrary`.
 */
export async function openSambaRoot(context, directory, { link, ...options } = {}) {
  const fixture = await openTestLibrary(context, options)
  const samba = await startTestSamba(context, { directory })
  const relay = await startRelay({ port: samba.port, ...link })
  context.after(() => relay.stop())
  const fields = { ...samba.fields, port: relay.port }
  return { ...fixture, samba, relay, ...(await addTestRoot(fixture.library, fields)) }
}

/** Each file's content is its path. A path that ends in a slash is an empty directory. */
export const createTree = (paths) =>
  Object.fromEntries(paths.map((path) => [path, path.endsWith('/') ? null : path]))

export const getItems = (view) => view.sections.flatMap((section) => section.items)

export const getNames = (items) => items.map((item) => item.name)

export const hashBytes = (bytes) => createHash('sha256').update(bytes).digest('hex')

/** @param {string} [range] Such as "0-99". */
export async function fetchBytes(url, range) {
  const response = await fetch(url, { headers: range ? { range: `bytes=${range}` } : {} })
  if (!response.ok) throw new Error(`Unexpected HTTP status ${response.status}`)
  return Buffer.from(await response.arrayBuffer())
}

/** Delays the memory share's calls that match `isBlocked`, until the returned function is called. */
export function blockCalls(share, isBlocked) {
  let unblockCalls
  const unblocked = new Promise((resolve) => (unblockCalls = resolve))
  share.beforeCall = (call) => isBlocked(call) && unblocked
  return unblockCalls
}

/** Resolves to the first download once `predicate`, or a state name, matches it. */
export function waitForDownload(library, predicate) {
  const isMatch = typeof predicate === 'string' ? ({ state }) => state === predicate : predicate
  return waitUntil(async () => (await library.listDownloads()).find(isMatch))
}
