// Runs the ShareClient contract against the desktop's local driver, and tests its containment.
import assert from 'node:assert/strict'
import { execFileSync } from 'node:child_process'
import { chmodSync, symlinkSync, writeFileSync } from 'node:fs'
import { join } from 'node:path'
import { describe, it } from 'node:test'
import { connect } from '../../packages/desktop/host/drivers/connect.js'
import { createTemporaryDirectory } from '../support/temporary-directory.js'
import { startLocalBackend } from './backends.js'
import {
  defineLargeInputTests,
  defineShareClientTests,
  listNames,
  readText,
} from './share-client-suite.js'

// File modes do not apply to root.
if (process.getuid?.() === 0) process.setuid('nobody')

/** The root has a sibling whose name starts with the root's name. */
async function openRoot(symlinkTargetsByName = {}) {
  const parent = createTemporaryDirectory({
    'root/Album/a.txt': 'inside',
    'root2/b.txt': 'outside',
  })
  const directory = join(parent, 'root')
  for (const [name, target] of Object.entries(symlinkTargetsByName)) {
    symlinkSync(target, join(directory, name))
  }
  return { directory, client: await connect({ kind: 'local', localUri: directory }) }
}

describe('local directory', () => {
  const implementation = { connect, startBackend: startLocalBackend }
  describe('contract', () => defineShareClientTests(implementation))
  describe('large inputs', () => defineLargeInputTests(implementation))

  it('rejects a root that does not exist', async () => {
    const localUri = join(createTemporaryDirectory(), 'missing')
    await assert.rejects(connect({ kind: 'local', localUri }), { code: 'not-found' })
  })

  it('rejects a root that is a file', async () => {
    const localUri = join(createTemporaryDirectory({ 'a.txt': '' }), 'a.txt')
    await assert.rejects(connect({ kind: 'local', localUri }), { code: 'not-found' })
  })

  it('accepts a root that is a symlink', async () => {
    const { directory } = await openRoot({ link: 'Album' })
    const client = await connect({ kind: 'local', localUri: join(directory, 'link') })
    assert.deepEqual(await listNames(client, '/'), ['a.txt'])
  })

  it('rejects a path that leaves the root', async () => {
    const { client } = await openRoot()
    await assert.rejects(readText(client, '/../root2/b.txt'), { code: 'not-found' })
  })

  it('rejects a path with a NUL character', async () => {
    const { client } = await openRoot()
    await assert.rejects(client.stat('/Album\0'), { code: 'not-found' })
  })

  it('follows a symlink to a target inside the root', async () => {
    const { client } = await openRoot({ link: 'Album' })
    assert.equal(await readText(client, '/link/a.txt'), 'inside')
  })

  it('gives a directory and a symlink to it the same inode', async () => {
    const { client } = await openRoot({ link: 'Album' })
    const [first, second] = await client.list('/')
    assert.ok(first.inode)
    assert.equal(second.inode, first.inode)
  })

  it('does not read through a symlink that leaves the root', async () => {
    const { client } = await openRoot({ link: '../root2' })
    await assert.rejects(readText(client, '/link/b.txt'), { code: 'not-found' })
  })

  it('omits external, dangling and circular symlinks from a listing', async () => {
    const { client } = await openRoot({ external: '../root2', dangling: 'missing', loop: 'loop' })
    assert.deepEqual(await listNames(client, '/'), ['Album'])
  })

  const linuxOnly = { skip: process.platform !== 'linux' && 'Requires a Linux file system' }

  it('reads a file with a Latin-1 name by its listed name', linuxOnly, async () => {
    const directory = createTemporaryDirectory()
    const latin1Name = Buffer.from('/café.jpg', 'latin1')
    writeFileSync(Buffer.concat([Buffer.from(directory), latin1Name]), 'photo')
    const client = await connect({ kind: 'local', localUri: directory })
    const [name] = await listNames(client, '/')
    assert.equal(await readText(client, `/${name}`), 'photo')
  })

  it('omits a FIFO from a listing', async () => {
    const { client, directory } = await openRoot()
    execFileSync('mkfifo', [join(directory, 'pipe.mp4')])
    assert.deepEqual(await listNames(client, '/'), ['Album'])
  })

  it('does not open a FIFO', async () => {
    const { client, directory } = await openRoot()
    execFileSync('mkfifo', [join(directory, 'pipe.mp4')])
    await assert.rejects(readText(client, '/pipe.mp4'), { code: 'not-found' })
  })

  it("rejects a directory without search permission with 'denied'", async (t) => {
    const { client, directory } = await openRoot()
    chmodSync(join(directory, 'Album'), 0o444)
    t.after(() => chmodSync(join(directory, 'Album'), 0o755))
    await assert.rejects(client.list('/Album'), { code: 'denied' })
  })
})
