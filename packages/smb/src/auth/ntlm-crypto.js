// The NTLMv2 challenge response (MS-NLMP 3.3.2) and message signature (3.4.4.2).
import { createHash, createHmac } from 'node:crypto'
import md4 from 'js-md4'
import {
  UINT32,
  UINT64,
  UINT8,
  defineBytes,
  defineStruct,
  defineUnused,
  encodeUtf16,
} from '../struct.js'
import { encryptRc4 } from './rc4.js'

const CLIENT_CHALLENGE = defineStruct({
  responseVersion: UINT8,
  maxResponseVersion: UINT8,
  reserved1: defineUnused(6),
  timestamp: UINT64,
  clientChallenge: defineBytes(8),
  reserved2: defineUnused(4),
})
const SIGNATURE = defineStruct({
  version: UINT32,
  checksum: defineBytes(8),
  sequenceNumber: UINT32,
})
const ZERO_UINT32 = Buffer.alloc(4)

export const computeHmacMd5 = (key, ...buffers) =>
  createHmac('md5', key).update(Buffer.concat(buffers)).digest()

/** Servers map each UTF-16 code unit to one other, so "ß" must not expand to "SS". */
function convertToUpperCase(text) {
  const convertCodeUnit = (unit) => (unit.toUpperCase().length === 1 ? unit.toUpperCase() : unit)
  return text.split('').map(convertCodeUnit).join('')
}

/** NTOWFv2 in the specification. */
export function computeResponseKey({ domain, username, password }) {
  const passwordHash = Buffer.from(md4.arrayBuffer(encodeUtf16(password)))
  return computeHmacMd5(passwordHash, encodeUtf16(convertToUpperCase(username) + domain))
}

export function computeChallengeResponses(responseKey, challenge) {
  const { serverChallenge, clientChallenge, timestamp, targetInfo } = challenge
  const clientData = CLIENT_CHALLENGE.encode(
    { responseVersion: 1, maxResponseVersion: 1, timestamp, clientChallenge },
    targetInfo,
    ZERO_UINT32,
  )
  const ntProof = computeHmacMd5(responseKey, serverChallenge, clientData)
  const lmProof = computeHmacMd5(responseKey, serverChallenge, clientChallenge)
  return {
    ntResponse: Buffer.concat([ntProof, clientData]),
    lmResponse: Buffer.concat([lmProof, clientChallenge]),
    sessionBaseKey: computeHmacMd5(responseKey, ntProof),
  }
}

/** @param {'signing' | 'sealing'} purpose */
export function deriveClientKey(sessionKey, purpose) {
  const constant = `session key to client-to-server ${purpose} key magic constant\0`
  return createHash('md5').update(sessionKey).update(constant).digest()
}

/** Signs with sequence number 0. SMB needs only this one NTLM signature, for SPNEGO. */
export function signFirstMessage({ sessionKey, isKeyExchanged }, message) {
  const signingKey = deriveClientKey(sessionKey, 'signing')
  const mac = computeHmacMd5(signingKey, ZERO_UINT32, message).subarray(0, 8)
  const checksum = isKeyExchanged ? encryptRc4(deriveClientKey(sessionKey, 'sealing'), mac) : mac
  return SIGNATURE.encode({ version: 1, checksum, sequenceNumber: 0 })
}
