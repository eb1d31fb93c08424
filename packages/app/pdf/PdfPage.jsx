// One PDF page. When zoomed, a second canvas covers the visible region at screen resolution, so
// text stays sharp and memory use does not grow with the scale.
import { useEffect, useEffectEvent, useLayoutEffect, useRef, useState } from 'react'
import { ActivityIndicator } from 'react-native'
import { colors, motion } from '../src/theme.js'
import { getVisibleRegion } from '../src/viewers/pager/zoom-geometry.js'
import { releaseCanvas, renderPage } from './render-page.js'

/** `page` is null if pdf.js could not parse it. `frame` is relative to the viewport's center. */
export function PdfPage({ page, pageNumber, frame, zoom, viewport, onSettled }) {
  const [status, setStatus] = useState(page ? 'loading' : 'failed')
  const { width, height } = frame
  const detailRegion = zoom.scale > 1 && getVisibleRegion(frame, zoom, viewport)

  useEffect(() => () => void page?.cleanup(), [page])

  const reportSettled = useEffectEvent(onSettled)
  useEffect(() => {
    if (status !== 'loading') reportSettled()
  }, [status])

  if (status === 'failed') {
    return (
      <div style={{ ...styles.page, ...styles.failedPage, width, height }}>
        Page {pageNumber} is damaged and can’t be shown.
      </div>
    )
  }

  return (
    <div
      role="img"
      aria-label={`Page ${pageNumber}`}
      aria-busy={status === 'loading'}
      style={{ ...styles.page, width, height }}
    >
      {status === 'loading' && <ActivityIndicator aria-hidden color={colors.violet} />}
      <PageCanvas
        page={page}
        pageWidth={width}
        region={{ left: 0, top: 0, width, height }}
        scale={1}
        delayMs={0}
        onStatusChange={setStatus}
      />
      {detailRegion && (
        <PageCanvas
          page={page}
          pageWidth={width}
          region={detailRegion}
          scale={zoom.scale}
          // Rendering blocks this thread, so it waits for the zoom animation to end.
          delayMs={motion.normal}
          onStatusChange={setStatus}
        />
      )}
    </div>
  )
}

/** Shows the previous canvas until its replacement has rendered. */
function PageCanvas({ page, pageWidth, region, scale, delayMs, onStatusChange }) {
  const containerRef = useRef(null)
  const [result, setResult] = useState(null)
  const { left, top, width, height } = region

  useEffect(() => {
    const controller = new AbortController()
    const { signal } = controller
    const timer = setTimeout(async () => {
      const area = { pageWidth, region: { left, top, width, height } }
      try {
        const pixelRatio = scale * window.devicePixelRatio
        setResult({ ...area, canvas: await renderPage(page, { ...area, pixelRatio, signal }) })
        onStatusChange('rendered')
      } catch {
        if (!signal.aborted) onStatusChange('failed')
      }
    }, delayMs)
    return () => {
      clearTimeout(timer)
      controller.abort()
    }
  }, [page, pageWidth, left, top, width, height, scale, delayMs, onStatusChange])

  useLayoutEffect(() => {
    if (!result) return
    result.canvas.setAttribute('style', 'display: block; width: 100%; height: 100%')
    containerRef.current.append(result.canvas)
    return () => releaseCanvas(result.canvas)
  }, [result])

  if (!result) return null
  const resizeRatio = pageWidth / result.pageWidth
  const style = {
    position: 'absolute',
    left: result.region.left * resizeRatio,
    top: result.region.top * resizeRatio,
    width: result.region.width * resizeRatio,
    height: result.region.height * resizeRatio,
  }
  return <div ref={containerRef} style={style} />
}

const styles = {
  page: {
    position: 'relative',
    display: 'flex',
    alignItems: 'center',
    justifyContent: 'center',
    background: colors.card,
  },
  failedPage: {
    boxSizing: 'border-box',
    padding: 16,
    color: colors.soft,
    font: '14px/20px system-ui, sans-serif',
    textAlign: 'center',
  },
}
