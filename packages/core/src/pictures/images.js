// Reads images within the size limits, and resizes them with the pictures driver.
import { imageDimensionsFromData } from 'image-dimensions'
import { createLimitError, MAX_IMAGE_BYTES, MAX_PIXELS } from '../limits.js'
import { readBytes } from '../stream/read-ahead.js'

const CONVERTED_IMAGE_MAX_DIMENSION = 4096
const VALIDATION_MAX_DIMENSION = 64
const END_MARKERS = { jpeg: [0xff, 0xd9], png: [0xae, 0x42, 0x60, 0x82], gif: [0x00, 0x3b] }

export function createImages({ drivers: { pictures }, enqueueDecode }) {
  /**
   * @param {import('../stream/sources.js').Source} source
   * @param {import('../roots/connection.js').RequestOptions} options
   */
  async function readImage(source, options) {
    const { size } = source.item
    if (size > MAX_IMAGE_BYTES) throw createLimitError('imageBytes')
    return readBytes(source, { ...options, start: 0, end: size }, validateImageHeader)
  }

  const resizeImage = (bytes, maxDimension, options) =>
    enqueueDecode(() => pictures.resizeImage(bytes, { maxDimension }), options)

  /** Resolves to the original bytes if this device can display their format, or else to a JPEG. */
  async function readDisplayableImage(source, options) {
    const bytes = await readImage(source, options)
    // Validated again, because large metadata can push the dimensions beyond the first chunk.
    const format = validateImageHeader(bytes)
    if (pictures.displayableFormats.includes(format)) {
      // An image view shows part of a truncated file without an error. A valid file with trailing
      // data lacks the end marker too, so the decoder decides.
      if (!hasEndMarker(bytes, format)) await resizeImage(bytes, VALIDATION_MAX_DIMENSION, options)
      return { bytes, format }
    }

    const jpeg = await resizeImage(bytes, CONVERTED_IMAGE_MAX_DIMENSION, options)
    return { bytes: jpeg.bytes, format: 'jpeg' }
  }

  return { readImage, resizeImage, readDisplayableImage }
}

function hasEndMarker(bytes, format) {
  const marker = END_MARKERS[format] ?? []
  return marker.every((byte, index) => bytes[bytes.length - marker.length + index] === byte)
}

/** Throws above MAX_PIXELS. Returns the format, or undefined if it is not recognized. */
function validateImageHeader(bytes) {
  const { width = 0, height = 0, type } = imageDimensionsFromData(bytes) ?? {}
  if (width * height > MAX_PIXELS) throw createLimitError('pixels')
  return type
}
