// The SubRip and WebVTT parser.
import assert from 'node:assert/strict'
import { describe, test } from 'node:test'
import { parseCues } from '../src/subtitles/parse-cues.js'

describe('parseCues', () => {
  const expectedCues = [
    { startMs: 1500, endMs: 3000, text: 'First\nline' },
    { startMs: 61_000, endMs: 62_000, text: 'Second' },
  ]
  const subRip =
    '1\n00:00:01,500 --> 00:00:03,000\nFirst\nline\n\n2\n00:01:01,000 --> 00:01:02,000\nSecond\n'

  test('parses SubRip', () => {
    assert.deepEqual(parseCues(subRip), expectedCues)
  })

  const subRipVariants = {
    'CRLF line endings': subRip.replaceAll('\n', '\r\n'),
    'CR CR LF line endings': subRip.replaceAll('\n', '\r\r\n'),
    'trailing spaces': subRip.replaceAll('\n', ' \n'),
    'no blank line between cues': subRip.replace('\n\n', '\n'),
    'blank lines within a cue': subRip.replace('First', '\nFirst\n'),
  }
  for (const [description, text] of Object.entries(subRipVariants)) {
    test(`parses SubRip with ${description}`, () => {
      assert.deepEqual(parseCues(text), expectedCues)
    })
  }

  test('keeps a cue whose text is a number', () => {
    const cues = parseCues(subRip.replace('First\nline', '1984').replace('Second\n', '42'))
    assert.deepEqual(
      cues.map((cue) => cue.text),
      ['1984', '42'],
    )
  })

  test('parses WebVTT with a note, cue settings and no hours', () => {
    const webVtt =
      'WEBVTT\n\nNOTE x\n\n00:01.500 --> 00:03.000 line:0\nFirst\nline\n\nid\n01:01.000 --> 01:02.000\nSecond'
    assert.deepEqual(parseCues(webVtt), expectedCues)
  })

  test('strips markup and keeps other angle brackets', () => {
    const [cue] = parseCues('00:01.000 --> 00:02.000\n{\\an8}<i>1 < 2</i> &amp; 3 > 2')
    assert.equal(cue.text, '1 < 2 & 3 > 2')
  })
})
