// Formats a search result's directory so that it fits a phone and still shows the match.
import { joinNames } from '@pleat/core/folders/flatten'
import { splitPath } from '@pleat/core/paths'
import { findMatchRange } from '@pleat/core/text'

const MAX_UNSHORTENED_DEPTH = 3
const TRAILING_NAME_COUNT = 2
const ELLIPSIS = '…'

/** Splits a query such as "2023/beach" or "2023 / beach" into directory names. */
export const splitPathQuery = (query) => query.split(/\s*[\\/]\s*/).filter(Boolean)

/** Returns "Photos / … / Summer / Coast". Names that match one of `queryNames` are never elided. */
export function formatResultLocation(rootName, parentPath, queryNames) {
  const names = splitPath(parentPath)
  const isShown = (name, index) =>
    names.length <= MAX_UNSHORTENED_DEPTH ||
    index >= names.length - TRAILING_NAME_COUNT ||
    queryNames.some((queryName) => findMatchRange(name, queryName))
  const shortenedNames = names
    .map((name, index) => (isShown(name, index) ? name : ELLIPSIS))
    .filter((name, index, all) => name !== ELLIPSIS || all[index - 1] !== ELLIPSIS)
  return joinNames([rootName, ...shortenedNames])
}
