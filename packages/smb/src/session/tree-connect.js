// TREE_CONNECT (MS-SMB2 2.2.9, 2.2.10): attaches a session to a share.
import { STATUS, createShareNotFoundError, translateSetupStatus } from '@pleat/core/smb-errors'
import { COMMAND, HEADER_BYTES } from '../connection/header.js'
import { UINT16, UINT32, UINT8, defineStruct, defineUnused, encodeUtf16 } from '../struct.js'

const SHARE_TYPE_DISK = 1
const SHARE_FLAG_ENCRYPT_DATA = 0x8000

const TREE_CONNECT_REQUEST = defineStruct({
  structureSize: UINT16,
  flags: defineUnused(2),
  pathOffset: UINT16,
  pathLength: UINT16,
})

const TREE_CONNECT_RESPONSE = defineStruct({
  structureSize: UINT16,
  shareType: UINT8,
  reserved: defineUnused(1),
  shareFlags: UINT32,
})

function createTreeConnectRequest({ host, share }) {
  const uncPath = encodeUtf16(`\\\\${host}\\${share}`)
  const fields = {
    structureSize: 9,
    pathOffset: HEADER_BYTES + TREE_CONNECT_REQUEST.size,
    pathLength: uncPath.length,
  }
  return {
    command: COMMAND.TREE_CONNECT,
    encodeBody: () => TREE_CONNECT_REQUEST.encode(fields, uncPath),
  }
}

/**
 * @param {import('../connection/connection.js').Connection} connection
 * @param {import('@pleat/core/drivers').SmbTarget} target
 * @param {import('./session-setup.js').Authentication} authentication
 * @returns {Promise<{ treeId: number, isEncryptionRequired: boolean }>}
 */
export async function connectTree(connection, target, { isGuest }) {
  const { status, message, treeId } = await connection.sendRequest(createTreeConnectRequest(target))
  if (status !== STATUS.SUCCESS) {
    throw translateSetupStatus(status, { username: target.username, isGuest })
  }
  const { shareType, shareFlags } = TREE_CONNECT_RESPONSE.decode(message, HEADER_BYTES)
  if (shareType !== SHARE_TYPE_DISK) throw createShareNotFoundError()
  return { treeId, isEncryptionRequired: Boolean(shareFlags & SHARE_FLAG_ENCRYPT_DATA) }
}
