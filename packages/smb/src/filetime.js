// Converts between Unix milliseconds and FILETIME, which counts 100 ns ticks since 1601.

const TICKS_PER_MS = 10_000n
const UNIX_EPOCH_MS = 11_644_473_600_000

/** A FILETIME of 0 means that the server has no timestamp, and converts to 0. */
export const convertFiletimeToMs = (filetime) =>
  filetime === 0n ? 0 : Number(filetime / TICKS_PER_MS) - UNIX_EPOCH_MS

export const convertMsToFiletime = (unixMs) => BigInt(unixMs + UNIX_EPOCH_MS) * TICKS_PER_MS
