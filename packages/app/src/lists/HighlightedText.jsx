// Text with the first match of a search query highlighted.
import { findMatchRange } from '@pleat/core/text'
import { Text } from '../components/Text.jsx'

export function HighlightedText({ text, query, variant, ...props }) {
  const range = query ? findMatchRange(text, query) : null
  if (!range) {
    return (
      <Text variant={variant} {...props}>
        {text}
      </Text>
    )
  }
  const [start, end] = range
  return (
    <Text variant={variant} {...props}>
      {text.slice(0, start)}
      <Text
        testID="search-match"
        variant={variant}
        weight="semibold"
        color="violet"
        className="rounded bg-accent/20"
      >
        {text.slice(start, end)}
      </Text>
      {text.slice(end)}
    </Text>
  )
}
