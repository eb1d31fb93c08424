// The records that the library hands out. All are JSON; times are milliseconds since 1970.

/**
 * @typedef {object} Root
 * @property {string} id
 * @property {'local' | 'smb'} kind
 * @property {string} displayName
 * @property {string | null} localUri
 * @property {string | null} host
 * @property {number} port
 * @property {string | null} share
 * @property {string} basePath "/" for the top of the share.
 * @property {string | null} username
 * @property {string} passwordRef Its key in secure storage.
 * @property {number} createdAt
 * @property {number | null} lastReachable
 * @property {RootStatus} status For a local root, 'needs-sign-in' means: pick the folder again.
 * @property {boolean} guest Whether it is connected as a guest.
 * @property {{ folders: number, files: number } | null} indexing A running crawl's progress.
 *
 * @typedef {'unknown' | 'ok' | 'unreachable' | 'needs-sign-in'} RootStatus
 */

/**
 * @typedef {object} Item
 * @property {string} id
 * @property {string} rootId A kept download outlives the root that this names.
 * @property {string} path
 * @property {string} parentPath
 * @property {string} name
 * @property {boolean} isDir
 * @property {'image' | 'video' | 'pdf' | 'audio' | 'other'} kind
 * @property {number} size
 * @property {number} modifiedAt
 * @property {number | null} indexedAt
 * @property {string | null} thumbnailUrl Made on demand. Where there is no picture to be had it
 *   answers 204, which fails an image view without noise in the console.
 * @property {boolean} favorite
 * @property {number | null} stars
 * @property {DownloadState | null} [downloadState]
 * @property {AudioTag} [tag] Once `readTag` has read it.
 * @property {number | null} [durationMs] For audio and video, once known.
 * @property {boolean} [gone] The user kept something of it, and its folder no longer lists it.
 * @property {string} [label] A folder tile's merged name, "X / Y / Z", where it has one.
 * @property {number} [childCount] What a folder tile leads to, where that is stored.
 *
 * @typedef {Item & Progress & { openedAt: number }} HistoryItem
 *
 * @typedef {object} Progress Null where there is nothing to resume.
 * @property {number | null} positionMs
 * @property {number | null} page From 1.
 * @property {number | null} pageCount
 *
 * @typedef {object} AudioTag
 * @property {string} itemId
 * @property {string | null} title
 * @property {string | null} artist
 * @property {string | null} album
 * @property {number | null} trackNo
 * @property {number | null} discNo
 * @property {number | null} durationMs
 * @property {string | null} artPath Embedded art, on this device. Screens use `thumbnailUrl`.
 */

/**
 * @typedef {object} View
 * @property {string} rootId
 * @property {string} path The landing folder.
 * @property {{ name: string, path: string }[][]} crumbs Segments; one of several names is merged.
 * @property {{ path: string, heading: string | null, items: Item[] }[]} sections In display order.
 * @property {FolderPref} pref
 * @property {RootStatus} status With 'unreachable' and 'needs-sign-in', the listing is a stored one.
 * @property {number} listedAt
 *
 * @typedef {object} FolderPref
 * @property {'grid' | 'list' | 'music'} viewMode
 * @property {'name' | 'date' | 'size' | 'track' | 'title' | 'artist'} sortKey
 * @property {'asc' | 'desc'} sortDir
 */

/**
 * @typedef {object} Links Loopback URLs, good until the app quits.
 * @property {string} url The file's own bytes, by Range. It ends in the file's extension.
 * @property {string} pictureUrl An image, in a format that this device can show.
 * @property {string} previewUrl A video's frame: add "?at=" and a time in milliseconds.
 *
 * @typedef {Links & Progress & { size: number, layout: PdfLayout }} Opened
 * @typedef {{ spread: boolean, coverAlone: boolean, rightToLeft: boolean }} PdfLayout
 * @typedef {{ itemId: string, label: string }} Sidecar A subtitle file beside a video.
 * @typedef {{ startMs: number, endMs: number, text: string }} Cue Plain text.
 *
 * @typedef {object} PageJob A PDF whose first page the UI is asked to draw.
 * @property {string} itemId
 * @property {string} url
 * @property {number} size
 * @property {number} edge The longer side, in pixels.
 * @property {string} uploadUrl Where to PUT the JPEG.
 */

/**
 * @typedef {object} Download
 * @property {string} itemId
 * @property {DownloadState} state
 * @property {number} bytesDone
 * @property {number} bytesTotal
 * @property {string} localPath
 * @property {string | null} error Why it failed, in words.
 * @property {import('./drivers.js').ErrorCode | null} errorCode
 * @property {Item} item
 *
 * @typedef {'queued' | 'running' | 'paused' | 'failed' | 'done'} DownloadState
 */

/**
 * @typedef {object} Settings
 * @property {boolean} centerButtons
 * @property {number} flattenMaxChildren 0 to 5, where 0 is off.
 * @property {number} thumbCacheMaxMB
 * @property {boolean} showHidden
 */

/**
 * What `subscribe` tells. A bare type means: ask for that list again.
 *
 * @typedef {{ type: 'roots' | 'favorites' | 'history' | 'downloads' | 'settings' }
 *   | { type: 'listings', rootId: string, paths: string[] }
 *   | { type: 'item', itemId: string, patch: Partial<Item> }
 *   | { type: 'read-failed', itemId: string, code: string, message: string }
 *   | { type: 'page-wanted' }} LibraryEvent
 */

export {}
