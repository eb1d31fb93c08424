// Stand-ins for the native commands of react-native-video and expo-libvlc-player. Import this
// before those libraries.
import { NativeModules } from 'react-native'
import { findNativeNames } from './native-source.js'

const createMethods = (names) =>
  Object.fromEntries(names.map((name) => [name, jest.fn(async () => {})]))

export const videoManager = createMethods(
  findNativeNames(
    'react-native-video',
    {
      android: ['android/src/main/java/com/brentvatne/react/VideoManagerModule.kt'],
      ios: ['ios/Video/RCTVideoManager.swift'],
    },
    /func? (\w+Cmd)\(/g,
  ),
)

export const vlcView = createMethods(
  findNativeNames(
    'expo-libvlc-player',
    {
      android: ['android/src/main/java/expo/modules/libvlcplayer/LibVlcPlayerModule.kt'],
      ios: ['ios/LibVlcPlayerModule.swift'],
    },
    /AsyncFunction\("(\w+)"\)/g,
  ),
)

NativeModules.VideoManager = videoManager
globalThis.expo.modules.ExpoLibVlcPlayer = { ViewPrototypes: { ExpoLibVlcPlayer: vlcView } }
