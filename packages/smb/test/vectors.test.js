// Known-answer tests for the cryptography, with published test vectors.
import assert from 'node:assert/strict'
import { describe, it } from 'node:test'
import {
  computeChallengeResponses,
  computeResponseKey,
  deriveClientKey,
  signFirstMessage,
} from '../src/auth/ntlm-crypto.js'
import { encodeAttributes } from '../src/auth/ntlm-messages.js'
import { encryptRc4 } from '../src/auth/rc4.js'
import { encodeResponseToken } from '../src/auth/spnego.js'
import { DIALECT } from '../src/dialects.js'
import { computeAesCmac } from '../src/security/aes-cmac.js'
import { deriveCipherKeys, deriveSigningKey } from '../src/security/keys.js'
import { encodeUtf16 } from '../src/struct.js'

const parseHex = (hex) => Buffer.from(hex, 'hex')
const assertHex = (actual, expected) => assert.equal(actual.toString('hex'), expected)

describe('NTLMv2 (MS-NLMP 4.2.4)', () => {
  const responseKey = computeResponseKey({
    domain: 'Domain',
    username: 'User',
    password: 'Password',
  })
  const sessionKey = Buffer.alloc(16, 0x55)
  const responses = computeChallengeResponses(responseKey, {
    serverChallenge: parseHex('0123456789abcdef'),
    clientChallenge: Buffer.alloc(8, 0xaa),
    timestamp: 0n,
    targetInfo: encodeAttributes(
      new Map([
        [2, encodeUtf16('Domain')],
        [1, encodeUtf16('Server')],
      ]),
    ),
  })

  it('computes the response key', () => {
    assertHex(responseKey, '0c868a403bfd7a93a3001ef22ef02e3f')
  })

  it('computes the NT proof', () => {
    assertHex(responses.ntResponse.subarray(0, 16), '68cd0ab851e51c96aabc927bebef6a1c')
  })

  it('computes the LMv2 response', () => {
    assertHex(responses.lmResponse, '86c35097ac9cec102554764a57cccc19aaaaaaaaaaaaaaaa')
  })

  it('computes the session base key', () => {
    assertHex(responses.sessionBaseKey, '8de40ccadbc14a82f15cb0ad0de95ca3')
  })

  it('encrypts the session key', () => {
    assertHex(encryptRc4(responses.sessionBaseKey, sessionKey), 'c5dad2544fc9799094ce1ce90bc9d03e')
  })

  it('derives the signing key', () => {
    assertHex(deriveClientKey(sessionKey, 'signing'), '4788dc861b4782f35d43fd98fe1a2d39')
  })

  it('derives the sealing key', () => {
    assertHex(deriveClientKey(sessionKey, 'sealing'), '59f600973cc4960a25480a7c196e4c58')
  })
})

describe('AES-CMAC (RFC 4493 section 4)', () => {
  const key = parseHex('2b7e151628aed2a6abf7158809cf4f3c')
  const message = parseHex(
    '6bc1bee22e409f96e93d7e117393172aae2d8a571e03ac9c9eb76fac45af8e51' +
      '30c81c46a35ce411e5fbc1191a0a52eff69f2445df4f9b17ad2b417be66c3710',
  )
  const vectors = [
    [0, 'bb1d6929e95937287fa37d129b756746'],
    [16, '070a16b46b4d4144f79bdd9dd04a287c'],
    [40, 'dfa66747de9ae63030ca32611497c827'],
    [64, '51f0bebf7e3b9d92fc49741779363cfe'],
  ]
  for (const [length, expected] of vectors) {
    it(`authenticates ${length} bytes`, () => {
      assertHex(computeAesCmac(key, message.subarray(0, length)), expected)
    })
  }
})

// The SMB 3 vectors are from Microsoft's article "SMB 2 and SMB 3 security in Windows 10: the
// anatomy of signing and cryptographic keys".
describe('SMB 3.0', () => {
  const keyMaterial = {
    dialect: DIALECT.SMB_3_0,
    sessionKey: parseHex('7cd451825d0450d235424e44ba6e78cc'),
  }

  it('derives the signing key', () => {
    assertHex(deriveSigningKey(keyMaterial), '0b7e9c5cac36c0f6ea9ab275298cedce')
  })

  it('derives the cipher keys', () => {
    const { encryptionKey, decryptionKey } = deriveCipherKeys(keyMaterial, 16)
    assertHex(encryptionKey, 'fad27796665b313ebb578f388632b4f7')
    assertHex(decryptionKey, 'b0f0427f7ceb416d1d9dcc0cd4f99447')
  })
})

describe('SMB 3.1.1', () => {
  const sessionKey = parseHex('270e1ba896585eeb7af3472d3b4c75a7')
  const preauthHash = parseHex(
    '0dd13628cc3ed218ef9df9772d436d0887ab9814bfae63a80aa845f36909db79' +
      '28622dddad522d9751640a459762c5a9d6bb084cbb3ce6bdadef5d5bce3c6c01',
  )
  const keyMaterial = { dialect: DIALECT.SMB_3_1_1, sessionKey, preauthHash }

  it('derives the signing key', () => {
    assertHex(deriveSigningKey(keyMaterial), '73fe7a9a77bef0bde49c650d8ccb5f76')
  })

  it('derives the cipher keys', () => {
    const { encryptionKey, decryptionKey } = deriveCipherKeys(keyMaterial, 16)
    assertHex(encryptionKey, '629bcbc54422a0f572b97f45989b6073')
    assertHex(decryptionKey, 'e2af0dcefac68da71a0dfbd0d1350d74')
  })

  it('ends the SPNEGO token with the same mechListMIC as the Windows client', () => {
    const token = encodeResponseToken({
      message: Buffer.alloc(0),
      signMessage: (message) => signFirstMessage({ sessionKey, isKeyExchanged: true }, message),
    })
    assertHex(token.subarray(-20), 'a31204100100000063775a9a5fd97f0600000000')
  })
})
