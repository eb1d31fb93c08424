// The root stack: the tabs, and the full-screen routes that cover them.
import { DarkTheme, NavigationContainer } from '@react-navigation/native'
import { createNativeStackNavigator } from '@react-navigation/native-stack'
import { useKeyHandler } from '../hooks/use-key-handler.js'
import { colors } from '../theme.js'
import { goBack, navigationRef } from './actions.js'
import { STACK_PROPS } from './stack-props.jsx'
import { TabNavigator } from './TabNavigator.jsx'

const Stack = createNativeStackNavigator()

const THEME = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, background: colors.page, card: colors.bar },
}

const DOCUMENT_TITLE = {
  formatter: (options) => (options?.title ? `${options.title} – Pleat` : 'Pleat'),
}

/** @param {{ onBrowseScreenChange?: (isBrowseScreen: boolean) => void }} props */
export function RootNavigator({ onBrowseScreenChange }) {
  useKeyHandler({ Escape: goBack })

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={THEME}
      documentTitle={DOCUMENT_TITLE}
      onStateChange={(state) => onBrowseScreenChange?.(state.index === 0)}
    >
      <Stack.Navigator {...STACK_PROPS}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
      </Stack.Navigator>
    </NavigationContainer>
  )
}
