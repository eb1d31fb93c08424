// Message signing and verification (MS-SMB2 3.1.4.1, 3.1.5.1).
import { createCipheriv, createHmac, timingSafeEqual } from 'node:crypto'
import { createProtocolError } from '@pleat/core/smb-errors'
import { HEADER_BYTES, HEADER_FLAG, SIGNATURE_OFFSET, parseHeader } from '../connection/header.js'
import { UINT32, UINT64, defineStruct } from '../struct.js'
import { computeAesCmac } from './aes-cmac.js'

/** In order of preference. */
export const SIGNING_ALGORITHM = { AES_GMAC: 2, AES_CMAC: 1, HMAC_SHA256: 0 }

const SIGNATURE_BYTES = HEADER_BYTES - SIGNATURE_OFFSET
const GMAC_NONCE = defineStruct({ messageId: UINT64, senderFlags: UINT32 })

function computeHmacSha256(key, message) {
  return createHmac('sha256', key).update(message).digest().subarray(0, SIGNATURE_BYTES)
}

function computeAesGmac(key, message) {
  const { messageId, flags } = parseHeader(message)
  const nonce = GMAC_NONCE.encode({ messageId, senderFlags: flags & HEADER_FLAG.RESPONSE })
  const cipher = createCipheriv('aes-128-gcm', key, nonce).setAAD(message)
  cipher.final()
  return cipher.getAuthTag()
}

const MAC_FUNCTIONS = {
  [SIGNING_ALGORITHM.AES_GMAC]: computeAesGmac,
  [SIGNING_ALGORITHM.AES_CMAC]: computeAesCmac,
  [SIGNING_ALGORITHM.HMAC_SHA256]: computeHmacSha256,
}

/**
 * @typedef {object} Signer Both functions modify the message's signature field in place.
 * @property {(message: Buffer) => void} signMessage
 * @property {(message: Buffer) => void} verifyMessage Throws a 'protocol' error on a mismatch.
 */

/** @returns {Signer} */
export function createSigner(algorithmId, key) {
  function signMessage(message) {
    message.fill(0, SIGNATURE_OFFSET, HEADER_BYTES)
    message.set(MAC_FUNCTIONS[algorithmId](key, message), SIGNATURE_OFFSET)
  }

  function verifyMessage(message) {
    const signatureField = message.subarray(SIGNATURE_OFFSET, HEADER_BYTES)
    const receivedSignature = Buffer.from(signatureField)
    signMessage(message)
    if (!timingSafeEqual(receivedSignature, signatureField)) {
      throw createProtocolError('Invalid signature')
    }
  }

  return { signMessage, verifyMessage }
}
