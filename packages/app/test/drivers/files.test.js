// The `files` driver, on expo-file-system's own in-memory mock.
import { File, Paths } from 'expo-file-system'
import { createFiles } from '../../native/files.js'

const files = createFiles(`${Paths.document.uri}library`)

afterEach(() => jest.restoreAllMocks())

test('appends to a file, creating it first', async () => {
  await files.appendFile('downloads/appended', Uint8Array.of(1, 2))
  await files.appendFile('downloads/appended', Uint8Array.of(3, 4))
  expect([...(await files.readRange('downloads/appended', 1, 10))]).toEqual([2, 3, 4])
})

test('truncates a file that it overwrites', async () => {
  await files.writeFile('thumbnails/overwritten', Uint8Array.of(1, 2, 3))
  await files.writeFile('thumbnails/overwritten', Uint8Array.of(4))
  expect(await files.getFileSize('thumbnails/overwritten')).toBe(1)
})

test('reports no size for a removed file', async () => {
  await files.writeFile('downloads/removed', Uint8Array.of(1))
  await files.removeFile('downloads/removed')
  expect(await files.getFileSize('downloads/removed')).toBeNull()
})

test('removes a missing file without an error', async () => {
  await expect(files.removeFile('downloads/missing')).resolves.toBeUndefined()
})

test("rejects a read of a missing file with 'not-found'", async () => {
  await expect(files.readRange('downloads/missing', 0, 1)).rejects.toMatchObject({
    code: 'not-found',
  })
})

test.each([
  ['thumbnails/a', '/mock/cache/thumbnails/a'],
  ['downloads/a', '/mock/document/library/downloads/a'],
])('stores %s at %s', (name, expected) => {
  expect(files.resolvePath(name)).toBe(expected)
})

test.each([
  'write failed: ENOSPC (No space left on device)',
  'The file couldn’t be saved because there isn’t enough space.',
])('translates "%s" to \'disk-full\'', async (message) => {
  jest.spyOn(File.prototype, 'open').mockImplementation(() => {
    throw new Error(message)
  })
  await expect(files.appendFile('downloads/full', Uint8Array.of(1))).rejects.toMatchObject({
    code: 'disk-full',
  })
})
