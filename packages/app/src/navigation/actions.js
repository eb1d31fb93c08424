// Navigation actions that also work outside the navigator, as in the item menu and the sidebar.
import { createNavigationContainerRef, StackActions } from '@react-navigation/native'

export const navigationRef = createNavigationContainerRef()

/** Each tab is a stack, whose route is named after its first screen. */
export const getTabRouteName = (screenName) => `${screenName}Tab`

function closeFullScreenRoutes() {
  const { index, key } = navigationRef.getRootState()
  if (index > 0) navigationRef.dispatch({ ...StackActions.popToTop(), target: key })
}

/** Dispatches `action` to the focused tab's stack. */
function dispatchToFocusedTab(action) {
  const tabsState = navigationRef.getRootState().routes[0].state
  closeFullScreenRoutes()
  navigationRef.dispatch({ ...action, target: tabsState.routes[tabsState.index].state.key })
}

/** @param {{ rootId: string, path: string, exact?: boolean, highlightedItemId?: string }} params */
export function pushFolderScreen(params) {
  // A second tap before the new screen covers the tile would add a second Back step.
  const isAlreadyOpen =
    JSON.stringify(navigationRef.getCurrentRoute().params) === JSON.stringify(params)
  if (!isAlreadyOpen) dispatchToFocusedTab(StackActions.push('Folder', params))
}

export function pushSearchScreen() {
  if (navigationRef.getCurrentRoute().name !== 'Search') {
    dispatchToFocusedTab(StackActions.push('Search'))
  }
}

export const showImageViewer = (params) => navigationRef.navigate('ImageViewer', params)

export const showPdfReader = (params) => navigationRef.navigate('PdfReader', params)

/** Switches to the tab whose first screen is `screenName`, and shows that screen. */
export function showTab(screenName) {
  const params = { screen: getTabRouteName(screenName), params: { screen: screenName, pop: true } }
  navigationRef.navigate('Tabs', params, { pop: true })
}

/** Returns whether there was a screen to go back to. */
export function goBack() {
  const canGoBack = navigationRef.isReady() && navigationRef.canGoBack()
  if (canGoBack) navigationRef.goBack()
  return canGoBack
}
