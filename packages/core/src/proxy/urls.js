// Builds proxy URLs. They contain the per-launch token and an item id, never a path or credentials.
import { getFileType } from '../items/file-types.js'

export function createUrls({ mediaBaseUrl, thumbnailBaseUrl }) {
  // AVPlayer selects its demuxer by the URL's extension.
  const getFileUrl = (routeName, item) =>
    `${mediaBaseUrl}/${routeName}/${item.id}.${getFileType(item.name).extension}`

  return {
    getFileUrl,
    /** @returns {import('../records.js').MediaUrls} */
    getMediaUrls: (item) => ({
      url: getFileUrl('media', item),
      imageUrl: `${mediaBaseUrl}/image/${item.id}?v=${item.modifiedAt}`,
      previewUrl: `${mediaBaseUrl}/preview/${item.id}`,
    }),
    // `v` changes the URL with the file, which invalidates the image view's memory cache.
    getThumbnailUrl: (itemId, modifiedAt) =>
      `${thumbnailBaseUrl}/thumbnail/${itemId}?v=${modifiedAt}`,
    // Not on the thumbnail port: every connection to that may be waiting for this upload.
    getPdfUploadUrl: (itemId) => `${mediaBaseUrl}/pdf-thumbnail/${itemId}`,
    isMediaUrl(url) {
      const [, prefix] = /^(.*)\/media\/[\da-f]+\.\w+$/.exec(url) ?? []
      return prefix === mediaBaseUrl
    },
  }
}
