// The phone entry. The library and the players are created outside React, so that playback and the
// proxy continue after Android destroys the activity.
import { registerRootComponent } from 'expo'
import { device } from './native/device.js'
import { openLibrary, startListenDriver } from './native/library.js'
import { createMediaPlayers } from './native/players/index.js'
import Pdf from './pdf/PdfView.jsx'
import { App } from './src/App.jsx'

const { listen, ensureListening } = startListenDriver()
const library = openLibrary(listen)
const players = { ...createMediaPlayers({ listen, ensureProxyListening: ensureListening }), Pdf }

function PhoneApp() {
  return <App library={library} players={players} device={device} />
}

registerRootComponent(PhoneApp)
