// A horizontal bar that is filled to `fraction`, from 0 to 1.
import { View } from 'react-native'
import { colors } from '../theme.js'

export function ProgressBar({ fraction, label, color = 'accent', className = 'h-1 rounded-full' }) {
  const percent = Math.min(1, Math.max(0, fraction)) * 100
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.floor(percent)}
      className={`overflow-hidden bg-track ${className}`}
    >
      <View className="h-full" style={{ width: `${percent}%`, backgroundColor: colors[color] }} />
    </View>
  )
}
