// The dev session server's Host and Origin checks.
import assert from 'node:assert/strict'
import { test } from 'node:test'
import { sendHttpRequest } from '../../test/support/http.js'
import { startSessionServer } from '../session-server.js'

const ORIGIN = 'http://localhost:8081'
const SESSION = { rpcUrl: 'rpc', transcoderUrl: 'transcoder' }

async function requestSession(context, headers) {
  const server = await startSessionServer({ session: SESSION, allowedOrigins: [ORIGIN] })
  context.after(server.close)
  return sendHttpRequest(server.url, { method: 'POST', headers })
}

test('dev session: a page served by Metro can read the session', async (context) => {
  const response = await requestSession(context, { origin: ORIGIN })
  assert.equal(response.headers['access-control-allow-origin'], ORIGIN)
  assert.deepEqual(JSON.parse(response.body), SESSION)
})

const REJECTED_HEADERS = {
  'a missing Origin': {},
  'a foreign Origin': { origin: 'http://foreign.test' },
  'the Origin of another local port': { origin: 'http://localhost:8082' },
  'a foreign Host': { origin: ORIGIN, host: 'foreign.test' },
}
for (const [description, headers] of Object.entries(REJECTED_HEADERS)) {
  test(`dev session: rejects ${description}`, async (context) => {
    assert.equal((await requestSession(context, headers)).status, 403)
  })
}
