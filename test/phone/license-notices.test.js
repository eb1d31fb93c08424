// The generated license notices, against the installed dependencies.
import assert from 'node:assert/strict'
import { test } from 'node:test'
import {
  listNativeDependencies,
  listProductionPackages,
} from '../../packages/app/licenses/dependencies.js'
import {
  COMPONENTS,
  createNoticeData,
  isDeclarationOf,
} from '../../packages/app/licenses/notices.js'

const FROM_NPM_PATTERN = /^(com\.facebook\.react:|React|react-native|RCT|RN|Expo|expo-|EX)/
// Test specs, tvOS, and react-native-video's optional advertising and cache subspecs.
const UNLINKED_PATTERN =
  /^(Quick|Nimble|OHHTTPStubs|TVVLCKit|GoogleAds-|SPTPersistentCache|DVAssetLoaderDelegate)/

const packages = listProductionPackages()
const data = createNoticeData(packages)

test('every declared Maven and CocoaPods library has an entry in components.json', () => {
  const dependencies = listNativeDependencies(packages).filter(
    ({ name }) => !FROM_NPM_PATTERN.test(name) && !UNLINKED_PATTERN.test(name),
  )
  const unlisted = dependencies.filter(
    (dependency) => !COMPONENTS.some((component) => isDeclarationOf(component, dependency)),
  )
  assert.ok(dependencies.length > 0)
  assert.deepEqual(unlisted, [])
})

test('every notice has a license text', () => {
  const notices = [...data.lgpl, ...data.native, ...data.packages]
  const namesWithoutText = notices
    .filter(({ paragraphIndexes }) => paragraphIndexes.length < 2)
    .map(({ name }) => name)
  assert.deepEqual(namesWithoutText, [])
})

test('production packages are listed, and development packages and workspaces are not', () => {
  const names = data.packages.map(({ name }) => name)
  const candidates = ['react-native-video', 'sharp', 'prettier', '@pleat/core']
  const actual = candidates.filter((name) => names.includes(name))
  assert.deepEqual(actual, ['react-native-video', 'sharp'])
})
