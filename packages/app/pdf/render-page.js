// Renders a region of a PDF page to a new canvas.

/**
 * @param {import('pdfjs-dist').PDFPageProxy} page
 * @param {object} options
 * @param {number} options.pageWidth The width of the whole page, in the units of `region`.
 * @param {{ left: number, top: number, width: number, height: number }} options.region
 * @param {number} options.pixelRatio Canvas pixels per unit.
 * @param {'display' | 'print'} [options.intent]
 * @param {AbortSignal} options.signal
 * @returns {Promise<HTMLCanvasElement>}
 */
export async function renderPage(page, { pageWidth, region, pixelRatio, intent, signal }) {
  signal.throwIfAborted()
  const canvas = document.createElement('canvas')
  canvas.width = Math.max(1, Math.round(region.width * pixelRatio))
  canvas.height = Math.max(1, Math.round(region.height * pixelRatio))
  const viewport = page.getViewport({
    scale: (pageWidth * pixelRatio) / page.getViewport({ scale: 1 }).width,
    offsetX: -region.left * pixelRatio,
    offsetY: -region.top * pixelRatio,
  })

  const renderTask = page.render({ canvas, viewport, intent })
  const cancelRender = () => renderTask.cancel()
  signal.addEventListener('abort', cancelRender)
  try {
    await renderTask.promise
    signal.throwIfAborted()
    return canvas
  } catch (error) {
    releaseCanvas(canvas)
    throw error
  } finally {
    signal.removeEventListener('abort', cancelRender)
  }
}

/** WebKit limits total canvas memory, and frees a canvas promptly only when it is resized. */
export function releaseCanvas(canvas) {
  canvas.remove()
  canvas.width = 0
  canvas.height = 0
}

/** Returns width divided by height, after the page's rotation. */
export function getPageAspectRatio(page) {
  const { width, height } = page.getViewport({ scale: 1 })
  return width / height
}
