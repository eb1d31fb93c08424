// Input limits. Input above one is rejected early, with a message that names the limit.
import { PleatError } from './drivers.js'

export const MAX_DIRECTORY_ENTRIES = 250_000
export const MAX_PATH_DEPTH = 128
export const MAX_PIXELS = 256_000_000
export const MAX_IMAGE_BYTES = 256_000_000
export const MAX_TAG_BYTES = 32_000_000
export const MAX_SUBTITLE_BYTES = 8_000_000
export const MAX_HEADER_BYTES = 16 * 1024
export const MAX_BODY_BYTES = 1024 * 1024
export const MAX_RANGES_PER_REQUEST = 64
export const LISTING_TIMEOUT_MS = 15_000

const LIMIT_MESSAGES = {
  entries: 'This folder holds more than 250,000 entries, which is the most that Pleat lists.',
  depth: 'This folder lies more than 128 levels deep, which is the deepest that Pleat goes.',
  pixels: 'This picture has more than 256 megapixels, which is the most that Pleat opens.',
  imageBytes: 'This picture is larger than 256 MB, which is the most that Pleat opens.',
  tags: 'This file has more than 32 MB of tags, which is the most that Pleat reads.',
  subtitles: 'This subtitle file is larger than 8 MB, which is the most that Pleat reads.',
}

/** @param {keyof LIMIT_MESSAGES} limit */
export const createLimitError = (limit) => new PleatError('too-large', LIMIT_MESSAGES[limit])
