// Picks a directory with the system picker, and opens it as a ShareClient.
import { PleatError } from '@pleat/core/drivers'
import { Directory } from 'expo-file-system'
import { filesModule } from '../modules/files/index.js'
import { translateDeviceError, withDeviceErrors } from './errors.js'
import { createShareClient } from './share-client.js'

// Each read reopens the file, so reads are large.
const IO_LIMITS = { maxReadBytes: 1024 * 1024, maxConcurrentReads: 3, maxConcurrentListings: 2 }

/** @type {(localUri: string) => Promise<import('@pleat/core/drivers').ShareClient>} */
export const openLocalDirectory = withDeviceErrors(async (localUri) => {
  const clientId = await filesModule.openDirectory(localUri)
  const session = { clientId, isGuest: false, ioLimits: IO_LIMITS }
  return createShareClient(filesModule, session, translateDeviceError)
})

async function readDirectoryName(localUri) {
  const client = await openLocalDirectory(localUri)
  const { name } = await client.stat('/').finally(client.close)
  return name
}

/** @type {import('../src/platform-interfaces.js').Device['pickDirectory']} */
export async function pickDirectory() {
  try {
    const directory = await Directory.pickDirectoryAsync()
    const localUri = await filesModule.persistGrant(directory.uri)
    return { localUri, name: await readDirectoryName(localUri) }
  } catch (cause) {
    throw new PleatError('denied', 'Folder access denied', { cause })
  }
}
