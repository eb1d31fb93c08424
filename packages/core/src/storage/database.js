// Wraps the database driver with call serialization, transactions and migrations.
import { createCancelledError } from '../cancellation.js'
import { PleatError } from '../drivers.js'
import { MIGRATIONS } from './migrations.js'

const PRAGMAS = `
  PRAGMA journal_mode = WAL;
  PRAGMA synchronous = NORMAL;
  PRAGMA foreign_keys = ON;
  PRAGMA secure_delete = FAST;`

/**
 * @typedef {(sql: string, params?: unknown[]) => Promise<object[]>} Query
 *
 * @typedef {object} LibraryDatabase
 * @property {Query} query
 * @property {<T>(callback: (query: Query) => Promise<T>) => Promise<T>} runTransaction
 *   `callback` must use the `query` that it receives; `db.query` waits for the transaction.
 * @property {() => Promise<void>} close
 */

/**
 * @param {import('../drivers.js').Database} driver
 * @returns {Promise<LibraryDatabase>}
 */
export async function prepareDatabase(driver, migrations = MIGRATIONS) {
  let lastOperation = Promise.resolve()
  let isClosed = false

  function enqueueOperation(operation) {
    if (isClosed) return Promise.reject(createCancelledError())
    lastOperation = lastOperation.then(operation, operation)
    return lastOperation
  }

  const query = (sql, params = []) => driver.query(sql, params.map(toSqlValue))

  await driver.exec(PRAGMAS)
  await migrateSchema(driver, migrations)

  return {
    query: (sql, params) => enqueueOperation(() => query(sql, params)),
    runTransaction: (callback) =>
      enqueueOperation(() => runInTransaction(driver, () => callback(query))),
    async close() {
      const closing = enqueueOperation(() => driver.close())
      isClosed = true
      await closing
    },
  }
}

/** Inserts `row`, replacing any row with the same key. The property names are the column names. */
export function replaceRow(query, table, row) {
  const columns = Object.keys(row)
  const placeholders = columns.map(() => '?')
  return query(
    `INSERT OR REPLACE INTO ${table} (${columns.join(', ')}) VALUES (${placeholders.join(', ')})`,
    Object.values(row),
  )
}

/** Sets the columns named in `changes` on the rows that match every column in `key`. */
export function updateRows(query, table, key, changes) {
  const listAssignments = (values) => Object.keys(values).map((column) => `${column} = ?`)
  return query(
    `UPDATE ${table} SET ${listAssignments(changes).join(', ')}
     WHERE ${listAssignments(key).join(' AND ')}`,
    [...Object.values(changes), ...Object.values(key)],
  )
}

const toSqlValue = (value) => (typeof value === 'boolean' ? Number(value) : (value ?? null))

async function runInTransaction(driver, callback) {
  await driver.exec('BEGIN IMMEDIATE')
  try {
    const result = await callback()
    await driver.exec('COMMIT')
    return result
  } catch (error) {
    // After SQLITE_FULL the transaction is already rolled back, and ROLLBACK itself fails.
    await Promise.allSettled([driver.exec('ROLLBACK')])
    throw error
  }
}

async function migrateSchema(driver, migrations) {
  const [{ user_version: storedVersion }] = await driver.query('PRAGMA user_version', [])
  if (storedVersion > migrations.length) {
    throw new PleatError('failed', 'This library was saved by a newer Pleat. Update the app.')
  }
  for (let version = storedVersion + 1; version <= migrations.length; version++) {
    const script = `${migrations[version - 1]}; PRAGMA user_version = ${version}`
    await runInTransaction(driver, () => driver.exec(script))
  }
}
