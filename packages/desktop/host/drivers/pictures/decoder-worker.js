// Decodes the formats that sharp lacks to RGBA. Both decoders block, so they run in worker threads.
import { MAX_PIXELS } from '@pleat/core/limits'
import { decode } from 'bmp-ts'
import libheif from 'libheif-js/wasm-bundle.js'

// One decoder per thread: libheif-js frees a file's context only on the next `decode` call.
const heifDecoder = new libheif.HeifDecoder()

/** libheif applies the container's rotation and mirroring, so the result is upright. */
export async function decodeHeic(bytes) {
  const images = heifDecoder.decode(bytes)
  try {
    const image = images.find((candidate) => candidate.is_primary())
    if (!image) throw new Error('The HEIF container has no primary image')

    const width = image.get_width()
    const height = image.get_height()
    const target = { data: new Uint8Array(width * height * 4), width, height }
    const decoded = await new Promise((resolve) => image.display(target, resolve))
    if (!decoded) throw new Error('libheif failed to decode the primary image')
    return decoded
  } finally {
    for (const image of images) image.free()
  }
}

export function decodeBmp(bytes) {
  const { data, width, height, maskAlpha } = decode(Buffer.from(bytes), {
    toRGBA: true,
    maxResolutionInMP: MAX_PIXELS / 1e6,
  })
  // bmp-ts sets alpha to 0 for a file without an alpha channel.
  if (!maskAlpha) for (let index = 3; index < data.length; index += 4) data[index] = 255
  return { data, width, height }
}
