// Describes an item to an engine, including what the lock screen shows.
import { getTrackTitle } from '../../format.js'

/** @returns {import('../../platform-interfaces.js').MediaSource} */
export const createMediaSource = (item, url) => ({
  id: item.id,
  url,
  fileName: item.name,
  title: getTrackTitle(item),
  artist: item.tag?.artist ?? null,
  album: item.tag?.album ?? null,
  artworkUrl: item.thumbnailUrl,
})
