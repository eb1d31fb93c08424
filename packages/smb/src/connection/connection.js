// One SMB2 connection: pipelines requests within the credit window, matches responses to them, and
// applies signing and encryption.
import {
  STATUS,
  createClosedError,
  createProtocolError,
  isSessionLost,
  translateStatus,
} from '@pleat/core/smb-errors'
import { createCreditWindow } from './credits.js'
import { HEADER_FLAG, PROTOCOL_ID, encodeMessage, parseMessages, readProtocolId } from './header.js'
import { openTransport } from './transport.js'

const NOTIFICATION_MESSAGE_ID = 0xffffffffffffffffn

/**
 * @typedef {object} Request
 * @property {number} command
 * @property {number} [payloadBytes] The most data to request. Reduced when credits are scarce.
 * @property {(payloadBytes?: number) => Buffer} encodeBody
 *
 * @typedef {import('./header.js').Response} Response
 *
 * @typedef {object} ConnectionSettings They apply to requests that are sent afterwards.
 * @property {boolean} isMultiCredit Whether a request may cost more than one credit.
 * @property {bigint} sessionId
 * @property {number} treeId
 * @property {import('../security/signing.js').Signer | null} signer
 * @property {import('../security/encryption.js').Cipher | null} cipher Supersedes `signer`.
 *
 * @typedef {object} Connection A response with an error status resolves; the caller checks it.
 * @property {(request: Request) => Promise<Response>} sendRequest
 * @property {(requests: Request[]) => Promise<Response[]>} sendCompound Sends related requests in
 *   one frame. If the server grants too few credits for all, it sends only the first.
 * @property {(request: Request) => void} sendWithoutWaiting The response is discarded.
 * @property {(settings: Partial<ConnectionSettings>) => void} updateSettings
 * @property {() => boolean} isClosed
 * @property {() => void} close Rejects all pending and later requests with 'unreachable'.
 */

/**
 * @param {import('./transport.js').Endpoint} endpoint
 * @param {AbortSignal} signal Closes the connection.
 * @returns {Connection}
 */
export function openConnection(endpoint, signal) {
  const transport = openTransport(endpoint, { onFrame: handleFrame, onError: closeWithError })
  const creditWindow = createCreditWindow()
  const settings = { isMultiCredit: false, sessionId: 0n, treeId: 0, signer: null, cipher: null }
  const queuedCompounds = []
  const pendingByMessageId = new Map()
  let isClosed = false
  signal.addEventListener('abort', closeConnection)

  function enqueueCompound(compound) {
    if (isClosed) return compound.reject?.(createClosedError())
    queuedCompounds.push(compound)
    flushQueue()
  }

  function flushQueue() {
    while (queuedCompounds.length > 0) {
      const [compound] = queuedCompounds
      if (!creditWindow.hasCreditsFor(compound.requests)) {
        if (pendingByMessageId.size > 0) return
        // Only responses grant credits, so waiting with none outstanding would deadlock.
        const maxPayloadBytes = creditWindow.getMaxPayloadBytes()
        if (maxPayloadBytes === 0) return closeWithError(createProtocolError('No credits granted'))
        compound.requests = [limitPayload(compound.requests[0], maxPayloadBytes)]
      }
      transmitCompound(queuedCompounds.shift())
    }
  }

  function transmitCompound(compound) {
    const { isMultiCredit, sessionId, treeId, cipher } = settings
    const signer = cipher ? null : settings.signer
    const { requests } = compound
    compound.responses = requests.map(() => null)

    const messages = requests.map((request, index) => {
      const { messageId, cost, requestedCredits } = creditWindow.consumeCredits(request)
      const header = {
        command: request.command,
        creditCharge: isMultiCredit ? cost : 0,
        credits: requestedCredits,
        flags: (index > 0 ? HEADER_FLAG.RELATED : 0) | (signer ? HEADER_FLAG.SIGNED : 0),
        messageId,
        treeId,
        sessionId,
      }
      const body = request.encodeBody(request.payloadBytes)
      const message = encodeMessage(header, body, { isLast: index === requests.length - 1 })
      signer?.signMessage(message)
      pendingByMessageId.set(messageId, { compound, index, message, signer, cipher })
      return message
    })
    const frame = Buffer.concat(messages)
    transport.sendFrame(cipher ? cipher.encryptFrame(frame) : frame)
  }

  function handleFrame(frame) {
    const isEncrypted = readProtocolId(frame) === PROTOCOL_ID.ENCRYPTED
    if (isEncrypted && !settings.cipher) throw createProtocolError('Unexpected encrypted frame')
    const plaintext = isEncrypted ? settings.cipher.decryptFrame(frame) : frame
    for (const response of parseMessages(plaintext)) handleResponse(response, isEncrypted)
    if (pendingByMessageId.size === 0) transport.clearResponseTimeout()
    flushQueue()
  }

  function handleResponse(response, isEncrypted) {
    const { messageId, command, status, flags } = response
    if (messageId === NOTIFICATION_MESSAGE_ID) return
    const pending = pendingByMessageId.get(messageId)
    if (pending?.compound.requests[pending.index].command !== command) {
      throw createProtocolError(`No request has message ID ${messageId} and command ${command}`)
    }
    creditWindow.addCredits(response.credits)

    // Neither an interim response nor one for a session that no longer exists is signed.
    if (status === STATUS.PENDING && flags & HEADER_FLAG.ASYNC) return
    if (isSessionLost(status)) throw translateStatus(status)

    if (pending.cipher && !isEncrypted) throw createProtocolError('Response is not encrypted')
    pending.signer?.verifyMessage(response.message)

    const { compound, index, message } = pending
    pendingByMessageId.delete(messageId)
    compound.responses[index] = { requestMessage: message, ...response }
    if (compound.responses.every(Boolean)) compound.resolve?.(compound.responses)
  }

  function closeConnection() {
    closeWithError(createClosedError())
  }

  function closeWithError(error) {
    isClosed = true
    signal.removeEventListener('abort', closeConnection)
    transport.close()
    for (const { compound } of pendingByMessageId.values()) compound.reject?.(error)
    for (const compound of queuedCompounds.splice(0)) compound.reject?.(error)
    pendingByMessageId.clear()
  }

  const sendCompound = (requests) =>
    new Promise((resolve, reject) => enqueueCompound({ requests, resolve, reject }))

  return {
    sendCompound,
    sendRequest: async (request) => (await sendCompound([request]))[0],
    sendWithoutWaiting: (request) => enqueueCompound({ requests: [request] }),
    updateSettings: (patch) => Object.assign(settings, patch),
    isClosed: () => isClosed,
    close: closeConnection,
  }
}

function limitPayload(request, maxPayloadBytes) {
  return request.payloadBytes > maxPayloadBytes
    ? { ...request, payloadBytes: maxPayloadBytes }
    : request
}
