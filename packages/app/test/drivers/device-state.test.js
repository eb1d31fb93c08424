// How the library and the proxy follow the app's lifecycle and the network type.
import { AppState } from 'react-native'
import { installPhone } from '../stand-ins/phone.js'

const phone = installPhone()
// The drivers look up their native modules when they are loaded.
const { watchDeviceState } = require('../../native/device-state.js')
const { startListenDriver } = require('../../native/library.js')

const library = { setDeviceState: jest.fn() }

const emitAppState = (state) =>
  Promise.all(AppState.addEventListener.mock.calls.map(([, listener]) => listener(state)))

beforeEach(() => jest.clearAllMocks())
afterAll(phone.removeStorage)

test.each([
  ['CELLULAR', true],
  ['WIFI', false],
])('reports a %s network as isMetered: %s', async (networkType, isMetered) => {
  phone.networkType = networkType
  await watchDeviceState(library)
  expect(library.setDeviceState).toHaveBeenLastCalledWith({ isMetered })
})

test.each([
  ['background', false],
  ['active', true],
])('reports the %s state as isForeground: %s', async (state, isForeground) => {
  await watchDeviceState(library)
  await emitAppState(state)
  expect(library.setDeviceState).toHaveBeenLastCalledWith({ isForeground })
})

test('rebinds a reclaimed port when the app returns to the foreground', async () => {
  const { port } = await startListenDriver().listen(jest.fn())
  phone.openPorts.clear()
  await emitAppState('active')
  expect([...phone.openPorts]).toEqual([port])
})
