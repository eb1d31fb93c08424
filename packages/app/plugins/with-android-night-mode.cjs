// Enables night mode before the activity starts. expo-system-ui does so only after React Native has
// styled the navigation bar, which would stay white on a phone with the light theme.
const { CodeGenerator, withMainApplication } = require('expo/config-plugins')

const DELEGATE_CLASS = 'androidx.appcompat.app.AppCompatDelegate'

function updateMainApplication(config) {
  config.modResults.contents = CodeGenerator.mergeContents({
    tag: 'night-mode',
    comment: '    //',
    src: config.modResults.contents,
    newSrc: `    ${DELEGATE_CLASS}.setDefaultNightMode(${DELEGATE_CLASS}.MODE_NIGHT_YES)`,
    anchor: /super\.onCreate\(\)/,
    offset: 1,
  }).contents
  return config
}

module.exports = function withAndroidNightMode(config) {
  return withMainApplication(config, updateMainApplication)
}
