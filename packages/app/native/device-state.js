// Reports the app's foreground state and the network type to the library.
import { NetworkStateType, addNetworkStateListener, getNetworkStateAsync } from 'expo-network'
import { AppState } from 'react-native'

/** The subscriptions last as long as the JavaScript runtime, as the library does. */
export async function watchDeviceState(library) {
  const reportAppState = (state) => library.setDeviceState({ isForeground: state !== 'background' })
  const reportNetworkState = ({ type }) =>
    library.setDeviceState({ isMetered: type === NetworkStateType.CELLULAR })

  AppState.addEventListener('change', reportAppState)
  addNetworkStateListener(reportNetworkState)
  await reportAppState(AppState.currentState)
  await reportNetworkState(await getNetworkStateAsync())
}
