// Checks which source files the release bundles contain.
import assert from 'node:assert/strict'
import { readFileSync } from 'node:fs'
import path from 'node:path'
import { describe, it } from 'node:test'
import * as logins from '../../dev/logins.js'
import { EXPORT_DIRECTORY } from './expo-cli.js'

const PRODUCT_SOURCE =
  /^\/packages\/(core\/src\/|app\/(index\.js|(src|native|modules|pdf|assets)\/))/

const readExportedFile = (relativePath) => readFileSync(path.join(EXPORT_DIRECTORY, relativePath))
const { fileMetadata } = JSON.parse(readExportedFile('metadata.json'))

for (const platform of ['android', 'ios']) {
  describe(`${platform} bundle`, () => {
    const bundlePath = fileMetadata[platform].bundle
    const { sources } = JSON.parse(readExportedFile(`${bundlePath}.map`))
    // Metro's virtual modules have no leading slash.
    const ownSources = sources.filter(
      (source) => source.startsWith('/') && !source.includes('/node_modules/'),
    )

    it('contains core and the three native modules', () => {
      const expectedSources = [
        '/packages/core/src/library.js',
        ...['files', 'loopback', 'smb'].map((name) => `/packages/app/modules/${name}/index.js`),
      ]
      assert.deepEqual(
        expectedSources.filter((source) => !ownSources.includes(source)),
        [],
      )
    })

    it('contains no dev, test or desktop code', () => {
      assert.deepEqual(
        ownSources.filter((source) => !PRODUCT_SOURCE.test(source)),
        [],
      )
    })

    it('contains no test password', () => {
      const bundle = readExportedFile(bundlePath)
      assert.deepEqual(
        Object.values(logins).filter(({ password }) => bundle.includes(password)),
        [],
      )
    })
  })
}
