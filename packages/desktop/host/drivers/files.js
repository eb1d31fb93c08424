// The app's private storage: downloads and thumbnails, in the data directory.
import fs from 'node:fs/promises'
import path from 'node:path'
import { PleatError } from '@pleat/core/drivers'
import { readFileRange } from './read-file-range.js'

export const createDiskFullError = (cause) =>
  new PleatError('disk-full', 'There is no space left on this computer’s disk.', { cause })

function throwStorageError(cause) {
  if (cause.code === 'ENOSPC' || cause.code === 'EDQUOT') throw createDiskFullError(cause)
  if (cause.code === 'ENOENT') {
    throw new PleatError('not-found', 'This file is no longer on this computer.', { cause })
  }
  throw new PleatError('failed', `Pleat could not use its data folder (${cause.code}).`, { cause })
}

async function writeBytes(filePath, bytes, flag) {
  await fs.mkdir(path.dirname(filePath), { recursive: true, mode: 0o700 })
  await fs.writeFile(filePath, bytes, { flag })
}

/**
 * @param {string} dataDir
 * @returns {import('@pleat/core/drivers').Files}
 */
export function createFiles(dataDir) {
  const resolvePath = (name) => path.resolve(dataDir, name)

  return {
    resolvePath,
    writeFile: (name, bytes) => writeBytes(resolvePath(name), bytes, 'w').catch(throwStorageError),
    appendFile: (name, bytes) => writeBytes(resolvePath(name), bytes, 'a').catch(throwStorageError),
    readRange: (name, offset, length) =>
      readFileRange(resolvePath(name), offset, length).catch(throwStorageError),
    removeFile: (name) => fs.rm(resolvePath(name), { force: true }).catch(throwStorageError),
    getFileSize: (name) =>
      fs.stat(resolvePath(name)).then(
        ({ size }) => size,
        (error) => (error.code === 'ENOENT' ? null : throwStorageError(error)),
      ),
  }
}
