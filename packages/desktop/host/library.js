// Core on the desktop drivers, without a window.
import { randomUUID } from 'node:crypto'
import path from 'node:path'
import { createLibrary } from '@pleat/core'
import { createCleanupStack } from './cleanup-stack.js'
import { lockDataDirectory } from './data-directory.js'
import { connect } from './drivers/connect.js'
import { openDatabase } from './drivers/db.js'
import { createFiles } from './drivers/files.js'
import { listen } from './drivers/listen.js'
import { createPictures } from './drivers/pictures.js'
import { probeHost } from './drivers/probe-host.js'
import { createSecrets } from './drivers/secrets.js'

/**
 * Opens the library in `dataDir`, which stays locked until `close()`. `isHandheld` selects a
 * phone's default settings. Any other option overrides the driver of that name.
 *
 * @param {{ dataDir: string, isHandheld?: boolean }
 *   & Partial<import('@pleat/core/drivers').Drivers>} options
 */
export async function openLibrary({ dataDir, isHandheld = false, ...driverOverrides }) {
  const { addCleanup, runCleanups } = createCleanupStack()
  try {
    addCleanup(lockDataDirectory(dataDir))
    const db = openDatabase(path.join(dataDir, 'library.db'))
    addCleanup(() => db.close())
    const pictures = createPictures()
    addCleanup(() => pictures.close())

    const drivers = {
      db,
      secrets: createSecrets(),
      files: createFiles(dataDir),
      connect,
      probeHost,
      listen,
      pictures,
      randomUUID,
      ...driverOverrides,
    }
    const library = await createLibrary(drivers, { isHandheld })
    addCleanup(() => library.close())
    return { ...library, close: runCleanups }
  } catch (error) {
    await runCleanups()
    throw error
  }
}
