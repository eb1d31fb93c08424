// The library's database, over SQLite.
import { existsSync, writeFileSync } from 'node:fs'
import { DatabaseSync } from '@photostructure/sqlite'
import { LRUCache } from 'lru-cache'
import { diskFull } from './files.js'

const CACHED_STATEMENTS = 256

function translating(work) {
  try {
    return work()
  } catch (error) {
    // A failed statement carries SQLite's text, but not its result code.
    throw error.message.includes('database or disk is full') ? diskFull(error) : error
  }
}

/**
 * @param {string} file
 * @returns {import('@pleat/core/drivers').Database}
 */
export function openDatabase(file) {
  // SQLite would create the file readable by everyone. Its journals take the file's mode.
  if (!existsSync(file)) writeFileSync(file, '', { mode: 0o600 })
  const db = new DatabaseSync(file)
  const statements = new LRUCache({ max: CACHED_STATEMENTS, memoMethod: (sql) => db.prepare(sql) })

  return {
    query: async (sql, params = []) => translating(() => statements.memo(sql).all(...params)),
    exec: async (script) => translating(() => db.exec(script)),
    async close() {
      statements.clear()
      if (db.isOpen) db.close()
    },
  }
}
