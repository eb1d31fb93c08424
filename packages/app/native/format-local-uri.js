// Formats a picked directory's `localUri` for display.

// content://<provider>/tree/<document ID>. On local storage the ID is "<volume>:<path>".
const ANDROID_TREE_URI = /^content:\/\/[^/]+\/tree\/([^/]+)/
// The part of an iOS path that the Files app does not show.
const IOS_CONTAINER_PREFIX =
  /^.*?\/(File Provider Storage|com~apple~CloudDocs|Documents|LiveFiles\/[^/]+)(?=\/|$)/

/** @type {import('../src/platform-interfaces.js').Device['formatLocalUri']} */
export function formatLocalUri(localUri) {
  const encodedDocumentId = ANDROID_TREE_URI.exec(localUri)?.[1]
  if (encodedDocumentId) return decodeURIComponent(encodedDocumentId).replace(/^[^:]*:\/?/, '/')

  const path = decodeURIComponent(new URL(localUri).pathname)
  return path.replace(IOS_CONTAINER_PREFIX, '').replace(/\/$/, '') || '/'
}
