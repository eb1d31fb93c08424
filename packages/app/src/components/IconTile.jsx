// An icon, or `children`, on a violet rounded square.
import { View } from 'react-native'
import { Icon } from './Icon.jsx'

export function IconTile({ icon, size = 40, children }) {
  return (
    <View
      className="items-center justify-center rounded-xl bg-accent/20"
      style={{ width: size, height: size }}
    >
      {children ?? <Icon name={icon} color="violet" />}
    </View>
  )
}
