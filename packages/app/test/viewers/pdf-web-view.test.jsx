// The phone side of the PDF view: what it reports about the web view that hosts pdf.js.
import { fireEvent, render, screen } from '@testing-library/react-native'
import PdfView from '../../pdf/PdfView.jsx'

jest.mock('react-native-webview', () => ({ WebView: 'WebView' }))
jest.mock('react-native/Libraries/Core/Devtools/getDevServer', () => ({
  default: () => ({ url: 'http://localhost/' }),
}))

const getAndroidUserAgent = (version) =>
  `Mozilla/5.0 (Linux; Android 12; wv) AppleWebKit/537.36 Version/4.0 Chrome/${version}.0.1.2 Mobile`
const IOS_USER_AGENT = 'Mozilla/5.0 (iPhone; CPU iPhone OS 18_0 like Mac OS X) AppleWebKit/605.1.15'

function renderPdfView() {
  const onEvent = jest.fn()
  render(<PdfView url="http://127.0.0.1/book.pdf" size={1} onEvent={onEvent} />)
  return onEvent
}

function postUserAgent(userAgent) {
  const data = JSON.stringify({ type: 'user-agent', data: userAgent })
  fireEvent(screen.root, 'message', { nativeEvent: { data } })
}

test('asks to update an Android WebView older than version 125', () => {
  const onEvent = renderPdfView()
  postUserAgent(getAndroidUserAgent(124))
  expect(onEvent).toHaveBeenCalledWith({
    type: 'error',
    code: 'unsupported',
    message: expect.stringContaining('update Android System WebView'),
  })
})

test.each([getAndroidUserAgent(125), IOS_USER_AGENT])('accepts %s', (userAgent) => {
  const onEvent = renderPdfView()
  postUserAgent(userAgent)
  expect(onEvent).not.toHaveBeenCalled()
})

test.each(['renderProcessGone', 'contentProcessDidTerminate'])('reports %s as an error', (name) => {
  const onEvent = renderPdfView()
  fireEvent(screen.root, name)
  expect(onEvent).toHaveBeenCalledWith(expect.objectContaining({ type: 'error', code: 'failed' }))
})
