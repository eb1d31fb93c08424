// One or two pages side by side at equal height, fitted to `bounds`.
import { useEffect, useEffectEvent, useState } from 'react'
import { ActivityIndicator } from 'react-native'
import { colors } from '../src/theme.js'
import { getPageFrames } from '../src/viewers/pdf/spreads.js'
import { PdfPage } from './PdfPage.jsx'
import { getPageAspectRatio } from './render-page.js'

const A4_ASPECT_RATIO = Math.SQRT1_2

async function loadPages(pdf, pageNumbers) {
  const results = await Promise.allSettled(pageNumbers.map((number) => pdf.getPage(number)))
  return results.map(({ value: page = null }, index) => ({
    page,
    pageNumber: pageNumbers[index],
    aspectRatio: page ? getPageAspectRatio(page) : A4_ASPECT_RATIO,
  }))
}

/** `pageNumbers` is constant for an instance. Loading starts once `canLoad` is true. */
export function PdfSpread({
  pdf,
  pageNumbers,
  isRightToLeft,
  canLoad,
  bounds,
  viewport,
  zoom,
  onSettled,
}) {
  const [pages, setPages] = useState(null)
  const shouldLoad = canLoad && !pages

  const startLoading = useEffectEvent(() => loadPages(pdf, pageNumbers).then(setPages))
  useEffect(() => {
    if (shouldLoad) startLoading()
  }, [shouldLoad])

  if (!pages) return <ActivityIndicator aria-label="Loading page" color={colors.violet} />

  const aspectRatios = pages.map(({ aspectRatio }) => aspectRatio)
  const { aspectRatio, frames } = getPageFrames(aspectRatios, bounds, isRightToLeft)
  const flexDirection = isRightToLeft ? 'row-reverse' : 'row'

  return (
    <div style={{ display: 'flex', flexDirection, borderRadius: 4, overflow: 'hidden' }}>
      {pages.map(({ page, pageNumber }, index) => (
        <PdfPage
          key={pageNumber}
          page={page}
          pageNumber={pageNumber}
          frame={frames[index]}
          zoom={zoom}
          viewport={viewport}
          onSettled={() => onSettled(aspectRatio)}
        />
      ))}
    </div>
  )
}
