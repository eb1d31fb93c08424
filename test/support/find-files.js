// Searches file contents, for tests that assert that something never reaches the disk.
import { readdirSync, readFileSync } from 'node:fs'
import path from 'node:path'

/** Returns the paths of the files below `directory` that contain `text`. */
export function findFilesContaining(directory, text) {
  return readdirSync(directory, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map((entry) => path.join(entry.parentPath, entry.name))
    .filter((filePath) => readFileSync(filePath).includes(text))
}
