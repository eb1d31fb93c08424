// The directory chooser's listings, and the typed or pasted paths that it accepts.
import assert from 'node:assert/strict'
import { chmodSync, symlinkSync } from 'node:fs'
import { test } from 'node:test'
import { createTemporaryDirectory } from '../../../test/support/temporary-directory.js'
import { listDirectories } from '../host/directory-chooser.js'

const homeDirectory = createTemporaryDirectory({
  'My Photos': null,
  '#1 100%': null,
  'trailing space ': null,
  'notes.txt': '',
})
process.env.HOME = homeDirectory

const TYPED_PATHS = {
  'a tilde': '~/My Photos',
  'a path relative to the home directory': 'My Photos',
  'double quotes': `"${homeDirectory}/My Photos"`,
  'single quotes': `'${homeDirectory}/My Photos' `,
  'shell escapes': `${homeDirectory}/My\\ Photos`,
  'a file URL': `file://${homeDirectory}/My%20Photos/`,
  'repeated and trailing slashes': `${homeDirectory}//My Photos//`,
  'surrounding whitespace': `  ${homeDirectory}/My Photos \n`,
}
for (const [description, typedPath] of Object.entries(TYPED_PATHS)) {
  test(`chooser: accepts ${description}`, async () => {
    assert.deepEqual(await listDirectories(typedPath), {
      path: `${homeDirectory}/My Photos`,
      name: 'My Photos',
      parentPath: homeDirectory,
      directories: [],
    })
  })
}

const REJECTED_PATHS = {
  'a missing directory': ['~/missing', { code: 'not-found', message: /no folder at/ }],
  'a file': ['~/notes.txt', { code: 'not-found', message: /is not a folder/ }],
  'an SMB URL': ['smb://localhost/media', { code: 'invalid', message: /Add SMB share/ }],
  'a UNC path': ['\\\\localhost\\media', { code: 'invalid', message: /Add SMB share/ }],
}
for (const [description, [typedPath, expected]] of Object.entries(REJECTED_PATHS)) {
  test(`chooser: rejects ${description}`, async () => {
    await assert.rejects(listDirectories(typedPath), { ...expected, field: 'path' })
  })
}

test('chooser: defaults to the home directory', async () => {
  assert.equal((await listDirectories()).path, homeDirectory)
})

test('chooser: the file system root has no parent', async () => {
  assert.equal((await listDirectories('/')).parentPath, null)
})

test('chooser: keeps the trailing space of an existing name', async () => {
  assert.equal((await listDirectories(`${homeDirectory}/trailing space `)).name, 'trailing space ')
})

test('chooser: accepts a file URL whose "#" and "%" are not encoded', async () => {
  assert.equal((await listDirectories(`file://${homeDirectory}/#1 100%`)).name, '#1 100%')
})

const listNames = async (directory) =>
  (await listDirectories(directory)).directories.map(({ name }) => name)

test('chooser: lists only visible directories, in natural order', async () => {
  const tree = { 'Day 10': null, 'day 2': null, '.cache': null, 'a.jpg': '' }
  assert.deepEqual(await listNames(createTemporaryDirectory(tree)), ['day 2', 'Day 10'])
})

test('chooser: lists a symlink only if it resolves to a directory', async () => {
  const directory = createTemporaryDirectory()
  for (const name of ['My Photos', 'notes.txt', 'missing']) {
    symlinkSync(`${homeDirectory}/${name}`, `${directory}/${name}`)
  }
  assert.deepEqual(await listNames(directory), ['My Photos'])
})

test('chooser: an unreadable directory rejects with denied', async (context) => {
  const directory = createTemporaryDirectory()
  chmodSync(directory, 0o300)
  if (process.geteuid() === 0) {
    // Root ignores file modes.
    process.seteuid('nobody')
    context.after(() => process.seteuid(0))
  }
  const expected = { code: 'denied', message: 'Folder access denied' }
  await assert.rejects(listDirectories(directory), expected)
})
