// A private HTTP relay between one FFmpeg process and the library's proxy. It exists because:
// - FFmpeg exits with code 0 when its input fails, so the failure has to be observed here;
// - every local user can read process arguments, so they must not grant access to the file;
// - FFmpeg requests open-ended ranges, and socket buffers absorb megabytes that it never reads.
import { randomUUID } from 'node:crypto'
import { PleatError } from '@pleat/core/drivers'
import { createEmptyResponse, listen } from '../drivers/listen.js'

const MIN_RANGE_BYTES = 128 * 1024
const MAX_RANGE_BYTES = 4 * 1024 * 1024
const FORWARDED_HEADERS = ['content-length', 'content-range']
const AUTHENTICATION_CHALLENGE = {
  status: 407,
  headers: { 'content-length': '0', 'proxy-authenticate': 'Basic realm="relay"' },
}

export const createReadError = (cause) =>
  new PleatError('unreachable', 'Pleat could not read this file.', { cause })

/** Resolves with a 206 response, or a 416 response if `offset` is past the end of the file. */
export async function fetchRange(sourceUrl, { offset, length, signal }) {
  const response = await fetch(sourceUrl, {
    headers: { range: `bytes=${offset}-${offset + length - 1}` },
    redirect: 'error',
    signal,
  })
  if (response.status === 206 || response.status === 416) return response
  await response.body?.cancel()
  throw new Error(`The source responded with status ${response.status}`)
}

/**
 * @param {string} sourceUrl
 * @param {(error: PleatError) => void} onError Called before FFmpeg can observe the failure.
 * @returns {Promise<{ url: string, env: object, close: () => Promise<void> }>} `env` holds the
 *   credentials, as proxy settings: the only kind that FFmpeg reads from its private environment.
 */
export async function startSourceRelay(sourceUrl, onError) {
  const credentials = `ffmpeg:${randomUUID()}`
  // The run of consecutive bytes served since the last seek.
  let sequentialStart = 0
  let sequentialEnd = 0

  function reportFailure(cause, signal) {
    // FFmpeg disconnects on every seek, which is not a failure of the source.
    if (!signal.aborted) onError(createReadError(cause))
  }

  async function* forwardBody(body, signal) {
    try {
      for await (const chunk of body) {
        sequentialEnd += chunk.length
        yield chunk
      }
    } catch (cause) {
      reportFailure(cause, signal)
      throw cause
    }
  }

  // Ranges grow with the sequential run, which bounds unread bytes to a fraction of those read.
  function getRangeLength(offset) {
    if (offset !== sequentialEnd) sequentialStart = offset
    sequentialEnd = offset
    const length = Math.floor((offset - sequentialStart) / 4)
    return Math.min(Math.max(length, MIN_RANGE_BYTES), MAX_RANGE_BYTES)
  }

  const { port, close } = await listen(async ({ headers, signal }) => {
    const isAuthenticated = headers['proxy-authorization'] === `Basic ${btoa(credentials)}`
    if (!isAuthenticated) return AUTHENTICATION_CHALLENGE
    const offset = Number(/^bytes=(\d+)-/.exec(headers.range)?.[1] ?? 0)
    const length = getRangeLength(offset)
    try {
      const response = await fetchRange(sourceUrl, { offset, length, signal })
      if (response.status === 416) return createEmptyResponse(416)
      return {
        status: 206,
        headers: Object.fromEntries(
          FORWARDED_HEADERS.map((name) => [name, response.headers.get(name)]),
        ),
        body: forwardBody(response.body, signal),
      }
    } catch (cause) {
      reportFailure(cause, signal)
      return createEmptyResponse(502)
    }
  })

  const env = { http_proxy: `http://${credentials}@127.0.0.1:${port}` }
  return { url: `http://127.0.0.1:${port}/input`, env, close }
}
