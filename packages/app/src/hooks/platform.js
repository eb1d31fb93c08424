// The library, players and device that the entry point injected into <App>.
import { createContext } from 'react'
import { useRequiredContext } from './use-required-context.js'

export const PlatformContext = createContext(null)
PlatformContext.displayName = 'PlatformContext'

export const useLibrary = () => useRequiredContext(PlatformContext).library

/** @returns {import('../platform-interfaces.js').Players} */
export const usePlayers = () => useRequiredContext(PlatformContext).players

/** @returns {import('../platform-interfaces.js').Device} */
export const useDevice = () => useRequiredContext(PlatformContext).device
