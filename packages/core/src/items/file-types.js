// Maps file extensions to item kinds and MIME types. SVG and HTML are absent on purpose: they can
// contain scripts.

const EXTENSIONS_BY_MIME_TYPE = {
  'image/jpeg': ['jpg', 'jpeg', 'jpe', 'jfif'],
  'image/png': ['png', 'apng'],
  'image/gif': ['gif'],
  'image/webp': ['webp'],
  'image/avif': ['avif'],
  'image/heic': ['heic', 'heif', 'hif'],
  'image/bmp': ['bmp', 'dib'],
  'image/tiff': ['tif', 'tiff'],

  'video/mp4': ['mp4', 'm4v', 'f4v'],
  'video/quicktime': ['mov', 'qt'],
  'video/x-matroska': ['mkv'],
  'video/webm': ['webm'],
  'video/x-msvideo': ['avi', 'divx'],
  'video/x-ms-wmv': ['wmv', 'asf'],
  'video/x-flv': ['flv'],
  'video/mpeg': ['mpg', 'mpeg', 'mpe', 'm2v', 'vob'],
  'video/mp2t': ['ts', 'm2ts', 'mts', 'm2t'],
  'video/3gpp': ['3gp', '3gpp', '3g2'],
  'video/ogg': ['ogv', 'ogm'],

  'audio/mpeg': ['mp3', 'mp2', 'mpga'],
  'audio/mp4': ['m4a', 'm4b', 'alac'],
  'audio/aac': ['aac'],
  'audio/flac': ['flac'],
  'audio/ogg': ['ogg', 'oga', 'opus', 'spx'],
  'audio/wav': ['wav', 'wave'],
  'audio/aiff': ['aif', 'aiff', 'aifc'],
  'audio/x-caf': ['caf'],
  'audio/x-ms-wma': ['wma'],
  'audio/x-matroska': ['mka'],
  'audio/webm': ['weba'],
  'audio/x-ape': ['ape'],
  'audio/x-wavpack': ['wv'],
  'audio/x-musepack': ['mpc'],
  'audio/x-dsf': ['dsf'],
  'audio/ac3': ['ac3'],
  'audio/amr': ['amr'],

  'application/pdf': ['pdf'],
}

const FILE_TYPES = new Map(
  Object.entries(EXTENSIONS_BY_MIME_TYPE).flatMap(([mimeType, extensions]) => {
    const kind = mimeType === 'application/pdf' ? 'pdf' : mimeType.split('/')[0]
    return extensions.map((extension) => [extension, { kind, mimeType, extension }])
  }),
)

const OTHER_FILE_TYPE = { kind: 'other', mimeType: 'application/octet-stream', extension: 'bin' }

/** @returns {{ kind: string, mimeType: string, extension: string }} */
export function getFileType(fileName) {
  const dotIndex = fileName.lastIndexOf('.')
  if (dotIndex === -1) return OTHER_FILE_TYPE
  return FILE_TYPES.get(fileName.slice(dotIndex + 1).toLowerCase()) ?? OTHER_FILE_TYPE
}
