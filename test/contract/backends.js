// The fixture tree of the ShareClient contract, served from memory, a local directory or Samba.
import { randomBytes } from 'node:crypto'
import fs from 'node:fs'
import { basename, join } from 'node:path'
import { startSamba } from '../../dev/samba.js'
import { createMemoryShare } from '../stand-ins/memory-share.js'
import { createTemporaryDirectory } from '../support/temporary-directory.js'

export const VIDEO_PATH = '/Films/video.mkv'
export const VIDEO_BYTES = randomBytes(2 * 1024 * 1024 + 123)
export const VIDEO_MODIFIED_AT = Date.UTC(2021, 4, 6, 7, 8, 9, 500)
export const DENIED_DIRECTORY = '/Restricted/Private'
export const DENIED_FILE = '/Restricted/private.txt'

/** Each of these files contains its own path. */
export const SPECIAL_PATHS = [
  '/Names/a+b/#1 100% & @.mp4',
  '/Names/a%20b.mp4',
  '/Names/a b.mp4',
  '/Names/日本の海.jpg',
  '/Names/🌊 waves.jpg',
  '/Names/caf\u00e9.jpg',
  '/Names/cafe\u0301.jpg',
]

/** Each of these directories contains one file with the directory's name. */
export const ALBUM_PATHS = Array.from({ length: 64 }, (_, index) => `/Albums/${index}`)

const FIXTURE_TREE = {
  '/notes.txt': 'hello',
  '/empty.txt': '',
  '/Empty': null,
  '/Scratch': null,
  '/Reserved/<b>x.jpg': 'markup',
  [VIDEO_PATH]: VIDEO_BYTES,
  [DENIED_DIRECTORY]: null,
  [DENIED_FILE]: 'private',
  ...Object.fromEntries(SPECIAL_PATHS.map((path) => [path, path])),
  ...Object.fromEntries(ALBUM_PATHS.map((path) => [`${path}/${basename(path)}`, ''])),
}

/**
 * @typedef {object} Backend
 * @property {object} target The argument for `connect`.
 * @property {string} [directory] The served directory, unless the backend is in memory.
 * @property {(path: string, content: string) => void} writeFile Gives the path a new inode.
 * @property {(path: string) => void} removeFile
 * @property {() => Promise<void>} stop
 */

/** @returns {Backend & { connect: Function }} */
export function startMemoryBackend() {
  const share = createMemoryShare(FIXTURE_TREE)
  share.putEntry(VIDEO_PATH, VIDEO_BYTES, { modifiedAt: VIDEO_MODIFIED_AT })
  share.setDenied(DENIED_DIRECTORY)
  share.setDenied(DENIED_FILE)
  return {
    connect: share.connect,
    target: {},
    writeFile: share.putEntry,
    removeFile: share.removeEntry,
    stop: async () => share.setOffline(true),
  }
}

/** @returns {Backend} */
export function startLocalBackend() {
  const directory = createTemporaryDirectory(FIXTURE_TREE)
  const resolvePath = (path) => join(directory, path)
  const removeFile = (path) => fs.rmSync(resolvePath(path))
  fs.chmodSync(directory, 0o755)
  fs.chmodSync(resolvePath(DENIED_DIRECTORY), 0)
  fs.chmodSync(resolvePath(DENIED_FILE), 0)
  fs.utimesSync(resolvePath(VIDEO_PATH), new Date(), new Date(VIDEO_MODIFIED_AT))
  return {
    directory,
    target: { kind: 'local', localUri: directory },
    writeFile(path, content) {
      if (fs.existsSync(resolvePath(path))) removeFile(path)
      fs.writeFileSync(resolvePath(path), content)
    },
    removeFile,
    // An ordinary user cannot remove a directory that has mode 0.
    stop: async () => fs.chmodSync(resolvePath(DENIED_DIRECTORY), 0o755),
  }
}

/**
 * @param {object} [sambaOptions] Passed to `startSamba`.
 * @returns {Promise<Backend & { samba: import('../../dev/samba.js').Samba }>}
 */
export async function startSambaBackend(sambaOptions) {
  const backend = startLocalBackend()
  const { directory } = backend
  const samba = await startSamba({ directory, isUnprivileged: true, ...sambaOptions })
  return { ...backend, samba, target: samba.target, stop: () => samba.stop().then(backend.stop) }
}
