// The root stack: the tabs, and the full-screen routes that cover them.
import { DarkTheme, NavigationContainer } from '@react-navigation/native'
import { createNativeStackNavigator } from '@react-navigation/native-stack'
import { useKeyHandler } from '../hooks/use-key-handler.js'
import { DirectoryChooserScreen } from '../screens/DirectoryChooserScreen.jsx'
import { ShareFormScreen } from '../screens/share-form/ShareFormScreen.jsx'
import { colors } from '../theme.js'
import { ImageViewerScreen } from '../viewers/image/ImageViewerScreen.jsx'
import { PdfReaderScreen } from '../viewers/pdf/PdfReaderScreen.jsx'
import { goBack, navigationRef } from './actions.js'
import { STACK_PROPS } from './stack-props.jsx'
import { TabNavigator } from './TabNavigator.jsx'

const Stack = createNativeStackNavigator()

const THEME = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, background: colors.page, card: colors.bar },
}

// In a viewer, a horizontal swipe changes the page instead of going back.
const VIEWER_OPTIONS = { animation: 'fade', fullScreenGestureEnabled: false }

const DOCUMENT_TITLE = {
  formatter: (options) => (options?.title ? `${options.title} – Pleat` : 'Pleat'),
}

/** @param {{ onBrowseScreenChange: (isBrowseScreen: boolean) => void }} props */
export function RootNavigator({ onBrowseScreenChange }) {
  useKeyHandler({ Escape: goBack })

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={THEME}
      documentTitle={DOCUMENT_TITLE}
      onStateChange={(state) => onBrowseScreenChange(state.index === 0)}
    >
      <Stack.Navigator {...STACK_PROPS}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen name="ShareForm" component={ShareFormScreen} />
        <Stack.Screen name="DirectoryChooser" component={DirectoryChooserScreen} />
        <Stack.Group screenOptions={VIEWER_OPTIONS}>
          <Stack.Screen name="ImageViewer" component={ImageViewerScreen} />
          <Stack.Screen
            name="PdfReader"
            component={PdfReaderScreen}
            options={({ route }) => ({ title: route.params.item.name })}
          />
        </Stack.Group>
      </Stack.Navigator>
    </NavigationContainer>
  )
}
