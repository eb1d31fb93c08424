// The directory that holds a library's database, thumbnails and downloads.
import { mkdirSync } from 'node:fs'
import path from 'node:path'
import { DatabaseSync } from '@photostructure/sqlite'
import { PleatError } from '@pleat/core/drivers'

/**
 * Creates `dataDir` with mode 0700 and locks it against other hosts. The lock is an exclusive
 * SQLite transaction on an empty file, so the OS releases it even if the process is killed.
 *
 * @param {string} dataDir
 * @returns {() => void} Releases the lock.
 */
export function lockDataDirectory(dataDir) {
  let lock
  const releaseLock = () => {
    if (lock?.isOpen) lock.close()
  }

  try {
    mkdirSync(dataDir, { recursive: true, mode: 0o700 })
    lock = new DatabaseSync(path.join(dataDir, 'lock'))
    lock.exec('PRAGMA journal_mode = MEMORY; BEGIN EXCLUSIVE')
    return releaseLock
  } catch (cause) {
    releaseLock()
    const message = cause.message.includes('database is locked')
      ? `Pleat is already running on the data in ${dataDir}.`
      : `Pleat cannot keep its data in ${dataDir}: ${cause.message}`
    throw new PleatError('failed', message, { cause })
  }
}
