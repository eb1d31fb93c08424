// A row of a sheet: an action, or one of several choices if `isSelected` is given.
import { Icon } from './Icon.jsx'
import { Text } from './Text.jsx'
import { Touchable } from './Touchable.jsx'

export function MenuRow({ icon, label, detail, isSelected, isDestructive = false, ...props }) {
  const emphasisColor = (isDestructive && 'bad') || (isSelected && 'violet')
  return (
    <Touchable
      label={label}
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      className="min-h-14 flex-row items-center gap-4 px-5 py-2 web:hover:bg-white/5"
      {...props}
    >
      {icon && <Icon name={icon} size={22} color={emphasisColor || 'soft'} />}
      <Text color={emphasisColor || 'ink'} numberOfLines={2} className="flex-1">
        {label}
      </Text>
      {detail ? (
        <Text variant="caption" color="muted">
          {detail}
        </Text>
      ) : null}
      {isSelected && <Icon name="check" color="violet" />}
    </Touchable>
  )
}
