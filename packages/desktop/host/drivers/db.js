// The library's database, over SQLite.
import { existsSync, writeFileSync } from 'node:fs'
import { DatabaseSync } from '@photostructure/sqlite'
import { PleatError } from '@pleat/core/drivers'
import { LRUCache } from 'lru-cache'
import { createDiskFullError } from './files.js'

const MAX_CACHED_STATEMENTS = 256

function translateErrors(operation) {
  try {
    return operation()
  } catch (error) {
    // The error of a failed statement has SQLite's message, but not its result code.
    throw error.message.includes('database or disk is full') ? createDiskFullError(error) : error
  }
}

function openConnection(filePath) {
  let db
  try {
    // SQLite would create a world-readable file. Its journals inherit the mode set here.
    if (!existsSync(filePath)) writeFileSync(filePath, '', { mode: 0o600 })
    db = new DatabaseSync(filePath)
    // SQLite validates the file header on the first read.
    db.exec('PRAGMA schema_version')
    return db
  } catch (cause) {
    db?.close()
    throw new PleatError('failed', `Pleat cannot open ${filePath}: ${cause.message}`, { cause })
  }
}

/**
 * @param {string} filePath
 * @returns {import('@pleat/core/drivers').Database}
 */
export function openDatabase(filePath) {
  const db = openConnection(filePath)
  const statements = new LRUCache({
    max: MAX_CACHED_STATEMENTS,
    memoMethod: (sql) => db.prepare(sql),
  })

  return {
    query: async (sql, params = []) => translateErrors(() => statements.memo(sql).all(...params)),
    exec: async (script) => translateErrors(() => db.exec(script)),
    async close() {
      statements.clear()
      if (db.isOpen) db.close()
    },
  }
}
