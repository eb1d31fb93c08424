// Stores the durations that players and the frame extractor measure.

export function createDurations({ db, events }) {
  async function saveDuration(item, measuredMs) {
    if (!(measuredMs > 0)) return
    const durationMs = Math.round(measuredMs)
    const changedRows = await db.query(
      `INSERT INTO durations (itemId, rootId, sourceModifiedAt, durationMs) VALUES (?, ?, ?, ?)
       ON CONFLICT (itemId) DO UPDATE
       SET sourceModifiedAt = excluded.sourceModifiedAt, durationMs = excluded.durationMs
       WHERE sourceModifiedAt != excluded.sourceModifiedAt OR durationMs != excluded.durationMs
       RETURNING itemId`,
      [item.id, item.rootId, item.modifiedAt, durationMs],
    )
    if (changedRows.length > 0) {
      events.emit({ type: 'item', itemId: item.id, patch: { durationMs } })
    }
  }

  return { saveDuration }
}
