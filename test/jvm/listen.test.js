// Tests the phone's `listen` driver on the Kotlin socket, with real HTTP clients.
import assert from 'node:assert/strict'
import { randomBytes } from 'node:crypto'
import { EventEmitter, once } from 'node:events'
import { connect, createServer } from 'node:net'
import { text } from 'node:stream/consumers'
import { after, describe, it } from 'node:test'
import { MAX_BODY_BYTES } from '@pleat/core/limits'
import { MAX_CONNECTIONS, createListenDriver } from '../../packages/app/native/listen.js'
import { createSmbDriver } from '../../packages/app/native/smb.js'
import { startBridge } from './bridge.js'

const LINUX_ONLY = { skip: process.platform !== 'linux' && 'Requires a second loopback address' }
const CHUNK_BYTES = 64 * 1024
const ENDLESS_BODY_HEADERS = { 'content-length': String(2 ** 40) }

const createResponse = (body) => ({
  status: 200,
  headers: { 'content-length': String(body.length) },
  body,
})
const handleHello = async () => createResponse(Buffer.from('hello'))
const fetchText = async (url) => (await fetch(url)).text()

function sendRawRequest(port, request) {
  const socket = connect(port, '127.0.0.1')
  socket.write(request)
  return socket
}

describe('phone listen driver', () => {
  const { loopbackModule, smbModule, stop } = startBridge()
  after(stop)
  const { probeHost } = createSmbDriver(smbModule)
  const { listen, ensureListening } = createListenDriver({ loopbackModule, probeHost })

  async function startServer(t, handleRequest = handleHello) {
    const server = await listen(handleRequest)
    t.after(server.close)
    return { ...server, url: `http://127.0.0.1:${server.port}/` }
  }

  /** `events` emits 'request' with each request, and 'return' when a body's iterator ends. */
  async function startEndlessServer(t) {
    const events = new EventEmitter()
    async function* generateChunks() {
      let byteCount = 0
      try {
        for (; ; byteCount += CHUNK_BYTES) yield new Uint8Array(CHUNK_BYTES)
      } finally {
        events.emit('return', byteCount)
      }
    }
    const server = await startServer(t, async (request) => {
      events.emit('request', request)
      return { status: 200, headers: ENDLESS_BODY_HEADERS, body: generateChunks() }
    })
    const client = sendRawRequest(server.port, 'GET / HTTP/1.1\r\n\r\n')
    const [[request]] = await Promise.all([once(events, 'request'), once(client, 'readable')])
    return { ...server, events, client, request }
  }

  it('transfers a binary body of the maximum size in both directions', async (t) => {
    const { url } = await startServer(t, async ({ body }) => createResponse(body))
    const expected = randomBytes(MAX_BODY_BYTES)
    const response = await fetch(url, { method: 'PUT', body: expected })
    assert.ok(expected.equals(Buffer.from(await response.arrayBuffer())))
  })

  it('binds only 127.0.0.1', LINUX_ONLY, async (t) => {
    const { port } = await startServer(t)
    // A wildcard listener would make this fail with EADDRINUSE.
    const otherServer = createServer().listen(port, '127.0.0.2')
    t.after(() => otherServer.close())
    await assert.doesNotReject(once(otherServer, 'listening'))
  })

  it('omits the body of a response to HEAD', async (t) => {
    const { port } = await startServer(t)
    const actual = await text(sendRawRequest(port, 'HEAD / HTTP/1.1\r\n\r\n'))
    assert.equal(actual, 'HTTP/1.1 200 OK\r\ncontent-length: 5\r\nconnection: close\r\n\r\n')
  })

  it('responds to an invalid request with its error status', async (t) => {
    const { port } = await startServer(t)
    assert.match(await text(sendRawRequest(port, 'hello\r\n\r\n')), /^HTTP\/1\.1 400 /)
  })

  it('sends nothing if a response header contains a line break', async (t) => {
    const { port } = await startServer(t, async () => ({
      status: 200,
      headers: { a: 'b\r\nc: d' },
    }))
    assert.equal(await text(sendRawRequest(port, 'GET / HTTP/1.1\r\n\r\n')), '')
  })

  it('truncates the response when the body iterator throws', async (t) => {
    async function* generateChunks() {
      yield new Uint8Array(CHUNK_BYTES)
      throw new Error('Read failed')
    }
    const { url } = await startServer(t, async () => ({
      status: 200,
      headers: ENDLESS_BODY_HEADERS,
      body: generateChunks(),
    }))
    await assert.rejects(fetchText(url), TypeError)
  })

  it("aborts the request's signal when the client disconnects", async (t) => {
    const { client, request } = await startEndlessServer(t)
    client.destroy()
    await once(request.signal, 'abort')
    assert.equal(request.signal.aborted, true)
  })

  it('stops iterating the body while the client is not reading', async (t) => {
    const stalledServer = await startEndlessServer(t)
    // A second transfer shows how far the first would have got without back-pressure.
    const referenceBytes = 16 * 1024 * 1024
    const referenceServer = await startEndlessServer(t)
    while (referenceServer.client.bytesRead < referenceBytes)
      await once(referenceServer.client.resume(), 'data')
    referenceServer.client.destroy()

    stalledServer.client.destroy()
    const [byteCount] = await once(stalledServer.events, 'return')
    assert.ok(byteCount < referenceBytes / 4, `${byteCount} bytes were iterated`)
  })

  it('closes a connection above MAX_CONNECTIONS', async (t) => {
    const { port } = await startServer(t)
    for (let count = 0; count < MAX_CONNECTIONS; count += 1) {
      await once(connect(port, '127.0.0.1').resume(), 'connect')
    }
    assert.equal(await text(connect(port, '127.0.0.1')), '')
  })

  it('rebinds every lost listener on its previous port', async (t) => {
    const servers = [await startServer(t), await startServer(t)]
    for (const { port } of servers) await loopbackModule.closeListener(port)
    await Promise.all([ensureListening(), ensureListening()])
    assert.deepEqual(await Promise.all(servers.map(({ url }) => fetchText(url))), [
      'hello',
      'hello',
    ])
  })

  it('does not rebind a listener that works', async (t) => {
    await startServer(t)
    const listenMock = t.mock.method(loopbackModule, 'listen')
    await ensureListening()
    assert.equal(listenMock.mock.callCount(), 0)
  })

  it('does not rebind a closed server', async (t) => {
    const { port, close } = await startServer(t)
    await close()
    await ensureListening()
    assert.equal(await probeHost('127.0.0.1', port), false)
  })
})
