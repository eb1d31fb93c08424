// Says why playback stopped, with the action that can continue it.
import { isPermanentError } from '@pleat/core/drivers'
import { useEffect, useRef, useState } from 'react'
import { AccessibilityInfo, ScrollView, View } from 'react-native'
import { Button } from '../../components/Button.jsx'
import { Icon } from '../../components/Icon.jsx'
import { Text } from '../../components/Text.jsx'
import { useRoot } from '../../hooks/queries.js'
import { ReauthorizeSheet } from '../../roots/ReauthorizeSheet.jsx'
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
  const root = useRoot(usePlaybackState((state) => state.item?.rootId))
  const isUnauthorized = root?.status === 'needs-sign-in'
  const wasUnauthorizedRef = useRef(false)
  const [isAuthorizing, setIsAuthorizing] = useState(false)

  useEffect(() => AccessibilityInfo.announceForAccessibility(error.message), [error])

  // The Folder screen also prompts for credentials, so this follows the root and not the sheet.
  useEffect(() => {
    if (wasUnauthorizedRef.current && root?.status === 'ok') retryItem()
    wasUnauthorizedRef.current ||= isUnauthorized
  }, [isUnauthorized, retryItem, root?.status])

  function getAction() {
    if (isUnauthorized) {
      const label = root.kind === 'smb' ? 'Sign in' : 'Allow access'
      return { label, onPress: () => setIsAuthorizing(true) }
    }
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
      {isAuthorizing && <ReauthorizeSheet root={root} onClose={() => setIsAuthorizing(false)} />}
    </View>
  )
}
