// Every test runs twice, as iOS and as Android. A *.test.ios.js or *.test.android.js runs once.

// Published as ES modules or as untranspiled React Native source.
const UNTRANSPILED_PACKAGES = [
  '@borewit/',
  '@expo',
  '@react-native',
  '@react-navigation/',
  '@shopify/flash-list',
  '@tokenizer/',
  'expo',
  'file-type',
  'image-dimensions',
  'iso-639-2',
  'media-typer',
  'music-metadata',
  'nativewind',
  'p-queue',
  'p-timeout',
  'pretty-bytes',
  'react-native',
  'standard-navigation',
  'strtok3',
  'token-types',
  'uint8array-extras',
  'win-guid',
]

const createProject = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  roots: ['<rootDir>/test'],
  // These need no React Native, so node:test runs them once.
  testPathIgnorePatterns: ['<rootDir>/test/node/'],
  resolver: 'react-native-worklets/jest/resolver.js',
  // These packages export nothing for `require`, which Jest resolves every import with.
  moduleNameMapper: {
    '^file-type$': '<rootDir>/../../node_modules/file-type/core.js',
    '^music-metadata$': '<rootDir>/../../node_modules/music-metadata/lib/core.js',
  },
  setupFiles: ['react-native-gesture-handler/jestSetup.js', '@shopify/flash-list/jestSetup.js'],
  transformIgnorePatterns: [
    `/node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`,
    // Babel loads these itself, so transforming them would be circular.
    '/node_modules/(react-native-(reanimated|worklets)/plugin|@react-native/babel-preset)/',
  ],
})

module.exports = {
  projects: [createProject('ios'), createProject('android')],
  // Babel dominates a cold run, and Jest's default leaves one core idle.
  maxWorkers: '100%',
  // With an empty cache, the first test of a file also waits for Babel to transform the app.
  testTimeout: 600_000,
}
