// Audio tags and album art.
import assert from 'node:assert/strict'
import { readFileSync } from 'node:fs'
import { describe, test } from 'node:test'
import sharp from 'sharp'
import {
  createImage,
  listSamples,
  SAMPLE_DIRECTORY,
  SAMPLES_SKIP_REASON,
  writeAudio,
} from '../support/media.js'
import { requirePrograms } from '../support/programs.js'
import { createTemporaryDirectory } from '../support/temporary-directory.js'
import { fetchBytes, getItems, getNames, openMemoryRoot, openSambaRoot } from './fixtures.js'

const fetchWidth = async (url) => (await sharp(await fetchBytes(url)).metadata()).width

describe('tags', requirePrograms('smbd', 'ffmpeg'), () => {
  test('track order is by disc, then track, with untagged files last', async (context) => {
    const directory = createTemporaryDirectory({ 'a.mp3': 'not audio' })
    await writeAudio(`${directory}/b.flac`, { tags: { disc: '2/2', track: '1/2' } })
    await writeAudio(`${directory}/c.flac`, { tags: { disc: '1/2', track: '2/2' } })
    const { library, root, peekView } = await openSambaRoot(context, directory)
    await library.setFolderPref({ rootId: root.id, path: '/', sortKey: 'track' })
    await library.readFolderTags({ rootId: root.id, paths: ['/'] })
    assert.deepEqual(getNames(getItems(await peekView('/'))), ['c.flac', 'b.flac', 'a.mp3'])
  })

  test('a cached tag is available offline', async (context) => {
    const directory = createTemporaryDirectory()
    await writeAudio(`${directory}/a.flac`, { tags: { title: 'Slack Water' } })
    const { library, relay, findItem } = await openSambaRoot(context, directory)
    const { id } = await findItem('/a.flac')
    await library.readTag(id)
    relay.setOffline(true)
    assert.equal((await library.readTag(id)).title, 'Slack Water')
  })

  test('reading a tag transfers less than 256 KB of a long track', async (context) => {
    const directory = createTemporaryDirectory()
    const options = { durationSeconds: 60, tags: { title: 'Neap' } }
    const extensions = ['mp3', 'flac', 'm4a', 'opus', 'wav']
    await Promise.all(
      extensions.map((extension) => writeAudio(`${directory}/a.${extension}`, options)),
    )
    const { library, relay, openView } = await openSambaRoot(context, directory)

    for (const { id, name, size } of getItems(await openView('/'))) {
      relay.resetCounters()
      assert.equal((await library.readTag(id)).title, 'Neap')
      const message = `${name}: read ${relay.downstreamBytes} of ${size} bytes`
      assert.ok(relay.downstreamBytes < 256_000 && size > 256_000, message)
    }
  })

  for (const extension of ['opus', 'ogg']) {
    test(`the duration of a long .${extension} file is read`, async (context) => {
      const filePath = `${createTemporaryDirectory()}/a.${extension}`
      await writeAudio(filePath, { durationSeconds: 20 })
      const tree = { [`/a.${extension}`]: readFileSync(filePath) }
      const { library, findItem } = await openMemoryRoot(context, tree)
      const { durationMs } = await library.readTag((await findItem(`/a.${extension}`)).id)
      assert.equal(Math.round(durationMs / 1000), 20)
    })
  }

  test('embedded art takes precedence over a cover file', async (context) => {
    const directory = createTemporaryDirectory({ 'cover.jpg': await createImage({ width: 100 }) })
    await writeAudio(`${directory}/a.flac`, { cover: await createImage({ width: 300 }) })
    const { findItem } = await openSambaRoot(context, directory)
    assert.equal(await fetchWidth((await findItem('/a.flac')).thumbnailUrl), 300)
  })

  test('the sample files match their manifest', { skip: SAMPLES_SKIP_REASON }, async (context) => {
    const { library, findItem } = await openSambaRoot(context, SAMPLE_DIRECTORY)
    for (const { path, expected } of listSamples('audio')) {
      await context.test(path, async () => {
        const tag = await library.readTag((await findItem(`/${path}`)).id)
        assert.deepEqual(
          [tag.title, tag.album, tag.trackNo, tag.discNo, tag.artPath !== null],
          [expected.title, expected.album, expected.track, expected.disc, expected.hasArt],
        )
        // Of several artists, the parser returns the first.
        assert.equal(tag.artist, expected.artist?.slice(0, tag.artist.length) ?? null)
      })
    }
  })
})

test('a hidden cover file in any letter case is the fallback art', async (context) => {
  const tree = { '/a.mp3': 'untagged', '/front.png': await createImage({ width: 100 }) }
  const { share, findItem } = await openMemoryRoot(context, tree)
  share.putEntry('/Folder.JPG', await createImage({ width: 300 }), { hidden: true })
  assert.equal(await fetchWidth((await findItem('/a.mp3')).thumbnailUrl), 300)
})

test('tags above the size limit are rejected without being read', async (context) => {
  const content = Buffer.alloc(40_000_000)
  content.write('ID3\x03\0\0\x12\0\0\0', 'latin1')
  const { library, getCalls, findItem } = await openMemoryRoot(context, { '/a.mp3': content })
  const { id } = await findItem('/a.mp3')
  await assert.rejects(library.readTag(id), { code: 'too-large', message: /32 MB/ })
  assert.ok(getCalls('readRange').length < 5)
})

test('a zero-filled file is not scanned for tags', async (context) => {
  const tree = { '/a.mp3': Buffer.alloc(2_000_000) }
  const { library, getCalls, findItem } = await openMemoryRoot(context, tree)
  await library.readTag((await findItem('/a.mp3')).id)
  assert.ok(getCalls('readRange').length < 5)
})
