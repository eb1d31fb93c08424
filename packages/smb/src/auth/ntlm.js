// The client side of NTLMv2 authentication (MS-NLMP 3.1.5.1).
import { randomBytes } from 'node:crypto'
import { convertMsToFiletime } from '../filetime.js'
import { encodeUtf16, sliceBytes } from '../struct.js'
import {
  computeChallengeResponses,
  computeHmacMd5,
  computeResponseKey,
  signFirstMessage,
} from './ntlm-crypto.js'
import {
  ATTRIBUTE,
  NTLM_FLAG,
  encodeAttributes,
  encodeAuthenticateMessage,
  encodeNegotiateMessage,
  parseChallengeMessage,
} from './ntlm-messages.js'
import { encryptRc4 } from './rc4.js'

const CLIENT_FLAGS = Object.values(NTLM_FLAG).reduce((flags, flag) => flags | flag)
const ATTRIBUTE_FLAG_MIC = 0x2
const EMPTY_LM_RESPONSE = Buffer.alloc(24)
const EMPTY_CHANNEL_BINDINGS = Buffer.alloc(16)

export const NTLM_NEGOTIATE_MESSAGE = encodeNegotiateMessage(CLIENT_FLAGS)

/**
 * @param {Buffer} challengeMessage
 * @param {{ host: string, domain: string, username: string, password: string }} credentials
 * @returns {{ message: Buffer, sessionKey: Buffer, signMessage?: (message: Buffer) => Buffer }}
 *   `signMessage` is set when `message` has a MIC.
 */
export function respondToChallenge(challengeMessage, credentials) {
  const challenge = parseChallengeMessage(challengeMessage)
  const flags = challenge.flags & CLIENT_FLAGS
  // A server that sends a timestamp expects that timestamp, a MIC and an empty LM response.
  const serverTimestamp = challenge.attributes.get(ATTRIBUTE.TIMESTAMP)
  const hasMic = serverTimestamp !== undefined

  const responses = computeChallengeResponses(computeResponseKey(credentials), {
    serverChallenge: challenge.serverChallenge,
    clientChallenge: randomBytes(8),
    timestamp: serverTimestamp
      ? sliceBytes(serverTimestamp, 0, 8).readBigUInt64LE()
      : convertMsToFiletime(Date.now()),
    targetInfo: encodeTargetInfo(challenge.attributes, { host: credentials.host, hasMic }),
  })

  const isKeyExchanged = Boolean(flags & NTLM_FLAG.KEY_EXCHANGE)
  const sessionKey = isKeyExchanged ? randomBytes(16) : responses.sessionBaseKey
  const payloads = {
    domain: encodeUtf16(credentials.domain),
    username: encodeUtf16(credentials.username),
    workstation: Buffer.alloc(0),
    lmResponse: hasMic ? EMPTY_LM_RESPONSE : responses.lmResponse,
    ntResponse: responses.ntResponse,
    encryptedSessionKey: isKeyExchanged
      ? encryptRc4(responses.sessionBaseKey, sessionKey)
      : Buffer.alloc(0),
  }
  const messageWithoutMic = encodeAuthenticateMessage({ flags, payloads })
  if (!hasMic) return { message: messageWithoutMic, sessionKey }

  const mic = computeHmacMd5(
    sessionKey,
    NTLM_NEGOTIATE_MESSAGE,
    challengeMessage,
    messageWithoutMic,
  )
  return {
    message: encodeAuthenticateMessage({ flags, mic, payloads }),
    sessionKey,
    signMessage: (message) => signFirstMessage({ sessionKey, isKeyExchanged }, message),
  }
}

function encodeTargetInfo(serverAttributes, { host, hasMic }) {
  const attributes = new Map(serverAttributes)
  if (hasMic) {
    const attributeFlags = Buffer.alloc(4)
    serverAttributes.get(ATTRIBUTE.FLAGS)?.copy(attributeFlags)
    attributeFlags[0] |= ATTRIBUTE_FLAG_MIC
    attributes.set(ATTRIBUTE.FLAGS, attributeFlags)
  }
  attributes.set(ATTRIBUTE.CHANNEL_BINDINGS, EMPTY_CHANNEL_BINDINGS)
  attributes.set(ATTRIBUTE.TARGET_NAME, encodeUtf16(`cifs/${host}`))
  return encodeAttributes(attributes)
}
