// The requests, handles and connections that the client uses for its calls.
import assert from 'node:assert/strict'
import { describe, it } from 'node:test'
import { ALBUM_PATHS } from '../../../test/contract/backends.js'
import { assertVideoRange, listNames, readText } from '../../../test/contract/share-client-suite.js'
import { requirePrograms } from '../../../test/support/programs.js'
import { COMMAND, HEADER_BYTES } from '../src/connection/header.js'
import { connectProxiedClient } from './fixtures.js'
import { getCommand } from './frame-proxy.js'

const CREATE_ACCESS_OFFSET = HEADER_BYTES + 24
const READ_DATA_AND_ATTRIBUTES = 0x81
const READ_ATTRIBUTES = 0x80

const filterRequests = (proxy, command) =>
  proxy.requestFrames.filter((frame) => getCommand(frame) === command)

/** The first command of each request frame that a call waits for. */
const getAwaitedCommands = (proxy) =>
  proxy.requestFrames.map(getCommand).filter((command) => command !== COMMAND.CLOSE)

async function countOpenHandles(client, proxy) {
  // This CREATE opens nothing, and its response shows that the proxy has seen all earlier requests.
  await assert.rejects(client.stat('/missing'))
  return (
    filterRequests(proxy, COMMAND.CREATE).length - 1 - filterRequests(proxy, COMMAND.CLOSE).length
  )
}

async function listConcurrentlyUntil(client, isDone) {
  for (let roundCount = 0; !isDone(roundCount); roundCount += 1) {
    await Promise.all(ALBUM_PATHS.map((path) => client.list(path)))
  }
}

describe('requests', requirePrograms('smbd'), () => {
  it('lists a small directory in one round trip', async (t) => {
    const { client, proxy } = await connectProxiedClient(t)
    await client.list('/')
    assert.deepEqual(getAwaitedCommands(proxy), [COMMAND.CREATE])
  })

  it('opens and reads a file in one round trip', async (t) => {
    const { client, proxy } = await connectProxiedClient(t)
    await assertVideoRange(client, 0, client.ioLimits.maxReadBytes)
    assert.deepEqual(getAwaitedCommands(proxy), [COMMAND.CREATE])
  })

  it('detects EOF without an additional round trip', async (t) => {
    const { client, proxy } = await connectProxiedClient(t)
    await readText(client, '/notes.txt')
    assert.deepEqual(getAwaitedCommands(proxy), [COMMAND.CREATE])
  })

  it('reuses the handle for the next read', async (t) => {
    const { client, proxy } = await connectProxiedClient(t)
    await assertVideoRange(client, 0, 10)
    await assertVideoRange(client, 1_000_000, 10)
    assert.deepEqual(getAwaitedCommands(proxy), [COMMAND.CREATE, COMMAND.READ])
  })

  it('requests read access only', async (t) => {
    const { client, proxy } = await connectProxiedClient(t)
    await client.list('/')
    await readText(client, '/notes.txt')
    await client.stat('/notes.txt')
    const actual = filterRequests(proxy, COMMAND.CREATE).map((frame) =>
      frame.readUInt32LE(CREATE_ACCESS_OFFSET),
    )
    assert.deepEqual(actual, [READ_DATA_AND_ATTRIBUTES, READ_DATA_AND_ATTRIBUTES, READ_ATTRIBUTES])
  })

  it('keeps 16 handles open after concurrent reads of 100 files', async (t) => {
    const { backend, client, proxy } = await connectProxiedClient(t)
    const paths = Array.from({ length: 100 }, (_, index) => `/Scratch/${index}`)
    for (const path of paths) backend.writeFile(path, path)
    await Promise.all(paths.flatMap((path) => [readText(client, path), readText(client, path)]))
    assert.equal(await countOpenHandles(client, proxy), 16)
  })

  it('closes the handles of list and stat', async (t) => {
    const { client, proxy } = await connectProxiedClient(t)
    await Promise.all([client.list('/'), client.stat('/notes.txt')])
    assert.equal(await countOpenHandles(client, proxy), 0)
  })
})

describe('listing pool', { ...requirePrograms('smbd'), timeout: 60_000 }, () => {
  it('uses one connection for a few concurrent listings', async (t) => {
    const { client, proxy } = await connectProxiedClient(t)
    await Promise.all(ALBUM_PATHS.slice(0, 8).map((path) => client.list(path)))
    assert.equal(proxy.connectionCount, 1)
  })

  it('opens at most four additional connections', async (t) => {
    const { client, proxy } = await connectProxiedClient(t)
    await listConcurrentlyUntil(client, () => proxy.connectionCount >= 5)
    await listConcurrentlyUntil(client, (roundCount) => roundCount === 10)
    assert.equal(proxy.connectionCount, 5)
  })

  it('lists one directory concurrently without losing a connection', async (t) => {
    const { client } = await connectProxiedClient(t)
    for (let roundCount = 0; roundCount < 15; roundCount += 1) {
      const listings = Array.from({ length: 64 }, () => client.list('/Films'))
      await assert.doesNotReject(Promise.all(listings))
    }
  })

  it('keeps listing when the server allows one connection', async (t) => {
    const { client, proxy } = await connectProxiedClient(t, { settings: { 'max connections': 1 } })
    await listConcurrentlyUntil(
      client,
      () => filterRequests(proxy, COMMAND.TREE_CONNECT).length > 0,
    )
    await listConcurrentlyUntil(client, (roundCount) => roundCount === 5)
    assert.deepEqual(await listNames(client, '/Films'), ['video.mkv'])
    assert.equal(proxy.connectionCount, 2)
  })

  it("rejects with 'auth' after one attempt when the password has changed", async (t) => {
    const { backend, client } = await connectProxiedClient(t)
    await backend.samba.setPassword(`${backend.target.password}-changed`)
    await assert.rejects(
      listConcurrentlyUntil(client, () => false),
      { code: 'auth' },
    )
    assert.equal(await backend.samba.countAuthFailures(), 1)
  })
})
