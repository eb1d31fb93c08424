// The records that the library returns. All are JSON; timestamps are Unix milliseconds.

/**
 * @typedef {object} Root
 * @property {string} id
 * @property {'local' | 'smb'} kind
 * @property {string} displayName
 * @property {string | null} localUri
 * @property {string | null} host
 * @property {number} port
 * @property {string | null} share
 * @property {string} basePath "/" for the root of the share.
 * @property {string | null} username
 * @property {string} passwordRef The password's key in secure storage.
 * @property {number} createdAt
 * @property {number | null} lastReachable
 * @property {RootStatus} status For a local root, 'needs-sign-in' means the grant was revoked.
 * @property {boolean} isGuest Whether the root uses a guest session.
 * @property {{ directoryCount: number, fileCount: number } | null} indexProgress
 *   Null unless a crawl is running.
 *
 * @typedef {'unknown' | 'ok' | 'unreachable' | 'needs-sign-in'} RootStatus
 */

/**
 * @typedef {object} Item
 * @property {string} id
 * @property {string} rootId For a kept download, this root may no longer exist.
 * @property {string} path
 * @property {string} parentPath
 * @property {string} name
 * @property {boolean} isDir
 * @property {'image' | 'video' | 'pdf' | 'audio' | 'other'} kind
 * @property {number} size
 * @property {number} modifiedAt
 * @property {number | null} indexedAt
 * @property {string | null} thumbnailUrl Generated on demand. If generation fails, the response is
 *   204, which fires an image view's error event without logging to the browser console.
 * @property {boolean} favorite
 * @property {number | null} stars
 * @property {DownloadState | null} [downloadState]
 * @property {AudioTag} [tag] Present after `readTag` has stored it.
 * @property {number | null} [durationMs] For audio and video, once known.
 * @property {boolean} [isMissing] It has user data, but its directory no longer lists it.
 * @property {string} [label] A directory tile's merged name, "X / Y / Z", if it has one.
 * @property {number} [childCount] The entry count of a directory tile's target, if stored.
 *
 * @typedef {Item & Progress & { openedAt: number }} HistoryItem
 *
 * @typedef {object} Progress Each value is null if there is nothing to resume.
 * @property {number | null} positionMs
 * @property {number | null} page 1-based.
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
 * @property {string | null} artPath The cached embedded art. The UI uses `thumbnailUrl` instead.
 */

/**
 * @typedef {object} View
 * @property {string} rootId
 * @property {string} path The landing directory: where flattening stopped.
 * @property {{ name: string, path: string }[][]} crumbs Breadcrumb segments, root first.
 * @property {{ path: string, heading: string | null, items: Item[] }[]} sections In display order.
 * @property {FolderPref} pref
 * @property {RootStatus} status With 'unreachable' or 'needs-sign-in', the listing is cached.
 * @property {number} listedAt
 * @property {boolean} [isPartial] The sections contain only their first items.
 *
 * @typedef {object} FolderPref
 * @property {'grid' | 'list' | 'music'} viewMode
 * @property {'name' | 'date' | 'size' | 'track' | 'title' | 'artist'} sortKey
 * @property {'asc' | 'desc'} sortDir
 */

/**
 * @typedef {object} MediaUrls Loopback URLs, valid until the library closes.
 * @property {string} url The file's bytes, with Range support. It ends in the file's extension.
 *   Append "?partial" to limit each range response to 2 MiB.
 * @property {string} imageUrl The image, in a format that this device can display.
 * @property {string} previewUrl A video frame. Append "?positionMs=" and an integer.
 *
 * @typedef {MediaUrls & Progress & { size: number, layout: PdfLayout }} OpenedItem
 * @typedef {{ spread: boolean, coverAlone: boolean, rightToLeft: boolean }} PdfLayout
 * @typedef {{ itemId: string, label: string }} SidecarSubtitle
 * @typedef {{ startMs: number, endMs: number, text: string }} Cue `text` has no markup.
 *
 * @typedef {object} PdfThumbnailJob A request for the UI to render page 1 of a PDF.
 * @property {string} itemId
 * @property {string} url
 * @property {number} size
 * @property {number} maxDimension The longer side, in pixels.
 * @property {string} uploadUrl The URL to PUT the JPEG to.
 */

/**
 * @typedef {object} Download
 * @property {string} itemId
 * @property {DownloadState} state
 * @property {number} bytesDone
 * @property {number} bytesTotal
 * @property {string} localPath
 * @property {string | null} error The failure message for the user.
 * @property {import('./drivers.js').ErrorCode | null} errorCode
 * @property {Item} item
 *
 * @typedef {'queued' | 'running' | 'paused' | 'failed' | 'done'} DownloadState
 */

/**
 * @typedef {object} Settings
 * @property {boolean} centerButtons
 * @property {number} flattenMaxChildren 0 to 5; 0 disables flattening.
 * @property {number} thumbCacheMaxMB
 * @property {boolean} showHidden
 */

/**
 * The events of `subscribe`. An event with only a type invalidates the list of that name.
 *
 * @typedef {{ type: 'roots' | 'favorites' | 'history' | 'downloads' | 'settings' }
 *   | { type: 'listings', rootId: string, paths: string[] }
 *   | { type: 'item', itemId: string, patch: Partial<Item> }
 *   | { type: 'read-failed', itemId: string, code: string, message: string }
 *   | { type: 'pdf-thumbnail-requested' }} LibraryEvent
 */

/** Whether the latest request or probe showed that the root cannot be read. */
export const isRootOffline = ({ status }) => status === 'unreachable' || status === 'needs-sign-in'
