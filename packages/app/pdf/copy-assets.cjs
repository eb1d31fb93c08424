// Copies the files that pdf.js loads at run time into an entry's public directory, which Expo
// serves in development and embeds in a release build.
const fs = require('node:fs')
const path = require('node:path')
const { version } = require('pdfjs-dist/package.json')

const PACKAGE_DIRECTORY = path.dirname(require.resolve('pdfjs-dist/package.json'))
const ASSET_PATHS = ['legacy/build/pdf.worker.min.mjs', 'cmaps', 'standard_fonts', 'wasm']
// QuickJS runs scripts embedded in PDFs, which Pleat never does.
const EXCLUDED_NAME_PATTERN = /quickjs|nowasm/i

exports.copyPdfAssets = (projectRoot) => {
  const outputDirectory = path.join(projectRoot, 'public', 'pdfjs')
  const versionPath = path.join(outputDirectory, 'version.txt')
  if (fs.existsSync(versionPath) && fs.readFileSync(versionPath, 'utf8') === version) return

  fs.rmSync(outputDirectory, { recursive: true, force: true })
  for (const assetPath of ASSET_PATHS) {
    fs.cpSync(
      path.join(PACKAGE_DIRECTORY, assetPath),
      path.join(outputDirectory, path.basename(assetPath)),
      { recursive: true, filter: (source) => !EXCLUDED_NAME_PATTERN.test(path.basename(source)) },
    )
  }
  fs.writeFileSync(versionPath, version)
}
