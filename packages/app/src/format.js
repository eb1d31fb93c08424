// Formats sizes, durations, dates and paths for display.
import { splitPath } from '@pleat/core/paths'
import { DEFAULT_SMB_PORT } from '@pleat/core/roots/smb-fields'
import { format } from 'date-fns/format'
import { formatDistanceToNowStrict } from 'date-fns/formatDistanceToNowStrict'
import { isToday } from 'date-fns/isToday'
import { isYesterday } from 'date-fns/isYesterday'
import prettyBytes from 'pretty-bytes'

const MINUTE_MS = 60_000

const padTwoDigits = (value) => String(value).padStart(2, '0')

export const formatBytes = (byteCount) => prettyBytes(byteCount)

/** Returns "4:16" or "1:04:16". */
export function formatDuration(durationMs) {
  const totalSeconds = Math.max(0, Math.floor(durationMs / 1000))
  const hours = Math.floor(totalSeconds / 3600)
  const minutes = Math.floor(totalSeconds / 60) % 60
  const seconds = padTwoDigits(totalSeconds % 60)
  return hours > 0 ? `${hours}:${padTwoDigits(minutes)}:${seconds}` : `${minutes}:${seconds}`
}

/** Returns "40 sec", "38 min" or "1 hr 5 min". */
export function formatRoundedDuration(durationMs) {
  if (durationMs < MINUTE_MS) return `${Math.ceil(durationMs / 1000)} sec`
  const minutes = Math.round(durationMs / MINUTE_MS)
  return minutes < 60 ? `${minutes} min` : `${Math.floor(minutes / 60)} hr ${minutes % 60} min`
}

export const formatDate = (timestamp) => format(timestamp, 'MMM d, yyyy')

export function formatDay(timestamp) {
  if (isToday(timestamp)) return 'Today'
  return isYesterday(timestamp) ? 'Yesterday' : formatDate(timestamp)
}

export const formatTime = (timestamp) => format(timestamp, 'p')

/** Returns "just now" or "2 hours ago". */
export const formatTimeAgo = (timestamp) =>
  Date.now() - timestamp < MINUTE_MS
    ? 'just now'
    : formatDistanceToNowStrict(timestamp, { addSuffix: true })

/** Returns "1 track" or "20,000 tracks". */
export const formatCount = (count, singular, plural = `${singular}s`) =>
  `${count.toLocaleString('en-US')} ${count === 1 ? singular : plural}`

/** Returns "2 of 1,200" for the 0-based `index` 1. */
export const formatListPosition = (index, count) =>
  `${(index + 1).toLocaleString('en-US')} of ${count.toLocaleString('en-US')}`

/** Returns a file's size, a directory's entry count, or null if that count is unknown. */
export function formatItemSize({ isDir, size, childCount }) {
  if (!isDir) return formatBytes(size)
  return childCount == null ? null : formatCount(childCount, 'item')
}

export const formatRating = (stars) => (stars ? formatCount(stars, 'star') : 'Not rated')

/** Joins the truthy `parts` with middle dots. */
export const joinDetails = (...parts) => parts.filter(Boolean).join(' · ')

/** Joins the truthy `parts` into an accessible name. */
export const joinLabelParts = (...parts) => parts.filter(Boolean).join(', ')

/** Returns the upper-case extension of `fileName`, or an empty string. */
export const getExtension = (fileName) => /.\.([^.]+)$/.exec(fileName)?.[1].toUpperCase() ?? ''

export const getTrackTitle = (item) => item.tag?.title ?? item.name

/** Returns "smb://host/share/sub-path", or a local root's path. */
export function formatRootAddress(root, device) {
  if (root.kind === 'local') return device.formatLocalUri(root.localUri)
  const host = root.host.includes(':') ? `[${root.host}]` : root.host
  const port = root.port === DEFAULT_SMB_PORT ? '' : `:${root.port}`
  return [`smb://${host}${port}`, root.share, ...splitPath(root.basePath)].join('/')
}
