// Parses SubRip and WebVTT text into plain-text cues.

const TIMESTAMP = /(?:(\d+):)?(\d{1,2}):(\d{1,2})(?:[.,](\d{1,3}))?/.source
const TIMING_LINE = new RegExp(`^\\s*${TIMESTAMP}\\s*-->\\s*${TIMESTAMP}`)
// HTML-like tags, WebVTT timestamps, and the SSA overrides that SubRip files often contain.
const MARKUP = /<\/?[a-z][^<>]*>|<[\d:.]+>|\{\\[^{}]*\}/gi
const ENTITIES = { amp: '&', lt: '<', gt: '>', nbsp: '\u00a0', lrm: '\u200e', rlm: '\u200f' }

const toMilliseconds = ([hours = '0', minutes, seconds, fraction = '0']) =>
  ((Number(hours) * 60 + Number(minutes)) * 60 + Number(seconds)) * 1000 +
  Number(fraction.padEnd(3, '0'))

const stripMarkup = (text) =>
  text.replace(MARKUP, '').replace(/&(amp|lt|gt|nbsp|lrm|rlm);/g, (_, name) => ENTITIES[name])

/** @returns {import('../records.js').Cue[]} Ordered by start time. */
export function parseCues(subtitleText) {
  const cues = []
  for (const block of subtitleText.replace(/\r\n?/g, '\n').split(/\n[ \t]*\n/)) {
    const lines = block.split('\n')
    const timingIndex = lines.findIndex((line) => TIMING_LINE.test(line))
    if (timingIndex === -1) continue

    const groups = TIMING_LINE.exec(lines[timingIndex]).slice(1)
    const text = stripMarkup(lines.slice(timingIndex + 1).join('\n')).trim()
    if (text === '') continue
    cues.push({
      startMs: toMilliseconds(groups.slice(0, 4)),
      endMs: toMilliseconds(groups.slice(4)),
      text,
    })
  }
  return cues.sort((first, second) => first.startMs - second.startMs)
}
