// Tailwind's classes, fed from the theme. Tailwind loads this file as CommonJS, hence __dirname.
import nativewind from 'nativewind/preset'
import { colors, fonts, typeScale } from './src/theme.js'

// Browsers use the fallback for scripts that Inter lacks. Phones read only the first name.
const fontFamily = Object.fromEntries(
  Object.entries(fonts).map(([weight, family]) => [weight, [family, 'sans-serif']]),
)

export default {
  content: [`${__dirname}/src/**/*.{js,jsx}`],
  presets: [nativewind],
  darkMode: 'class',
  // Each weight is a font file of its own, so `font-bold` picks a family.
  corePlugins: { fontWeight: false },
  theme: { colors, fontFamily, fontSize: typeScale },
}
