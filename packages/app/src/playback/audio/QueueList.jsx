// The queue in play order, and the side panel that holds it in a wide window.
import { FlashList } from '@shopify/flash-list'
import { useEffect, useRef } from 'react'
import { View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { usePlayback, usePlaybackState } from '../use-playback.js'
import { QueueHeading } from './QueueHeadings.jsx'
import { QueueRow } from './QueueRow.jsx'

export function QueueList() {
  const { skipToIndex } = usePlayback()
  const queue = usePlaybackState((state) => state.queue)
  const insets = useSafeAreaInsets()
  const listRef = useRef(null)
  const shownIndexRef = useRef(queue.index)

  useEffect(() => {
    if (queue.index === shownIndexRef.current) return
    shownIndexRef.current = queue.index
    listRef.current.scrollToIndex({ index: queue.index, viewPosition: 0.3, animated: true })
  }, [queue.index])

  function handleRowPress(index) {
    // The pressed row is already in view, so the list stays where it is.
    shownIndexRef.current = index
    skipToIndex(index)
  }

  return (
    <FlashList
      ref={listRef}
      data={queue.items}
      initialScrollIndex={queue.index}
      maintainVisibleContentPosition={{ disabled: true }}
      keyExtractor={(item) => item.id}
      contentContainerStyle={{ paddingBottom: insets.bottom + 8 }}
      renderItem={({ item, index }) => (
        <QueueRow
          item={item}
          isCurrent={index === queue.index}
          onPress={() => handleRowPress(index)}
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
