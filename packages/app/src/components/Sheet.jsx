// A modal panel: a bottom sheet in a narrow window, and a centered dialog in a wide one.
import { useEffect } from 'react'
import {
  KeyboardAvoidingView,
  Modal,
  Platform,
  Pressable,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native'
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler'
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { useBreakpoint } from '../hooks/use-breakpoint.js'
import { useKeyHandler } from '../hooks/use-key-handler.js'
import { motion } from '../theme.js'
import { IconButton } from './IconButton.jsx'
import { registerOpenSheet } from './sheet-store.js'
import { Text } from './Text.jsx'
import { ToastHost } from './ToastHost.jsx'

const ENTER_OFFSET = 48
const DISMISS_DISTANCE = 80

// These keys must not reach the screen below.
const BLOCKED_KEY_HANDLERS = Object.fromEntries(
  [' ', 'ArrowLeft', 'ArrowRight', 'ArrowUp', 'ArrowDown'].map((key) => [key, () => true]),
)

/**
 * iOS cannot present a modal while another is being dismissed, so a flow of several steps
 * replaces the children of one sheet.
 *
 * @param {object} props
 * @param {string} props.title The accessible name, and the heading unless `header` is given.
 * @param {import('react').ReactNode} [props.header]
 * @param {string} [props.page] The current step. Each step starts scrolled to the top.
 * @param {boolean} [props.isVisible]
 * @param {() => void} props.onClose
 */
export function Sheet({ isVisible = true, ...props }) {
  if (!isVisible) return null
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      aria-label={props.title}
      // On the web this fires when Escape is released, even if that press opened the sheet.
      onRequestClose={Platform.select({ native: props.onClose })}
    >
      <GestureHandlerRootView>
        <SheetPanel {...props} />
        <ToastHost isInSheet />
      </GestureHandlerRootView>
    </Modal>
  )
}

function SheetPanel({ title, header, page, onClose, children }) {
  const insets = useSafeAreaInsets()
  const isDialog = useBreakpoint() !== 'tabs'
  const opacity = useSharedValue(0)
  const offsetY = useSharedValue(isDialog ? 0 : ENTER_OFFSET)
  useKeyHandler({ ...BLOCKED_KEY_HANDLERS, Escape: () => void onClose() })

  useEffect(() => registerOpenSheet(), [])
  useEffect(() => {
    opacity.set(withTiming(1, { duration: motion.normal }))
    offsetY.set(withTiming(0, { duration: motion.normal }))
  }, [opacity, offsetY])

  const scrimStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }))
  const panelStyle = useAnimatedStyle(() => ({
    opacity: opacity.get(),
    transform: [{ translateY: offsetY.get() }],
  }))

  const dragGesture = Gesture.Pan()
    .enabled(!isDialog)
    .runOnJS(true)
    .activeOffsetY(8)
    .onUpdate(({ translationY }) => offsetY.set(Math.max(0, translationY)))
    .onEnd(({ translationY }) => {
      if (translationY > DISMISS_DISTANCE) onClose()
      else offsetY.set(withTiming(0, { duration: motion.fast }))
    })

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.container}>
      <View
        className={`flex-1 items-center ${isDialog ? 'justify-center pb-4' : 'justify-end'}`}
        style={{ paddingTop: insets.top + 16 }}
      >
        <Animated.View style={[styles.panel, isDialog && styles.dialog, panelStyle]}>
          <View
            className={`shrink overflow-hidden bg-bar ${isDialog ? 'rounded-2xl border border-line' : 'rounded-t-2xl'}`}
            style={{ paddingBottom: isDialog ? 0 : insets.bottom }}
            onAccessibilityEscape={onClose}
          >
            <GestureDetector gesture={dragGesture}>
              <View collapsable={false} className="py-2">
                {!isDialog && <View className="h-1 w-9 self-center rounded-full bg-track" />}
                <View className="flex-row items-center gap-2 pl-5 pr-2 pt-1">
                  <View className="flex-1">
                    {header ?? (
                      <Text variant="heading" role="heading" numberOfLines={3} className="my-2">
                        {title}
                      </Text>
                    )}
                  </View>
                  <IconButton icon="x" label="Close" color="soft" onPress={onClose} />
                </View>
              </View>
            </GestureDetector>
            <ScrollView
              key={page}
              keyboardShouldPersistTaps="handled"
              contentContainerClassName="pb-2"
            >
              {children}
            </ScrollView>
          </View>
        </Animated.View>
        <Animated.View style={[StyleSheet.absoluteFill, scrimStyle]}>
          <Pressable
            aria-hidden
            tabIndex={-1}
            onPress={onClose}
            className="flex-1 bg-black/60 web:cursor-default"
          />
        </Animated.View>
      </View>
    </KeyboardAvoidingView>
  )
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  // The scrim follows the panel in the tree, so that initial focus goes to the panel.
  panel: { zIndex: 1, flexShrink: 1, width: '100%', maxWidth: 560 },
  dialog: { maxWidth: 440 },
})
