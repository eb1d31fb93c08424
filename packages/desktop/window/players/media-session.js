// Connects a player to the system's media keys and now-playing display.

// The page has one Media Session, which belongs to the player that loaded a source last.
let activeSession = null

/** @param {Record<MediaSessionAction, MediaSessionActionHandler>} handlersByAction */
export function createMediaSession(handlersByAction) {
  const { mediaSession } = navigator

  const session = {
    /** @param {import('@pleat/app/src/platform-interfaces.js').MediaSource} source */
    activate({ title, artist, album, artworkUrl }) {
      activeSession = session
      mediaSession.metadata = new MediaMetadata({
        title,
        artist: artist ?? '',
        album: album ?? '',
        artwork: artworkUrl ? [{ src: artworkUrl }] : [],
      })
      for (const [action, handler] of Object.entries(handlersByAction)) {
        mediaSession.setActionHandler(action, handler)
      }
    },

    /** @param {'playing' | 'paused'} playbackState */
    setPlaybackState(playbackState) {
      if (activeSession === session) mediaSession.playbackState = playbackState
    },

    release() {
      if (activeSession !== session) return
      activeSession = null
      mediaSession.metadata = null
      mediaSession.playbackState = 'none'
      for (const action of Object.keys(handlersByAction)) {
        mediaSession.setActionHandler(action, null)
      }
    },
  }
  return session
}
