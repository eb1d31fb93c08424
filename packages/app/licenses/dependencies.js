// Lists the installed production packages, and the Maven and CocoaPods libraries they declare.
import { execSync } from 'node:child_process'
import { readFileSync } from 'node:fs'
import { globSync } from 'tinyglobby'

const WORKSPACE_URL = new URL('../../..', import.meta.url)
const BUILD_FILE_PATTERNS = ['{,modules/*/}android/build.gradle', '{,ios/,modules/*/ios/}*.podspec']
// Matches `implementation "group:name:1.0"` and `s.dependency 'Name', '1.0'`.
const DECLARATION_PATTERN =
  /^\s*(?:implementation|api|[\w.]+\.dependency)[ (]+["']([\w./-]+(?::[\w.-]+)?)(?:(?::|["'], ["'])(\d[\w.]*))?/gm

/** Returns package.json contents plus `path`. The result includes this project's workspaces. */
export function listProductionPackages() {
  return JSON.parse(execSync('npm query .prod', { cwd: WORKSPACE_URL, maxBuffer: Infinity }))
}

/** Returns the contents of the package's files that match the glob `patterns`, in path order. */
export function readPackageFiles({ path }, patterns) {
  return globSync(patterns, {
    cwd: path,
    absolute: true,
    caseSensitiveMatch: false,
    expandDirectories: false,
  })
    .sort()
    .map((filePath) => readFileSync(filePath, 'utf8'))
}

/** @returns {{ name: string, version: string | undefined }[]} */
export function listNativeDependencies(packages) {
  return packages
    .flatMap((manifest) => readPackageFiles(manifest, BUILD_FILE_PATTERNS))
    .flatMap((source) => [...source.matchAll(DECLARATION_PATTERN)])
    .map(([, name, version]) => ({ name, version }))
}
