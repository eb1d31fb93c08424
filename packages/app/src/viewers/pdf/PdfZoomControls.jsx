// The PDF Reader's zoom and full-screen buttons.
import { View } from 'react-native'
import { IconButton } from '../../components/IconButton.jsx'
import { Text } from '../../components/Text.jsx'
import { Touchable } from '../../components/Touchable.jsx'
import { MAX_SCALE, ZOOM_STEP } from '../pager/zoom-geometry.js'

const ICON_PROPS = { size: 20, color: 'soft' }

export function PdfZoomControls({ scale, controlsRef, onFullScreen }) {
  const percentage = `${Math.round(scale * 100)}%`
  return (
    <View className="flex-row items-center">
      <IconButton
        {...ICON_PROPS}
        icon="zoom-out"
        label="Zoom out"
        isDisabled={scale === 1}
        onPress={() => controlsRef.current.zoomBy(1 / ZOOM_STEP)}
      />
      <Touchable
        label={scale === 1 ? 'Fit to screen' : `${percentage}, fit to screen`}
        className="min-h-11 min-w-12 items-center justify-center rounded-lg web:hover:bg-white/10"
        onPress={() => controlsRef.current.resetZoom()}
      >
        <Text variant="label">{scale === 1 ? 'Fit' : percentage}</Text>
      </Touchable>
      <IconButton
        {...ICON_PROPS}
        icon="zoom-in"
        label="Zoom in"
        isDisabled={scale === MAX_SCALE}
        onPress={() => controlsRef.current.zoomBy(ZOOM_STEP)}
      />
      <IconButton {...ICON_PROPS} icon="maximize" label="Full screen" onPress={onFullScreen} />
    </View>
  )
}
