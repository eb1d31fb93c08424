// Keeps the display on, with the Screen Wake Lock API.

async function requestWakeLock() {
  try {
    return await navigator.wakeLock.request('screen')
  } catch (error) {
    // The browser denies the lock to a hidden page and in power-saving mode.
    if (error.name === 'NotAllowedError') return null
    throw error
  }
}

/** @returns {Pick<import('@pleat/app/src/platform-interfaces.js').Device, 'setKeepAwake'>} */
export function createWakeLock() {
  let lockPromise = null

  async function setKeepAwake(isEnabled) {
    const previousLockPromise = lockPromise
    lockPromise = isEnabled ? requestWakeLock() : null
    const [previousLock] = await Promise.all([previousLockPromise, lockPromise])
    await previousLock?.release()
  }

  // The browser releases the lock whenever the page is hidden.
  document.addEventListener('visibilitychange', () => {
    if (lockPromise && !document.hidden) setKeepAwake(true)
  })

  return { setKeepAwake }
}
