// Tailwind's classes, fed from the theme. Tailwind loads this file as CommonJS, hence __dirname.
import nativewind from 'nativewind/preset'
import { colors, fonts, typeScale } from './src/theme.js'

export default {
  content: [`${__dirname}/src/**/*.{js,jsx}`],
  presets: [nativewind],
  darkMode: 'class',
  // Each weight is a font file of its own, so `font-bold` picks a family.
  corePlugins: { fontWeight: false },
  theme: { colors, fontFamily: fonts, fontSize: typeScale },
}
