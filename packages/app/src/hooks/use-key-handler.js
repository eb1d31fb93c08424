// Handles key presses, including Android's back button as 'Escape'.
import { useEffect } from 'react'
import { useDevice } from './platform.js'
import { useStableCallback } from './use-stable-callback.js'

/**
 * The most recently enabled hook receives a key first.
 *
 * @param {Record<string, () => unknown>} handlersByKey Keyed by KeyboardEvent.key. A handler
 *   returns false to let the key propagate.
 * @param {boolean} [isEnabled]
 */
export function useKeyHandler(handlersByKey, isEnabled = true) {
  const device = useDevice()
  const handleKey = useStableCallback((key) => {
    const handler = handlersByKey[key]
    return handler !== undefined && handler() !== false
  })
  useEffect(() => {
    if (isEnabled) return device.addKeyListener(handleKey)
  }, [device, handleKey, isEnabled])
}
