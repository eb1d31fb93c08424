// The Range header parser.
import assert from 'node:assert/strict'
import { describe, test } from 'node:test'
import fc from 'fast-check'
import { parseRangeHeader } from '../src/proxy/range-header.js'

describe('parseRangeHeader', () => {
  const wholeFile = { status: 200, start: 0, end: 100 }
  const unsatisfiable = { status: 416, start: 0, end: 0 }
  const cases = [
    [undefined, wholeFile],
    ['bytes=0-0', { status: 206, start: 0, end: 1 }],
    ['bytes=10-', { status: 206, start: 10, end: 100 }],
    ['bytes=90-500', { status: 206, start: 90, end: 100 }],
    ['bytes=-10', { status: 206, start: 90, end: 100 }],
    ['bytes=-500', { status: 206, start: 0, end: 100 }],
    ['bytes=100-', unsatisfiable],
    ['bytes=20-10', unsatisfiable],
    ['bytes=-0', unsatisfiable],
    ['bytes=0-1,5-6', wholeFile],
    ['bytes=-', wholeFile],
    ['lines=1-2', wholeFile],
  ]
  for (const [header, expected] of cases) {
    test(`parses ${header} for 100 bytes`, () => {
      assert.deepEqual(parseRangeHeader(header, 100), expected)
    })
  }

  test('keeps every random header within the file', () => {
    const unit = fc.constantFrom(...'0159-, e.', '9'.repeat(400))
    const property = fc.property(
      fc.string({ unit, maxLength: 6 }),
      fc.maxSafeNat(),
      (text, size) => {
        const { start, end } = parseRangeHeader(`bytes=${text}`, size)
        assert.ok(Number.isSafeInteger(start) && Number.isSafeInteger(end))
        assert.ok(start >= 0 && start <= end && end <= size)
      },
    )
    fc.assert(property, { seed: 20270108, numRuns: 5000 })
  })
})
