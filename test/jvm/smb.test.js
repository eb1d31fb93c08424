// Runs the ShareClient contract against the phone's SMB driver and the Kotlin client, on Samba.
import assert from 'node:assert/strict'
import { readFileSync } from 'node:fs'
import { after, describe, it } from 'node:test'
import { createSmbDriver } from '../../packages/app/native/smb.js'
import { defineSmbTests, startTestBackend } from '../contract/smb-suite.js'
import { requirePrograms } from '../support/programs.js'
import { startBridge } from './bridge.js'

const readText = (relativePath) => readFileSync(new URL(relativePath, import.meta.url), 'utf8')

describe('Kotlin SMB client', requirePrograms('smbd'), () => {
  const bridge = startBridge()
  after(bridge.stop)
  const { connectShare, probeHost } = createSmbDriver(bridge.smbModule)

  defineSmbTests(connectShare)

  it('probes a listening port as reachable', async (t) => {
    const { target } = await startTestBackend(t)
    assert.equal(await probeHost(target.host, target.port), true)
  })

  it('probes a closed port as unreachable', async (t) => {
    const { samba, target } = await startTestBackend(t)
    await samba.kill()
    assert.equal(await probeHost(target.host, target.port), false)
  })

  it('reports a closed port as a refused connection', async (t) => {
    const { samba, target } = await startTestBackend(t)
    await samba.kill()
    await assert.rejects(connectShare(target), /cannot be reached on this port/)
  })

  it('is tested with the smbj version that Gradle builds with', () => {
    const [, expected] = /smbj:([\d.]+)/.exec(
      readText('../../packages/app/modules/smb/android/build.gradle'),
    )
    const [, actual] = /<smbj.version>([\d.]+)/.exec(readText('pom.xml'))
    assert.equal(actual, expected)
  })
})
