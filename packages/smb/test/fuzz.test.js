// Seeded fuzzing: replays a recorded Samba exchange with one corrupted response. Every call must
// resolve or reject with a PleatError.
import assert from 'node:assert/strict'
import { describe, it } from 'node:test'
import { PleatError } from '@pleat/core/drivers'
import fc from 'fast-check'
import { requirePrograms } from '../../../test/support/programs.js'
import { parseHeader } from '../src/connection/header.js'
import { createFrameDecoder, encodeFrame } from '../src/connection/transport.js'
import { connectShare } from '../src/index.js'
import { CIPHER, createCipher, getCipherKeyBytes } from '../src/security/encryption.js'
import { startProxiedShare } from './fixtures.js'
import { startTcpServer } from './frame-proxy.js'

const FUZZ_OPTIONS = { seed: 445, numRuns: 1000, unbiased: true }

const corruptionArbitrary = fc.record({
  offset: fc.nat(),
  // Null truncates the frame at `offset`.
  bytes: fc.oneof(
    fc.constant(null),
    fc.array(fc.constantFrom(0x00, 0x01, 0x7f, 0x80, 0xff), { minLength: 1, maxLength: 4 }),
    fc.uint8Array({ minLength: 1, maxLength: 8 }),
  ),
})

function corruptFrame(frame, { offset, bytes }) {
  if (bytes === null) return frame.subarray(0, offset % frame.length)
  const corruptedFrame = Buffer.from(frame)
  Buffer.from(bytes).copy(corruptedFrame, offset % frame.length)
  return corruptedFrame
}

/** A guest session is unsigned, so corrupted responses reach the parsers. */
async function runGuestScenario(target, options) {
  const client = await connectShare({ ...target, username: '', password: '' }, options)
  try {
    await client.list('/Names')
    await client.stat('/notes.txt')
    await client.readRange('/notes.txt', 0, 3)
    await client.readRange('/notes.txt', 3, 100)
  } finally {
    await client.close()
  }
}

async function recordResponses(t) {
  const { proxy } = await startProxiedShare(t, { variant: 'guest' })
  const framesByMessageId = new Map()
  proxy.rewriteResponse = (frame) => {
    framesByMessageId.set(parseHeader(frame).messageId, frame)
    return [frame]
  }
  await runGuestScenario(proxy.target)
  return { target: proxy.target, framesByMessageId }
}

describe('fuzzing', () => {
  it('survives corrupted responses', requirePrograms('smbd'), async (t) => {
    const { target, framesByMessageId } = await recordResponses(t)
    let replayedFrames
    const port = await startTcpServer(t, (socket) => {
      const decodeChunk = createFrameDecoder((request) => {
        const response = replayedFrames.get(parseHeader(request).messageId)
        if (response) socket.write(encodeFrame(response))
        else socket.end()
      })
      socket.on('data', decodeChunk)
    })

    const errorCodes = new Set()
    const frameArbitrary = fc.constantFrom(...framesByMessageId)
    const property = fc.asyncProperty(
      frameArbitrary,
      corruptionArbitrary,
      async ([messageId, frame], corruption) => {
        replayedFrames = new Map(framesByMessageId).set(messageId, corruptFrame(frame, corruption))
        try {
          await runGuestScenario({ ...target, port }, { timeoutMs: 100 })
        } catch (error) {
          if (!(error instanceof PleatError)) throw error
          errorCodes.add(error.code)
        }
      },
    )
    await fc.assert(property, FUZZ_OPTIONS)
    assert.ok(errorCodes.has('protocol'), 'No corrupted response reached a parser')
  })

  for (const [name, cipherId] of Object.entries(CIPHER)) {
    it(`never decrypts a corrupted ${name} frame to different plaintext`, () => {
      const key = Buffer.alloc(getCipherKeyBytes(cipherId), 7)
      const cipher = createCipher({
        cipherId,
        sessionId: 1n,
        encryptionKey: key,
        decryptionKey: key,
      })
      const expected = Buffer.from('plaintext')
      const frame = cipher.encryptFrame(expected)
      const property = fc.property(corruptionArbitrary, (corruption) => {
        try {
          return cipher.decryptFrame(corruptFrame(frame, corruption)).equals(expected)
        } catch (error) {
          return error.code === 'protocol'
        }
      })
      fc.assert(property, FUZZ_OPTIONS)
    })
  }
})
