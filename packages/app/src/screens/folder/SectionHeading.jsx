// The heading of one subdirectory in a flattened fork. It opens exactly that directory.
import { View } from 'react-native'
import { Icon } from '../../components/Icon.jsx'
import { Text } from '../../components/Text.jsx'
import { Touchable } from '../../components/Touchable.jsx'
import { pushFolderScreen } from '../../navigation/actions.js'

export function SectionHeading({ title, detail, rootId, path }) {
  return (
    <Touchable
      testID="section-heading"
      label={`${title}, ${detail}`}
      onPress={() => pushFolderScreen({ rootId, path, exact: true })}
      className="min-h-11 flex-row items-center gap-2 rounded-lg px-3 web:hover:bg-white/5"
    >
      <Icon name="folder" size={14} color="violet" />
      <Text variant="caption" weight="semibold" numberOfLines={1} className="shrink">
        {title}
      </Text>
      <View className="h-px grow bg-line" />
      <Text variant="caption" color="muted" className="shrink-0">
        {detail}
      </Text>
    </Touchable>
  )
}
