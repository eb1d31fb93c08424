// Set-up that the client's tests share.
import { createTestConnector, startTestBackend } from '../../../test/contract/smb-suite.js'
import { connectShare } from '../src/index.js'
import { SYNCHRONOUS_READS, startFrameProxy } from './frame-proxy.js'

export const connectForTest = createTestConnector(connectShare)

/** Starts Samba with the contract's fixture tree behind a frame proxy. */
export async function startProxiedShare(t, { variant, settings } = {}) {
  const backend = await startTestBackend(t, {
    variant,
    settings: { ...SYNCHRONOUS_READS, ...settings },
  })
  return { backend, proxy: await startFrameProxy(t, backend.target) }
}

export async function connectProxiedClient(t, sambaOptions) {
  const { backend, proxy } = await startProxiedShare(t, sambaOptions)
  const client = await connectForTest(t, proxy.target)
  proxy.requestFrames = []
  return { backend, proxy, client }
}
