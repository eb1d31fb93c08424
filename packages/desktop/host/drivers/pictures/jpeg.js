// The output side of the Pictures driver, shared by images and video frames.

const JPEG_QUALITY = 82

/**
 * @param {import('sharp').Sharp} image
 * @param {number} maxDimension
 * @returns {Promise<import('@pleat/core/drivers').Jpeg>}
 */
export async function encodeJpeg(image, maxDimension) {
  const { data, info } = await image
    .autoOrient()
    .resize(maxDimension, maxDimension, { fit: 'inside', withoutEnlargement: true })
    // Most transparent images are dark artwork, which a black background would hide.
    .flatten({ background: 'white' })
    .jpeg({ quality: JPEG_QUALITY })
    .toBuffer({ resolveWithObject: true })
  return { bytes: data, width: info.width, height: info.height }
}

/**
 * @param {import('sharp').Sharp} image An image without an alpha channel.
 * @returns {Promise<number>} 0 to 255.
 */
export async function measureMeanLuma(image) {
  const samples = await image.greyscale().raw().toBuffer()
  return samples.reduce((sum, sample) => sum + sample, 0) / samples.length
}
