// An item's thumbnail over its type icon, which shows while it loads and if there is none.
import { Image } from 'expo-image'
import { useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { getKindInfo } from '../kinds.js'
import { Icon } from './Icon.jsx'

/** `className` or `style` sets the size and radius. `children` are drawn over the image. */
export function Thumbnail({ item, iconSize = 22, className = '', style, children }) {
  const [failedUrl, setFailedUrl] = useState(null)
  const url = item.thumbnailUrl
  const isPage = item.kind === 'pdf'

  return (
    <View
      className={`items-center justify-center overflow-hidden bg-input ${className}`}
      style={style}
    >
      <Icon name={getKindInfo(item).icon} size={iconSize} color="muted" />
      {url && url !== failedUrl ? (
        <Image
          source={url}
          recyclingKey={url}
          cachePolicy="memory"
          contentFit={isPage ? 'contain' : 'cover'}
          accessibilityLabel=""
          draggable={false}
          onError={() => setFailedUrl(url)}
          style={isPage ? styles.page : StyleSheet.absoluteFill}
        />
      ) : null}
      {children}
    </View>
  )
}

const styles = StyleSheet.create({
  page: { position: 'absolute', top: '8%', right: '8%', bottom: '8%', left: '8%' },
})
