// A decorative icon: a Feather outline, or an Ionicons shape if `isFilled`.
import Feather from '@expo/vector-icons/Feather'
import Ionicons from '@expo/vector-icons/Ionicons'
import { colors } from '../theme.js'

export function Icon({ name, size = 20, color = 'ink', isFilled = false }) {
  const Family = isFilled ? Ionicons : Feather
  return <Family name={name} size={size} color={colors[color]} aria-hidden />
}
