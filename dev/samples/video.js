// Writes a sample video: slow pans across illustrations, joined by cross-fades.
import { writeFile } from 'node:fs/promises'
import path from 'node:path'
import { getArtPath } from './paths.js'
import { runFfmpeg } from './run-ffmpeg.js'
import { PCM_INPUT_ARGS, synthesizeMelody, synthesizeWaves } from './synthesizer.js'

/**
 * @typedef {object} Video
 * @property {string} path Its extension selects the container and codecs.
 * @property {string[]} scenes
 * @property {{ title: string, sound: keyof SYNTHESIZERS }[]} audioTracks
 * @property {string[]} [captions] One per scene. Embedded in MKV, and otherwise a sidecar file.
 */

const SCENE_SECONDS = 5
const FADE_SECONDS = 1
const SYNTHESIZERS = { melody: synthesizeMelody, waves: synthesizeWaves }

// A pan of exactly one pixel per frame is smooth and compresses well.
const PAN_FILTER = 'scale=1104:-2:out_range=tv,format=yuv444p,crop=960:540:n:(ih-oh)*0.6'

const H264_ARGS = ['-c:v', 'libx264', '-preset', 'slow', '-crf', '28', '-g', '120']
const AAC_ARGS = ['-c:a', 'aac', '-b:a', '32k']
const ENCODER_ARGS = {
  '.mp4': [H264_ARGS, AAC_ARGS, '-movflags', '+faststart'],
  '.mkv': [H264_ARGS, AAC_ARGS],
  '.avi': [
    ['-c:v', 'mpeg4', '-vtag', 'XVID', '-q:v', '8', '-g', '120'],
    ['-c:a', 'libmp3lame', '-b:a', '32k'],
  ],
}

function formatFilterGraph(sceneCount) {
  const filters = [`[0]${PAN_FILTER}[joined0]`]
  for (let index = 1; index < sceneCount; index++) {
    const fade = `xfade=duration=${FADE_SECONDS}:offset=${index * SCENE_SECONDS}`
    filters.push(`[${index}]${PAN_FILTER}[scene${index}]`)
    filters.push(`[joined${index - 1}][scene${index}]${fade}[joined${index}]`)
  }
  filters.push(`[joined${sceneCount - 1}]format=yuv420p[video]`)
  return filters.join(';')
}

const formatTimestamp = (seconds) =>
  new Date(seconds * 1000).toISOString().slice(11, 23).replace('.', ',')

function formatSubRip(captions) {
  const cues = captions.map((text, index) => {
    const start = formatTimestamp(index * SCENE_SECONDS + FADE_SECONDS)
    const end = formatTimestamp((index + 1) * SCENE_SECONDS)
    return `${index + 1}\n${start} --> ${end}\n${text}\n`
  })
  return cues.join('\n')
}

/**
 * @param {string} outputPath
 * @param {Video} video
 */
export async function writeVideo(outputPath, { scenes, audioTracks, captions }) {
  const { dir, name, ext } = path.parse(outputPath)
  const durationSeconds = scenes.length * SCENE_SECONDS + FADE_SECONDS
  const stillArgs = ['-loop', '1', '-framerate', '24', '-t', String(SCENE_SECONDS + FADE_SECONDS)]
  const inputFiles = {}
  const inputs = scenes.map((scene) => [stillArgs, '-i', getArtPath(scene)])
  const streams = [['-filter_complex', formatFilterGraph(scenes.length), '-map', '[video]']]

  for (const [index, { title, sound }] of audioTracks.entries()) {
    inputFiles[`${index}.pcm`] = SYNTHESIZERS[sound](name, durationSeconds)
    streams.push(['-map', String(inputs.length), `-metadata:s:a:${index}`, `title=${title}`])
    inputs.push([PCM_INPUT_ARGS, '-i', `${index}.pcm`])
  }
  if (captions && ext === '.mkv') {
    inputFiles['captions.srt'] = formatSubRip(captions)
    streams.push(['-map', String(inputs.length), '-c:s', 'srt', '-metadata:s:s', 'language=eng'])
    inputs.push(['-i', 'captions.srt'])
  }

  await runFfmpeg({ inputFiles, args: [inputs, streams, ENCODER_ARGS[ext]], outputPath })
  if (captions && ext !== '.mkv') {
    await writeFile(path.join(dir, `${name}.en.srt`), formatSubRip(captions))
  }
}
