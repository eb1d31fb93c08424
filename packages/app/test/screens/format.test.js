// The text that the screens derive from durations, roots and paths.
import { formatDuration, formatRootAddress } from '../../src/format.js'
import { getResumeProgress } from '../../src/progress.js'
import { formatResultLocation } from '../../src/screens/search/result-location.js'

test.each([
  [999, '0:00'],
  [256_000, '4:16'],
  [3_856_000, '1:04:16'],
])('formats %d ms as %s', (durationMs, expected) => {
  expect(formatDuration(durationMs)).toBe(expected)
})

test.each([
  [{ positionMs: 20_000, durationMs: 60_000 }, '40 sec left'],
  [{ positionMs: 100_000, durationMs: 4_000_000 }, '1 hr 5 min left'],
  [{ positionMs: 90_000, durationMs: 60_000 }, undefined],
  [{ page: 24, pageCount: 96 }, 'Page 24 of 96'],
])('describes the progress %j as %s', (item, expected) => {
  expect(getResumeProgress(item)?.label).toBe(expected)
})

test.each([
  [{ host: 'localhost', port: 445, basePath: '/' }, 'smb://localhost/media'],
  [{ host: '::1', port: 4450, basePath: '/My Films' }, 'smb://[::1]:4450/media/My Films'],
])('formats the address of %j as %s', (fields, expected) => {
  expect(formatRootAddress({ kind: 'smb', share: 'media', ...fields })).toBe(expected)
})

test.each([
  ['/a/b/c', [], 'Photos / a / b / c'],
  ['/a/b/c/d/e', [], 'Photos / … / d / e'],
  ['/a/b/c/d/e', ['B'], 'Photos / … / b / … / d / e'],
])('shortens %s with the query %j to %s', (parentPath, queryNames, expected) => {
  expect(formatResultLocation('Photos', parentPath, queryNames)).toBe(expected)
})
