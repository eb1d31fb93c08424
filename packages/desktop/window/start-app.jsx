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
  const library = sessionPromise.then(({ rpcUrl }) => connectRpc(rpcUrl))
  // App also renders after a failure, to display the error that `library` rejects with.
  const [{ value: session }] = await Promise.allSettled([sessionPromise, library])
  const players = { ...createMediaPlayers({ transcoderUrl: session?.transcoderUrl }), Pdf }
  const device = createDevice({
    listDirectories: async (path) => (await library).listDirectories(path),
  })

  abortImageRequestsOnRemoval()
  registerRootComponent(() => <App library={library} players={players} device={device} />)
}
