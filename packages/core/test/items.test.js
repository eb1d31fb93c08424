// File kinds and item ids.
import assert from 'node:assert/strict'
import { describe, test } from 'node:test'
import { getFileType } from '../src/items/file-types.js'
import { hashText } from '../src/items/item-id.js'

describe('getFileType', () => {
  const expectedKinds = {
    'IMG.JPG': 'image',
    'film.M2TS': 'video',
    'track.opus': 'audio',
    'book.v2.pdf': 'pdf',
    'a.tar.gz': 'other',
    mp3: 'other',
    'page.html': 'other',
    'drawing.svg': 'other',
    'a.constructor': 'other',
  }
  for (const [fileName, expectedKind] of Object.entries(expectedKinds)) {
    test(`${fileName} is of kind ${expectedKind}`, () => {
      assert.equal(getFileType(fileName).kind, expectedKind)
    })
  }
})

describe('hashText', () => {
  // Stored favorites, positions and downloads are keyed by these hashes.
  test('keeps its output across releases', () => {
    assert.equal(hashText('/写真/IMG_0001.jpg'), '9bfc115cc5466b20')
  })

  test('has no collision among 250,000 similar names', () => {
    const hashes = new Set(Array.from({ length: 250_000 }, (_, index) => hashText(`IMG_${index}`)))
    assert.equal(hashes.size, 250_000)
  })
})
