// Renders the icons and the splash image from mark.svg: node packages/app/assets/render.js
import path from 'node:path'
import sharp from 'sharp'
import { colors } from '../src/theme.js'

const resolveAsset = (fileName) => path.join(import.meta.dirname, fileName)

async function renderMark(fileName, { canvasSize, markSize, background = colors.transparent }) {
  const mark = await sharp(resolveAsset('mark.svg')).resize(markSize).toBuffer()
  const canvas = { width: canvasSize, height: canvasSize, channels: 4, background }
  const image = sharp({ create: canvas }).composite([{ input: mark }])
  // The App Store rejects an icon with an alpha channel.
  if (background !== colors.transparent) image.removeAlpha()
  await image.png({ compressionLevel: 9 }).toFile(resolveAsset(fileName))
}

await renderMark('icon.png', { canvasSize: 1024, markSize: 720, background: colors.page })
// Android masks both of these to a circle: 61% of the icon's width, and 67% of the splash's.
await renderMark('adaptive-icon.png', { canvasSize: 1024, markSize: 520 })
await renderMark('splash.png', { canvasSize: 1024, markSize: 580 })
await renderMark('mark.png', { canvasSize: 256, markSize: 256 })
