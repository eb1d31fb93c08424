// A read-only ShareClient for a local directory. It exposes only regular files and directories
// whose real path is inside that directory.
import { lstat } from 'node:fs'
import fs from 'node:fs/promises'
import { basename, isAbsolute, join, relative, sep } from 'node:path'
import { promisify } from 'node:util'
import { PleatError } from '@pleat/core/drivers'
import { MAX_DIRECTORY_ENTRIES, createLimitError } from '@pleat/core/limits'
import { decodePath, encodePath } from './path-encoding.js'
import { readFileRange } from './read-file-range.js'

const IO_LIMITS = { maxReadBytes: 1024 * 1024, maxConcurrentReads: 4, maxConcurrentListings: 4 }
// Reads share the thread pool with stat calls, so a listing queues only this many at a time.
const STAT_BATCH_SIZE = 128
// Inode numbers can exceed 2^53.
const STAT_OPTIONS = { bigint: true }

const NOT_FOUND_CODES = ['ENOENT', 'ENOTDIR', 'ELOOP', 'ENAMETOOLONG', 'ERR_INVALID_ARG_VALUE']
// Windows reports EBUSY for locked system files such as pagefile.sys.
const DENIED_CODES = ['EACCES', 'EPERM', 'EBUSY']

// Uses half the CPU time of fs.promises.lstat, which matters in a large directory.
const lstatAsync = promisify(lstat)

const readStats = (path) => lstatAsync(encodePath(path), STAT_OPTIONS)

const getRealPath = async (path) => decodePath(await fs.realpath(encodePath(path), 'latin1'))

const createNotFoundError = (cause) =>
  new PleatError('not-found', 'This file or folder is not on this computer.', { cause })

function translateError(cause) {
  if (cause instanceof PleatError) return cause
  if (NOT_FOUND_CODES.includes(cause.code)) return createNotFoundError(cause)
  if (DENIED_CODES.includes(cause.code)) {
    return new PleatError('denied', 'Pleat is not allowed to open this file or folder.', { cause })
  }
  return new PleatError('failed', `Pleat could not read from the disk (${cause.code}).`, { cause })
}

function createEntry(name, stats) {
  const entry = {
    name,
    isDir: stats.isDirectory(),
    modifiedAt: Number(stats.mtimeMs),
    hidden: false,
  }
  if (stats.isFile()) return { ...entry, size: Number(stats.size) }
  // Opening a FIFO or a device can block forever.
  if (!entry.isDir) throw createNotFoundError()
  // Some network and FUSE file systems report inode 0 for everything.
  return { ...entry, size: 0, inode: stats.ino === 0n ? undefined : `${stats.dev}:${stats.ino}` }
}

/**
 * @param {string} directory
 * @returns {Promise<import('@pleat/core/drivers').ShareClient>}
 */
export async function openLocalDirectory(directory) {
  let isClosed = false
  const rootPath = await runOperation(async () => {
    const realPath = await getRealPath(directory)
    if (!(await readStats(realPath)).isDirectory()) throw createNotFoundError()
    return realPath
  })

  async function runOperation(operation) {
    try {
      const result = await operation()
      if (isClosed) throw new PleatError('unreachable', 'This folder is no longer open.')
      return result
    } catch (error) {
      throw translateError(error)
    }
  }

  async function resolvePath(path) {
    const realPath = await getRealPath(join(rootPath, path))
    const relativePath = relative(rootPath, realPath)
    const isOutsideRoot = relativePath.split(sep)[0] === '..' || isAbsolute(relativePath)
    if (isOutsideRoot) throw createNotFoundError()
    return realPath
  }

  const statPath = async (path) =>
    createEntry(basename(path), await readStats(await resolvePath(path)))

  /** Returns null for an entry that is not exposed, is inaccessible or was just deleted. */
  async function readChildEntry(parentPath, parentRealPath, name) {
    try {
      const stats = await readStats(join(parentRealPath, name))
      return stats.isSymbolicLink()
        ? await statPath(`${parentPath}/${name}`)
        : createEntry(name, stats)
    } catch (error) {
      if (translateError(error).code === 'failed') throw error
      return null
    }
  }

  async function listDirectory(path) {
    const realPath = await resolvePath(path)
    // On a file system without entry types, `withFileTypes` would stat the undecoded names and fail.
    const rawNames = await fs.readdir(encodePath(realPath), 'latin1')
    if (rawNames.length > MAX_DIRECTORY_ENTRIES) throw createLimitError('entries')
    // Without search permission every stat fails, and the directory would appear empty.
    await fs.access(encodePath(realPath), fs.constants.X_OK)

    const entries = []
    for (let index = 0; index < rawNames.length; index += STAT_BATCH_SIZE) {
      const names = rawNames.slice(index, index + STAT_BATCH_SIZE).map(decodePath)
      const pendingEntries = names.map((name) => readChildEntry(path, realPath, name))
      entries.push(...(await Promise.all(pendingEntries)))
    }
    return entries.filter(Boolean)
  }

  async function readRange(path, offset, length) {
    const realPath = await resolvePath(path)
    const { isDir, size } = createEntry(basename(path), await readStats(realPath))
    if (isDir) throw createNotFoundError()
    return readFileRange(encodePath(realPath), offset, Math.max(Math.min(length, size - offset), 0))
  }

  return {
    isGuest: false,
    ioLimits: IO_LIMITS,
    list: (path) => runOperation(() => listDirectory(path)),
    stat: (path) => runOperation(() => statPath(path)),
    readRange: (path, offset, length) => runOperation(() => readRange(path, offset, length)),
    async close() {
      isClosed = true
    },
  }
}
