// The thumbnail sizes, and which failures are cached.

export const THUMBNAIL_MAX_DIMENSION = 480
// Larger, because the audio player shows it at the full screen width.
export const ALBUM_ART_MAX_DIMENSION = 800

/** Whether the file itself caused `error`, so that a retry would fail too. */
export const isDecodeError = (error) =>
  ['bad-file', 'unsupported', 'too-large'].includes(error.code)
