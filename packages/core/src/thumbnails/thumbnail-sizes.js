// The thumbnail sizes, in pixels.

export const THUMBNAIL_MAX_DIMENSION = 480
// Larger, because the audio player shows it at the full screen width.
export const ALBUM_ART_MAX_DIMENSION = 800
