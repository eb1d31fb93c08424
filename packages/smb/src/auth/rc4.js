// RC4, which NTLM's key exchange requires and OpenSSL 3 no longer enables.

const STATE_BYTES = 256

export function encryptRc4(key, plaintext) {
  const state = Uint8Array.from({ length: STATE_BYTES }, (_, index) => index)

  function swapState(i, j) {
    const value = state[i]
    state[i] = state[j]
    state[j] = value
  }

  let j = 0
  for (let i = 0; i < STATE_BYTES; i += 1) {
    j = (j + state[i] + key[i % key.length]) % STATE_BYTES
    swapState(i, j)
  }

  j = 0
  return plaintext.map((byte, index) => {
    const i = (index + 1) % STATE_BYTES
    j = (j + state[i]) % STATE_BYTES
    swapState(i, j)
    return byte ^ state[(state[i] + state[j]) % STATE_BYTES]
  })
}
