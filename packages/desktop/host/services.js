// Starts the servers that a window needs besides core's proxy: RPC and the transcoder.
import { listDirectories } from './directory-chooser.js'
import { startRpcServer } from './rpc-server.js'
import { startTranscoderServer } from './transcoder-server.js'

/** @typedef {{ rpcUrl: string, transcoderUrl: string }} Session Both URLs contain a token. */

/**
 * @param {{ library: object, allowedOrigins: string[] }} options
 * @returns {Promise<{ session: Session, close: () => Promise<void> }>}
 */
export async function startServices({ library, allowedOrigins }) {
  // The host owns the library's lifetime, so `close` is not forwarded.
  const { subscribe, close, ...libraryMethods } = library
  const methods = { ...libraryMethods, listDirectories }
  const rpcServer = await startRpcServer({ methods, subscribe, allowedOrigins })
  const transcoderServer = await startTranscoderServer({ isMediaUrl: library.isMediaUrl })

  return {
    session: { rpcUrl: rpcServer.url, transcoderUrl: transcoderServer.url },
    async close() {
      await rpcServer.close()
      await transcoderServer.close()
    },
  }
}
