// The viewers on React Native's renderer, with its gesture handlers and Expo's web view bridge.
import { QueryClient } from '@tanstack/react-query'
import { act, fireEvent, renderAsync, screen } from '@testing-library/react-native'
import { Platform } from 'react-native'
import { GestureDetector, GestureHandlerRootView, State } from 'react-native-gesture-handler'
import { fireGestureHandler } from 'react-native-gesture-handler/jest-utils'
import { isWorkletFunction } from 'react-native-worklets'
import Pdf from '../../pdf/PdfView.jsx'
import { ItemMenuContext } from '../../src/hooks/use-item-menu.js'
import { PlatformProvider } from '../../src/PlatformProvider.jsx'
import { ImageViewerScreen } from '../../src/viewers/image/ImageViewerScreen.jsx'
import { PdfReaderScreen } from '../../src/viewers/pdf/PdfReaderScreen.jsx'

jest.mock('@expo/dom-webview', () => ({ WebView: 'ExpoWebView' }))
jest.mock('expo-image', () => ({ Image: 'ExpoImage' }))
jest.mock('react-native-webview', () => ({ WebView: 'CommunityWebView' }))
jest.mock('react-native/Libraries/Core/Devtools/getDevServer', () => ({
  default: () => ({ url: 'http://localhost/' }),
}))

const LIBRARY_FUNCTIONS = ['scheduleOnRN', 'withDecay', 'withTiming']

const createItem = (name, kind) => ({ id: name, name, kind, parentPath: '/' })
const getMediaUrls = (id) => ({ url: `http://127.0.0.1/${id}`, imageUrl: `http://127.0.0.1/${id}` })

async function renderViewer(Screen, params) {
  const library = {
    subscribe: () => () => {},
    openItem: async (id) => ({ ...getMediaUrls(id), size: 1, page: 3, layout: { spread: true } }),
    getMediaUrls: async (ids) => ids.map(getMediaUrls),
    getReadError: async () => null,
  }
  const device = { addKeyListener: () => () => {} }
  const queryClient = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } })
  queryClient.setQueryData(['roots'], [])
  await renderAsync(
    <GestureHandlerRootView>
      <PlatformProvider
        library={library}
        players={{ Pdf }}
        device={device}
        queryClient={queryClient}
      >
        <ItemMenuContext value={jest.fn()}>
          <Screen navigation={{ setOptions: jest.fn(), goBack: jest.fn() }} route={{ params }} />
        </ItemMenuContext>
      </PlatformProvider>
    </GestureHandlerRootView>,
  )
}

describe('Image Viewer', () => {
  const items = [createItem('a.jpg', 'image'), createItem('b.jpg', 'image')]

  beforeEach(async () => {
    await renderViewer(ImageViewerScreen, { items, index: 0 })
    const layout = { width: 390, height: 844 }
    fireEvent(screen.getByTestId('image-viewport'), 'layout', { nativeEvent: { layout } })
    await screen.findByLabelText('a.jpg')
  })

  const getGestures = () =>
    screen
      .UNSAFE_getAllByType(GestureDetector)
      .flatMap(({ props }) => props.gesture.toGestureArray())

  test('keeps originals out of the disk and memory caches', () => {
    expect(screen.getByLabelText('a.jpg')).toHaveProp('cachePolicy', 'none')
  })

  test.each([
    { translationX: -200, velocityX: 0, expected: 'b.jpg' },
    { translationX: -200, velocityX: 2000, expected: 'b.jpg' },
    { translationX: -30, velocityX: -900, expected: 'b.jpg' },
    { translationX: -30, velocityX: 0, expected: 'a.jpg' },
  ])(
    'a drag of $translationX at $velocityX/s shows $expected',
    async ({ expected, ...release }) => {
      const [pan] = getGestures()
      await act(async () =>
        fireGestureHandler(pan, [
          { state: State.BEGAN, absoluteX: 300 },
          { state: State.ACTIVE, absoluteX: 280 },
          { state: State.END, ...release },
        ]),
      )
      expect(await screen.findByRole('heading', { name: expected })).toBeOnTheScreen()
    },
  )

  // On a phone, calling any other plain function from the UI thread crashes. A browser allows it.
  test('gesture worklets capture no plain function besides those passed to scheduleOnRN', () => {
    const listPlainFunctions = (valuesByName) =>
      Object.entries(valuesByName)
        .filter(([name, value]) => typeof value === 'function' && !LIBRARY_FUNCTIONS.includes(name))
        .flatMap(([name, value]) =>
          isWorkletFunction(value) ? listPlainFunctions(value.__closure) : name,
        )

    const actual = new Set(getGestures().flatMap(({ handlers }) => listPlainFunctions(handlers)))
    expect(actual).toEqual(new Set(['onDismiss', 'onIndexChange', 'onTap', 'onZoomChange']))
  })
})

describe('PDF Reader', () => {
  const WEB_VIEW_TYPE = Platform.select({ android: 'ExpoWebView', ios: 'CommunityWebView' })
  const IOS_USER_AGENT =
    'Mozilla/5.0 (iPhone; CPU iPhone OS 18_0 like Mac OS X) AppleWebKit/605.1.15'
  const getAndroidUserAgent = (version) =>
    `Mozilla/5.0 (Linux; Android 12; wv) AppleWebKit/537.36 Chrome/${version}.0.1.2 Mobile`

  beforeEach(() => renderViewer(PdfReaderScreen, { item: createItem('book.pdf', 'pdf') }))

  const emitWebViewEvent = (name, event) =>
    act(async () => screen.UNSAFE_getByType(WEB_VIEW_TYPE).props[name](event))
  const postMessage = (type, data) =>
    emitWebViewEvent('onMessage', { nativeEvent: { data: JSON.stringify({ type, data }) } })

  test(`passes the document to ${WEB_VIEW_TYPE} as an initial prop`, () => {
    const { initialProps } = screen.UNSAFE_getByType(WEB_VIEW_TYPE).props.injectedJavaScriptObject
    expect(initialProps.props.url).toBe('http://127.0.0.1/book.pdf')
  })

  test('shows the stored spread once the web view has loaded the document', async () => {
    const args = [{ type: 'loaded', pageCount: 6 }]
    await postMessage('$$native_action', { actionId: 'onEvent', args })
    expect(screen.getByText('Pages 3–4 of 6')).toBeOnTheScreen()
  })

  test('asks to update an Android WebView older than version 125', async () => {
    await postMessage('user-agent', getAndroidUserAgent(124))
    expect(screen.getByText(/update Android System WebView/)).toBeOnTheScreen()
  })

  test.each([getAndroidUserAgent(125), IOS_USER_AGENT])('accepts %s', async (userAgent) => {
    await postMessage('user-agent', userAgent)
    expect(screen.queryByText('Can’t open this PDF')).toBeNull()
  })

  test.each(['onRenderProcessGone', 'onContentProcessDidTerminate'])(
    'offers Retry after %s',
    async (name) => {
      await emitWebViewEvent(name)
      expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen()
    },
  )
})
