// The phone's playback engines.
import { createAudioEngine } from './audio-engine.js'
import { createMediaSession } from './media-session.js'
import { PhoneVideo } from './PhoneVideo.jsx'
import { createSilenceServer } from './silence-server.js'

/**
 * Call this once, at module scope of the entry, because it registers the playback service.
 *
 * @param {object} options
 * @param {import('@pleat/core/drivers').Listen} options.listen
 * @param {() => Promise<void>} options.ensureProxyListening
 *   Reopens the loopback listeners, which iOS closes while the app is suspended.
 * @returns {Pick<import('../../src/platform-interfaces.js').Players, 'Video' | 'audio'>}
 */
export function createMediaPlayers({ listen, ensureProxyListening }) {
  const mediaSession = createMediaSession({ ensureProxyListening })
  const silenceServer = createSilenceServer(listen)

  function Video(props) {
    return <PhoneVideo {...props} mediaSession={mediaSession} silenceServer={silenceServer} />
  }

  return { Video, audio: createAudioEngine(mediaSession) }
}
