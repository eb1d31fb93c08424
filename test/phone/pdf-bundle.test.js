// Runs the phone's exported PDF view in Chromium as its web view does: from file://, with props
// and events passed through the React Native bridge, and with no network besides loopback.
import assert from 'node:assert/strict'
import { cpSync, readdirSync } from 'node:fs'
import path from 'node:path'
import { after, before, describe, it } from 'node:test'
import { pathToFileURL } from 'node:url'
import { chromium } from '@playwright/test'
import { openLibrary } from '../../packages/desktop/host/library.js'
import { findProgram } from '../../packages/desktop/host/programs.js'
import { QUADRANT_COLORS, readQuadrantColors } from '../support/media.js'
import { createPdf } from '../support/pdf.js'
import { requirePrograms } from '../support/programs.js'
import { createTemporaryDirectory } from '../support/temporary-directory.js'
import { EXPORT_DIRECTORY } from './expo-cli.js'

const PASSWORD = crypto.randomUUID().slice(0, 8)

/** Returns the page's URL. A native build also copies the public files next to the page. */
function createEmbeddedBundle() {
  const directory = createTemporaryDirectory()
  cpSync(path.join(EXPORT_DIRECTORY, 'www.bundle'), directory, { recursive: true })
  cpSync(path.join(EXPORT_DIRECTORY, 'pdfjs'), path.join(directory, 'pdfjs'), { recursive: true })
  const pageName = readdirSync(directory).find((name) => name.endsWith('.html'))
  return pathToFileURL(path.join(directory, pageName)).href
}

/** Runs in the page, in place of the object that react-native-webview injects. */
function installBridge(props) {
  const injectedObject = {
    EXPO_DOM_HOST_OS: 'android',
    initialProps: { names: ['onEvent'], props },
  }
  globalThis.pdfEvents = []
  globalThis.ReactNativeWebView = {
    injectedObjectJson: () => JSON.stringify(injectedObject),
    postMessage(message) {
      const { data } = JSON.parse(message)
      if (data?.actionId === 'onEvent') globalThis.pdfEvents.push(data.args[0])
    },
  }
}

async function waitForPdfEvent(page, eventType) {
  const findEvent = (expectedType) => globalThis.pdfEvents.find(({ type }) => type === expectedType)
  return (await page.waitForFunction(findEvent, eventType)).jsonValue()
}

describe('PDF view bundle', requirePrograms('chromium'), () => {
  let browser, library, pageUrl

  before(async () => {
    const directory = createTemporaryDirectory({
      'book.pdf': await createPdf(),
      'locked.pdf': await createPdf({ password: PASSWORD }),
    })
    pageUrl = createEmbeddedBundle()
    library = await openLibrary({ dataDir: createTemporaryDirectory() })
    await library.addRoot({ kind: 'local', localUri: directory })
    browser = await chromium.launch({
      executablePath: findProgram('chromium'),
      args: [
        // The equivalent of the web view's allowFileAccessFromFileURLs.
        '--allow-file-access-from-files',
        '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1',
      ],
    })
  })

  after(() => Promise.all([browser?.close(), library?.close()]))

  async function openPdf(fileName) {
    const [item] = await library.search({ query: fileName })
    const { url, size } = await library.openItem(item.id)
    const page = await browser.newPage({ viewport: { width: 390, height: 700 }, isMobile: true })
    await page.addInitScript(installBridge, {
      url,
      size,
      page: 1,
      layout: { spread: false, coverAlone: false, rightToLeft: false },
      margin: 0,
    })
    await page.goto(pageUrl)
    return page
  }

  const getFirstPage = (page) => page.locator('[aria-label="Page 1"][aria-busy="false"]')

  it('draws a page across the web view', async () => {
    const firstPage = getFirstPage(await openPdf('book.pdf'))
    assert.deepEqual(await readQuadrantColors(await firstPage.screenshot()), QUADRANT_COLORS)
    assert.equal((await firstPage.boundingBox()).width, 390)
  })

  it('reports a swipe to the app', async () => {
    const page = await openPdf('book.pdf')
    await getFirstPage(page).hover()
    await page.mouse.down()
    await page.mouse.move(10, 350, { steps: 6 })
    await page.mouse.up()
    assert.deepEqual(await waitForPdfEvent(page, 'page'), { type: 'page', page: 2 })
  })

  it('accepts a password from the app', async () => {
    const page = await openPdf('locked.pdf')
    await waitForPdfEvent(page, 'password')
    // Expo injects this call for a method of the component's ref.
    await page.evaluate((password) => globalThis._domRefProxy.submitPassword(password), PASSWORD)
    assert.deepEqual(await waitForPdfEvent(page, 'loaded'), { type: 'loaded', pageCount: 6 })
  })
})
