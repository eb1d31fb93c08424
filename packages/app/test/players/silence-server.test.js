// The silent WAV that represents a video in the media session.
import { execFileSync } from 'node:child_process'
import { buffer } from 'node:stream/consumers'
import { requirePrograms } from '../../../../test/support/programs.js'
import { createSilenceServer } from '../../native/players/silence-server.js'

jest.mock('expo-crypto', () => require('node:crypto'))

let handleRequest
const server = createSilenceServer(async (handler) => {
  handleRequest = handler
  return { port: 4001 }
})

async function requestSilence(durationMs, headers = {}) {
  const url = new URL(await server.getUrl(durationMs)).pathname
  const response = await handleRequest({ method: 'GET', url, headers })
  return { ...response, bytes: response.body && new Uint8Array(await buffer(response.body)) }
}

const testWithFfmpeg = requirePrograms('ffmpeg').skip ? test.skip : test

testWithFfmpeg('FFmpeg decodes the WAV to silence of the requested duration', async () => {
  const { bytes } = await requestSilence(30_000)
  const args = ['-v', 'error', '-i', '-', '-ar', '8000', '-f', 's16le', '-']
  const actual = execFileSync('ffmpeg', args, { input: bytes })
  expect(actual.equals(Buffer.alloc(30 * 8000 * 2))).toBe(true)
})

test.each([
  [0, 1],
  [40, 70_000],
  [240_000, 240_043],
])('bytes %i-%i equal that part of the whole file', async (start, end) => {
  const whole = await requestSilence(30_000)
  const actual = await requestSilence(30_000, { range: `bytes=${start}-${end}` })
  expect(actual.status).toBe(206)
  expect(actual.headers['content-range']).toBe(`bytes ${start}-${end}/${whole.bytes.length}`)
  expect(Buffer.compare(actual.bytes, whole.bytes.subarray(start, end + 1))).toBe(0)
})

test('a range past the end is rejected', async () => {
  const { status } = await requestSilence(1000, { range: 'bytes=9000-' })
  expect(status).toBe(416)
})

test('a request with another token is rejected', async () => {
  await server.getUrl(1000)
  const { status } = await handleRequest({ method: 'GET', url: '/other/1.wav', headers: {} })
  expect(status).toBe(404)
})
