// Maps a failed connection test to a title and the form fields that caused it.

const FAILURES = {
  auth: { title: 'Authentication failed', fields: ['username', 'password'] },
  'guest-only': { title: 'Let in only as a guest', fields: ['username', 'password'] },
  unreachable: { title: 'Server unreachable', fields: ['host', 'port'] },
  'old-protocol': { title: 'Server too old', fields: ['host', 'port'] },
  protocol: { title: 'Unexpected reply', fields: ['host', 'port'] },
  'share-not-found': { title: 'Share not found', fields: ['share'] },
  'not-found': { title: 'Sub-path not found', fields: ['basePath'] },
  denied: { title: 'Access denied', fields: ['share', 'basePath'] },
}

const UNKNOWN_FAILURE = { title: 'Couldn’t connect', fields: [] }

/** @returns {{ title: string, message: string, fields: string[] }} */
export const describeConnectionFailure = (error) => ({
  ...(FAILURES[error.code] ?? UNKNOWN_FAILURE),
  message: error.message,
})
