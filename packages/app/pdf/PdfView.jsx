// The `Pdf` player of all three entries. Only a phone uses the web view options set here.
import { Platform } from 'react-native'
import PdfDomView from './PdfDomView.jsx'

const MIN_CHROME_VERSION = 125

// This script is separate from the bundle, because an outdated web view may fail to evaluate that.
const REPORT_USER_AGENT_SCRIPT = `window.ReactNativeWebView.postMessage(
  JSON.stringify({ type: 'user-agent', data: navigator.userAgent })
);`

const WEB_VIEW_OPTIONS = {
  // On iOS, Expo's web view does not let a file:// page read its assets. On Android,
  // react-native-webview injects the initial props after the page has tried to read them.
  useExpoDOMWebView: Platform.OS === 'android',
  injectedJavaScript: REPORT_USER_AGENT_SCRIPT,
  contentInsetAdjustmentBehavior: 'never',
  scrollEnabled: false,
  bounces: false,
  overScrollMode: 'never',
  setBuiltInZoomControls: false,
  textInteractionEnabled: false,
}

/** @param {import('../src/platform-interfaces.js').PdfProps} props */
export default function PdfView(props) {
  const handleMessage = (event) => {
    const { type, data } = JSON.parse(event.nativeEvent.data)
    if (type !== 'user-agent') return
    const chromeVersion = /\bChrome\/(\d+)/.exec(data)?.[1]
    if (chromeVersion && Number(chromeVersion) < MIN_CHROME_VERSION) {
      props.onEvent({
        type: 'error',
        code: 'unsupported',
        message:
          'To read PDFs, update Android System WebView in your app store. ' +
          `Pleat needs version ${MIN_CHROME_VERSION} or newer, and this device has ${chromeVersion}.`,
      })
    }
  }

  // Expo's default is to reload, which loops on a page that exhausts the web view's memory.
  const handleProcessExit = () =>
    props.onEvent({ type: 'error', code: 'failed', message: 'The PDF reader ran out of memory.' })

  const dom = {
    ...WEB_VIEW_OPTIONS,
    onMessage: handleMessage,
    onContentProcessDidTerminate: handleProcessExit,
    onRenderProcessGone: handleProcessExit,
  }
  return <PdfDomView {...props} dom={dom} />
}
