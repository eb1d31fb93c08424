// Owns the playback controller, and saves the position when the app leaves the foreground.
import { useEffect, useMemo } from 'react'
import { AppState } from 'react-native'
import { useLibrary, usePlayers } from '../hooks/platform.js'
import { showErrorToast } from '../toast.js'
import { createPlaybackController } from './state/playback-controller.js'
import { PlaybackContext } from './use-playback.js'

export function PlaybackProvider({ children }) {
  const library = useLibrary()
  const { audio: audioEngine } = usePlayers()
  const controller = useMemo(
    () => createPlaybackController({ library, audioEngine, onError: showErrorToast }),
    [audioEngine, library],
  )

  useEffect(() => {
    const subscription = AppState.addEventListener('change', controller.savePosition)
    return () => {
      subscription.remove()
      controller.closePlayer()
    }
  }, [controller])

  return <PlaybackContext value={controller}>{children}</PlaybackContext>
}
