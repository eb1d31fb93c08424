// The relay between FFmpeg and the proxy. The transcoder and frame tests cover authenticated reads.
import assert from 'node:assert/strict'
import { test } from 'node:test'
import { startFileServer } from '../../../test/support/file-server.js'
import { sendHttpRequest } from '../../../test/support/http.js'
import { createTemporaryDirectory } from '../../../test/support/temporary-directory.js'
import { startSourceRelay } from '../host/ffmpeg/source-relay.js'

test('the URL in FFmpeg’s arguments does not grant access by itself', async (context) => {
  const server = await startFileServer(createTemporaryDirectory({ 'clip.mkv': 'private' }))
  const relay = await startSourceRelay(server.getUrl('clip.mkv'), assert.ifError)
  context.after(() => Promise.all([relay.close(), server.close()]))

  assert.equal((await sendHttpRequest(relay.url)).status, 407)
})
