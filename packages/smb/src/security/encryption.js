// Frame encryption with the transform header (MS-SMB2 2.2.41, 3.1.4.3).
import { createCipheriv, createDecipheriv } from 'node:crypto'
import { createProtocolError } from '@pleat/core/smb-errors'
import { PROTOCOL_ID } from '../connection/header.js'
import {
  UINT16,
  UINT32,
  UINT64,
  defineBytes,
  defineStruct,
  defineUnused,
  sliceBytes,
} from '../struct.js'

/** In order of preference. */
export const CIPHER = { AES_128_GCM: 2, AES_128_CCM: 1, AES_256_GCM: 4, AES_256_CCM: 3 }

const CIPHER_PARAMETERS = {
  [CIPHER.AES_128_GCM]: { algorithm: 'aes-128-gcm', keyBytes: 16, nonceBytes: 12 },
  [CIPHER.AES_128_CCM]: { algorithm: 'aes-128-ccm', keyBytes: 16, nonceBytes: 11 },
  [CIPHER.AES_256_GCM]: { algorithm: 'aes-256-gcm', keyBytes: 32, nonceBytes: 12 },
  [CIPHER.AES_256_CCM]: { algorithm: 'aes-256-ccm', keyBytes: 32, nonceBytes: 11 },
}

const CIPHER_OPTIONS = { authTagLength: 16 }
const TRANSFORM_FLAG_ENCRYPTED = 1
const TRANSFORM_HEADER = defineStruct({
  protocolId: UINT32,
  authTag: defineBytes(16),
  nonce: defineBytes(16),
  plaintextLength: UINT32,
  reserved: defineUnused(2),
  flags: UINT16,
  sessionId: UINT64,
})
const NONCE_OFFSET = 20

const getAssociatedData = (frame) => frame.subarray(NONCE_OFFSET, TRANSFORM_HEADER.size)

export const getCipherKeyBytes = (cipherId) => CIPHER_PARAMETERS[cipherId].keyBytes

/**
 * @typedef {object} Cipher
 * @property {(plaintext: Buffer) => Buffer} encryptFrame
 * @property {(frame: Buffer) => Buffer} decryptFrame Throws a 'protocol' error for an invalid tag.
 */

/** @returns {Cipher} */
export function createCipher({ cipherId, sessionId, encryptionKey, decryptionKey }) {
  const { algorithm, nonceBytes } = CIPHER_PARAMETERS[cipherId]
  // The key is unique to this session, so a counter never repeats a nonce.
  let frameCount = 0n

  function encryptFrame(plaintext) {
    frameCount += 1n
    const nonce = Buffer.alloc(nonceBytes)
    nonce.writeBigUInt64LE(frameCount)
    const plaintextLength = plaintext.length
    const header = {
      protocolId: PROTOCOL_ID.ENCRYPTED,
      nonce,
      plaintextLength,
      flags: TRANSFORM_FLAG_ENCRYPTED,
      sessionId,
    }
    const cipher = createCipheriv(algorithm, encryptionKey, nonce, CIPHER_OPTIONS)
    cipher.setAAD(getAssociatedData(TRANSFORM_HEADER.encode(header)), { plaintextLength })
    const ciphertext = cipher.update(plaintext)
    cipher.final()
    return TRANSFORM_HEADER.encode({ ...header, authTag: cipher.getAuthTag() }, ciphertext)
  }

  function decryptFrame(frame) {
    const { authTag, nonce: nonceField, plaintextLength } = TRANSFORM_HEADER.decode(frame)
    const ciphertext = sliceBytes(frame, TRANSFORM_HEADER.size, plaintextLength)
    const nonce = nonceField.subarray(0, nonceBytes)
    const decipher = createDecipheriv(algorithm, decryptionKey, nonce, CIPHER_OPTIONS)
    decipher.setAuthTag(authTag)
    decipher.setAAD(getAssociatedData(frame), { plaintextLength })
    const plaintext = decipher.update(ciphertext)
    try {
      decipher.final()
    } catch (error) {
      throw createProtocolError(`Decryption failed: ${error.message}`)
    }
    return plaintext
  }

  return { encryptFrame, decryptFrame }
}
