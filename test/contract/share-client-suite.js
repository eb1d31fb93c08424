// The ShareClient contract. Each exported function defines tests in the caller's `describe` block.
import assert from 'node:assert/strict'
import fs from 'node:fs/promises'
import { join, posix } from 'node:path'
import { after, before, it } from 'node:test'
import {
  ALBUM_PATHS,
  DENIED_DIRECTORY,
  DENIED_FILE,
  SPECIAL_PATHS,
  VIDEO_BYTES,
  VIDEO_MODIFIED_AT,
  VIDEO_PATH,
} from './backends.js'

/**
 * @typedef {object} Implementation
 * @property {import('@pleat/core/drivers').Drivers['connect']} connect
 * @property {() => import('./backends.js').Backend | Promise<object>} startBackend
 */

export const listNames = async (client, path) =>
  (await client.list(path)).map(({ name }) => name).sort()

export const readText = async (client, path, offset = 0, length = 1024) =>
  Buffer.from(await client.readRange(path, offset, length)).toString()

export async function assertVideoRange(client, offset, length) {
  const actual = await client.readRange(VIDEO_PATH, offset, length)
  const expected = VIDEO_BYTES.subarray(offset, offset + length)
  assert.ok(expected.equals(actual), `Wrong bytes at offset ${offset}, length ${length}`)
}

/** Returns an object whose `backend` and `client` are set while the suite's tests run. */
function useClient({ connect, startBackend }) {
  const context = {}
  before(async () => {
    context.backend = await startBackend()
    context.client = await connect(context.backend.target)
  })
  after(async () => {
    await context.client?.close()
    await context.backend?.stop()
  })
  return context
}

/** @param {Implementation} implementation */
export function defineShareClientTests(implementation) {
  const context = useClient(implementation)
  defineMetadataTests(context)
  defineReadTests(context)
  defineNameTests(context)
  defineErrorTests(context)
  defineChangeTests(context)
  defineCloseTests(() => implementation.connect(context.backend.target))
}

function defineMetadataTests(context) {
  const expectedVideoEntry = {
    name: 'video.mkv',
    isDir: false,
    size: VIDEO_BYTES.length,
    modifiedAt: VIDEO_MODIFIED_AT,
    hidden: false,
  }
  const omitInode = ({ inode, ...entry }) => entry

  it('lists the root without dot entries', async () => {
    const expected = [
      'Albums',
      'Empty',
      'Films',
      'Names',
      'Reserved',
      'Restricted',
      'Scratch',
      'empty.txt',
      'notes.txt',
    ]
    assert.deepEqual(await listNames(context.client, '/'), expected)
  })

  it('lists an empty directory', async () => {
    assert.deepEqual(await context.client.list('/Empty'), [])
  })

  it('lists a file with its size and modification time', async () => {
    assert.deepEqual((await context.client.list('/Films')).map(omitInode), [expectedVideoEntry])
  })

  it('lists a directory with size 0', async () => {
    const { isDir, size } = (await context.client.list('/')).find(({ name }) => name === 'Films')
    assert.deepEqual({ isDir, size }, { isDir: true, size: 0 })
  })

  it('returns the listed entry from stat', async () => {
    assert.deepEqual(omitInode(await context.client.stat(VIDEO_PATH)), expectedVideoEntry)
  })

  it('stats the root as a directory', async () => {
    assert.equal((await context.client.stat('/')).isDir, true)
  })

  it('matches concurrent listings to their directories', async () => {
    const { client } = context
    const actual = await Promise.all(ALBUM_PATHS.map((path) => listNames(client, path)))
    const expected = ALBUM_PATHS.map((path) => [posix.basename(path)])
    assert.deepEqual(actual, expected)
  })
}

function defineReadTests(context) {
  it('reads an unaligned range', () => assertVideoRange(context.client, 70_001, 12_345))

  it('reads a whole file with concurrent reads of maxReadBytes', async () => {
    const { maxReadBytes } = context.client.ioLimits
    const readCount = Math.ceil(VIDEO_BYTES.length / maxReadBytes)
    const offsets = Array.from({ length: readCount }, (_, index) => index * maxReadBytes)
    await Promise.all(
      offsets.map((offset) => assertVideoRange(context.client, offset, maxReadBytes)),
    )
  })

  it('truncates a range that crosses EOF', () =>
    assertVideoRange(context.client, VIDEO_BYTES.length - 10, 4096))

  it('returns no bytes at EOF', () => assertVideoRange(context.client, VIDEO_BYTES.length, 10))

  it('returns no bytes past EOF', () => assertVideoRange(context.client, 2 ** 33, 10))

  it('reads an empty file', async () => {
    assert.equal(await readText(context.client, '/empty.txt'), '')
  })
}

function defineNameTests(context) {
  it('lists special characters and both Unicode normalization forms unchanged', async () => {
    for (const path of SPECIAL_PATHS) {
      const names = await listNames(context.client, posix.dirname(path))
      assert.ok(names.includes(posix.basename(path)), `${path} is not among ${names}`)
    }
  })

  it('reads the right file for each special name', async () => {
    const actual = await Promise.all(SPECIAL_PATHS.map((path) => readText(context.client, path)))
    assert.deepEqual(actual, SPECIAL_PATHS)
  })

  // Samba lists such a file under a substitute name.
  it('reads a file with characters that Windows reserves by its listed name', async () => {
    const [name] = await listNames(context.client, '/Reserved')
    assert.equal(await readText(context.client, `/Reserved/${name}`), 'markup')
  })
}

function defineErrorTests(context) {
  const errorCases = [
    ['list of a missing directory', 'not-found', (client) => client.list('/Missing')],
    ['list below a missing directory', 'not-found', (client) => client.list('/Missing/Child')],
    ['list of a file', 'not-found', (client) => client.list('/notes.txt')],
    ['stat of a missing file', 'not-found', (client) => client.stat('/missing.txt')],
    ['readRange of a missing file', 'not-found', (client) => readText(client, '/missing.txt')],
    ['readRange of a directory', 'not-found', (client) => readText(client, '/Films')],
    ['list without permission', 'denied', (client) => client.list(DENIED_DIRECTORY)],
    ['readRange without permission', 'denied', (client) => readText(client, DENIED_FILE)],
  ]
  for (const [description, code, callClient] of errorCases) {
    it(`rejects ${description} with '${code}'`, () =>
      assert.rejects(callClient(context.client), { name: 'PleatError', code }))
  }

  it('lists the parent after a denied directory', async () => {
    await assert.rejects(context.client.list(DENIED_DIRECTORY))
    assert.deepEqual(await listNames(context.client, '/Restricted'), ['Private', 'private.txt'])
  })
}

function defineChangeTests(context) {
  async function createAndRead(path) {
    context.backend.writeFile(path, 'old')
    assert.equal(await readText(context.client, path), 'old')
  }

  it('reads the new file after stat reports a replacement', async () => {
    await createAndRead('/Scratch/stat.txt')
    context.backend.writeFile('/Scratch/stat.txt', 'replaced')
    await context.client.stat('/Scratch/stat.txt')
    assert.equal(await readText(context.client, '/Scratch/stat.txt'), 'replaced')
  })

  it('reads the new file after list reports a replacement', async () => {
    await createAndRead('/Scratch/list.txt')
    context.backend.writeFile('/Scratch/list.txt', 'replaced')
    await context.client.list('/Scratch')
    assert.equal(await readText(context.client, '/Scratch/list.txt'), 'replaced')
  })

  it('rejects stat of a file that was removed after a read', async () => {
    await createAndRead('/Scratch/removed.txt')
    context.backend.removeFile('/Scratch/removed.txt')
    await assert.rejects(context.client.stat('/Scratch/removed.txt'), { code: 'not-found' })
  })
}

function defineCloseTests(connectClient) {
  it("rejects calls after close with 'unreachable'", async () => {
    const client = await connectClient()
    await client.close()
    await assert.rejects(client.list('/'), { code: 'unreachable' })
  })

  it('allows a second close', async () => {
    const client = await connectClient()
    await client.close()
    await assert.doesNotReject(client.close())
  })
}

/** @param {Implementation} implementation Its backend must have a `directory`. */
export function defineLargeInputTests(implementation) {
  const context = useClient(implementation)

  it('lists each of 20,000 files once', async () => {
    const expected = Array.from({ length: 20_000 }, (_, index) => `IMG_${index}.jpg`).sort()
    for (const name of expected) context.backend.writeFile(`/Scratch/${name}`, '')
    assert.deepEqual(await listNames(context.client, '/Scratch'), expected)
  })

  const SPARSE_FILE_BYTES = 5 * 2 ** 30

  async function writeSparseFile(path, markerOffset) {
    const handle = await fs.open(join(context.backend.directory, path), 'w')
    await handle.truncate(SPARSE_FILE_BYTES)
    await handle.write('marker', markerOffset)
    await handle.close()
  }

  it('lists the exact size of a 5 GiB file', async () => {
    await writeSparseFile('/Empty/sparse.mkv', 0)
    const [{ size }] = await context.client.list('/Empty')
    assert.equal(size, SPARSE_FILE_BYTES)
  })

  it('stats the exact size of a 5 GiB file', async () => {
    await writeSparseFile('/sparse.mkv', 0)
    assert.equal((await context.client.stat('/sparse.mkv')).size, SPARSE_FILE_BYTES)
  })

  for (const exponent of [31, 32]) {
    it(`reads at an offset above 2^${exponent}`, async () => {
      const path = `/sparse-${exponent}.mkv`
      const offset = 2 ** exponent + 7
      await writeSparseFile(path, offset)
      assert.equal(await readText(context.client, path, offset - 1, 8), '\0marker\0')
    })
  }
}
