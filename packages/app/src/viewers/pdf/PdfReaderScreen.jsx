// The PDF Reader: the injected PDF view between a header and a page bar.
import { StatusBar } from 'expo-status-bar'
import { useRef, useState } from 'react'
import { View, useWindowDimensions } from 'react-native'
import { SafeAreaView } from 'react-native-safe-area-context'
import { IconButton } from '../../components/IconButton.jsx'
import { StatusMessage } from '../../components/StatusMessage.jsx'
import { usePlayers } from '../../hooks/platform.js'
import { useFullScreen } from '../../hooks/use-full-screen.js'
import { useKeyHandler } from '../../hooks/use-key-handler.js'
import { useWindowClass } from '../../hooks/use-window-class.js'
import { PagerArrows } from '../PagerArrows.jsx'
import { usePagerKeys } from '../use-pager-keys.js'
import { ViewerError } from '../ViewerError.jsx'
import { PasswordPrompt } from './PasswordPrompt.jsx'
import { PdfFooter } from './PdfFooter.jsx'
import { PdfHeader } from './PdfHeader.jsx'
import { PdfLayoutChips } from './PdfLayoutChips.jsx'
import { PdfZoomControls } from './PdfZoomControls.jsx'
import { getSpreadCount, getSpreadIndex, getSpreadPages } from './spreads.js'
import { usePdfSession } from './use-pdf-session.js'

const PAGE_MARGINS = { narrow: 8, short: 6, large: 20 }

/** `route.params` is `{ item }`. */
export function PdfReaderScreen({ navigation, route }) {
  const [attempt, setAttempt] = useState(0)
  return (
    <PdfReader
      key={attempt}
      item={route.params.item}
      onBack={() => navigation.goBack()}
      onRetry={() => setAttempt(attempt + 1)}
    />
  )
}

function PdfReader({ item, onBack, onRetry }) {
  const { Pdf } = usePlayers()
  const windowClass = useWindowClass()
  const { width, height } = useWindowDimensions()
  const controlsRef = useRef(null)
  const [isImmersive, setIsImmersive] = useState(false)
  const session = usePdfSession(item.id)
  const { source, layout, page, pageCount, passwordRequest, error } = session
  const isOpen = pageCount > 0 && !error
  const isLarge = windowClass === 'large'
  const isLargeLandscape = isLarge && width > height
  const isNarrow = windowClass === 'narrow'
  const hasControls = !isImmersive || !isOpen

  const paging = {
    index: getSpreadIndex(page, layout),
    count: isOpen ? getSpreadCount(pageCount, layout) : 0,
    isReversed: layout.rightToLeft,
    onIndexChange: (index) => session.setPage(getSpreadPages(index, pageCount, layout)[0]),
  }
  usePagerKeys({ ...paging, controlsRef })
  useKeyHandler({ Escape: () => setIsImmersive(false) }, !hasControls)
  // On a phone or tablet, full-screen mode also locks to landscape, which a reader must not force.
  useFullScreen(!hasControls && isLargeLandscape, () => setIsImmersive(false))

  const handlePdfEvent = (event) => {
    if (event.type !== 'tap') session.handlePdfEvent(event)
    else setIsImmersive(!isImmersive && !isLarge)
  }

  const layoutChips = isOpen && <PdfLayoutChips layout={layout} onChange={session.updateLayout} />

  return (
    <View className="flex-1 bg-page">
      <StatusBar style="light" hidden={!hasControls} />
      {hasControls && (
        <PdfHeader item={item} onBack={onBack}>
          {!isNarrow && layoutChips}
        </PdfHeader>
      )}
      <SafeAreaView edges={hasControls ? ['left', 'right'] : undefined} style={{ flex: 1 }}>
        <View className="flex-1">
          {source && !error && (
            <Pdf
              ref={controlsRef}
              {...source}
              page={page}
              layout={layout}
              margin={PAGE_MARGINS[windowClass]}
              onEvent={handlePdfEvent}
            />
          )}
          {/* In portrait, the arrows would cover the page's text. */}
          {isOpen && isLargeLandscape && hasControls && <PagerArrows subject="page" {...paging} />}
          {!hasControls && (
            <IconButton
              icon="minimize"
              label="Exit full screen"
              size={20}
              color="soft"
              className="absolute bottom-2 right-2 bg-bar/90"
              onPress={() => setIsImmersive(false)}
            />
          )}
          {!isOpen && (
            <View className="absolute inset-0 bg-page">
              {error && <ViewerError item={item} error={error} onRetry={onRetry} />}
              {!error && !passwordRequest && <StatusMessage isLoading />}
            </View>
          )}
        </View>
      </SafeAreaView>
      {isOpen && hasControls && (
        <PdfFooter
          {...paging}
          pageCount={pageCount}
          layout={layout}
          zoomControls={
            <PdfZoomControls
              scale={session.scale}
              controlsRef={controlsRef}
              onFullScreen={() => setIsImmersive(true)}
            />
          }
        >
          {isNarrow && layoutChips}
        </PdfFooter>
      )}
      {passwordRequest && !error && (
        <PasswordPrompt
          request={passwordRequest}
          onSubmit={(password) => controlsRef.current.submitPassword(password)}
          onCancel={onBack}
        />
      )}
    </View>
  )
}
