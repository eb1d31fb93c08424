// A gradient behind a bar of controls, which keeps them readable over a bright picture.
import { Platform, StyleSheet, View } from 'react-native'

const OVERHANG = 72
const GRADIENT_PROPERTY = Platform.OS === 'web' ? 'backgroundImage' : 'experimental_backgroundImage'
const COLOR_STOPS =
  'rgba(0, 0, 0, 0.82) 0%, rgba(0, 0, 0, 0.68) 35%, rgba(0, 0, 0, 0.36) 62%, ' +
  'rgba(0, 0, 0, 0.1) 84%, rgba(0, 0, 0, 0) 100%'

/** @param {{ edge: 'top' | 'bottom' }} props The window edge that the parent bar is on. */
export const Scrim = ({ edge }) => <View style={[styles.scrim, styles[edge]]} />

const styles = StyleSheet.create({
  scrim: { position: 'absolute', left: 0, right: 0, pointerEvents: 'none' },
  top: {
    top: 0,
    bottom: -OVERHANG,
    [GRADIENT_PROPERTY]: `linear-gradient(to bottom, ${COLOR_STOPS})`,
  },
  bottom: {
    top: -OVERHANG,
    bottom: 0,
    [GRADIENT_PROPERTY]: `linear-gradient(to top, ${COLOR_STOPS})`,
  },
})
