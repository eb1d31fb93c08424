// The Metro set-up of all three entries: phone, desktop and dev.
const path = require('node:path')
const { getDefaultConfig } = require('expo/metro-config')
const { withNativeWind } = require('nativewind/metro')
const { copyPdfAssets } = require('./pdf/copy-assets.cjs')

module.exports = (projectRoot) => {
  copyPdfAssets(projectRoot)
  return withNativeWind(getDefaultConfig(projectRoot), {
    input: path.join(__dirname, 'src/global.css'),
    configPath: path.join(__dirname, 'tailwind.config.js'),
    disableTypeScriptGeneration: true,
    inlineRem: 16,
  })
}
