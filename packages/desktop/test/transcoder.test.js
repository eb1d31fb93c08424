// The transcoder over HTTP, through the window's client and a real FFmpeg.
import assert from 'node:assert/strict'
import { execFileSync } from 'node:child_process'
import { truncate, writeFile } from 'node:fs/promises'
import path from 'node:path'
import { Readable } from 'node:stream'
import { before, describe, test } from 'node:test'
import { recordFfmpegProcesses } from '../../../test/support/child-processes.js'
import { startFileServer } from '../../../test/support/file-server.js'
import {
  createImage,
  formatHlsPlaylist,
  formatSrt,
  runFfmpeg,
  writeAudio,
  writeLargeVideo,
  writeVideo,
} from '../../../test/support/media.js'
import { requirePrograms } from '../../../test/support/programs.js'
import { createTemporaryDirectory } from '../../../test/support/temporary-directory.js'
import { waitUntil } from '../../../test/support/wait-until.js'
import { listen } from '../host/drivers/listen.js'
import { decodePackets, encodePacket, TIMESTAMP_OFFSET_SECONDS } from '../host/ffmpeg/protocol.js'
import { createFfmpegRunner } from '../host/ffmpeg/runner.js'
import { createTranscoder } from '../host/ffmpeg/transcoder.js'
import { findProgram } from '../host/programs.js'
import { createTranscoderClient } from '../window/players/transcoder-client.js'

const DEFAULT_REQUEST = {
  startMs: 0,
  hasKeyframeIndex: true,
  video: { index: 0, isCopied: true },
  audio: { index: 1, isCopied: false },
  subtitleIndex: null,
}

const directory = createTemporaryDirectory()
const getPath = (fileName) => path.join(directory, fileName)
const collectPackets = (packets) => Readable.from(packets).toArray()

async function createFixture(context, { programPaths } = {}) {
  const fileServer = await startFileServer(directory)
  const isMediaUrl = async (url) => url.startsWith(`${fileServer.origin}/`)
  const transcoder = createTranscoder({ isMediaUrl, programPaths })
  const server = await listen(transcoder.handleRequest)
  const processes = recordFfmpegProcesses()
  context.after(() =>
    Promise.all([server.close(), transcoder.close(), fileServer.close(), processes.stop()]),
  )

  const client = createTranscoderClient(`http://127.0.0.1:${server.port}`)
  const probeFile = (fileName) => client.probeMedia(fileServer.getUrl(fileName))
  const streamFile = (fileName, overrides) =>
    client.streamMedia({ ...DEFAULT_REQUEST, url: fileServer.getUrl(fileName), ...overrides })
  return { client, transcoder, fileServer, processes, probeFile, streamFile }
}

/** Returns ffprobe's description of each stream in the media packets. */
async function describeOutput(packets) {
  const mediaPackets = (await collectPackets(packets)).filter(({ type }) => type === 'media')
  const bytes = Buffer.concat(mediaPackets.map((packet) => packet.bytes))
  const outputPath = path.join(createTemporaryDirectory({ 'output.mp4': bytes }), 'output.mp4')
  const probeArguments = ['-loglevel', 'error', '-show_streams', '-of', 'json', outputPath]
  return JSON.parse(execFileSync(findProgram('ffprobe'), probeArguments)).streams
}

const listCodecs = async (packets) =>
  (await describeOutput(packets)).map((stream) => stream.codec_name)

async function getVideoStartSeconds(packets) {
  const [video] = await describeOutput(packets)
  return Number(video.start_time) - TIMESTAMP_OFFSET_SECONDS
}

test('packets are decoded regardless of chunk boundaries', async () => {
  const expected = [
    { type: 'media', bytes: Uint8Array.of(1, 2, 3) },
    { type: 'cues', cues: [{ startMs: 0, endMs: 1, text: 'été' }] },
  ]
  const bytes = Buffer.concat(expected.map(encodePacket))
  const oneByteChunks = Array.from(bytes, (byte) => Uint8Array.of(byte))
  assert.deepEqual(await collectPackets(decodePackets(oneByteChunks)), expected)
})

describe('the transcoder', requirePrograms('ffmpeg', 'ffprobe'), () => {
  before(() =>
    Promise.all([
      writeVideo(getPath('film.mkv'), {
        durationSeconds: 20,
        audioTracks: [
          { codec: 'ac3', language: 'eng' },
          { codec: 'aac', language: 'fra' },
        ],
        subtitleTrack: {
          language: 'deu',
          cues: [{ startMs: 16_000, endMs: 18_000, text: '<i>Guten</i>\nTag' }],
        },
      }),
      writeVideo(getPath('hevc.mkv'), { videoCodec: 'hevc', audioTracks: [{ codec: 'dca' }] }),
      writeVideo(getPath('broadcast.ts'), { durationSeconds: 20 }),
      // Far larger than the socket buffers, so FFmpeg blocks while the client does not read.
      writeLargeVideo(getPath('large.mkv'), {
        sizeBytes: 100e6,
        subtitleTrack: { language: 'eng', cues: [{ startMs: 0, endMs: 900, text: 'First' }] },
      }),
    ]),
  )

  test('reports a missing encoder as a problem of FFmpeg, not of the file', async (context) => {
    const { fileServer } = await createFixture(context)
    const run = createFfmpegRunner().runToCompletion('ffmpeg', {
      url: fileServer.getUrl('film.mkv'),
      signal: context.signal,
      inputArguments: [],
      outputArguments: ['-c:v', 'nonexistent', '-f', 'null', 'pipe:1'],
    })
    await assert.rejects(run, { code: 'missing-program' })
  })

  describe('probe', () => {
    test('lists audio and subtitle tracks with their languages', async (context) => {
      const { probeFile } = await createFixture(context)
      const { audioTracks, subtitleTracks } = await probeFile('film.mkv')
      const summarize = ({ index, language }) => `${index}:${language}`
      assert.deepEqual(audioTracks.map(summarize), ['1:eng', '2:fra'])
      assert.deepEqual(subtitleTracks.map(summarize), ['3:deu'])
    })

    test('marks H.264 and AAC as copyable, but not AC-3', async (context) => {
      const { probeFile } = await createFixture(context)
      const { video, audioTracks } = await probeFile('film.mkv')
      const copyableStreams = [video, ...audioTracks].filter((stream) => stream.mimeCodec)
      const actual = copyableStreams.map((stream) => stream.codecName)
      assert.deepEqual(actual, ['H.264', 'AAC'])
    })

    test('does not report cover art as video', async (context) => {
      await writeAudio(getPath('track.m4a'), { codec: 'alac', cover: await createImage() })
      const { probeFile } = await createFixture(context)
      assert.equal((await probeFile('track.m4a')).video, null)
    })

    test('reports the end of the video, not that of a longer subtitle track', async (context) => {
      await writeFile(getPath('long.srt'), formatSrt([{ startMs: 0, endMs: 60_000, text: 'Sign' }]))
      const inputs = ['-i', getPath('hevc.mkv'), '-i', getPath('long.srt')]
      await runFfmpeg(getPath('subtitled.mkv'), [inputs, '-c', 'copy'])
      const { probeFile } = await createFixture(context)
      const { video } = await probeFile('subtitled.mkv')
      assert.equal(Math.round(video.endMs / 1000), 5)
    })

    test('reports the declared end of a truncated AVI file', async (context) => {
      await truncate(await writeVideo(getPath('truncated.avi'), { videoCodec: 'xvid' }), 50_000)
      const { probeFile } = await createFixture(context)
      const { video } = await probeFile('truncated.avi')
      assert.equal(Math.round(video.endMs / 1000), 5)
    })

    test('reports no end if the duration is estimated from the bit rate', async (context) => {
      const input = ['-f', 'lavfi', '-i', 'sine=duration=1']
      await runFfmpeg(getPath('headerless.mp3'), [input, '-q:a', 0, '-write_xing', 0])
      const { probeFile } = await createFixture(context)
      const { audioTracks } = await probeFile('headerless.mp3')
      assert.equal(audioTracks[0].endMs, null)
    })

    test('rejects a text file', async (context) => {
      await writeFile(getPath('text.mkv'), 'not a video')
      const { probeFile } = await createFixture(context)
      await assert.rejects(probeFile('text.mkv'), { code: 'bad-file' })
    })

    test('names the codecs even if FFmpeg is not installed', async (context) => {
      const programPaths = { ffmpeg: null, ffprobe: null }
      const { probeFile } = await createFixture(context, { programPaths })
      const { canTranscode, video, audioTracks } = await probeFile('hevc.mkv')
      const actual = [canTranscode, video.codecName, audioTracks[0].codecName]
      assert.deepEqual(actual, [false, 'HEVC', 'DTS'])
    })
  })

  describe('stream', () => {
    test('converts HEVC and DTS to H.264 and FLAC', async (context) => {
      const { streamFile } = await createFixture(context)
      const packets = streamFile('hevc.mkv', { video: { index: 0, isCopied: false } })
      assert.deepEqual(await listCodecs(packets), ['h264', 'flac'])
    })

    test('copies the video on request', async (context) => {
      const { streamFile } = await createFixture(context)
      assert.deepEqual(await listCodecs(streamFile('hevc.mkv')), ['hevc', 'flac'])
    })

    test('contains only the requested audio track', async (context) => {
      const { streamFile } = await createFixture(context)
      const packets = streamFile('film.mkv', { audio: { index: 2, isCopied: true } })
      assert.deepEqual(await listCodecs(packets), ['h264', 'aac'])
    })

    test('starts at the preceding keyframe, with the timestamps of the file', async (context) => {
      const { streamFile } = await createFixture(context)
      const startSeconds = await getVideoStartSeconds(streamFile('film.mkv', { startMs: 15_600 }))
      assert.equal(Math.round(startSeconds), 15)
    })

    test('includes the start position in a file without an index', async (context) => {
      const { probeFile, streamFile } = await createFixture(context)
      const { hasKeyframeIndex } = await probeFile('broadcast.ts')
      const packets = streamFile('broadcast.ts', { startMs: 15_600, hasKeyframeIndex })
      const startSeconds = await getVideoStartSeconds(packets)
      assert.ok(startSeconds > 1 && startSeconds < 15.6, `actual start is ${startSeconds} s`)
    })

    test('delivers subtitles as plain-text cues at their position in the file', async (context) => {
      const { streamFile } = await createFixture(context)
      const request = { startMs: 15_000, subtitleIndex: 3 }
      const packets = await collectPackets(streamFile('film.mkv', request))
      const cues = packets.flatMap((packet) => packet.cues ?? [])
      const actual = cues.map(({ startMs, text }) => [Math.round(startMs / 1000), text])
      assert.deepEqual(actual, [[16, 'Guten\nTag']])
    })

    test('delivers the first cue while the file is still being read', async (context) => {
      const { streamFile, processes } = await createFixture(context)
      const packets = streamFile('large.mkv', { subtitleIndex: 2 })
      let packet
      while (packet?.type !== 'cues') packet = (await packets.next()).value ?? assert.fail('No cue')
      assert.equal(processes.countRunning(), 1)
    })

    test('fails instead of ending when the source disconnects', async (context) => {
      const { streamFile, fileServer } = await createFixture(context)
      const packets = streamFile('large.mkv')
      await packets.next()
      fileServer.interceptRequest = (request) => request.socket.destroy()
      await assert.rejects(collectPackets(packets), { code: 'unreachable' })
    })

    test('kills FFmpeg when the client disconnects', async (context) => {
      const { streamFile, processes } = await createFixture(context)
      const packets = streamFile('large.mkv')
      await packets.next()
      assert.equal(processes.countRunning(), 1)
      await packets.return()
      await waitUntil(() => processes.countRunning() === 0)
    })

    test('kills FFmpeg on close, while a client is still connected', async (context) => {
      const { streamFile, transcoder, processes } = await createFixture(context)
      await streamFile('large.mkv').next()
      assert.equal(processes.countRunning(), 1)
      await transcoder.close()
      assert.equal(processes.countRunning(), 0)
    })
  })

  describe('input guard', () => {
    test('rejects a URL that is not a media URL, without requesting it', async (context) => {
      const { client } = await createFixture(context)
      const otherServer = await startFileServer(directory)
      context.after(otherServer.close)
      await assert.rejects(client.probeMedia(otherServer.getUrl('film.mkv')), /status 403/)
      assert.deepEqual(otherServer.requestedPaths, [])
    })

    test('keeps the media URL, which contains a token, out of process arguments', async (context) => {
      const { probeFile, processes, fileServer } = await createFixture(context)
      await probeFile('film.mkv')
      const [{ spawnargs }] = processes.listSpawned()
      assert.equal(spawnargs.join(' ').includes(fileServer.getUrl('film.mkv')), false)
    })

    test('rejects a position that is not an integer', async (context) => {
      const { streamFile } = await createFixture(context)
      await assert.rejects(streamFile('film.mkv', { startMs: '1,negate' }).next(), /status 400/)
    })

    test('rejects a valid file whose format is not in the allowlist', async (context) => {
      await writeVideo(getPath('clip.nut'), { durationSeconds: 1 })
      const { probeFile } = await createFixture(context)
      await assert.rejects(probeFile('clip.nut'), { code: 'bad-file' })
    })

    test('does not follow an HLS playlist that is named as a video', async (context) => {
      const { probeFile, streamFile, fileServer } = await createFixture(context)
      await writeFile(getPath('playlist.mkv'), formatHlsPlaylist(fileServer.getUrl('broadcast.ts')))
      await assert.rejects(probeFile('playlist.mkv'), { code: 'bad-file' })
      await assert.rejects(streamFile('playlist.mkv').next(), { code: 'bad-file' })
      assert.deepEqual(new Set(fileServer.requestedPaths), new Set(['/playlist.mkv']))
    })
  })
})
