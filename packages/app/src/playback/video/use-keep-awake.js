// Keeps the screen on while `isEnabled` is true.
import { useEffect } from 'react'
import { useDevice } from '../../hooks/platform.js'
import { showErrorToast } from '../../toast.js'

export function useKeepAwake(isEnabled) {
  const device = useDevice()
  useEffect(() => {
    if (!isEnabled) return
    device.setKeepAwake(true).catch(showErrorToast)
    return () => void device.setKeepAwake(false).catch(showErrorToast)
  }, [device, isEnabled])
}
