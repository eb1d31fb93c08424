// Converts a row of the `audio_tags` table to an AudioTag.
import { getThumbnailFileName } from '../thumbnails/thumbnail-cache.js'

/**
 * @param {import('../drivers.js').Files} files
 * @returns {import('../records.js').AudioTag}
 */
export function createTag(row, files) {
  const { itemId, title, artist, album, trackNo, discNo, durationMs, hasArt } = row
  const artPath = hasArt ? files.resolvePath(getThumbnailFileName(itemId)) : null
  return { itemId, title, artist, album, trackNo, discNo, durationMs, artPath }
}
