// Selects a decoder from an image's header, and enforces the pixel limit before decoding.
import { PleatError } from '@pleat/core/drivers'
import { createLimitError, MAX_PIXELS } from '@pleat/core/limits'
import { Piscina } from 'piscina'
import sharp from 'sharp'
import { encodeJpeg } from './jpeg.js'

const SHARP_FORMATS = ['jpeg', 'png', 'gif', 'webp', 'tiff', 'avif']
const WORKER_TASK_BY_FORMAT = { heic: 'decodeHeic', bmp: 'decodeBmp' }
// A WebAssembly heap never shrinks, so idle workers exit to release it.
const WORKER_IDLE_TIMEOUT_MS = 10_000
const BMP_WIDTH_OFFSET = 18
const BMP_HEIGHT_OFFSET = 22

async function readImageHeader(bytes) {
  const buffer = Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length)
  if (buffer.toString('latin1', 0, 2) === 'BM') {
    // A negative height means that the rows are stored top-down.
    const height = Math.abs(buffer.readInt32LE(BMP_HEIGHT_OFFSET))
    return { format: 'bmp', width: buffer.readInt32LE(BMP_WIDTH_OFFSET), height }
  }
  const metadata = await sharp(bytes, { limitInputPixels: false, unlimited: true }).metadata()
  const { format, compression, width, height } = metadata
  if (format !== 'heif') return { format, width, height }
  return { format: compression === 'av1' ? 'avif' : 'heic', width, height }
}

/** @param {{ maxThreads: number }} options The size of the pool that decodes HEIC and BMP. */
export function createImageResizer({ maxThreads }) {
  const workerPool = new Piscina({
    filename: new URL('./decoder-worker.js', import.meta.url).href,
    minThreads: 0,
    maxThreads,
    idleTimeout: WORKER_IDLE_TIMEOUT_MS,
  })

  async function decodeImage(bytes) {
    const { format, width, height } = await readImageHeader(bytes)
    if (width * height > MAX_PIXELS) throw createLimitError('pixels')

    if (SHARP_FORMATS.includes(format)) {
      // Cameras write files with harmless warnings, which sharp rejects by default.
      return sharp(bytes, { failOn: 'truncated', limitInputPixels: MAX_PIXELS })
    }
    if (format in WORKER_TASK_BY_FORMAT) {
      const { data, ...size } = await workerPool.run(bytes, { name: WORKER_TASK_BY_FORMAT[format] })
      return sharp(data, { raw: { ...size, channels: 4 } })
    }
    throw new PleatError('unsupported', `Pleat cannot open ${format.toUpperCase()} pictures.`)
  }

  return {
    async resizeImage(bytes, { maxDimension }) {
      try {
        return await encodeJpeg(await decodeImage(bytes), maxDimension)
      } catch (cause) {
        if (cause instanceof PleatError) throw cause
        throw new PleatError('bad-file', 'This file is damaged or is not a picture.', { cause })
      }
    },
    close: () => workerPool.destroy(),
  }
}
