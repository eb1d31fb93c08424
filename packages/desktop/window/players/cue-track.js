// Schedules subtitle cues on a hidden text track, which fires more precisely than 'timeupdate'.

/**
 * @param {HTMLMediaElement} element
 * @param {(text: string) => void} onTextChange Receives an empty string between cues.
 */
export function createCueTrack(element, onTextChange) {
  const track = element.addTextTrack('metadata')
  let currentText = ''

  function setText(text) {
    if (text === currentText) return
    currentText = text
    onTextChange(text)
  }

  track.addEventListener('cuechange', () =>
    setText(Array.from(track.activeCues, (cue) => cue.text).join('\n')),
  )

  return {
    /** @param {import('@pleat/core/records').Cue[]} cues */
    addCues(cues) {
      for (const { startMs, endMs, text } of cues) {
        track.addCue(new VTTCue(startMs / 1000, endMs / 1000, text))
      }
    },
    clearCues() {
      for (const cue of Array.from(track.cues)) track.removeCue(cue)
      setText('')
    },
  }
}
