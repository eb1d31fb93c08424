// The players and the slider in React Native's own renderer, for what a browser cannot exercise.
import { QueryClient } from '@tanstack/react-query'
import { act, fireEvent, render, screen } from '@testing-library/react-native'
import { useImperativeHandle } from 'react'
import { AccessibilityInfo, AppState } from 'react-native'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { SafeAreaProvider } from 'react-native-safe-area-context'
import { Touchable } from '../../src/components/Touchable.jsx'
import { ItemMenuContext } from '../../src/hooks/use-item-menu.js'
import { PlatformProvider } from '../../src/PlatformProvider.jsx'
import { PlaybackProvider } from '../../src/playback/PlaybackProvider.jsx'
import { PlayerOverlay, PlayerUnderlay } from '../../src/playback/PlayerOverlay.jsx'
import { usePlayback } from '../../src/playback/use-playback.js'
import {
  createItems,
  createMockAudioEngine,
  createMockLibrary,
  createMockVideoEngine,
  DURATION_MS,
} from './harness.js'

const ROOT = { id: 'root', displayName: 'Media', kind: 'smb', status: 'ok' }
const METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, right: 0, bottom: 34, left: 0 },
}

function OpenButton({ kind }) {
  const { playItems } = usePlayback()
  const details = { rootId: ROOT.id, parentPath: '/', size: 1000, durationMs: DURATION_MS }
  const items = createItems(kind, 3).map((item) => ({ ...item, ...details }))
  return <Touchable label="Open" onPress={() => playItems({ items, index: 0 })} />
}

const advanceTime = (durationMs) => act(() => jest.advanceTimersByTimeAsync(durationMs))

async function pressButton(name) {
  fireEvent.press(screen.getByRole('button', { name }))
  await advanceTime(500)
}

async function openPlayer(kind) {
  const library = { ...createMockLibrary(), subscribe: () => () => {} }
  const audio = createMockAudioEngine()
  const video = createMockVideoEngine()
  const keyListeners = new Set()
  const device = {
    setFullScreen: jest.fn(async () => {}),
    setKeepAwake: jest.fn(async () => {}),
    addKeyListener(listener) {
      keyListeners.add(listener)
      return () => void keyListeners.delete(listener)
    },
  }
  const queryClient = new QueryClient()
  queryClient.setQueryData(['settings'], { centerButtons: true })
  queryClient.setQueryData(['roots'], [ROOT])

  function Video({ ref }) {
    useImperativeHandle(ref, () => video)
    return null
  }

  render(
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={METRICS}>
        <PlatformProvider {...{ library, device, queryClient }} players={{ Video, audio }}>
          <ItemMenuContext value={jest.fn()}>
            <PlaybackProvider>
              <PlayerUnderlay>
                <OpenButton kind={kind} />
              </PlayerUnderlay>
              <PlayerOverlay isBrowseScreen />
            </PlaybackProvider>
          </ItemMenuContext>
        </PlatformProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>,
  )
  fireEvent(screen.getByTestId('player-overlay'), 'layout', {
    nativeEvent: { layout: METRICS.frame },
  })
  await pressButton('Open')

  async function pressBack() {
    act(() => void [...keyListeners].reverse().some((listener) => listener('Escape')))
    await advanceTime(500)
  }
  return { library, audio, video, device, queryClient, pressBack }
}

beforeEach(() => jest.useFakeTimers())

describe.each(['audio', 'video'])('the full %s player', (kind) => {
  test('hides the screens beneath from screen readers', async () => {
    await openPlayer(kind)
    expect(screen.queryByRole('button', { name: 'Open' })).toBeNull()
  })

  test('minimizes on the back button', async () => {
    const { pressBack } = await openPlayer(kind)
    await pressBack()
    expect(screen.getByRole('button', { name: 'Expand player' })).toBeOnTheScreen()
  })
})

test('minimizing a video releases the orientation lock', async () => {
  const { device } = await openPlayer('video')
  await pressButton('Full screen')
  await pressButton('Minimize player')
  expect(device.setFullScreen.mock.calls).toEqual([[true], [false]])
})

test('the screen stays awake until the video is minimized', async () => {
  const { device } = await openPlayer('video')
  await pressButton('Minimize player')
  expect(device.setKeepAwake.mock.calls).toEqual([[true], [false]])
})

test.each([
  { isScreenReaderEnabled: false, expectedCallCount: 0 },
  { isScreenReaderEnabled: true, expectedCallCount: 1 },
])(
  'the video controls respond after the timeout only with a screen reader: $isScreenReaderEnabled',
  async ({ isScreenReaderEnabled, expectedCallCount }) => {
    AccessibilityInfo.isScreenReaderEnabled.mockResolvedValue(isScreenReaderEnabled)
    const { video } = await openPlayer('video')
    await advanceTime(3000)
    await pressButton('Pause')
    expect(video.pause).toHaveBeenCalledTimes(expectedCallCount)
  },
)

test('a screen reader’s swipe on the seek bar seeks 10 seconds', async () => {
  const { audio } = await openPlayer('audio')
  fireEvent(screen.getByRole('adjustable', { name: 'Seek' }), 'accessibilityAction', {
    nativeEvent: { actionName: 'increment' },
  })
  expect(audio.seekTo).toHaveBeenCalledWith(10_000)
})

test('the position is saved when the app enters the background', async () => {
  const { audio, library } = await openPlayer('audio')
  act(() => audio.emitEvent({ type: 'progress', positionMs: 2000, durationMs: DURATION_MS }))
  const [, handleAppStateChange] = AppState.addEventListener.mock.lastCall
  handleAppStateChange('background')
  expect(library.saveProgress.mock.lastCall).toMatchObject(['audio0', { positionMs: 2000 }])
})

test('removing the root stops its track', async () => {
  const { audio, queryClient } = await openPlayer('audio')
  queryClient.setQueryData(['roots'], [])
  await advanceTime(500)
  expect(audio.stop).toHaveBeenCalledTimes(1)
})
