// Parses the SMB addresses that users paste: URLs, UNC paths and bare host names.

const URL_SCHEME = /^(smb|cifs|file):[\\/]{2}/i
// Zero-width and bidirectional control characters, which Windows and chat apps add on copy.
const INVISIBLE_CHARACTERS = /[\u200b\u200e\u200f\u202a-\u202e\ufeff]/g
const SURROUNDING_QUOTES = /^["'“‘<](.*)["'”’>]$/
// Groups: user name with optional domain, password, host with optional port.
const AUTHORITY = /^(?:([^:]*)(?::(.*))?@)?([^@]*)$/
// Groups: host, port.
const HOST_PATTERNS = [
  /^\[([\da-f:.]+(?:%[\w.-]+)?)\](?::(\d+))?$/i,
  /^((?:[\da-f]{0,4}:){2,7}[\da-f.]*(?:%[\w.-]+)?)$/i,
  /^(?![.-])([\w.\u00c0-\uffff-]+)(?::(\d+))?$/,
]
// Finder shows the server "nas.local" as "nas._smb._tcp.local".
const BONJOUR_SERVICE_SUFFIX = /\._smb\._tcp\.local\.?$/i
const ESCAPED_ZONE_SEPARATOR = /%25(?=[a-z])/i

export const hasUrlScheme = (text) => URL_SCHEME.test(cleanPastedText(text))

const cleanPastedText = (text) =>
  text.replace(INVISIBLE_CHARACTERS, '').trim().replace(SURROUNDING_QUOTES, '$1').trim()

/** Splits a typed path at slashes and backslashes, dropping blank and "." segments. */
export const splitTypedPath = (text) =>
  cleanPastedText(text)
    .split(/[\\/]/)
    .map((segment) => segment.trim())
    .filter((segment) => segment !== '' && segment !== '.')

/**
 * @param {string} text Such as "nas", "[::1]:4450", "\\nas\Media" or "smb://me@nas/Media/Films".
 * @returns {{ host: string, port?: number, share?: string, basePath?: string, username?: string,
 *   password?: string } | null} Only the parts that `text` contains. Null without a valid host.
 */
export function parseSmbAddress(text) {
  const decode = hasUrlScheme(text) ? decodePercentEscapes : (part) => part
  const [authority = '', ...encodedNames] = splitTypedPath(
    cleanPastedText(text).replace(URL_SCHEME, ''),
  )
  const [, username, password, hostAndPort = ''] = AUTHORITY.exec(authority) ?? []

  // NFKC converts the full-width digits and dots that Japanese and Chinese keyboards produce.
  const hostMatch = HOST_PATTERNS.map((pattern) => pattern.exec(hostAndPort.normalize('NFKC')))
  const [, host, port] = hostMatch.find(Boolean) ?? []
  if (!host) return null

  const [share, ...names] = splitTypedPath(`/${encodedNames.map(decode).join('/')}`)
  const address = { host: normalizeHost(host) }
  if (port) address.port = Number(port)
  if (share) address.share = share
  if (names.length > 0) address.basePath = `/${names.join('/')}`
  if (username) address.username = decode(username).replace(';', '\\')
  if (password) address.password = decode(password)
  return address
}

function normalizeHost(host) {
  // Resolvers parse a leading zero as octal, so "192.168.001.020" would connect to 192.168.1.16.
  if (/^\d+(\.\d+){3}$/.test(host)) return host.split('.').map(Number).join('.')
  return host.replace(BONJOUR_SERVICE_SUFFIX, '.local').replace(ESCAPED_ZONE_SEPARATOR, '%')
}

function decodePercentEscapes(text) {
  try {
    return decodeURIComponent(text)
  } catch {
    // A "%" that starts no valid escape is literal, as in "100% Hits".
    return text
  }
}
