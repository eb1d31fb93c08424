// Returns the live item, and requests its audio tag while the row that shows it is mounted.
import { useQuery } from '@tanstack/react-query'
import { useLibrary } from './platform.js'
import { useDebouncedValue } from './use-debounced-value.js'
import { useLiveItem } from './use-live-item.js'

/** A row that is recycled sooner than this during a fling never requests its tag. */
const TAG_DELAY_MS = 150

export function useTaggedItem(listedItem) {
  const library = useLibrary()
  const item = useLiveItem(listedItem)
  const isSettled = useDebouncedValue(item.id, TAG_DELAY_MS) === item.id

  // The tag arrives as an 'item' event. If reading fails, the row keeps showing the file name.
  useQuery({
    queryKey: ['tag', item.id],
    queryFn: () => library.readTag(item.id),
    enabled: isSettled && item.kind === 'audio' && !item.tag,
    notifyOnChangeProps: [],
  })
  return item
}
