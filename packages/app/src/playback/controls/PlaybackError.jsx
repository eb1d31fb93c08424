// Says why playback stopped, and offers Retry or, for a file that cannot play, the next item.
import { useEffect } from 'react'
import { AccessibilityInfo, ScrollView, View } from 'react-native'
import { Button } from '../../components/Button.jsx'
import { Icon } from '../../components/Icon.jsx'
import { Text } from '../../components/Text.jsx'
import { isPermanentError } from '../../errors.js'
import { hasNextItem } from '../state/playback-store.js'
import { usePlayback, usePlaybackState } from '../use-playback.js'

const TITLES_BY_CODE = {
  unreachable: 'Share unreachable',
  auth: 'Needs sign-in',
  'not-found': 'File not found',
  unsupported: 'Format not supported',
  'bad-file': 'Can’t play this file',
}

export const getErrorTitle = (error) => TITLES_BY_CODE[error.code] ?? 'Playback stopped'

export function PlaybackError({ error }) {
  const { retryItem, skipToNext, closePlayer } = usePlayback()
  const hasNext = usePlaybackState(hasNextItem)

  useEffect(() => AccessibilityInfo.announceForAccessibility(error.message), [error])

  function getAction() {
    if (!isPermanentError(error.code)) return { label: 'Retry', onPress: retryItem }
    if (hasNext) return { label: 'Play next', onPress: skipToNext }
    return { label: 'Close player', variant: 'outline', onPress: closePlayer }
  }

  return (
    <View
      role="alert"
      className="max-h-full w-full max-w-sm gap-3 rounded-2xl border border-line bg-card p-4"
    >
      <ScrollView className="grow-0" contentContainerClassName="flex-row gap-3">
        <Icon
          name={error.code === 'unreachable' ? 'wifi-off' : 'alert-circle'}
          size={22}
          color="caution"
        />
        <View className="flex-1">
          <Text weight="semibold">{getErrorTitle(error)}</Text>
          <Text variant="label" weight="regular" color="soft">
            {error.message}
          </Text>
        </View>
      </ScrollView>
      <Button isCompact {...getAction()} />
    </View>
  )
}
