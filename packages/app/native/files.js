// The `files` driver, over expo-file-system.
import { File, FileMode, Paths } from 'expo-file-system'
import { createDeviceError, withDeviceErrors } from './errors.js'

function withHandle(file, mode, operation) {
  const handle = file.open(mode)
  try {
    return operation(handle)
  } finally {
    handle.close()
  }
}

// Uses a handle because File.write, when it appends to a full disk, crashes the app on iOS.
function writeBytes(file, mode, bytes) {
  if (!file.exists) file.create({ intermediates: true })
  withHandle(file, mode, (handle) => handle.writeBytes(bytes))
}

function readBytes(file, offset, length) {
  if (!file.exists) throw createDeviceError('not-found')
  return withHandle(file, FileMode.ReadOnly, (handle) => {
    handle.offset = offset
    return handle.readBytes(length)
  })
}

/**
 * @param {string} dataDirectoryUri Holds everything except thumbnails, which the OS may purge.
 * @returns {import('@pleat/core/drivers').Files}
 */
export function createFiles(dataDirectoryUri) {
  const getFile = (name) =>
    new File(name.startsWith('thumbnails/') ? Paths.cache : dataDirectoryUri, name)

  return {
    writeFile: withDeviceErrors((name, bytes) =>
      writeBytes(getFile(name), FileMode.Truncate, bytes),
    ),
    appendFile: withDeviceErrors((name, bytes) =>
      writeBytes(getFile(name), FileMode.Append, bytes),
    ),
    readRange: withDeviceErrors((name, offset, length) => readBytes(getFile(name), offset, length)),
    getFileSize: withDeviceErrors((name) => {
      const file = getFile(name)
      return file.exists ? file.size : null
    }),
    removeFile: withDeviceErrors((name) => {
      const file = getFile(name)
      if (file.exists) file.delete()
    }),
    resolvePath: (name) => decodeURIComponent(new URL(getFile(name).uri).pathname),
  }
}
