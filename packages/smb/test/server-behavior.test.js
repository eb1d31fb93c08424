// Behavior that other servers show, reproduced by configuring Samba or rewriting its frames.
import assert from 'node:assert/strict'
import { describe, it } from 'node:test'
import { STATUS } from '@pleat/core/smb-errors'
import { SAMPLE_LOGIN } from '../../../dev/logins.js'
import { assertVideoRange, listNames, readText } from '../../../test/contract/share-client-suite.js'
import { requirePrograms } from '../../../test/support/programs.js'
import {
  COMMAND,
  HEADER_BYTES,
  HEADER_FLAG,
  PROTOCOL_ID,
  encodeMessage,
  parseHeader,
  parseMessages,
  readProtocolId,
} from '../src/connection/header.js'
import { createFrameDecoder, encodeFrame } from '../src/connection/transport.js'
import { connectShare } from '../src/index.js'
import { connectProxiedClient, startProxiedShare } from './fixtures.js'
import { HEADER_OFFSET, modifyFramesOf, startTcpServer } from './frame-proxy.js'

const READ_LENGTH_OFFSET = HEADER_BYTES + 4
const ERROR_BODY = Buffer.alloc(9)
const COMMAND_OPLOCK_BREAK = 0x12
// In a QUERY_DIRECTORY response body. The client does not decode this field.
const FIRST_FILE_INDEX_OFFSET = 12

const setStatusOf = (command, status) =>
  modifyFramesOf(command, (frame) => frame.writeUInt32LE(status, HEADER_OFFSET.STATUS))

const encodeResponse = (header, body) =>
  encodeMessage({ ...header, nextCommand: 0 }, body, { isLast: true })

/** Sends each message in its own frame, and replaces NO_MORE_FILES with `createBody(lastBody)`. */
function replaceEndOfDirectory(createBody) {
  let lastBody
  return (frame) =>
    parseMessages(frame).map(({ message, ...header }) => {
      if (header.status === STATUS.NO_MORE_FILES) {
        return encodeResponse({ ...header, status: STATUS.SUCCESS }, createBody(lastBody))
      }
      lastBody = message.subarray(HEADER_BYTES)
      return encodeResponse(header, lastBody)
    })
}

describe('server behavior', requirePrograms('smbd'), () => {
  const ONE_CREDIT = { settings: { 'smb2 max credits': 1 } }

  it('lists when the server grants a single credit', async (t) => {
    const { client } = await connectProxiedClient(t, ONE_CREDIT)
    assert.deepEqual(await listNames(client, '/Films'), ['video.mkv'])
  })

  it('reads when the server grants a single credit', async (t) => {
    const { client } = await connectProxiedClient(t, ONE_CREDIT)
    await Promise.all([0, 500_000].map((offset) => assertVideoRange(client, offset, 200_000)))
  })

  it('rejects when the server grants no credit', async (t) => {
    const { proxy } = await startProxiedShare(t)
    proxy.rewriteResponse = modifyFramesOf(COMMAND.NEGOTIATE, (frame) =>
      frame.writeUInt16LE(0, HEADER_OFFSET.CREDITS),
    )
    await assert.rejects(connectShare(proxy.target), { code: 'protocol' })
  })

  it('completes a range from short reads', async (t) => {
    const { client, proxy } = await connectProxiedClient(t)
    await assertVideoRange(client, 0, 1)
    proxy.rewriteRequest = modifyFramesOf(COMMAND.READ, (frame) =>
      frame.writeUInt32LE(1000, READ_LENGTH_OFFSET),
    )
    await assertVideoRange(client, 5, 10_000)
  })

  it('waits for the final response after an unsigned interim response', async (t) => {
    const { client, proxy } = await connectProxiedClient(t, { variant: 'signed' })
    const flags = HEADER_FLAG.RESPONSE | HEADER_FLAG.ASYNC
    proxy.rewriteResponse = (frame) => [
      encodeResponse(
        { ...parseHeader(frame), status: STATUS.PENDING, flags, credits: 0 },
        ERROR_BODY,
      ),
      frame,
    ]
    assert.equal(await readText(client, '/notes.txt'), 'hello')
  })

  it('ignores unsolicited notifications', async (t) => {
    const { client, proxy } = await connectProxiedClient(t)
    const header = {
      command: COMMAND_OPLOCK_BREAK,
      flags: HEADER_FLAG.RESPONSE,
      messageId: 2n ** 64n - 1n,
    }
    proxy.rewriteResponse = (frame) => [encodeResponse(header, Buffer.alloc(24)), frame]
    assert.equal(await readText(client, '/notes.txt'), 'hello')
  })

  it('ends a listing when the server repeats its last output', async (t) => {
    const { client, proxy } = await connectProxiedClient(t)
    proxy.rewriteResponse = replaceEndOfDirectory((lastBody) => lastBody)
    assert.deepEqual(await listNames(client, '/Films'), ['video.mkv'])
  })

  it("rejects an endless listing with 'too-large'", async (t) => {
    const { backend, client, proxy } = await connectProxiedClient(t)
    for (let index = 0; index < 1000; index += 1) backend.writeFile(`/Scratch/${index}`, '')
    let responseCount = 0
    proxy.rewriteResponse = replaceEndOfDirectory((lastBody) => {
      responseCount += 1
      lastBody.writeUInt32LE(responseCount, FIRST_FILE_INDEX_OFFSET)
      return lastBody
    })
    await assert.rejects(client.list('/Scratch'), { code: 'too-large', message: /250,000/ })
  })

  it('reports the hidden attribute', async (t) => {
    const { client } = await connectProxiedClient(t, { settings: { 'hide files': '/*.mkv/' } })
    const [{ hidden }] = await client.list('/Films')
    assert.equal(hidden, true)
  })

  it('includes an unknown status in the message', async (t) => {
    const { client, proxy } = await connectProxiedClient(t)
    proxy.rewriteResponse = setStatusOf(COMMAND.CREATE, 0xc00000bb)
    await assert.rejects(client.stat('/'), { code: 'server', message: /0xC00000BB/ })
  })

  it("rejects an expired session with 'unreachable'", async (t) => {
    const { client, proxy } = await connectProxiedClient(t, { variant: 'signed' })
    proxy.rewriteResponse = setStatusOf(COMMAND.CREATE, STATUS.NETWORK_SESSION_EXPIRED)
    await assert.rejects(client.stat('/'), { code: 'unreachable' })
  })

  it("rejects a share that is not a disk with 'share-not-found'", async (t) => {
    const { proxy } = await startProxiedShare(t)
    await assert.rejects(connectShare({ ...proxy.target, share: 'IPC$' }), {
      code: 'share-not-found',
    })
  })

  it("rejects ACCESS_DENIED during authentication with 'auth'", async (t) => {
    const { proxy } = await startProxiedShare(t)
    proxy.rewriteResponse = setStatusOf(COMMAND.SESSION_SETUP, STATUS.ACCESS_DENIED)
    await assert.rejects(connectShare(proxy.target), { code: 'auth' })
  })

  it('detects an SMB 1 server that disconnects on an SMB2 request', async (t) => {
    const { proxy } = await startProxiedShare(t, { variant: 'smb1' })
    // Samba disconnects when it receives an unknown protocol ID.
    proxy.rewriteRequest = (frame) => [
      readProtocolId(frame) === PROTOCOL_ID.SMB2 ? frame.fill(0) : frame,
    ]
    await assert.rejects(connectShare(proxy.target), { code: 'old-protocol' })
  })
})

describe('transport', () => {
  it("rejects a server of another protocol with 'protocol'", async (t) => {
    const port = await startTcpServer(t, (socket) =>
      socket.resume().write('HTTP/1.1 400 Bad Request\r\n\r\n'),
    )
    const target = { host: '127.0.0.1', port, share: 'media', domain: '', ...SAMPLE_LOGIN }
    await assert.rejects(connectShare(target), { code: 'protocol' })
  })

  it('reassembles frames that arrive one byte at a time', () => {
    const expected = [Buffer.from('first'), Buffer.from('second')]
    const actual = []
    const decodeChunk = createFrameDecoder((frame) => actual.push(frame))
    for (const byte of Buffer.concat(expected.map(encodeFrame))) decodeChunk(Buffer.of(byte))
    assert.deepEqual(actual, expected)
  })
})
