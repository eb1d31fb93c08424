// Serves one HTTP request on an accepted connection, then closes the connection.
import { RequestError, readRequest } from './read-request.js'

const REQUEST_TIMEOUT_MS = 30_000

const encodeText = (text) => new TextEncoder().encode(text)

function encodeHead({ status, headers }) {
  const headerLines = Object.entries(headers).map(([name, value]) => `${name}: ${value}`)
  if (headerLines.some((line) => /[\r\n]/.test(line))) {
    throw new TypeError('A response header contains CR or LF')
  }
  // Clients ignore the reason phrase, but some parsers require one.
  const statusLine = `HTTP/1.1 ${status} ${status < 400 ? 'OK' : 'Error'}`
  return encodeText([statusLine, ...headerLines, 'connection: close', '', ''].join('\r\n'))
}

function createErrorResponse({ status, message }) {
  const body = encodeText(message)
  const headers = { 'content-type': 'text/plain', 'content-length': String(body.length) }
  return { status, headers, body }
}

/**
 * @param {import('../../modules/loopback/index.js').LoopbackModule} loopbackModule
 * @param {number} connectionId
 * @param {Parameters<import('@pleat/core/drivers').Listen>[0]} handleRequest
 * @returns {Promise<void>} Resolves when the connection is closed.
 */
export function serveConnection(loopbackModule, connectionId, handleRequest) {
  const controller = new AbortController()
  let isResponseComplete = false

  const readChunk = () => loopbackModule.read(connectionId)
  const writeChunk = (bytes) => loopbackModule.write(connectionId, bytes)

  function closeConnection() {
    if (!isResponseComplete) controller.abort()
    return loopbackModule.closeConnection(connectionId)
  }

  async function waitForEof() {
    let chunk
    do chunk = await readChunk()
    while (chunk.length > 0)
  }

  async function getResponse() {
    // Each open connection blocks a thread on Android.
    const timeout = setTimeout(closeConnection, REQUEST_TIMEOUT_MS)
    try {
      const request = await readRequest(readChunk).finally(() => clearTimeout(timeout))
      waitForEof().then(closeConnection, closeConnection)
      const response = await handleRequest({ ...request, signal: controller.signal })
      return request.method === 'HEAD' ? { ...response, body: undefined } : response
    } catch (error) {
      if (error instanceof RequestError) return createErrorResponse(error)
      throw error
    }
  }

  async function writeResponse(response) {
    await writeChunk(encodeHead(response))
    if (ArrayBuffer.isView(response.body)) await writeChunk(response.body)
    else for await (const chunk of response.body ?? []) await writeChunk(chunk)
    isResponseComplete = true
  }

  // After a failure, a body shorter than Content-Length is the client's only indication of it.
  return getResponse().then(writeResponse).then(closeConnection, closeConnection)
}
