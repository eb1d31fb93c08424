// The loopback HTTP proxy: its two listeners, request authorization, routing and common headers.
import { createUrls } from './urls.js'

const COMMON_HEADERS = {
  'access-control-allow-origin': '*',
  'access-control-expose-headers': 'accept-ranges, content-length, content-range',
  'cache-control': 'no-store',
  'content-security-policy': "sandbox; default-src 'none'",
  'x-content-type-options': 'nosniff',
}

const PREFLIGHT_HEADERS = {
  'access-control-allow-headers': 'content-type, range',
  'access-control-allow-methods': 'GET, HEAD, PUT',
  'access-control-allow-private-network': 'true',
  'access-control-max-age': '7200',
}

const HTTP_STATUS_BY_ERROR_CODE = {
  invalid: 400,
  auth: 403,
  denied: 403,
  'not-found': 404,
  'too-large': 413,
  'bad-file': 415,
  unsupported: 415,
}

// Groups: token, route name, item id, query string.
const REQUEST_TARGET = /^\/([^/]+)\/([a-z-]+)\/([\da-f]+)(?:\.\w+)?(?:\?(.*))?$/

/**
 * @typedef {import('../drivers.js').HttpRequest & { itemId: string, params: URLSearchParams }} RouteRequest
 * @typedef {(request: RouteRequest) => Promise<Partial<import('../drivers.js').HttpResponse>>} Route
 */

/** @param {import('../drivers.js').Drivers} drivers */
export async function startProxy({ listen, randomUUID }) {
  const token = randomUUID()
  /** @type {Map<string, Route>} By method and name, such as "GET media". */
  const routes = new Map()

  async function routeRequest(request, port) {
    const [, requestToken, routeName, itemId, query] = REQUEST_TARGET.exec(request.url) ?? []
    // The Host check stops DNS rebinding.
    if (requestToken !== token || request.headers.host !== `127.0.0.1:${port}`) {
      return { status: 403 }
    }
    if (request.method === 'OPTIONS') return { status: 204, headers: PREFLIGHT_HEADERS }

    const route = routes.get(`${request.method === 'HEAD' ? 'GET' : request.method} ${routeName}`)
    if (!route) return { status: 405 }
    return route({ ...request, itemId, params: new URLSearchParams(query ?? '') })
  }

  async function handleRequest(request, port) {
    const { status, headers, body } = await routeRequest(request, port).catch(createErrorResponse)
    return {
      status,
      headers: { ...COMMON_HEADERS, 'content-length': String(body?.length ?? 0), ...headers },
      body: request.method === 'HEAD' ? undefined : body,
    }
  }

  async function startListener() {
    const listener = await listen((request) => handleRequest(request, listener.port))
    return listener
  }

  // Browsers open six connections per origin, so thumbnails on the media port would block seeks.
  const listeners = await Promise.all([startListener(), startListener()])
  const [mediaBaseUrl, thumbnailBaseUrl] = listeners.map(
    ({ port }) => `http://127.0.0.1:${port}/${token}`,
  )

  return {
    urls: createUrls({ mediaBaseUrl, thumbnailBaseUrl }),
    /** @param {Record<string, Route>} newRoutes */
    addRoutes(newRoutes) {
      for (const [key, route] of Object.entries(newRoutes)) routes.set(key, route)
    },
    close: () => Promise.all(listeners.map((listener) => listener.close())),
  }
}

const createErrorResponse = (error) => ({
  status: HTTP_STATUS_BY_ERROR_CODE[error.code] ?? 502,
  headers: { 'content-type': 'text/plain; charset=utf-8' },
  body: new TextEncoder().encode(error.message),
})
