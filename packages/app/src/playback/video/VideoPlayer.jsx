// The full Video Player: the gestures, subtitles and controls that lie over VideoSurface.
import { StatusBar } from 'expo-status-bar'
import { useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { GestureDetector } from 'react-native-gesture-handler'
import Animated, { interpolate, useAnimatedStyle } from 'react-native-reanimated'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { MediaTitle } from '../../components/MediaHeader.jsx'
import { useSettings } from '../../hooks/queries.js'
import { useFullScreen } from '../../hooks/use-full-screen.js'
import { useItemLocation } from '../../hooks/use-item-location.js'
import { useLayoutSize } from '../../hooks/use-layout-size.js'
import { useWindowClass } from '../../hooks/use-window-class.js'
import { LoadingIndicator } from '../controls/LoadingIndicator.jsx'
import { PlaybackError } from '../controls/PlaybackError.jsx'
import { PlayerHeader } from '../controls/PlayerHeader.jsx'
import { usePlayerKeys } from '../controls/use-player-keys.js'
import { isPlayRequested } from '../state/playback-store.js'
import { usePlayback, usePlaybackState } from '../use-playback.js'
import { BottomBar } from './BottomBar.jsx'
import { ControlGroup } from './ControlGroup.jsx'
import { Scrim } from './Scrim.jsx'
import { SubtitleText } from './SubtitleText.jsx'
import { TapSurface } from './TapSurface.jsx'
import { TrackSheet } from './TrackSheet.jsx'
import { CenterButtons } from './TransportButtons.jsx'
import { useControlsVisibility } from './use-controls-visibility.js'
import { useKeepAwake } from './use-keep-awake.js'

export function VideoPlayer({ item, slide: { progress: expansion, dragGesture } }) {
  const { setExpanded } = usePlayback()
  const isExpanded = usePlaybackState((state) => state.isExpanded)
  const isPlaying = usePlaybackState(isPlayRequested)
  const error = usePlaybackState((state) => state.error)
  const hasCenterButtons = useSettings().centerButtons
  const insets = useSafeAreaInsets()
  const isShort = useWindowClass() === 'short'
  const [isFullScreen, setIsFullScreen] = useState(false)
  const [isTrackSheetOpen, setIsTrackSheetOpen] = useState(false)
  const [isSeeking, setIsSeeking] = useState(false)
  const [bottomBarSize, handleBottomBarLayout] = useLayoutSize()
  const controls = useControlsVisibility(!isPlaying || isSeeking || isTrackSheetOpen)
  const { isVisible, showControls } = controls
  const toggleFullScreen = () => setIsFullScreen(!isFullScreen)

  useFullScreen(isFullScreen && isExpanded, () => setIsFullScreen(false))
  useKeepAwake(isPlaying)
  usePlayerKeys({
    extraHandlers: {
      f: toggleFullScreen,
      Escape: () => (isFullScreen ? setIsFullScreen(false) : setExpanded(false)),
    },
    onKeyHandled: showControls,
  })

  const playerStyle = useAnimatedStyle(() => ({
    opacity: interpolate(expansion.get(), [0, 0.85, 1], [0, 0, 1]),
  }))

  function handlePointerEvent({ nativeEvent }) {
    if (nativeEvent.pointerType === 'mouse') showControls()
  }

  const isPreviewAtCenter = isSeeking && isShort
  const sideInsets = { paddingLeft: insets.left, paddingRight: insets.right }

  return (
    <GestureDetector gesture={dragGesture}>
      <Animated.View
        style={[styles.player, playerStyle]}
        onPointerMove={handlePointerEvent}
        onPointerDown={handlePointerEvent}
      >
        {isShort && <StatusBar hidden style="light" />}
        {hasCenterButtons && <ControlGroup controls={controls} style={styles.dimmer} />}
        <TapSurface
          areControlsHidden={!isVisible}
          onToggleControls={controls.toggleControls}
          onToggleFullScreen={toggleFullScreen}
        />
        <ControlGroup controls={controls} style={[sideInsets, { paddingTop: insets.top }]}>
          <Scrim edge="top" />
          <VideoHeader item={item} />
        </ControlGroup>
        {error && (
          <View className="z-10 flex-1 items-center justify-center px-5">
            <PlaybackError error={error} />
          </View>
        )}
        {hasCenterButtons && !error && !isPreviewAtCenter && (
          <ControlGroup
            controls={controls}
            style={[styles.center, !isSeeking && styles.aboveScrims]}
          >
            <CenterButtons />
          </ControlGroup>
        )}
        <ControlGroup
          controls={controls}
          style={[sideInsets, { paddingBottom: insets.bottom }]}
          onLayout={handleBottomBarLayout}
        >
          <Scrim edge="bottom" />
          <BottomBar
            hasTransport={!hasCenterButtons}
            isFullScreen={isFullScreen}
            onSeekDrag={(positionMs) => setIsSeeking(positionMs !== null)}
            onShowTracks={() => setIsTrackSheetOpen(true)}
            onToggleFullScreen={toggleFullScreen}
          />
        </ControlGroup>
        {!isSeeking && (
          <SubtitleText minBottom={isVisible ? (bottomBarSize?.height ?? 0) : insets.bottom} />
        )}
        <LoadingIndicator />
        {isTrackSheetOpen && <TrackSheet onClose={() => setIsTrackSheetOpen(false)} />}
      </Animated.View>
    </GestureDetector>
  )
}

function VideoHeader({ item }) {
  const location = useItemLocation(item)
  return (
    <PlayerHeader item={item}>
      <MediaTitle title={item.name} detail={location} />
    </PlayerHeader>
  )
}

const styles = StyleSheet.create({
  player: { flex: 1, justifyContent: 'space-between' },
  center: { position: 'absolute', top: '50%', marginTop: -40, alignSelf: 'center' },
  // Not during a seek, when the preview must be on top.
  aboveScrims: { zIndex: 1 },
  dimmer: { position: 'absolute', inset: 0, backgroundColor: 'rgba(0, 0, 0, 0.3)' },
})
