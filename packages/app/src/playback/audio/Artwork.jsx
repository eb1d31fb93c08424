// The cover, as the largest square that fits. The loading and error states show over it.
import { View } from 'react-native'
import { Thumbnail } from '../../components/Thumbnail.jsx'
import { useLayoutSize } from '../../hooks/use-layout-size.js'
import { LoadingIndicator } from '../controls/LoadingIndicator.jsx'
import { PlaybackError } from '../controls/PlaybackError.jsx'
import { usePlaybackState } from '../use-playback.js'

// The largest type icon that the loading indicator covers completely.
const ICON_SIZE = 64

/** @param {{ className: string }} props `className` sizes the available area. */
export function Artwork({ item, className }) {
  const error = usePlaybackState((state) => state.error)
  const [size, handleLayout] = useLayoutSize()
  const sideLength = size && Math.floor(Math.min(size.width, size.height))

  return (
    <View className={`items-center justify-center ${className}`} onLayout={handleLayout}>
      {size && (
        <Thumbnail
          item={item}
          iconSize={ICON_SIZE}
          className={`absolute rounded-2xl ${error ? 'opacity-20' : ''}`}
          style={{ width: sideLength, height: sideLength }}
        />
      )}
      {error && <PlaybackError error={error} />}
      <LoadingIndicator />
    </View>
  )
}
