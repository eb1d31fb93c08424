// Opens the one item menu from any list, viewer or player.
import { createContext } from 'react'
import { useRequiredContext } from './use-required-context.js'

export const ItemMenuContext = createContext(null)
ItemMenuContext.displayName = 'ItemMenuContext'

/**
 * @typedef {object} ItemMenuOptions
 * @property {'actions' | 'info'} [page] The initial page.
 * @property {() => void} [onNavigate] Called before "Show in folder" navigates.
 *
 * @returns {(item: import('@pleat/core/records').Item, options?: ItemMenuOptions) => void}
 */
export const useItemMenu = () => useRequiredContext(ItemMenuContext)
