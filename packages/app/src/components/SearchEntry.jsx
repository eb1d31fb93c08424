// The two controls that open Search: one that looks like its field, and a header icon.
import { useBreakpoint } from '../hooks/use-breakpoint.js'
import { pushSearchScreen } from '../navigation/actions.js'
import { Icon } from './Icon.jsx'
import { IconButton } from './IconButton.jsx'
import { Text } from './Text.jsx'
import { Touchable } from './Touchable.jsx'

export const SEARCH_LABEL = 'Search all libraries'

export function SearchEntry() {
  return (
    <Touchable
      label={SEARCH_LABEL}
      onPress={pushSearchScreen}
      className="min-h-11 flex-row items-center gap-3 rounded-full border border-line bg-input px-4 web:hover:border-track"
    >
      <Icon name="search" size={18} color="soft" />
      <Text color="muted" numberOfLines={1} className="flex-1">
        {SEARCH_LABEL}
      </Text>
    </Touchable>
  )
}

/** Renders nothing beside the sidebar, where every screen has the search bar. */
export function SearchButton() {
  if (useBreakpoint() === 'sidebar') return null
  return (
    <IconButton
      icon="search"
      label={SEARCH_LABEL}
      color="soft"
      className="-mr-2.5"
      onPress={pushSearchScreen}
    />
  )
}
