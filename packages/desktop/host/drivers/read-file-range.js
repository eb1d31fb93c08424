// Reads a byte range of a local file.
import fs from 'node:fs/promises'

/** Returns fewer than `length` bytes only at EOF. */
export async function readFileRange(path, offset, length) {
  const buffer = Buffer.alloc(length)
  const handle = await fs.open(path)
  try {
    let totalBytes = 0
    while (totalBytes < length) {
      const position = offset + totalBytes
      const { bytesRead } = await handle.read(buffer, totalBytes, length - totalBytes, position)
      if (bytesRead === 0) break
      totalBytes += bytesRead
    }
    return buffer.subarray(0, totalBytes)
  } finally {
    await handle.close()
  }
}
