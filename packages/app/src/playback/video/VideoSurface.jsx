// The video engine's view. It stays mounted while its frame moves between the mini player's slot
// and the whole window, so minimizing never interrupts playback.
import { useEffect, useRef } from 'react'
import { StyleSheet, View } from 'react-native'
import Animated, { interpolate, interpolateColor, useAnimatedStyle } from 'react-native-reanimated'
import { usePlayers } from '../../hooks/platform.js'
import { colors } from '../../theme.js'
import { usePlayback } from '../use-playback.js'

export function VideoSurface({ expansion, size, miniLayout: { frame, videoFrame }, isHidden }) {
  const { Video } = usePlayers()
  const { attachVideoEngine, handleVideoEvent } = usePlayback()
  const engineRef = useRef(null)

  useEffect(() => attachVideoEngine(engineRef), [attachVideoEngine])

  const backdropStyle = useAnimatedStyle(() => ({
    opacity: interpolate(expansion.get(), [0, 0.8, 1], [0, 1, 1]),
  }))
  const frameStyle = useAnimatedStyle(() => {
    const progress = expansion.get()
    return {
      left: (frame.left + videoFrame.left) * (1 - progress),
      top: (frame.top + videoFrame.top) * (1 - progress),
      width: interpolate(progress, [0, 1], [videoFrame.width, size.width]),
      height: interpolate(progress, [0, 1], [videoFrame.height, size.height]),
      borderRadius: videoFrame.borderRadius * (1 - progress),
      // The frame letterboxes the picture only in the mini player. Elsewhere the backdrop does.
      backgroundColor: interpolateColor(progress, [0, 0.05], [colors.black, 'rgba(0, 0, 0, 0)']),
    }
  })

  return (
    <View aria-hidden collapsable={false} style={[styles.layer, isHidden && styles.hidden]}>
      <Animated.View style={[styles.backdrop, backdropStyle]} />
      <Animated.View style={[styles.frame, frameStyle]}>
        <Video ref={engineRef} onEvent={handleVideoEvent} />
      </Animated.View>
    </View>
  )
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', width: '100%', height: '100%', pointerEvents: 'none' },
  // Moved off screen, because opacity has no effect on an Android SurfaceView.
  hidden: { top: '100%' },
  backdrop: { flex: 1, backgroundColor: colors.black },
  frame: { position: 'absolute', overflow: 'hidden' },
})
