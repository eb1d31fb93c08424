// The SMB2 packet header (MS-SMB2 2.2.1), and the splitting of compound responses.
import { createOldProtocolError, createProtocolError } from '@pleat/core/smb-errors'
import {
  UINT16,
  UINT32,
  UINT64,
  defineStruct,
  defineUnused,
  padTo8,
  sliceBytes,
} from '../struct.js'

export const COMMAND = {
  NEGOTIATE: 0x00,
  SESSION_SETUP: 0x01,
  TREE_CONNECT: 0x03,
  CREATE: 0x05,
  CLOSE: 0x06,
  READ: 0x08,
  QUERY_DIRECTORY: 0x0e,
}

export const HEADER_FLAG = { RESPONSE: 0x1, ASYNC: 0x2, RELATED: 0x4, SIGNED: 0x8 }

/** The first four bytes of a frame: a version byte and "SMB". */
export const PROTOCOL_ID = { SMB1: 0x424d53ff, SMB2: 0x424d53fe, ENCRYPTED: 0x424d53fd }

const HEADER = defineStruct({
  protocolId: UINT32,
  structureSize: UINT16,
  creditCharge: UINT16,
  status: UINT32,
  command: UINT16,
  credits: UINT16,
  flags: UINT32,
  nextCommand: UINT32,
  messageId: UINT64,
  reserved: defineUnused(4),
  treeId: UINT32,
  sessionId: UINT64,
  signature: defineUnused(16),
})

export const HEADER_BYTES = HEADER.size
export const SIGNATURE_OFFSET = 48

/**
 * @typedef {object} Response The header's fields, and:
 * @property {Buffer} message The header and body. Offsets in a body are relative to its start.
 * @property {Buffer} requestMessage The request as it was sent, before encryption.
 */

export const readProtocolId = (frame) => sliceBytes(frame, 0, 4).readUInt32LE()

export const parseHeader = HEADER.decode

/** A message that is not the last of its compound is padded and points to the next. */
export function encodeMessage(fields, body, { isLast }) {
  const paddedBody = isLast ? body : padTo8(body)
  const nextCommand = isLast ? 0 : HEADER_BYTES + paddedBody.length
  return HEADER.encode(
    { protocolId: PROTOCOL_ID.SMB2, structureSize: HEADER_BYTES, nextCommand, ...fields },
    paddedBody,
  )
}

/** Returns each message of a decrypted frame with its header fields. */
export function parseMessages(frame) {
  if (readProtocolId(frame) === PROTOCOL_ID.SMB1) throw createOldProtocolError()
  const responses = []
  let offset = 0
  while (offset < frame.length) {
    const header = parseHeader(frame, offset)
    const length = header.nextCommand || frame.length - offset
    const isResponse = header.protocolId === PROTOCOL_ID.SMB2 && header.flags & HEADER_FLAG.RESPONSE
    if (!isResponse || length < HEADER_BYTES) {
      throw createProtocolError(`Invalid SMB2 response header at offset ${offset}`)
    }
    responses.push({ message: sliceBytes(frame, offset, length), ...header })
    offset += length
  }
  return responses
}
