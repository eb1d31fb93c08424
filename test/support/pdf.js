// Generates PDF files for tests.
import { createWriteStream } from 'node:fs'
import { buffer } from 'node:stream/consumers'
import { pipeline } from 'node:stream/promises'
import PDFDocument from 'pdfkit'
import sharp from 'sharp'
import { QUADRANT_COLORS } from './media.js'

const PAGE_WIDTH = 400
const PAGE_HEIGHT = 600

function generateDocument({ pageCount, drawPage, ...options }) {
  const size = [PAGE_WIDTH, PAGE_HEIGHT]
  const document = new PDFDocument({ autoFirstPage: false, size, margin: 0, ...options })
  for (let page = 1; page <= pageCount; page++) drawPage(document.addPage(), page)
  document.end()
  return document
}

function drawQuadrants(document, page) {
  const [width, height] = [PAGE_WIDTH / 2, PAGE_HEIGHT / 2]
  QUADRANT_COLORS.forEach((color, index) => {
    document.rect((index % 2) * width, Math.floor(index / 2) * height, width, height).fill(color)
  })
  document.fillColor('black').fontSize(24).text(`Page ${page}`, 20, 20)
}

/**
 * By default, each page shows QUADRANT_COLORS and its number.
 *
 * @param {object} [options]
 * @param {number} [options.pageCount]
 * @param {string} [options.password]
 * @param {(document: PDFDocument, page: number) => void} [options.drawPage]
 * @returns {Promise<Buffer>}
 */
export const createPdf = ({ pageCount = 6, password, drawPage = drawQuadrants } = {}) =>
  buffer(generateDocument({ pageCount, drawPage, userPassword: password }))

/**
 * Writes a PDF with one 500 KB JPEG per page. Its page tree is flat and its page objects are
 * distributed over the file, which is the most expensive layout to open by ranges.
 */
export async function writeScannedPdf(outputPath, { pageCount }) {
  const noise = { type: 'gaussian', mean: 128, sigma: 50 }
  const jpeg = await sharp({ create: { width: 800, height: 1200, channels: 3, noise } })
    .jpeg({ quality: 81 })
    .toBuffer()
  const drawPage = (document) => document.image(jpeg, 0, 0, { width: PAGE_WIDTH })
  await pipeline(generateDocument({ pageCount, drawPage }), createWriteStream(outputPath))
}
