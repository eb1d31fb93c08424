// The sample library and its roots.
import assert from 'node:assert/strict'
import { readFileSync, readdirSync, statSync } from 'node:fs'
import path from 'node:path'
import { test } from 'node:test'
import { createMemorySecrets } from '@pleat/desktop/host/drivers/secrets.js'
import { openLibrary } from '@pleat/desktop/host/library.js'
import { requirePrograms } from '../../test/support/programs.js'
import { createTemporaryDirectory } from '../../test/support/temporary-directory.js'
import { addSampleRoots } from '../sample-roots.js'
import { createStandInShare, startSampleShare } from '../sample-share.js'
import { SAMPLE_SHARE_DIRECTORY } from '../samples/paths.js'

async function openSampleLibrary(context, { dataDir = createTemporaryDirectory(), share }) {
  const secrets = createMemorySecrets()
  const library = await openLibrary({ dataDir, secrets, ...share.driverOverrides })
  context.after(library.close)
  context.after(share.stop)
  await addSampleRoots(library, share.fields)
  return library
}

test('the stand-in share streams the sample files', async (context) => {
  const library = await openSampleLibrary(context, { share: createStandInShare() })
  const shareRoot = (await library.listRoots()).find(({ kind }) => kind === 'smb')
  await library.indexRoot(shareRoot.id)
  const [item] = await library.search({ query: 'beacon.mkv' })

  const response = await fetch((await library.openItem(item.id)).url)
  const expected = readFileSync(path.join(SAMPLE_SHARE_DIRECTORY, item.path))
  assert.ok(expected.equals(Buffer.from(await response.arrayBuffer())))
})

test(
  'a second launch reconnects the existing sample roots',
  requirePrograms('smbd', 'pdbedit'),
  async (context) => {
    const dataDir = createTemporaryDirectory()
    const firstLibrary = await openSampleLibrary(context, { dataDir, share: createStandInShare() })
    const expected = (await firstLibrary.listRoots()).map(({ id }) => ({ id, status: 'ok' }))
    await firstLibrary.close()

    const library = await openSampleLibrary(context, { dataDir, share: await startSampleShare() })
    const actual = (await library.probeRoots()).map(({ id, status }) => ({ id, status }))
    assert.deepEqual(actual, expected)
  },
)

test('the samples total less than 12 MB', () => {
  const directory = path.dirname(SAMPLE_SHARE_DIRECTORY)
  const totalBytes = readdirSync(directory, { recursive: true })
    .map((relativePath) => statSync(path.join(directory, relativePath)).size)
    .reduce((sum, size) => sum + size)
  assert.ok(totalBytes < 12_000_000, `totalBytes is ${totalBytes}`)
})
