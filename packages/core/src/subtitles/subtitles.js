// Finds and reads the .srt and .vtt files beside a video.
import { PleatError } from '../drivers.js'
import { sortByName } from '../folders/sort.js'
import { getDirectoryId } from '../items/item-id.js'
import { createLimitError, MAX_SUBTITLE_BYTES } from '../limits.js'
import { Priority } from '../roots/scheduler.js'
import { readBytes } from '../stream/read-ahead.js'
import { foldText } from '../text.js'
import { parseCues } from './parse-cues.js'

export function createSubtitles({ db, itemStore, sources }) {
  /** For "ep1.mkv", matches "ep1.srt" and "ep1.en.srt", but not "ep10.srt". */
  async function listSubtitles(itemId) {
    const video = await itemStore.getItem(itemId)
    const prefix = video.name.slice(0, video.name.lastIndexOf('.') + 1)
    const rows = await db.query(
      `SELECT directoryId || nameHash AS itemId, name FROM items
       WHERE directoryId = ? AND NOT isDir AND instr(foldedName, ?) = 1
         AND (foldedName LIKE '%.srt' OR foldedName LIKE '%.vtt')`,
      [getDirectoryId(video.rootId, video.parentPath), foldText(prefix)],
    )
    const prefixPartCount = prefix.split('.').length - 1
    return sortByName(rows).map((row) => ({
      itemId: row.itemId,
      label: row.name.split('.').slice(prefixPartCount, -1).join('.') || row.name,
    }))
  }

  async function readSubtitles(itemId) {
    const options = { priority: Priority.PLAYBACK }
    const source = await sources.openCurrentVersion(itemId, options)
    const { size } = source.item
    if (size > MAX_SUBTITLE_BYTES) throw createLimitError('subtitles')

    const cues = parseCues(decodeUtf8(await readBytes(source, { ...options, start: 0, end: size })))
    if (cues.length === 0) throw new PleatError('bad-file', 'This file holds no subtitles.')
    return cues
  }

  return { listSubtitles, readSubtitles }
}

function decodeUtf8(bytes) {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes)
  } catch (cause) {
    const message = 'This subtitle file is not in UTF-8. Save it as UTF-8 to use it.'
    throw new PleatError('unsupported', message, { cause })
  }
}
