// Reports the key presses that the focused control does not consume.

const TEXT_INPUT_SELECTOR = 'input, textarea, select'
const BUTTON_SELECTOR = 'button, a[href], [role="button"]'
const ACTIVATION_KEYS = [' ', 'Enter']

function isConsumed({ key, target, defaultPrevented }) {
  if (defaultPrevented || target.matches(TEXT_INPUT_SELECTOR)) return true
  return ACTIVATION_KEYS.includes(key) && target.matches(BUTTON_SELECTOR)
}

/** @returns {Pick<import('@pleat/app/src/platform-interfaces.js').Device, 'addKeyListener'>} */
export function createKeyboard() {
  const listeners = new Set()

  function notifyListeners(event) {
    if (event.ctrlKey || event.metaKey || event.altKey || event.isComposing) return
    const isHandled = [...listeners].reverse().some((listener) => listener(event.key))
    if (isHandled) event.preventDefault()
  }

  // TextInput stops the propagation of every key press, so Escape is read in the capture phase.
  window.addEventListener(
    'keydown',
    (event) => {
      if (event.key === 'Escape') notifyListeners(event)
    },
    { capture: true },
  )
  window.addEventListener('keydown', (event) => {
    if (event.key !== 'Escape' && !isConsumed(event)) notifyListeners(event)
  })

  return {
    addKeyListener(listener) {
      listeners.add(listener)
      return () => void listeners.delete(listener)
    },
  }
}
