// Reads names from a library's installed Kotlin or Swift, so that a stand-in cannot accept a
// method or an event that the native code lacks.
import { readFileSync } from 'node:fs'
import { dirname, join } from 'node:path'
import { Platform } from 'react-native'

/**
 * Returns the first capture group of every match of `pattern`, for the platform under test.
 *
 * @param {{ android: string[], ios: string[] }} pathsByPlatform Relative to the package.
 */
export function findNativeNames(packageName, pathsByPlatform, pattern) {
  const packageDirectory = dirname(require.resolve(`${packageName}/package.json`))
  return pathsByPlatform[Platform.OS].flatMap((path) => {
    const source = readFileSync(join(packageDirectory, path), 'utf8')
    return [...source.matchAll(pattern)].map((match) => match[1])
  })
}
