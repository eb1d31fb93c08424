// The Decoder on react-native-video: ExoPlayer on Android, AVPlayer on iOS.
import { useImperativeHandle, useRef, useState } from 'react'
import { Platform, StyleSheet } from 'react-native'
import NativeVideo from 'react-native-video'
import { convertSecondsToMs, createErrorEvent, normalizeDuration } from './engine-events.js'

// Every Android device decodes these. Without a decoder, ExoPlayer omits a track and plays on.
const ANDROID_AUDIO_MIME_TYPES = [
  'audio/3gpp',
  'audio/amr-wb',
  'audio/mp4a-latm',
  'audio/mpeg',
  'audio/opus',
  'audio/raw',
  'audio/vorbis',
]

const DEFAULT_SELECTION = { audio: undefined, subtitle: { type: 'disabled' } }

/** A missing track counts too, because the system's parser drops formats it does not recognize. */
function hasUnplayableTrack(media) {
  if (Platform.OS === 'ios') return media.hasUnplayableTrack
  return (
    !media.naturalSize.width ||
    media.audioTracks.length === 0 ||
    media.audioTracks.some((track) => !ANDROID_AUDIO_MIME_TYPES.includes(track.type))
  )
}

// Android's errorCode is "2" followed by ExoPlayer's code, whose range for I/O errors is 2xxx.
const isReadError = (error) => error.domain === 'NSURLErrorDomain' || /^22/.test(error.errorCode)

const convertTrack = ({ index, title, language }) => ({
  id: String(index),
  title: title || null,
  language: language || null,
})

const createTrackSelection = (trackId) =>
  trackId === null ? { type: 'disabled' } : { type: 'index', value: trackId }

/**
 * @param {object} props
 * @param {import('react').Ref<import('./video-engine.js').Decoder>} props.ref
 * @param {(event: import('./video-engine.js').DecoderEvent) => void} props.onEvent
 */
export function SystemDecoder({ ref, onEvent }) {
  const playerRef = useRef(null)
  // The library selects tracks only by props.
  const [selection, setSelection] = useState(DEFAULT_SELECTION)

  useImperativeHandle(
    ref,
    () => ({
      loadSource(url, positionMs) {
        // Stays paused until handleLoad has checked the tracks.
        playerRef.current.pause()
        playerRef.current.setSource({
          uri: url,
          startPosition: Math.round(positionMs),
          shouldCache: false,
        })
      },
      unloadSource() {
        playerRef.current.setSource({})
        setSelection(DEFAULT_SELECTION)
      },
      setPaused: (isPaused) => (isPaused ? playerRef.current.pause() : playerRef.current.resume()),
      seekTo: (positionMs) => playerRef.current.seek(positionMs / 1000),
      selectAudioTrack: (trackId) =>
        setSelection((current) => ({ ...current, audio: createTrackSelection(trackId) })),
      selectSubtitleTrack: (trackId) =>
        setSelection((current) => ({ ...current, subtitle: createTrackSelection(trackId) })),
    }),
    [],
  )

  function handleLoad(media) {
    if (hasUnplayableTrack(media)) return onEvent({ type: 'undecodable' })
    onEvent({ type: 'ready', durationMs: normalizeDuration(convertSecondsToMs(media.duration)) })
    const audioTrack = media.audioTracks.find((track) => track.selected)
    onEvent({
      type: 'tracks',
      audioTracks: media.audioTracks.map(convertTrack),
      subtitleTracks: media.textTracks.map(convertTrack),
      audioTrackId: audioTrack ? String(audioTrack.index) : null,
    })
  }

  return (
    <NativeVideo
      ref={playerRef}
      style={StyleSheet.absoluteFill}
      resizeMode="contain"
      playInBackground
      // The media session holds the audio focus and the iOS audio session.
      disableFocus
      disableAudioSessionManagement
      // An AirPlay receiver cannot reach the loopback URL.
      allowsExternalPlayback={false}
      // On iOS, VLCKit cancels the app's keep-awake when it closes the previous video.
      preventsDisplaySleepDuringVideoPlayback={Platform.OS === 'ios'}
      selectedAudioTrack={selection.audio}
      selectedTextTrack={selection.subtitle}
      onLoad={handleLoad}
      onProgress={({ currentTime }) =>
        onEvent({ type: 'progress', positionMs: convertSecondsToMs(currentTime) })
      }
      onBuffer={({ isBuffering }) => isBuffering && onEvent({ type: 'buffering' })}
      onEnd={() => onEvent({ type: 'ended' })}
      onError={({ error }) =>
        onEvent(isReadError(error) ? createErrorEvent('failed') : { type: 'undecodable' })
      }
    />
  )
}
