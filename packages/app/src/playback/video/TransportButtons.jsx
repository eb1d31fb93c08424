// Back 10 seconds, play and forward 10 seconds: over the picture, or in the bottom bar.
import { View } from 'react-native'
import { Icon } from '../../components/Icon.jsx'
import { Text } from '../../components/Text.jsx'
import { Touchable } from '../../components/Touchable.jsx'
import { PlayButton } from '../controls/PlayButton.jsx'
import { SEEK_STEP_MS } from '../state/playback-controller.js'
import { usePlayback } from '../use-playback.js'

const STEP_SECONDS = SEEK_STEP_MS / 1000
const DISC_CLASSES = 'h-16 w-16 bg-black/50 web:hover:bg-black/70'
const BAR_CLASSES = 'h-12 w-12 web:hover:bg-white/10'

export function CenterButtons() {
  return (
    <View
      role="group"
      aria-label="Center controls"
      className="flex-row items-center gap-8 md:gap-14"
    >
      <SeekButton direction={-1} className={DISC_CLASSES} />
      <PlayButton variant="overlay" />
      <SeekButton direction={1} className={DISC_CLASSES} />
    </View>
  )
}

export function BarButtons() {
  return (
    <View className="flex-row items-center gap-1.5 sm:gap-3">
      <SeekButton direction={-1} iconSize={22} className={BAR_CLASSES} />
      <PlayButton variant="medium" />
      <SeekButton direction={1} iconSize={22} className={BAR_CLASSES} />
    </View>
  )
}

export function SeekIcon({ direction, size = 26 }) {
  return (
    <View aria-hidden className="items-center gap-0.5">
      <Icon name={direction < 0 ? 'rotate-ccw' : 'rotate-cw'} size={size} color="white" />
      <Text variant="tab" weight="semibold" color="white" allowFontScaling={false}>
        {STEP_SECONDS} s
      </Text>
    </View>
  )
}

function SeekButton({ direction, iconSize, className }) {
  const { seekBy } = usePlayback()
  return (
    <Touchable
      label={`${direction < 0 ? 'Back' : 'Forward'} ${STEP_SECONDS} seconds`}
      onPress={() => seekBy(direction * SEEK_STEP_MS)}
      className={`items-center justify-center rounded-full ${className}`}
    >
      <SeekIcon direction={direction} size={iconSize} />
    </Touchable>
  )
}
