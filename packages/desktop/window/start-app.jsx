// Builds the desktop's library, players and device from a session, and renders the app with them.
import Pdf from '@pleat/app/pdf/PdfView.jsx'
import { App } from '@pleat/app/src/App.jsx'
import { registerRootComponent } from 'expo'
import { createDevice } from './device.js'
import { abortImageRequestsOnRemoval } from './image-requests.js'
import { createMediaPlayers } from './players/index.js'
import { connectRpc } from './rpc-client.js'
import './window.css'

/** @param {Promise<import('../host/services.js').Session>} sessionPromise */
export async function startApp(sessionPromise) {
  // Without a session, `library` rejects too, and App displays that error.
  const session = await sessionPromise.catch(() => null)
  const library = sessionPromise.then(({ rpcUrl }) => connectRpc(rpcUrl))
  const players = { ...createMediaPlayers({ transcoderUrl: session?.transcoderUrl }), Pdf }
  const device = createDevice({
    listDirectories: async (path) => (await library).listDirectories(path),
  })

  abortImageRequestsOnRemoval()
  registerRootComponent(() => <App library={library} players={players} device={device} />)
}
