// The files that match a query, with the match highlighted.
import { joinNames } from '@pleat/core/folders/flatten'
import { SEARCH_RESULT_LIMIT } from '@pleat/core/search'
import { useIsFocused } from '@react-navigation/native'
import { keepPreviousData, useQuery } from '@tanstack/react-query'
import { useCallback, useMemo } from 'react'
import { Keyboard } from 'react-native'
import { QueryStatus } from '../../components/QueryStatus.jsx'
import { StatusMessage } from '../../components/StatusMessage.jsx'
import { formatCount } from '../../format.js'
import { useLibrary } from '../../hooks/platform.js'
import { useRoot, useRoots } from '../../hooks/queries.js'
import { ItemList } from '../../lists/ItemList.jsx'
import { ItemRow } from '../../lists/ItemRow.jsx'
import { ListHeading } from '../../lists/ListHeading.jsx'
import { createItemRow } from '../../lists/rows.js'
import { formatResultLocation, splitPathQuery } from './result-location.js'

function getNoMatchHint({ isIndexing, includePaths }) {
  if (isIndexing) return 'Pleat is still indexing. Matches appear here as it finds them.'
  return includePaths
    ? 'Try a shorter part of the name.'
    : 'Try a shorter part of the name, or include folder paths.'
}

function getHeading({ matchCount, isIndexing }) {
  if (matchCount === SEARCH_RESULT_LIMIT) {
    return { title: `First ${matchCount} matches`, detail: 'Type more to narrow them' }
  }
  return {
    title: formatCount(matchCount, 'match', 'matches'),
    detail: isIndexing && 'Still indexing…',
  }
}

export function SearchResults({ query, includePaths, rootId }) {
  const library = useLibrary()
  const isIndexing = useRoots().some(
    (root) => root.indexProgress && (!rootId || root.id === rootId),
  )
  const searchQuery = useQuery({
    queryKey: ['listings', 'search', query, includePaths, rootId],
    queryFn: () => library.search({ query, includePaths, rootId }),
    enabled: useIsFocused(),
    placeholderData: keepPreviousData,
  })
  const rows = useMemo(() => searchQuery.data?.map(createItemRow), [searchQuery.data])
  const renderRow = useCallback(
    ({ items: [item] }) => <ResultRow item={item} query={query} includePaths={includePaths} />,
    [query, includePaths],
  )

  if (!rows) return <QueryStatus query={searchQuery} errorTitle="Couldn’t search" />
  if (rows.length === 0) {
    return (
      <StatusMessage
        icon="search"
        title="No matches"
        message={getNoMatchHint({ isIndexing, includePaths })}
      />
    )
  }
  return (
    <ItemList
      // New results start at the top.
      key={`${includePaths} ${rootId} ${query}`}
      rows={rows}
      renderRow={renderRow}
      sourceLabel={`Search for “${query}”`}
      onScrollBeginDrag={Keyboard.dismiss}
      ListHeaderComponent={<ListHeading {...getHeading({ matchCount: rows.length, isIndexing })} />}
    />
  )
}

function ResultRow({ item, query, includePaths }) {
  const root = useRoot(item.rootId)
  const queryNames = includePaths ? splitPathQuery(query) : []
  return (
    <ItemRow
      item={item}
      details={formatResultLocation(root?.displayName, item.parentPath, queryNames)}
      isLocation
      nameQuery={query}
      detailsQuery={joinNames(queryNames)}
    />
  )
}
