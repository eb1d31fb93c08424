// The SPNEGO tokens (RFC 4178) that carry NTLM messages, in ASN.1 DER.
import { createProtocolError } from '@pleat/core/smb-errors'
import { sliceBytes } from '../struct.js'

const TAG = {
  OCTET_STRING: 0x04,
  OBJECT_IDENTIFIER: 0x06,
  SEQUENCE: 0x30,
  GSS_TOKEN: 0x60,
  NEG_TOKEN_INIT: 0xa0,
  NEG_TOKEN_RESP: 0xa1,
  MECH_TYPES: 0xa0,
  MECH_TOKEN: 0xa2,
  MECH_LIST_MIC: 0xa3,
}
const LONG_LENGTH_FLAG = 0x80

// 1.3.6.1.5.5.2 and 1.3.6.1.4.1.311.2.2.10
const SPNEGO_OID = encodeElement(TAG.OBJECT_IDENTIFIER, Buffer.from('2b0601050502', 'hex'))
const NTLM_OID = encodeElement(TAG.OBJECT_IDENTIFIER, Buffer.from('2b06010401823702020a', 'hex'))
const MECH_TYPE_LIST = encodeElement(TAG.SEQUENCE, NTLM_OID)

function encodeLength(length) {
  if (length < LONG_LENGTH_FLAG) return [length]
  if (length <= 0xff) return [LONG_LENGTH_FLAG | 1, length]
  return [LONG_LENGTH_FLAG | 2, length >> 8, length & 0xff]
}

function encodeElement(tag, ...children) {
  const content = Buffer.concat(children)
  return Buffer.concat([Buffer.from([tag, ...encodeLength(content.length)]), content])
}

const encodeOctetField = (tag, bytes) => encodeElement(tag, encodeElement(TAG.OCTET_STRING, bytes))

function parseElement(buffer, offset) {
  const [tag, lengthByte] = sliceBytes(buffer, offset, 2)
  let contentOffset = offset + 2
  let length = lengthByte
  if (lengthByte & LONG_LENGTH_FLAG) {
    const lengthBytes = sliceBytes(buffer, contentOffset, lengthByte - LONG_LENGTH_FLAG)
    length = lengthBytes.reduce((value, byte) => value * 256 + byte, 0)
    contentOffset += lengthBytes.length
  }
  const content = sliceBytes(buffer, contentOffset, length)
  return { tag, content, endOffset: contentOffset + length }
}

function findElementContent(buffer, tag) {
  let offset = 0
  while (offset < buffer.length) {
    const element = parseElement(buffer, offset)
    if (element.tag === tag) return element.content
    offset = element.endOffset
  }
  throw createProtocolError(`SPNEGO token has no element with tag ${tag}`)
}

export function encodeInitialToken(ntlmMessage) {
  const fields = encodeElement(
    TAG.SEQUENCE,
    encodeElement(TAG.MECH_TYPES, MECH_TYPE_LIST),
    encodeOctetField(TAG.MECH_TOKEN, ntlmMessage),
  )
  return encodeElement(TAG.GSS_TOKEN, SPNEGO_OID, encodeElement(TAG.NEG_TOKEN_INIT, fields))
}

/** Servers require a signed mechanism list whenever the NTLM message has a MIC. */
export function encodeResponseToken({ message, signMessage }) {
  const fields = [encodeOctetField(TAG.MECH_TOKEN, message)]
  if (signMessage) fields.push(encodeOctetField(TAG.MECH_LIST_MIC, signMessage(MECH_TYPE_LIST)))
  return encodeElement(TAG.NEG_TOKEN_RESP, encodeElement(TAG.SEQUENCE, ...fields))
}

/** Returns the NTLM message in a server's NegTokenResp. */
export function parseResponseToken(token) {
  const tagPath = [TAG.NEG_TOKEN_RESP, TAG.SEQUENCE, TAG.MECH_TOKEN, TAG.OCTET_STRING]
  return tagPath.reduce((content, tag) => findElementContent(content, tag), token)
}
