// The app's own storage: downloads and thumbnails, in the data folder.
import fs from 'node:fs/promises'
import path from 'node:path'
import { PleatError } from '@pleat/core/drivers'

export const diskFull = (cause) =>
  new PleatError('disk-full', 'There is no space left on this computer’s disk.', { cause })

function rethrow(cause) {
  if (cause.code === 'ENOSPC' || cause.code === 'EDQUOT') throw diskFull(cause)
  if (cause.code === 'ENOENT') {
    throw new PleatError('not-found', 'This file is no longer on this computer.', { cause })
  }
  throw new PleatError('failed', `Pleat could not use its data folder (${cause.code}).`, { cause })
}

async function save(file, bytes, flag) {
  await fs.mkdir(path.dirname(file), { recursive: true, mode: 0o700 })
  await fs.writeFile(file, bytes, { flag })
}

async function readPart(file, offset, length) {
  const handle = await fs.open(file)
  try {
    const { buffer, bytesRead } = await handle.read(Buffer.alloc(length), 0, length, offset)
    return buffer.subarray(0, bytesRead)
  } finally {
    await handle.close()
  }
}

/**
 * @param {string} dataDir
 * @returns {import('@pleat/core/drivers').Files}
 */
export function createFiles(dataDir) {
  const resolvePath = (name) => path.resolve(dataDir, name)

  return {
    resolvePath,
    writeFile: (name, bytes) => save(resolvePath(name), bytes, 'w').catch(rethrow),
    appendFile: (name, bytes) => save(resolvePath(name), bytes, 'a').catch(rethrow),
    readRange: (name, offset, length) => readPart(resolvePath(name), offset, length).catch(rethrow),
    removeFile: (name) => fs.rm(resolvePath(name), { force: true }).catch(rethrow),
    getFileSize: (name) =>
      fs.stat(resolvePath(name)).then(
        ({ size }) => size,
        (error) => (error.code === 'ENOENT' ? null : rethrow(error)),
      ),
  }
}
