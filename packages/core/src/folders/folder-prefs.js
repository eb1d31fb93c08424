// The view mode and sort order saved for each directory.
import { z } from 'zod'
import { parsePath } from '../paths.js'
import { replaceRow } from '../storage/database.js'
import { applyPatch, parseInput } from '../validation.js'

const DEFAULT_PREF = { viewMode: 'grid', sortKey: 'name', sortDir: 'asc' }

const patchSchema = z
  .object({
    viewMode: z.enum(['grid', 'list', 'music']),
    sortKey: z.enum(['name', 'date', 'size', 'track', 'title', 'artist']),
    sortDir: z.enum(['asc', 'desc']),
  })
  .partial()

/** @returns {Promise<import('../records.js').FolderPref>} */
export async function loadFolderPref(query, rootId, path) {
  const [row] = await query(
    'SELECT viewMode, sortKey, sortDir FROM folder_prefs WHERE rootId = ? AND path = ?',
    [rootId, path],
  )
  return { ...DEFAULT_PREF, ...row }
}

export function createFolderPrefs({ db, rootRegistry }) {
  async function setFolderPref(input) {
    const rootId = rootRegistry.getRoot(input.rootId).id
    const path = parsePath(input.path)
    const patch = parseInput(patchSchema, input)

    return db.runTransaction(async (query) => {
      const current = await loadFolderPref(query, rootId, path)
      const hasDefaultOrder = current.sortKey === 'name' && current.sortDir === 'asc'
      const isSwitchingToMusic = patch.viewMode === 'music' && current.viewMode !== 'music'
      if (isSwitchingToMusic && hasDefaultOrder) current.sortKey = 'track'

      const pref = applyPatch(current, patch)
      await replaceRow(query, 'folder_prefs', { rootId, path, ...pref })
      return pref
    })
  }

  return { setFolderPref }
}
