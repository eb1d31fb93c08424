// A phone for tests: stand-ins for the native modules under the drivers. Its state is the
// device's, so it outlives a relaunch of the app.
import { randomUUID } from 'node:crypto'
import { mkdtempSync, rmSync } from 'node:fs'
import { tmpdir } from 'node:os'
import path from 'node:path'
import { pathToFileURL } from 'node:url'
import { createMemoryShare } from '../../../../test/stand-ins/memory-share.js'
import appConfig from '../../app.json'
import { sqliteModule } from './expo-sqlite.js'

const STATUS_LOGON_FAILURE = '0xC000006D'

export const PICKED_DIRECTORY_NAME = 'Media'
const LOCAL_URIS = {
  android: 'content://com.android.externalstorage.documents/tree/primary%3AMedia',
  ios: 'file:///private/var/mobile/File%20Provider%20Storage/Media/#Ym9va21hcms=',
}

export const createNativeError = (code, message = code) =>
  Object.assign(new Error(message), { code })

/** The ShareModule functions over ShareClients. A client's ID is its index in `clients`. */
const createShareFunctions = (clients) => ({
  list: async (clientId, entryPath, maxEntryCount) =>
    (await clients[clientId].list(entryPath)).slice(0, maxEntryCount),
  stat: (clientId, entryPath) => clients[clientId].stat(entryPath),
  readRange: (clientId, ...range) => clients[clientId].readRange(...range),
  close: (clientId) => clients[clientId].close(),
})

function createSmbModule(share, loopbackModule) {
  const clients = []
  return {
    ...createShareFunctions(clients),
    async connect(target) {
      const client = await share.connect(target).catch(({ code }) => {
        throw createNativeError(code === 'auth' ? STATUS_LOGON_FAILURE : code)
      })
      return { clientId: clients.push(client) - 1, isGuest: false, ioLimits: client.ioLimits }
    },
    probeHost: async (host, port) => host !== '127.0.0.1' || loopbackModule.openPorts.has(port),
  }
}

function createFilesModule(directory, privateDirectory) {
  const clients = []
  return {
    ...createShareFunctions(clients),
    async stat(clientId, entryPath) {
      const entry = await clients[clientId].stat(entryPath)
      return { ...entry, name: entry.name || PICKED_DIRECTORY_NAME }
    },
    createPrivateDirectory: async () => pathToFileURL(privateDirectory).href,
    persistGrant: jest.fn(async () => LOCAL_URIS[process.env.EXPO_OS]),
    openDirectory: async () => clients.push(await directory.connect()) - 1,
    resizeImage: jest.fn(),
    readDuration: jest.fn(),
    extractVlcFrame: jest.fn(),
  }
}

/** Tracks ports and never accepts a connection. test/jvm covers the sockets. */
function createLoopbackModule() {
  const openPorts = new Set()
  const acceptRejecters = new Map()
  let lastPort = 50_000
  return {
    openPorts,
    async listen(requestedPort) {
      const port = requestedPort || (lastPort += 1)
      openPorts.add(port)
      return port
    },
    accept: (port) => new Promise((resolve, reject) => acceptRejecters.set(port, reject)),
    async closeListener(port) {
      openPorts.delete(port)
      acceptRejecters.get(port)(new Error('The listener is closed'))
    },
  }
}

function createSecureStoreModule(keychain) {
  return {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'after-first-unlock-this-device-only',
    getValueWithKeySync: (key) => keychain.get(key)?.value ?? null,
    setValueWithKeyAsync: async (value, key, options) => keychain.set(key, { value, ...options }),
    deleteValueWithKeyAsync: async (key) => keychain.delete(key),
  }
}

/** @param {Parameters<typeof createMemoryShare>[0]} [tree] The directory that the picker returns. */
export function installPhone(tree) {
  const privateDirectory = mkdtempSync(path.join(tmpdir(), 'pleat-phone-'))
  const pickedDirectory = createMemoryShare(tree)
  const share = createMemoryShare()
  const keychain = new Map()
  const loopbackModule = createLoopbackModule()
  const filesModule = createFilesModule(pickedDirectory, privateDirectory)

  Object.assign(globalThis.expo.modules, {
    PleatFiles: filesModule,
    PleatLoopback: loopbackModule,
    PleatSmb: createSmbModule(share, loopbackModule),
    ExpoSQLite: sqliteModule,
    ExpoSecureStore: createSecureStoreModule(keychain),
    ExpoNetwork: { getNetworkStateAsync: async () => ({ type: phone.networkType }) },
    ExponentConstants: { manifest: appConfig.expo },
  })
  // jest-expo prefers a package's own mock to `expo.modules`, and this one returns a constant.
  jest.doMock('expo-crypto/build/ExpoCrypto', () => ({ randomUUID }))

  const phone = {
    pickedDirectory,
    share,
    keychain,
    filesModule,
    openPorts: loopbackModule.openPorts,
    networkType: 'WIFI',
    removeStorage: () => rmSync(privateDirectory, { recursive: true }),
  }
  return phone
}
