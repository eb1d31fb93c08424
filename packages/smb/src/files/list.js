// Lists a directory with QUERY_DIRECTORY (MS-SMB2 2.2.33, 2.2.34).
import { MAX_DIRECTORY_ENTRIES, createLimitError } from '@pleat/core/limits'
import { STATUS, createProtocolError, translateStatus } from '@pleat/core/smb-errors'
import { COMMAND, HEADER_BYTES } from '../connection/header.js'
import {
  UINT16,
  UINT32,
  UINT64,
  UINT8,
  defineStruct,
  defineUnused,
  encodeUtf16,
  sliceBytes,
} from '../struct.js'
import { createEntry } from './entry.js'
import { FILE_ID, OPEN_MODE, RELATED_FILE_ID, closeFile, openPath } from './open.js'

// About 2,000 entries. A larger query would block reads on the same connection for longer.
const QUERY_BYTES = 256 * 1024
const FILE_ID_FULL_DIRECTORY_INFORMATION = 38
const MATCH_ALL_PATTERN = encodeUtf16('*')
const DOT_NAMES = ['.', '..']
// The values that a file system without 64-bit file IDs reports.
const UNKNOWN_INODES = [0n, 0xffffffffffffffffn]

const QUERY_REQUEST = defineStruct({
  structureSize: UINT16,
  informationClass: UINT8,
  flags: defineUnused(1),
  fileIndex: defineUnused(4),
  fileId: FILE_ID,
  patternOffset: UINT16,
  patternLength: UINT16,
  outputLength: UINT32,
})

const QUERY_RESPONSE = defineStruct({
  structureSize: UINT16,
  outputOffset: UINT16,
  outputLength: UINT32,
})

// FileIdFullDirectoryInformation in MS-FSCC.
const DIRECTORY_ENTRY = defineStruct({
  nextEntryOffset: UINT32,
  fileIndex: defineUnused(4),
  creationTime: defineUnused(8),
  lastAccessTime: defineUnused(8),
  lastWriteTime: UINT64,
  changeTime: defineUnused(8),
  endOfFile: UINT64,
  allocationSize: defineUnused(8),
  attributes: UINT32,
  nameLength: UINT32,
  extendedAttributeSize: defineUnused(4),
  reserved: defineUnused(4),
  inode: UINT64,
})

function createQueryRequest(fileId, payloadBytes) {
  const fields = {
    structureSize: 33,
    informationClass: FILE_ID_FULL_DIRECTORY_INFORMATION,
    fileId,
    patternOffset: HEADER_BYTES + QUERY_REQUEST.size,
    patternLength: MATCH_ALL_PATTERN.length,
  }
  return {
    command: COMMAND.QUERY_DIRECTORY,
    payloadBytes,
    encodeBody: (outputLength) =>
      QUERY_REQUEST.encode({ ...fields, outputLength }, MATCH_ALL_PATTERN),
  }
}

/** Returns the output buffer, which is empty at the end of the directory. */
function parseQueryResponse({ status, message }) {
  // NO_SUCH_FILE is the status for an empty directory without dot entries, such as a volume root.
  if (status === STATUS.NO_MORE_FILES || status === STATUS.NO_SUCH_FILE) return Buffer.alloc(0)
  if (status !== STATUS.SUCCESS) throw translateStatus(status)
  const { outputOffset, outputLength } = QUERY_RESPONSE.decode(message, HEADER_BYTES)
  return sliceBytes(message, outputOffset, outputLength)
}

function parseEntries(output) {
  const entries = []
  let offset = 0
  while (offset < output.length) {
    const fields = DIRECTORY_ENTRY.decode(output, offset)
    const record = sliceBytes(output, offset, fields.nextEntryOffset || output.length - offset)
    const name = sliceBytes(record, DIRECTORY_ENTRY.size, fields.nameLength).toString('utf16le')
    if (name === '' || name.includes('/')) throw createProtocolError('Invalid entry name')
    const entry = createEntry(name, fields)
    if (entry.isDir && !UNKNOWN_INODES.includes(fields.inode)) entry.inode = String(fields.inode)
    entries.push(entry)
    offset += record.length
  }
  return entries
}

/**
 * @param {import('../session/session.js').Session} session
 * @param {string} path
 * @returns {Promise<import('@pleat/core/drivers').Entry[]>}
 */
export async function listDirectory({ connection, maxQueryBytes }, path) {
  const queryBytes = Math.min(QUERY_BYTES, maxQueryBytes)
  // For a small directory the second query reports the end, so one round trip is enough.
  const query = createQueryRequest(RELATED_FILE_ID, queryBytes)
  const queries = [query, query]
  const { fileId, relatedResponses } = await openPath(
    connection,
    path,
    OPEN_MODE.DIRECTORY,
    queries,
  )
  const getNextResponse = () =>
    relatedResponses.shift() ?? connection.sendRequest(createQueryRequest(fileId, queryBytes))

  try {
    return await collectEntries(getNextResponse)
  } finally {
    closeFile(connection, fileId)
  }
}

async function collectEntries(getNextResponse) {
  const entries = []
  let previousOutput = Buffer.alloc(0)
  for (;;) {
    const output = parseQueryResponse(await getNextResponse())
    // Some macOS servers repeat the last output instead of returning NO_MORE_FILES.
    if (output.length === 0 || output.equals(previousOutput)) break
    entries.push(...parseEntries(output))
    if (entries.length > MAX_DIRECTORY_ENTRIES + DOT_NAMES.length) throw createLimitError('entries')
    previousOutput = output
  }
  return entries.filter(({ name }) => !DOT_NAMES.includes(name))
}
