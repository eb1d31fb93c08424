// The segmented control for grid, list and music list.
import { View } from 'react-native'
import { Icon } from '../../components/Icon.jsx'
import { Touchable } from '../../components/Touchable.jsx'

const VIEW_MODES = [
  { mode: 'grid', label: 'Grid', icon: 'grid' },
  { mode: 'list', label: 'List', icon: 'list' },
  { mode: 'music', label: 'Music list', icon: 'music' },
]

export function ViewModeSwitcher({ viewMode, onChange }) {
  return (
    <View role="radiogroup" aria-label="View mode" className="flex-row">
      <View className="absolute bottom-1 left-0 right-0 top-1 rounded-lg bg-card" />
      {VIEW_MODES.map(({ mode, label, icon }) => (
        <Touchable
          key={mode}
          role="radio"
          label={label}
          aria-checked={mode === viewMode}
          onPress={() => onChange(mode)}
          className="h-11 w-11 rounded-lg px-0.5 py-1.5"
        >
          <View
            className={`flex-1 items-center justify-center rounded-md ${mode === viewMode ? 'bg-track' : 'web:hover:bg-line'}`}
          >
            <Icon name={icon} size={16} color={mode === viewMode ? 'white' : 'soft'} />
          </View>
        </Touchable>
      ))}
    </View>
  )
}
