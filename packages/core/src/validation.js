// Validates the arguments of library methods.
import { PleatError } from './drivers.js'

/**
 * Returns the parsed input, or throws the first issue as an 'invalid' error with its field.
 *
 * @param {import('zod').ZodType} schema
 */
export function parseInput(schema, input) {
  const result = schema.safeParse(input)
  if (result.success) return result.data
  const [issue] = result.error.issues
  throw new PleatError('invalid', issue.message, { field: issue.path[0] })
}

/** Applies a patch. Unlike object spread, an undefined value keeps the current one. */
export function applyPatch(current, patch) {
  const definedEntries = Object.entries(patch).filter(([, value]) => value !== undefined)
  return { ...current, ...Object.fromEntries(definedEntries) }
}
