// The Files driver, on a real directory.
import assert from 'node:assert/strict'
import { existsSync, readFileSync, symlinkSync } from 'node:fs'
import { test } from 'node:test'
import { createTemporaryDirectory } from '../../../test/support/temporary-directory.js'
import { createFiles } from '../host/drivers/files.js'

const createTestFiles = (tree) => createFiles(createTemporaryDirectory(tree))

test('files: appendFile creates the file and its directory, then extends it', async () => {
  const files = createTestFiles()
  await files.appendFile('downloads/a', Buffer.from('abc'))
  await files.appendFile('downloads/a', Buffer.from('def'))
  assert.equal(readFileSync(files.resolvePath('downloads/a'), 'utf8'), 'abcdef')
})

test('files: writeFile truncates an existing file', async () => {
  const files = createTestFiles({ 'thumbnails/a': 'abcdef' })
  await files.writeFile('thumbnails/a', Buffer.from('xy'))
  assert.equal(await files.getFileSize('thumbnails/a'), 2)
})

test('files: readRange stops at EOF', async () => {
  const files = createTestFiles({ 'downloads/a': 'abcdef' })
  assert.deepEqual(await files.readRange('downloads/a', 4, 100), Buffer.from('ef'))
})

test('files: readRange rejects with not-found for a missing file', async () => {
  await assert.rejects(createTestFiles().readRange('downloads/a', 0, 1), { code: 'not-found' })
})

test('files: removeFile is idempotent', async () => {
  const files = createTestFiles({ 'downloads/a': 'abc' })
  await files.removeFile('downloads/a')
  await files.removeFile('downloads/a')
  assert.equal(await files.getFileSize('downloads/a'), null)
})

const skip = !existsSync('/dev/full') && 'Requires /dev/full'
test('files: ENOSPC rejects with disk-full', { skip }, async () => {
  const files = createTestFiles({ downloads: null })
  symlinkSync('/dev/full', files.resolvePath('downloads/a'))
  await assert.rejects(files.appendFile('downloads/a', Buffer.from('abc')), { code: 'disk-full' })
})
