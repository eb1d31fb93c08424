// SESSION_SETUP (MS-SMB2 2.2.5, 2.2.6, 3.2.5.3): authenticates once and derives the session's keys.
import { STATUS, translateSetupStatus } from '@pleat/core/smb-errors'
import { NTLM_NEGOTIATE_MESSAGE, respondToChallenge } from '../auth/ntlm.js'
import { encodeInitialToken, encodeResponseToken, parseResponseToken } from '../auth/spnego.js'
import { COMMAND, HEADER_BYTES, HEADER_FLAG } from '../connection/header.js'
import { DIALECT } from '../dialects.js'
import { createCipher, getCipherKeyBytes } from '../security/encryption.js'
import { computePreauthHash, deriveCipherKeys, deriveSigningKey } from '../security/keys.js'
import { createSigner } from '../security/signing.js'
import { UINT16, UINT8, defineStruct, defineUnused, sliceBytes } from '../struct.js'
import { SECURITY_MODE } from './negotiate.js'

const SESSION_FLAG = { GUEST: 0x1, ANONYMOUS: 0x2, ENCRYPT_DATA: 0x4 }

// Windows and macOS grant guest access to this account, and not to an anonymous session.
const GUEST_CREDENTIALS = { domain: '', username: 'Guest', password: '' }

const SESSION_SETUP_REQUEST = defineStruct({
  structureSize: UINT16,
  flags: defineUnused(1),
  securityMode: UINT8,
  capabilities: defineUnused(4),
  channel: defineUnused(4),
  tokenOffset: UINT16,
  tokenLength: UINT16,
  previousSessionId: defineUnused(8),
})

const SESSION_SETUP_RESPONSE = defineStruct({
  structureSize: UINT16,
  sessionFlags: UINT16,
  tokenOffset: UINT16,
  tokenLength: UINT16,
})

/**
 * @typedef {object} Authentication A guest session has no keys, so no signer and no cipher.
 * @property {boolean} isGuest
 * @property {boolean} isEncryptionRequired
 * @property {import('../security/signing.js').Signer | null} signer
 * @property {import('../security/encryption.js').Cipher | null} cipher
 */

function createSessionSetupRequest(token) {
  const fields = {
    structureSize: 25,
    securityMode: SECURITY_MODE.SIGNING_ENABLED,
    tokenOffset: HEADER_BYTES + SESSION_SETUP_REQUEST.size,
    tokenLength: token.length,
  }
  return {
    command: COMMAND.SESSION_SETUP,
    encodeBody: () => SESSION_SETUP_REQUEST.encode(fields, token),
  }
}

/**
 * @param {import('../connection/connection.js').Connection} connection
 * @param {import('@pleat/core/drivers').SmbTarget} target
 * @param {import('./negotiate.js').Negotiation & { messages: Buffer[] }} negotiation
 * @returns {Promise<Authentication>}
 */
export async function authenticateUser(connection, target, negotiation) {
  const isGuestRequested = target.username === ''
  const credentials = isGuestRequested ? { ...target, ...GUEST_CREDENTIALS } : target

  async function exchangeToken(token, expectedStatus) {
    const response = await connection.sendRequest(createSessionSetupRequest(token))
    if (response.status !== expectedStatus) {
      throw translateSetupStatus(response.status, { username: target.username })
    }
    return { ...response, ...SESSION_SETUP_RESPONSE.decode(response.message, HEADER_BYTES) }
  }

  const initialToken = encodeInitialToken(NTLM_NEGOTIATE_MESSAGE)
  const challenge = await exchangeToken(initialToken, STATUS.MORE_PROCESSING_REQUIRED)
  const { sessionId, tokenOffset, tokenLength } = challenge
  connection.updateSettings({ sessionId })

  const challengeToken = sliceBytes(challenge.message, tokenOffset, tokenLength)
  const ntlmResponse = respondToChallenge(parseResponseToken(challengeToken), credentials)
  const result = await exchangeToken(encodeResponseToken(ntlmResponse), STATUS.SUCCESS)

  const isEncryptionRequired = Boolean(result.sessionFlags & SESSION_FLAG.ENCRYPT_DATA)
  if (result.sessionFlags & (SESSION_FLAG.GUEST | SESSION_FLAG.ANONYMOUS)) {
    return { isGuest: true, isEncryptionRequired, signer: null, cipher: null }
  }

  const { dialect, cipherId } = negotiation
  const preauthHash = computePreauthHash([
    ...negotiation.messages,
    challenge.requestMessage,
    challenge.message,
    result.requestMessage,
  ])
  const keyMaterial = { dialect, sessionKey: ntlmResponse.sessionKey, preauthHash }
  const signer = createSigner(dialect, deriveSigningKey(keyMaterial))
  // In SMB 3.1.1 this signature is mandatory, and covers the whole handshake through the hash.
  if (dialect === DIALECT.SMB_3_1_1 || result.flags & HEADER_FLAG.SIGNED) {
    signer.verifyMessage(result.message)
  }
  const cipher = cipherId ? createSessionCipher(cipherId, sessionId, keyMaterial) : null
  return { isGuest: isGuestRequested, isEncryptionRequired, signer, cipher }
}

function createSessionCipher(cipherId, sessionId, keyMaterial) {
  const keys = deriveCipherKeys(keyMaterial, getCipherKeyBytes(cipherId))
  return createCipher({ cipherId, sessionId, ...keys })
}
