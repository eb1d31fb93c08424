// Five stars. With `onChange` they are buttons, and pressing the current rating clears it.
import { View } from 'react-native'
import { formatRating } from '../format.js'
import { Icon } from './Icon.jsx'
import { IconButton } from './IconButton.jsx'

const STAR_VALUES = [1, 2, 3, 4, 5]

const getStarStyle = (value, stars) =>
  value <= (stars ?? 0)
    ? { icon: 'star', color: 'caution' }
    : { icon: 'star-outline', color: 'muted' }

/** @param {{ stars: number | null, onChange?: (stars: number | null) => void, size?: number }} props */
export function StarRating({ stars, onChange, size = onChange ? 24 : 15 }) {
  if (!onChange) {
    return (
      <View accessible role="img" aria-label={formatRating(stars)} className="flex-row gap-px">
        {STAR_VALUES.map((value) => {
          const { icon, color } = getStarStyle(value, stars)
          return <Icon key={value} name={icon} color={color} size={size} isFilled />
        })}
      </View>
    )
  }
  return (
    <View role="radiogroup" aria-label="Rating" className="flex-row">
      {STAR_VALUES.map((value) => (
        <IconButton
          key={value}
          {...getStarStyle(value, stars)}
          isFilled
          size={size}
          role="radio"
          label={formatRating(value)}
          aria-checked={value === stars}
          onPress={() => onChange(value === stars ? null : value)}
        />
      ))}
    </View>
  )
}
