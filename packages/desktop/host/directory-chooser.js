// Lists subdirectories for the window's directory chooser.
import fs from 'node:fs/promises'
import path from 'node:path'
import { PleatError } from '@pleat/core/drivers'
import { resolveTypedPath } from './typed-path.js'

const collator = new Intl.Collator(undefined, { numeric: true })

function translateError(cause, directoryPath) {
  const details = { cause, field: 'path' }
  switch (cause.code) {
    case 'EACCES':
    case 'EPERM':
      return new PleatError('denied', 'Folder access denied', details)
    case 'ENOENT':
      return new PleatError('not-found', `There is no folder at ${directoryPath}.`, details)
    case 'ENOTDIR':
      return new PleatError('not-found', `${directoryPath} is not a folder.`, details)
    default:
      return new PleatError('failed', `Pleat cannot open this folder (${cause.code}).`, details)
  }
}

async function isDirectory(entry, entryPath) {
  if (!entry.isSymbolicLink()) return entry.isDirectory()
  // A dangling or unreadable symlink cannot be chosen.
  return fs.stat(entryPath).then(
    (stats) => stats.isDirectory(),
    () => false,
  )
}

/** @type {import('@pleat/app/src/platform-interfaces.js').Device['listDirectories']} */
export async function listDirectories(typedPath) {
  const directoryPath = resolveTypedPath(typedPath ?? '~')
  const entries = await fs.readdir(directoryPath, { withFileTypes: true }).catch((cause) => {
    throw translateError(cause, directoryPath)
  })

  const directories = []
  for (const entry of entries) {
    const entryPath = path.join(directoryPath, entry.name)
    if (!entry.name.startsWith('.') && (await isDirectory(entry, entryPath))) {
      directories.push({ name: entry.name, path: entryPath })
    }
  }

  const parentPath = path.dirname(directoryPath)
  return {
    path: directoryPath,
    name: path.basename(directoryPath) || directoryPath,
    parentPath: parentPath === directoryPath ? null : parentPath,
    directories: directories.sort((left, right) => collator.compare(left.name, right.name)),
  }
}
