// Message signing and verification (MS-SMB2 3.1.4.1, 3.1.5.1).
import { createHmac, timingSafeEqual } from 'node:crypto'
import { createProtocolError } from '@pleat/core/smb-errors'
import { HEADER_BYTES, SIGNATURE_OFFSET } from '../connection/header.js'
import { DIALECT } from '../dialects.js'
import { computeAesCmac } from './aes-cmac.js'

const SIGNATURE_BYTES = HEADER_BYTES - SIGNATURE_OFFSET

function computeHmacSha256(key, message) {
  return createHmac('sha256', key).update(message).digest().subarray(0, SIGNATURE_BYTES)
}

/**
 * @typedef {object} Signer Both functions modify the message's signature field in place.
 * @property {(message: Buffer) => void} signMessage
 * @property {(message: Buffer) => void} verifyMessage Throws a 'protocol' error on a mismatch.
 */

/** @returns {Signer} */
export function createSigner(dialect, key) {
  const computeMac = dialect < DIALECT.SMB_3_0 ? computeHmacSha256 : computeAesCmac

  function signMessage(message) {
    message.fill(0, SIGNATURE_OFFSET, HEADER_BYTES)
    message.set(computeMac(key, message), SIGNATURE_OFFSET)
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
