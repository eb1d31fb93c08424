// Listings, folder preferences, limits, and browsing when a root is slow or offline.
import assert from 'node:assert/strict'
import { renameSync } from 'node:fs'
import { describe, test } from 'node:test'
import { PARTIAL_SECTION_ITEM_COUNT } from '@pleat/core/folders/folders'
import { LISTING_TIMEOUT_MS, MAX_PATH_DEPTH } from '@pleat/core/limits'
import { requirePrograms } from '../support/programs.js'
import { createTemporaryDirectory } from '../support/temporary-directory.js'
import { waitUntil } from '../support/wait-until.js'
import {
  blockCalls,
  createTree,
  getItems,
  getNames,
  openMemoryRoot,
  openSambaRoot,
  openTestLibrary,
} from './fixtures.js'

describe('listings', () => {
  test('a directory named like a file is not given that kind', async (context) => {
    const { findItem } = await openMemoryRoot(context, ['/b.mp3/'])
    const { isDir, kind } = await findItem('/b.mp3')
    assert.deepEqual({ isDir, kind }, { isDir: true, kind: 'other' })
  })

  test('only dot files and whole system names are hidden', async (context) => {
    const paths = ['/#1 Hits/', '/#RECYCLE/', '/._a.jpg', '/a.jpg', '/THUMBS.DB']
    const { openView } = await openMemoryRoot(context, paths)
    assert.deepEqual(getNames(getItems(await openView('/'))), ['#1 Hits', 'a.jpg'])
  })

  test('peekFolder returns null for a directory that was never listed', async (context) => {
    const { peekView } = await openMemoryRoot(context, ['/A/a.jpg'])
    assert.equal(await peekView('/A'), null)
  })

  test('peekFolder returns the view of openFolder without a request', async (context) => {
    const { share, openView, peekView } = await openMemoryRoot(context, ['/A/B/a.jpg'])
    const expected = await openView('/A')
    share.setOffline(true)
    assert.deepEqual(await peekView('/A'), expected)
  })

  test('a denied directory does not change the root’s status', async (context) => {
    const { share, openView, getRootStatus } = await openMemoryRoot(context, ['/Private/'])
    share.setDenied('/Private')
    await assert.rejects(openView('/Private'), { code: 'denied' })
    assert.equal(await getRootStatus(), 'ok')
  })

  test('deleting a directory keeps the cache of a sibling with its name as prefix', async (context) => {
    const { share, openView, peekView } = await openMemoryRoot(context, [
      '/A/B/1.jpg',
      '/A 2/1.jpg',
    ])
    await openView('/A')
    await openView('/A 2')
    share.removeEntry('/A')
    await openView('/')
    assert.equal(await peekView('/A/B'), null)
    assert.equal((await peekView('/A 2')).path, '/A 2')
  })

  test('a path that leaves the root is rejected', async (context) => {
    const { openView } = await openMemoryRoot(context, ['/A/'])
    for (const path of ['/..', '/A/../..', '/A\\..\\..', '/A\0']) {
      await assert.rejects(openView(path), { code: 'invalid' })
    }
  })

  test('a path above the depth limit is rejected', async (context) => {
    const deepestPath = '/d'.repeat(MAX_PATH_DEPTH)
    const { openView } = await openMemoryRoot(context, [`${deepestPath}/d/`])
    assert.equal((await openView(deepestPath)).path, deepestPath)
    await assert.rejects(openView(`${deepestPath}/d`), { code: 'too-large', message: /128 levels/ })
  })
})

describe('a partial view', () => {
  const names = Array.from({ length: PARTIAL_SECTION_ITEM_COUNT + 1 }, (_, index) => `${index}.jpg`)

  test('has the first items in natural order', async (context) => {
    const { peekView } = await openMemoryRoot(context, names.toReversed())
    const view = await peekView('/', { allowPartial: true })
    assert.equal(view.isPartial, true)
    assert.deepEqual(getNames(getItems(view)), names.slice(0, -1))
  })

  test('is not returned for another sort order', async (context) => {
    const { library, root, peekView } = await openMemoryRoot(context, names)
    await library.setFolderPref({ rootId: root.id, path: '/', sortDir: 'desc' })
    const view = await peekView('/', { allowPartial: true })
    assert.deepEqual(getNames(getItems(view)), names.toReversed())
  })

  test('does not count hidden files toward its limit', async (context) => {
    const { peekView } = await openMemoryRoot(context, [
      ...names.map((name) => `._${name}`),
      'a.jpg',
    ])
    assert.deepEqual(getNames(getItems(await peekView('/', { allowPartial: true }))), ['a.jpg'])
  })
})

describe('folder preferences', () => {
  test('a view mode survives a relaunch, for that directory only', async (context) => {
    const { library, root, openView, relaunchLibrary } = await openMemoryRoot(context, [
      '/A/',
      '/B/',
    ])
    await library.setFolderPref({ rootId: root.id, path: '/A', viewMode: 'list' })
    await relaunchLibrary()
    assert.equal((await openView('/A')).pref.viewMode, 'list')
    assert.equal((await openView('/B')).pref.viewMode, 'grid')
  })

  test('the music list defaults to track order', async (context) => {
    const { library, root } = await openMemoryRoot(context, [])
    const pref = await library.setFolderPref({ rootId: root.id, path: '/', viewMode: 'music' })
    assert.equal(pref.sortKey, 'track')
  })
})

describe('a slow share', () => {
  async function openUntilTimeout(context) {
    const fixture = await openMemoryRoot(context, ['/a.jpg'])
    fixture.share.putEntry('/new.jpg', 'x')
    context.mock.timers.enable({ apis: ['setTimeout'] })
    const unblockCalls = blockCalls(fixture.share, ({ method }) => method === 'list')
    const opening = fixture.openView('/')
    context.mock.timers.tick(LISTING_TIMEOUT_MS)
    return { ...fixture, view: await opening, unblockCalls }
  }

  test('the timeout returns the cached view as unreachable', async (context) => {
    const { view } = await openUntilTimeout(context)
    assert.equal(view.status, 'unreachable')
    assert.deepEqual(getNames(getItems(view)), ['a.jpg'])
  })

  test('a late response updates the view and its status', async (context) => {
    const { library, peekView, unblockCalls } = await openUntilTimeout(context)
    const eventTypes = []
    library.subscribe(({ type }) => eventTypes.push(type))
    unblockCalls()
    await waitUntil(() => eventTypes.includes('listings'))

    const view = await peekView('/')
    assert.equal(view.status, 'ok')
    assert.deepEqual(getNames(getItems(view)), ['a.jpg', 'new.jpg'])
  })
})

test('a disconnected drive keeps its cached listings', async (context) => {
  const directory = createTemporaryDirectory({ 'drive/A/a.jpg': 'x' })
  const { library } = await openTestLibrary(context)
  const root = await library.addRoot({ kind: 'local', localUri: `${directory}/drive` })
  await library.openFolder({ rootId: root.id, path: '/A' })
  renameSync(`${directory}/drive`, `${directory}/unmounted`)

  const view = await library.openFolder({ rootId: root.id, path: '/A' })
  assert.equal(view.status, 'unreachable')
  assert.deepEqual(getNames(getItems(view)), ['a.jpg'])
})

test(
  'an interrupted listing is not cached as complete',
  requirePrograms('smbd'),
  async (context) => {
    const paths = Array.from({ length: 20_000 }, (_, index) => `Large/${index}.jpg`)
    const directory = createTemporaryDirectory(createTree(paths))
    const { relay, openView, peekView } = await openSambaRoot(context, directory)

    relay.dropAfterBytes(1_000_000, { isOffline: true })
    await assert.rejects(openView('/Large'), { code: 'unreachable' })
    assert.equal(await peekView('/Large'), null)

    relay.setOffline(false)
    assert.equal(getItems(await openView('/Large')).length, 20_000)
  },
)

test('a missing argument rejects with an error code', async (context) => {
  const { library } = await openMemoryRoot(context, [])
  await assert.rejects(library.openFolder(), { name: 'PleatError', code: 'failed' })
})
