// One image in the pager: its thumbnail at once, then the original, or an error.
import { Image } from 'expo-image'
import { useEffect, useEffectEvent, useState } from 'react'
import { ActivityIndicator, PixelRatio, StyleSheet, View } from 'react-native'
import { useLibrary } from '../../hooks/platform.js'
import { colors } from '../../theme.js'
import { fitSize } from '../pager/zoom-geometry.js'
import { resolveViewerError } from '../viewer-errors.js'
import { ViewerError } from '../ViewerError.jsx'
import { useImageSource } from './use-image-source.js'

const DECODE_ERROR = { code: 'bad-file', message: 'This file is damaged, or isn’t a picture.' }
const MAX_DETAIL_PIXELS = 20_000_000

const IMAGE_PROPS = {
  // The default would write originals from a share to disk, and the iOS memory cache has no limit.
  cachePolicy: 'none',
  // Otherwise the request waits behind the grid's thumbnails.
  priority: 'high',
  contentFit: 'contain',
  loading: 'eager',
  draggable: false,
  accessibilityLabel: '',
  style: StyleSheet.absoluteFill,
}

export function ImagePage(props) {
  const [attempt, setAttempt] = useState(0)
  return <ImageContent key={attempt} {...props} onRetry={() => setAttempt(attempt + 1)} />
}

function ImageContent({ item, viewport, isZoomed, onStateChange, onRetry, ...loadOptions }) {
  const library = useLibrary()
  const { imageUrl, openError } = useImageSource({ itemId: item.id, ...loadOptions })
  const [pixelSize, setPixelSize] = useState(null)
  const [isDisplayed, setIsDisplayed] = useState(false)
  const [loadError, setLoadError] = useState(null)
  const aspectRatio = pixelSize && pixelSize.width / pixelSize.height
  // A preloaded image remains viewable after its share has become unreachable.
  const error = pixelSize ? null : (openError ?? loadError)
  const hasError = error !== null

  const reportState = useEffectEvent(onStateChange)
  useEffect(() => reportState({ aspectRatio, hasError }), [aspectRatio, hasError])

  return (
    <View className="absolute inset-0 items-center justify-center">
      {!isDisplayed && !error && (
        <ActivityIndicator size="large" color={colors.violet} aria-label="Loading" />
      )}
      {!isDisplayed && <OptionalImage source={item.thumbnailUrl} cachePolicy="memory" />}
      {isDisplayed && pixelSize && <Backdrop fittedSize={fitSize(aspectRatio, viewport)} />}
      {imageUrl && !error && (
        <Image
          {...IMAGE_PROPS}
          accessible
          accessibilityLabel={item.name}
          source={imageUrl}
          onLoad={({ source }) => setPixelSize(source)}
          onDisplay={() => setIsDisplayed(true)}
          onError={() => resolveViewerError(library, item.id, DECODE_ERROR).then(setLoadError)}
        />
      )}
      {isZoomed && pixelSize && (
        <DetailImage
          url={imageUrl}
          pixelSize={pixelSize}
          fittedSize={fitSize(aspectRatio, viewport)}
        />
      )}
      {error && (
        <View className="absolute inset-0 bg-black/80 web:*:touch-none">
          <ViewerError item={item} error={error} onRetry={onRetry} />
        </View>
      )}
    </View>
  )
}

/** Transparent areas are white, as in the thumbnail. The inset avoids a fringe around a photo. */
function Backdrop({ fittedSize: { width, height } }) {
  return <View className="absolute bg-white" style={{ width: width - 2, height: height - 2 }} />
}

/** An image whose failure is not an error for the user, because another layer replaces it. */
function OptionalImage(props) {
  const [hasFailed, setHasFailed] = useState(false)
  if (hasFailed || !props.source) return null
  return <Image {...IMAGE_PROPS} {...props} onError={() => setHasFailed(true)} />
}

/**
 * On a phone, expo-image downsamples to the size of its view, which blurs when zoomed. This layer
 * is laid out larger and scaled down, so it is decoded with more pixels, within a fixed limit.
 */
function DetailImage({ url, pixelSize, fittedSize: { width, height } }) {
  const isDownsampled = pixelSize.width >= Math.floor(width * PixelRatio.get()) - 1
  if (!isDownsampled) return null

  const ratio = Math.sqrt(MAX_DETAIL_PIXELS / (width * height)) / PixelRatio.get()
  const style = {
    position: 'absolute',
    width: width * ratio,
    height: height * ratio,
    transform: [{ scale: 1 / ratio }],
  }
  return <OptionalImage source={url} style={style} />
}
