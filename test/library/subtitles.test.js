// Subtitle files beside a video.
import assert from 'node:assert/strict'
import { describe, test } from 'node:test'
import { openMemoryRoot } from './fixtures.js'

const SUBRIP = '1\r\n00:00:01,000 --> 00:00:02,000\r\nÉté\r\n'

async function readSubtitleFile(context, content) {
  const { library, findItem } = await openMemoryRoot(context, { '/a.srt': content })
  return library.readSubtitles((await findItem('/a.srt')).id)
}

describe('sidecar subtitles', () => {
  test('match the whole base name of the video', async (context) => {
    const paths = ['/ep1.mkv', '/ep1.en.srt', '/EP1.vtt', '/ep10.srt', '/ep1.nfo']
    const { library, findItem } = await openMemoryRoot(context, paths)
    const subtitles = await library.listSubtitles((await findItem('/ep1.mkv')).id)
    assert.deepEqual(
      subtitles.map(({ label }) => label),
      ['en', 'EP1.vtt'],
    )
  })

  test('may start with a byte order mark', async (context) => {
    const expected = [{ startMs: 1000, endMs: 2000, text: 'Été' }]
    assert.deepEqual(await readSubtitleFile(context, `\ufeff${SUBRIP}`), expected)
  })

  test('in another encoding are rejected with the cause', async (context) => {
    const reading = readSubtitleFile(context, Buffer.from(SUBRIP, 'latin1'))
    await assert.rejects(reading, { message: /not in UTF-8/ })
  })
})
