// The folder that holds a library's database, thumbnails and downloads.
import { mkdirSync } from 'node:fs'
import path from 'node:path'
import { DatabaseSync } from '@photostructure/sqlite'
import { PleatError } from '@pleat/core/drivers'

/**
 * Creates the folder, private to the user, and keeps other hosts out of it. The lock is SQLite's
 * on an empty file: the system holds it for the process, so it cannot outlive even a killed one.
 *
 * @param {string} dataDir
 * @returns {() => void} Lets go of the folder.
 */
export function claimDataFolder(dataDir) {
  let lock
  const release = () => {
    if (lock?.isOpen) lock.close()
  }

  try {
    mkdirSync(dataDir, { recursive: true, mode: 0o700 })
    lock = new DatabaseSync(path.join(dataDir, 'lock'))
    lock.exec('PRAGMA journal_mode = MEMORY; BEGIN EXCLUSIVE')
    return release
  } catch (cause) {
    release()
    const message =
      cause.sqliteCodeName === 'SQLITE_BUSY'
        ? `Pleat is already running on the data in ${dataDir}.`
        : `Pleat cannot keep its data in ${dataDir}: ${cause.message}`
    throw new PleatError('failed', message, { cause })
  }
}
