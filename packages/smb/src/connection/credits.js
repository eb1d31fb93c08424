// Credit-based flow control and message IDs (MS-SMB2 3.2.4.1.2 to 3.2.4.1.5).

export const BYTES_PER_CREDIT = 64 * 1024

const TARGET_BALANCE = 512
const BALANCE_INCREMENT = 128

/** @param {import('./connection.js').Request} request */
const getCreditCost = ({ payloadBytes = 1 }) => Math.ceil(payloadBytes / BYTES_PER_CREDIT)

export function createCreditWindow() {
  let balance = 1
  let nextMessageId = 0n

  return {
    addCredits(count) {
      balance += count
    },

    hasCreditsFor: (requests) =>
      requests.reduce((sum, request) => sum + getCreditCost(request), 0) <= balance,

    getMaxPayloadBytes: () => balance * BYTES_PER_CREDIT,

    /** A request consumes one message ID for each credit that it costs. */
    consumeCredits(request) {
      const cost = getCreditCost(request)
      const messageId = nextMessageId
      nextMessageId += BigInt(cost)
      balance -= cost
      const requestedCredits = balance < TARGET_BALANCE ? cost + BALANCE_INCREMENT : cost
      return { messageId, cost, requestedCredits }
    },
  }
}
