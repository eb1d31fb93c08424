// An inline warning or error, with an optional action.
import { View } from 'react-native'
import { Button } from './Button.jsx'
import { Icon } from './Icon.jsx'
import { Text } from './Text.jsx'

const SEVERITIES = {
  warning: { classes: 'bg-caution/[0.12]', color: 'caution', titleColor: 'ink' },
  error: { classes: 'bg-bad/[0.12]', color: 'bad', titleColor: 'bad' },
}

export function Banner({ severity = 'error', icon = 'alert-circle', title, message, action }) {
  const { classes, color, titleColor } = SEVERITIES[severity]
  return (
    <View
      role="alert"
      aria-live="polite"
      className={`flex-row gap-3 rounded-xl px-3 ${action ? 'items-center py-2' : 'py-3'} ${classes}`}
    >
      <Icon name={icon} color={color} />
      <View className="flex-1 gap-0.5">
        <Text variant="label" weight="semibold" color={titleColor}>
          {title}
        </Text>
        <Text variant="caption" color="soft">
          {message}
        </Text>
      </View>
      {action && <Button variant="caution" isCompact {...action} />}
    </View>
  )
}
