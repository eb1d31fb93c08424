// Labels a video's audio and subtitle tracks for the track menu.
import { iso6392 } from 'iso-639-2'
import { joinDetails } from '../../format.js'

/**
 * @typedef {object} TrackOption
 * @property {string} id The engine's track id, or a sidecar file's item id.
 * @property {string} label Unique among the embedded tracks of one type.
 * @property {boolean} isSidecar
 */

const UNDETERMINED_LANGUAGE = 'und'

/** Returns "German" for "de", "ger", "deu" or "de-AT", and any other text unchanged. */
function getLanguageName(text) {
  const code = /^([a-z]{2,3})(-[a-z0-9]{2,4})?$/i.exec(text)?.[1].toLowerCase()
  const language =
    code && iso6392.find((entry) => [entry.iso6391, entry.iso6392B, entry.iso6392T].includes(code))
  // The standard lists synonyms, as in "Spanish; Castilian".
  return language ? language.name.split(/[;,]/)[0] : text
}

function getTrackName({ title, language }) {
  const languageName = language && language !== UNDETERMINED_LANGUAGE && getLanguageName(language)
  return languageName && title?.includes(languageName) ? title : joinDetails(languageName, title)
}

/** @param {import('../../platform-interfaces.js').Track[]} tracks */
export function createEmbeddedOptions(tracks) {
  const names = tracks.map(getTrackName)
  return names.map((name, index) => {
    const isUnique = name !== '' && names.indexOf(name) === names.lastIndexOf(name)
    const label = isUnique ? name : joinDetails(name, `Track ${index + 1}`)
    return { id: tracks[index].id, label, isSidecar: false }
  })
}

/** @param {import('@pleat/core/records').SidecarSubtitle[]} sidecars */
export const createSidecarOptions = (sidecars) =>
  sidecars.map(({ itemId, label }) => ({
    id: itemId,
    label: getLanguageName(label),
    isSidecar: true,
  }))
