// The window's RPC client against the host's RPC server.
import assert from 'node:assert/strict'
import { EventEmitter, once } from 'node:events'
import { test } from 'node:test'
import { PleatError } from '@pleat/core/drivers'
import { WebSocket } from 'ws'
import { waitUntil } from '../../../test/support/wait-until.js'
import { startRpcServer } from '../host/rpc-server.js'
import { connectRpc } from '../window/rpc-client.js'
import { installWebSocket } from './web-socket.js'

const ORIGIN = 'http://window.test'
const clientSockets = installWebSocket(ORIGIN)

async function startServer(context, methods = {}) {
  const events = new EventEmitter()
  function subscribe(listener) {
    events.on('event', listener)
    return () => events.off('event', listener)
  }
  const server = await startRpcServer({ methods, subscribe, allowedOrigins: [ORIGIN] })
  context.after(server.close)
  return { ...server, events }
}

async function connectClient(context, methods) {
  const server = await startServer(context, methods)
  return { server, client: await connectRpc(server.url) }
}

const assertForbidden = (url, options) =>
  assert.rejects(once(new WebSocket(url, options), 'open'), /Unexpected server response: 403/)

test('rpc: forwards arguments and results', async (context) => {
  const { client } = await connectClient(context, { echoArgs: async (...args) => args })
  assert.deepEqual(await client.echoArgs('海', null, { stars: 4 }), ['海', null, { stars: 4 }])
})

test('rpc: a trailing undefined argument selects the default parameter', async (context) => {
  const { client } = await connectClient(context, { getLimit: async (limit = 500) => limit })
  assert.equal(await client.getLimit(undefined), 500)
})

test('rpc: a pending call does not block a later one', async (context) => {
  let resolveFirstCall
  const { client } = await connectClient(context, {
    waitForValue: () => new Promise((resolve) => (resolveFirstCall = resolve)),
    provideValue: async (value) => resolveFirstCall(value),
  })
  const [actual] = await Promise.all([client.waitForValue(), client.provideValue(7)])
  assert.equal(actual, 7)
})

test('rpc: an error keeps its code, message and field', async (context) => {
  const expected = new PleatError('invalid', 'Enter a host.', { field: 'host' })
  const { client } = await connectClient(context, { addRoot: () => Promise.reject(expected) })
  await assert.rejects(client.addRoot(), expected)
})

test('rpc: an unexpected error is logged by the host instead of forwarded', async (context) => {
  const consoleError = context.mock.method(console, 'error', () => {})
  const bug = new TypeError('root is undefined')
  const { client } = await connectClient(context, { addRoot: () => Promise.reject(bug) })
  await assert.rejects(client.addRoot(), { code: 'failed', message: /Something went wrong/ })
  assert.deepEqual(consoleError.mock.calls[0].arguments, [bug])
})

test('rpc: forwards events to subscribers', async (context) => {
  const { server, client } = await connectClient(context)
  const eventPromise = new Promise((resolve) => client.subscribe(resolve))
  server.events.emit('event', { type: 'roots' })
  assert.deepEqual(await eventPromise, { type: 'roots' })
})

test('rpc: the server unsubscribes a closed connection', async (context) => {
  const server = await startServer(context)
  const socket = new WebSocket(server.url, { origin: ORIGIN })
  await once(socket, 'open')
  socket.close()
  await once(server.events, 'removeListener')
  assert.equal(server.events.listenerCount('event'), 0)
})

test('rpc: events resume after the socket drops', async (context) => {
  const { server, client } = await connectClient(context)
  const eventPromise = new Promise((resolve) => client.subscribe(resolve))
  clientSockets.at(-1).terminate()
  await waitUntil(() => clientSockets.at(-1).readyState === WebSocket.OPEN)
  server.events.emit('event', { type: 'roots' })
  assert.deepEqual(await eventPromise, { type: 'roots' })
})

test('rpc: pending and later calls reject when the host stops', async (context) => {
  const { server, client } = await connectClient(context, {
    indexRoot: () => new Promise(() => {}),
  })
  const expected = { code: 'failed', message: /lost contact with Pleat/ }
  await Promise.all([assert.rejects(client.indexRoot(), expected), server.close()])
  await assert.rejects(client.indexRoot(), expected)
})

test('rpc: an inherited property is not callable', async (context) => {
  const server = await startServer(context)
  const socket = new WebSocket(server.url, { origin: ORIGIN })
  await once(socket, 'message')
  socket.send(JSON.stringify({ id: 1, method: 'constructor', args: [] }))
  const [data] = await once(socket, 'message')
  assert.equal(JSON.parse(data).error.code, 'invalid')
})

test('rpc: malformed JSON closes the connection', async (context) => {
  const server = await startServer(context)
  const socket = new WebSocket(server.url, { origin: ORIGIN })
  await once(socket, 'open')
  socket.send('{')
  const [closeCode] = await once(socket, 'close')
  assert.equal(closeCode, 1007)
})

test('rpc: rejects a missing token', async (context) => {
  const server = await startServer(context)
  await assertForbidden(new URL('/', server.url), { origin: ORIGIN })
})

test('rpc: rejects the token of another launch', async (context) => {
  const server = await startServer(context)
  const otherServer = await startServer(context)
  await assertForbidden(new URL(new URL(otherServer.url).pathname, server.url), { origin: ORIGIN })
})

test('rpc: rejects a foreign Host', async (context) => {
  const server = await startServer(context)
  await assertForbidden(server.url, { origin: ORIGIN, headers: { host: 'foreign.test' } })
})

test('rpc: rejects a foreign Origin', async (context) => {
  const server = await startServer(context)
  await assertForbidden(server.url, { origin: 'http://foreign.test' })
})

test('rpc: rejects a missing Origin', async (context) => {
  const server = await startServer(context)
  await assertForbidden(server.url)
})
