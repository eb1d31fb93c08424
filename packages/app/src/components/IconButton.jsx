// A round 44-point button that shows only an icon. `label` is its accessible name.
import { Icon } from './Icon.jsx'
import { Touchable } from './Touchable.jsx'

export function IconButton({ icon, size = 22, color, isFilled, className = '', ...props }) {
  return (
    <Touchable
      className={`h-11 w-11 items-center justify-center rounded-full web:hover:bg-white/10 ${className}`}
      {...props}
    >
      <Icon name={icon} size={size} color={color} isFilled={isFilled} />
    </Touchable>
  )
}
