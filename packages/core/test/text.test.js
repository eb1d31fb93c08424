// Case folding and match ranges.
import assert from 'node:assert/strict'
import { describe, test } from 'node:test'
import { findMatchRange, foldText } from '../src/text.js'

describe('foldText', () => {
  const equivalentPairs = [
    ['Море', 'море'],
    ['Été', 'e\u0301te\u0301'],
    ['Straße', 'STRASSE'],
    ['ΟΔΟΣ', 'οδοσ'],
    ['İstanbul', 'istanbul'],
    ['が', 'か\u3099'],
  ]
  for (const [first, second] of equivalentPairs) {
    test(`folds ${first} and ${second} to the same text`, () => {
      assert.equal(foldText(first), foldText(second))
    })
  }
})

describe('findMatchRange', () => {
  const getMatchedText = (text, query) => text.slice(...findMatchRange(text, query))

  test('returns null without a match', () => {
    assert.equal(findMatchRange('bay.jpg', 'coast'), null)
  })

  test('includes the combining marks of a decomposed name', () => {
    assert.equal(getMatchedText('e\u0301te\u0301 cafe\u0301.jpg', 'CAFÉ'), 'cafe\u0301')
  })

  test('accounts for characters that fold to two', () => {
    assert.equal(getMatchedText('Straße Nord.jpg', 'nord'), 'Nord')
  })
})
