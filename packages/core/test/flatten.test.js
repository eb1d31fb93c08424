// The flattening traversal, on literal and on random trees.
import assert from 'node:assert/strict'
import { describe, test } from 'node:test'
import fc from 'fast-check'
import {
  flattenDirectory,
  MAX_FLATTEN_DEPTH,
  MAX_FLATTEN_LISTINGS,
} from '../src/folders/flatten.js'
import { joinPath, splitPath } from '../src/paths.js'
import { MAX_FLATTEN_CHILDREN } from '../src/settings.js'

const FILE = 'file'

/** A tree is an object whose values are FILE or subtrees. */
function createLister(tree, isUnlistable = () => false) {
  return async (path) => {
    if (isUnlistable(path)) return null
    const directory = splitPath(path).reduce((node, name) => node[name], tree)
    return Object.entries(directory).map(([name, child]) => ({
      name,
      path: joinPath(path, name),
      isDir: child !== FILE,
    }))
  }
}

const createEndlessLister = (names) => async () => names.map((name) => ({ name, isDir: true }))

function listFilePaths(tree, path = '/') {
  return Object.entries(tree).flatMap(([name, child]) =>
    child === FILE ? [joinPath(path, name)] : listFilePaths(child, joinPath(path, name)),
  )
}

describe('flattenDirectory', () => {
  test('returns null if the opened directory cannot be listed', async () => {
    const listDirectory = async () => null
    assert.equal(await flattenDirectory({ path: '/', maxChildren: 1, listDirectory }), null)
  })

  test('keeps the heading of an empty section', async () => {
    const listDirectory = createLister({ B: {}, C: { '1.jpg': FILE } })
    const { sections } = await flattenDirectory({ path: '/', maxChildren: 2, listDirectory })
    assert.deepEqual(sections[0], { path: '/B', heading: 'B', items: [] })
  })

  test('orders sections naturally, level by level', async () => {
    const files = { '1.jpg': FILE }
    const tree = { CD10: files, 'CD2 bonus': files, CD2: { b: files, A: files } }
    const listDirectory = createLister(tree)
    const { sections } = await flattenDirectory({ path: '/', maxChildren: 3, listDirectory })
    const headings = sections.map((section) => section.heading)
    assert.deepEqual(headings, ['CD2 / A', 'CD2 / b', 'CD2 bonus', 'CD10'])
  })

  test('labels an unlistable directory in a fork with its relative path', async () => {
    const tree = { B: { '1.jpg': FILE }, C: { D: {} } }
    const listDirectory = createLister(tree, (path) => path === '/C/D')
    const { sections } = await flattenDirectory({ path: '/', maxChildren: 2, listDirectory })
    const expectedTile = { name: 'D', path: '/C/D', isDir: true, label: 'C / D' }
    assert.deepEqual(sections[0], { path: '/', heading: null, items: [expectedTile] })
  })

  test('does not descend below pinnedPath', async () => {
    const listDirectory = createLister({ X: { Y: { 'a.jpg': FILE } } })
    const options = { path: '/', maxChildren: 1, listDirectory, pinnedPath: '/X' }
    assert.equal((await flattenDirectory(options)).path, '/X')
  })

  test('ends an endless chain at the depth limit', async () => {
    const listDirectory = createEndlessLister(['x'])
    const { path } = await flattenDirectory({ path: '/', maxChildren: 1, listDirectory })
    assert.equal(splitPath(path).length, MAX_FLATTEN_DEPTH)
  })

  test('ends an endless fork at the listing limit', async (context) => {
    const listDirectory = context.mock.fn(createEndlessLister(['a', 'b']))
    await flattenDirectory({ path: '/', maxChildren: 2, listDirectory })
    assert.equal(listDirectory.mock.callCount(), MAX_FLATTEN_LISTINGS)
  })

  test('shows each file exactly once, or exactly one tile that contains it', async () => {
    const name = fc.constantFrom('a', 'b', 'c', 'd', 'e', 'f')
    const { tree } = fc.letrec((tie) => ({
      tree: fc.dictionary(name, tie('child'), { maxKeys: 6, noNullPrototype: true }),
      chain: fc.dictionary(name, tie('child'), { minKeys: 1, maxKeys: 2 }),
      child: fc.oneof({ maxDepth: 6, depthSize: 'max' }, fc.constant(FILE), tie('tree'), {
        arbitrary: tie('chain'),
        weight: 4,
      }),
    }))
    const maxChildren = fc.integer({ min: 0, max: MAX_FLATTEN_CHILDREN })
    const getFailureRoll = fc.func(fc.nat(5))

    const property = fc.asyncProperty(
      fc.record({ tree, maxChildren, getFailureRoll }),
      async (sample) => {
        const isUnlistable = (path) => path !== '/' && sample.getFailureRoll(path) === 0
        const { sections } = await flattenDirectory({
          path: '/',
          maxChildren: sample.maxChildren,
          listDirectory: createLister(sample.tree, isUnlistable),
        })
        const shownItems = sections.flatMap((section) => section.items)
        for (const filePath of listFilePaths(sample.tree)) {
          const coveringItems = shownItems.filter(({ path }) =>
            `${filePath}/`.startsWith(`${path}/`),
          )
          assert.equal(coveringItems.length, 1, filePath)
        }
      },
    )
    await fc.assert(property, { seed: 20270108, numRuns: 1500 })
  })
})
