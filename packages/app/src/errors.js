// Classifies the errors that the viewers and players display.

const PERMANENT_ERROR_CODES = ['bad-file', 'unsupported', 'too-large']

/** Whether the error is a property of the file or device, so that a retry fails the same way. */
export const isPermanentError = (code) => PERMANENT_ERROR_CODES.includes(code)
