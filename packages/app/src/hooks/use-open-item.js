// Opens an item in the screen or player for its kind.
import { Keyboard } from 'react-native'
import { pushFolderScreen, showImageViewer, showPdfReader } from '../navigation/actions.js'
import { useItemMenu } from './use-item-menu.js'
import { useStableCallback } from './use-stable-callback.js'

/**
 * @typedef {import('@pleat/core/records').Item} Item
 *
 * @typedef {object} ItemSource The list that an item is opened from.
 * @property {Item[]} items In display order. Those of the item's kind form the queue.
 * @property {string} sourceLabel
 * @property {boolean} [shuffle]
 *
 * @returns {(item: Item, source: ItemSource) => void}
 */
export function useOpenItem() {
  const showItemMenu = useItemMenu()

  return useStableCallback((item, { items }) => {
    Keyboard.dismiss()
    if (item.isDir) return pushFolderScreen({ rootId: item.rootId, path: item.path })
    if (item.kind === 'pdf') return showPdfReader({ item })
    const queue = items.filter(({ kind }) => kind === item.kind)
    const index = queue.findIndex(({ id }) => id === item.id)
    if (item.kind === 'image') return showImageViewer({ items: queue, index })
    return showItemMenu(item, { page: 'info' })
  })
}
