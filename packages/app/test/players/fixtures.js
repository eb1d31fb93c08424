// Creates the phone's players on the native stand-ins.
import { AppRegistry } from 'react-native'
import { trackPlayer } from '../stand-ins/native-players.js'
import { createMediaPlayers } from '../../native/players/index.js'

export const createSource = (fileName) => ({
  id: fileName,
  url: `http://127.0.0.1:4000/token/${fileName}`,
  fileName,
  title: `Title of ${fileName}`,
  artist: null,
  album: null,
  artworkUrl: null,
})

export function createPlayers() {
  jest.clearAllMocks()
  trackPlayer.resetState()
  // The registry warns about a second registration, and every test makes one.
  jest.spyOn(AppRegistry, 'registerHeadlessTask').mockImplementation()
  const ensureProxyListening = jest.fn(async () => {})
  const listen = jest.fn(async () => ({ port: 4001 }))
  return { ...createMediaPlayers({ listen, ensureProxyListening }), ensureProxyListening, listen }
}
