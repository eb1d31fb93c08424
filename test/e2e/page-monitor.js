// Records a page's console errors, uncaught exceptions and requests to non-loopback hosts.

const LOCAL_PROTOCOLS = ['blob:', 'data:']
const LOOPBACK_HOSTNAMES = ['127.0.0.1', 'localhost']

/** @returns {{ errors: string[], externalUrls: string[] }} Arrays that grow as the page runs. */
export function monitorPage(page) {
  const errors = []
  const externalUrls = []

  function recordUrl(url) {
    const { protocol, hostname } = new URL(url)
    const isLocal = LOCAL_PROTOCOLS.includes(protocol) || LOOPBACK_HOSTNAMES.includes(hostname)
    if (!isLocal) externalUrls.push(url)
  }

  page.on('console', (message) => {
    if (message.type() === 'error') errors.push(`${message.text()} (${message.location().url})`)
  })
  page.on('pageerror', (error) => errors.push(error.stack || error.message))
  page.on('request', (request) => recordUrl(request.url()))
  page.on('websocket', (webSocket) => recordUrl(webSocket.url()))
  return { errors, externalUrls }
}
