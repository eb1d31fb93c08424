// Keeps both decoders mounted, because Android cannot mount a view while the phone is locked.
import { useImperativeHandle, useLayoutEffect, useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { useStableCallback } from '../../src/hooks/use-stable-callback.js'
import { SystemDecoder } from './SystemDecoder.jsx'
import { createVideoEngine } from './video-engine.js'
import { VlcDecoder } from './VlcDecoder.jsx'

/** Takes VideoProps, plus the `mediaSession` and `silenceServer` that outlive it. */
export function PhoneVideo({ ref, onEvent, mediaSession, silenceServer }) {
  const [decoderName, setDecoderName] = useState('system')
  const handleEvent = useStableCallback(onEvent)
  const [{ engine, systemDecoderProps, vlcDecoderProps }] = useState(() =>
    createVideoEngine({
      mediaSession,
      silenceServer,
      onEvent: handleEvent,
      onDecoderChange: setDecoderName,
    }),
  )

  useImperativeHandle(ref, () => engine, [engine])
  // A layout effect's cleanup runs before React detaches the decoders' refs.
  useLayoutEffect(() => engine.stop, [engine])

  return (
    <View style={[StyleSheet.absoluteFill, styles.surface]}>
      <SystemDecoder {...systemDecoderProps} />
      {/* If this view were flattened, a style change would reparent libVLC's surface. */}
      <View
        collapsable={false}
        style={[StyleSheet.absoluteFill, styles.surface, decoderName !== 'vlc' && styles.hidden]}
      >
        <VlcDecoder {...vlcDecoderProps} />
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  surface: { backgroundColor: 'black', pointerEvents: 'none' },
  hidden: { opacity: 0 },
})
