// NEGOTIATE (MS-SMB2 2.2.3, 2.2.4): selects the dialect, size limits and cipher.
import { randomBytes } from 'node:crypto'
import { STATUS, createProtocolError, translateStatus } from '@pleat/core/smb-errors'
import { BYTES_PER_CREDIT } from '../connection/credits.js'
import { COMMAND, HEADER_BYTES } from '../connection/header.js'
import { DIALECT } from '../dialects.js'
import { CIPHER } from '../security/encryption.js'
import {
  UINT16,
  UINT32,
  alignTo8,
  defineBytes,
  defineStruct,
  defineUnused,
  padTo8,
  sliceBytes,
} from '../struct.js'

export const SECURITY_MODE = { SIGNING_ENABLED: 0x1, SIGNING_REQUIRED: 0x2 }

const CAPABILITY = { LARGE_MTU: 0x04, ENCRYPTION: 0x40 }
const CONTEXT_TYPE = { PREAUTH_INTEGRITY: 1, ENCRYPTION: 2 }
const HASH_ALGORITHM_SHA512 = 1
const NO_CIPHER = 0
const SALT_BYTES = 32

const NEGOTIATE_REQUEST = defineStruct({
  structureSize: UINT16,
  dialectCount: UINT16,
  securityMode: UINT16,
  reserved1: defineUnused(2),
  capabilities: UINT32,
  clientGuid: defineBytes(16),
  contextOffset: UINT32,
  contextCount: UINT16,
  reserved2: defineUnused(2),
})

const NEGOTIATE_RESPONSE = defineStruct({
  structureSize: UINT16,
  securityMode: UINT16,
  dialect: UINT16,
  contextCount: UINT16,
  serverGuid: defineUnused(16),
  capabilities: UINT32,
  maxTransactSize: UINT32,
  maxReadSize: UINT32,
  maxWriteSize: defineUnused(4),
  timestamps: defineUnused(16),
  securityBuffer: defineUnused(4),
  contextOffset: UINT32,
})

const CONTEXT_HEADER = defineStruct({ type: UINT16, length: UINT16, reserved: defineUnused(4) })
const CIPHER_SELECTION = defineStruct({ cipherCount: UINT16, cipherId: UINT16 })

/**
 * @typedef {object} Negotiation
 * @property {number} dialect
 * @property {boolean} isSigningRequired
 * @property {boolean} isMultiCredit
 * @property {number} maxReadBytes
 * @property {number} maxQueryBytes
 * @property {number} cipherId 0 if the connection cannot be encrypted.
 */

function encodeUint16Array(values) {
  const buffer = Buffer.alloc(values.length * 2)
  values.forEach((value, index) => buffer.writeUInt16LE(value, index * 2))
  return buffer
}

const encodeContext = (type, data) => CONTEXT_HEADER.encode({ type, length: data.length }, data)

function encodeEncryptionContext() {
  const cipherIds = Object.values(CIPHER)
  return encodeContext(CONTEXT_TYPE.ENCRYPTION, encodeUint16Array([cipherIds.length, ...cipherIds]))
}

function encodePreauthContext() {
  const hashAlgorithms = [HASH_ALGORITHM_SHA512]
  const fields = encodeUint16Array([hashAlgorithms.length, SALT_BYTES, ...hashAlgorithms])
  const salt = randomBytes(SALT_BYTES)
  return encodeContext(CONTEXT_TYPE.PREAUTH_INTEGRITY, Buffer.concat([fields, salt]))
}

function encodeNegotiateBody() {
  const dialects = Object.values(DIALECT)
  const dialectList = encodeUint16Array(dialects)
  const contexts = [padTo8(encodePreauthContext()), encodeEncryptionContext()]
  const fields = {
    structureSize: 36,
    dialectCount: dialects.length,
    securityMode: SECURITY_MODE.SIGNING_ENABLED,
    capabilities: CAPABILITY.LARGE_MTU | CAPABILITY.ENCRYPTION,
    // Unique per connection, because Samba serves all connections of one GUID in one process.
    clientGuid: randomBytes(16),
    contextOffset: HEADER_BYTES + alignTo8(NEGOTIATE_REQUEST.size + dialectList.length),
    contextCount: contexts.length,
  }
  return Buffer.concat([padTo8(NEGOTIATE_REQUEST.encode(fields, dialectList)), ...contexts])
}

export const createNegotiateRequest = () => ({
  command: COMMAND.NEGOTIATE,
  encodeBody: encodeNegotiateBody,
})

/** @returns {Negotiation} */
export function parseNegotiateResponse({ status, message }) {
  if (status !== STATUS.SUCCESS) throw translateStatus(status)
  const fields = NEGOTIATE_RESPONSE.decode(message, HEADER_BYTES)
  const { dialect, securityMode, capabilities, maxReadSize, maxTransactSize } = fields
  assertOffered('dialect', dialect, DIALECT)
  if (maxReadSize === 0 || maxTransactSize === 0) {
    throw createProtocolError('MaxReadSize or MaxTransactSize is 0')
  }

  const isMultiCredit = dialect > DIALECT.SMB_2_0_2 && Boolean(capabilities & CAPABILITY.LARGE_MTU)
  const maxPayloadBytes = isMultiCredit ? Infinity : BYTES_PER_CREDIT
  return {
    dialect,
    isSigningRequired: Boolean(securityMode & SECURITY_MODE.SIGNING_REQUIRED),
    isMultiCredit,
    maxReadBytes: Math.min(maxReadSize, maxPayloadBytes),
    maxQueryBytes: Math.min(maxTransactSize, maxPayloadBytes),
    cipherId: parseCipherId(message, fields),
  }
}

function parseCipherId(message, { dialect, capabilities, contextOffset, contextCount }) {
  if (dialect < DIALECT.SMB_3_0) return NO_CIPHER
  if (dialect < DIALECT.SMB_3_1_1) {
    return capabilities & CAPABILITY.ENCRYPTION ? CIPHER.AES_128_CCM : NO_CIPHER
  }

  const context = parseContexts(message, contextOffset, contextCount).get(CONTEXT_TYPE.ENCRYPTION)
  const cipherId = context ? CIPHER_SELECTION.decode(context).cipherId : NO_CIPHER
  if (cipherId !== NO_CIPHER) assertOffered('cipher', cipherId, CIPHER)
  return cipherId
}

function parseContexts(message, contextOffset, contextCount) {
  const dataByType = new Map()
  let offset = contextOffset
  for (let index = 0; index < contextCount; index += 1) {
    const { type, length } = CONTEXT_HEADER.decode(message, offset)
    dataByType.set(type, sliceBytes(message, offset + CONTEXT_HEADER.size, length))
    offset += alignTo8(CONTEXT_HEADER.size + length)
  }
  return dataByType
}

function assertOffered(fieldName, value, offeredValues) {
  if (!Object.values(offeredValues).includes(value)) {
    throw createProtocolError(`Server selected ${fieldName} ${value}, which was not offered`)
  }
}
