// An item's thumbnail over its type icon, which shows while it loads and if there is none.
import { isRootOffline } from '@pleat/core/records'
import { Image } from 'expo-image'
import { useEffect, useRef, useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { useRoot } from '../hooks/queries.js'
import { getKindInfo } from '../kinds.js'
import { Icon } from './Icon.jsx'

/** `className` or `style` sets the size and radius. `children` are drawn over the image. */
export function Thumbnail({ item, iconSize = 22, className = '', style, children }) {
  const [failedUrl, setFailedUrl] = useState(null)
  const url = item.thumbnailUrl
  const hasFailed = failedUrl !== null && url === failedUrl
  const isPage = item.kind === 'pdf'

  return (
    <View
      className={`items-center justify-center overflow-hidden bg-input ${className}`}
      style={style}
    >
      <Icon name={getKindInfo(item).icon} size={iconSize} color="muted" />
      {url && !hasFailed ? (
        <Image
          source={url}
          recyclingKey={url}
          cachePolicy="memory"
          contentFit={isPage ? 'contain' : 'cover'}
          accessibilityLabel=""
          draggable={false}
          onError={() => setFailedUrl(url)}
          style={[styles.image, isPage ? styles.page : StyleSheet.absoluteFill]}
        />
      ) : null}
      {hasFailed && (
        <ReconnectListener rootId={item.rootId} onReconnect={() => setFailedUrl(null)} />
      )}
      {children}
    </View>
  )
}

/** A component and not a hook, so that only failed thumbnails subscribe to the roots. */
function ReconnectListener({ rootId, onReconnect }) {
  const root = useRoot(rootId)
  const isOnline = root !== undefined && !isRootOffline(root)
  const wasOnlineRef = useRef(isOnline)

  useEffect(() => {
    if (isOnline && !wasOnlineRef.current) onReconnect()
    wasOnlineRef.current = isOnline
  }, [isOnline, onReconnect])
  return null
}

const styles = StyleSheet.create({
  // A browser drops a click whose target unmounts before the release, as a failed image does.
  image: { pointerEvents: 'none' },
  page: { position: 'absolute', top: '8%', right: '8%', bottom: '8%', left: '8%' },
})
