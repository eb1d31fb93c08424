// The tabs.
import { createBottomTabNavigator } from '@react-navigation/bottom-tabs'
import { LibrariesScreen } from '../screens/libraries/LibrariesScreen.jsx'
import { getTabRouteName } from './actions.js'

const Tab = createBottomTabNavigator()

export function TabNavigator() {
  return (
    <Tab.Navigator screenOptions={{ headerShown: false }}>
      <Tab.Screen
        name={getTabRouteName('Libraries')}
        component={LibrariesScreen}
        options={{ title: 'Libraries' }}
      />
    </Tab.Navigator>
  )
}
