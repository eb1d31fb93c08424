// A horizontal row of the videos, tracks and PDFs that have a resume position.
import { useIsFocused } from '@react-navigation/native'
import { useQuery } from '@tanstack/react-query'
import { ScrollView, View } from 'react-native'
import { Icon } from '../../components/Icon.jsx'
import { ProgressBar } from '../../components/ProgressBar.jsx'
import { Text } from '../../components/Text.jsx'
import { TextButton } from '../../components/TextButton.jsx'
import { Thumbnail } from '../../components/Thumbnail.jsx'
import { Touchable } from '../../components/Touchable.jsx'
import { useLibrary } from '../../hooks/platform.js'
import { useItemMenu } from '../../hooks/use-item-menu.js'
import { useOpenItem } from '../../hooks/use-open-item.js'
import { usePageLayout } from '../../hooks/use-page-layout.js'
import { showTab } from '../../navigation/actions.js'
import { getResumeProgress } from '../../progress.js'

export function ContinueShelf() {
  const library = useLibrary()
  const openItem = useOpenItem()
  const { columnPadding } = usePageLayout()
  const { data: items = [] } = useQuery({
    queryKey: ['history', 'resumable'],
    queryFn: () => library.listResumable(),
    enabled: useIsFocused(),
  })
  if (items.length === 0) return null

  return (
    <View className="mt-2">
      <View className="mb-1 flex-row items-center justify-between">
        <Text variant="heading" role="heading" aria-level={2}>
          Continue
        </Text>
        <TextButton label="See all" onPress={() => showTab('History')} />
      </View>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        scrollsToTop={false}
        style={{ marginHorizontal: -columnPadding }}
        contentContainerStyle={{ gap: 12, paddingHorizontal: columnPadding }}
      >
        {items.map((item) => (
          <ContinueCard
            key={item.id}
            item={item}
            onPress={() => openItem(item, { items: [item], sourceLabel: 'Continue' })}
          />
        ))}
      </ScrollView>
    </View>
  )
}

function ContinueCard({ item, onPress }) {
  const showItemMenu = useItemMenu()
  const progress = getResumeProgress(item) ?? { fraction: 0, label: 'Started' }
  return (
    <Touchable
      label={`Continue ${item.name}, ${progress.label}`}
      onPress={onPress}
      onLongPress={() => showItemMenu(item)}
      className="-mx-1 w-[156px] rounded-b-lg rounded-t-2xl p-1 web:hover:bg-white/5"
    >
      <Thumbnail item={item} iconSize={32} className="aspect-square rounded-xl">
        <View className="absolute bottom-3 left-2 h-7 w-7 items-center justify-center rounded-full bg-black/80">
          <Icon name={item.kind === 'pdf' ? 'book' : 'play'} size={14} color="white" isFilled />
        </View>
        <ProgressBar {...progress} className="absolute bottom-0 left-0 right-0 h-1" />
      </Thumbnail>
      <Text variant="label" numberOfLines={1} className="mt-2">
        {item.name}
      </Text>
      <Text variant="caption" color="muted" numberOfLines={1}>
        {progress.label}
      </Text>
    </Touchable>
  )
}
