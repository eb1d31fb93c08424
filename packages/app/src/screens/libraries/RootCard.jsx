// A root on the Libraries screen: its name, address, reachability and indexing progress.
import { View } from 'react-native'
import { IconButton } from '../../components/IconButton.jsx'
import { IconTile } from '../../components/IconTile.jsx'
import { Text } from '../../components/Text.jsx'
import { Touchable } from '../../components/Touchable.jsx'
import { formatCount, formatRootAddress, joinDetails, joinLabelParts } from '../../format.js'
import { useDevice } from '../../hooks/platform.js'
import { pushFolderScreen } from '../../navigation/actions.js'
import { getRootIcon, getRootStatus } from '../../roots/root-status.js'
import { RootStatusLabel } from '../../roots/RootStatusLabel.jsx'

export function RootCard({ root, onShowMenu }) {
  const address = formatRootAddress(root, useDevice())
  const note = root.indexProgress
    ? `Indexing · ${formatCount(root.indexProgress.fileCount, 'file')} so far`
    : root.isGuest && 'Connected as a guest'

  return (
    <View className="justify-center rounded-2xl bg-card web:hover:bg-input">
      <Touchable
        label={joinLabelParts(root.displayName, getRootStatus(root).label, note)}
        onPress={() => pushFolderScreen({ rootId: root.id, path: '/' })}
        onLongPress={onShowMenu}
        className="min-h-20 flex-row items-center gap-3 rounded-2xl py-2 pl-4 pr-11"
      >
        <IconTile icon={getRootIcon(root)} size={48} />
        <View className="flex-1 gap-0.5">
          <View className="flex-row flex-wrap items-center justify-between gap-x-2">
            <Text weight="semibold" numberOfLines={1} className="max-w-full">
              {root.displayName}
            </Text>
            <RootStatusLabel root={root} />
          </View>
          <Text variant="caption" color="muted" numberOfLines={1} ellipsizeMode="middle">
            {joinDetails(root.kind === 'local' && 'On this device', address)}
          </Text>
          {note ? (
            <Text
              variant="caption"
              color={root.indexProgress ? 'violet' : 'soft'}
              numberOfLines={1}
            >
              {note}
            </Text>
          ) : null}
        </View>
      </Touchable>
      <IconButton
        icon="more-vertical"
        label={`Options for ${root.displayName}`}
        size={18}
        color="muted"
        onPress={onShowMenu}
        className="absolute right-0"
      />
    </View>
  )
}
