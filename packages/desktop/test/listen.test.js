// The Listen driver, over real sockets.
import assert from 'node:assert/strict'
import { once } from 'node:events'
import { get } from 'node:http'
import { test } from 'node:test'
import { MAX_BODY_BYTES, MAX_HEADER_BYTES } from '@pleat/core/limits'
import { sendHttpRequest } from '../../../test/support/http.js'
import { waitUntil } from '../../../test/support/wait-until.js'
import { listen } from '../host/drivers/listen.js'

const MEBIBYTE = 1024 * 1024

const createResponse = (body, length = body.length) => ({
  status: 200,
  headers: { 'content-length': String(length) },
  body,
})
const echoBody = async (request) => createResponse(request.body)

async function startServer(context, handleRequest) {
  const { port, close } = await listen(handleRequest)
  context.after(close)
  return `http://127.0.0.1:${port}`
}

/** Requests a body of 1,000 MiB, and disconnects without reading it. */
async function abandonLargeResponse(context) {
  const state = { chunkCount: 0, isIteratorClosed: false, signal: null }
  async function* generateBody() {
    try {
      for (; state.chunkCount < 1000; state.chunkCount++) yield Buffer.alloc(MEBIBYTE)
    } finally {
      state.isIteratorClosed = true
    }
  }
  const url = await startServer(context, async ({ signal }) => {
    state.signal = signal
    return createResponse(generateBody(), 1000 * MEBIBYTE)
  })
  const [response] = await once(get(url), 'response')
  response.destroy()
  await waitUntil(() => state.isIteratorClosed)
  return state
}

test('listen: the handler receives the method, URL, headers and body', async (context) => {
  const baseUrl = await startServer(context, async ({ method, url, headers, body }) =>
    createResponse(Buffer.from(`${method} ${url} ${headers.range} ${body}`)),
  )
  const options = { method: 'PUT', headers: { Range: 'bytes=0-' }, body: 'data' }
  const response = await fetch(`${baseUrl}/a%20b?c=1`, options)
  assert.equal(await response.text(), 'PUT /a%20b?c=1 bytes=0- data')
})

test('listen: an unread body is not iterated beyond the socket buffers', async (context) => {
  const { chunkCount } = await abandonLargeResponse(context)
  assert.ok(chunkCount < 64, `chunkCount is ${chunkCount}`)
})

test('listen: the signal aborts when the client disconnects', async (context) => {
  const { signal } = await abandonLargeResponse(context)
  assert.equal(signal.aborted, true)
})

test('listen: a body iterator that throws destroys the connection', async (context) => {
  async function* generateBody() {
    yield Buffer.from('abc')
    throw new Error('Read failed')
  }
  const url = await startServer(context, async () => createResponse(generateBody(), 6))
  await assert.rejects(sendHttpRequest(url), { code: 'ECONNRESET' })
})

test('listen: headers above MAX_HEADER_BYTES are rejected', async (context) => {
  const url = await startServer(context, echoBody)
  const response = await sendHttpRequest(url, {
    headers: { padding: 'x'.repeat(MAX_HEADER_BYTES) },
  })
  assert.equal(response.status, 431)
})

test('listen: a Content-Length above MAX_BODY_BYTES is rejected before the body', async (context) => {
  const url = await startServer(context, echoBody)
  const headers = { 'content-length': MAX_BODY_BYTES + 1 }
  const response = await sendHttpRequest(url, { method: 'PUT', headers })
  assert.equal(response.status, 413)
})
