// The driver interfaces that a platform injects into core, and the error codes both sides use.
// Drivers transfer bytes and translate errors. Core does all retrying, scheduling and caching.

/**
 * @typedef {'auth'            // the server rejected the credentials
 *   | 'guest-only'            // the server mapped a named user to the guest account
 *   | 'unreachable'           // connect failed or timed out, or the connection or session was lost
 *   | 'share-not-found'
 *   | 'old-protocol'          // the server supports only SMB 1
 *   | 'protocol'              // a malformed response, or one with an invalid signature
 *   | 'server'                // any other NTSTATUS; the message includes it, as in 0xC00000BB
 *   | 'not-found'             // no such file, directory, root or item
 *   | 'denied'                // no read permission for this file or directory
 *   | 'grant-revoked'         // the phone OS revoked access to a picked directory
 *   | 'changed'               // the file's size or modifiedAt changed after it was opened
 *   | 'bad-file'              // empty, truncated, or content that does not match the extension
 *   | 'unsupported'           // a valid file that this device has no decoder for
 *   | 'missing-program'       // an executable that desktop requires is not installed
 *   | 'too-large'             // exceeds a value in limits.js; the message names it
 *   | 'disk-full'
 *   | 'invalid'               // invalid input; `field` names the parameter
 *   | 'cancelled'             // the caller aborted the operation
 *   | 'failed'} ErrorCode
 */

/** An error whose message is written for the user. */
export class PleatError extends Error {
  /**
   * @param {ErrorCode} code
   * @param {string} message
   * @param {{ cause?: unknown, field?: string }} [details]
   */
  constructor(code, message, { cause, field } = {}) {
    super(message, { cause })
    this.name = 'PleatError'
    this.code = code
    this.field = field
  }
}

const PERMANENT_ERROR_CODES = ['bad-file', 'unsupported', 'too-large']

/** Whether the error is a property of the file or device, so that a retry fails the same way. */
export const isPermanentError = (code) => PERMANENT_ERROR_CODES.includes(code)

/**
 * @typedef {object} Drivers
 * @property {Database} db
 * @property {Secrets} secrets
 * @property {Files} files
 * @property {(target: LocalTarget | SmbTarget) => Promise<ShareClient>} connect
 *   Authenticates once. It opens further connections only after that has succeeded.
 * @property {(host: string, port: number) => Promise<boolean>} probeHost
 *   A TCP connect without authentication, with a timeout of about 3 s.
 * @property {Listen} listen
 * @property {Pictures} pictures
 * @property {() => string} randomUUID From a cryptographically secure source.
 *
 * @typedef {{ kind: 'local', localUri: string }} LocalTarget
 *
 * @typedef {object} SmbTarget An empty `username` requests a guest session.
 * @property {'smb'} kind
 * @property {string} host An IPv6 address has no brackets.
 * @property {number} port
 * @property {string} share
 * @property {string} domain
 * @property {string} username
 * @property {string} password
 */

/**
 * Read-only access to a share or a local directory. Paths start with "/", the root of the share
 * or directory, and are never normalized. Every call has a timeout: after 30 s without data from
 * the server it rejects with 'unreachable', and so does every later call on that client.
 *
 * @typedef {object} ShareClient
 * @property {(path: string) => Promise<Entry[]>} list
 *   All entries or an error. Rejects with 'too-large' above MAX_DIRECTORY_ENTRIES.
 * @property {(path: string) => Promise<Entry>} stat
 * @property {(path: string, offset: number, length: number) => Promise<Uint8Array>} readRange
 *   Returns fewer than `length` bytes only at EOF. A client may cache file handles, but once
 *   `stat` or `list` has reported a replaced file, it reads the new one.
 * @property {() => Promise<void>} close Never rejects. Pending calls do.
 * @property {boolean} isGuest Whether the server granted a guest session.
 * @property {IoLimits} ioLimits
 *
 * @typedef {object} IoLimits
 * @property {number} maxReadBytes The largest `length` that core passes to `readRange`.
 * @property {number} maxConcurrentReads How many reads of that size saturate the link.
 * @property {number} maxConcurrentListings
 *
 * @typedef {object} Entry
 * @property {string} name
 * @property {boolean} isDir
 * @property {number} size 0 for a directory.
 * @property {number} modifiedAt Integer Unix milliseconds, identical in `list` and `stat`.
 * @property {boolean} hidden The file system's hidden attribute.
 * @property {string} [inode] For a directory, if known. The crawl uses it to detect symlink cycles.
 */

/**
 * One SQLite connection. Core serializes its calls and manages its own transactions.
 *
 * @typedef {object} Database
 * @property {(sql: string, params: (string | number | null)[]) => Promise<object[]>} query
 *   One statement with `?` placeholders. Rejects with 'disk-full' on SQLITE_FULL.
 * @property {(script: string) => Promise<void>} exec
 * @property {() => Promise<void>} close
 */

/**
 * @typedef {object} Secrets An async Map. Keys contain only letters, digits and "._-".
 * @property {(key: string) => Promise<string | null>} get
 * @property {(key: string, value: string) => Promise<void>} set
 * @property {(key: string) => Promise<void>} delete
 */

/**
 * The app's private storage. Core generates every `name`, as "downloads/…" or "thumbnails/…".
 * The OS may purge "thumbnails". Errors are 'disk-full', 'not-found' or 'failed'.
 *
 * @typedef {object} Files
 * @property {(name: string, bytes: Uint8Array) => Promise<void>} writeFile
 * @property {(name: string, bytes: Uint8Array) => Promise<void>} appendFile Creates a missing file.
 * @property {(name: string, offset: number, length: number) => Promise<Uint8Array>} readRange
 * @property {(name: string) => Promise<number | null>} getFileSize Null for a missing file.
 * @property {(name: string) => Promise<void>} removeFile Succeeds for a missing file.
 * @property {(name: string) => string} resolvePath The absolute path, valid for this launch.
 */

/**
 * Serves HTTP on a free port of 127.0.0.1. It rejects headers above MAX_HEADER_BYTES and bodies
 * above MAX_BODY_BYTES. It iterates a response body with back-pressure, stops iterating when the
 * client disconnects, and destroys the connection when the iterator throws.
 *
 * @callback Listen
 * @param {(request: HttpRequest) => Promise<HttpResponse>} handleRequest Never rejects.
 * @returns {Promise<{ port: number, close: () => Promise<void> }>}
 *
 * @typedef {object} HttpRequest
 * @property {string} method
 * @property {string} url The path and query string.
 * @property {Record<string, string>} headers Lower-case names.
 * @property {Uint8Array} body
 * @property {AbortSignal} signal Aborts when the client disconnects.
 *
 * @typedef {object} HttpResponse
 * @property {number} status
 * @property {Record<string, string>} headers Always includes content-length.
 * @property {Uint8Array | AsyncIterable<Uint8Array>} [body]
 */

/**
 * Encodes JPEGs with EXIF orientation applied and the longer side at most `maxDimension` pixels.
 * The input format is detected from the content. Undecodable input rejects with 'bad-file' or
 * 'unsupported', and input above MAX_PIXELS with 'too-large'.
 *
 * @typedef {object} Pictures
 * @property {(bytes: Uint8Array, options: { maxDimension: number }) => Promise<Jpeg>} resizeImage
 * @property {(url: string, options: FrameOptions) => Promise<Frame>} extractFrame
 * @property {string[]} displayableFormats The formats that this device's image view decodes, among
 *   jpeg, png, gif, webp, avif and heic. Core converts any other with `resizeImage`.
 * @property {number} concurrency The maximum number of concurrent calls.
 *
 * @typedef {object} FrameOptions
 * @property {string} fileName
 * @property {number} positionMs
 * @property {number} maxDimension
 * @property {AbortSignal} signal
 *
 * @typedef {{ bytes: Uint8Array, width: number, height: number }} Jpeg
 * @typedef {Jpeg & { meanLuma: number, durationMs: number | null }} Frame `meanLuma` is 0 to 255.
 */
