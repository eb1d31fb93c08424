// Describes how far the user got in a video, track or PDF.
import { formatRoundedDuration } from './format.js'

/**
 * @param {import('@pleat/core/records').HistoryItem} item
 * @returns {{ fraction: number, label: string } | null} Null if there is nothing to resume.
 */
export function getResumeProgress({ page, pageCount, positionMs, durationMs }) {
  if (page && pageCount) {
    return { fraction: page / pageCount, label: `Page ${page} of ${pageCount}` }
  }
  if (positionMs && durationMs > positionMs) {
    const label = `${formatRoundedDuration(durationMs - positionMs)} left`
    return { fraction: positionMs / durationMs, label }
  }
  return null
}
