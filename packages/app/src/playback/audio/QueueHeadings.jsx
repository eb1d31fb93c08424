// The headings of the whole queue, and of the tracks that remain.
import { View } from 'react-native'
import { Text } from '../../components/Text.jsx'
import { formatCount } from '../../format.js'
import { SINGLE_LINE_PROPS } from '../controls/text-props.js'
import { formatQueuePosition, getRepeatMode } from '../state/playback-store.js'
import { usePlaybackState } from '../use-playback.js'

function countUpcomingItems(state) {
  const { items, index } = state.queue
  return items.length - 1 - (getRepeatMode(state) === 'all' ? 0 : index)
}

export function QueueHeading() {
  return <Heading title="Queue" detail={usePlaybackState(formatQueuePosition)} />
}

export function UpNextHeading() {
  const count = usePlaybackState(countUpcomingItems)
  return (
    <Heading title="Up next" detail={count > 0 ? formatCount(count, 'track') : 'No more tracks'} />
  )
}

function Heading({ title, detail }) {
  return (
    <View className="flex-1 flex-row items-baseline gap-2">
      <Text variant="label" weight="semibold" {...SINGLE_LINE_PROPS}>
        {title}
      </Text>
      <Text variant="caption" color="muted" {...SINGLE_LINE_PROPS}>
        {detail}
      </Text>
    </View>
  )
}
