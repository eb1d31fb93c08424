// A tab's icon above its label, in the tab bar and the rail.
import { Icon } from '../components/Icon.jsx'
import { Text } from '../components/Text.jsx'
import { Touchable } from '../components/Touchable.jsx'

export function TabButton({ label, icon, isSelected, onPress, className }) {
  const color = isSelected ? 'violet' : 'muted'
  return (
    <Touchable
      role="tab"
      label={label}
      aria-selected={isSelected}
      onPress={onPress}
      className={`items-center justify-center gap-1 web:hover:bg-white/5 ${className}`}
    >
      <Icon name={icon} size={22} color={color} />
      <Text variant="tab" color={color} numberOfLines={1} maxFontSizeMultiplier={1.15}>
        {label}
      </Text>
    </Touchable>
  )
}
