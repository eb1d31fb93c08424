// Generates the Android and Xcode projects from a copy of the app, and checks their configuration.
import assert from 'node:assert/strict'
import { cpSync, readFileSync, symlinkSync } from 'node:fs'
import path from 'node:path'
import { describe, it } from 'node:test'
import configPlugins from 'expo/config-plugins.js'
import plist from 'plist'
import { createTemporaryDirectory } from '../support/temporary-directory.js'
import { APP_DIRECTORY, runExpoTool } from './expo-cli.js'

const { IOSConfig, XML } = configPlugins

// A copy, because prebuild would overwrite a developer's android/ and ios/.
const projectDirectory = createTemporaryDirectory()
const resolvePath = (relativePath) => path.join(projectDirectory, relativePath)
for (const name of ['app.json', 'package.json', 'assets', 'modules', 'plugins']) {
  cpSync(path.join(APP_DIRECTORY, name), resolvePath(name), { recursive: true })
}
symlinkSync(path.resolve(APP_DIRECTORY, '../../node_modules'), resolvePath('node_modules'))
await runExpoTool('cli', ['prebuild', '--no-install'], projectDirectory)

const readAndroidXml = (relativePath) =>
  XML.parseXMLAsync(readFileSync(resolvePath(`android/app/src/${relativePath}`), 'utf8'))
const { manifest } = await readAndroidXml('main/AndroidManifest.xml')

describe('Android project', () => {
  const [application] = manifest.application
  const getMetaData = (name) =>
    application['meta-data'].find(({ $ }) => $['android:name'] === name).$['android:value']

  function listPermissions({ isRemoved }) {
    return manifest['uses-permission']
      .filter(({ $ }) => ($['tools:node'] === 'remove') === isRemoved)
      .map(({ $ }) => $['android:name'].replace('android.permission.', ''))
  }

  /** Reads the XML resource that an attribute of <application> refers to. */
  function readResource(sourceSet, attribute) {
    return readAndroidXml(`${sourceSet}/res/${application.$[attribute].replace('@', '')}.xml`)
  }

  async function readNetworkConfig(sourceSet) {
    const resource = await readResource(sourceSet, 'android:networkSecurityConfig')
    return resource['network-security-config']
  }

  it('requests only the network and background playback permissions', () => {
    const expected = [
      'FOREGROUND_SERVICE',
      'FOREGROUND_SERVICE_MEDIA_PLAYBACK',
      'INTERNET',
      'WAKE_LOCK',
    ]
    assert.deepEqual(listPermissions({ isRemoved: false }), expected)
  })

  it('blocks the storage, overlay and vibration permissions', () => {
    const expected = [
      'READ_EXTERNAL_STORAGE',
      'SYSTEM_ALERT_WINDOW',
      'VIBRATE',
      'WRITE_EXTERNAL_STORAGE',
    ]
    assert.deepEqual(listPermissions({ isRemoved: true }), expected)
  })

  it('permits cleartext only to 127.0.0.1 in a release build', async () => {
    assert.deepEqual(structuredClone(await readNetworkConfig('main')), {
      'base-config': [{ $: { cleartextTrafficPermitted: 'false' } }],
      'domain-config': [
        {
          $: { cleartextTrafficPermitted: 'true' },
          domain: [{ _: '127.0.0.1', $: { includeSubdomains: 'false' } }],
        },
      ],
    })
  })

  it('permits cleartext to Metro in a debug build', async () => {
    const config = await readNetworkConfig('debug')
    assert.equal(config['base-config'][0].$.cleartextTrafficPermitted, 'true')
  })

  it('disables cloud backup', () => {
    assert.equal(application.$['android:allowBackup'], 'false')
  })

  it('excludes app data from device transfer', async () => {
    const resource = await readResource('main', 'android:dataExtractionRules')
    const [{ exclude }] = resource['data-extraction-rules']['device-transfer']
    assert.deepEqual(
      exclude.map(({ $ }) => $.domain),
      ['root', 'file', 'database', 'sharedpref'],
    )
  })

  it('opts the WebView out of metrics', () => {
    assert.equal(getMetaData('android.webkit.WebView.MetricsOptOut'), 'true')
  })

  it('disables Safe Browsing in the WebView', () => {
    assert.equal(getMetaData('android.webkit.WebView.EnableSafeBrowsing'), 'false')
  })

  it('uses the dark appearance', async () => {
    const { resources } = await readAndroidXml('main/res/values/strings.xml')
    const style = resources.string.find(({ $ }) => $.name === 'expo_system_ui_user_interface_style')
    assert.equal(style._, 'dark')
  })

  it('enables night mode before the activity starts', () => {
    const sourcePath = resolvePath('android/app/src/main/java/app/pleat/viewer/MainApplication.kt')
    assert.match(readFileSync(sourcePath, 'utf8'), /setDefaultNightMode\(.*MODE_NIGHT_YES\)/)
  })
})

describe('iOS project', () => {
  const infoPlist = plist.parse(readFileSync(resolvePath('ios/Pleat/Info.plist'), 'utf8'))
  const project = IOSConfig.XcodeUtils.getPbxproj(projectDirectory)
  const { objects } = project.hash.project

  /** Returns the names of the Swift package products in the app target's phases of a type. */
  function listPackageProducts(phaseType) {
    return project
      .getFirstTarget()
      .firstTarget.buildPhases.flatMap(({ value }) => objects[phaseType][value]?.files ?? [])
      .map(({ value }) => objects.PBXBuildFile[value].productRef)
      .filter(Boolean)
      .map((productId) => objects.XCSwiftPackageProductDependency[productId].productName)
  }

  it('explains the Local Network prompt', () => {
    assert.match(infoPlist.NSLocalNetworkUsageDescription, /network shares that you add/)
  })

  it('declares background audio', () => {
    assert.deepEqual(infoPlist.UIBackgroundModes, ['audio'])
  })

  it('permits cleartext only to local addresses', () => {
    const expected = { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true }
    assert.deepEqual(infoPlist.NSAppTransportSecurity, expected)
  })

  it('uses the dark appearance', () => {
    assert.equal(infoPlist.UIUserInterfaceStyle, 'Dark')
  })

  it('targets iPhone and iPad', () => {
    assert.equal(project.getBuildProperty('TARGETED_DEVICE_FAMILY', 'Release', 'Pleat'), '"1,2"')
  })

  it('targets iOS 18, which pdf.js requires', () => {
    assert.equal(
      Number(project.getBuildProperty('IPHONEOS_DEPLOYMENT_TARGET', 'Release', 'Pleat')),
      18,
    )
  })

  it('links AMSMB2', () => {
    assert.deepEqual(listPackageProducts('PBXFrameworksBuildPhase'), ['AMSMB2'])
  })

  it('embeds AMSMB2', () => {
    assert.deepEqual(listPackageProducts('PBXCopyFilesBuildPhase'), ['AMSMB2'])
  })
})
