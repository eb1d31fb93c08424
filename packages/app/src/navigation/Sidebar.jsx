// The navigation bar of a wide window: a rail, or a sidebar that also lists the roots.
import { ScrollView, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { Icon } from '../components/Icon.jsx'
import { Logo } from '../components/Logo.jsx'
import { Text } from '../components/Text.jsx'
import { Touchable } from '../components/Touchable.jsx'
import { useRoots } from '../hooks/queries.js'
import { useBreakpoint } from '../hooks/use-breakpoint.js'
import { getRootIcon, getRootStatus } from '../roots/root-status.js'
import { RootStatusLabel } from '../roots/RootStatusLabel.jsx'
import { sizes } from '../theme.js'
import { getTabRouteName, pushFolderScreen, pushSearchScreen, showTab } from './actions.js'
import { TabButton } from './TabButton.jsx'
import { getTabEntries } from './tabs.js'

export function Sidebar(props) {
  const { top, bottom, left } = useSafeAreaInsets()
  const breakpoint = useBreakpoint()
  const isRail = breakpoint === 'rail'
  const tabs = getTabEntries(props)

  return (
    <View
      className="border-r border-line bg-bar"
      style={{
        width: sizes[breakpoint] + left,
        paddingTop: top,
        paddingBottom: bottom,
        paddingLeft: left,
      }}
    >
      <View className={`h-14 flex-row items-center gap-3 ${isRail ? 'justify-center' : 'px-6'}`}>
        <Logo size={28} />
        {!isRail && (
          <Text variant="title" weight="bold">
            Pleat
          </Text>
        )}
      </View>
      <ScrollView showsVerticalScrollIndicator={false} contentContainerClassName="grow">
        <View
          role="tablist"
          aria-orientation="vertical"
          className={`grow ${isRail ? 'pb-2' : 'px-3 pb-3 pt-2'}`}
        >
          {isRail ? (
            <RailEntries tabs={tabs} />
          ) : (
            <SidebarEntries tabs={tabs} navigation={props.navigation} />
          )}
        </View>
      </ScrollView>
    </View>
  )
}

function RailEntries({ tabs }) {
  return tabs.map((tab, index) => (
    <TabButton
      key={tab.label}
      {...tab}
      className={`min-h-14 ${index === tabs.length - 1 ? 'mt-auto' : ''}`}
    />
  ))
}

function SidebarEntries({ tabs, navigation }) {
  const roots = useRoots()
  const { topRoute } = tabs.find((tab) => tab.isSelected)

  // Search has its own entry here, so a tab never appears selected on it or returns to it.
  const [librariesEntry, ...otherEntries] = tabs.map((tab) =>
    tab.topRoute?.name === 'Search' ? (
      <SidebarEntry
        key={tab.label}
        {...tab}
        isSelected={false}
        onPress={() => showTab(tab.label)}
      />
    ) : (
      <SidebarEntry key={tab.label} {...tab} />
    ),
  )

  const openRoot = (root) => {
    navigation.navigate(getTabRouteName('Libraries'))
    pushFolderScreen({ rootId: root.id, path: '/' })
  }

  return (
    <>
      {librariesEntry}
      {roots.map((root) => (
        <RootEntry
          key={root.id}
          root={root}
          isSelected={topRoute?.params?.rootId === root.id}
          onPress={() => openRoot(root)}
        />
      ))}
      <SidebarEntry
        label="Search"
        icon="search"
        isSelected={topRoute?.name === 'Search'}
        onPress={pushSearchScreen}
      />
      {otherEntries.slice(0, -1)}
      <View className="grow" />
      {otherEntries.at(-1)}
    </>
  )
}

function SidebarEntry({ label, icon, isSelected, onPress }) {
  return (
    <Touchable
      role="tab"
      label={label}
      aria-selected={isSelected}
      onPress={onPress}
      className={`min-h-12 flex-row items-center gap-4 rounded-lg px-3 ${isSelected ? 'bg-input' : 'web:hover:bg-white/5'}`}
    >
      <Icon name={icon} size={24} color={isSelected ? 'violet' : 'muted'} />
      <Text variant="label" color={isSelected ? 'ink' : 'soft'}>
        {label}
      </Text>
    </Touchable>
  )
}

function RootEntry({ root, isSelected, onPress }) {
  const color = isSelected ? 'violet' : 'soft'
  return (
    <Touchable
      role="tab"
      label={`${root.displayName}, ${getRootStatus(root).label}`}
      aria-selected={isSelected}
      onPress={onPress}
      className="min-h-11 flex-row items-center gap-2 rounded-lg pl-7 pr-2 web:hover:bg-white/5"
    >
      <Icon name={getRootIcon(root)} size={16} color={color} />
      <Text variant="label" color={color} numberOfLines={1} className="flex-1">
        {root.displayName}
      </Text>
      <RootStatusLabel root={root} variant="tab" />
    </Touchable>
  )
}
