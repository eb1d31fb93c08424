// The buttons that act on the queue: previous, next, repeat and shuffle.
import { View } from 'react-native'
import { Icon } from '../../components/Icon.jsx'
import { IconButton } from '../../components/IconButton.jsx'
import { Text } from '../../components/Text.jsx'
import { Touchable } from '../../components/Touchable.jsx'
import { getRepeatMode, hasNextItem } from '../state/playback-store.js'
import { usePlayback, usePlaybackState } from '../use-playback.js'

export function PreviousButton({ size }) {
  const { skipToPrevious } = usePlayback()
  return (
    <IconButton
      isFilled
      icon="play-skip-back"
      label="Previous"
      size={size}
      onPress={skipToPrevious}
    />
  )
}

export function NextButton({ size }) {
  const { skipToNext } = usePlayback()
  const hasNext = usePlaybackState(hasNextItem)
  return (
    <IconButton
      isFilled
      icon="play-skip-forward"
      label="Next"
      size={size}
      isDisabled={!hasNext}
      onPress={skipToNext}
    />
  )
}

export function RepeatButton() {
  const { cycleRepeatMode } = usePlayback()
  const repeatMode = usePlaybackState(getRepeatMode)
  return (
    <ModeButton
      icon="repeat"
      label={`Repeat: ${repeatMode}`}
      isActive={repeatMode !== 'off'}
      onPress={cycleRepeatMode}
    >
      {repeatMode === 'one' && (
        <View
          aria-hidden
          className="absolute right-0 top-0.5 h-4 w-4 items-center justify-center rounded-full bg-accent"
        >
          <Text variant="tab" weight="bold" color="white" allowFontScaling={false}>
            1
          </Text>
        </View>
      )}
    </ModeButton>
  )
}

export function ShuffleButton() {
  const { toggleShuffle } = usePlayback()
  const isShuffled = usePlaybackState((state) => state.queue.isShuffled)
  return (
    <ModeButton
      icon="shuffle"
      label="Shuffle"
      role="switch"
      aria-checked={isShuffled}
      isActive={isShuffled}
      onPress={toggleShuffle}
    />
  )
}

function ModeButton({ icon, isActive, children, ...props }) {
  return (
    <Touchable
      className="h-11 w-11 items-center justify-center rounded-full web:hover:bg-white/10"
      {...props}
    >
      <Icon name={icon} size={20} color={isActive ? 'violet' : 'soft'} />
      {isActive && <View className="absolute bottom-0.5 h-1 w-1 rounded-full bg-violet" />}
      {children}
    </Touchable>
  )
}
