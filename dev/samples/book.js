// Writes a sample book: a cover, then a full-page picture facing a page of text for each chapter.
import { mkdir, writeFile } from 'node:fs/promises'
import { createRequire } from 'node:module'
import path from 'node:path'
import PDFDocument from 'pdfkit'
import sharp from 'sharp'
import { getArtPath } from './paths.js'

/**
 * @typedef {object} Book
 * @property {string} path
 * @property {string} title
 * @property {string} subtitle
 * @property {string} cover
 * @property {Chapter[]} chapters
 *
 * @typedef {object} Chapter
 * @property {string} title
 * @property {string} details
 * @property {Record<string, string>} pictures Three captions by art name; the first fills a page.
 * @property {string[]} paragraphs Two, one per column.
 */

const PAGE = { x: 0, y: 0, width: 450, height: 600 }
const MARGIN = 40
const CONTENT_WIDTH = PAGE.width - 2 * MARGIN
const COLUMN_GAP = 14
const COLUMN_WIDTH = (CONTENT_WIDTH - COLUMN_GAP) / 2
const FOOTER_Y = 566
const PIXELS_PER_POINT = 2.5
const COLORS = {
  paper: '#f8f3e8',
  ink: '#212b36',
  accent: '#c8452d',
  teal: '#14607a',
  muted: '#6f6a60',
}

const { resolve } = createRequire(import.meta.url)
const REGULAR_FONT = resolve('@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf')
const BOLD_FONT = resolve('@expo-google-fonts/inter/700Bold/Inter_700Bold.ttf')

const getColumnX = (index) => MARGIN + index * (COLUMN_WIDTH + COLUMN_GAP)

function drawText(pdf, text, { x = MARGIN, y, size, color, font = REGULAR_FONT, ...options }) {
  pdf.font(font).fontSize(size).fillColor(color)
  pdf.text(text, x, y, { width: CONTENT_WIDTH, ...options })
}

async function drawPicture(pdf, artName, { x, y, width, height }) {
  const jpeg = await sharp(getArtPath(artName))
    .resize(width * PIXELS_PER_POINT, height * PIXELS_PER_POINT, { position: 'attention' })
    .jpeg({ quality: 80, mozjpeg: true })
    .toBuffer()
  pdf.image(jpeg, x, y, { width, height })
}

async function addFrontCover(pdf, { title, subtitle, cover }) {
  pdf.addPage().rect(0, 0, PAGE.width, PAGE.height).fill(COLORS.paper)
  drawText(pdf, title, { y: 62, size: 46, color: COLORS.teal, font: BOLD_FONT })
  drawText(pdf, subtitle, { y: 122, size: 15, color: COLORS.accent })
  await drawPicture(pdf, cover, { ...PAGE, y: 180, height: PAGE.height - 180 })
}

async function addPicturePage(pdf, chapter, pageNumber) {
  const [[artName, caption]] = Object.entries(chapter.pictures)
  await drawPicture(pdf.addPage(), artName, PAGE)
  drawText(pdf, `${pageNumber}     ${caption}`, { y: FOOTER_Y, size: 9, color: 'white' })
}

async function addTextPage(pdf, chapter, { chapterNumber, footer }) {
  pdf.addPage().rect(0, 0, PAGE.width, PAGE.height).fill(COLORS.paper)
  const label = `WALK ${chapterNumber}`
  drawText(pdf, label, { y: 44, size: 9, color: COLORS.accent, characterSpacing: 1.5 })
  drawText(pdf, chapter.title, { y: 62, size: 30, color: COLORS.ink, font: BOLD_FONT, width: 205 })
  drawText(pdf, chapter.details, { y: 146, size: 10, color: COLORS.teal })
  pdf.rect(MARGIN, 172, CONTENT_WIDTH, 0.4).fill(COLORS.muted)

  for (const [index, paragraph] of chapter.paragraphs.entries()) {
    const column = { x: getColumnX(index), width: COLUMN_WIDTH }
    drawText(pdf, paragraph, { ...column, y: 188, size: 11, color: COLORS.ink, lineGap: 4 })
  }
  for (const [index, [artName, caption]] of Object.entries(chapter.pictures).slice(1).entries()) {
    const column = { x: getColumnX(index), width: COLUMN_WIDTH }
    await drawPicture(pdf, artName, { ...column, y: 376, height: 146 })
    drawText(pdf, caption, { ...column, y: 528, size: 8, color: COLORS.muted })
  }
  drawText(pdf, footer, { y: FOOTER_Y, size: 9, color: COLORS.muted, align: 'right' })
}

function addBackCover(pdf, { title, subtitle }) {
  pdf.addPage().rect(0, 0, PAGE.width, PAGE.height).fill(COLORS.teal)
  drawText(pdf, title, { y: 260, size: 24, color: COLORS.paper, font: BOLD_FONT, align: 'center' })
  drawText(pdf, subtitle, { y: 296, size: 12, color: COLORS.paper, align: 'center' })
}

/**
 * @param {string} outputPath
 * @param {Book} book
 */
export async function writeBook(outputPath, book) {
  const pdf = new PDFDocument({
    size: [PAGE.width, PAGE.height],
    margin: 0,
    autoFirstPage: false,
    // A fixed date keeps the output reproducible.
    info: { Title: book.title, CreationDate: new Date('2024-01-01') },
  })

  await addFrontCover(pdf, book)
  for (const [index, chapter] of book.chapters.entries()) {
    const chapterNumber = index + 1
    const leftPageNumber = 2 * chapterNumber
    await addPicturePage(pdf, chapter, leftPageNumber)
    const footer = `${book.title}     ${leftPageNumber + 1}`
    await addTextPage(pdf, chapter, { chapterNumber, footer })
  }
  addBackCover(pdf, book)
  pdf.end()

  await mkdir(path.dirname(outputPath), { recursive: true })
  await writeFile(outputPath, pdf)
}
