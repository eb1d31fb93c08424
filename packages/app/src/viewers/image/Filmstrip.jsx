// A row of thumbnails centered on the current image. A tap selects one, and a drag scrubs.
// Only the thumbnails within its width are mounted.
import { useEffect, useMemo } from 'react'
import { StyleSheet, View, useWindowDimensions } from 'react-native'
import { Gesture, GestureDetector } from 'react-native-gesture-handler'
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated'
import { scheduleOnRN } from 'react-native-worklets'
import { Thumbnail } from '../../components/Thumbnail.jsx'
import { Touchable } from '../../components/Touchable.jsx'
import { SETTLE_TIMING } from '../pager/use-zoom.js'
import { clamp } from '../pager/zoom-geometry.js'

const CELL_SIZE = 44
const CELL_STRIDE = 48
const CURRENT_CELL_SCALE = 1.25
const CURRENT_CELL_MARGIN = 7

export function Filmstrip({ items, index, onIndexChange }) {
  const { width } = useWindowDimensions()
  const position = useSharedValue(index)
  const isDragging = useSharedValue(false)
  const hasDragged = useSharedValue(false)
  const lastIndex = items.length - 1

  useEffect(() => {
    if (!isDragging.get()) position.set(withTiming(index, SETTLE_TIMING))
  }, [index, isDragging, position])

  const gesture = useMemo(
    () =>
      Gesture.Pan()
        .activeOffsetX([-8, 8])
        .onBegin(() => hasDragged.set(false))
        .onStart(() => {
          isDragging.set(true)
          hasDragged.set(true)
        })
        .onChange((event) => {
          position.set(clamp(position.get() - event.changeX / CELL_STRIDE, 0, lastIndex))
          scheduleOnRN(onIndexChange, Math.round(position.get()))
        })
        .onEnd(() => {
          isDragging.set(false)
          position.set(withTiming(Math.round(position.get()), SETTLE_TIMING))
        }),
    [hasDragged, isDragging, lastIndex, onIndexChange, position],
  )

  // A mouse drag ends with a click on the cell where it began.
  const handlePress = (cellIndex) => {
    if (!hasDragged.get()) onIndexChange(cellIndex)
    hasDragged.set(false)
  }

  const sideCount = Math.ceil(width / 2 / CELL_STRIDE)
  const firstIndex = Math.max(0, index - sideCount)

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} className="h-14 items-center justify-center">
        {items.slice(firstIndex, index + sideCount + 1).map((item, offset) => (
          <FilmstripCell
            key={item.id}
            item={item}
            index={firstIndex + offset}
            isCurrent={firstIndex + offset === index}
            position={position}
            onPress={handlePress}
          />
        ))}
      </View>
    </GestureDetector>
  )
}

function FilmstripCell({ item, index, isCurrent, position, onPress }) {
  const transformStyle = useAnimatedStyle(() => {
    const distance = index - position.get()
    const side = clamp(distance, -1, 1)
    return {
      transform: [
        { translateX: distance * CELL_STRIDE + side * CURRENT_CELL_MARGIN },
        { scale: CURRENT_CELL_SCALE - (CURRENT_CELL_SCALE - 1) * Math.abs(side) },
      ],
    }
  })

  return (
    <Animated.View style={[styles.cell, transformStyle]}>
      <Touchable
        label={`Show ${item.name}`}
        // The arrow keys do the same, without a tab stop per thumbnail.
        tabIndex={-1}
        onPress={() => onPress(index)}
        className={`flex-1 rounded-lg ${isCurrent ? 'border-[1.5px] border-violet p-[1.5px]' : 'opacity-60 web:hover:opacity-100'}`}
      >
        <Thumbnail item={item} iconSize={16} className="flex-1 rounded-[5px]" />
      </Touchable>
    </Animated.View>
  )
}

const styles = StyleSheet.create({
  cell: { position: 'absolute', width: CELL_SIZE, height: CELL_SIZE },
})
