// The top of the music list: cover, album, artist and length, with Play and Shuffle.
import { useMemo } from 'react'
import { View } from 'react-native'
import { Button } from '../../components/Button.jsx'
import { Text } from '../../components/Text.jsx'
import { Thumbnail } from '../../components/Thumbnail.jsx'
import { formatCount, formatRoundedDuration, joinDetails } from '../../format.js'
import { useOpenItem } from '../../hooks/use-open-item.js'
import { useWindowClass } from '../../hooks/use-window-class.js'
import { getViewItems, isTrack } from './view.js'

const getDistinctTagValues = (tracks, field) => [
  ...new Set(tracks.map((track) => track.tag?.[field]).filter(Boolean)),
]

function summarizeAlbum(view) {
  const tracks = getViewItems(view).filter(isTrack)
  const albums = getDistinctTagValues(tracks, 'album')
  const artists = getDistinctTagValues(tracks, 'artist')
  const directoryCount = new Set(tracks.map((track) => track.parentPath)).size
  const hasAllTags = tracks.every((track) => track.tag)
  const durationMs = tracks.reduce((sum, track) => sum + (track.durationMs ?? 0), 0)
  return {
    tracks,
    album: albums.length === 1 ? albums[0] : null,
    artist: artists.length > 1 ? 'Various artists' : artists[0],
    details: joinDetails(
      directoryCount > 1
        ? formatCount(directoryCount, 'folder')
        : formatCount(tracks.length, 'track'),
      hasAllTags && durationMs > 0 && formatRoundedDuration(durationMs),
    ),
  }
}

export function AlbumHeader({ view, title }) {
  const openItem = useOpenItem()
  const isShort = useWindowClass() === 'short'
  const { tracks, album, artist, details } = useMemo(() => summarizeAlbum(view), [view])
  if (tracks.length === 0) return null

  const source = { items: tracks, sourceLabel: album ?? title }
  const playInOrder = () => openItem(tracks[0], { ...source, shuffle: false })
  const playShuffled = () =>
    openItem(tracks[Math.floor(Math.random() * tracks.length)], { ...source, shuffle: true })

  return (
    <View className="flex-row items-end gap-4 px-3 pb-2 pt-1 md:gap-6">
      <Thumbnail
        item={tracks[0]}
        iconSize={36}
        className={`aspect-square w-[30%] rounded-xl min-[384px]:w-[34%] ${isShort ? 'max-w-28' : 'max-w-40'}`}
      />
      <View className="flex-1">
        <Text variant="heading" role="heading" aria-level={2} numberOfLines={2}>
          {source.sourceLabel}
        </Text>
        {artist && (
          <Text variant="label" weight="regular" color="soft" numberOfLines={1} className="mt-0.5">
            {artist}
          </Text>
        )}
        <Text variant="caption" color="muted" numberOfLines={1} className="mt-0.5">
          {details}
        </Text>
        <View className="mt-3 max-w-72 flex-row flex-wrap gap-2">
          <Button
            label="Play"
            icon="play"
            isIconFilled
            isCompact
            className="grow"
            onPress={playInOrder}
          />
          <Button
            label="Shuffle"
            icon="shuffle"
            variant="outline"
            isCompact
            className="grow"
            onPress={playShuffled}
          />
        </View>
      </View>
    </View>
  )
}
