// AES-128-CMAC (RFC 4493), which node:crypto does not expose, computed with its AES-CBC.
import { createCipheriv } from 'node:crypto'

const BLOCK_BYTES = 16
const ZERO_BLOCK = Buffer.alloc(BLOCK_BYTES)
const REDUCTION_CONSTANT = 0x87
const PADDING_MARKER = 0x80

const createCbcCipher = (key) =>
  createCipheriv('aes-128-cbc', key, ZERO_BLOCK).setAutoPadding(false)

/** Multiplies `block` by x in GF(2^128). */
function doubleBlock(block) {
  const doubled = block.map((byte, index) => (byte << 1) | ((block[index + 1] ?? 0) >> 7))
  if (block[0] & 0x80) doubled[BLOCK_BYTES - 1] ^= REDUCTION_CONSTANT
  return doubled
}

export function computeAesCmac(key, message) {
  const blockCount = Math.max(Math.ceil(message.length / BLOCK_BYTES), 1)
  const lastBlockOffset = (blockCount - 1) * BLOCK_BYTES
  const lastBlock = Buffer.alloc(BLOCK_BYTES)
  const lastBlockLength = message.copy(lastBlock, 0, lastBlockOffset)

  let subkey = doubleBlock(createCbcCipher(key).update(ZERO_BLOCK))
  if (lastBlockLength < BLOCK_BYTES) {
    lastBlock[lastBlockLength] = PADDING_MARKER
    subkey = doubleBlock(subkey)
  }

  const cipher = createCbcCipher(key)
  cipher.update(message.subarray(0, lastBlockOffset))
  return cipher.update(lastBlock.map((byte, index) => byte ^ subkey[index]))
}
