// The proxy's loopback socket, over node:http.
import { pipeline } from 'node:stream/promises'
import { MAX_BODY_BYTES } from '@pleat/core/limits'
import { listenOnLoopback } from '../loopback.js'

export const createEmptyResponse = (status) => ({ status, headers: { 'content-length': '0' } })

/** @returns {Promise<Uint8Array | null>} Null if the body exceeds MAX_BODY_BYTES. */
async function readBody(req) {
  if (Number(req.headers['content-length']) > MAX_BODY_BYTES) return null
  const chunks = []
  let length = 0
  for await (const chunk of req.iterator({ destroyOnReturn: false })) {
    length += chunk.length
    if (length > MAX_BODY_BYTES) return null
    chunks.push(chunk)
  }
  return Buffer.concat(chunks)
}

async function serveRequest(handleRequest, req, res) {
  const abortController = new AbortController()
  res.on('close', () => {
    if (!res.writableFinished) abortController.abort()
  })

  const body = await readBody(req)
  if (!body) {
    res.writeHead(413, { connection: 'close' }).end()
    return
  }

  const { method, url, headers } = req
  const response = await handleRequest({
    method,
    url,
    headers,
    body,
    signal: abortController.signal,
  })
  res.writeHead(response.status, response.headers)
  if (response.body?.[Symbol.asyncIterator]) await pipeline(response.body, res)
  else res.end(response.body)
}

/** @type {import('@pleat/core/drivers').Listen} */
export async function listen(handleRequest) {
  const { server, port, close } = await listenOnLoopback()
  // Destroying the connection is the only way to signal that a body is incomplete.
  server.on('request', (req, res) =>
    serveRequest(handleRequest, req, res).catch(() => res.destroy()),
  )
  return { port, close }
}
