// Folder flattening: one traversal over a `listDirectory` callback, for live and cached listings.
//
// A directory is "sparse" if it has no files and 1 to `maxChildren` subdirectories.
// - Chain: the traversal descends while a directory is sparse with exactly one subdirectory.
//   The directory where it stops is the "landing" directory.
// - Fork: a sparse landing directory with several subdirectories is expanded into sections.
import { joinPath } from '../paths.js'
import { sortByName } from './sort.js'

export const MAX_FLATTEN_DEPTH = 32
export const MAX_FLATTEN_LISTINGS = 64

export const joinNames = (names) => names.join(' / ')

/**
 * @template {{ name: string, isDir: boolean }} T
 * @param {object} options
 * @param {string} options.path The directory that the user opened.
 * @param {number} options.maxChildren 0 disables flattening.
 * @param {(path: string) => Promise<T[] | null>} options.listDirectory
 *   Resolves to the visible entries, or to null if the directory cannot be listed.
 * @param {string} [options.pinnedPath] The chain does not descend below this directory.
 * @returns {Promise<{ path: string, sections: { path: string, heading: string | null,
 *   items: T[] }[] } | null>} Null if `path` itself cannot be listed.
 */
export async function flattenDirectory({ path, maxChildren, listDirectory, pinnedPath }) {
  let listingCount = 0

  /** `items` is null for a directory that cannot be listed or is beyond the limits. */
  async function loadNode(nodePath, depth, entry) {
    const isWithinLimits = depth <= MAX_FLATTEN_DEPTH && listingCount < MAX_FLATTEN_LISTINGS
    if (isWithinLimits) listingCount += 1
    const items = isWithinLimits ? await listDirectory(nodePath) : null
    return { path: nodePath, depth, entry, items, children: null }
  }

  const loadChildren = (node) =>
    Promise.all(
      sortByName(node.items).map((entry) =>
        loadNode(joinPath(node.path, entry.name), node.depth + 1, entry),
      ),
    )

  const isSparse = ({ items }) =>
    items?.length > 0 && items.length <= maxChildren && items.every((item) => item.isDir)

  let landing = await loadNode(path, 0, null)
  if (!landing.items) return null

  while (isSparse(landing) && landing.items.length === 1 && landing.path !== pinnedPath) {
    const [child] = await loadChildren(landing)
    if (!child.items) break
    landing = child
  }

  if (!isSparse(landing) || landing.items.length === 1) {
    const section = { path: landing.path, heading: null, items: landing.items }
    return { path: landing.path, sections: [section] }
  }

  // Breadth first, so that the listing limit is spent on the shallowest directories.
  let sparseNodes = [landing]
  while (sparseNodes.length > 0) {
    const childLists = await Promise.all(sparseNodes.map(loadChildren))
    for (const [index, node] of sparseNodes.entries()) node.children = childLists[index]
    sparseNodes = childLists.flat().filter(isSparse)
  }
  return { path: landing.path, sections: createForkSections(landing) }
}

function createForkSections(landing) {
  const sections = []
  const unlistedTiles = []

  function visitNode(node, parentNames) {
    const names = [...parentNames, node.entry.name]
    if (node.children) {
      for (const child of node.children) visitNode(child, names)
    } else if (node.items) {
      sections.push({ path: node.path, heading: joinNames(names), items: node.items })
    } else {
      unlistedTiles.push(names.length > 1 ? { ...node.entry, label: joinNames(names) } : node.entry)
    }
  }

  for (const child of landing.children) visitNode(child, [])
  if (unlistedTiles.length === 0) return sections
  return [{ path: landing.path, heading: null, items: unlistedTiles }, ...sections]
}
