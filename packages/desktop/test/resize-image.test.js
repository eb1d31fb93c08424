// The image half of the Pictures driver.
import assert from 'node:assert/strict'
import { readFile } from 'node:fs/promises'
import { after, describe, test } from 'node:test'
import { encode as encodeBmp } from 'bmp-ts'
import sharp from 'sharp'
import {
  createImage,
  listSamples,
  QUADRANT_COLORS,
  readQuadrantColors,
  SAMPLES_SKIP_REASON,
} from '../../../test/support/media.js'
import { createPictures } from '../host/drivers/pictures.js'

// Images must not depend on FFmpeg.
const pictures = createPictures({ programPaths: { ffmpeg: null, ffprobe: null } })
after(() => pictures.close())

const resizeImage = (bytes, maxDimension = 150) => pictures.resizeImage(bytes, { maxDimension })

async function createBmp() {
  const { data, info } = await sharp(await createImage({ format: 'png' }))
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true })
  // bmp-ts expects ABGR pixels.
  return encodeBmp({ data: data.swap32(), width: info.width, height: info.height, bitPP: 24 }).data
}

describe('resizeImage', () => {
  test('returns a JPEG whose longer side is maxDimension', async () => {
    const { bytes } = await resizeImage(await createImage({ format: 'png' }))
    const { format, width, height } = await sharp(bytes).metadata()
    assert.deepEqual({ format, width, height }, { format: 'jpeg', width: 150, height: 100 })
  })

  test('does not enlarge a small image', async () => {
    const { width, height } = await resizeImage(await createImage({ width: 40, height: 20 }))
    assert.deepEqual([width, height], [40, 20])
  })

  for (const orientation of [1, 2, 3, 4, 5, 6, 7, 8]) {
    test(`applies EXIF orientation ${orientation}`, async () => {
      const { bytes, width, height } = await resizeImage(await createImage({ orientation }))
      assert.deepEqual(await readQuadrantColors(bytes), QUADRANT_COLORS)
      assert.deepEqual([width, height], [150, 100])
    })
  }

  for (const format of ['png', 'gif', 'webp', 'avif', 'tiff']) {
    test(`decodes ${format}`, async () => {
      const { bytes } = await resizeImage(await createImage({ format }))
      assert.deepEqual(await readQuadrantColors(bytes), QUADRANT_COLORS)
    })
  }

  test('decodes bmp', async () => {
    const { bytes } = await resizeImage(await createBmp())
    assert.deepEqual(await readQuadrantColors(bytes), QUADRANT_COLORS)
  })

  test('flattens transparency onto white', async () => {
    const create = { width: 8, height: 8, channels: 4, background: '#00000000' }
    const { bytes } = await resizeImage(await sharp({ create }).png().toBuffer())
    assert.deepEqual(await readQuadrantColors(bytes), Array(4).fill('#ffffff'))
  })
})

describe('resizeImage rejects', () => {
  test('an empty file', () => assert.rejects(resizeImage(new Uint8Array()), { code: 'bad-file' }))

  test('a text file', () => assert.rejects(resizeImage(Buffer.from('BMW')), { code: 'bad-file' }))

  test('a truncated JPEG', async () => {
    const bytes = await createImage({ width: 1200, height: 800 })
    await assert.rejects(resizeImage(bytes.subarray(0, bytes.length / 2)), { code: 'bad-file' })
  })

  test('a truncated BMP', async () => {
    const bytes = await createBmp()
    await assert.rejects(resizeImage(bytes.subarray(0, bytes.length / 2)), { code: 'bad-file' })
  })

  test('an SVG document', async () => {
    const svg = '<svg xmlns="http://www.w3.org/2000/svg" width="8" height="8"/>'
    await assert.rejects(resizeImage(Buffer.from(svg)), { code: 'unsupported', message: /SVG/ })
  })

  // The pixel data is absent in both cases, so only the header can have caused 'too-large'.
  test('a JPEG above the pixel limit, from its header', async () => {
    const bytes = await createImage()
    const frameHeaderOffset = bytes.indexOf('ffc00011', 'hex')
    bytes.writeUInt16BE(20_000, frameHeaderOffset + 5)
    bytes.writeUInt16BE(20_000, frameHeaderOffset + 7)
    await assert.rejects(resizeImage(bytes), { code: 'too-large', message: /256 megapixels/ })
  })

  test('a top-down BMP above the pixel limit, from its header', async () => {
    const bytes = await createBmp()
    bytes.writeInt32LE(20_000, 18)
    bytes.writeInt32LE(-20_000, 22)
    await assert.rejects(resizeImage(bytes), { code: 'too-large' })
  })
})

describe('resizeImage keeps the upright aspect ratio of', { skip: SAMPLES_SKIP_REASON }, () => {
  for (const { name, absolutePath, expected } of listSamples('image')) {
    test(name, async () => {
      const { width, height } = await resizeImage(await readFile(absolutePath))
      const expectedHeight = (width * expected.height) / expected.width
      assert.ok(Math.abs(height - expectedHeight) <= 1, `actual size is ${width}x${height}`)
    })
  }
})
