// The title, breadcrumb and view controls: three rows, or one on a wide or short page.
import { useMemo } from 'react'
import { View } from 'react-native'
import { BackButton } from '../../components/BackButton.jsx'
import { IconButton } from '../../components/IconButton.jsx'
import { ScreenTitle } from '../../components/ScreenTitle.jsx'
import { SearchButton } from '../../components/SearchEntry.jsx'
import { SortButton } from '../../components/SortButton.jsx'
import { usePageLayout } from '../../hooks/use-page-layout.js'
import { useWindowClass } from '../../hooks/use-window-class.js'
import { ListToolbar } from '../../lists/ListToolbar.jsx'
import { Breadcrumb } from './Breadcrumb.jsx'
import { TAG_SORT_KEYS } from './use-view-tags.js'
import { formatItemCount, getViewItems, isTrack } from './view.js'
import { ViewModeSwitcher } from './ViewModeSwitcher.jsx'

const SINGLE_ROW_MIN_WIDTH = 880
const FILE_SORT_KEYS = ['name', 'date', 'size']

/** `view` is null while the directory is loading or has failed to open. */
export function FolderHeader({ title, view, banner, onPrefChange, onRefresh }) {
  const { width, gutter } = usePageLayout()
  const windowClass = useWindowClass()
  const isShort = windowClass === 'short'
  const isSingleRow = isShort || width >= SINGLE_ROW_MIN_WIDTH
  const padding = { paddingHorizontal: gutter }

  return (
    <View>
      <View className="min-h-14 flex-row items-center" style={padding}>
        <BackButton />
        {view && isSingleRow ? (
          <>
            <View className="mr-2 flex-1">
              <Breadcrumb view={view} />
            </View>
            <ViewToolbar view={view} hasSummary={!isShort} onPrefChange={onPrefChange} />
          </>
        ) : (
          <ScreenTitle>{title}</ScreenTitle>
        )}
        {/* A mouse cannot pull to refresh. */}
        {windowClass === 'large' && (
          <IconButton
            icon="rotate-cw"
            label="Refresh"
            size={18}
            color="soft"
            className="ml-1"
            onPress={onRefresh}
          />
        )}
        <SearchButton />
      </View>
      {view && !isSingleRow && <Breadcrumb view={view} gutter={gutter} />}
      {banner ? (
        <View className="py-1" style={padding}>
          {banner}
        </View>
      ) : null}
      {view && !isSingleRow && (
        <ViewToolbar view={view} gutter={gutter} onPrefChange={onPrefChange} />
      )}
    </View>
  )
}

function ViewToolbar({ view, gutter, hasSummary = true, onPrefChange }) {
  const { viewMode, sortKey, sortDir } = view.pref
  const { summary, hasTracks } = useMemo(() => {
    const items = getViewItems(view)
    return { summary: formatItemCount(items, view.pref.viewMode), hasTracks: items.some(isTrack) }
  }, [view])

  return (
    <ListToolbar summary={hasSummary && !view.isPartial && summary} paddingHorizontal={gutter}>
      <SortButton
        sortKeys={
          hasTracks || TAG_SORT_KEYS.includes(sortKey)
            ? [...FILE_SORT_KEYS, ...TAG_SORT_KEYS]
            : FILE_SORT_KEYS
        }
        sortKey={sortKey}
        sortDir={sortDir}
        onChange={onPrefChange}
      />
      <ViewModeSwitcher viewMode={viewMode} onChange={(mode) => onPrefChange({ viewMode: mode })} />
    </ListToolbar>
  )
}
