// Sends HTTP requests with headers that `fetch` does not let a caller set, such as Host.
import { once } from 'node:events'
import { request } from 'node:http'
import { text } from 'node:stream/consumers'

/** @param {import('node:http').RequestOptions} [options] */
export async function sendHttpRequest(url, options = {}) {
  const [response] = await once(request(url, { agent: false, ...options }).end(), 'response')
  return { status: response.statusCode, headers: response.headers, body: await text(response) }
}
