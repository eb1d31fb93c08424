// An open document's spreads in the pager that the image viewer also uses.
import { useState } from 'react'
import { StyleSheet } from 'react-native'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { useLayoutSize } from '../src/hooks/use-layout-size.js'
import { usePageStates } from '../src/viewers/pager/use-page-states.js'
import { FIT_ZOOM, fitSize } from '../src/viewers/pager/zoom-geometry.js'
import { ZoomPager } from '../src/viewers/pager/ZoomPager.jsx'
import { getSpreadCount, getSpreadIndex, getSpreadPages } from '../src/viewers/pdf/spreads.js'
import { PdfSpread } from './PdfSpread.jsx'
import { addWheelListener } from './wheel-listener.js'

export function PdfSpreadPager({ ref, pdf, page, layout, margin, onEvent }) {
  const [viewport, handleLayout] = useLayoutSize()
  const [zoom, setZoom] = useState(FIT_ZOOM)
  const currentIndex = getSpreadIndex(Math.min(page, pdf.numPages), layout)
  const [{ aspectRatio }, updatePageState] = usePageStates(currentIndex)
  const getPageNumbers = (index) => getSpreadPages(index, pdf.numPages, layout)
  const bounds = viewport && {
    width: viewport.width - 2 * margin,
    height: viewport.height - 2 * margin,
  }

  const handleZoomChange = (nextZoom) => {
    setZoom(nextZoom)
    onEvent({ type: 'zoom', scale: nextZoom.scale })
  }

  const renderSpread = (index) => (
    <PdfSpread
      pdf={pdf}
      pageNumbers={getPageNumbers(index)}
      isRightToLeft={layout.rightToLeft}
      // Neighbors load after the current spread, so that they do not delay it.
      canLoad={index === currentIndex || aspectRatio !== undefined}
      bounds={bounds}
      viewport={viewport}
      zoom={index === currentIndex ? zoom : FIT_ZOOM}
      onSettled={(ratio) => updatePageState(index, { aspectRatio: ratio })}
    />
  )

  return (
    <GestureHandlerRootView style={[StyleSheet.absoluteFill, styles.root]} onLayout={handleLayout}>
      {viewport && (
        <ZoomPager
          ref={ref}
          index={currentIndex}
          count={getSpreadCount(pdf.numPages, layout)}
          isReversed={layout.rightToLeft}
          viewport={viewport}
          contentSize={aspectRatio ? fitSize(aspectRatio, bounds) : bounds}
          wheelMode="scroll"
          addWheelListener={addWheelListener}
          renderPage={renderSpread}
          onIndexChange={(index) => onEvent({ type: 'page', page: getPageNumbers(index)[0] })}
          onZoomChange={handleZoomChange}
          onTap={() => onEvent({ type: 'tap' })}
        />
      )}
    </GestureHandlerRootView>
  )
}

// Unlike 'hidden', 'clip' prevents the browser from scrolling a neighbor into view.
const styles = StyleSheet.create({ root: { overflow: 'clip' } })
