// Streaming through the loopback proxy.
import assert from 'node:assert/strict'
import { randomBytes } from 'node:crypto'
import { open } from 'node:fs/promises'
import { describe, test } from 'node:test'
import { deflateSync, gzipSync } from 'node:zlib'
import { requirePrograms } from '../support/programs.js'
import { createTemporaryDirectory } from '../support/temporary-directory.js'
import {
  createTree,
  fetchBytes,
  getItems,
  hashBytes,
  openMemoryRoot,
  openSambaRoot,
} from './fixtures.js'

async function openMemoryFile(context, content, path = '/a.mp4') {
  const fixture = await openMemoryRoot(context, { [path]: content })
  const item = await fixture.findItem(path)
  return { ...fixture, item, ...(await fixture.library.openItem(item.id)) }
}

describe('the media URL', () => {
  test('responds to a Range request with 206 and Content-Range', async (context) => {
    const { url } = await openMemoryFile(context, '0123456789')
    const response = await fetch(url, { headers: { range: 'bytes=2-4' } })
    assert.equal(response.status, 206)
    assert.equal(response.headers.get('content-range'), 'bytes 2-4/10')
    assert.equal(await response.text(), '234')
  })

  test('shortens an open-ended range if the URL has "?partial"', async (context) => {
    const { url } = await openMemoryFile(context, new Uint8Array(3_000_000))
    const { length } = await fetchBytes(`${url}?partial`, '0-')
    assert.equal(length, 2 * 1024 * 1024)
  })

  test('responds to a range beyond the file with 416', async (context) => {
    const { url } = await openMemoryFile(context, '0123456789')
    const response = await fetch(url, { headers: { range: 'bytes=10-' } })
    assert.equal(response.status, 416)
    assert.equal(response.headers.get('content-range'), 'bytes */10')
  })

  test('concatenates a list of ranges in the requested order', async (context) => {
    const { url } = await openMemoryFile(context, '0123456789')
    assert.equal(String(await fetchBytes(`${url}?ranges=7-8,1-3`)), '78123')
  })

  test('rejects a list with a range beyond the file', async (context) => {
    const { url } = await openMemoryFile(context, '0123456789')
    assert.equal((await fetch(`${url}?ranges=1-3,10-12`)).status, 400)
  })

  test('responds to HEAD without reading', async (context) => {
    const { url, getCalls } = await openMemoryFile(context, '0123456789')
    const response = await fetch(url, { method: 'HEAD' })
    assert.equal(response.headers.get('content-length'), '10')
    assert.deepEqual(getCalls('readRange'), [])
  })

  test('reads only the requested range', async (context) => {
    const { url, getCalls } = await openMemoryFile(context, new Uint8Array(1_000_000))
    await fetchBytes(url, '5000-5099')
    const expected = [{ method: 'readRange', path: '/a.mp4', offset: 5000, length: 100 }]
    assert.deepEqual(getCalls('readRange'), expected)
  })

  test('serves a repeated range from memory', async (context) => {
    const { url, getCalls } = await openMemoryFile(context, '0123456789')
    await fetchBytes(url, '0-4')
    await fetchBytes(url, '0-4')
    assert.equal(getCalls('readRange').length, 1)
  })

  test('serves the new bytes after a replaced file is reopened', async (context) => {
    const { library, share, item, url } = await openMemoryFile(context, 'old')
    await fetchBytes(url)
    share.putEntry('/a.mp4', 'new')
    await library.openItem(item.id)
    assert.equal(String(await fetchBytes(url)), 'new')
  })

  test('does not continue in a file that changed during a reconnect', async (context) => {
    const { library, share, item, url } = await openMemoryFile(context, 'old bytes')
    share.setOffline(true)
    share.putEntry('/a.mp4', 'new bytes')
    share.setOffline(false)
    await assert.rejects(fetchBytes(url, '4-'))
    assert.equal((await library.getReadError(item.id)).code, 'changed')
  })

  test('an empty media file is rejected with a message', async (context) => {
    await assert.rejects(openMemoryFile(context, ''), { code: 'bad-file', message: /empty/ })
  })
})

describe('a playlist named as a video', () => {
  const playlist = '#EXTM3U\n#EXTINF:1,\nsegment.ts\n'
  const encodings = {
    'plain text': playlist,
    'UTF-8 with a byte order mark': `\ufeff${playlist}`,
    'UTF-16 XML': Buffer.from('\ufeff<MPD></MPD>', 'utf16le'),
    gzip: gzipSync(playlist),
    zlib: deflateSync(playlist),
    'text after an ID3 tag': `ID3\x04\0\0\0\0\0\0${playlist}`,
  }
  for (const [name, content] of Object.entries(encodings)) {
    test(`is not served as ${name}`, async (context) => {
      const { url } = await openMemoryFile(context, content, '/film.mkv')
      assert.equal((await fetch(url)).status, 415)
    })
  }
})

describe('streaming from Samba', requirePrograms('smbd'), () => {
  const content = Buffer.concat([Buffer.alloc(4), randomBytes(4_000_000)])

  async function openSambaFile(context) {
    const fixture = await openSambaRoot(context, createTemporaryDirectory({ 'a.mkv': content }))
    const item = await fixture.findItem('/a.mkv')
    return { ...fixture, item, ...(await fixture.library.openItem(item.id)) }
  }

  test('each unusual name serves its own bytes', async (context) => {
    const names = [
      '#1 100% & @.mp4',
      'a%20b.mp4',
      'a b.mp4',
      '海🌊.mp4',
      'café.jpg',
      'cafe\u0301.jpg',
    ]
    const tree = createTree(names.map((name) => `/a+b/${name}`))
    const { library, openView } = await openSambaRoot(context, createTemporaryDirectory(tree))

    const actual = {}
    for (const item of getItems(await openView('/'))) {
      actual[item.path] = String(await fetchBytes((await library.openItem(item.id)).url))
    }
    assert.deepEqual(actual, tree)
  })

  test('offsets above 2^32 are exact', async (context) => {
    const directory = createTemporaryDirectory()
    const file = await open(`${directory}/sparse.mkv`, 'w')
    await file.truncate(5 * 2 ** 30)
    await file.write('mark', 2 ** 32 + 1)
    await file.close()

    const { library, findItem } = await openSambaRoot(context, directory)
    const { url, size } = await library.openItem((await findItem('/sparse.mkv')).id)
    assert.equal(size, 5 * 2 ** 30)
    assert.equal(String(await fetchBytes(url, `${2 ** 32 + 1}-${2 ** 32 + 4}`)), 'mark')
  })

  test('a server restart between requests causes no error', async (context) => {
    const { samba, url } = await openSambaFile(context)
    await fetchBytes(url, '0-999')
    await samba.restart()
    assert.deepEqual(await fetchBytes(url, '1000-1999'), content.subarray(1000, 2000))
  })

  test('a connection dropped mid-response is replaced at the same offset', async (context) => {
    const { relay, url } = await openSambaFile(context)
    const [actual] = await Promise.all([fetchBytes(url), relay.dropAfterBytes(1_500_000)])
    assert.equal(hashBytes(actual), hashBytes(content))
  })

  test('a share lost mid-response is reported as a read error', async (context) => {
    const { library, relay, item, url } = await openSambaFile(context)
    relay.dropAfterBytes(1_500_000, { isOffline: true })
    await assert.rejects(fetchBytes(url))
    assert.equal((await library.getReadError(item.id)).code, 'unreachable')
  })
})
