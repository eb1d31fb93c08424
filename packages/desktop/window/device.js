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

/** @returns {import('@pleat/app/src/platform-interfaces.js').Device} */
export function createDevice({ listDirectories }) {
  return {
    version: Constants.expoConfig.version,
    listDirectories,
    formatLocalUri: (localUri) => localUri,
    setFullScreen,
    setKeepAwake: createWakeLock().setKeepAwake,
    addKeyListener: createKeyboard().addKeyListener,
    addWheelListener,
  }
}
