// The schema of an SMB root's fields, shared by the form and the library.
import { z } from 'zod'
import { hasUrlScheme, parseSmbAddress, splitTypedPath } from './smb-address.js'

export const DEFAULT_SMB_PORT = 445
const MAX_FIELD_LENGTH = 1024

export const textFieldSchema = z
  .string()
  .max(MAX_FIELD_LENGTH, 'This is longer than 1,024 characters.')
  .nullish()
  .transform((text) => text ?? '')

/** Accepts the fields as typed, with a whole address in `host` if need be, and normalizes them. */
export const smbFieldsSchema = z
  .object({
    host: textFieldSchema,
    port: z.union([z.number(), z.string()], 'Use a port from 1 to 65535.').nullish(),
    share: textFieldSchema,
    basePath: textFieldSchema,
    username: textFieldSchema,
    password: textFieldSchema,
    displayName: textFieldSchema,
  })
  .transform((input, context) => {
    const addIssue = (field, message) =>
      context.addIssue({ code: 'custom', path: [field], message })

    const address = parseSmbAddress(input.host) ?? {}
    if (!address.host) addIssue('host', describeInvalidHost(input.host.trim()))

    const port = address.port ?? parsePort(input.port)
    if (!(port >= 1 && port <= 65535)) addIssue('port', 'Use a port from 1 to 65535.')

    const [share, ...namesAfterShare] = splitShareField(input.share, address)
    if (!share) addIssue('share', 'Enter the name of the share.')

    const typedNames = [...namesAfterShare, ...splitTypedPath(input.basePath)]
    const names = typedNames.length > 0 ? typedNames : splitTypedPath(address.basePath ?? '')
    if (names.includes('..')) addIssue('basePath', 'The sub-path cannot contain “..”.')

    return {
      host: address.host,
      port,
      share,
      basePath: `/${names.join('/')}`,
      username: input.username.trim() || (address.username ?? ''),
      password: input.password || (address.password ?? ''),
      displayName: input.displayName.trim() || (names.at(-1) ?? share),
    }
  })

function parsePort(value) {
  const text = String(value ?? '')
    .normalize('NFKC')
    .trim()
  if (text === '') return DEFAULT_SMB_PORT
  return /^\d+$/.test(text) ? Number(text) : NaN
}

// The share field may hold "Media", "Media/Films", or a whole address that repeats the host.
function splitShareField(text, address) {
  const segments = splitTypedPath(text)
  if (segments.length === 0) return splitTypedPath(address.share ?? '')

  const isUncPath =
    /^\W*[\\/]{2}/.test(text) &&
    segments.length > 1 &&
    segments[0].toLowerCase() === address.host?.toLowerCase()
  if (!isUncPath && !hasUrlScheme(text)) return segments

  const { share = '', basePath = '' } = parseSmbAddress(text) ?? {}
  return splitTypedPath(share + basePath)
}

function describeInvalidHost(text) {
  if (/^"?[a-z]:([\\/]|$)/i.test(text)) {
    return 'A drive letter works only on that PC. Enter the server’s name or IP address.'
  }
  if (/^[a-z]+:\/\//i.test(text) && !hasUrlScheme(text)) {
    return 'This is not an SMB address. Enter the server’s name, or an address that starts with smb://.'
  }
  return 'Enter the server’s name or IP address, such as nas.local or 192.168.1.20.'
}
