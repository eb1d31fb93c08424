// The Decoder on libVLC. The source and track methods come from patches/expo-libvlc-player.
import { LibVlcPlayerView } from 'expo-libvlc-player'
import { useImperativeHandle, useRef } from 'react'
import { StyleSheet } from 'react-native'
import { createErrorEvent, normalizeDuration } from './engine-events.js'

const DISABLED_TRACK_ID = -1
// As in "Commentary - [French]". An untitled track is named "Track 1".
const TRACK_NAME_PATTERN = /^(?:Track \d+|(.*?))(?: - \[(.+)\])?$/s
// As in: VLC could not decode the format "trhd" (TrueHD Audio)
const CODEC_DIALOG_PATTERN = /could not decode the format "(.*)" \((.*)\)/

function convertTracks(tracks) {
  return tracks
    .filter(({ id }) => id !== DISABLED_TRACK_ID)
    .map(({ id, name }) => {
      const [, title, language] = TRACK_NAME_PATTERN.exec(name)
      return { id: String(id), title: title || null, language: language ?? null }
    })
}

/**
 * @param {object} props
 * @param {import('react').Ref<import('./video-engine.js').Decoder>} props.ref
 * @param {(event: import('./video-engine.js').DecoderEvent) => void} props.onEvent
 */
export function VlcDecoder({ ref, onEvent }) {
  const playerRef = useRef(null)
  const stateRef = useRef({ isOpen: false, isPaused: false, hasTracks: false })

  useImperativeHandle(
    ref,
    () => ({
      loadSource(url, positionMs) {
        stateRef.current = { isOpen: false, isPaused: false, hasTracks: false }
        const options = [`--start-time=${positionMs / 1000}`, '--sub-language=none']
        return playerRef.current.loadSource(url, options)
      },
      unloadSource: () => playerRef.current.unloadSource(),
      async setPaused(isPaused) {
        // libvlc_media_player_pause toggles, so a second call would resume.
        if (isPaused === stateRef.current.isPaused) return
        stateRef.current.isPaused = isPaused
        await (isPaused ? playerRef.current.pause() : playerRef.current.play())
      },
      seekTo: (positionMs) => playerRef.current.seek(positionMs, 'time'),
      selectAudioTrack: (trackId) => playerRef.current.selectAudioTrack(Number(trackId)),
      selectSubtitleTrack: (trackId) =>
        playerRef.current.selectSubtitleTrack(Number(trackId ?? DISABLED_TRACK_ID)),
    }),
    [],
  )

  const emitFailure = () => onEvent(createErrorEvent('failed'))

  async function emitTracks({ audio, video, subtitle }) {
    stateRef.current.hasTracks ||= audio.length + video.length > 0
    const audioTrackId = await playerRef.current.getAudioTrack()
    onEvent({
      type: 'tracks',
      audioTracks: convertTracks(audio),
      subtitleTracks: convertTracks(subtitle),
      audioTrackId: audioTrackId === DISABLED_TRACK_ID ? null : String(audioTrackId),
    })
  }

  // Fires a second time if the length was unknown at first.
  function handleFirstPlay({ length, tracks }) {
    stateRef.current.isOpen = true
    onEvent({ type: 'ready', durationMs: normalizeDuration(length) })
    emitTracks(tracks).catch(emitFailure)
  }

  // MPEG streams declare their tracks during playback.
  function handleTrackAdded(tracks) {
    if (stateRef.current.isOpen) emitTracks(tracks).catch(emitFailure)
  }

  // libVLC applies play() asynchronously, so a pause() that follows it closely is lost.
  function handlePlaying() {
    if (stateRef.current.isPaused) playerRef.current.pause().catch(emitFailure)
  }

  // libVLC reports content that it cannot parse as a normal end.
  function handleEnd() {
    onEvent(stateRef.current.hasTracks ? { type: 'ended' } : createErrorEvent('bad-file'))
  }

  // libVLC reports a missing decoder only in this dialog, and then plays the other tracks.
  function handleDialog({ text }) {
    const [, fourcc, codecName] = CODEC_DIALOG_PATTERN.exec(text) ?? []
    if (fourcc) {
      const name = codecName.startsWith('No description') ? fourcc.trim() : codecName
      onEvent(createErrorEvent('unsupported', `the ${name} codec`))
    } else if (text.includes('could not identify')) {
      onEvent(createErrorEvent('unsupported', 'one of this file’s codecs'))
    }
  }

  return (
    <LibVlcPlayerView
      ref={playerRef}
      style={StyleSheet.absoluteFill}
      playInBackground
      // Requests no audio focus, which the media session holds.
      audioMixingMode="mixWithOthers"
      onFirstPlay={handleFirstPlay}
      onESAdded={handleTrackAdded}
      onPlaying={handlePlaying}
      onTimeChanged={({ time }) => onEvent({ type: 'progress', positionMs: time })}
      onBuffering={() => onEvent({ type: 'buffering' })}
      onEndReached={handleEnd}
      onEncounteredError={emitFailure}
      onDialogDisplay={handleDialog}
    />
  )
}
