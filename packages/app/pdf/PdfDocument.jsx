// Opens a document for reading, and implements the PdfControls interface.
import { useDOMImperativeHandle } from 'expo/dom'
import { PasswordResponses } from 'pdfjs-dist/legacy/build/pdf.mjs'
import { useEffect, useEffectEvent, useRef, useState } from 'react'
import { openDocument } from './open-document.js'
import { PdfSpreadPager } from './PdfSpreadPager.jsx'

export function PdfDocument({ ref, url, size, page, layout, margin, onEvent }) {
  const [pdf, setPdf] = useState(null)
  const pagerRef = useRef(null)
  const submitPasswordRef = useRef(null)
  const emitEvent = useEffectEvent(onEvent)

  useDOMImperativeHandle(
    ref,
    () => ({
      submitPassword: (password) => submitPasswordRef.current?.(password),
      zoomBy: (factor) => pagerRef.current?.zoomBy(factor),
      resetZoom: () => pagerRef.current?.resetZoom(),
      panBy: (deltaX, deltaY) => pagerRef.current?.panBy(deltaX, deltaY),
    }),
    [],
  )

  useEffect(() => {
    const controller = new AbortController()
    const { signal } = controller

    const handleOpen = (openedPdf) => {
      setPdf(openedPdf)
      emitEvent({ type: 'loaded', pageCount: openedPdf.numPages })
    }
    const handleError = ({ code, message }) => {
      if (signal.aborted) return
      controller.abort()
      setPdf(null)
      emitEvent({ type: 'error', code, message })
    }
    const handlePassword = (submitPassword, reason) => {
      submitPasswordRef.current = submitPassword
      emitEvent({ type: 'password', isIncorrect: reason === PasswordResponses.INCORRECT_PASSWORD })
    }

    openDocument({ url, size, signal, onError: handleError, onPassword: handlePassword }).then(
      handleOpen,
      handleError,
    )
    return () => controller.abort()
  }, [url, size])

  if (!pdf) return null
  return (
    <PdfSpreadPager
      // These two options change which pages a spread index refers to.
      key={`${layout.spread} ${layout.coverAlone}`}
      ref={pagerRef}
      pdf={pdf}
      page={page}
      layout={layout}
      margin={margin}
      onEvent={onEvent}
    />
  )
}
