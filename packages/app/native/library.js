// Assembles core on the phone's drivers.
import { createLibrary } from '@pleat/core'
import { randomUUID } from 'expo-crypto'
import { AppState } from 'react-native'
import { filesModule } from '../modules/files/index.js'
import { loopbackModule } from '../modules/loopback/index.js'
import { smbModule } from '../modules/smb/index.js'
import { openDatabase } from './db.js'
import { watchDeviceState } from './device-state.js'
import { createFiles } from './files.js'
import { createListenDriver } from './listen.js'
import { openLocalDirectory } from './local-directory.js'
import { createPictures } from './pictures.js'
import { secrets } from './secrets.js'
import { createSmbDriver } from './smb.js'

const { connectShare, probeHost } = createSmbDriver(smbModule)

/** @type {import('@pleat/core/drivers').Drivers['connect']} */
function connect(target) {
  return target.kind === 'local' ? openLocalDirectory(target.localUri) : connectShare(target)
}

/** Returns a ListenDriver that rebinds its listeners when the app returns to the foreground. */
export function startListenDriver() {
  const listenDriver = createListenDriver({ loopbackModule, probeHost })
  AppState.addEventListener('change', async (state) => {
    if (state === 'active') await listenDriver.ensureListening()
  })
  return listenDriver
}

/** @param {import('@pleat/core/drivers').Listen} listen */
export async function openLibrary(listen) {
  const dataDirectoryUri = await filesModule.createPrivateDirectory('library')
  const drivers = {
    db: await openDatabase(dataDirectoryUri),
    files: createFiles(dataDirectoryUri),
    pictures: createPictures(),
    secrets,
    connect,
    probeHost,
    listen,
    randomUUID,
  }
  const library = await createLibrary(drivers, { isHandheld: true })
  await watchDeviceState(library)
  return library
}
