// The phone's HTTP request parser: examples, limits and seeded fuzzing.
import { MAX_BODY_BYTES, MAX_HEADER_BYTES } from '@pleat/core/limits'
import fc from 'fast-check'
import { RequestError, readRequest } from '../../native/http/read-request.js'

const FUZZ_OPTIONS = { seed: 1, numRuns: 500 }
const VALID_REQUEST = 'PUT /a?b=1 HTTP/1.1\r\nHost: 127.0.0.1\r\nContent-Length: 5\r\n\r\nhello'

const encodeLatin1 = (text) => Uint8Array.from(text, (character) => character.charCodeAt(0))

/** Delivers `bytes` in chunks that cycle through `chunkSizes`, then EOF. */
function parseBytes(bytes, chunkSizes = [bytes.length]) {
  let offset = 0
  let chunkCount = 0
  return readRequest(async () => {
    const chunk = bytes.subarray(offset, offset + chunkSizes[chunkCount % chunkSizes.length])
    offset += chunk.length
    chunkCount += 1
    return chunk
  })
}

const parseText = (text) => parseBytes(encodeLatin1(text))
const formatHead = (...headerLines) => ['GET / HTTP/1.1', ...headerLines, '', ''].join('\r\n')
const createHeadOfLength = (length) =>
  formatHead(`a:${'b'.repeat(length - formatHead('a:').length)}`)

test('parses the method, target, headers and body', async () => {
  expect(await parseText(VALID_REQUEST)).toEqual({
    method: 'PUT',
    url: '/a?b=1',
    headers: { host: '127.0.0.1', 'content-length': '5' },
    body: encodeLatin1('hello'),
  })
})

test('joins repeated headers, so that a second Host cannot replace the first', async () => {
  const { headers } = await parseText(formatHead('Host: a', 'HOST: b'))
  expect(headers.host).toBe('a, b')
})

test('treats __proto__ as an ordinary header name', async () => {
  const { headers } = await parseText(formatHead('__proto__: a'))
  expect(Object.entries(headers)).toEqual([['__proto__', 'a']])
})

test('accepts a head of exactly MAX_HEADER_BYTES', async () => {
  await expect(parseText(createHeadOfLength(MAX_HEADER_BYTES))).resolves.toMatchObject({ url: '/' })
})

test.each([
  ['a head above MAX_HEADER_BYTES', 431, createHeadOfLength(MAX_HEADER_BYTES + 1)],
  ['a body above MAX_BODY_BYTES', 413, formatHead(`Content-Length: ${MAX_BODY_BYTES + 1}`)],
  ['a chunked body', 411, formatHead('Transfer-Encoding: chunked')],
  ['a negative Content-Length', 400, formatHead('Content-Length: -1')],
  ['two Content-Length headers', 400, formatHead('Content-Length: 0', 'Content-Length: 1')],
  ['a folded header', 400, formatHead('a: b', ' c')],
  ['a space before the colon', 400, formatHead('Host : a')],
  ['a bare LF in a value', 400, formatHead('a: b\nc: d')],
  ['an absolute target', 400, 'GET http://a.test/ HTTP/1.1\r\n\r\n'],
  ['the HTTP/2 preface', 400, 'PRI * HTTP/2.0\r\n\r\nSM\r\n\r\n'],
])('rejects %s with status %i', async (description, status, text) => {
  await expect(parseText(text)).rejects.toMatchObject({ status })
})

test('rejects every truncation of a valid request', async () => {
  for (let length = 0; length < VALID_REQUEST.length; length += 1) {
    await expect(parseText(VALID_REQUEST.slice(0, length))).rejects.toMatchObject({ status: 400 })
  }
})

describe('fuzzing', () => {
  const chunkSizesArbitrary = fc.array(fc.integer({ min: 1, max: 40 }), { minLength: 1 })

  test('round-trips a request, however it is split into chunks', async () => {
    const requestArbitrary = fc.record({
      method: fc.constantFrom('GET', 'HEAD', 'OPTIONS', 'PUT'),
      url: fc.stringMatching(/^\/[!-~]*$/),
      headers: fc.dictionary(fc.stringMatching(/^x-[a-z0-9-]+$/), fc.stringMatching(/^[!-~]*$/)),
      body: fc.uint8Array({ maxLength: 200, size: 'max' }),
    })
    const property = fc.asyncProperty(
      requestArbitrary,
      chunkSizesArbitrary,
      async (request, chunkSizes) => {
        const headers = { ...request.headers, 'content-length': String(request.body.length) }
        const headerLines = Object.entries(headers).map(([name, value]) => `${name}: ${value}\r\n`)
        const head = `${request.method} ${request.url} HTTP/1.1\r\n${headerLines.join('')}\r\n`
        const bytes = Uint8Array.from([...encodeLatin1(head), ...request.body])

        expect(await parseBytes(bytes, chunkSizes)).toEqual({ ...request, headers })
      },
    )
    await fc.assert(property, FUZZ_OPTIONS)
  })

  test('throws nothing but RequestError for a corrupted request', async () => {
    const editArbitrary = fc.record({
      index: fc.nat(VALID_REQUEST.length),
      deleteCount: fc.nat(3),
      insertedBytes: fc.uint8Array({ maxLength: 3 }),
    })
    const property = fc.asyncProperty(
      fc.array(editArbitrary),
      chunkSizesArbitrary,
      async (edits, chunkSizes) => {
        const bytes = [...encodeLatin1(VALID_REQUEST)]
        for (const edit of edits) bytes.splice(edit.index, edit.deleteCount, ...edit.insertedBytes)

        const [{ status, reason }] = await Promise.allSettled([
          parseBytes(Uint8Array.from(bytes), chunkSizes),
        ])
        expect(status === 'fulfilled' || reason instanceof RequestError).toBe(true)
      },
    )
    await fc.assert(property, FUZZ_OPTIONS)
  })
})
