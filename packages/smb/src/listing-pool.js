// Distributes concurrent listings over additional sessions. Samba serves each connection in one
// process, so this lists in parallel and keeps a crawl from delaying reads on the primary session.
import { listDirectory } from './files/list.js'

const MAX_EXTRA_SESSIONS = 4
// Each time this many more listings are in progress, one more session is opened.
const LISTINGS_PER_SESSION = 8
const IDLE_TIMEOUT_MS = 10_000

/**
 * @param {import('./session/session.js').Session} primarySession
 * @param {() => Promise<import('./session/session.js').Session>} openExtraSession
 */
export function createListingPool(primarySession, openExtraSession) {
  const primarySlot = { session: primarySession, listingCount: 0 }
  let extraSlots = []
  let totalListingCount = 0
  let isConnecting = false
  let connectError = null
  let idleTimer

  /** Opens one session at a time and none after a failure, so an account cannot get locked out. */
  async function addSession() {
    isConnecting = true
    try {
      const session = await openExtraSession()
      extraSlots.push({ session, listingCount: 0 })
    } catch (error) {
      connectError = error
    }
    isConnecting = false
    resizePool()
  }

  function resizePool() {
    clearTimeout(idleTimer)
    if (totalListingCount === 0) idleTimer = setTimeout(closeExtraSessions, IDLE_TIMEOUT_MS).unref()

    const isSaturated = totalListingCount > (extraSlots.length + 1) * LISTINGS_PER_SESSION
    const isFull = extraSlots.length === MAX_EXTRA_SESSIONS
    if (isSaturated && !isFull && !isConnecting && !connectError) addSession()
  }

  function closeExtraSessions() {
    for (const { session } of extraSlots.splice(0)) session.connection.close()
  }

  function selectSlot() {
    extraSlots = extraSlots.filter(({ session }) => !session.connection.isClosed())
    const [leastBusySlot] = extraSlots.toSorted((a, b) => a.listingCount - b.listingCount)
    return leastBusySlot ?? primarySlot
  }

  async function listOnPool(path) {
    // The caller must learn that the password changed, or it would authenticate with it again.
    // After any other connect error, such as a connection limit, the open sessions are enough.
    if (connectError?.code === 'auth') throw connectError

    const slot = selectSlot()
    slot.listingCount += 1
    totalListingCount += 1
    resizePool()
    try {
      return await listDirectory(slot.session, path)
    } finally {
      slot.listingCount -= 1
      totalListingCount -= 1
      resizePool()
    }
  }

  return { listDirectory: listOnPool }
}
