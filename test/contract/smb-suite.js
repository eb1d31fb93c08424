// The contract for an SMB ShareClient, run against Samba. Each exported function defines tests in
// the caller's `describe` block.
import assert from 'node:assert/strict'
import { networkInterfaces } from 'node:os'
import { after, before, describe, it } from 'node:test'
import { EMAIL_LOGIN, SPECIAL_CHARACTER_LOGIN } from '../../dev/logins.js'
import { SUPPORTED_VARIANTS } from '../../dev/samba.js'
import { startRelay } from '../support/relay.js'
import { VIDEO_PATH, startSambaBackend } from './backends.js'
import { defineLargeInputTests, defineShareClientTests, readText } from './share-client-suite.js'

const GUEST_LOGIN = { username: '', password: '' }
const SHORT_TIMEOUT_MS = 2000

const hasIpv6Loopback = Object.values(networkInterfaces())
  .flat()
  .some(({ address }) => address === '::1')

/**
 * @callback ConnectSmb
 * @param {import('@pleat/core/drivers').SmbTarget} target
 * @param {{ timeoutMs?: number }} [options]
 * @returns {Promise<import('@pleat/core/drivers').ShareClient>}
 */

const assertReadable = async (client) => assert.equal(await readText(client, '/notes.txt'), 'hello')

/** Starts a Samba backend that stops when the test `t` ends. */
export async function startTestBackend(t, sambaOptions) {
  const backend = await startSambaBackend(sambaOptions)
  t.after(backend.stop)
  return backend
}

/** Wraps `connect` so that each client closes when its test ends. */
export const createTestConnector = (connect) => async (t, target, options) => {
  const client = await connect(target, options)
  t.after(() => client.close())
  return client
}

/** @param {ConnectSmb} connect */
export function defineSmbTests(connect) {
  for (const variant of SUPPORTED_VARIANTS) {
    const startBackend = () => startSambaBackend({ variant })
    describe(`variant ${variant}`, () => defineShareClientTests({ connect, startBackend }))
  }
  describe('large inputs', () =>
    defineLargeInputTests({ connect, startBackend: startSambaBackend }))
  describe('credentials', () => defineCredentialTests(connect))
  describe('guest access', () => defineGuestTests(connect))
  describe('addresses', () => defineAddressTests(connect))
  describe('connection loss', () => defineConnectionLossTests(connect))
}

/** @param {ConnectSmb} connect */
function defineCredentialTests(connect) {
  const connectForTest = createTestConnector(connect)
  let backend
  before(async () => {
    backend = await startSambaBackend()
  })
  after(() => backend.stop())

  it('reports a named user as not a guest', async (t) => {
    assert.equal((await connectForTest(t, backend.target)).isGuest, false)
  })

  it('authenticates with a domain', async (t) => {
    await assertReadable(await connectForTest(t, { ...backend.target, domain: 'PC' }))
  })

  it('authenticates with spaces and special characters', async (t) => {
    const { target } = await startTestBackend(t, SPECIAL_CHARACTER_LOGIN)
    await assertReadable(await connectForTest(t, target))
  })

  it('authenticates with an email address as the username', async (t) => {
    const { target } = await startTestBackend(t, EMAIL_LOGIN)
    await assertReadable(await connectForTest(t, target))
  })

  it("rejects a wrong password with 'auth' after one attempt", async () => {
    const previousCount = await backend.samba.countAuthFailures()
    const password = `${backend.target.password}x`
    await assert.rejects(connect({ ...backend.target, password }), { code: 'auth' })
    assert.equal(await backend.samba.countAuthFailures(), previousCount + 1)
  })

  it("rejects a guest with 'auth' when the server has no guest access", () =>
    assert.rejects(connect({ ...backend.target, ...GUEST_LOGIN }), { code: 'auth' }))

  it('keeps the credentials of two servers on one host apart', async (t) => {
    const otherBackend = await startTestBackend(t, EMAIL_LOGIN)
    otherBackend.writeFile('/notes.txt', 'other')
    const clients = [
      await connectForTest(t, backend.target),
      await connectForTest(t, otherBackend.target),
    ]
    const actual = await Promise.all(clients.map((client) => readText(client, '/notes.txt')))
    assert.deepEqual(actual, ['hello', 'other'])
  })
}

/** @param {ConnectSmb} connect */
function defineGuestTests(connect) {
  const connectForTest = createTestConnector(connect)
  let backend
  before(async () => {
    backend = await startSambaBackend({ variant: 'guest' })
  })
  after(() => backend.stop())

  it('reads with empty credentials', async (t) => {
    await assertReadable(await connectForTest(t, { ...backend.target, ...GUEST_LOGIN }))
  })

  it('reports empty credentials as a guest', async (t) => {
    assert.equal((await connectForTest(t, { ...backend.target, ...GUEST_LOGIN })).isGuest, true)
  })

  it('reports an unknown user that the server maps to guest', async (t) => {
    const client = await connectForTest(t, { ...backend.target, ...EMAIL_LOGIN })
    assert.equal(client.isGuest, true)
  })

  it("rejects that user with 'guest-only' when the share denies guests", async (t) => {
    const { target } = await startTestBackend(t, { variant: 'guest-denied' })
    await assert.rejects(connect({ ...target, ...EMAIL_LOGIN }), { code: 'guest-only' })
  })
}

/** @param {ConnectSmb} connect */
function defineAddressTests(connect) {
  const connectForTest = createTestConnector(connect)

  it('connects to a host name', async (t) => {
    const { target } = await startTestBackend(t)
    await assertReadable(await connectForTest(t, { ...target, host: 'localhost' }))
  })

  it('connects to an IPv6 address', { skip: !hasIpv6Loopback && 'No IPv6 loopback' }, async (t) => {
    const { target } = await startTestBackend(t, { host: '::1' })
    await assertReadable(await connectForTest(t, target))
  })

  it("rejects an unknown share with 'share-not-found'", async (t) => {
    const { target } = await startTestBackend(t)
    await assert.rejects(connect({ ...target, share: 'missing' }), { code: 'share-not-found' })
  })

  it("rejects an SMB 1 server with 'old-protocol'", async (t) => {
    const { target } = await startTestBackend(t, { variant: 'smb1' })
    await assert.rejects(connect(target), { code: 'old-protocol' })
  })
}

/** @param {ConnectSmb} connect */
function defineConnectionLossTests(connect) {
  const connectForTest = createTestConnector(connect)
  const assertUnreachable = (promise) => assert.rejects(promise, { code: 'unreachable' })

  it('rejects connect when the port is closed', async (t) => {
    const { samba, target } = await startTestBackend(t)
    await samba.kill()
    await assertUnreachable(connect(target))
  })

  it('times out connect when the server is suspended', async (t) => {
    const { samba, target } = await startTestBackend(t)
    samba.suspend()
    await assertUnreachable(connect(target, { timeoutMs: SHORT_TIMEOUT_MS }))
  })

  it('rejects a pending read when the server is killed', async (t) => {
    const { samba, target } = await startTestBackend(t)
    const client = await connectForTest(t, target)
    samba.suspend()
    await Promise.all([assertUnreachable(client.readRange(VIDEO_PATH, 0, 1024)), samba.kill()])
  })

  it('stays unreachable after a call has timed out', async (t) => {
    const { samba, target } = await startTestBackend(t)
    const client = await connectForTest(t, target, { timeoutMs: SHORT_TIMEOUT_MS })
    samba.suspend()
    await assertUnreachable(client.list('/'))
    samba.resume()
    await assertUnreachable(client.stat('/'))
  })

  it('rejects a listing that is interrupted halfway', async (t) => {
    const { target, writeFile } = await startTestBackend(t)
    // About 1 MB of entries, which takes several responses.
    for (let index = 0; index < 2000; index += 1)
      writeFile(`/Scratch/${index}`.padEnd(220, '_'), '')
    const relay = await startRelay({ port: target.port })
    t.after(relay.stop)
    const client = await connectForTest(t, { ...target, port: relay.port })
    await Promise.all([relay.dropAfterBytes(600_000), assertUnreachable(client.list('/Scratch'))])
  })
}
