// A 36-point chip in a 44-point target: one of several choices, or an independent toggle.
import { View } from 'react-native'
import { Icon } from './Icon.jsx'
import { Text } from './Text.jsx'
import { Touchable } from './Touchable.jsx'

const UNSELECTED_STYLE = { classes: 'bg-input web:hover:bg-line', color: 'ink' }
const SELECTED_STYLES = {
  choice: { classes: 'bg-ink', color: 'page' },
  toggle: { classes: 'bg-accent/20', color: 'ink' },
}

export function Chip({
  label,
  icon,
  isSelected,
  variant = 'choice',
  isCompact = false,
  className = '',
  ...props
}) {
  const { classes, color } = isSelected ? SELECTED_STYLES[variant] : UNSELECTED_STYLE
  const isToggledOn = variant === 'toggle' && isSelected
  return (
    <Touchable
      label={label}
      role={variant === 'toggle' ? 'switch' : 'radio'}
      aria-checked={isSelected}
      className={`min-h-11 min-w-11 justify-center rounded-lg ${className}`}
      {...props}
    >
      <View
        className={`min-h-9 flex-row items-center justify-center rounded-lg ${isCompact ? 'gap-1 px-1.5' : 'gap-2 px-3'} ${classes}`}
      >
        {icon && <Icon name={icon} size={16} color={isToggledOn ? 'violet' : color} />}
        <Text variant="label" color={color} numberOfLines={1} className="shrink">
          {label}
        </Text>
        {isToggledOn && <Icon name="check" size={16} color="violet" />}
      </View>
    </Touchable>
  )
}
