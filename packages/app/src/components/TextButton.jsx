// A low-emphasis button that is only a violet label.
import { Text } from './Text.jsx'
import { Touchable } from './Touchable.jsx'

export function TextButton({ label, ...props }) {
  return (
    <Touchable
      label={label}
      className="-mx-2 min-h-11 min-w-11 items-center justify-center rounded-lg px-2 web:hover:bg-white/5"
      {...props}
    >
      <Text variant="label" color="violet">
        {label}
      </Text>
    </Touchable>
  )
}
