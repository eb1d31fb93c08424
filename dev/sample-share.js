// Serves the sample share: from a private smbd, or from the in-memory stand-in without Samba.
import { readFileSync, readdirSync, statSync } from 'node:fs'
import path from 'node:path'
import { connect } from '@pleat/desktop/host/drivers/connect.js'
import { probeHost } from '@pleat/desktop/host/drivers/probe-host.js'
import { findProgram } from '@pleat/desktop/host/programs.js'
import { createMemoryShare } from '../test/stand-ins/memory-share.js'
import { SAMPLE_LOGIN } from './logins.js'
import { startSamba } from './samba.js'
import { SAMPLE_SHARE_DIRECTORY } from './samples/paths.js'

const SHARE_NAME = 'samples'
// The reserved .invalid domain never resolves, so the stand-in cannot shadow a real server.
const STAND_IN_HOST = 'stand-in.invalid'

/**
 * @typedef {object} SampleShare
 * @property {object} fields The share's address and credentials, for `addRoot` and `updateRoot`.
 * @property {object} driverOverrides For `openLibrary`.
 * @property {() => Promise<void>} stop
 */

export const isSampleShareRoot = (root) =>
  root.share === SHARE_NAME && ['127.0.0.1', STAND_IN_HOST].includes(root.host)

async function startSambaShare() {
  const { port, stop } = await startSamba({ directory: SAMPLE_SHARE_DIRECTORY, share: SHARE_NAME })
  const fields = { host: '127.0.0.1', port, share: SHARE_NAME, ...SAMPLE_LOGIN }
  return { fields, driverOverrides: {}, stop }
}

/** @returns {SampleShare} */
export function createStandInShare() {
  const memoryShare = createMemoryShare()
  memoryShare.setPassword(SAMPLE_LOGIN.password)
  for (const relativePath of readdirSync(SAMPLE_SHARE_DIRECTORY, { recursive: true })) {
    const absolutePath = path.join(SAMPLE_SHARE_DIRECTORY, relativePath)
    const content = statSync(absolutePath).isFile() ? readFileSync(absolutePath) : null
    memoryShare.putEntry(relativePath.replaceAll(path.sep, '/'), content)
  }

  return {
    fields: { host: STAND_IN_HOST, port: 445, share: SHARE_NAME, ...SAMPLE_LOGIN },
    driverOverrides: {
      connect: (target) =>
        target.host === STAND_IN_HOST ? memoryShare.connect(target) : connect(target),
      probeHost: async (host, port) => host === STAND_IN_HOST || probeHost(host, port),
    },
    stop: async () => memoryShare.setOffline(true),
  }
}

/** @returns {Promise<SampleShare>} */
export async function startSampleShare() {
  // macOS has an smbd of its own, which is not Samba and has no pdbedit.
  if (findProgram('smbd') && findProgram('pdbedit')) return startSambaShare()
  console.log('Samba is not installed, so the sample share is an in-memory stand-in.')
  return createStandInShare()
}
