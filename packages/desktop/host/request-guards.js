// The checks that keep web pages and other local users away from the host's servers.
import { randomBytes, timingSafeEqual } from 'node:crypto'

export const createToken = () => randomBytes(24).toString('base64url')

/** Compares in constant time. */
export function isMatchingToken(actual, expected) {
  const actualBytes = Buffer.from(actual ?? '')
  const expectedBytes = Buffer.from(expected)
  return actualBytes.length === expectedBytes.length && timingSafeEqual(actualBytes, expectedBytes)
}

/** Whether the first path segment of `request.url` is `token`. */
export const hasToken = (request, token) => isMatchingToken(request.url.split('/')[1], token)

/** A request sent through DNS rebinding has the attacker's domain in its Host header. */
export const hasLoopbackHost = (request, port) => request.headers.host === `127.0.0.1:${port}`

export const hasAllowedOrigin = (request, allowedOrigins) =>
  allowedOrigins.includes(request.headers.origin)
