// The history of opened files, and their resume positions. Positions are stored separately, so that
// they outlive the history limit.
import { z } from 'zod'
import { deleteUnusedSnapshots, writeUserData } from './items/snapshots.js'
import { replaceRow } from './storage/database.js'
import { parseInput } from './validation.js'

export const MAX_HISTORY_ENTRIES = 200
const MAX_RESUMABLE_ITEMS = 12
const MIN_RESUME_POSITION_MS = 1000

const progressSchema = z.object({
  positionMs: z.number().nonnegative().nullish(),
  durationMs: z.number().nonnegative().nullish(),
  page: z.int().positive().nullish(),
  pageCount: z.int().positive().nullish(),
})

/** Returns null at the very start, and within the last 3% (1 to 30 s), which counts as finished. */
function getResumePositionMs({ positionMs, durationMs }) {
  if (!(positionMs >= MIN_RESUME_POSITION_MS)) return null
  if (!durationMs) return Math.round(positionMs)
  const endMarginMs = Math.min(Math.max(durationMs * 0.03, 1000), 30_000)
  return durationMs - positionMs > endMarginMs ? Math.round(positionMs) : null
}

export function createHistory({ db, events, itemStore, annotations, durations }) {
  async function selectHistoryItems(sql) {
    const rows = await annotations.attachItems(await db.query(sql))
    return rows.map(({ item, itemId, ...columns }) => ({ ...item, ...columns }))
  }

  /** Moves `item` to the top of the history. */
  async function recordOpening(item) {
    await writeUserData(db, item, async (query) => {
      await replaceRow(query, 'history', { itemId: item.id, openedAt: Date.now() })
      await query(
        `DELETE FROM history WHERE sequence <= (
           SELECT sequence FROM history ORDER BY sequence DESC LIMIT 1 OFFSET ${MAX_HISTORY_ENTRIES}
         )`,
      )
    })
    events.emit({ type: 'history' })
  }

  /** @returns {Promise<import('./records.js').Progress>} */
  async function loadProgress(itemId) {
    const [row] = await db.query(
      'SELECT positionMs, page, pageCount FROM resume_positions WHERE itemId = ?',
      [itemId],
    )
    return { positionMs: null, page: null, pageCount: null, ...row }
  }

  async function saveProgress(itemId, input) {
    const progress = parseInput(progressSchema, input)
    // A player can still report progress after its item's root was removed.
    const [item] = await itemStore.findItems([itemId])
    if (!item) return

    const { page, pageCount } = progress
    const positionMs = getResumePositionMs(progress)
    const row = { itemId, positionMs, page, pageCount, savedAt: Date.now() }
    await writeUserData(db, item, (query) =>
      positionMs || page
        ? replaceRow(query, 'resume_positions', row)
        : query('DELETE FROM resume_positions WHERE itemId = ?', [itemId]),
    )
    await durations.saveDuration(item, progress.durationMs)
    events.emit({ type: 'history' })
  }

  const listHistory = () =>
    selectHistoryItems(
      `SELECT itemId, openedAt, positionMs, page, pageCount
       FROM history LEFT JOIN resume_positions USING (itemId) ORDER BY sequence DESC`,
    )

  async function listResumable() {
    const items = await selectHistoryItems(
      `SELECT itemId, savedAt AS openedAt, positionMs, page, pageCount FROM resume_positions
       WHERE positionMs OR page BETWEEN 2 AND pageCount - 1
       ORDER BY rowid DESC LIMIT ${MAX_RESUMABLE_ITEMS}`,
    )
    return items.filter((item) => !item.isMissing || item.downloadState === 'done')
  }

  async function clearHistory() {
    await db.runTransaction(async (query) => {
      await query('DELETE FROM history')
      await query('DELETE FROM resume_positions')
      await deleteUnusedSnapshots(query)
    })
    events.emit({ type: 'history' })
  }

  return { recordOpening, loadProgress, saveProgress, listHistory, listResumable, clearHistory }
}
