// A labelled button. While `isBusy` it shows a spinner and ignores presses.
import { ActivityIndicator } from 'react-native'
import { colors } from '../theme.js'
import { Icon } from './Icon.jsx'
import { Text } from './Text.jsx'
import { Touchable } from './Touchable.jsx'

const VARIANTS = {
  primary: { classes: 'bg-accent web:!outline-white web:hover:bg-accent/90', color: 'white' },
  outline: { classes: 'border border-track web:hover:bg-white/5', color: 'ink' },
  danger: { classes: 'border border-bad web:hover:bg-bad/10', color: 'bad' },
  caution: { classes: 'border border-caution web:hover:bg-caution/10', color: 'caution' },
}

export function Button({
  label,
  icon,
  isIconFilled,
  variant = 'primary',
  isCompact = false,
  isBusy = false,
  onPress,
  className = '',
  ...props
}) {
  const { classes, color } = VARIANTS[variant]
  const sizeClasses = isCompact ? 'min-h-11 min-w-[68px] px-3' : 'min-h-12 px-5'
  return (
    <Touchable
      label={label}
      aria-busy={isBusy}
      onPress={isBusy ? undefined : onPress}
      className={`flex-row items-center justify-center gap-2 rounded-xl ${sizeClasses} ${classes} ${className}`}
      {...props}
    >
      {isBusy && <ActivityIndicator color={colors[color]} aria-hidden />}
      {icon && !isBusy && <Icon name={icon} size={18} color={color} isFilled={isIconFilled} />}
      <Text variant="label" weight="semibold" color={color} numberOfLines={1} className="shrink">
        {label}
      </Text>
    </Touchable>
  )
}
