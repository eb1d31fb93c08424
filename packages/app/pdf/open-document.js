// Opens a PDF with pdf.js, reading only the byte ranges that it requests.
import { PleatError } from '@pleat/core/drivers'
import { MAX_PIXELS, MAX_RANGES_PER_REQUEST } from '@pleat/core/limits'
import pLimit from 'p-limit'
import {
  PDFDataRangeTransport,
  PDFWorker,
  VerbosityLevel,
  fetchData,
  getDocument,
} from 'pdfjs-dist/legacy/build/pdf.mjs'

// Opening a flat page tree reads one chunk per page, so the chunk size sets the cost of page 1.
const RANGE_CHUNK_BYTES = 8 * 1024
// A browser opens six connections per origin. The other two remain available for playback.
const MAX_CONCURRENT_READS = 4
// pdf.js releases a document's fonts only after the worker has acknowledged `destroy`.
const WORKER_SHUTDOWN_TIMEOUT_MS = 500

const getAssetUrl = (path) =>
  new URL(`${process.env.EXPO_BASE_URL || '/'}pdfjs/${path}`, document.baseURI).href

const createStartupError = (cause) =>
  new PleatError('failed', 'The PDF reader couldn’t start.', { cause })

export const createBadFileError = (cause) =>
  new PleatError('bad-file', 'This file is damaged, or isn’t a PDF.', { cause })

class RangeTransport extends PDFDataRangeTransport {
  constructor({ url, size, signal, onError }) {
    super(size, null)
    this.url = url
    this.signal = signal
    this.onError = onError
    this.pendingRanges = []
    this.limitConcurrency = pLimit(MAX_CONCURRENT_READS)
  }

  /** Reads the ranges that have queued up since the previous request, in one request. */
  async readPendingRanges() {
    const ranges = this.pendingRanges.splice(0, MAX_RANGES_PER_REQUEST)
    if (ranges.length === 0) return

    const rangeList = ranges.map(({ begin, end }) => `${begin}-${end - 1}`).join(',')
    const options = { cache: 'no-store', signal: this.signal }
    const response = await fetch(`${this.url}?ranges=${rangeList}`, options)
    const bytes = new Uint8Array(await response.arrayBuffer())
    const expectedLength = ranges.reduce((sum, { begin, end }) => sum + end - begin, 0)
    if (!response.ok || bytes.length !== expectedLength) {
      throw new Error(
        `Ranges ${rangeList} returned status ${response.status}, ${bytes.length} bytes`,
      )
    }

    let offset = 0
    for (const { begin, end } of ranges) {
      this.onDataRange(begin, bytes.slice(offset, offset + end - begin))
      offset += end - begin
    }
  }

  async requestDataRange(begin, end) {
    this.pendingRanges.push({ begin, end })
    try {
      await this.limitConcurrency(() => this.readPendingRanges())
    } catch (cause) {
      if (this.signal.aborted) return
      this.onError(new PleatError('unreachable', 'Pleat couldn’t read this file.', { cause }))
    }
  }
}

let workerScriptUrl = null

/** A page loaded from file:// can start a worker only from a Blob URL. */
async function getWorkerScriptUrl() {
  try {
    workerScriptUrl ??= URL.createObjectURL(
      new Blob([await fetchData(getAssetUrl('pdf.worker.min.mjs'))], { type: 'text/javascript' }),
    )
    return workerScriptUrl
  } catch (cause) {
    throw createStartupError(cause)
  }
}

/**
 * Scripts in the document never run: pdf.js executes them only in its viewer's sandbox, which
 * Pleat does not ship.
 *
 * @param {object} options
 * @param {string} options.url
 * @param {number} options.size
 * @param {AbortSignal} options.signal Aborting it closes the document.
 * @param {(error: PleatError) => void} options.onError Reports a failed read or worker, also after
 *   the document has opened. Pending pdf.js promises then never settle, so the caller must abort.
 * @param {(submit: (password: string) => void, reason: number) => void} [options.onPassword]
 *   Without it, a document that requires a password rejects.
 * @returns {Promise<import('pdfjs-dist').PDFDocumentProxy>}
 */
export async function openDocument({ url, size, signal, onError, onPassword }) {
  const scriptUrl = await getWorkerScriptUrl()
  signal.throwIfAborted()

  // One worker per document, so that closing it also stops a parser that does not terminate.
  const worker = new Worker(scriptUrl, { type: 'module' })
  worker.addEventListener('error', (event) => onError(createStartupError(event)), { signal })

  const loadingTask = getDocument({
    worker: new PDFWorker({ port: worker, verbosity: VerbosityLevel.ERRORS }),
    range: new RangeTransport({ url, size, signal, onError }),
    rangeChunkSize: RANGE_CHUNK_BYTES,
    disableAutoFetch: true,
    disableStream: true,
    cMapUrl: getAssetUrl('cmaps/'),
    standardFontDataUrl: getAssetUrl('standard_fonts/'),
    wasmUrl: getAssetUrl('wasm/'),
    useWorkerFetch: false,
    maxImageSize: MAX_PIXELS,
    verbosity: VerbosityLevel.ERRORS,
  })
  loadingTask.onPassword = onPassword

  signal.addEventListener('abort', () => {
    loadingTask.destroy()
    setTimeout(() => worker.terminate(), WORKER_SHUTDOWN_TIMEOUT_MS)
  })

  try {
    return await loadingTask.promise
  } catch (cause) {
    throw createBadFileError(cause)
  }
}
