// Represents a video in the media session as a silent track with the same duration and position.
// libVLC has no session, and react-native-video's lacks next, previous and a wake lock.
import TrackPlayer, { RepeatMode } from 'react-native-track-player'
import { createTrack } from './media-session.js'

const UNKNOWN_DURATION_MS = 60_000
// The silent track keeps playing while the video buffers.
const MAX_DRIFT_MS = 2000

/**
 * @typedef {object} VideoStatus
 * @property {import('../../src/platform-interfaces.js').MediaSource} source
 * @property {number} positionMs
 * @property {number | null} durationMs
 * @property {boolean} isPaused
 */

/**
 * @param {object} options
 * @param {(command: import('./media-session.js').RemoteCommand) => void} options.onCommand
 * @param {(isPaused: boolean) => void} options.onInterruption The OS paused or resumed the
 *   session, for a phone call, another app's audio or unplugged headphones.
 * @param {() => void} options.onProxyError
 * @returns {{ publishStatus: (status: VideoStatus) => Promise<void>, release: () => Promise<void> }}
 */
export function createVideoSession({
  mediaSession,
  silenceServer,
  onCommand,
  onInterruption,
  onProxyError,
}) {
  /** @type {VideoStatus | null} The status of the silent track. */
  let trackStatus = null

  const session = mediaSession.createClient({
    onCommand,
    onProxyError,
    onState(state) {
      const isPaused = state === 'paused'
      if (!trackStatus || isPaused === trackStatus.isPaused) return
      // Recorded first, so that publishStatus does not call pause() and cancel the OS's resume.
      trackStatus.isPaused = isPaused
      onInterruption(isPaused)
    },
    onProgress({ positionMs }) {
      if (trackStatus) trackStatus.positionMs = positionMs
    },
  })

  async function loadSilentTrack({ source, positionMs, durationMs, isPaused }) {
    const url = await silenceServer.getUrl(durationMs ?? UNKNOWN_DURATION_MS)
    // Looping keeps the app running between two videos. On iOS, RepeatMode.Track pauses briefly.
    await TrackPlayer.setRepeatMode(RepeatMode.Queue)
    // Unlike setQueue(), load() never empties the queue, which would end the session.
    await TrackPlayer.load(createTrack({ ...source, url }))
    if (durationMs !== null) await TrackPlayer.seekTo(positionMs / 1000)
    await TrackPlayer.setPlayWhenReady(!isPaused)
  }

  async function publishStatus(status) {
    const { source, positionMs, durationMs, isPaused } = status
    if (source !== trackStatus?.source || durationMs !== trackStatus.durationMs) {
      trackStatus = { source, positionMs, durationMs, isPaused }
      return session.acquireAndRun(() => loadSilentTrack(status))
    }
    const updates = []
    if (durationMs !== null && Math.abs(positionMs - trackStatus.positionMs) > MAX_DRIFT_MS) {
      trackStatus.positionMs = positionMs
      updates.push(session.runIfOwner(() => TrackPlayer.seekTo(positionMs / 1000)))
    }
    if (isPaused !== trackStatus.isPaused) {
      trackStatus.isPaused = isPaused
      updates.push(session.runIfOwner(isPaused ? TrackPlayer.pause : TrackPlayer.play))
    }
    await Promise.all(updates)
  }

  function release() {
    trackStatus = null
    return session.release()
  }

  return { publishStatus, release }
}
