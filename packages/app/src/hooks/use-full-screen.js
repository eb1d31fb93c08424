// Holds the device in full screen while `isEnabled` is true.
import { useEffect } from 'react'
import { showErrorToast } from '../toast.js'
import { useDevice } from './platform.js'
import { useStableCallback } from './use-stable-callback.js'

/** @param {() => void} onExit Called if the system ends full screen, as a browser does on Escape. */
export function useFullScreen(isEnabled, onExit) {
  const device = useDevice()
  const handleExit = useStableCallback(onExit)
  useEffect(() => {
    if (!isEnabled) return
    device.setFullScreen(true).catch(showErrorToast)
    const removeListener = device.addFullScreenExitListener?.(handleExit)
    return () => {
      removeListener?.()
      device.setFullScreen(false).catch(showErrorToast)
    }
  }, [device, handleExit, isEnabled])
}
