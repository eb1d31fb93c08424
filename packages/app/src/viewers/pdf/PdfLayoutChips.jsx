// The toggles for a document's layout.
import { View } from 'react-native'
import { Chip } from '../../components/Chip.jsx'
import { useWindowClass } from '../../hooks/use-window-class.js'

export function PdfLayoutChips({ layout, onChange }) {
  const windowClass = useWindowClass()
  // "Cover alone" affects only spreads, so turning it on also turns those on.
  const isCoverAlone = layout.spread && layout.coverAlone

  const renderChip = (label, icon, isSelected, patch) => (
    <Chip
      variant="toggle"
      label={label}
      icon={windowClass === 'large' ? icon : undefined}
      isCompact={windowClass === 'narrow'}
      isSelected={isSelected}
      // On a phone, a growing chip in the header would expand this row over the title.
      className={windowClass === 'narrow' ? 'grow' : ''}
      onPress={() => onChange(patch)}
    />
  )

  return (
    <View className="flex-row flex-wrap gap-x-2">
      {renderChip('Spread', 'book-open', layout.spread, { spread: !layout.spread })}
      {renderChip('Cover alone', 'book', isCoverAlone, { spread: true, coverAlone: !isCoverAlone })}
      {renderChip('Right to left', 'chevrons-left', layout.rightToLeft, {
        rightToLeft: !layout.rightToLeft,
      })}
    </View>
  )
}
