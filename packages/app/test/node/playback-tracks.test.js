// A video's audio tracks, and its embedded and sidecar subtitles.
import { test } from 'node:test'
import { expect } from 'expect'
import { createEmbeddedOptions } from '../../src/playback/state/track-options.js'
import { createHarness, flushPromises } from '../playback/harness.js'

const createTrack = (id, language, title = null) => ({ id, language, title })

const TRACKS_EVENT = {
  type: 'tracks',
  audioTracks: [createTrack('1', 'eng'), createTrack('2', 'jpn')],
  audioTrackId: '1',
  subtitleTracks: [createTrack('3', 'ger')],
}

async function startVideoWithSidecar() {
  const harness = createHarness()
  harness.library.listSubtitles.mockImplementation(async (id) => [
    { itemId: `${id}.srt`, label: 'en' },
  ])
  await harness.startQueue('video')
  await harness.emitEvent(TRACKS_EVENT)
  return harness
}

for (const { tracks, expected } of [
  { tracks: [['de'], ['fre'], ['spa']], expected: ['German', 'French', 'Spanish'] },
  { tracks: [['eng', 'Commentary']], expected: ['English · Commentary'] },
  { tracks: [['eng', 'English 5.1']], expected: ['English 5.1'] },
  { tracks: [['und'], [null]], expected: ['Track 1', 'Track 2'] },
  { tracks: [['en'], ['en-GB']], expected: ['English · Track 1', 'English · Track 2'] },
]) {
  test(`tracks are labelled ${expected}`, () => {
    const options = createEmbeddedOptions(tracks.map((fields) => createTrack('id', ...fields)))
    expect(options.map(({ label }) => label)).toEqual(expected)
  })
}

test('the first sidecar shows by default', async () => {
  const { getState } = await startVideoWithSidecar()
  expect(getState().sidecarCues).toMatchObject([{ text: 'Cue of video0.srt' }])
})

test('an embedded subtitle replaces the sidecar', async () => {
  const { runCommand, getState, video } = await startVideoWithSidecar()
  await runCommand('selectSubtitleOption', getState().subtitleOptions[1])
  expect([getState().sidecarCues, video.selectSubtitleTrack.mock.lastCall]).toEqual([[], ['3']])
})

test('subtitles stay off in the next video', async () => {
  const { runCommand, getState } = await startVideoWithSidecar()
  await runCommand('selectSubtitleOption', null)
  await runCommand('skipToNext')
  expect(getState()).toMatchObject({ item: { id: 'video1' }, subtitleOptionId: null })
})

test('the chosen audio language is selected in the next video', async () => {
  const { runCommand, emitEvent, getState, video } = await startVideoWithSidecar()
  await runCommand('selectAudioOption', getState().audioOptions[1])
  await runCommand('skipToNext')
  const audioTracks = [createTrack('1', 'eng'), createTrack('7', 'jpn')]
  await emitEvent({ ...TRACKS_EVENT, audioTracks })
  expect(video.selectAudioTrack).toHaveBeenLastCalledWith('7')
})

test('an unreadable sidecar is reported without stopping the video', async () => {
  const { runCommand, library, onError, getState } = await startVideoWithSidecar()
  const error = new Error('This subtitle file is larger than 8 MB.')
  library.readSubtitles.mockRejectedValue(error)
  await runCommand('skipToNext')
  expect(onError).toHaveBeenCalledWith(error)
  expect(getState()).toMatchObject({ error: null, subtitleOptionId: null })
})

test('a sidecar that is listed after its video was skipped does not show', async () => {
  const { playback, startQueue, library, getState } = createHarness()
  let resolveSidecars
  library.listSubtitles.mockReturnValueOnce(new Promise((resolve) => (resolveSidecars = resolve)))
  await startQueue('video')
  playback.skipToNext()
  resolveSidecars([{ itemId: 'video0.srt', label: 'en' }])
  await flushPromises()
  expect(getState()).toMatchObject({ subtitleOptions: [], sidecarCues: [] })
})
