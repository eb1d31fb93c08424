// A row that ends in a switch. The whole row is the touch target.
import { View } from 'react-native'
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated'
import { motion } from '../theme.js'
import { Touchable } from './Touchable.jsx'

const THUMB_TRAVEL = 20
const TIMING = { duration: motion.fast }

export function SwitchRow({ isOn, onChange, className = '', children, ...props }) {
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? THUMB_TRAVEL : 0, TIMING) }],
  }))

  return (
    <Touchable
      role="switch"
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      className={`min-h-11 flex-row items-center gap-3 ${className}`}
      {...props}
    >
      <View className="flex-1">{children}</View>
      <View
        className={`h-7 w-12 items-start rounded-full p-0.5 ${isOn ? 'bg-accent' : 'bg-track'}`}
      >
        <Animated.View style={thumbStyle}>
          <View className={`h-6 w-6 rounded-full ${isOn ? 'bg-white' : 'bg-soft'}`} />
        </Animated.View>
      </View>
    </Touchable>
  )
}
