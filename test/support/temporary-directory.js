// Creates temporary directory trees, and removes them when the test process exits.
import { mkdirSync, mkdtempSync, realpathSync, rmSync, writeFileSync } from 'node:fs'
import { tmpdir } from 'node:os'
import path from 'node:path'

const directories = []
process.on('exit', () => {
  for (const directory of directories) rmSync(directory, { recursive: true, force: true })
})

/**
 * @param {Record<string, Uint8Array | string | null>} [tree] File contents by relative path. Null
 *   creates a directory. For example `{ 'X/Y/a.jpg': bytes, Empty: null }`.
 * @returns {string} The absolute path of the new directory.
 */
export function createTemporaryDirectory(tree = {}) {
  const directory = realpathSync(mkdtempSync(path.join(tmpdir(), 'pleat-test-')))
  directories.push(directory)
  for (const [relativePath, content] of Object.entries(tree)) {
    const entryPath = path.join(directory, relativePath)
    mkdirSync(content === null ? entryPath : path.dirname(entryPath), { recursive: true })
    if (content !== null) writeFileSync(entryPath, content)
  }
  return directory
}
