// The base of every control: pressed, focused and disabled states, and right click as long press.
import { Pressable } from 'react-native'

const FOCUS_CLASSES =
  'web:outline-2 web:-outline-offset-2 web:outline-violet web:focus-visible:outline'

export function Touchable({
  label,
  role = 'button',
  isDisabled = false,
  onLongPress,
  className = '',
  ...props
}) {
  const handleContextMenu = (event) => {
    event.preventDefault()
    onLongPress()
  }

  // A browser activates only buttons with Space, but switches, radios and tabs need it too.
  const handleKeyDown = (event) => {
    if (event.key !== ' ' || isDisabled) return
    event.preventDefault()
    event.stopPropagation()
    props.onPress(event)
  }

  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={isDisabled}
      onLongPress={onLongPress}
      onContextMenu={onLongPress && handleContextMenu}
      onKeyDown={role === 'button' ? undefined : handleKeyDown}
      className={`active:opacity-70 ${FOCUS_CLASSES} ${isDisabled ? 'opacity-50' : ''} ${className}`}
      {...props}
    />
  )
}
