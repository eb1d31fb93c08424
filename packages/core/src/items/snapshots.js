// A snapshot is a copy of an item that has user data. It outlives the item's listing and root.

const USER_DATA_TABLES = ['favorites', 'ratings', 'history', 'resume_positions', 'pdf_layouts']

/**
 * Runs `write` in a transaction that also saves the snapshot that its rows reference.
 * Writes nothing if `item` was deleted with its root after the caller loaded it.
 *
 * @param {import('../storage/database.js').LibraryDatabase} db
 * @param {import('../records.js').Item} item
 * @param {(query: import('../storage/database.js').Query) => Promise<unknown>} write
 */
export function writeUserData(db, item, write) {
  return db.runTransaction(async (query) => {
    const existingRows = await query(
      'SELECT id FROM roots WHERE id = ? UNION ALL SELECT id FROM item_snapshots WHERE id = ?',
      [item.rootId, item.id],
    )
    if (existingRows.length === 0) return
    await query(
      `INSERT INTO item_snapshots (id, rootId, parentPath, name, isDir, size, modifiedAt)
       VALUES (?, ?, ?, ?, ?, ?, ?)
       ON CONFLICT (id) DO UPDATE SET size = excluded.size, modifiedAt = excluded.modifiedAt`,
      [item.id, item.rootId, item.parentPath, item.name, item.isDir, item.size, item.modifiedAt],
    )
    await write(query)
  })
}

export function deleteUnusedSnapshots(query) {
  const conditions = [...USER_DATA_TABLES, 'downloads'].map(
    (table) => `id NOT IN (SELECT itemId FROM ${table})`,
  )
  return query(`DELETE FROM item_snapshots WHERE ${conditions.join(' AND ')}`)
}

/** Deletes all user data of a root, except its downloads. */
export async function deleteUserData(query, rootId) {
  for (const table of USER_DATA_TABLES) {
    await query(
      `DELETE FROM ${table} WHERE itemId IN (SELECT id FROM item_snapshots WHERE rootId = ?)`,
      [rootId],
    )
  }
  await deleteUnusedSnapshots(query)
}
