// Builds a View from listings: flattens, annotates, labels and sorts.
import { getDirectoryId } from '../items/item-id.js'
import { flattenDirectory } from './flatten.js'
import { loadFolderPref } from './folder-prefs.js'
import { buildBreadcrumb, labelDirectoryTiles } from './merged-names.js'
import { sortItems } from './sort.js'

export function createViewBuilder({ db, settings, itemStore, annotations, listingStore }) {
  function createVisibleItems(rootId, { path, listedAt, entries }, showHidden) {
    const directoryId = getDirectoryId(rootId, path)
    return entries
      .filter((entry) => showHidden || !entry.isHidden)
      .map(({ nameHash, name, isDir, size, modifiedAt }) =>
        itemStore.createItem({
          id: directoryId + nameHash,
          rootId,
          parentPath: path,
          name,
          isDir,
          size,
          modifiedAt,
          indexedAt: listedAt,
        }),
      )
  }

  /**
   * @param {{ root: object, path: string, exact?: boolean, pinnedPath?: string }} request
   * @param {(path: string) => Promise<import('./listing.js').Listing | null>} getListing
   *   A listing that it resolves to must already be in the listing store.
   * @returns {Promise<import('../records.js').View | null>}
   */
  return async function buildView({ root, path, exact, pinnedPath }, getListing) {
    const { flattenMaxChildren, showHidden } = settings.getSettings()
    const listedAtByPath = new Map()

    const flattened = await flattenDirectory({
      path,
      pinnedPath,
      maxChildren: exact ? 0 : flattenMaxChildren,
      async listDirectory(directoryPath) {
        const listing = await getListing(directoryPath)
        if (!listing) return null
        listedAtByPath.set(directoryPath, listing.listedAt)
        return createVisibleItems(root.id, listing, showHidden)
      },
    })
    if (!flattened) return null

    const items = flattened.sections.flatMap((section) => section.items)
    const listedPaths = [...listedAtByPath.keys()]
    const directoryIds = listedPaths.map((listedPath) => getDirectoryId(root.id, listedPath))
    await annotations.annotateItems(items, directoryIds)

    const mergeOptions = {
      isMergeEnabled: flattenMaxChildren > 0,
      loadSummaries: (paths) => listingStore.loadSummaries(root.id, paths, { showHidden }),
    }
    const directoryTiles = items.filter((item) => item.isDir)
    await labelDirectoryTiles(directoryTiles, mergeOptions)

    const pref = await loadFolderPref(db.query, root.id, flattened.path)
    return {
      rootId: root.id,
      path: flattened.path,
      crumbs: await buildBreadcrumb(root.displayName, flattened.path, mergeOptions),
      sections: flattened.sections.map((section) => ({
        ...section,
        items: sortItems(section.items, pref),
      })),
      pref,
      status: root.status,
      listedAt: listedAtByPath.get(flattened.path),
    }
  }
}
