// Interprets a path as users type it, or paste it from a file manager or a terminal.
import { existsSync } from 'node:fs'
import { homedir } from 'node:os'
import path from 'node:path'
import { fileURLToPath } from 'node:url'
import { PleatError } from '@pleat/core/drivers'

const QUOTED_TEXT = /^["'“‘](.*)["'”’]$/s
const HOME_PREFIX = /^~(?=$|[/\\])/
const SHELL_ESCAPE = /\\([^\w\\])/g
const SHARE_ADDRESS = path.sep === '/' ? /^(smb:|\\\\)/i : /^smb:/i

const createInvalidPathError = (message, cause) =>
  new PleatError('invalid', message, { field: 'path', cause })

function parseFileUrl(url) {
  try {
    // In a pasted URL, "#" and "?" are part of a directory name.
    return fileURLToPath(url.replace(/[#?]|%(?![\da-f]{2})/gi, encodeURIComponent))
  } catch (cause) {
    throw createInvalidPathError(`${url} is not a folder on this computer.`, cause)
  }
}

function cleanPath(text) {
  const unquoted = text.trim().replace(QUOTED_TEXT, '$1')
  if (SHARE_ADDRESS.test(unquoted)) {
    throw createInvalidPathError('That is a network share. Go back and choose “Add SMB share”.')
  }
  if (/^file:/i.test(unquoted)) return parseFileUrl(unquoted)
  const unescaped = path.sep === '/' ? unquoted.replace(SHELL_ESCAPE, '$1') : unquoted
  return unescaped.replace(HOME_PREFIX, () => homedir())
}

/**
 * @param {string} text A relative path is resolved against the home directory.
 * @returns {string} A normalized absolute path, which may not exist.
 */
export function resolveTypedPath(text) {
  // A real name can end in a space or contain a backslash, so an existing path is not cleaned.
  const isExactPath = path.isAbsolute(text) && existsSync(text)
  return path.resolve(homedir(), isExactPath ? text : cleanPath(text))
}
