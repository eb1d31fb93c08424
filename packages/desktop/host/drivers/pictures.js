// The Pictures driver: sharp for images, FFmpeg for video frames.
import { availableParallelism } from 'node:os'
import sharp from 'sharp'
import { extractFrame } from '../ffmpeg/frame.js'
import { createFfmpegRunner } from '../ffmpeg/runner.js'
import { createImageResizer } from './pictures/image-resizer.js'
import { encodeJpeg, measureMeanLuma } from './pictures/jpeg.js'

const MAX_CONCURRENCY = 4

/**
 * @param {{ programPaths?: import('../ffmpeg/runner.js').ProgramPaths }} [options]
 * @returns {import('@pleat/core/drivers').Pictures & { close: () => Promise<void> }}
 */
export function createPictures({ programPaths } = {}) {
  const concurrency = Math.min(availableParallelism(), MAX_CONCURRENCY)
  const imageResizer = createImageResizer({ maxThreads: concurrency })
  const runner = createFfmpegRunner(programPaths)

  return {
    displayableFormats: ['jpeg', 'png', 'gif', 'webp', 'avif'],
    concurrency,

    resizeImage: imageResizer.resizeImage,

    async extractFrame(url, options) {
      const { png, durationMs } = await extractFrame(runner, url, options)
      const jpeg = await encodeJpeg(sharp(png), options.maxDimension)
      return { ...jpeg, meanLuma: await measureMeanLuma(sharp(png)), durationMs }
    },

    async close() {
      await Promise.all([imageResizer.close(), runner.close()])
    },
  }
}
