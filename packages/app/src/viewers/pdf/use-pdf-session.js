// The state of one attempt to read a PDF. It stores the page and the layout in the library.
import { useEffect, useReducer } from 'react'
import { useLibrary } from '../../hooks/platform.js'
import { showErrorToast } from '../../toast.js'
import { resolveViewerError } from '../viewer-errors.js'
import { getSpreadIndex } from './spreads.js'

const INITIAL_STATE = {
  source: null,
  layout: { spread: false, coverAlone: false, rightToLeft: false },
  page: 1,
  pageCount: 0,
  scale: 1,
  passwordRequest: null,
  error: null,
}

export function usePdfSession(itemId) {
  const library = useLibrary()
  const [state, updateState] = useReducer(
    (previous, patch) => ({ ...previous, ...patch }),
    INITIAL_STATE,
  )
  const { layout, page, pageCount } = state

  useEffect(() => {
    library.openItem(itemId).then(
      ({ url, size, ...opened }) =>
        updateState({ source: { url, size }, layout: opened.layout, page: opened.page ?? 1 }),
      (error) => updateState({ error }),
    )
  }, [library, itemId])

  function setPage(nextPage) {
    if (nextPage === page) return
    updateState({ page: nextPage })
    // Core treats a document as finished only at its last page, which may be second in a spread.
    const isLastSpread = getSpreadIndex(nextPage, layout) === getSpreadIndex(pageCount, layout)
    const progress = { page: isLastSpread ? pageCount : nextPage, pageCount }
    library.saveProgress(itemId, progress).catch(showErrorToast)
  }

  function updateLayout(patch) {
    updateState({ layout: { ...layout, ...patch } })
    library.setPdfLayout(itemId, patch).catch(showErrorToast)
  }

  /** @param {import('../../platform-interfaces.js').PdfEvent} event */
  async function handlePdfEvent(event) {
    switch (event.type) {
      case 'loaded':
        // The stored page is out of range if the file was replaced by a shorter one.
        return updateState({
          pageCount: event.pageCount,
          page: Math.min(page, event.pageCount),
          passwordRequest: null,
        })
      case 'page':
        return setPage(event.page)
      case 'zoom':
        return updateState({ scale: event.scale })
      case 'password':
        return updateState({ passwordRequest: event })
      case 'error':
        return updateState({ error: await resolveViewerError(library, itemId, event) })
    }
  }

  return { ...state, setPage, updateLayout, handlePdfEvent }
}
