// The desktop's `connect` driver: a ShareClient for a local directory or an SMB share.
import { connectShare } from '@pleat/smb'
import { openLocalDirectory } from './local-directory.js'

/** @type {import('@pleat/core/drivers').Drivers['connect']} */
export function connect(target) {
  return target.kind === 'local' ? openLocalDirectory(target.localUri) : connectShare(target)
}
