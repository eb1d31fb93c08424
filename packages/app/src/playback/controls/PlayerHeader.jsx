// The header of both full players: minimize, a title, and the item menu.
import { View } from 'react-native'
import { IconButton } from '../../components/IconButton.jsx'
import { useItemMenu } from '../../hooks/use-item-menu.js'
import { usePlayback } from '../use-playback.js'

export function PlayerHeader({ item, children }) {
  const { setExpanded } = usePlayback()
  const showItemMenu = useItemMenu()
  const minimizePlayer = () => setExpanded(false)

  return (
    <View className="min-h-16 flex-row items-center gap-3 px-4 py-1 md:px-6">
      <IconButton
        icon="chevron-down"
        label="Minimize player"
        className="bg-white/15"
        onPress={minimizePlayer}
      />
      <View className="flex-1">{children}</View>
      <IconButton
        icon="more-horizontal"
        label="More actions"
        className="bg-white/15"
        onPress={() => showItemMenu(item, { onNavigate: minimizePlayer })}
      />
    </View>
  )
}
