// The PDF Reader's bottom bar: page indicator, page slider and zoom controls.
import { useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { SafeAreaView } from 'react-native-safe-area-context'
import { Slider } from '../../components/Slider.jsx'
import { Text } from '../../components/Text.jsx'
import { useWindowClass } from '../../hooks/use-window-class.js'
import { colors } from '../../theme.js'
import { getSpreadPages } from './spreads.js'

/** `index` and `count` refer to spreads. In a narrow window, `children` form the last row. */
export function PdfFooter({
  index,
  count,
  isReversed,
  pageCount,
  layout,
  zoomControls,
  onIndexChange,
  children,
}) {
  const isNarrow = useWindowClass() === 'narrow'
  const [dragIndex, setDragIndex] = useState(null)
  const pages = getSpreadPages(dragIndex ?? index, pageCount, layout)
  const pageLabel = `${pages.length > 1 ? 'Pages' : 'Page'} ${pages.join('–')}`

  const indicator = (
    <Text variant="label" numberOfLines={1} aria-live="polite" style={styles.indicator}>
      {pageLabel}
      <Text variant="label" weight="regular" color="soft">
        {` of ${pageCount}`}
      </Text>
    </Text>
  )
  const slider = count > 1 && (
    <Slider
      label="Page"
      value={index}
      valueText={`${pageLabel} of ${pageCount}`}
      maximum={count - 1}
      isInverted={isReversed}
      onDrag={setDragIndex}
      onCommit={onIndexChange}
    />
  )

  return (
    <SafeAreaView edges={['bottom', 'left', 'right']} style={styles.bar}>
      {isNarrow ? (
        <View className="pb-2 pt-1">
          <View className="flex-row items-center pl-4 pr-1">
            <View className="flex-1">{indicator}</View>
            {zoomControls}
          </View>
          <View className="px-6">{slider}</View>
          <View className="px-4">{children}</View>
        </View>
      ) : (
        <View className="min-h-14 flex-row items-center gap-5 pl-6 pr-3">
          {/* A minimum width keeps the slider in place while the numbers change. */}
          <View className="min-w-40">{indicator}</View>
          <View className="flex-1">{slider}</View>
          {zoomControls}
        </View>
      )}
    </SafeAreaView>
  )
}

const styles = StyleSheet.create({
  bar: { backgroundColor: colors.bar },
  indicator: { fontVariant: ['tabular-nums'] },
})
