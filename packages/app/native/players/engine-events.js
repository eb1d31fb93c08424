// Converts the native players' values to those of the engine interface.

const ERROR_MESSAGES = {
  unsupported: (format) => `This device can’t play ${format}.`,
  'bad-file': () => 'This file is damaged or incomplete.',
  failed: () => 'Playback stopped because the file could not be read.',
}

/**
 * @param {keyof ERROR_MESSAGES} code
 * @param {string} [format] For 'unsupported': the file type or codec, as a noun phrase.
 */
export const createErrorEvent = (code, format) => ({
  type: 'error',
  code,
  message: ERROR_MESSAGES[code](format),
})

export const convertSecondsToMs = (seconds) => Math.round(seconds * 1000)

/** The native players report an unknown duration as 0, NaN or a negative number. */
export const normalizeDuration = (durationMs) => (durationMs > 0 ? durationMs : null)
