// The window server, and the services that its session gives access to, on a real library.
import assert from 'node:assert/strict'
import { randomUUID } from 'node:crypto'
import { test } from 'node:test'
import { startSamba } from '../../../dev/samba.js'
import { sendHttpRequest } from '../../../test/support/http.js'
import {
  NON_LINUX_SKIP_REASON,
  listListeningAddresses,
} from '../../../test/support/process-tree.js'
import { requirePrograms } from '../../../test/support/programs.js'
import { createTemporaryDirectory } from '../../../test/support/temporary-directory.js'
import { createMemorySecrets } from '../host/drivers/secrets.js'
import { openLibrary } from '../host/library.js'
import { startWindowServer } from '../host/window-server.js'
import { connectRpc } from '../window/rpc-client.js'
import { installWebSocket } from './web-socket.js'

async function startHost(context) {
  const dataDir = createTemporaryDirectory({ 'web/index.html': '<title>Pleat</title>' })
  const library = await openLibrary({ dataDir, secrets: createMemorySecrets() })
  const server = await startWindowServer({ library, webDirectory: `${dataDir}/web` })
  context.after(server.close)
  context.after(library.close)
  const { origin, hash } = new URL(server.launchUrl)

  const requestSession = (headerOverrides) =>
    sendHttpRequest(`${origin}/session`, {
      method: 'POST',
      headers: { origin, 'x-launch-code': hash.slice(1), ...headerOverrides },
    })
  const getSession = async () => JSON.parse((await requestSession()).body)
  return { origin, requestSession, getSession }
}

test('the window server serves the web export', async (context) => {
  const { origin } = await startHost(context)
  assert.equal((await sendHttpRequest(origin)).body, '<title>Pleat</title>')
})

test('the window server serves no file outside the web export', async (context) => {
  const { origin } = await startHost(context)
  assert.equal((await sendHttpRequest(origin, { path: '/../library.db' })).status, 404)
})

test('a launch code gives access to the library', async (context) => {
  const { origin, getSession } = await startHost(context)
  installWebSocket(origin)
  const client = await connectRpc((await getSession()).rpcUrl)
  assert.deepEqual(await client.listRoots(), [])
})

test('a reused launch code is rejected', async (context) => {
  const { requestSession } = await startHost(context)
  assert.equal((await requestSession()).status, 200)
  assert.equal((await requestSession()).status, 403)
})

const REJECTED_HEADERS = {
  'an empty launch code': { 'x-launch-code': '' },
  'an incorrect launch code': { 'x-launch-code': 'x'.repeat(32) },
  'a foreign Host': { host: 'foreign.test' },
  'a foreign Origin': { origin: 'http://foreign.test' },
}
for (const [description, headers] of Object.entries(REJECTED_HEADERS)) {
  test(`a session request with ${description} is rejected, and the code stays valid`, async (context) => {
    const { requestSession } = await startHost(context)
    assert.equal((await requestSession(headers)).status, 403)
    assert.equal((await requestSession()).status, 200)
  })
}

test('the window cannot close the library', async (context) => {
  const { origin, getSession } = await startHost(context)
  installWebSocket(origin)
  const client = await connectRpc((await getSession()).rpcUrl)
  assert.equal(client.close, undefined)
})

test('an authorized request reaches the transcoder', async (context) => {
  const { transcoderUrl } = await (await startHost(context)).getSession()
  assert.equal((await sendHttpRequest(`${transcoderUrl}/unknown`)).status, 404)
})

test('the transcoder rejects a missing token', async (context) => {
  const { transcoderUrl } = await (await startHost(context)).getSession()
  assert.equal((await sendHttpRequest(new URL('/unknown', transcoderUrl))).status, 403)
})

test('the transcoder rejects a foreign Host', async (context) => {
  const { transcoderUrl } = await (await startHost(context)).getSession()
  const headers = { host: 'foreign.test' }
  assert.equal((await sendHttpRequest(`${transcoderUrl}/unknown`, { headers })).status, 403)
})

test('the host listens on loopback only', { skip: NON_LINUX_SKIP_REASON }, async (context) => {
  await startHost(context)
  assert.deepEqual(listListeningAddresses([process.pid]), ['127.0.0.1'])
})

test('no RPC message contains a password', requirePrograms('smbd', 'pdbedit'), async (context) => {
  const password = randomUUID()
  const samba = await startSamba({
    directory: createTemporaryDirectory({ 'a.mp3': 'x' }),
    password,
  })
  context.after(samba.stop)
  const { origin, getSession } = await startHost(context)
  const sockets = installWebSocket(origin)
  const client = await connectRpc((await getSession()).rpcUrl)
  let transcript = ''
  sockets[0].on('message', (data) => (transcript += data))

  const root = await client.addRoot(samba.fields)
  const view = await client.openFolder({ rootId: root.id, path: '/' })
  await client.openItem(view.sections[0].items[0].id)
  await assert.rejects(client.updateRoot(root.id, { password: `${password}!` }), { code: 'auth' })
  await client.updateRoot(root.id, { password })
  await client.listRoots()

  assert.match(transcript, /a\.mp3/)
  assert.doesNotMatch(transcript, new RegExp(password))
})
