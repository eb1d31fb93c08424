// Translates errors from the phone's storage and decoders to errors for the user.
import { PleatError } from '@pleat/core/drivers'

const MESSAGES_BY_CODE = {
  'not-found': 'This file or folder is not on this device.',
  denied: 'Pleat is not allowed to open this file or folder.',
  'grant-revoked': 'Pleat no longer has access to this folder. Choose the folder again.',
  unreachable: 'This folder is no longer open.',
  'bad-file': 'This file is damaged, or is not what its name says.',
  unsupported: 'This device cannot show a picture from this video.',
  'disk-full': 'There is no space left on this device.',
  failed: 'Pleat could not use this device’s storage.',
}

// expo-sqlite and expo-file-system report a full disk only in the text of the error. These are the
// texts of SQLITE_FULL, ENOSPC and NSFileWriteOutOfSpaceError.
const DISK_FULL_PATTERN = /disk is full|no space left|enough space|out of space/i

/** @param {keyof MESSAGES_BY_CODE} code */
export const createDeviceError = (code, cause) =>
  new PleatError(code, MESSAGES_BY_CODE[code], { cause })

export function translateDeviceError(cause) {
  if (cause.code in MESSAGES_BY_CODE) return createDeviceError(cause.code, cause)
  return createDeviceError(DISK_FULL_PATTERN.test(cause.message) ? 'disk-full' : 'failed', cause)
}

/** Returns an async version of `operation` that rejects only with a PleatError. */
export function withDeviceErrors(operation) {
  return async (...args) => {
    try {
      return await operation(...args)
    } catch (cause) {
      throw translateDeviceError(cause)
    }
  }
}
