// The handshake from a TCP connection to an attached share: negotiate, authenticate, tree connect.
import {
  STATUS,
  createClosedError,
  createOldProtocolError,
  translateSetupStatus,
} from '@pleat/core/smb-errors'
import { openConnection } from '../connection/connection.js'
import { DIALECT } from '../dialects.js'
import { createNegotiateRequest, parseNegotiateResponse } from './negotiate.js'
import { authenticateUser } from './session-setup.js'
import { isSmb1OnlyServer } from './smb1-probe.js'
import { connectTree } from './tree-connect.js'

/**
 * @typedef {object} Session One connection with one authenticated user and one share.
 * @property {import('../connection/connection.js').Connection} connection
 * @property {boolean} isGuest
 * @property {number} maxReadBytes The server's limit for one READ.
 * @property {number} maxQueryBytes The server's limit for one QUERY_DIRECTORY.
 */

/**
 * @param {import('@pleat/core/drivers').SmbTarget} target
 * @param {{ timeoutMs: number, signal: AbortSignal }} options `signal` closes the connection.
 * @returns {Promise<Session>}
 */
export async function openSession(target, { timeoutMs, signal }) {
  if (signal.aborted) throw createClosedError()
  const connection = openConnection({ host: target.host, port: target.port, timeoutMs }, signal)
  try {
    return await performHandshake(connection, target)
  } catch (error) {
    connection.close()
    throw error
  }
}

async function performHandshake(connection, target) {
  const negotiation = await negotiateDialect(connection, target)
  const { dialect, isMultiCredit, isSigningRequired, maxReadBytes, maxQueryBytes } = negotiation
  connection.updateSettings({ isMultiCredit })

  const authentication = await authenticateUser(connection, target, negotiation)
  const { isGuest, signer, cipher } = authentication

  function enableEncryption() {
    // Without a cipher, as in a guest session, the server would deny every request.
    if (!cipher) {
      throw translateSetupStatus(STATUS.ACCESS_DENIED, { username: target.username, isGuest })
    }
    connection.updateSettings({ cipher })
  }

  if (authentication.isEncryptionRequired) enableEncryption()
  // SMB 3.1.1 requires a signed TREE_CONNECT even when signing is optional.
  if (isSigningRequired || dialect === DIALECT.SMB_3_1_1) connection.updateSettings({ signer })
  const tree = await connectTree(connection, target, authentication)
  connection.updateSettings({ treeId: tree.treeId, signer: isSigningRequired ? signer : null })
  if (tree.isEncryptionRequired) enableEncryption()

  return { connection, isGuest, maxReadBytes, maxQueryBytes }
}

async function negotiateDialect(connection, target) {
  try {
    const response = await connection.sendRequest(createNegotiateRequest())
    const messages = [response.requestMessage, response.message]
    return { ...parseNegotiateResponse(response), messages }
  } catch (error) {
    // An SMB 1 server rejects an SMB2 NEGOTIATE with an error status or by disconnecting.
    const isRejected = error.code === 'server' || error.cause?.code === 'ECONNRESET'
    if (isRejected && (await isSmb1OnlyServer(target))) throw createOldProtocolError()
    throw error
  }
}
