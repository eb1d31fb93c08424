// Obtains the session, which holds the URLs and tokens of the host's servers.
import { PleatError } from '@pleat/core/drivers'
import { createHostLostError } from './rpc-client.js'

const STORAGE_KEY = 'pleat.session'

/**
 * @param {string} url
 * @param {Record<string, string>} [headers]
 * @returns {Promise<import('../host/services.js').Session>}
 */
export async function fetchSession(url, headers) {
  const response = await fetch(url, { method: 'POST', headers }).catch((cause) => {
    throw createHostLostError(cause)
  })
  if (!response.ok) {
    throw new PleatError('denied', 'This address no longer opens Pleat. Start Pleat again.')
  }
  return response.json()
}

/** Redeems the single-use launch code in the URL fragment. A reload uses the cached session. */
export async function loadSession() {
  const launchCode = location.hash.slice(1)
  history.replaceState(null, '', location.pathname)

  const cachedSession = sessionStorage.getItem(STORAGE_KEY)
  if (cachedSession && !launchCode) return JSON.parse(cachedSession)

  const session = await fetchSession('/session', { 'x-launch-code': launchCode })
  sessionStorage.setItem(STORAGE_KEY, JSON.stringify(session))
  return session
}
