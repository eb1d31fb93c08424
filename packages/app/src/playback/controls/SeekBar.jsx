// The seek bar, with the position and duration below it.
import { View } from 'react-native'
import { Slider } from '../../components/Slider.jsx'
import { Text } from '../../components/Text.jsx'
import { formatDuration } from '../../format.js'
import { SEEK_STEP_MS } from '../state/playback-controller.js'
import { usePlayback, usePlaybackClock, usePlaybackState } from '../use-playback.js'
import { PREVIEW_WIDTH, SeekPreview } from '../video/SeekPreview.jsx'
import { TIME_PROPS } from './text-props.js'

const DRAG_STEP_MS = 100
const TIME_TOOLTIP_WIDTH = 96

export function SeekBar({ onDrag }) {
  const { seekTo } = usePlayback()
  const { positionMs, durationMs } = usePlaybackClock()
  const previewUrl = usePlaybackState((state) => state.previewUrl)
  const position = formatDuration(positionMs)
  const duration = durationMs === null ? null : formatDuration(durationMs)

  const renderTooltip = (dragPositionMs) => (
    <View className="items-center gap-2">
      {previewUrl && (
        <SeekPreview previewUrl={previewUrl} positionMs={dragPositionMs} durationMs={durationMs} />
      )}
      <View className="rounded-lg bg-input px-2.5 py-0.5">
        <Text variant="label" weight="semibold" {...TIME_PROPS}>
          {formatDuration(dragPositionMs)}
        </Text>
      </View>
    </View>
  )

  return (
    <View>
      <Slider
        label="Seek"
        value={positionMs}
        valueText={duration ? `${position} of ${duration}` : position}
        maximum={durationMs ?? 0}
        step={DRAG_STEP_MS}
        keyboardStep={SEEK_STEP_MS}
        onCommit={seekTo}
        onDrag={onDrag}
        renderTooltip={renderTooltip}
        tooltipWidth={previewUrl ? PREVIEW_WIDTH : TIME_TOOLTIP_WIDTH}
      />
      <View aria-hidden className="pointer-events-none -mt-1.5 flex-row justify-between">
        <Text variant="caption" weight="medium" {...TIME_PROPS}>
          {position}
        </Text>
        <Text variant="caption" weight="medium" color="soft" {...TIME_PROPS}>
          {duration ?? '-:--'}
        </Text>
      </View>
    </View>
  )
}
