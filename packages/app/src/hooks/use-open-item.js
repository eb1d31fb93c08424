// Opens an item in the screen or player for its kind.
import { Keyboard } from 'react-native'
import { pushFolderScreen, showImageViewer, showPdfReader } from '../navigation/actions.js'
import { usePlayback } from '../playback/use-playback.js'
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
  const { playItems } = usePlayback()

  return useStableCallback((item, { items, sourceLabel, shuffle }) => {
    Keyboard.dismiss()
    if (item.isDir) return pushFolderScreen({ rootId: item.rootId, path: item.path })
    if (item.kind === 'pdf') return showPdfReader({ item })
    const queue = items.filter(({ kind }) => kind === item.kind)
    const index = queue.findIndex(({ id }) => id === item.id)
    if (item.kind === 'image') return showImageViewer({ items: queue, index })
    if (item.kind === 'audio' || item.kind === 'video') {
      return playItems({ items: queue, index, shuffle, sourceLabel })
    }
    return showItemMenu(item, { page: 'info' })
  })
}
