// Returns an item's root and parent directory for display, as in "Photos · Coast".
import { splitPath } from '@pleat/core/paths'
import { joinDetails } from '../format.js'
import { useRoot } from './queries.js'

export function useItemLocation(item) {
  const root = useRoot(item.rootId)
  return joinDetails(root?.displayName, splitPath(item.parentPath).at(-1))
}
