// Writes a sample album: tagged tracks with cover art, in one directory per disc if it has several.
import { cp } from 'node:fs/promises'
import path from 'node:path'
import { getArtPath } from './paths.js'
import { runFfmpeg } from './run-ffmpeg.js'
import { PCM_INPUT_ARGS, synthesizeMelody } from './synthesizer.js'

/**
 * @typedef {object} Album
 * @property {string} path
 * @property {string} artist
 * @property {string} title
 * @property {number} year
 * @property {string} cover
 * @property {keyof ENCODER_ARGS} format
 * @property {string[][]} discs The track titles of each disc.
 */

const ENCODER_ARGS = {
  mp3: ['-c:a', 'libmp3lame', '-q:a', '3', '-id3v2_version', '3'],
  m4a: ['-c:a', 'aac', '-b:a', '40k', '-movflags', '+faststart'],
  opus: ['-c:a', 'libopus', '-b:a', '20k'],
}
const TRACK_DURATIONS_SECONDS = [32, 41, 27, 36]

/**
 * @param {string} outputDirectory
 * @param {Album} album
 */
export async function writeAlbum(outputDirectory, album) {
  const coverPath = getArtPath(album.cover)
  // FFmpeg cannot embed a picture in Ogg, so that album has a cover file instead.
  const hasEmbeddedCover = album.format !== 'opus'
  const coverArgs = ['-i', coverPath, '-map', '0', '-map', '1', '-c:v', 'copy']

  for (const [discIndex, titles] of album.discs.entries()) {
    const discDirectory = album.discs.length > 1 ? `CD${discIndex + 1}` : ''
    for (const [trackIndex, title] of titles.entries()) {
      const tags = {
        title,
        artist: album.artist,
        album: album.title,
        date: album.year,
        track: `${trackIndex + 1}/${titles.length}`,
        disc: `${discIndex + 1}/${album.discs.length}`,
      }
      const durationSeconds = TRACK_DURATIONS_SECONDS[trackIndex] - 3 * discIndex
      const fileName = `0${trackIndex + 1} ${title}.${album.format}`
      await runFfmpeg({
        inputFiles: { 'audio.pcm': synthesizeMelody(title, durationSeconds) },
        args: [
          [PCM_INPUT_ARGS, '-i', 'audio.pcm'],
          hasEmbeddedCover ? [coverArgs, '-disposition:v', 'attached_pic'] : [],
          ENCODER_ARGS[album.format],
          Object.entries(tags).map(([key, value]) => ['-metadata', `${key}=${value}`]),
        ],
        outputPath: path.join(outputDirectory, discDirectory, fileName),
      })
    }
  }
  if (!hasEmbeddedCover) await cp(coverPath, path.join(outputDirectory, 'cover.jpg'))
}
