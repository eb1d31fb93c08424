// Parses SubRip and WebVTT text into plain-text cues.

const TIMESTAMP = /(?:(\d+):)?(\d{1,2}):(\d{1,2})(?:[.,](\d{1,3}))?/.source
const TIMING_LINE = new RegExp(`^${TIMESTAMP}\\s*-->\\s*${TIMESTAMP}`)
// HTML-like tags, WebVTT timestamps, and the SSA overrides that SubRip files often contain.
const MARKUP = /<\/?[a-z][^<>]*>|<[\d:.]+>|\{\\[^{}]*\}/gi
const ENTITIES = { amp: '&', lt: '<', gt: '>', nbsp: '\u00a0', lrm: '\u200e', rlm: '\u200f' }

const toMilliseconds = ([hours = '0', minutes, seconds, fraction = '0']) =>
  ((Number(hours) * 60 + Number(minutes)) * 60 + Number(seconds)) * 1000 +
  Number(fraction.padEnd(3, '0'))

const stripMarkup = (text) =>
  text.replace(MARKUP, '').replace(/&(amp|lt|gt|nbsp|lrm|rlm);/g, (_, name) => ENTITIES[name])

/** Splits at timing lines, because SubRip files often have missing or extra blank lines. */
function splitCueBlocks(lines) {
  const blocks = []
  for (const line of lines) {
    const timing = TIMING_LINE.exec(line)
    if (timing) blocks.push({ timestampParts: timing.slice(1), bodyLines: [] })
    else blocks.at(-1)?.bodyLines.push(line)
  }
  return blocks
}

// After a blank line come notes and the next cue's identifier.
function getWebVttTextLines(bodyLines) {
  const blankIndex = bodyLines.indexOf('')
  return blankIndex === -1 ? bodyLines : bodyLines.slice(0, blankIndex)
}

// A number on the last line is the next cue's counter.
const getSubRipTextLines = (bodyLines, isLastCue) =>
  !isLastCue && /^\d+$/.test(bodyLines.at(-1)) ? bodyLines.slice(0, -1) : bodyLines

/** @returns {import('../records.js').Cue[]} Ordered by start time. */
export function parseCues(subtitleText) {
  // Converting line endings twice leaves CR CR LF.
  const lines = subtitleText.split(/\r{0,2}\n|\r/).map((line) => line.trim())
  const getTextLines = /^\s*WEBVTT/.test(subtitleText) ? getWebVttTextLines : getSubRipTextLines
  const blocks = splitCueBlocks(lines)

  const cues = blocks.map(({ timestampParts, bodyLines }, index) => {
    const textLines = getTextLines(bodyLines, index === blocks.length - 1)
    return {
      startMs: toMilliseconds(timestampParts.slice(0, 4)),
      endMs: toMilliseconds(timestampParts.slice(4)),
      text: stripMarkup(textLines.filter(Boolean).join('\n')).trim(),
    }
  })
  return cues
    .filter((cue) => cue.text !== '')
    .sort((first, second) => first.startMs - second.startMs)
}
