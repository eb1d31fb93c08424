// The heading that follows the Back button in a screen's header.
import { Text } from './Text.jsx'

export function ScreenTitle({ children }) {
  return (
    <Text variant="title" role="heading" numberOfLines={1} className="flex-1">
      {children}
    </Text>
  )
}
