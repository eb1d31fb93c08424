// The text that the screens derive from durations, roots and paths.
import { test } from 'node:test'
import { expect } from 'expect'
import { formatDuration, formatRootAddress } from '../../src/format.js'
import { getResumeProgress } from '../../src/progress.js'
import { formatResultLocation } from '../../src/screens/search/result-location.js'

for (const [durationMs, expected] of [
  [999, '0:00'],
  [256_000, '4:16'],
  [3_856_000, '1:04:16'],
]) {
  test(`formats ${durationMs} ms as ${expected}`, () => {
    expect(formatDuration(durationMs)).toBe(expected)
  })
}

for (const [item, expected] of [
  [{ positionMs: 20_000, durationMs: 60_000 }, '40 sec left'],
  [{ positionMs: 100_000, durationMs: 4_000_000 }, '1 hr 5 min left'],
  [{ positionMs: 90_000, durationMs: 60_000 }, undefined],
  [{ page: 24, pageCount: 96 }, 'Page 24 of 96'],
]) {
  test(`describes the progress ${JSON.stringify(item)} as ${expected}`, () => {
    expect(getResumeProgress(item)?.label).toBe(expected)
  })
}

for (const [fields, expected] of [
  [{ host: 'localhost', port: 445, basePath: '/' }, 'smb://localhost/media'],
  [{ host: '::1', port: 4450, basePath: '/My Films' }, 'smb://[::1]:4450/media/My Films'],
]) {
  test(`formats the address ${expected}`, () => {
    expect(formatRootAddress({ kind: 'smb', share: 'media', ...fields })).toBe(expected)
  })
}

for (const [parentPath, queryNames, expected] of [
  ['/a/b/c', [], 'Photos / a / b / c'],
  ['/a/b/c/d/e', [], 'Photos / … / d / e'],
  ['/a/b/c/d/e', ['B'], 'Photos / … / b / … / d / e'],
]) {
  test(`shortens ${parentPath} with the query [${queryNames}] to ${expected}`, () => {
    expect(formatResultLocation('Photos', parentPath, queryNames)).toBe(expected)
  })
}
