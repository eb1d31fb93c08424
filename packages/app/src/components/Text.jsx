// Text in the theme's type scale. Class names are written in full so that Tailwind finds them.
import { Text as NativeText } from 'react-native'

const VARIANTS = {
  display: { sizeClass: 'text-display', defaultWeight: 'bold' },
  title: { sizeClass: 'text-title', defaultWeight: 'semibold' },
  heading: { sizeClass: 'text-heading', defaultWeight: 'semibold' },
  body: { sizeClass: 'text-body', defaultWeight: 'regular' },
  label: { sizeClass: 'text-label', defaultWeight: 'medium' },
  caption: { sizeClass: 'text-caption', defaultWeight: 'regular' },
  tab: { sizeClass: 'text-tab', defaultWeight: 'medium' },
}

const WEIGHT_CLASSES = {
  regular: 'font-regular',
  medium: 'font-medium',
  semibold: 'font-semibold',
  bold: 'font-bold',
}

const COLOR_CLASSES = {
  ink: 'text-ink',
  soft: 'text-soft',
  muted: 'text-muted',
  white: 'text-white',
  page: 'text-page',
  violet: 'text-violet',
  good: 'text-good',
  caution: 'text-caution',
  bad: 'text-bad',
}

/** Android's largest font scale. iOS goes past 3, where a row has room for only a few letters. */
export const MAX_FONT_SCALE = 2

/** `className` is for layout. Size, weight and color are props, so that classes never conflict. */
export function Text({ variant = 'body', weight, color = 'ink', className = '', ...props }) {
  const { sizeClass, defaultWeight } = VARIANTS[variant]
  const weightClass = WEIGHT_CLASSES[weight ?? defaultWeight]
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      className={`${sizeClass} ${weightClass} ${COLOR_CLASSES[color]} ${className}`}
      {...props}
    />
  )
}
