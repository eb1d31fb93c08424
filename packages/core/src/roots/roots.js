// Adding, listing, editing and removing roots.
import { z } from 'zod'
import { createCancelledError } from '../cancellation.js'
import { PleatError } from '../drivers.js'
import { createListing } from '../folders/listing.js'
import { deleteUserData } from '../items/snapshots.js'
import { createTaskQueue } from '../task-queue.js'
import { applyPatch, parseInput } from '../validation.js'
import { testRoot } from './connect-root.js'
import { DEFAULT_SMB_PORT, smbFieldsSchema, textFieldSchema } from './smb-fields.js'

const CACHE_TABLES = ['directories', 'crawls', 'audio_tags', 'durations']

const kindSchema = z.object({ kind: z.enum(['local', 'smb']) })
const localFieldsSchema = z.object({
  localUri: z.string('Choose a folder.').regex(/\S/),
  displayName: textFieldSchema,
})
const renameSchema = z.object({
  displayName: textFieldSchema.pipe(z.string().trim().min(1, 'Enter a name.')),
})

function parseRootFields(input) {
  const { kind } = parseInput(kindSchema, input)
  if (kind === 'smb') return { kind, localUri: null, ...parseInput(smbFieldsSchema, input) }

  const { localUri, displayName } = parseInput(localFieldsSchema, input)
  const directoryName = localUri.split(/[\\/]/).filter(Boolean).at(-1) ?? localUri
  return {
    kind,
    localUri,
    displayName: displayName.trim() || directoryName,
    host: null,
    port: DEFAULT_SMB_PORT,
    share: null,
    basePath: '/',
    username: null,
    password: '',
  }
}

export function createRoots(services) {
  const { db, drivers, events, rootRegistry, listingStore, crawler } = services
  const { downloads, mediaStreams, thumbnailCache } = services
  // Edits and removals write to both secure storage and the database, so they must not interleave.
  const enqueueChange = createTaskQueue(1)
  const changeRoot = (rootId, change) => enqueueChange(() => change(rootRegistry.getRoot(rootId)))
  let cancellationCount = 0

  /** @returns {import('../records.js').Root} */
  function getRootRecord(rootId) {
    const { connection, hasPassword, isAuthRejected, ...root } = rootRegistry.getRoot(rootId)
    return { ...root, isGuest: Boolean(root.isGuest), indexProgress: crawler.getProgress(rootId) }
  }

  const listRoots = async () => rootRegistry.getAllRoots().map(({ id }) => getRootRecord(id))

  async function probeRoots() {
    await Promise.all(rootRegistry.getAllRoots().map(rootRegistry.probeRoot))
    await crawler.resumeInterruptedCrawls()
    return listRoots()
  }

  /** Each `addRoot` or `updateRoot` call that is still testing rejects and saves nothing. */
  async function cancelRootTests() {
    cancellationCount++
  }

  async function testInput(input) {
    const initialCancellationCount = cancellationCount
    const { password, ...fields } = parseRootFields(input)
    const { basePath, entries, isGuest } = await testRoot(drivers.connect, { ...fields, password })
    if (cancellationCount !== initialCancellationCount) throw createCancelledError()
    const columns = {
      ...fields,
      basePath,
      isGuest,
      hasPassword: password !== '',
      isAuthRejected: false,
      lastReachable: Date.now(),
    }
    return { columns, password, listing: createListing('/', entries) }
  }

  async function addRoot(input) {
    const { columns, password, listing } = await testInput(input)
    const id = drivers.randomUUID()
    const passwordRef = `root.${id}`
    if (password) await drivers.secrets.set(passwordRef, password)
    try {
      await rootRegistry.insertRoot({ id, passwordRef, createdAt: Date.now(), ...columns })
    } catch (error) {
      await drivers.secrets.delete(passwordRef)
      throw error
    }
    await listingStore.saveListings(id, [listing])
    crawler.requestAutomaticCrawl(id)
    return getRootRecord(id)
  }

  async function updateRoot(rootId, patch) {
    if (Object.keys(patch).every((field) => field === 'displayName')) {
      const { displayName } = parseInput(renameSchema, patch)
      await changeRoot(rootId, (root) => rootRegistry.renameRoot(root, displayName))
    } else {
      const testResult = await testPatch(rootRegistry.getRoot(rootId), patch)
      await changeRoot(rootId, (root) => saveConnectionFields(root, testResult))
    }
    return getRootRecord(rootId)
  }

  async function testPatch(root, patch) {
    const current = { ...root, password: await rootRegistry.getPassword(root) }
    const input = { ...applyPatch(current, patch), kind: root.kind }
    // Testing with an empty password would count as a failed sign-in on the server.
    if (input.username && input.password === null) {
      throw new PleatError('invalid', 'Enter the password again.', { field: 'password' })
    }
    const result = await testInput(input)
    // The root may have been renamed during the test.
    if (patch.displayName === undefined) delete result.columns.displayName
    return result
  }

  async function saveConnectionFields(root, { columns, password, listing }) {
    // Share names are case-insensitive.
    const isSameLocation =
      columns.share?.toLowerCase() === root.share?.toLowerCase() &&
      columns.basePath === root.basePath

    if (password) await drivers.secrets.set(root.passwordRef, password)
    else if (root.hasPassword) await drivers.secrets.delete(root.passwordRef)
    crawler.stopCrawl(root.id)
    await rootRegistry.reconfigureRoot(root, columns)
    mediaStreams.discardSources()

    if (!isSameLocation) {
      await db.runTransaction((query) => deleteCachedRows(query, root.id))
      await thumbnailCache.deleteRootThumbnails(root.id)
    }
    if (columns.localUri !== root.localUri) await crawler.expireCrawl(root.id)
    await listingStore.saveListings(root.id, [listing])
    events.emit({ type: 'listings', rootId: root.id, paths: ['/'] })
    crawler.requestAutomaticCrawl(root.id)
  }

  async function deleteRootData({ id: rootId, hasPassword, passwordRef }, { keepDownloads }) {
    await downloads.cancelRootDownloads(rootId, { keepCompleted: keepDownloads })
    await thumbnailCache.deleteRootThumbnails(rootId)
    if (hasPassword) await drivers.secrets.delete(passwordRef)
    await db.runTransaction(async (query) => {
      await deleteUserData(query, rootId)
      await deleteCachedRows(query, rootId)
      await query('DELETE FROM roots WHERE id = ?', [rootId])
    })
  }

  function removeRoot(rootId, { keepDownloads = true } = {}) {
    return changeRoot(rootId, async (root) => {
      crawler.stopCrawl(rootId)
      await rootRegistry.removeRoot(root, () => deleteRootData(root, { keepDownloads }))
      mediaStreams.discardSources()
      for (const type of ['favorites', 'history', 'downloads']) events.emit({ type })
    })
  }

  return { addRoot, listRoots, probeRoots, updateRoot, cancelRootTests, removeRoot }
}

async function deleteCachedRows(query, rootId) {
  for (const table of CACHE_TABLES) await query(`DELETE FROM ${table} WHERE rootId = ?`, [rootId])
}
