// Resolves and classifies the errors that the viewers display.

const PERMANENT_ERROR_CODES = ['bad-file', 'unsupported', 'too-large']

/** Whether the error is a property of the file or device, so that a retry fails the same way. */
export const isPermanentError = (code) => PERMANENT_ERROR_CODES.includes(code)

/** An image view or pdf.js sees only a failed request. The library has recorded its cause. */
export async function resolveViewerError(library, itemId, defaultError) {
  return (await library.getReadError(itemId).catch((error) => error)) ?? defaultError
}
