// Thumbnail generation and the thumbnail cache.
import assert from 'node:assert/strict'
import { readdirSync, rmSync } from 'node:fs'
import { describe, test } from 'node:test'
import sharp from 'sharp'
import { createImage, writeVideo } from '../support/media.js'
import { requirePrograms } from '../support/programs.js'
import { createTemporaryDirectory } from '../support/temporary-directory.js'
import { waitUntil } from '../support/wait-until.js'
import { fetchBytes, getItems, openMemoryRoot, openSambaRoot } from './fixtures.js'

const PHOTO = await createImage({ width: 1200, height: 600 })

async function fetchDimensions(url) {
  const { width, height } = await sharp(await fetchBytes(url)).metadata()
  return [width, height]
}

const hasThumbnail = async (item) => (await fetchBytes(item.thumbnailUrl)).length > 0

async function openFile(context, path = '/a.jpg', content = PHOTO) {
  const fixture = await openMemoryRoot(context, { [path]: content })
  return { ...fixture, item: await fixture.findItem(path) }
}

describe('an image thumbnail', () => {
  test('is generated once for concurrent requests', async (context) => {
    const { item, getCalls } = await openFile(context)
    await Promise.all([hasThumbnail(item), hasThumbnail(item)])
    assert.equal(getCalls('readRange').length, 1)
  })

  test('is served from the cache offline', async (context) => {
    const { item, share } = await openFile(context)
    await hasThumbnail(item)
    share.setOffline(true)
    assert.deepEqual(await fetchDimensions(item.thumbnailUrl), [480, 240])
  })

  test('is regenerated when the file changes', async (context) => {
    const { item, share, findItem } = await openFile(context)
    await hasThumbnail(item)
    share.putEntry(item.path, await createImage({ width: 600, height: 1200 }))
    assert.deepEqual(await fetchDimensions((await findItem(item.path)).thumbnailUrl), [240, 480])
  })

  test('is regenerated after the OS purges the cache', async (context) => {
    const { item, dataDir } = await openFile(context)
    await hasThumbnail(item)
    rmSync(`${dataDir}/thumbnails`, { recursive: true })
    assert.equal(await hasThumbnail(item), true)
  })

  test('is not retried for an undecodable file', async (context) => {
    const { item, getCalls } = await openFile(context, '/a.jpg', 'not an image')
    assert.deepEqual([await hasThumbnail(item), await hasThumbnail(item)], [false, false])
    assert.equal(getCalls('readRange').length, 1)
  })

  test('is retried after a network failure', async (context) => {
    const { item, share, openView } = await openFile(context)
    share.setOffline(true)
    assert.equal(await hasThumbnail(item), false)
    share.setOffline(false)
    await openView('/')
    assert.equal(await hasThumbnail(item), true)
  })
})

describe('the thumbnail cache', () => {
  test('evicts the least recently used above the limit', async (context) => {
    const tree = { '/a.jpg': PHOTO, '/b.jpg': PHOTO, '/c.jpg': PHOTO }
    const { library, share, openView } = await openMemoryRoot(context, tree)
    const [first, second, third] = getItems(await openView('/'))
    const thumbnailBytes = (await fetchBytes(first.thumbnailUrl)).length
    await library.updateSettings({ thumbCacheMaxMB: (2.5 * thumbnailBytes) / 1e6 })
    for (const item of [second, first, third]) await hasThumbnail(item)

    share.setOffline(true)
    const actual = await Promise.all([first, second, third].map(hasThumbnail))
    assert.deepEqual(actual, [true, false, true])
  })

  test('clearing deletes the files', async (context) => {
    const { library, item, dataDir } = await openFile(context)
    await hasThumbnail(item)
    await library.clearThumbnailCache()
    assert.equal(await library.getThumbnailCacheSize(), 0)
    assert.deepEqual(readdirSync(`${dataDir}/thumbnails`), [])
  })
})

describe('a PDF thumbnail', () => {
  async function takeJob(context) {
    const { library, item } = await openFile(context, '/a.pdf', '%PDF')
    library.subscribe(context.mock.fn())
    const request = fetchBytes(item.thumbnailUrl)
    return { library, item, request, job: await waitUntil(library.takePdfThumbnailJob) }
  }

  test('is the JPEG that the UI uploads', async (context) => {
    const { job, request } = await takeJob(context)
    await fetch(job.uploadUrl, { method: 'PUT', body: PHOTO })
    assert.deepEqual(await request, PHOTO)
  })

  test('is not requested again after a permanent failure', async (context) => {
    const { library, item, request } = await takeJob(context)
    await library.failPdfThumbnailJob(item.id, { isPermanent: true })
    await request
    assert.equal(await hasThumbnail(item), false)
  })
})

describe('a video thumbnail', requirePrograms('smbd', 'ffmpeg'), () => {
  async function openFadingVideo(context) {
    const directory = createTemporaryDirectory()
    await writeVideo(`${directory}/a.mkv`, { durationSeconds: 7, videoFilter: 'fade=in:st=1:d=1' })
    const fixture = await openSambaRoot(context, directory)
    return { ...fixture, item: await fixture.findItem('/a.mkv') }
  }

  test('is a later frame if the first is black', async (context) => {
    const { item } = await openFadingVideo(context)
    const { channels } = await sharp(await fetchBytes(item.thumbnailUrl)).stats()
    assert.ok(channels[1].mean > 50, `mean of the green channel is ${channels[1].mean}`)
  })

  test('also stores the duration', async (context) => {
    const { library, item } = await openFadingVideo(context)
    await hasThumbnail(item)
    assert.equal(Math.round((await library.getItem(item.id)).durationMs / 1000), 7)
  })

  test('is retried after the connection drops during decoding', async (context) => {
    const { item, relay, openView } = await openFadingVideo(context)
    relay.dropAfterBytes(2000, { isOffline: true })
    assert.equal(await hasThumbnail(item), false)
    relay.setOffline(false)
    await openView('/')
    assert.equal(await hasThumbnail(item), true)
  })
})
