// The Image Viewer: a pager of photos under a header and a bottom bar that a tap hides.
import { StatusBar } from 'expo-status-bar'
import { useEffect, useRef, useState } from 'react'
import { View } from 'react-native'
import { useDevice } from '../../hooks/platform.js'
import { useLayoutSize } from '../../hooks/use-layout-size.js'
import { useWindowClass } from '../../hooks/use-window-class.js'
import { usePageStates } from '../pager/use-page-states.js'
import { fitSize } from '../pager/zoom-geometry.js'
import { ZoomPager } from '../pager/ZoomPager.jsx'
import { PagerArrows } from '../PagerArrows.jsx'
import { usePagerKeys } from '../use-pager-keys.js'
import { ImageFooter } from './ImageFooter.jsx'
import { ImageHeader } from './ImageHeader.jsx'
import { ImagePage } from './ImagePage.jsx'

// Holding an arrow key must not start a transfer for each image that it passes.
const LOAD_DELAY_MS = 80

/** `route.params` is `{ items, index }`: the images in display order, and the one to show first. */
export function ImageViewerScreen({ navigation, route }) {
  const { items, index: initialIndex } = route.params
  const device = useDevice()
  const windowClass = useWindowClass()
  const controlsRef = useRef(null)
  const [index, setIndex] = useState(initialIndex)
  const [isZoomed, setIsZoomed] = useState(false)
  const [isImmersive, setIsImmersive] = useState(false)
  const [viewport, handleLayout] = useLayoutSize()
  const [{ aspectRatio, hasError }, updatePageState] = usePageStates(index)
  const item = items[index]
  const isLarge = windowClass === 'large'
  const hasControls = !isImmersive || hasError
  const paging = { index, count: items.length, onIndexChange: setIndex }

  usePagerKeys({ ...paging, controlsRef })
  useEffect(() => navigation.setOptions({ title: item.name }), [navigation, item.name])

  const renderPage = (pageIndex) => (
    <ImagePage
      item={items[pageIndex]}
      viewport={viewport}
      isCurrent={pageIndex === index}
      isZoomed={pageIndex === index && isZoomed}
      // Neighbors load after the current image, so that they do not delay it.
      canLoad={pageIndex === index || Boolean(aspectRatio || hasError)}
      loadDelayMs={pageIndex === initialIndex ? 0 : LOAD_DELAY_MS}
      onStateChange={(state) => updatePageState(pageIndex, state)}
    />
  )

  const handleTap = () => {
    if (!hasError) setIsImmersive(!isImmersive)
  }

  // On a phone the bars overlay the image. A large window has room to fit the image between them.
  const barClasses = `z-10 bg-black/75 ${isLarge ? '' : 'absolute inset-x-0'}`

  return (
    <View className="flex-1 overflow-hidden bg-black web:overflow-clip">
      <StatusBar style="light" hidden={!hasControls} />
      {hasControls && (
        <View className={`top-0 ${barClasses}`}>
          <ImageHeader item={item} {...paging} onBack={navigation.goBack} />
        </View>
      )}
      <View testID="image-viewport" className="flex-1" onLayout={handleLayout}>
        {viewport && (
          <ZoomPager
            ref={controlsRef}
            {...paging}
            viewport={viewport}
            contentSize={aspectRatio ? fitSize(aspectRatio, viewport) : viewport}
            wheelMode="zoom"
            addWheelListener={device.addWheelListener}
            renderPage={renderPage}
            onZoomChange={({ scale }) => setIsZoomed(scale > 1)}
            onTap={handleTap}
            onDismiss={() => navigation.goBack()}
          />
        )}
        {hasControls && isLarge && <PagerArrows subject="picture" {...paging} />}
      </View>
      {hasControls && windowClass !== 'short' && (
        <View className={`bottom-0 ${barClasses}`}>
          <ImageFooter items={items} index={index} onIndexChange={setIndex} />
        </View>
      )}
    </View>
  )
}
