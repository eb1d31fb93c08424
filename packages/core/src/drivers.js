// What a platform hands to core, and the error codes that both sides speak.
// Drivers move bytes and translate errors. Retrying, scheduling and caching are core's.

/**
 * @typedef {'auth'            // the server refused the login
 *   | 'guest-only'            // it let a named user in only as a guest
 *   | 'unreachable'           // no answer, or the connection or session was lost
 *   | 'share-not-found'
 *   | 'old-protocol'          // the server speaks only SMB 1
 *   | 'protocol'              // a malformed reply, or one with a bad signature
 *   | 'server'                // any other status; the message shows it, as in 0xC00000BB
 *   | 'not-found'             // no such file, folder, root or item
 *   | 'denied'                // this one file or folder may not be read
 *   | 'grant-revoked'         // a phone took back access to a picked folder
 *   | 'changed'               // the file is no longer the one that was opened
 *   | 'bad-file'              // empty, cut off or not what its name says
 *   | 'unsupported'           // a sound file, but this device has no decoder for it
 *   | 'missing-program'       // desktop needs a program that is not installed
 *   | 'too-large'             // past one of limits.js; the message names it
 *   | 'disk-full'
 *   | 'invalid'               // bad input; `field` names it
 *   | 'cancelled'             // nobody waits for the answer any more
 *   | 'failed'} ErrorCode
 */

/** An error whose message is fit for the screen. */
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

/**
 * @typedef {object} Drivers
 * @property {Database} db
 * @property {Secrets} secrets
 * @property {Files} files
 * @property {(target: LocalTarget | SmbTarget) => Promise<ShareClient>} connect
 *   Signs in once. It opens further connections only after that has worked.
 * @property {(host: string, port: number) => Promise<boolean>} reach
 *   A bare TCP connect with no sign-in, which gives up after about 3 s.
 * @property {Listen} listen
 * @property {Pictures} pictures
 * @property {() => string} randomUUID From a secure source.
 *
 * @typedef {{ kind: 'local', localUri: string }} LocalTarget
 *
 * @typedef {object} SmbTarget A blank username signs in as a guest.
 * @property {'smb'} kind
 * @property {string} host An IPv6 address comes without brackets.
 * @property {number} port
 * @property {string} share
 * @property {string} domain
 * @property {string} username
 * @property {string} password
 */

/**
 * Read-only access to a share or a local folder. Paths start with "/", which is the top of the
 * share or folder, and keep the server's exact spelling. No call hangs: a server that stays silent
 * for 30 s is 'unreachable', and so is every later call on that client.
 *
 * @typedef {object} ShareClient
 * @property {(path: string) => Promise<Entry[]>} list
 *   The whole folder or an error. Stops with 'too-large' past MAX_FOLDER_ENTRIES.
 * @property {(path: string) => Promise<Entry>} stat
 * @property {(path: string, offset: number, length: number) => Promise<Uint8Array>} readRange
 *   Short only at the end of the file. A client may keep a file open between reads, but once
 *   `stat` or `list` has seen a replaced file, it reads the new one.
 * @property {() => Promise<void>} close Never rejects. Calls in flight do.
 * @property {boolean} guest Whether the server let the session in as a guest.
 * @property {Pace} pace
 *
 * @typedef {object} Pace How much this client should be asked for at once.
 * @property {number} readSize Bytes in the largest read.
 * @property {number} readDepth How many such reads keep the link full.
 * @property {number} listDepth How many listings may be in flight.
 *
 * @typedef {object} Entry
 * @property {string} name
 * @property {boolean} isDir
 * @property {number} size 0 for a folder.
 * @property {number} modifiedAt Whole milliseconds since 1970, alike in `list` and `stat`.
 * @property {boolean} hidden The file system's own attribute.
 * @property {string} [inode] For a folder, where known. It lets the crawl notice a loop of links.
 */

/**
 * One SQLite connection. Core makes one call at a time, and begins its own transactions.
 *
 * @typedef {object} Database
 * @property {(sql: string, params: (string | number | null)[]) => Promise<object[]>} query
 *   One statement with `?` placeholders. A full disk is 'disk-full'.
 * @property {(script: string) => Promise<void>} exec
 * @property {() => Promise<void>} close
 */

/**
 * @typedef {object} Secrets Keys hold letters, digits and "._-".
 * @property {(key: string) => Promise<string | null>} get
 * @property {(key: string, value: string) => Promise<void>} set
 * @property {(key: string) => Promise<void>} delete
 */

/**
 * The app's own storage. Core makes up every name, as "downloads/…" or "thumbnails/…".
 * The system may empty "thumbnails". A full disk is 'disk-full', a missing file 'not-found'.
 *
 * @typedef {object} Files
 * @property {(name: string, bytes: Uint8Array) => Promise<void>} write
 * @property {(name: string, bytes: Uint8Array) => Promise<void>} append Creates a missing file.
 * @property {(name: string, offset: number, length: number) => Promise<Uint8Array>} readRange
 * @property {(name: string) => Promise<number | null>} size Null for a missing file.
 * @property {(name: string) => Promise<void>} remove Succeeds for a missing file.
 * @property {(name: string) => string} locate The file's full path on this launch.
 */

/**
 * Serves HTTP on a free port of 127.0.0.1. It refuses headers past MAX_HEADER_BYTES and bodies
 * past MAX_BODY_BYTES. It takes a body's next chunk only when the last one is sent, ends the
 * iteration when the client leaves, and cuts the connection when the iteration throws.
 *
 * @callback Listen
 * @param {(request: HttpRequest) => Promise<HttpResponse>} handle Never rejects.
 * @returns {Promise<{ port: number, close: () => Promise<void> }>}
 *
 * @typedef {object} HttpRequest
 * @property {string} method
 * @property {string} url The path and query.
 * @property {Record<string, string>} headers Names in lower case.
 * @property {Uint8Array} body
 * @property {AbortSignal} signal Aborts when the client leaves.
 *
 * @typedef {object} HttpResponse
 * @property {number} status
 * @property {Record<string, string>} headers Always with content-length.
 * @property {Uint8Array | AsyncIterable<Uint8Array>} [body]
 */

/**
 * Makes upright JPEGs whose longer side is at most `edge` pixels. The format is told from the
 * content. A file that cannot be decoded is 'bad-file' or 'unsupported', and one past MAX_PIXELS
 * is 'too-large'.
 *
 * @typedef {object} Pictures
 * @property {(bytes: Uint8Array, options: { edge: number }) => Promise<Picture>} shrink
 * @property {(url: string, options: FrameOptions) => Promise<Frame>} frame
 * @property {string[]} shows The types that this device's image view draws as they are, among
 *   jpeg, png, gif, webp, avif and heic. Any other goes through `shrink` first.
 * @property {number} depth How many pictures it can work on at once.
 *
 * @typedef {{ name: string, atMs: number, edge: number, signal: AbortSignal }} FrameOptions
 * @typedef {{ bytes: Uint8Array, width: number, height: number }} Picture
 * @typedef {Picture & { luma: number, durationMs: number | null }} Frame Mean luma, 0 to 255.
 */
