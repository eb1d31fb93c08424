// A part of the Video Player that fades with the controls, and keeps them visible while in use.
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated'
import { motion } from '../../theme.js'

export function ControlGroup({ controls: { isVisible, showControls }, style, ...props }) {
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: withTiming(isVisible ? 1 : 0, { duration: motion.normal }),
  }))
  return (
    <Animated.View
      onTouchStart={showControls}
      onFocus={showControls}
      style={[style, { pointerEvents: isVisible ? 'auto' : 'none' }, fadeStyle]}
      {...props}
    />
  )
}
