// Parses the HTTP Range header (RFC 9110, section 14).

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
