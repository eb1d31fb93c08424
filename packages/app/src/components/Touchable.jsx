// The base of every control: pressed, focused and disabled states, and right click as long press.
import { Pressable } from 'react-native'

const FOCUS_CLASSES =
  'web:outline-2 web:-outline-offset-2 web:outline-violet web:focus-visible:outline'

const LONG_PRESS_ACTIONS = [{ name: 'longpress', label: 'Show options' }]

/** A mouse and a screen reader each have their own way to long-press. */
const getLongPressProps = (onLongPress) => ({
  onLongPress,
  accessibilityActions: LONG_PRESS_ACTIONS,
  onAccessibilityAction: onLongPress,
  onContextMenu(event) {
    event.preventDefault()
    onLongPress(event)
  },
})

export function Touchable({
  label,
  role = 'button',
  isDisabled = false,
  onLongPress,
  className = '',
  ...props
}) {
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
      // Android otherwise applies opacity to each child, so an icon shows through its thumbnail.
      needsOffscreenAlphaCompositing
      {...(onLongPress && getLongPressProps(onLongPress))}
      onKeyDown={role === 'button' ? undefined : handleKeyDown}
      className={`active:opacity-70 ${FOCUS_CLASSES} ${isDisabled ? 'opacity-50' : ''} ${className}`}
      {...props}
    />
  )
}
