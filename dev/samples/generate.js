// Regenerates local/ and share/ from the illustrations in art/: node dev/samples/generate.js
import { cp, rm } from 'node:fs/promises'
import path from 'node:path'
import { writeAlbum } from './album.js'
import { COAST_PATH, HIGH_LAKES } from './book-text.js'
import { writeBook } from './book.js'
import { ALBUMS, PHOTO_DIRECTORIES, VIDEOS } from './catalog.js'
import { SAMPLE_LOCAL_DIRECTORY, SAMPLE_SHARE_DIRECTORY, getArtPath } from './paths.js'
import { writeVideo } from './video.js'

const resolveOutputPath = (...segments) => path.join(import.meta.dirname, ...segments)

for (const directory of [SAMPLE_LOCAL_DIRECTORY, SAMPLE_SHARE_DIRECTORY]) {
  await rm(directory, { recursive: true, force: true })
}
for (const [directory, artNames] of Object.entries(PHOTO_DIRECTORIES)) {
  for (const name of artNames) {
    await cp(getArtPath(name), resolveOutputPath(directory, `${name}.jpg`))
  }
}
for (const album of ALBUMS) await writeAlbum(resolveOutputPath(album.path), album)
for (const video of VIDEOS) await writeVideo(resolveOutputPath(video.path), video)
for (const book of [COAST_PATH, HIGH_LAKES]) await writeBook(resolveOutputPath(book.path), book)
