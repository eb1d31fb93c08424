// Builds the window's web export, unless the existing one was built from the current sources.
import { createHash } from 'node:crypto'
import { once } from 'node:events'
import { existsSync, readFileSync, rmSync, writeFileSync } from 'node:fs'
import { availableParallelism } from 'node:os'
import path from 'node:path'
import { text } from 'node:stream/consumers'
import { PleatError } from '@pleat/core/drivers'
import { globSync } from 'tinyglobby'
import { spawnExpo } from './expo-cli.js'

const PROJECT_DIRECTORY = path.resolve(import.meta.dirname, '..')
const WORKSPACE_DIRECTORY = path.resolve(PROJECT_DIRECTORY, '../..')
export const WEB_DIRECTORY = path.join(PROJECT_DIRECTORY, 'dist')
const SOURCE_HASH_PATH = path.join(WEB_DIRECTORY, '.source-hash')

const SOURCE_PATTERNS = ['package-lock.json', 'patches/**', 'packages/{app,core,desktop}/**']
const IGNORED_PATTERNS = [
  'packages/*/{dist,node_modules,public,test}/**',
  'packages/app/{android,ios,modules,native,plugins}/**',
  // The window imports the transcoder's protocol.
  'packages/desktop/host/**/!(protocol).js',
]

function hashSources() {
  const hash = createHash('sha256')
  const files = globSync(SOURCE_PATTERNS, { cwd: WORKSPACE_DIRECTORY, ignore: IGNORED_PATTERNS })
  for (const file of files.sort()) {
    hash.update(file).update(readFileSync(path.join(WORKSPACE_DIRECTORY, file)))
  }
  return hash.digest('hex')
}

/** @param {{ signal?: AbortSignal }} [options] `signal` cancels a running build. */
export async function ensureWebExport({ signal } = {}) {
  const sourceHash = hashSources()
  if (existsSync(SOURCE_HASH_PATH) && readFileSync(SOURCE_HASH_PATH, 'utf8') === sourceHash) return

  console.log('Building Pleat’s window. The first build takes about a minute.')
  rmSync(WEB_DIRECTORY, { recursive: true, force: true })
  const exportArguments = ['export', '--platform', 'web', '--output-dir', WEB_DIRECTORY]
  // Metro's default leaves cores idle.
  const expo = spawnExpo([...exportArguments, '--max-workers', String(availableParallelism())], {
    cwd: PROJECT_DIRECTORY,
    stdio: ['ignore', 'ignore', 'pipe'],
    signal,
  })
  const [errorOutput, [exitCode]] = await Promise.all([text(expo.stderr), once(expo, 'close')])
  // The Expo CLI also exits with code 0 when it is interrupted.
  if (exitCode !== 0 || !existsSync(path.join(WEB_DIRECTORY, 'index.html'))) {
    throw new PleatError('failed', `Pleat’s window could not be built.\n${errorOutput}`)
  }
  writeFileSync(SOURCE_HASH_PATH, sourceHash)
}
