// The current subtitle, near the bottom of the picture and above the controls.
import { useWindowDimensions, View } from 'react-native'
import { Text } from '../../components/Text.jsx'
import { usePlaybackClock, usePlaybackState } from '../use-playback.js'

// Engines do not report the picture's size, so the text is placed as for the most common one.
const ASSUMED_ASPECT_RATIO = 16 / 9
const FONT_SIZE_FRACTION = 0.045
const MIN_FONT_SIZE = 15
const MARGIN_FRACTION = 0.05

const getCueText = (cues, positionMs) =>
  cues
    .filter(({ startMs, endMs }) => startMs <= positionMs && positionMs < endMs)
    .map(({ text }) => text)
    .join('\n')

/** @param {{ minBottom: number }} props The height to keep clear at the bottom of the window. */
export function SubtitleText({ minBottom }) {
  const { width, height } = useWindowDimensions()
  const sidecarCues = usePlaybackState((state) => state.sidecarCues)
  const embeddedCueText = usePlaybackState((state) => state.embeddedCueText)
  const sidecarCueText = usePlaybackClock(({ positionMs }) => getCueText(sidecarCues, positionMs))
  const text = sidecarCueText || embeddedCueText
  if (!text) return null

  const pictureHeight = Math.min(height, width / ASSUMED_ASPECT_RATIO)
  const fontSize = Math.max(MIN_FONT_SIZE, Math.round(pictureHeight * FONT_SIZE_FRACTION))
  const bottom = Math.max(minBottom, (height - pictureHeight) / 2 + pictureHeight * MARGIN_FRACTION)

  return (
    <View className="pointer-events-none absolute w-full items-center px-[6%]" style={{ bottom }}>
      <View className="max-w-full rounded-md bg-black/70 px-2.5 py-0.5">
        <Text
          weight="medium"
          color="white"
          className="text-center"
          style={{ fontSize, lineHeight: Math.round(fontSize * 1.35) }}
        >
          {text}
        </Text>
      </View>
    </View>
  )
}
