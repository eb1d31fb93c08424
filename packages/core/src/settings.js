// The user's settings. They are cached in memory because most operations read them.
import { z } from 'zod'
import { applyPatch, parseInput } from './validation.js'

export const MAX_FLATTEN_CHILDREN = 5

const FLATTEN_MESSAGE = `Flattening takes a whole number from 0 to ${MAX_FLATTEN_CHILDREN}.`
const CACHE_MESSAGE = 'The thumbnail cache size must be a number above 0.'

const patchSchema = z
  .strictObject({
    centerButtons: z.boolean(),
    flattenMaxChildren: z.int(FLATTEN_MESSAGE).min(0).max(MAX_FLATTEN_CHILDREN),
    thumbCacheMaxMB: z.number(CACHE_MESSAGE).positive(),
    showHidden: z.boolean(),
  })
  .partial()

export async function loadSettings({ db, events, isHandheld }) {
  const [row] = await db.query('SELECT json FROM settings')
  /** @type {import('./records.js').Settings} */
  let settings = {
    centerButtons: isHandheld,
    flattenMaxChildren: 1,
    thumbCacheMaxMB: 500,
    showHidden: false,
    ...(row && JSON.parse(row.json)),
  }
  if (!row) await db.query('INSERT INTO settings VALUES (1, ?)', [JSON.stringify(settings)])

  return {
    getSettings: () => settings,
    async updateSettings(patch) {
      const changes = parseInput(patchSchema, patch)
      await db.query('UPDATE settings SET json = json_patch(json, ?)', [JSON.stringify(changes)])
      settings = applyPatch(settings, changes)
      events.emit({ type: 'settings' })
      return settings
    },
  }
}
