// Searches the file names of all roots as the user types.
import { useState } from 'react'
import { KeyboardAvoidingView, View } from 'react-native'
import { BackButton } from '../../components/BackButton.jsx'
import { BrowseScreen } from '../../components/BrowseScreen.jsx'
import { Chip } from '../../components/Chip.jsx'
import { HorizontalScrollView } from '../../components/HorizontalScrollView.jsx'
import { StatusMessage } from '../../components/StatusMessage.jsx'
import { SwitchRow } from '../../components/SwitchRow.jsx'
import { Text } from '../../components/Text.jsx'
import { useRoots } from '../../hooks/queries.js'
import { useBreakpoint } from '../../hooks/use-breakpoint.js'
import { useDebouncedValue } from '../../hooks/use-debounced-value.js'
import { usePageLayout } from '../../hooks/use-page-layout.js'
import { SearchField } from './SearchField.jsx'
import { SearchResults } from './SearchResults.jsx'

const TYPING_DELAY_MS = 100

export function SearchScreen() {
  const roots = useRoots()
  const hasSidebar = useBreakpoint() === 'sidebar'
  const padding = { paddingHorizontal: usePageLayout().columnPadding }
  const [text, setText] = useState('')
  const [includePaths, setIncludePaths] = useState(false)
  const [selectedRootId, setSelectedRootId] = useState(undefined)
  const query = useDebouncedValue(text.trim(), TYPING_DELAY_MS)
  const rootId = roots.find((root) => root.id === selectedRootId)?.id
  const field = <SearchField value={text} onChangeText={setText} />

  return (
    // The window is edge-to-edge, so the keyboard does not resize it on Android either.
    <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
      <BrowseScreen searchBar={field}>
        <View style={padding}>
          <View className="min-h-14 flex-row items-center">
            <BackButton />
            <View className="flex-1">
              {hasSidebar ? (
                <Text variant="display" role="heading">
                  Search
                </Text>
              ) : (
                field
              )}
            </View>
          </View>
          <SwitchRow
            label="Include folder paths"
            isOn={includePaths}
            onChange={setIncludePaths}
            className="rounded-lg"
          >
            <Text variant="label">Include folder paths</Text>
          </SwitchRow>
        </View>
        {roots.length > 0 && (
          <View role="radiogroup" aria-label="Library">
            <HorizontalScrollView contentContainerStyle={[padding, { gap: 8, paddingVertical: 4 }]}>
              <Chip label="All" isSelected={!rootId} onPress={() => setSelectedRootId(undefined)} />
              {roots.map((root) => (
                <Chip
                  key={root.id}
                  label={root.displayName}
                  isSelected={root.id === rootId}
                  onPress={() => setSelectedRootId(root.id)}
                  className="max-w-56"
                />
              ))}
            </HorizontalScrollView>
          </View>
        )}
        {query === '' ? (
          <StatusMessage
            icon="search"
            title="Find a file by name"
            message="Type any part of a name. Search also works while a share is offline."
          />
        ) : (
          <SearchResults query={query} includePaths={includePaths} rootId={rootId} />
        )}
      </BrowseScreen>
    </KeyboardAvoidingView>
  )
}
