// Paths inside a root: "/" or "/a/b", in the server's exact spelling.
import { PleatError } from './drivers.js'
import { createLimitError, MAX_PATH_DEPTH } from './limits.js'

export const splitPath = (path) => path.split('/').filter(Boolean)

export const joinPath = (parentPath, name) => (parentPath === '/' ? '' : parentPath) + '/' + name

export const getParentPath = (path) => path.slice(0, path.lastIndexOf('/')) || '/'

export const getBaseName = (path) => path.slice(path.lastIndexOf('/') + 1)

/** Validates a caller's path, and removes repeated and trailing slashes. */
export function parsePath(path) {
  // SMB servers and Windows also treat a backslash as a separator.
  if (typeof path !== 'string' || path.includes('\0') || /(^|[\\/])\.\.?($|[\\/])/.test(path)) {
    throw new PleatError('invalid', 'This path is not inside the library.', { field: 'path' })
  }
  const names = splitPath(path)
  if (names.length > MAX_PATH_DEPTH) throw createLimitError('depth')
  return `/${names.join('/')}`
}
