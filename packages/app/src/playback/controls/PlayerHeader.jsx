// The header of both full players. `children` is the title.
import { MediaHeader } from '../../components/MediaHeader.jsx'
import { useItemMenu } from '../../hooks/use-item-menu.js'
import { usePlayback } from '../use-playback.js'

export function PlayerHeader({ item, children }) {
  const { setExpanded } = usePlayback()
  const showItemMenu = useItemMenu()
  const minimizePlayer = () => setExpanded(false)

  return (
    <MediaHeader
      closeIcon="chevron-down"
      closeLabel="Minimize player"
      onClose={minimizePlayer}
      onShowMenu={() => showItemMenu(item, { onNavigate: minimizePlayer })}
    >
      {children}
    </MediaHeader>
  )
}
