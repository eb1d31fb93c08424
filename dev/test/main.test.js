// A smoke test of `npm run dev`. The tests share one launch, and do not wait for the bundle.
import assert from 'node:assert/strict'
import { after, before, describe, test } from 'node:test'
import { startCommand } from '../../test/support/commands.js'
import { sendHttpRequest } from '../../test/support/http.js'
import { createNoKeyringEnv } from '../../test/support/keyring.js'
import {
  NON_LINUX_SKIP_REASON,
  listListeningAddresses,
  listProcessTree,
  waitForProcessesToExit,
} from '../../test/support/process-tree.js'
import { createTemporaryDirectory } from '../../test/support/temporary-directory.js'
import { findFreePort } from '../samba.js'

describe('npm run dev', { skip: NON_LINUX_SKIP_REASON }, () => {
  let port
  let command

  function startDevCommand() {
    const args = ['--port', String(port), '--data-dir', createTemporaryDirectory()]
    return startCommand('dev/main.js', { args, env: createNoKeyringEnv() })
  }

  before(async () => {
    port = await findFreePort('127.0.0.1')
    command = startDevCommand()
    await command.waitForOutput(/Bundling Pleat/)
  })
  after(() => command.stop())

  test('serves the page of the dev entry point', async () => {
    const response = await sendHttpRequest(`http://127.0.0.1:${port}`)
    assert.match(response.body, /<script src="\/dev\/index(\.js)?\.bundle/)
  })

  test('Metro, the host and the sample share listen on loopback only', () => {
    assert.deepEqual(listListeningAddresses(listProcessTree(command.pid)), ['127.0.0.1'])
  })

  test('a second launch on the same port exits with one line', async () => {
    const secondCommand = startDevCommand()
    assert.equal(await secondCommand.waitForExit(), 1)
    assert.match(secondCommand.getOutput(), /^Port \d+ is not available .*\n$/)
  })

  test('Ctrl-C leaves no process running', async () => {
    const pids = listProcessTree(command.pid)
    command.interrupt()
    assert.equal(await command.waitForExit(), 0)
    await waitForProcessesToExit(pids)
  })
})
