// The frame above the seek bar's thumb. One request runs at a time, so frames keep arriving during
// a long drag. A request is aborted when the thumb rests somewhere else or is released.
import { keepPreviousData, useQuery } from '@tanstack/react-query'
import { fromByteArray } from 'base64-js'
import { Image } from 'expo-image'
import { useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { Icon } from '../../components/Icon.jsx'
import { useDebouncedValue } from '../../hooks/use-debounced-value.js'

const BORDER_WIDTH = 2
export const PREVIEW_WIDTH = 160 + 2 * BORDER_WIDTH
const PREVIEW_HEIGHT = 90 + 2 * BORDER_WIDTH
const MAX_FRAME_COUNT = 300
const MIN_FRAME_INTERVAL_MS = 1000
const REST_TIMEOUT_MS = 120
const CACHE_TIMEOUT_MS = 60_000

/** Rounds down to one of the frames, so that dragging back over a position hits the cache. */
function getFramePositionMs(positionMs, durationMs) {
  const intervalMs = Math.max(MIN_FRAME_INTERVAL_MS, Math.ceil(durationMs / MAX_FRAME_COUNT))
  const lastPositionMs = Math.max(0, durationMs - MIN_FRAME_INTERVAL_MS)
  return Math.floor(Math.min(positionMs, lastPositionMs) / intervalMs) * intervalMs
}

/** Returns a data URI, or null if there is no frame. An image view's own request cannot abort. */
async function fetchFrame(url, signal) {
  const response = await fetch(url, { signal })
  if (response.status !== 200) return null
  const bytes = new Uint8Array(await response.arrayBuffer())
  return `data:${response.headers.get('Content-Type')};base64,${fromByteArray(bytes)}`
}

export function SeekPreview({ previewUrl, positionMs, durationMs }) {
  const latestUrl = `${previewUrl}?positionMs=${getFramePositionMs(positionMs, durationMs)}`
  const isAtRest = useDebouncedValue(positionMs, REST_TIMEOUT_MS) === positionMs
  const [requestedUrl, setRequestedUrl] = useState(latestUrl)
  const { data: frameUri, isFetching } = useQuery({
    queryKey: ['seek-preview', requestedUrl],
    queryFn: ({ signal }) => fetchFrame(requestedUrl, signal),
    placeholderData: keepPreviousData,
    staleTime: CACHE_TIMEOUT_MS,
    gcTime: CACHE_TIMEOUT_MS,
  })
  if (requestedUrl !== latestUrl && (!isFetching || isAtRest)) setRequestedUrl(latestUrl)

  return (
    <View
      className="items-center justify-center overflow-hidden rounded-lg border-white bg-black"
      style={{ width: PREVIEW_WIDTH, height: PREVIEW_HEIGHT, borderWidth: BORDER_WIDTH }}
    >
      {frameUri ? (
        <Image
          source={frameUri}
          accessibilityLabel="Seek preview"
          cachePolicy="none"
          contentFit="contain"
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <Icon name="film" color="muted" />
      )}
    </View>
  )
}
