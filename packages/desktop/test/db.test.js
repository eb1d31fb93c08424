// The Database driver, on real SQLite files.
import assert from 'node:assert/strict'
import { statSync } from 'node:fs'
import path from 'node:path'
import { test } from 'node:test'
import { createTemporaryDirectory } from '../../../test/support/temporary-directory.js'
import { openDatabase } from '../host/drivers/db.js'

async function createDatabase(context) {
  const filePath = path.join(createTemporaryDirectory(), 'test.db')
  const db = openDatabase(filePath)
  context.after(db.close)
  await db.exec('CREATE TABLE files (name TEXT, size INTEGER)')
  return { db, filePath }
}

test('db: text, null and integers above 2^32 round-trip', async (context) => {
  const { db } = await createDatabase(context)
  await db.query('INSERT INTO files VALUES (?, ?), (?, ?)', ["海's 🌊", 2 ** 40, null, 0])
  const actual = await db.query('SELECT * FROM files', [])
  const expected = [
    { name: "海's 🌊", size: 2 ** 40 },
    { name: null, size: 0 },
  ]
  assert.deepEqual(structuredClone(actual), expected)
})

test('db: a cached statement is reusable after it fails', async (context) => {
  const { db } = await createDatabase(context)
  const sql = 'SELECT json(?) AS value'
  await assert.rejects(db.query(sql, ['{']), /malformed JSON/)
  const [row] = await db.query(sql, ['[1]'])
  assert.equal(row.value, '[1]')
})

test('db: a full database rejects with disk-full', async (context) => {
  const { db } = await createDatabase(context)
  await db.exec('PRAGMA max_page_count = 2')
  const insertion = db.query('INSERT INTO files (name) VALUES (?)', ['x'.repeat(100_000)])
  await assert.rejects(insertion, { code: 'disk-full' })
})

test('db: only the owner can read the file', async (context) => {
  const { filePath } = await createDatabase(context)
  assert.equal(statSync(filePath).mode & 0o777, 0o600)
})
