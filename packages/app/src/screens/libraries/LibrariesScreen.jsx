// The start screen: the roots with their reachability, and the Continue shelf.
import { useIsFocused } from '@react-navigation/native'
import { useQuery } from '@tanstack/react-query'
import { useState } from 'react'
import { ScrollView, View } from 'react-native'
import { BrowseScreen } from '../../components/BrowseScreen.jsx'
import { Button } from '../../components/Button.jsx'
import { IconButton } from '../../components/IconButton.jsx'
import { Logo } from '../../components/Logo.jsx'
import { MenuRow } from '../../components/MenuRow.jsx'
import { SearchEntry } from '../../components/SearchEntry.jsx'
import { Sheet } from '../../components/Sheet.jsx'
import { TabHeader } from '../../components/TabHeader.jsx'
import { Text } from '../../components/Text.jsx'
import { useLibrary } from '../../hooks/platform.js'
import { useRoots } from '../../hooks/queries.js'
import { useBreakpoint } from '../../hooks/use-breakpoint.js'
import { useBottomPadding, usePageLayout } from '../../hooks/use-page-layout.js'
import { useRefreshControl } from '../../hooks/use-refresh-control.jsx'
import { useDirectoryPicker } from '../../roots/use-directory-picker.js'
import { ContinueShelf } from './ContinueShelf.jsx'
import { EmptyLibraries } from './EmptyLibraries.jsx'
import { RootCard } from './RootCard.jsx'
import { RootSheet } from './RootSheet.jsx'

export function LibrariesScreen({ navigation }) {
  const library = useLibrary()
  const roots = useRoots()
  const breakpoint = useBreakpoint()
  const hasSidebar = breakpoint === 'sidebar'
  // The rail and the sidebar show the logo themselves.
  const hasLogo = breakpoint === 'tabs'
  const { columnPadding } = usePageLayout()
  const paddingBottom = useBottomPadding()
  const pickDirectory = useDirectoryPicker()
  const [isAddMenuOpen, setIsAddMenuOpen] = useState(false)
  const [menuRootId, setMenuRootId] = useState(null)
  const menuRoot = roots.find((root) => root.id === menuRootId)

  // Runs each time the screen gains focus. The statuses arrive as a 'roots' event.
  const { refetch: probeRoots } = useQuery({
    queryKey: ['probe'],
    queryFn: () => library.probeRoots(),
    enabled: useIsFocused(),
  })
  const refreshControl = useRefreshControl(probeRoots)

  const addLocalAction = {
    label: 'Add local folder',
    icon: 'folder-plus',
    onPress: () => pickDirectory().then(() => setIsAddMenuOpen(false)),
  }
  const addShareAction = {
    label: 'Add SMB share',
    icon: 'server',
    onPress: () => {
      setIsAddMenuOpen(false)
      navigation.navigate('ShareForm')
    },
  }
  const addMenuAction = {
    label: 'Add library',
    icon: 'plus',
    onPress: () => setIsAddMenuOpen(true),
  }
  const addButton = hasSidebar ? (
    <Button {...addMenuAction} variant="outline" isCompact />
  ) : (
    <IconButton {...addMenuAction} size={26} className="-mr-2.5" />
  )

  return (
    <BrowseScreen>
      <TabHeader
        title={hasLogo ? 'Pleat' : 'Libraries'}
        leading={hasLogo && <Logo size={28} />}
        action={roots.length > 0 && addButton}
      />
      <ScrollView
        refreshControl={refreshControl}
        contentContainerStyle={{
          flexGrow: 1,
          paddingTop: 4,
          paddingHorizontal: columnPadding,
          paddingBottom,
        }}
      >
        {!hasSidebar && (
          <View className="mb-4">
            <SearchEntry />
          </View>
        )}
        {roots.length === 0 ? (
          <EmptyLibraries addLocalAction={addLocalAction} addShareAction={addShareAction} />
        ) : (
          <View className="gap-2">
            {hasLogo && (
              <Text variant="heading" role="heading" aria-level={2} className="mb-1 mt-2">
                Libraries
              </Text>
            )}
            {roots.map((root) => (
              <RootCard key={root.id} root={root} onShowMenu={() => setMenuRootId(root.id)} />
            ))}
            <ContinueShelf />
          </View>
        )}
      </ScrollView>
      <Sheet
        title="Add a library"
        isVisible={isAddMenuOpen}
        onClose={() => setIsAddMenuOpen(false)}
      >
        <MenuRow {...addLocalAction} />
        <MenuRow {...addShareAction} />
      </Sheet>
      {menuRoot && <RootSheet root={menuRoot} onClose={() => setMenuRootId(null)} />}
    </BrowseScreen>
  )
}
