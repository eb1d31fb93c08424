// CREATE and CLOSE (MS-SMB2 2.2.13 to 2.2.15). Only existing paths are opened, only for reading.
import { STATUS, createNotFoundError, translateStatus } from '@pleat/core/smb-errors'
import { COMMAND, HEADER_BYTES } from '../connection/header.js'
import {
  UINT16,
  UINT32,
  UINT64,
  defineBytes,
  defineStruct,
  defineUnused,
  encodeUtf16,
} from '../struct.js'
import { createEntry } from './entry.js'

const ACCESS = { READ_DATA: 0x01, READ_ATTRIBUTES: 0x80 }
const CREATE_OPTION = { DIRECTORY: 0x01, NON_DIRECTORY: 0x40 }
const SHARE_READ_WRITE_DELETE = 0x7
const DISPOSITION_OPEN_EXISTING = 1
const IMPERSONATION_LEVEL_IMPERSONATION = 2
const MAX_PATH_LENGTH = 32_767

export const OPEN_MODE = {
  ATTRIBUTES: { desiredAccess: ACCESS.READ_ATTRIBUTES },
  FILE: {
    desiredAccess: ACCESS.READ_DATA | ACCESS.READ_ATTRIBUTES,
    createOptions: CREATE_OPTION.NON_DIRECTORY,
  },
  DIRECTORY: {
    desiredAccess: ACCESS.READ_DATA | ACCESS.READ_ATTRIBUTES,
    createOptions: CREATE_OPTION.DIRECTORY,
  },
}

export const FILE_ID = defineBytes(16)

/** In a compound, refers to the file that the preceding CREATE opens. */
export const RELATED_FILE_ID = Buffer.alloc(FILE_ID.size, 0xff)

const CREATE_REQUEST = defineStruct({
  structureSize: UINT16,
  securityFlags: defineUnused(1),
  oplockLevel: defineUnused(1),
  impersonationLevel: UINT32,
  reserved: defineUnused(16),
  desiredAccess: UINT32,
  attributes: defineUnused(4),
  shareAccess: UINT32,
  disposition: UINT32,
  createOptions: UINT32,
  nameOffset: UINT16,
  nameLength: UINT16,
  contexts: defineUnused(8),
})

const CREATE_RESPONSE = defineStruct({
  structureSize: UINT16,
  oplockLevel: defineUnused(1),
  flags: defineUnused(1),
  createAction: defineUnused(4),
  creationTime: defineUnused(8),
  lastAccessTime: defineUnused(8),
  lastWriteTime: UINT64,
  changeTime: defineUnused(8),
  allocationSize: defineUnused(8),
  endOfFile: UINT64,
  attributes: UINT32,
  reserved: defineUnused(4),
  fileId: FILE_ID,
})

const CLOSE_REQUEST = defineStruct({
  structureSize: UINT16,
  flags: defineUnused(2),
  reserved: defineUnused(4),
  fileId: FILE_ID,
})

/** Rejects segments that the server would resolve to a different directory. */
function splitPath(path) {
  const segments = path.split('/').filter(Boolean)
  const isInvalid = path.length > MAX_PATH_LENGTH || /[\\\0]/.test(path) || segments.includes('..')
  if (isInvalid) throw createNotFoundError()
  return segments
}

function createOpenRequest(segments, mode) {
  const name = encodeUtf16(segments.join('\\'))
  const fields = {
    structureSize: 57,
    impersonationLevel: IMPERSONATION_LEVEL_IMPERSONATION,
    shareAccess: SHARE_READ_WRITE_DELETE,
    disposition: DISPOSITION_OPEN_EXISTING,
    nameOffset: HEADER_BYTES + CREATE_REQUEST.size,
    nameLength: name.length,
    ...mode,
  }
  // The buffer must not be empty, although the name of the share's root is.
  const nameBuffer = name.length > 0 ? name : Buffer.alloc(2)
  return { command: COMMAND.CREATE, encodeBody: () => CREATE_REQUEST.encode(fields, nameBuffer) }
}

/**
 * Opens `path`, and sends `relatedRequests` in the same round trip. The caller closes `fileId`.
 *
 * @param {import('../connection/connection.js').Connection} connection
 * @param {string} path
 * @param {object} mode A value of OPEN_MODE.
 * @param {import('../connection/connection.js').Request[]} [relatedRequests]
 * @returns {Promise<{ fileId: Buffer, entry: object, relatedResponses: object[] }>}
 *   `relatedResponses` is empty if the server granted too few credits for a compound.
 */
export async function openPath(connection, path, mode, relatedRequests = []) {
  const segments = splitPath(path)
  const requests = [createOpenRequest(segments, mode), ...relatedRequests]
  const [{ status, message }, ...relatedResponses] = await connection.sendCompound(requests)
  if (status !== STATUS.SUCCESS) throw translateStatus(status)
  const fields = CREATE_RESPONSE.decode(message, HEADER_BYTES)
  return {
    // A copy, so that a cached handle does not retain the whole frame.
    fileId: Buffer.from(fields.fileId),
    entry: createEntry(segments.at(-1) ?? '', fields),
    relatedResponses,
  }
}

/** Does not wait for the response, because a read-only handle has nothing to flush. */
export function closeFile(connection, fileId) {
  connection.sendWithoutWaiting({
    command: COMMAND.CLOSE,
    encodeBody: () => CLOSE_REQUEST.encode({ structureSize: 24, fileId }),
  })
}

/** @param {import('../session/session.js').Session} session */
export async function statPath({ connection }, path) {
  const { fileId, entry } = await openPath(connection, path, OPEN_MODE.ATTRIBUTES)
  closeFile(connection, fileId)
  return entry
}
