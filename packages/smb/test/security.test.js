// Signing, encryption and path containment, against Samba.
import assert from 'node:assert/strict'
import { describe, it } from 'node:test'
import { assertVideoRange, readText } from '../../../test/contract/share-client-suite.js'
import { requirePrograms } from '../../../test/support/programs.js'
import {
  COMMAND,
  HEADER_BYTES,
  HEADER_FLAG,
  SIGNATURE_OFFSET,
  encodeMessage,
} from '../src/connection/header.js'
import { connectShare } from '../src/index.js'
import { encodeUtf16 } from '../src/struct.js'
import { connectForTest, connectProxiedClient, startProxiedShare } from './fixtures.js'
import { HEADER_OFFSET, modifyFramesOf } from './frame-proxy.js'

const INVALID_SIGNATURE = { code: 'protocol', cause: 'Invalid signature' }
const NEGOTIATE_SECURITY_MODE_OFFSET = HEADER_BYTES + 2
// NEGOTIATE, two SESSION_SETUP requests and TREE_CONNECT use the IDs 0 to 3.
const FIRST_MESSAGE_ID_AFTER_HANDSHAKE = 4

function flipLastBit(frame) {
  frame[frame.length - 1] ^= 1
  return [frame]
}

describe('signing', requirePrograms('smbd'), () => {
  for (const variant of ['2.1-signed', '3.0.2-signed', 'signed']) {
    it(`rejects a modified response on variant ${variant}`, async (t) => {
      const { client, proxy } = await connectProxiedClient(t, { variant })
      await assertVideoRange(client, 0, 100_000)
      proxy.rewriteResponse = flipLastBit
      await assert.rejects(readText(client, '/notes.txt'), INVALID_SIGNATURE)
    })
  }

  it('rejects a response whose signature was removed', async (t) => {
    const { client, proxy } = await connectProxiedClient(t, { variant: 'signed' })
    proxy.rewriteResponse = modifyFramesOf(COMMAND.CREATE, (frame) => {
      frame[HEADER_OFFSET.FLAGS] &= ~HEADER_FLAG.SIGNED
      frame.fill(0, SIGNATURE_OFFSET, HEADER_BYTES)
    })
    await assert.rejects(client.stat('/notes.txt'), INVALID_SIGNATURE)
  })

  it('rejects an SMB 3.1.1 negotiation that was modified to make signing optional', async (t) => {
    const { proxy } = await startProxiedShare(t, { variant: 'signed' })
    proxy.rewriteResponse = modifyFramesOf(COMMAND.NEGOTIATE, (frame) => {
      frame[NEGOTIATE_SECURITY_MODE_OFFSET] = 1
    })
    await assert.rejects(connectShare(proxy.target), INVALID_SIGNATURE)
  })
})

describe('encryption', requirePrograms('smbd'), () => {
  for (const cipher of ['AES-128-GCM', 'AES-128-CCM', 'AES-256-GCM', 'AES-256-CCM']) {
    it(`rejects a modified response with ${cipher}`, async (t) => {
      const settings = { 'server smb3 encryption algorithms': cipher }
      const { client, proxy } = await connectProxiedClient(t, { variant: 'encrypted', settings })
      await assertVideoRange(client, 0, 100_000)
      proxy.rewriteResponse = flipLastBit
      await assert.rejects(readText(client, '/notes.txt'), {
        code: 'protocol',
        cause: /Decryption/,
      })
    })
  }

  it('rejects a plaintext response to an encrypted request', async (t) => {
    const { client, proxy } = await connectProxiedClient(t, { variant: 'encrypted-share' })
    const header = {
      command: COMMAND.CREATE,
      flags: HEADER_FLAG.RESPONSE,
      messageId: FIRST_MESSAGE_ID_AFTER_HANDSHAKE,
    }
    proxy.rewriteResponse = () => [encodeMessage(header, Buffer.alloc(88), { isLast: true })]
    await assert.rejects(client.stat('/notes.txt'), { cause: 'Response is not encrypted' })
  })

  it('does not send the password on an unencrypted connection', async (t) => {
    const { proxy } = await startProxiedShare(t)
    await connectForTest(t, proxy.target)
    const sentBytes = Buffer.concat(proxy.requestFrames)
    assert.equal(sentBytes.includes(proxy.target.password), false)
    assert.equal(sentBytes.includes(encodeUtf16(proxy.target.password)), false)
  })
})

describe('paths', requirePrograms('smbd'), () => {
  it('rejects traversal, NUL and overlong paths without sending them', async (t) => {
    const { client, proxy } = await connectProxiedClient(t)
    const paths = [
      '/Films/../notes.txt',
      '/Films/..\\notes.txt',
      '/notes.txt\0',
      '/a'.repeat(20_000),
    ]
    for (const path of paths) await assert.rejects(client.stat(path), { code: 'not-found' })
    assert.deepEqual(proxy.requestFrames, [])
  })
})
