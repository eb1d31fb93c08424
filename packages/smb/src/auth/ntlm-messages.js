// The wire format of the three NTLM messages (MS-NLMP 2.2.1) and their attribute list (2.2.2.1).
import { createProtocolError } from '@pleat/core/smb-errors'
import { UINT16, UINT32, defineBytes, defineStruct, defineUnused, sliceBytes } from '../struct.js'

export const NTLM_FLAG = {
  UNICODE: 0x00000001,
  REQUEST_TARGET: 0x00000004,
  SIGN: 0x00000010,
  NTLM: 0x00000200,
  ALWAYS_SIGN: 0x00008000,
  EXTENDED_SESSION_SECURITY: 0x00080000,
  TARGET_INFO: 0x00800000,
  VERSION: 0x02000000,
  KEY_128_BIT: 0x20000000,
  KEY_EXCHANGE: 0x40000000,
}

export const ATTRIBUTE = { END: 0, FLAGS: 6, TIMESTAMP: 7, TARGET_NAME: 9, CHANNEL_BINDINGS: 10 }

const SIGNATURE = Buffer.from('NTLMSSP\0')
const MESSAGE_TYPE = { NEGOTIATE: 1, CHALLENGE: 2, AUTHENTICATE: 3 }
// Product version 10.0, which is informational, and NTLM revision 15.
const VERSION = Buffer.from([10, 0, 0, 0, 0, 0, 0, 15])
// The client echoes the attributes in a message whose length fields have 16 bits.
const MAX_TARGET_INFO_BYTES = 16 * 1024

const PAYLOAD_POINTER = defineStruct({ length: UINT16, maxLength: UINT16, offset: UINT32 })
const POINTER_FIELD = defineBytes(PAYLOAD_POINTER.size)
const ATTRIBUTE_HEADER = defineStruct({ id: UINT16, length: UINT16 })

const NEGOTIATE_MESSAGE = defineStruct({
  signature: defineBytes(8),
  messageType: UINT32,
  flags: UINT32,
  domain: POINTER_FIELD,
  workstation: POINTER_FIELD,
  version: defineBytes(8),
})

const CHALLENGE_MESSAGE = defineStruct({
  signature: defineBytes(8),
  messageType: UINT32,
  targetName: POINTER_FIELD,
  flags: UINT32,
  serverChallenge: defineBytes(8),
  reserved: defineUnused(8),
  targetInfo: POINTER_FIELD,
})

const AUTHENTICATE_MESSAGE = defineStruct({
  signature: defineBytes(8),
  messageType: UINT32,
  lmResponse: POINTER_FIELD,
  ntResponse: POINTER_FIELD,
  domain: POINTER_FIELD,
  username: POINTER_FIELD,
  workstation: POINTER_FIELD,
  encryptedSessionKey: POINTER_FIELD,
  flags: UINT32,
  version: defineBytes(8),
  mic: defineBytes(16),
})

/** Appends each of `payloads` to the structure, and sets the pointer field of the same name. */
function encodeWithPayloads(struct, values, payloads) {
  const pointers = {}
  let offset = struct.size
  for (const [name, { length }] of Object.entries(payloads)) {
    pointers[name] = PAYLOAD_POINTER.encode({ length, maxLength: length, offset })
    offset += length
  }
  return struct.encode(
    { signature: SIGNATURE, version: VERSION, ...values, ...pointers },
    ...Object.values(payloads),
  )
}

export function encodeNegotiateMessage(flags) {
  const values = { messageType: MESSAGE_TYPE.NEGOTIATE, flags }
  const payloads = { domain: Buffer.alloc(0), workstation: Buffer.alloc(0) }
  return encodeWithPayloads(NEGOTIATE_MESSAGE, values, payloads)
}

export function encodeAuthenticateMessage({ flags, mic, payloads }) {
  const values = { messageType: MESSAGE_TYPE.AUTHENTICATE, flags, mic }
  return encodeWithPayloads(AUTHENTICATE_MESSAGE, values, payloads)
}

/** @returns {{ flags: number, serverChallenge: Buffer, attributes: Map<number, Buffer> }} */
export function parseChallengeMessage(message) {
  const { signature, messageType, flags, serverChallenge, targetInfo } =
    CHALLENGE_MESSAGE.decode(message)
  if (!signature.equals(SIGNATURE) || messageType !== MESSAGE_TYPE.CHALLENGE) {
    throw createProtocolError('Security token is not an NTLM CHALLENGE_MESSAGE')
  }
  const { offset, length } = PAYLOAD_POINTER.decode(targetInfo)
  if (length > MAX_TARGET_INFO_BYTES) throw createProtocolError(`TargetInfo has ${length} bytes`)
  return {
    flags,
    serverChallenge,
    attributes: parseAttributes(sliceBytes(message, offset, length)),
  }
}

function parseAttributes(targetInfo) {
  const attributes = new Map()
  let offset = 0
  while (offset < targetInfo.length) {
    const { id, length } = ATTRIBUTE_HEADER.decode(targetInfo, offset)
    if (id === ATTRIBUTE.END) break
    attributes.set(id, sliceBytes(targetInfo, offset + ATTRIBUTE_HEADER.size, length))
    offset += ATTRIBUTE_HEADER.size + length
  }
  return attributes
}

/** @param {Map<number, Buffer>} attributes */
export function encodeAttributes(attributes) {
  const pairs = [...attributes].map(([id, value]) =>
    ATTRIBUTE_HEADER.encode({ id, length: value.length }, value),
  )
  return Buffer.concat([...pairs, ATTRIBUTE_HEADER.encode({ id: ATTRIBUTE.END })])
}
