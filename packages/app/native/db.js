// The `db` driver, over expo-sqlite.
import { openDatabaseAsync } from 'expo-sqlite'
import { withDeviceErrors } from './errors.js'

/**
 * @param {string} directoryUri
 * @returns {Promise<import('@pleat/core/drivers').Database>}
 */
export async function openDatabase(directoryUri) {
  const database = await openDatabaseAsync('library.db', { useNewConnection: true }, directoryUri)
  return {
    query: withDeviceErrors((sql, params = []) => database.getAllAsync(sql, params)),
    exec: withDeviceErrors((script) => database.execAsync(script)),
    close: () => database.closeAsync(),
  }
}
