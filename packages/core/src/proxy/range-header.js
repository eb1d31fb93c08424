// Parses byte ranges in the syntax of the HTTP Range header (RFC 9110, section 14).
import { PleatError } from '../drivers.js'
import { MAX_RANGES_PER_REQUEST } from '../limits.js'

/**
 * @param {string | undefined} header
 * @param {number} size The file's size in bytes.
 * @returns {{ status: 200 | 206 | 416, start: number, end: number }} `end` is exclusive. A missing,
 *   malformed or multi-range header selects the whole file, as the RFC allows.
 */
export function parseRangeHeader(header, size) {
  const [, first, last] = /^bytes=\s*(\d*)-(\d*)\s*$/i.exec(header ?? '') ?? []
  if (!first && !last) return { status: 200, start: 0, end: size }

  const isSuffixRange = first === ''
  const start = isSuffixRange ? Math.max(size - Number(last), 0) : Number(first)
  const end = isSuffixRange || last === '' ? size : Math.min(Number(last) + 1, size)
  return start < end ? { status: 206, start, end } : { status: 416, start: 0, end: 0 }
}

/** Parses a list such as "0-99,500-599". Every range must overlap the file. */
export function parseRangeList(text, size) {
  const ranges = text.split(',').map((range) => parseRangeHeader(`bytes=${range}`, size))
  if (ranges.length > MAX_RANGES_PER_REQUEST || ranges.some(({ status }) => status !== 206)) {
    const message = `ranges must list 1 to ${MAX_RANGES_PER_REQUEST} ranges below offset ${size}.`
    throw new PleatError('invalid', message)
  }
  return ranges
}
