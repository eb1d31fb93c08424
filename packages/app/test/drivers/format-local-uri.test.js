// The display path of a picked directory.
import { formatLocalUri } from '../../native/format-local-uri.js'

const ANDROID_STORAGE = 'content://com.android.externalstorage.documents/tree'
const IOS_STORAGE =
  'file:///private/var/mobile/Containers/Shared/AppGroup/1A/File%20Provider%20Storage'
const ICLOUD_DRIVE = 'file:///private/var/mobile/Library/Mobile%20Documents/com~apple~CloudDocs'

test.each([
  [`${ANDROID_STORAGE}/primary%3ADCIM%2FCamera`, '/DCIM/Camera'],
  [`${ANDROID_STORAGE}/1234-ABCD%3A`, '/'],
  [`${ANDROID_STORAGE}/primary%3A100%25%20%231`, '/100% #1'],
  [`${IOS_STORAGE}/Caf%C3%A9%20%231/Documents/#Ym9v/a21+hcms=`, '/Café #1/Documents'],
  [`${IOS_STORAGE}/#Ym9va21hcms=`, '/'],
  [`${ICLOUD_DRIVE}/Books/#Ym9va21hcms=`, '/Books'],
])('formats %s as %s', (localUri, expected) => {
  expect(formatLocalUri(localUri)).toBe(expected)
})
