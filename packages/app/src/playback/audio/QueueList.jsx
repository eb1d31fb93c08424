// The queue in play order, and the side panel that holds it in a wide window.
import { FlashList } from '@shopify/flash-list'
import { View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { Text } from '../../components/Text.jsx'
import { formatCount } from '../../format.js'
import { getRepeatMode } from '../state/playback-store.js'
import { usePlayback, usePlaybackState } from '../use-playback.js'
import { QueueRow } from './QueueRow.jsx'

const DISABLED = { disabled: true }

function countUpcomingItems(state) {
  const { items, index } = state.queue
  return items.length - 1 - (getRepeatMode(state) === 'all' ? 0 : index)
}

export function QueueHeading() {
  const upcomingCount = usePlaybackState(countUpcomingItems)
  return (
    <View className="flex-1 flex-row items-baseline gap-2">
      <Text variant="label" weight="semibold" maxFontSizeMultiplier={1.4}>
        Up next
      </Text>
      <Text variant="caption" color="muted" maxFontSizeMultiplier={1.4}>
        {upcomingCount > 0 ? formatCount(upcomingCount, 'track') : 'No more tracks'}
      </Text>
    </View>
  )
}

export function QueueList() {
  const { skipToIndex } = usePlayback()
  const queue = usePlaybackState((state) => state.queue)
  const insets = useSafeAreaInsets()
  return (
    <FlashList
      // A new order remounts the list, which scrolls it to the current track.
      key={queue.isShuffled}
      data={queue.items}
      initialScrollIndex={queue.index}
      maintainVisibleContentPosition={DISABLED}
      keyExtractor={(item) => item.id}
      contentContainerStyle={{ paddingBottom: insets.bottom + 8 }}
      renderItem={({ item, index }) => (
        <QueueRow
          item={item}
          isCurrent={index === queue.index}
          onPress={() => skipToIndex(index)}
        />
      )}
    />
  )
}

export function QueuePanel() {
  const insets = useSafeAreaInsets()
  return (
    <View
      role="group"
      aria-label="Queue"
      className="w-[380px] border-l border-line bg-bar"
      style={{ paddingTop: insets.top }}
    >
      <View className="h-16 flex-row items-center px-5">
        <QueueHeading />
      </View>
      <QueueList />
    </View>
  )
}
