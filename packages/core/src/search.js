// Case-insensitive substring search over the file names, and optionally the paths, in the index.
import { z } from 'zod'
import { sortByName } from './folders/sort.js'
import { ITEM_COLUMNS } from './items/item-store.js'
import { foldText } from './text.js'
import { parseInput } from './validation.js'

export const SEARCH_RESULT_LIMIT = 500

const requestSchema = z.object({
  query: z.string().max(1000, 'A search can be at most 1,000 characters long.'),
  includePaths: z.boolean().nullish(),
  rootId: z.string().nullish(),
})

// CROSS JOIN fixes the join order, so only the items of matching directories are scanned.
const selectMatches = (condition) => `
  SELECT ${ITEM_COLUMNS} FROM directories CROSS JOIN items ON directoryId = directories.id
  WHERE rootId = coalesce(?, rootId)
    AND (? OR NOT (directories.isHidden OR items.isHidden))
    AND NOT isDir AND ${condition}
  LIMIT ${SEARCH_RESULT_LIMIT}`

const SELECT_BY_NAME = selectMatches(
  `foldedFileNames LIKE ? ESCAPE '\\' AND foldedName LIKE ? ESCAPE '\\'`,
)
const SELECT_BY_PATH = selectMatches(
  `(foldedPath LIKE ? ESCAPE '\\'
    OR foldedPath LIKE ? ESCAPE '\\' AND foldedFileNames LIKE ? ESCAPE '\\')
   AND foldedPath || foldedName LIKE ? ESCAPE '\\'`,
)

const toLikePattern = (text) => `%${text.replace(/[\\%_]/g, '\\$&')}%`

function buildNameQuery(text) {
  return { sql: SELECT_BY_NAME, terms: [text, text] }
}

// A match is either within the directory's path, or starts there and ends in the file name.
function buildPathQuery(typedText) {
  const text = typedText.replace(/ \/ |\\/g, '/')
  const nameIndex = text.lastIndexOf('/') + 1
  const terms = [text, text.slice(0, nameIndex), text.slice(nameIndex), text]
  return { sql: SELECT_BY_PATH, terms }
}

export function createSearch({ db, settings, itemStore, annotations }) {
  async function findMatches({ sql, terms }, rootId) {
    const { showHidden } = settings.getSettings()
    const rows = await db.query(sql, [rootId, showHidden, ...terms.map(toLikePattern)])
    return sortByName(rows.map(itemStore.createItem))
  }

  return async function search(request) {
    const { query, includePaths, rootId } = parseInput(requestSchema, request)
    const text = foldText(query.trim())
    // No name contains NUL, and SQLite would truncate the pattern there.
    if (text === '' || text.includes('\0')) return []

    const nameMatches = await findMatches(buildNameQuery(text), rootId)
    const pathMatches = includePaths ? await findMatches(buildPathQuery(text), rootId) : []
    // Name matches come first, so that the limit never drops one in favor of a path match.
    const itemsById = new Map([...nameMatches, ...pathMatches].map((item) => [item.id, item]))
    return annotations.annotateItems([...itemsById.values()].slice(0, SEARCH_RESULT_LIMIT))
  }
}
