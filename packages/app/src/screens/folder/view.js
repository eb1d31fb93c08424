// Values derived from a View.
import { splitPath } from '@pleat/core/paths'
import { formatCount } from '../../format.js'
import { createHeadingRow } from '../../lists/rows.js'

export const isTrack = (item) => !item.isDir && item.kind === 'audio'

export const getViewItems = (view) => view.sections.flatMap((section) => section.items)

/** Returns "9 tracks" for a music list that has tracks, and otherwise "128 items". */
export function formatItemCount(items, viewMode) {
  const trackCount = viewMode === 'music' ? items.filter(isTrack).length : 0
  return trackCount > 0 ? formatCount(trackCount, 'track') : formatCount(items.length, 'item')
}

/** Returns the view's section headings and items as rows of up to `columnCount` items. */
export function createViewRows({ rootId, sections, pref: { viewMode } }, columnCount) {
  const rows = []
  for (const { path, heading, items } of sections) {
    if (heading !== null) {
      const detail = items.length > 0 ? formatItemCount(items, viewMode) : 'Empty'
      rows.push(createHeadingRow({ title: heading, detail, rootId, path }, path))
    }
    for (let index = 0; index < items.length; index += columnCount) {
      const { id, isDir } = items[index]
      const type = viewMode === 'music' && isDir ? 'list' : viewMode
      rows.push({ key: id, type, items: items.slice(index, index + columnCount), columnCount })
    }
  }
  return rows
}

const isWithin = (path, ancestorPath) =>
  ancestorPath === '/' || `${path}/`.startsWith(`${ancestorPath}/`)

/** Returns the depth of the deepest listing that fills a section or can extend a tile's label. */
function getMaxDepth(view) {
  const sectionDepths = view.sections.map((section) => splitPath(section.path).length)
  const tileDepths = getViewItems(view)
    .filter((item) => item.isDir)
    .map((item) => splitPath(`${item.parentPath}/${item.label ?? item.name}`).length + 1)
  return [...sectionDepths, ...tileDepths].reduce((max, depth) => Math.max(max, depth), 0)
}

/** Returns whether a change to the listings of `paths` can change `view`. */
export function isViewAffected(view, paths) {
  if (paths.some((path) => isWithin(view.path, path))) return true
  const descendantPaths = paths.filter((path) => isWithin(path, view.path))
  if (descendantPaths.length === 0) return false
  const maxDepth = getMaxDepth(view)
  return descendantPaths.some((path) => splitPath(path).length <= maxDepth)
}
