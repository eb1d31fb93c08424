// Opens a ShareClient for a root's fields, and tests the fields before they are saved.
import pTimeout from 'p-timeout'
import { PleatError } from '../drivers.js'
import { LISTING_TIMEOUT_MS } from '../limits.js'
import { joinPath, splitPath } from '../paths.js'
import { createGuestOnlyError } from '../smb-errors.js'
import { foldText } from '../text.js'

export const createTimeoutError = () =>
  new PleatError('unreachable', `There was no answer within ${LISTING_TIMEOUT_MS / 1000} seconds.`)

/**
 * @param {import('../drivers.js').Drivers['connect']} connect
 * @param {object} fields A root's fields, with its `password`.
 */
export async function connectRoot(connect, fields) {
  const { kind, localUri, host, port, share, password } = fields
  if (kind === 'local') return connect({ kind, localUri })

  const [, domain = '', username] = /^(?:([^\\]*)\\+)?(.*)$/s.exec(fields.username)
  const client = await connect({ kind, host, port, share, domain, username, password })
  if (client.isGuest && !/^(guest|anonymous|)$/i.test(username)) {
    await client.close()
    throw createGuestOnlyError(username)
  }
  return client
}

/**
 * Connects with `fields`, lists the root directory and disconnects.
 *
 * @returns {Promise<{ basePath: string, entries: object[], isGuest: boolean }>}
 */
export function testRoot(connect, fields) {
  return pTimeout(listRootDirectory(connect, fields), {
    milliseconds: LISTING_TIMEOUT_MS,
    message: createTimeoutError(),
  }).catch((error) => {
    throw addFieldToError(error, fields)
  })
}

async function listRootDirectory(connect, fields) {
  const client = await connectRoot(connect, fields)
  const listBasePath = async (basePath) => ({
    basePath,
    entries: await client.list(basePath),
    isGuest: Boolean(client.isGuest),
  })
  try {
    return await listBasePath(fields.basePath)
  } catch (error) {
    const exactPath = error.code === 'not-found' && (await findExactPath(client, fields.basePath))
    if (!exactPath) throw error
    return await listBasePath(exactPath)
  } finally {
    await client.close()
  }
}

// Keyboards produce composed characters, but macOS saves decomposed names, which servers keep.
async function findExactPath(client, typedPath) {
  let path = '/'
  for (const typedName of splitPath(typedPath)) {
    const entries = await client.list(path).catch(() => [])
    const match = entries.find((entry) => foldText(entry.name.trim()) === foldText(typedName))
    if (!match) return null
    path = joinPath(path, match.name)
  }
  return path
}

function addFieldToError(cause, { kind, share, basePath }) {
  const messages =
    kind === 'local'
      ? { denied: 'Folder access denied', 'not-found': 'There is no folder at this path.' }
      : {
          denied: `This account may not read “${share}${basePath === '/' ? '' : basePath}”.`,
          'not-found': `The sub-path “${basePath.slice(1)}” is not a folder in “${share}”.`,
        }
  if (!messages[cause.code]) return cause
  const field = kind === 'local' ? 'localUri' : 'basePath'
  return new PleatError(cause.code, messages[cause.code], { cause, field })
}
