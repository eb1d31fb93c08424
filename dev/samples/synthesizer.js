// Synthesizes the samples' audio as mono PCM. The same seed always produces the same samples.
import { createHash } from 'node:crypto'

const SAMPLE_RATE = 24_000
export const PCM_INPUT_ARGS = ['-f', 'f32le', '-ar', String(SAMPLE_RATE), '-ac', '1']

const NOTE_SECONDS = 3
const WAVE_PERIOD_SECONDS = 5.5
// Pitches are in semitones above the tonic.
const PENTATONIC_SCALE = [12, 14, 16, 19, 21, 24, 26, 28]
const CHORDS = { I: [0, 4, 7], IV: [-7, 0, 9], V: [-5, 2, 7], vi: [-3, 4, 9] }
const PROGRESSIONS = [
  ['I', 'V', 'vi', 'IV'],
  ['vi', 'IV', 'I', 'V'],
  ['I', 'vi', 'IV', 'V'],
]
const ARPEGGIO_INDEXES = [0, 1, 2, 1, 0, 2, 1, 2]
const MELODY_STEPS = [0, 3, 4, 6]
const MELODY_INTERVALS = [-2, -1, -1, 1, 1, 2]

const createRandomBytes = (seed, outputLength) =>
  createHash('shake256', { outputLength }).update(seed).digest()

/** Mixes in a decaying tone whose overtones decay faster, like an electric piano's. */
function addNote(samples, { startSeconds, midiNote, gain }) {
  const frequency = 440 * 2 ** ((midiNote - 69) / 12)
  const startIndex = Math.round(startSeconds * SAMPLE_RATE)
  const noteSamples = samples.subarray(startIndex, startIndex + NOTE_SECONDS * SAMPLE_RATE)
  for (let index = 0; index < noteSamples.length; index++) {
    const seconds = index / SAMPLE_RATE
    const phase = 2 * Math.PI * frequency * seconds
    const overtones = 0.3 * Math.sin(2 * phase) + 0.08 * Math.sin(4 * phase)
    const envelope = Math.min(1, seconds / 0.008) * Math.exp(-2.2 * seconds)
    noteSamples[index] += gain * envelope * (Math.sin(phase) + overtones * Math.exp(-4 * seconds))
  }
}

/** A pentatonic melody over arpeggiated chords, which ends on the tonic chord. */
export function synthesizeMelody(seed, durationSeconds) {
  const samples = new Float32Array(durationSeconds * SAMPLE_RATE)
  const [keyByte, tempoByte, progressionByte, ...melodyBytes] = createRandomBytes(seed, 1024)
  const tonic = 55 + (keyByte % 7)
  const stepSeconds = 0.28 + (tempoByte % 12) / 100
  const progression = PROGRESSIONS[progressionByte % PROGRESSIONS.length]
  const stepCount = Math.floor((durationSeconds - NOTE_SECONDS) / stepSeconds)
  const addPitch = (step, pitch, gain) =>
    addNote(samples, { startSeconds: step * stepSeconds, midiNote: tonic + pitch, gain })

  let scaleIndex = 2
  for (let step = 0; step < stepCount; step++) {
    const barIndex = Math.floor(step / ARPEGGIO_INDEXES.length)
    const stepInBar = step % ARPEGGIO_INDEXES.length
    const chord = CHORDS[progression[barIndex % progression.length]]
    addPitch(step, chord[ARPEGGIO_INDEXES[stepInBar]], 0.09)
    if (stepInBar === 0) addPitch(step, chord[0] - 12, 0.14)
    if (MELODY_STEPS.includes(stepInBar)) {
      const interval = MELODY_INTERVALS[melodyBytes[step] % MELODY_INTERVALS.length]
      const isInRange = PENTATONIC_SCALE[scaleIndex + interval] !== undefined
      scaleIndex += isInRange ? interval : -interval
      addPitch(step, PENTATONIC_SCALE[scaleIndex], 0.12)
    }
  }
  for (const pitch of [...CHORDS.I, 12]) addPitch(stepCount, pitch, 0.09)
  return samples
}

/** Low-pass filtered noise whose amplitude rises and falls. */
export function synthesizeWaves(seed, durationSeconds) {
  const noise = createRandomBytes(seed, durationSeconds * SAMPLE_RATE)
  let filtered = 0
  return Float32Array.from(noise, (byte, index) => {
    filtered += 0.08 * (byte / 127.5 - 1 - filtered)
    const amplitude = Math.sin((Math.PI * index) / SAMPLE_RATE / WAVE_PERIOD_SECONDS) ** 2
    return filtered * (0.1 + 0.5 * amplitude)
  })
}
