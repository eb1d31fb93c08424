// Derives the entries of the tab bar and the sidebar from the tab navigator's props.

export function getTabEntries({ state, descriptors, navigation }) {
  return state.routes.map((route, index) => ({
    label: descriptors[route.key].options.title,
    icon: descriptors[route.key].options.icon,
    isSelected: index === state.index,
    topRoute: route.state?.routes.at(-1),
    onPress() {
      // The focused tab's stack pops to its first screen on this event.
      navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true })
      if (index !== state.index) navigation.navigate(route.name)
    },
  }))
}
