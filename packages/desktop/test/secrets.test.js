// The Secrets driver on a system without a keyring.
import assert from 'node:assert/strict'
import { randomUUID } from 'node:crypto'
import { describe, test } from 'node:test'
import { createNoKeyringEnv } from '../../../test/support/keyring.js'
import { NON_LINUX_SKIP_REASON } from '../../../test/support/process-tree.js'
import { createSecrets } from '../host/drivers/secrets.js'

Object.assign(process.env, createNoKeyringEnv())

describe('secrets without a keyring', { skip: NON_LINUX_SKIP_REASON }, () => {
  test('a password is available for the rest of the launch', async () => {
    const secrets = createSecrets()
    const expected = randomUUID()
    await secrets.set('root.1', expected)
    assert.equal(await secrets.get('root.1'), expected)
  })

  test('a password is not available to the next launch', async () => {
    await createSecrets().set('root.1', randomUUID())
    assert.equal(await createSecrets().get('root.1'), null)
  })

  test('a deleted password is null', async () => {
    const secrets = createSecrets()
    await secrets.set('root.1', randomUUID())
    await secrets.delete('root.1')
    assert.equal(await secrets.get('root.1'), null)
  })
})
