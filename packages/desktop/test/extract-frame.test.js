// The video half of the Pictures driver.
import assert from 'node:assert/strict'
import { truncate, writeFile } from 'node:fs/promises'
import path from 'node:path'
import { before, describe, test } from 'node:test'
import { fetchBytes, openSambaRoot } from '../../../test/library/fixtures.js'
import { recordFfmpegProcesses } from '../../../test/support/child-processes.js'
import { startFileServer } from '../../../test/support/file-server.js'
import { writeLargeVideo, writeVideo } from '../../../test/support/media.js'
import { requirePrograms } from '../../../test/support/programs.js'
import { createTemporaryDirectory } from '../../../test/support/temporary-directory.js'
import { waitUntil } from '../../../test/support/wait-until.js'
import { createPictures } from '../host/drivers/pictures.js'

const directory = createTemporaryDirectory()
const getPath = (fileName) => path.join(directory, fileName)

async function createFixture(context, pictureOptions) {
  const pictures = createPictures(pictureOptions)
  const fileServer = await startFileServer(directory)
  const processes = recordFfmpegProcesses()
  context.after(() => Promise.all([pictures.close(), fileServer.close(), processes.stop()]))

  const extractFrame = (fileName, { positionMs = 0, signal = context.signal } = {}) =>
    pictures.extractFrame(fileServer.getUrl(fileName), {
      fileName,
      positionMs,
      maxDimension: 160,
      signal,
    })
  return { extractFrame, fileServer, processes }
}

describe('extractFrame', requirePrograms('ffmpeg', 'ffprobe'), () => {
  before(() =>
    // Black until 2.5 s, which is between two keyframes, and white afterwards.
    writeVideo(getPath('clip.mkv'), {
      audioTracks: [],
      videoFilter: "drawbox=c=black:t=fill,drawbox=c=white:t=fill:enable='gte(t,2.5)'",
    }),
  )

  test('scales the longer side to maxDimension', async (context) => {
    const { extractFrame } = await createFixture(context)
    const { width, height } = await extractFrame('clip.mkv')
    assert.deepEqual([width, height], [160, 90])
  })

  test('applies the sample aspect ratio', async (context) => {
    await writeVideo(getPath('anamorphic.mkv'), { size: '200x200', videoFilter: 'setsar=2' })
    const { extractFrame } = await createFixture(context)
    const { width, height } = await extractFrame('anamorphic.mkv')
    assert.deepEqual([width, height], [160, 80])
  })

  test('reports the duration', async (context) => {
    const { extractFrame } = await createFixture(context)
    assert.equal((await extractFrame('clip.mkv')).durationMs, 5000)
  })

  test('returns the exact frame near the start', async (context) => {
    const { extractFrame } = await createFixture(context)
    assert.ok((await extractFrame('clip.mkv', { positionMs: 2300 })).meanLuma < 5)
    assert.ok((await extractFrame('clip.mkv', { positionMs: 2700 })).meanLuma > 250)
  })

  test('returns the last keyframe for a position past the end', async (context) => {
    const { extractFrame } = await createFixture(context)
    assert.ok((await extractFrame('clip.mkv', { positionMs: 8000 })).meanLuma > 250)
  })

  test('rejects a text file', async (context) => {
    await writeFile(getPath('text.mp4'), 'not a video')
    const { extractFrame } = await createFixture(context)
    await assert.rejects(extractFrame('text.mp4'), { code: 'bad-file' })
  })

  test('rejects an MP4 file that is truncated before its index', async (context) => {
    await truncate(await writeVideo(getPath('truncated.mp4')), 50_000)
    const { extractFrame } = await createFixture(context)
    await assert.rejects(extractFrame('truncated.mp4'), { code: 'bad-file' })
  })

  test('reports a failed read as unreachable, not as a bad file', async (context) => {
    const { extractFrame, fileServer } = await createFixture(context)
    fileServer.interceptRequest = (request, response) => response.writeHead(502).end()
    await assert.rejects(extractFrame('clip.mkv'), { code: 'unreachable' })
  })

  test('kills an FFmpeg process that is blocked on a read when the signal aborts', async (context) => {
    const { extractFrame, fileServer, processes } = await createFixture(context)
    fileServer.interceptRequest = () => true
    const controller = new AbortController()
    const frame = extractFrame('clip.mkv', { signal: controller.signal })
    await waitUntil(() => fileServer.requestedPaths.length > 0)

    controller.abort()
    await assert.rejects(frame, { code: 'cancelled' })
    assert.equal(processes.countRunning(), 0)
  })

  test('keeps the source URL out of the process arguments', async (context) => {
    const { extractFrame, processes } = await createFixture(context)
    await extractFrame('clip.mkv')
    const [{ spawnargs }] = processes.listSpawned()
    assert.doesNotMatch(spawnargs.join(' '), /clip\.mkv/)
  })

  test('ignores the http_proxy environment variable', async (context) => {
    const { extractFrame } = await createFixture(context)
    const proxy = await startFileServer(createTemporaryDirectory())
    const originalEnvironment = process.env
    process.env = { ...process.env, http_proxy: proxy.origin, no_proxy: '' }
    context.after(() => {
      process.env = originalEnvironment
      return proxy.close()
    })

    await extractFrame('clip.mkv')
    assert.deepEqual(proxy.requestedPaths, [])
  })
})

test('extractFrame names FFmpeg if it is not installed', async (context) => {
  const programPaths = { ffmpeg: null, ffprobe: null }
  const { extractFrame } = await createFixture(context, { programPaths })
  await assert.rejects(extractFrame('clip.mkv'), { code: 'missing-program', message: /FFmpeg/ })
})

describe('a 500 MB MKV on a share', requirePrograms('ffmpeg', 'ffprobe', 'smbd'), () => {
  before(() => writeLargeVideo(getPath('large.mkv'), { sizeBytes: 500e6 }))

  async function countReadBytes(relay, url) {
    relay.resetCounters()
    assert.notEqual((await fetchBytes(url)).length, 0)
    return relay.downstreamBytes
  }

  test('has a thumbnail that reads under 1 MB', async (context) => {
    const { relay, findItem } = await openSambaRoot(context, directory)
    const { thumbnailUrl } = await findItem('/large.mkv')
    const byteCount = await countReadBytes(relay, thumbnailUrl)
    context.diagnostic(`${byteCount} bytes read`)
    assert.ok(byteCount < 1e6)
  })

  test('has a seek preview that reads under 2 MB', async (context) => {
    const { library, relay, findItem } = await openSambaRoot(context, directory)
    const { previewUrl } = await library.openItem((await findItem('/large.mkv')).id)
    const byteCount = await countReadBytes(relay, `${previewUrl}?positionMs=300000`)
    context.diagnostic(`${byteCount} bytes read`)
    assert.ok(byteCount < 2e6)
  })
})
