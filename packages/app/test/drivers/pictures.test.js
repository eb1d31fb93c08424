// The `pictures` driver: its choice of decoder, its temporary files and its errors.
import { File, Paths } from 'expo-file-system'
import { Platform } from 'react-native'
import { createNativeError, installPhone } from '../stand-ins/phone.js'

const { filesModule, removeStorage } = installPhone()
const getThumbnail = jest.fn()
globalThis.expo.modules.ExpoVideoThumbnails = { getThumbnail }
// The driver looks up its native modules when it is loaded.
const { createPictures } = require('../../native/pictures.js')

const VIDEO_URL = 'http://127.0.0.1:50001/token/video'
const DURATION_MS = 80_000
const IMAGE = { bytes: Uint8Array.of(9), width: 320, height: 180, meanLuma: 90 }

const frameFile = new File(Paths.cache, 'VideoThumbnails', 'frame.jpg')

function writeFrameFile() {
  frameFile.create({ intermediates: true })
  frameFile.write(Uint8Array.of(1, 2, 3))
  return { uri: frameFile.uri }
}

function extractFrame(options) {
  const defaults = { fileName: 'a.mp4', positionMs: 0, maxDimension: 320 }
  return createPictures().extractFrame(VIDEO_URL, { ...defaults, ...options })
}

beforeEach(() => {
  getThumbnail.mockReset().mockImplementation(async () => writeFrameFile())
  filesModule.resizeImage.mockReset().mockResolvedValue(IMAGE)
  filesModule.readDuration.mockReset().mockResolvedValue(DURATION_MS)
  filesModule.extractVlcFrame.mockReset().mockResolvedValue({ ...IMAGE, durationMs: DURATION_MS })
})

afterAll(removeStorage)

test('names the pixel limit when an image exceeds it', async () => {
  filesModule.resizeImage.mockRejectedValue(createNativeError('too-large'))
  await expect(createPictures().resizeImage(IMAGE.bytes, { maxDimension: 320 })).rejects.toThrow(
    '256 megapixels',
  )
})

test.each(['a.mp4', 'a.mkv'])(
  'returns the duration with the first frame of %s',
  async (fileName) => {
    expect(await extractFrame({ fileName })).toEqual({ ...IMAGE, durationMs: DURATION_MS })
  },
)

test('does not read the duration for a seek preview', async () => {
  await extractFrame({ positionMs: 20_000 })
  expect(filesModule.readDuration).not.toHaveBeenCalled()
})

test('deletes the full-size frame', async () => {
  await extractFrame()
  expect(frameFile.exists).toBe(false)
})

test('deletes the full-size frame of a cancelled request', async () => {
  await expect(extractFrame({ signal: AbortSignal.abort() })).rejects.toMatchObject({
    code: 'cancelled',
  })
  expect(frameFile.exists).toBe(false)
})

test('deletes frames that remain from an earlier launch', () => {
  writeFrameFile()
  createPictures()
  expect(frameFile.exists).toBe(false)
})

test("rejects with 'unsupported' when the system decodes no frame", async () => {
  getThumbnail.mockRejectedValue(createNativeError('ERR_GENERATE_THUMBNAIL'))
  await expect(extractFrame()).rejects.toMatchObject({ code: 'unsupported' })
})

if (Platform.OS === 'ios') {
  test('gives VLCKit the position in an MKV as a fraction of its duration', async () => {
    await extractFrame({ fileName: 'a.MKV', positionMs: 20_000 })
    expect(filesModule.extractVlcFrame).toHaveBeenLastCalledWith(VIDEO_URL, 0.25, 320)
  })
} else {
  test('does not call the iOS-only VLCKit function for an MKV', async () => {
    await extractFrame({ fileName: 'a.mkv' })
    expect(filesModule.extractVlcFrame).not.toHaveBeenCalled()
  })
}
