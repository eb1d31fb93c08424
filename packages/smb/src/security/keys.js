// Derives a session's signing and encryption keys (MS-SMB2 3.1.4.2, 3.2.5.3.1).
import { createHash, createHmac } from 'node:crypto'
import { DIALECT } from '../dialects.js'

const SIGNING_KEY_BYTES = 16
const SHA512_BYTES = 64

/**
 * @typedef {object} KeyMaterial
 * @property {number} dialect
 * @property {Buffer} sessionKey
 * @property {Buffer} preauthHash Used by SMB 3.1.1 only.
 */

function encodeUint32BigEndian(value) {
  const buffer = Buffer.alloc(4)
  buffer.writeUInt32BE(value)
  return buffer
}

/** SP 800-108 in counter mode. One HMAC-SHA256 iteration yields up to 32 bytes. */
function deriveKey(sessionKey, label, context, keyBytes) {
  return createHmac('sha256', sessionKey)
    .update(encodeUint32BigEndian(1))
    .update(label)
    .update('\0')
    .update(context)
    .update(encodeUint32BigEndian(keyBytes * 8))
    .digest()
    .subarray(0, keyBytes)
}

/** @param {Buffer[]} messages Every NEGOTIATE and SESSION_SETUP message but the last response. */
export function computePreauthHash(messages) {
  return messages.reduce(
    (hash, message) => createHash('sha512').update(hash).update(message).digest(),
    Buffer.alloc(SHA512_BYTES),
  )
}

/** @param {KeyMaterial} keyMaterial */
export function deriveSigningKey({ dialect, sessionKey, preauthHash }) {
  if (dialect < DIALECT.SMB_3_0) return sessionKey
  return dialect === DIALECT.SMB_3_1_1
    ? deriveKey(sessionKey, 'SMBSigningKey\0', preauthHash, SIGNING_KEY_BYTES)
    : deriveKey(sessionKey, 'SMB2AESCMAC\0', 'SmbSign\0', SIGNING_KEY_BYTES)
}

/**
 * @param {KeyMaterial} keyMaterial
 * @param {number} keyBytes
 */
export function deriveCipherKeys({ dialect, sessionKey, preauthHash }, keyBytes) {
  if (dialect === DIALECT.SMB_3_1_1) {
    return {
      encryptionKey: deriveKey(sessionKey, 'SMBC2SCipherKey\0', preauthHash, keyBytes),
      decryptionKey: deriveKey(sessionKey, 'SMBS2CCipherKey\0', preauthHash, keyBytes),
    }
  }
  return {
    encryptionKey: deriveKey(sessionKey, 'SMB2AESCCM\0', 'ServerIn \0', keyBytes),
    decryptionKey: deriveKey(sessionKey, 'SMB2AESCCM\0', 'ServerOut\0', keyBytes),
  }
}
