// The one player, mounted beside the navigator, which moves between its mini and full forms.
import { useEffect } from 'react'
import { StyleSheet, View } from 'react-native'
import { useRoot } from '../hooks/queries.js'
import { useLayoutSize } from '../hooks/use-layout-size.js'
import { useLiveItem } from '../hooks/use-live-item.js'
import { AudioPlayer } from './audio/AudioPlayer.jsx'
import { useMiniPlayerLayout } from './mini-player-layout.js'
import { MiniPlayer } from './MiniPlayer.jsx'
import { usePlayback, usePlaybackState } from './use-playback.js'
import { useSlide } from './use-slide.js'
import { VideoPlayer } from './video/VideoPlayer.jsx'
import { VideoSurface } from './video/VideoSurface.jsx'

/** @param {{ isBrowseScreen: boolean }} props The mini player shows only on browse screens. */
export function PlayerOverlay({ isBrowseScreen }) {
  const item = useLiveItem(usePlaybackState((state) => state.item))
  const [size, handleLayout] = useLayoutSize()
  return (
    <View testID="player-overlay" style={styles.layer} onLayout={handleLayout}>
      {item && size && <Player item={item} size={size} isBrowseScreen={isBrowseScreen} />}
    </View>
  )
}

/** Keeps `children` from focus and screen readers while the full player is over them. */
export function PlayerUnderlay({ children }) {
  const isExpanded = usePlaybackState((state) => state.isExpanded)
  const isCovering = usePlaybackState((state) => state.isCovering)
  return (
    <View
      collapsable={false}
      aria-hidden={isExpanded}
      className={`flex-1 ${isCovering ? 'web:invisible' : ''}`}
    >
      {children}
    </View>
  )
}

function Player({ item, size, isBrowseScreen }) {
  const { setExpanded, setCovering, closePlayer } = usePlayback()
  const isExpanded = usePlaybackState((state) => state.isExpanded)
  const miniLayout = useMiniPlayerLayout(size)
  const distance = miniLayout.frame.top
  const slide = useSlide({ isRaised: isExpanded, distance, onChange: setExpanded })
  const isCovering = isExpanded && slide.restingAt === 'raised'
  const isMinimized = !isExpanded && slide.restingAt === 'lowered'
  const isVideo = item.kind === 'video'
  const isItemRemoved = !useRoot(item.rootId) && item.downloadState !== 'done'

  useEffect(() => setCovering(isCovering), [isCovering, setCovering])
  useEffect(() => {
    if (isItemRemoved) closePlayer()
  }, [closePlayer, isItemRemoved])

  return (
    <>
      {isBrowseScreen && !isCovering && <MiniPlayer item={item} layout={miniLayout} />}
      {isVideo && (
        <VideoSurface
          expansion={slide.progress}
          size={size}
          miniLayout={miniLayout}
          isHidden={isMinimized && !isBrowseScreen}
        />
      )}
      {!isMinimized && (
        <View
          role="region"
          aria-label={isVideo ? 'Video player' : 'Audio player'}
          aria-hidden={!isExpanded}
          onAccessibilityEscape={() => setExpanded(false)}
          style={[StyleSheet.absoluteFill, !isExpanded && styles.untouchable]}
        >
          {isVideo ? (
            <VideoPlayer item={item} slide={slide} />
          ) : (
            <AudioPlayer item={item} slide={slide} distance={distance} size={size} />
          )}
        </View>
      )}
    </>
  )
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'box-none' },
  untouchable: { pointerEvents: 'none' },
})
