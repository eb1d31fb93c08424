// Renders page 1 of a PDF as a JPEG and uploads it to core's thumbnail cache. It displays nothing.
import { PleatError } from '@pleat/core/drivers'
import { useEffect, useEffectEvent } from 'react'
import { fitSize } from '../src/viewers/pager/zoom-geometry.js'
import { createBadFileError, openDocument } from './open-document.js'
import { getPageAspectRatio, releaseCanvas, renderPage } from './render-page.js'

const JPEG_QUALITY = 0.85

async function uploadThumbnail({ url, size, maxDimension, uploadUrl, signal, onError }) {
  const pdf = await openDocument({ url, size, signal, onError })
  const jpeg = await renderFirstPage(pdf, maxDimension, signal).catch((cause) => {
    throw createBadFileError(cause)
  })
  const response = await fetch(uploadUrl, { method: 'PUT', body: jpeg, signal })
  if (!response.ok) throw new Error(`Thumbnail upload returned status ${response.status}`)
}

async function renderFirstPage(pdf, maxDimension, signal) {
  const page = await pdf.getPage(1)
  const size = fitSize(getPageAspectRatio(page), { width: maxDimension, height: maxDimension })
  const canvas = await renderPage(page, {
    pageWidth: size.width,
    region: { left: 0, top: 0, ...size },
    pixelRatio: 1,
    // The 'display' intent waits for animation frames, which a hidden web view may not get.
    intent: 'print',
    signal,
  })
  const jpeg = await new Promise((resolve) => canvas.toBlob(resolve, 'image/jpeg', JPEG_QUALITY))
  releaseCanvas(canvas)
  return jpeg
}

export function PdfThumbnailJob({ jobId, url, size, maxDimension, uploadUrl, onEvent }) {
  const emitEvent = useEffectEvent(onEvent)

  useEffect(() => {
    const controller = new AbortController()
    const { signal } = controller

    const finishJob = (errorCode) => {
      if (signal.aborted) return
      controller.abort()
      emitEvent({ type: 'thumbnail', jobId, errorCode })
    }
    const handleError = (error) => finishJob(error instanceof PleatError ? error.code : 'failed')

    uploadThumbnail({ url, size, maxDimension, uploadUrl, signal, onError: handleError }).then(
      () => finishJob(null),
      handleError,
    )
    return () => controller.abort()
  }, [jobId, url, size, maxDimension, uploadUrl])

  return null
}
