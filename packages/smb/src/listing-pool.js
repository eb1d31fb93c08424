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
  const primarySlot = { session: primarySession, activePaths: [] }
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
      extraSlots.push({ session, activePaths: [] })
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

  function selectSlot(path) {
    extraSlots = extraSlots.filter(({ session }) => !session.connection.isClosed())
    // Samba 4.17 can crash when several connections open the same directory at once.
    const slotWithPath = [primarySlot, ...extraSlots].find((slot) =>
      slot.activePaths.includes(path),
    )
    const [leastBusySlot] = extraSlots.toSorted(
      (a, b) => a.activePaths.length - b.activePaths.length,
    )
    return slotWithPath ?? leastBusySlot ?? primarySlot
  }

  async function listOnPool(path) {
    // The caller must learn that the password changed, or it would authenticate with it again.
    // After any other connect error, such as a connection limit, the open sessions are enough.
    if (connectError?.code === 'auth') throw connectError

    const slot = selectSlot(path)
    slot.activePaths.push(path)
    totalListingCount += 1
    resizePool()
    try {
      return await listDirectory(slot.session, path)
    } finally {
      slot.activePaths.splice(slot.activePaths.indexOf(path), 1)
      totalListingCount -= 1
      resizePool()
    }
  }

  return { listDirectory: listOnPool }
}
