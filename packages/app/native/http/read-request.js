// Parses one HTTP/1.x request (RFC 9112). A body requires Content-Length.
import { MAX_BODY_BYTES, MAX_HEADER_BYTES } from '@pleat/core/limits'

const HEAD_TERMINATOR = '\r\n\r\n'
const REQUEST_LINE = /^([A-Z]+) (\/[\x21-\x7e]*) HTTP\/1\.[01]$/
const HEADER_LINE = /^([\w!#$%&'*+.^`|~-]+):([\t\x20-\x7e\x80-\xff]*)$/

/** An invalid request. `status` is the HTTP status of the response. */
export class RequestError extends Error {
  constructor(status, message) {
    super(message)
    this.name = 'RequestError'
    this.status = status
  }
}

/**
 * @param {() => Promise<Uint8Array>} readChunk Returns no bytes at EOF.
 * @returns {Promise<Omit<import('@pleat/core/drivers').HttpRequest, 'signal'>>}
 * @throws {RequestError}
 */
export async function readRequest(readChunk) {
  async function requireChunk() {
    const chunk = await readChunk()
    if (chunk.length === 0) throw new RequestError(400, 'EOF before the end of the request')
    return chunk
  }

  const { head, remainder } = await readHead(requireChunk)
  const [requestLine, ...headerLines] = head.split('\r\n')
  const match = REQUEST_LINE.exec(requestLine)
  if (!match) throw new RequestError(400, 'Malformed request line')
  const headers = parseHeaders(headerLines)
  const body = await readBody(requireChunk, remainder, parseBodyLength(headers))
  return { method: match[1], url: match[2], headers, body }
}

async function readHead(requireChunk) {
  // Decoded as Latin-1, so an index in `text` is also a byte offset.
  let text = ''
  while (text.length < MAX_HEADER_BYTES) {
    const chunk = await requireChunk()
    const chunkOffset = text.length
    text += String.fromCharCode(...chunk.subarray(0, MAX_HEADER_BYTES - chunkOffset))
    const headLength = text.indexOf(HEAD_TERMINATOR)
    if (headLength >= 0) {
      const remainder = chunk.subarray(headLength + HEAD_TERMINATOR.length - chunkOffset)
      return { head: text.slice(0, headLength), remainder }
    }
  }
  throw new RequestError(431, `The request head exceeds ${MAX_HEADER_BYTES} bytes`)
}

function parseHeaders(lines) {
  const headers = new Map()
  for (const line of lines) {
    const match = HEADER_LINE.exec(line)
    if (!match) throw new RequestError(400, 'Malformed header line')
    const name = match[1].toLowerCase()
    const value = match[2].trim()
    headers.set(name, headers.has(name) ? `${headers.get(name)}, ${value}` : value)
  }
  return Object.fromEntries(headers)
}

function parseBodyLength(headers) {
  if ('transfer-encoding' in headers) throw new RequestError(411, 'Content-Length is required')
  const contentLength = headers['content-length'] ?? '0'
  if (!/^\d+$/.test(contentLength)) throw new RequestError(400, 'Malformed Content-Length')
  if (Number(contentLength) > MAX_BODY_BYTES) {
    throw new RequestError(413, `The request body exceeds ${MAX_BODY_BYTES} bytes`)
  }
  return Number(contentLength)
}

async function readBody(requireChunk, firstChunk, length) {
  const body = new Uint8Array(length)
  body.set(firstChunk.subarray(0, length))
  let offset = firstChunk.length
  while (offset < length) {
    const chunk = await requireChunk()
    body.set(chunk.subarray(0, length - offset), offset)
    offset += chunk.length
  }
  return body
}
