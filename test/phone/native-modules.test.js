// Checks that the local modules parse, are autolinked, and define what JavaScript calls.
import assert from 'node:assert/strict'
import { describe, it } from 'node:test'
import { runExpoTool } from './expo-cli.js'
import {
  MODULE_NAMES,
  findCalledSignatures,
  parseModuleSources,
  readModuleDefinition,
  readRequiredName,
} from './native-sources.js'

// The variables through which native/ calls each module.
const VARIABLE_NAMES = {
  files: ['filesModule', 'shareModule'],
  loopback: ['loopbackModule'],
  smb: ['smbModule', 'shareModule'],
}
// native/pictures.js calls this only on iOS.
const APPLE_ONLY_SIGNATURES = ['extractVlcFrame/3']

/** The parser recovers from an error with an ERROR node, or with an empty node for a missing token. */
function findErrorLines(node) {
  const isError = node.kind() === 'ERROR' || node.text() === ''
  return isError ? [node.range().start.line + 1] : node.children().flatMap(findErrorLines)
}

async function resolveLinkedPackages(platform) {
  const output = await runExpoTool('autolinking', ['resolve', '--platform', platform, '--json'])
  return new Map(JSON.parse(output).modules.map((entry) => [entry.packageName, entry]))
}

const getLinkedClassName = (linkedPackage, platform) =>
  platform === 'apple'
    ? linkedPackage.modules[0].class
    : linkedPackage.projects[0].modules[0].classifier

const linkedPackagesByPlatform = {
  android: await resolveLinkedPackages('android'),
  apple: await resolveLinkedPackages('apple'),
}

for (const [platform, linkedPackages] of Object.entries(linkedPackagesByPlatform)) {
  it(`does not link expo-updates on ${platform}`, () => {
    assert.equal(linkedPackages.has('expo-updates'), false)
  })

  for (const moduleName of MODULE_NAMES) {
    describe(`modules/${moduleName} on ${platform}`, () => {
      const definition = readModuleDefinition(moduleName, platform)

      it('has no syntax errors', () => {
        const errorLocations = parseModuleSources(moduleName, platform).flatMap(
          ({ fileName, root }) => findErrorLines(root).map((line) => `${fileName}:${line}`),
        )
        assert.deepEqual(errorLocations, [])
      })

      it('is autolinked by its class name', () => {
        assert.equal(
          getLinkedClassName(linkedPackages.get(moduleName), platform),
          definition.className,
        )
      })

      it('registers the name that JavaScript requires', () => {
        assert.equal(definition.name, readRequiredName(moduleName))
      })

      it('defines exactly the functions that JavaScript calls, with the same arity', () => {
        const expected = findCalledSignatures(VARIABLE_NAMES[moduleName]).filter(
          (signature) => platform === 'apple' || !APPLE_ONLY_SIGNATURES.includes(signature),
        )
        assert.deepEqual(definition.signatures.toSorted(), expected.toSorted())
      })
    })
  }
}
