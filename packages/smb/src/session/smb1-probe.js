// Detects a server that supports only SMB 1, with an SMB 1 NEGOTIATE (MS-CIFS 2.2.4.52).
import { PROTOCOL_ID } from '../connection/header.js'
import { openTransport } from '../connection/transport.js'
import { UINT16, UINT32, UINT8, defineStruct, defineUnused } from '../struct.js'

const PROBE_TIMEOUT_MS = 3000
const COMMAND_NEGOTIATE = 0x72
// Unicode strings, NTSTATUS codes, extended security and long names.
const FLAGS2 = 0xc801
// A server that also supports SMB 2 selects one of the last two and responds in SMB 2.
const DIALECTS = ['NT LM 0.12', 'SMB 2.002', 'SMB 2.???']
const DIALECT_LIST = Buffer.from(DIALECTS.map((name) => `\x02${name}\0`).join(''))

const HEADER_FIELDS = {
  protocolId: UINT32,
  command: UINT8,
  status: UINT32,
  flags: UINT8,
  flags2: UINT16,
  identifiers: defineUnused(20),
  wordCount: UINT8,
}
const NEGOTIATE_REQUEST = defineStruct({ ...HEADER_FIELDS, byteCount: UINT16 })
const NEGOTIATE_RESPONSE = defineStruct({ ...HEADER_FIELDS, dialectIndex: UINT16 })

function isDialectAccepted(frame) {
  const { protocolId, status, dialectIndex } = NEGOTIATE_RESPONSE.decode(frame)
  return protocolId === PROTOCOL_ID.SMB1 && status === 0 && dialectIndex === 0
}

/** @returns {Promise<boolean>} False also when the probe's connection fails. */
export function isSmb1OnlyServer({ host, port }) {
  return new Promise((resolve) => {
    function finishProbe(isSmb1Only) {
      transport.close()
      resolve(isSmb1Only)
    }
    const transport = openTransport(
      { host, port, timeoutMs: PROBE_TIMEOUT_MS },
      {
        onFrame: (frame) => finishProbe(isDialectAccepted(frame)),
        onError: () => finishProbe(false),
      },
    )
    const fields = {
      protocolId: PROTOCOL_ID.SMB1,
      command: COMMAND_NEGOTIATE,
      flags2: FLAGS2,
      byteCount: DIALECT_LIST.length,
    }
    transport.sendFrame(NEGOTIATE_REQUEST.encode(fields, DIALECT_LIST))
  })
}
