// Reads byte ranges with READ (MS-SMB2 2.2.19, 2.2.20).
import { STATUS, createProtocolError, translateStatus } from '@pleat/core/smb-errors'
import { COMMAND, HEADER_BYTES } from '../connection/header.js'
import { UINT16, UINT32, UINT64, UINT8, defineStruct, defineUnused, sliceBytes } from '../struct.js'
import { createHandleCache } from './handle-cache.js'
import { FILE_ID, OPEN_MODE, RELATED_FILE_ID, closeFile, openPath } from './open.js'

const READ_REQUEST = defineStruct({
  structureSize: UINT16,
  dataOffset: UINT8,
  flags: defineUnused(1),
  length: UINT32,
  offset: UINT64,
  fileId: FILE_ID,
  minimumCount: defineUnused(4),
  channel: defineUnused(4),
  remainingBytes: defineUnused(4),
  channelInfo: defineUnused(4),
  buffer: defineUnused(1),
})

const READ_RESPONSE = defineStruct({
  structureSize: UINT16,
  dataOffset: UINT8,
  reserved: defineUnused(1),
  dataLength: UINT32,
  dataRemaining: defineUnused(4),
  flags: defineUnused(4),
})

function createReadRequest(fileId, offset, payloadBytes) {
  const dataOffset = HEADER_BYTES + READ_RESPONSE.size
  return {
    command: COMMAND.READ,
    payloadBytes,
    encodeBody: (length) =>
      READ_REQUEST.encode({ structureSize: 49, dataOffset, length, offset, fileId }),
  }
}

function parseReadResponse({ status, message }, requestedLength) {
  if (status === STATUS.END_OF_FILE) return Buffer.alloc(0)
  if (status !== STATUS.SUCCESS) throw translateStatus(status)
  const { dataOffset, dataLength } = READ_RESPONSE.decode(message, HEADER_BYTES)
  if (dataLength > requestedLength) {
    throw createProtocolError(`READ returned ${dataLength} of ${requestedLength} requested bytes`)
  }
  return sliceBytes(message, dataOffset, dataLength)
}

/** @param {import('../session/session.js').Session} session */
export function createFileReader({ connection, maxReadBytes }) {
  const { acquireHandle, releaseHandle, evictHandles } = createHandleCache(connection)

  /** Concurrent first reads each open the file, so that none waits for another's round trip. */
  async function openAndRead(handle, path, offset, length) {
    const request = createReadRequest(RELATED_FILE_ID, offset, length)
    const opened = await openPath(connection, path, OPEN_MODE.FILE, [request])
    if (handle.file) closeFile(connection, opened.fileId)
    else handle.file = { fileId: opened.fileId, size: opened.entry.size }

    const [response] = opened.relatedResponses
    return response ? parseReadResponse(response, length) : readOpenFile(handle, offset, length)
  }

  async function readOpenFile(handle, offset, length) {
    const request = createReadRequest(handle.file.fileId, offset, length)
    return parseReadResponse(await connection.sendRequest(request), length)
  }

  async function readFully(handle, path, offset, length) {
    const chunks = []
    const endOffset = offset + length
    let position = offset
    while (position < endOffset) {
      const chunkLength = Math.min(endOffset - position, maxReadBytes)
      const chunk = handle.file
        ? await readOpenFile(handle, position, chunkLength)
        : await openAndRead(handle, path, position, chunkLength)
      chunks.push(chunk)
      position += chunk.length
      // A short read alone does not mean EOF: a server may return less than was requested.
      if (chunk.length === 0 || position === handle.file.size) break
    }
    return chunks.length === 1 ? chunks[0] : Buffer.concat(chunks)
  }

  async function readRange(path, offset, length) {
    const handle = acquireHandle(path)
    try {
      return await readFully(handle, path, offset, length)
    } catch (error) {
      // The server may have closed the handle, so a retry must reopen the file.
      evictHandles(path)
      throw error
    } finally {
      releaseHandle(handle)
    }
  }

  return { readRange, evictHandles }
}
