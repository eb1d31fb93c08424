// The desktop's implementation of the Device interface.
import { addWheelListener } from '@pleat/app/pdf/wheel-listener.js'
import Constants from 'expo-constants'
import { createKeyboard } from './keyboard.js'
import { createWakeLock } from './wake-lock.js'

async function setFullScreen(isEnabled) {
  const isFullScreen = document.fullscreenElement !== null
  if (isEnabled === isFullScreen) return
  if (isEnabled) await document.documentElement.requestFullscreen()
  else await document.exitFullscreen()
}

function addFullScreenExitListener(listener) {
  const handleChange = () => {
    if (document.fullscreenElement === null) listener()
  }
  document.addEventListener('fullscreenchange', handleChange)
  return () => document.removeEventListener('fullscreenchange', handleChange)
}

/** @returns {import('@pleat/app/src/platform-interfaces.js').Device} */
export function createDevice({ listDirectories }) {
  return {
    version: Constants.expoConfig.version,
    listDirectories,
    formatLocalUri: (localUri) => localUri,
    setFullScreen,
    addFullScreenExitListener,
    setKeepAwake: createWakeLock().setKeepAwake,
    addKeyListener: createKeyboard().addKeyListener,
    addWheelListener,
  }
}
