// Play and pause. After the end of the queue it replays, and after an error it retries.
import { Icon } from '../../components/Icon.jsx'
import { Touchable } from '../../components/Touchable.jsx'
import { usePlayback, usePlaybackState } from '../use-playback.js'

const ACCENT_CLASSES = 'bg-accent web:!outline-white web:hover:bg-accent/90'

const VARIANTS = {
  plain: { classes: 'h-11 w-11 web:hover:bg-white/10', iconSize: 26 },
  small: { classes: `h-11 w-11 ${ACCENT_CLASSES}`, iconSize: 22 },
  medium: { classes: `h-14 w-14 ${ACCENT_CLASSES}`, iconSize: 28 },
  large: { classes: `h-[72px] w-[72px] ${ACCENT_CLASSES}`, iconSize: 34 },
  overlay: { classes: 'h-20 w-20 bg-black/50 web:hover:bg-black/70', iconSize: 44 },
}

const ACTIONS_BY_STATUS = {
  loading: { label: 'Pause', icon: 'pause' },
  playing: { label: 'Pause', icon: 'pause' },
  // A triangle looks centered only when it is slightly to the right.
  paused: { label: 'Play', icon: 'play', offsetClass: 'pl-1' },
  ended: { label: 'Replay', icon: 'refresh' },
}

export function PlayButton({ variant }) {
  const { togglePlayback } = usePlayback()
  const status = usePlaybackState((state) => state.status)
  const { label, icon, offsetClass = '' } = ACTIONS_BY_STATUS[status]
  const { classes, iconSize } = VARIANTS[variant]
  return (
    <Touchable
      label={label}
      onPress={togglePlayback}
      className={`items-center justify-center rounded-full ${classes} ${offsetClass}`}
    >
      <Icon isFilled name={icon} size={iconSize} color="white" />
    </Touchable>
  )
}
