// Merges chains of directories in the breadcrumb and in tile labels, from cached listings only.
import { joinPath, splitPath } from '../paths.js'
import { joinNames, MAX_FLATTEN_DEPTH } from './flatten.js'

/**
 * @typedef {object} MergeOptions
 * @property {boolean} isMergeEnabled
 * @property {(paths: string[]) => Promise<Map<string, object>>} loadSummaries See listing-store.js.
 */

/**
 * A directory shares a segment with its parent if it is the parent's only entry.
 *
 * @param {MergeOptions} options
 * @returns {Promise<{ name: string, path: string }[][]>}
 */
export async function buildBreadcrumb(rootName, landingPath, { isMergeEnabled, loadSummaries }) {
  const crumbs = [{ name: rootName, path: '/' }]
  for (const name of splitPath(landingPath)) {
    crumbs.push({ name, path: joinPath(crumbs.at(-1).path, name) })
  }

  const summaries = await loadSummaries(crumbs.map((crumb) => crumb.path))
  const segments = []
  for (const [index, crumb] of crumbs.entries()) {
    const parentSummary = summaries.get(crumbs[index - 1]?.path)
    const isOnlyEntry = parentSummary?.onlySubdirectory === crumb.name
    if (isMergeEnabled && isOnlyEntry) segments.at(-1).push(crumb)
    else segments.push([crumb])
  }
  return segments
}

/**
 * Sets `label` and `childCount` on directory items, with one query per level of depth.
 *
 * @param {import('../records.js').Item[]} tiles
 * @param {MergeOptions} options
 */
export async function labelDirectoryTiles(tiles, { isMergeEnabled, loadSummaries }) {
  let chains = tiles.map((tile) => ({ tile, path: tile.path, names: [tile.label ?? tile.name] }))

  for (let depth = 0; depth <= MAX_FLATTEN_DEPTH && chains.length > 0; depth++) {
    const summaries = await loadSummaries(chains.map((chain) => chain.path))
    const longerChains = []
    for (const { tile, path, names } of chains) {
      if (!summaries.has(path)) continue
      const { entryCount, onlySubdirectory: childName } = summaries.get(path)
      tile.childCount = entryCount
      if (names.length > 1) tile.label = joinNames(names)
      if (isMergeEnabled && childName) {
        longerChains.push({ tile, path: joinPath(path, childName), names: [...names, childName] })
      }
    }
    chains = longerChains
  }
}
