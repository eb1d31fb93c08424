// What the proxy accepts, and what the library leaves on disk.
import assert from 'node:assert/strict'
import { randomUUID } from 'node:crypto'
import { describe, test } from 'node:test'
import { sendHttpRequest } from '../support/http.js'
import { findFilesContaining } from '../support/find-files.js'
import {
  fetchBytes,
  getItems,
  getNames,
  MEMORY_ROOT_FIELDS,
  openMemoryRoot,
  openTestLibrary,
} from './fixtures.js'
import { createMemoryShare } from '../stand-ins/memory-share.js'

async function openFile(context, path = '/Private/holiday.jpg', content = 'x') {
  const fixture = await openMemoryRoot(context, { [path]: content })
  const item = await fixture.findItem(path)
  return {
    ...fixture,
    thumbnailUrl: item.thumbnailUrl,
    ...(await fixture.library.openItem(item.id)),
  }
}

for (const urlName of ['url', 'thumbnailUrl']) {
  describe(`the proxy’s ${urlName}`, () => {
    const getUrl = async (context) => new URL((await openFile(context))[urlName])

    test('is rejected without the token', async (context) => {
      const url = await getUrl(context)
      url.pathname = url.pathname.replace(/^\/[^/]+/, '')
      assert.equal((await fetch(url)).status, 403)
    })

    test('is rejected with another token', async (context) => {
      const url = await getUrl(context)
      url.pathname = url.pathname.replace(/^\/[^/]+/, `/${randomUUID()}`)
      assert.equal((await fetch(url)).status, 403)
    })

    test('is rejected with a foreign Host header', async (context) => {
      const url = await getUrl(context)
      const response = await sendHttpRequest(url, { headers: { host: `example.test:${url.port}` } })
      assert.equal(response.status, 403)
    })

    test('contains neither the path nor the name', async (context) => {
      assert.doesNotMatch((await getUrl(context)).href, /Private|holiday/)
    })

    test('forbids caching', async (context) => {
      assert.equal((await fetch(await getUrl(context))).headers.get('cache-control'), 'no-store')
    })
  })
}

for (const name of ['page.html', 'drawing.svg']) {
  test(`${name} is served as inert, sandboxed data`, async (context) => {
    const { url } = await openFile(context, `/${name}`, '<script></script>')
    const { headers } = await fetch(url)
    assert.equal(headers.get('content-type'), 'application/octet-stream')
    assert.equal(headers.get('x-content-type-options'), 'nosniff')
    assert.match(headers.get('content-security-policy'), /^sandbox;/)
  })
}

test('streamed bytes are not written to the data directory', async (context) => {
  const marker = randomUUID()
  const { dataDir, url } = await openFile(context, '/a.pdf', marker.repeat(10_000))
  await fetchBytes(url)
  assert.deepEqual(findFilesContaining(dataDir, marker), [])
})

describe('a password', () => {
  async function addRootWithRandomPassword(context) {
    const password = randomUUID()
    const fixture = await openTestLibrary(context, { connect: createMemoryShare().connect })
    const root = await fixture.library.addRoot({ ...MEMORY_ROOT_FIELDS, password })
    await fixture.library.updateRoot(root.id, { port: 4450 })
    return { ...fixture, password }
  }

  test('is not written to the data directory', async (context) => {
    const { dataDir, password } = await addRootWithRandomPassword(context)
    assert.deepEqual(findFilesContaining(dataDir, password), [])
  })

  test('is not part of a Root record', async (context) => {
    const { library, password } = await addRootWithRandomPassword(context)
    assert.equal(JSON.stringify(await library.listRoots()).includes(password), false)
  })
})

test('a name from the server cannot address a path outside its directory', async (context) => {
  async function connect() {
    const client = await createMemoryShare().connect()
    const names = ['..', '../a.jpg', '..\\a.jpg', 'valid.jpg']
    return {
      ...client,
      list: async () => names.map((name) => ({ name, isDir: false, size: 1, modifiedAt: 0 })),
    }
  }
  const { openView } = await openMemoryRoot(context, [], { connect })
  assert.deepEqual(getNames(getItems(await openView('/'))), ['valid.jpg'])
})
