// The root component, shared by the phone, desktop and dev entry points.
import './global.css'
import { StatusBar } from 'expo-status-bar'
import { useState } from 'react'
import { View } from 'react-native'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { SafeAreaProvider } from 'react-native-safe-area-context'
import { StatusMessage } from './components/StatusMessage.jsx'
import { ToastHost } from './components/ToastHost.jsx'
import { useStartup } from './hooks/use-startup.js'
import { ItemMenuProvider } from './item-menu/ItemMenuProvider.jsx'
import { RootNavigator } from './navigation/RootNavigator.jsx'
import { PlatformProvider } from './PlatformProvider.jsx'
import { PlaybackProvider } from './playback/PlaybackProvider.jsx'
import { PlayerOverlay, PlayerUnderlay } from './playback/PlayerOverlay.jsx'
import { PdfThumbnailRenderer } from './viewers/pdf/PdfThumbnailRenderer.jsx'

/**
 * @param {object} props
 * @param {object | Promise<object>} props.library
 * @param {import('./platform-interfaces.js').Players} props.players
 * @param {import('./platform-interfaces.js').Device} props.device
 */
export function App({ library: libraryPromise, players, device }) {
  const { library, queryClient, error } = useStartup(libraryPromise)
  const [isBrowseScreen, setIsBrowseScreen] = useState(true)

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <StatusBar style="light" />
        <View className="flex-1 overflow-hidden bg-page">
          {error && (
            <StatusMessage
              icon="alert-circle"
              title="Pleat couldn’t start"
              message={error.message}
            />
          )}
          {library && (
            <PlatformProvider
              library={library}
              players={players}
              device={device}
              queryClient={queryClient}
            >
              <ItemMenuProvider>
                <PlaybackProvider>
                  <PlayerUnderlay>
                    <RootNavigator onBrowseScreenChange={setIsBrowseScreen} />
                  </PlayerUnderlay>
                  <PlayerOverlay isBrowseScreen={isBrowseScreen} />
                </PlaybackProvider>
                <PdfThumbnailRenderer />
                <ToastHost />
              </ItemMenuProvider>
            </PlatformProvider>
          )}
        </View>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  )
}
