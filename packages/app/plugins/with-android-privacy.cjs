// Limits cleartext to loopback, excludes app data from transfer, and disables WebView reporting.
const fs = require('node:fs/promises')
const path = require('node:path')
const { AndroidConfig, withAndroidManifest, withDangerousMod } = require('expo/config-plugins')

const { addMetaDataItemToMainApplication, getMainApplicationOrThrow } = AndroidConfig.Manifest

const RESOURCE_DIRECTORIES_BY_SOURCE_SET = { main: 'main', debug: 'debug', debugOptimized: 'debug' }

async function copyResources(config) {
  for (const [sourceSet, directory] of Object.entries(RESOURCE_DIRECTORIES_BY_SOURCE_SET)) {
    await fs.cp(
      path.join(__dirname, 'android-res', directory),
      path.join(config.modRequest.platformProjectRoot, 'app/src', sourceSet, 'res/xml'),
      { recursive: true },
    )
  }
  return config
}

function updateManifest(config) {
  const application = getMainApplicationOrThrow(config.modResults)
  application.$['android:networkSecurityConfig'] = '@xml/network_security_config'
  application.$['android:dataExtractionRules'] = '@xml/data_extraction_rules'
  addMetaDataItemToMainApplication(application, 'android.webkit.WebView.MetricsOptOut', 'true')
  addMetaDataItemToMainApplication(
    application,
    'android.webkit.WebView.EnableSafeBrowsing',
    'false',
  )
  return config
}

module.exports = function withAndroidPrivacy(config) {
  return withAndroidManifest(withDangerousMod(config, ['android', copyResources]), updateManifest)
}
