// The five tabs. Each is a stack that can show Folder and Search, so the tabs stay visible there.
import { createBottomTabNavigator } from '@react-navigation/bottom-tabs'
import { createNativeStackNavigator } from '@react-navigation/native-stack'
import { useBreakpoint } from '../hooks/use-breakpoint.js'
import { DownloadsScreen } from '../screens/downloads/DownloadsScreen.jsx'
import { FavoritesScreen } from '../screens/FavoritesScreen.jsx'
import { FolderScreen } from '../screens/folder/FolderScreen.jsx'
import { HistoryScreen } from '../screens/HistoryScreen.jsx'
import { LibrariesScreen } from '../screens/libraries/LibrariesScreen.jsx'
import { LicensesScreen } from '../screens/licenses/LicensesScreen.jsx'
import { SearchScreen } from '../screens/search/SearchScreen.jsx'
import { SettingsScreen } from '../screens/settings/SettingsScreen.jsx'
import { getTabRouteName } from './actions.js'
import { Sidebar } from './Sidebar.jsx'
import { STACK_PROPS } from './stack-props.jsx'
import { TabBar } from './TabBar.jsx'

const Tab = createBottomTabNavigator()
const Stack = createNativeStackNavigator()

const TABS = [
  { name: 'Libraries', icon: 'folder', component: LibrariesScreen },
  { name: 'Favorites', icon: 'heart', component: FavoritesScreen },
  { name: 'History', icon: 'clock', component: HistoryScreen },
  { name: 'Downloads', icon: 'download', component: DownloadsScreen },
  { name: 'Settings', icon: 'settings', component: SettingsScreen },
]

export function TabNavigator() {
  const hasTabBar = useBreakpoint() === 'tabs'
  return (
    <Tab.Navigator
      tabBar={(props) => (hasTabBar ? <TabBar {...props} /> : <Sidebar {...props} />)}
      screenOptions={{ headerShown: false, tabBarPosition: hasTabBar ? 'bottom' : 'left' }}
    >
      {TABS.map(({ name, icon, component }) => (
        <Tab.Screen key={name} name={getTabRouteName(name)} options={{ title: name, icon }}>
          {() => (
            <Stack.Navigator {...STACK_PROPS}>
              <Stack.Screen name={name} component={component} options={{ title: name }} />
              <Stack.Screen name="Folder" component={FolderScreen} />
              <Stack.Screen name="Search" component={SearchScreen} options={{ title: 'Search' }} />
              {name === 'Settings' && (
                <Stack.Screen
                  name="Licenses"
                  component={LicensesScreen}
                  options={{ title: 'License notices' }}
                />
              )}
            </Stack.Navigator>
          )}
        </Tab.Screen>
      ))}
    </Tab.Navigator>
  )
}
