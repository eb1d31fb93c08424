// Shows the current sort order, and opens the menu that changes it.
import { useState } from 'react'
import { View } from 'react-native'
import { Icon } from './Icon.jsx'
import { MenuRow } from './MenuRow.jsx'
import { Sheet } from './Sheet.jsx'
import { Text } from './Text.jsx'
import { Touchable } from './Touchable.jsx'

const SORT_KEYS = {
  name: { label: 'Name', icon: 'type', defaultDirection: 'asc' },
  date: { label: 'Date', icon: 'calendar', defaultDirection: 'desc' },
  size: { label: 'Size', icon: 'hard-drive', defaultDirection: 'desc' },
  track: { label: 'Track', icon: 'hash', defaultDirection: 'asc' },
  title: { label: 'Title', icon: 'music', defaultDirection: 'asc' },
  artist: { label: 'Artist', icon: 'user', defaultDirection: 'asc' },
  added: { label: 'Added', icon: 'clock', defaultDirection: 'desc' },
  rating: { label: 'Rating', icon: 'star', defaultDirection: 'desc' },
}

const DIRECTIONS = {
  asc: { label: 'Ascending', icon: 'arrow-up' },
  desc: { label: 'Descending', icon: 'arrow-down' },
}

/** `onChange` receives `{ sortKey, sortDir }`, with a key from `sortKeys`. */
export function SortButton({ sortKeys, sortKey, sortDir, onChange }) {
  const [isMenuOpen, setIsMenuOpen] = useState(false)
  const { label } = SORT_KEYS[sortKey]

  const selectOrder = (order) => {
    setIsMenuOpen(false)
    onChange(order)
  }

  return (
    <>
      <Touchable
        label={`Sort by ${label}, ${DIRECTIONS[sortDir].label}`}
        onPress={() => setIsMenuOpen(true)}
        className="min-h-11 justify-center rounded-lg"
      >
        <View className="min-h-9 flex-row items-center gap-1.5 rounded-lg bg-card px-3 web:hover:bg-input">
          <Text variant="label">{label}</Text>
          <Icon name={DIRECTIONS[sortDir].icon} size={15} color="soft" />
        </View>
      </Touchable>
      <Sheet title="Sort by" isVisible={isMenuOpen} onClose={() => setIsMenuOpen(false)}>
        <View role="radiogroup" aria-label="Sort by">
          {sortKeys.map((key) => (
            <MenuRow
              key={key}
              icon={SORT_KEYS[key].icon}
              label={SORT_KEYS[key].label}
              isSelected={key === sortKey}
              onPress={() =>
                selectOrder({ sortKey: key, sortDir: SORT_KEYS[key].defaultDirection })
              }
            />
          ))}
        </View>
        <View role="radiogroup" aria-label="Direction" className="mt-2 border-t border-line pt-2">
          {Object.entries(DIRECTIONS).map(([direction, rowProps]) => (
            <MenuRow
              key={direction}
              {...rowProps}
              isSelected={direction === sortDir}
              onPress={() => selectOrder({ sortKey, sortDir: direction })}
            />
          ))}
        </View>
      </Sheet>
    </>
  )
}
