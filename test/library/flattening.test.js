// Folder flattening through the library: chains, forks, breadcrumbs and tile labels.
import assert from 'node:assert/strict'
import { symlinkSync } from 'node:fs'
import { describe, test } from 'node:test'
import { FLATTEN_TIMEOUT_MS } from '@pleat/core/folders/folders'
import { createTemporaryDirectory } from '../support/temporary-directory.js'
import { waitUntil } from '../support/wait-until.js'
import { blockCalls, getItems, openMemoryRoot, openTestLibrary } from './fixtures.js'

const formatBreadcrumb = (view) =>
  view.crumbs.map((segment) => segment.map(({ name }) => name).join(' / ')).join(' › ')

/** A heading is formatted as "[C / D]", and a directory tile as "<C>". */
function formatSections(view) {
  const formatItem = (item) => (item.isDir ? `<${item.label ?? item.name}>` : item.name)
  return view.sections
    .flatMap(({ heading, items }) => [
      ...(heading ? [`[${heading}]`] : []),
      ...items.map(formatItem),
    ])
    .join(' ')
}

const formatView = (view) => [formatBreadcrumb(view), formatSections(view)]

const CHAIN = ['/X/Y/Z/a.jpg']
const CHAIN_WITH_HIDDEN_FILES = ['/X/.DS_Store', '/X/@eaDir/t.jpg', '/X/Y/Thumbs.db', ...CHAIN]
const ALBUM = ['/Album/CD1/1.flac', '/Album/CD2/1.flac']
const CHAIN_THEN_FORK = ['/A/B/C/D/1.jpg', '/A/B/E/2.jpg']

// Each case opens the top directory of `paths`, with nothing cached below it.
const CASES = {
  'a chain merges into one segment': {
    paths: CHAIN,
    expected: ['Media › X / Y / Z', 'a.jpg'],
  },
  'a threshold of 0 disables flattening': {
    paths: CHAIN,
    settings: { flattenMaxChildren: 0 },
    expected: ['Media › X', '<Y>'],
  },
  'hidden entries do not break a chain': {
    paths: CHAIN_WITH_HIDDEN_FILES,
    expected: ['Media › X / Y / Z', 'a.jpg'],
  },
  'hidden entries break a chain when they are shown': {
    paths: CHAIN_WITH_HIDDEN_FILES,
    settings: { showHidden: true },
    expected: ['Media › X', '<@eaDir> <Y> .DS_Store'],
  },
  'a file of kind "other" breaks a chain': {
    paths: ['/X/notes.txt', '/X/Y/a.jpg'],
    expected: ['Media › X', '<Y> notes.txt'],
  },
  'a chain can end in an empty directory': {
    paths: ['/X/Y/'],
    expected: ['Media › X / Y', ''],
  },
  'a chain stops above a denied directory': {
    paths: ['/X/Y/Z/'],
    deniedPath: '/X/Y/Z',
    expected: ['Media › X / Y', '<Z>'],
  },
  'two subdirectories stay tiles at threshold 1': {
    paths: ALBUM,
    expected: ['Media › Album', '<CD1> <CD2>'],
  },
  'two subdirectories become sections at threshold 2': {
    paths: ALBUM,
    settings: { flattenMaxChildren: 2 },
    expected: ['Media › Album', '[CD1] 1.flac [CD2] 1.flac'],
  },
  'a chain stops at a fork at threshold 1': {
    paths: CHAIN_THEN_FORK,
    expected: ['Media › A / B', '<C> <E>'],
  },
  'a chain inside a fork merges into the heading': {
    paths: CHAIN_THEN_FORK,
    settings: { flattenMaxChildren: 2 },
    expected: ['Media › A / B', '[C / D] 1.jpg [E] 2.jpg'],
  },
  'three subdirectories stay tiles at threshold 2': {
    paths: ['/A/B/1.jpg', '/A/C/1.jpg', '/A/D/1.jpg'],
    settings: { flattenMaxChildren: 2 },
    expected: ['Media › A', '<B> <C> <D>'],
  },
  'a fork inside a fork is expanded too': {
    paths: ['/A/B/P/1.jpg', '/A/B/Q/2.jpg', '/A/C/3.jpg'],
    settings: { flattenMaxChildren: 2 },
    expected: ['Media › A', '[B / P] 1.jpg [B / Q] 2.jpg [C] 3.jpg'],
  },
  'a denied directory in a fork stays a tile, before the sections': {
    paths: ['/A/B/1.jpg', '/A/C/'],
    deniedPath: '/A/C',
    settings: { flattenMaxChildren: 2 },
    expected: ['Media › A', '<C> [B] 1.jpg'],
  },
}

const openRootWithSibling = (context, paths) => openMemoryRoot(context, [...paths, '/sibling.jpg'])

describe('opening a directory', () => {
  for (const [title, { paths, settings = {}, deniedPath, expected }] of Object.entries(CASES)) {
    test(title, async (context) => {
      const { library, share, openView } = await openRootWithSibling(context, paths)
      await library.updateSettings(settings)
      if (deniedPath) share.setDenied(deniedPath)
      assert.deepEqual(formatView(await openView(paths[0].split('/')[1])), expected)
    })
  }

  test('a root flattens under its display name', async (context) => {
    const { openView } = await openMemoryRoot(context, CHAIN)
    assert.deepEqual(formatView(await openView('/')), ['Media / X / Y / Z', 'a.jpg'])
  })

  test('an entry with the hidden attribute does not break a chain', async (context) => {
    const { share, openView } = await openRootWithSibling(context, CHAIN)
    share.putEntry('/X/album.ini', 'x', { hidden: true })
    assert.equal((await openView('/X')).path, '/X/Y/Z')
  })

  test('an exact view is not flattened', async (context) => {
    const { openView } = await openRootWithSibling(context, CHAIN)
    await openView('/X')
    assert.deepEqual(formatView(await openView('/X/Y', { exact: true })), ['Media › X / Y', '<Z>'])
  })

  test('a second chain gets its own breadcrumb segment', async (context) => {
    const { openView } = await openRootWithSibling(context, CHAIN_THEN_FORK)
    await openView('/A')
    assert.equal(formatBreadcrumb(await openView('/A/B/C')), 'Media › A / B › C / D')
  })

  test('a symlink cycle ends in a tile', async (context) => {
    const directory = createTemporaryDirectory({ A: null })
    symlinkSync('.', `${directory}/A/x`)
    const { library } = await openTestLibrary(context)
    const root = await library.addRoot({ kind: 'local', localUri: directory })
    assert.equal(formatSections(await library.openFolder({ rootId: root.id, path: '/A' })), '<x>')
  })

  test('a subdirectory that times out stays a tile', async (context) => {
    const { share, getCalls, openView } = await openRootWithSibling(context, CHAIN)
    context.mock.timers.enable({ apis: ['setTimeout'] })
    blockCalls(share, ({ path }) => path === '/X/Y/Z')

    const opening = openView('/X')
    await waitUntil(() => getCalls('list').some(({ path }) => path === '/X/Y/Z'))
    context.mock.timers.tick(FLATTEN_TIMEOUT_MS)

    assert.deepEqual(formatView(await opening), ['Media › X / Y', '<Z>'])
  })

  test('a file added inside a chain shortens it', async (context) => {
    const { share, openView } = await openRootWithSibling(context, CHAIN)
    await openView('/X')
    share.putEntry('/X/Y/new.jpg', 'x')
    assert.deepEqual(formatView(await openView('/X')), ['Media › X / Y', '<Z> new.jpg'])
  })

  test('cached listings flatten the same way offline', async (context) => {
    const { share, openView } = await openRootWithSibling(context, CHAIN)
    await openView('/X')
    share.setOffline(true)
    assert.deepEqual(formatView(await openView('/X')), ['Media › X / Y / Z', 'a.jpg'])
  })
})

describe('tile labels', () => {
  test('no directory is listed only to label its tile', async (context) => {
    const { getCalls, openView } = await openRootWithSibling(context, CHAIN)
    await openView('/')
    assert.deepEqual([...new Set(getCalls('list').map(({ path }) => path))], ['/'])
  })

  test('a cached chain is merged into the label', async (context) => {
    const { openView } = await openRootWithSibling(context, CHAIN)
    await openView('/X')
    assert.equal(formatSections(await openView('/')), '<X / Y / Z> sibling.jpg')
  })
})

describe('changing the threshold', () => {
  test('0 unmerges the breadcrumb and labels of a cached view', async (context) => {
    const { library, openView, peekView } = await openMemoryRoot(context, CHAIN)
    await openView('/')
    await library.updateSettings({ flattenMaxChildren: 0 })
    assert.deepEqual(formatView(await peekView('/X')), ['Media › X', '<Y>'])
  })

  test('a favorite stays on the same file', async (context) => {
    const { library, findItem, openView } = await openRootWithSibling(context, ALBUM)
    await library.setFavorite((await findItem('/Album/CD2/1.flac')).id, true)
    await library.updateSettings({ flattenMaxChildren: 2 })
    const favorites = getItems(await openView('/Album')).filter((item) => item.favorite)
    assert.deepEqual(
      favorites.map((item) => item.path),
      ['/Album/CD2/1.flac'],
    )
  })

  test('the landing directory’s sort order applies within each section', async (context) => {
    const paths = [...ALBUM, '/Album/CD1/2.flac']
    const { library, root, openView } = await openRootWithSibling(context, paths)
    await library.updateSettings({ flattenMaxChildren: 2 })
    await library.setFolderPref({ rootId: root.id, path: '/Album', sortDir: 'desc' })
    assert.equal(formatSections(await openView('/Album')), '[CD1] 2.flac 1.flac [CD2] 1.flac')
  })

  test('a value outside 0 to 5 is rejected', async (context) => {
    const { library } = await openTestLibrary(context)
    for (const flattenMaxChildren of [-1, 6, 1.5, '2']) {
      const expected = { code: 'invalid', message: /0 to 5/ }
      await assert.rejects(library.updateSettings({ flattenMaxChildren }), expected)
    }
  })
})
