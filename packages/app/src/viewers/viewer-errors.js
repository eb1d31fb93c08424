// Resolves the errors that the viewers display.

/** An image view or pdf.js sees only a failed request. The library has recorded its cause. */
export async function resolveViewerError(library, itemId, defaultError) {
  return (await library.getReadError(itemId).catch((error) => error)) ?? defaultError
}
