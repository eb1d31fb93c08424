// Case folding for search, and sort keys for natural order.

/**
 * Folds case and Unicode normalization in any script; SQLite folds only ASCII. The result is upper
 * case because that mapping is context-free ("ς" and "σ" both become "Σ").
 */
export function foldText(text) {
  // Lower-casing the Turkish "İ" leaves a combining dot, which would prevent a match with "i".
  return text.toLowerCase().replaceAll('i\u0307', 'i').toUpperCase().normalize('NFC')
}

/** @returns {[start: number, end: number] | null} The first match of `query`, as indexes in `text`. */
export function findMatchRange(text, query) {
  const foldedQuery = foldText(query.trim())
  const foldedStart = foldedQuery ? foldText(text).indexOf(foldedQuery) : -1
  if (foldedStart === -1) return null
  const foldedEnd = foldedStart + foldedQuery.length
  return [getUnfoldedIndex(text, foldedStart), getUnfoldedIndex(text, foldedEnd)]
}

// Folding can change a string's length, so an index in the folded text must be mapped back.
function getUnfoldedIndex(text, foldedIndex) {
  let index = 0
  while (index < text.length && foldText(text.slice(0, index + 1)).length <= foldedIndex) index++
  return index
}

/**
 * Returns a key whose code-unit order is natural order: case and accents are ignored, and numbers
 * compare by value. Intl.Collator is too slow on Hermes for large directories.
 */
export function getNaturalSortKey(text) {
  return (
    text
      .toLowerCase()
      .normalize('NFKD')
      .replace(/[\u0300-\u036f]/g, '')
      // A dot sorts first, so that "a.jpg" precedes "a 2.jpg".
      .replaceAll('.', '\u0001')
      // A length prefix makes a longer number sort after a shorter one.
      .replace(/0*(\d+)/g, (_, digits) => `0${String.fromCharCode(digits.length)}${digits}`)
  )
}
